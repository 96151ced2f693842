import { isPaymentAddress } from './alias';
import type { Transfer } from './api';
import { looksLikePhone } from './phone';
import { compact, fold } from './text';

const withoutApostrophes = (text: string) => text.replace(/['‘`´]/g, '');

/** An IBAN or a payment address is left out, since short names would match its letters by chance. */
const isAlias = (identifier: string) => /^[a-z0-9._@+%'-]+$/.test(identifier) && !isPaymentAddress(identifier);

/** The text in which a transfer is searched for. The server stores it, so a change takes a migration. */
export const searchText = ({
  counterpartyName,
  counterpartyId,
}: Pick<Transfer, 'counterpartyName' | 'counterpartyId'>): string =>
  withoutApostrophes(fold(counterpartyName) + (isAlias(counterpartyId) ? ` ${counterpartyId}` : ''));

/** The parts of a search, each of which must occur in `searchText`. A phone number is one part, however it is grouped. */
export function searchWords(search: string): string[] {
  const words = looksLikePhone(search)
    ? [compact(search).replace(/^00(?=2\d{3})/, '+')]
    : withoutApostrophes(fold(search)).split(/[ .,@\u2010-\u2015-]/);
  return words.filter(Boolean);
}
