import { parseAlias, parseIban } from '@kinkeli/core';
import type { Transfer } from '@kinkeli/core/api';
import { hasOutcome } from '../accounts/transfers';
import type { Draft } from './order';

/** The server remembers whom a settled payment went to. For any other, the row itself has to say it in full. */
const canBeFoundAgain = ({ status, method, counterpartyId }: Transfer) =>
  status === 'settled' || parseIban(counterpartyId).ok || (method !== 'iban' && parseAlias(counterpartyId).ok);

/** Null for a row that cannot be paid again. */
export function draftFrom(transfer: Transfer): Draft | null {
  const { id, direction, kind, counterpartyName: name, counterpartyId: aliasOrIban, institution } = transfer;
  if (direction !== 'out' || kind !== 'payment' || !aliasOrIban || !hasOutcome(transfer) || !canBeFoundAgain(transfer))
    return null;
  const { fromAccountId, amount, reason } = transfer;
  return { query: { by: 'transfer', id }, payee: { name, institution, aliasOrIban }, fromAccountId, amount, reason };
}
