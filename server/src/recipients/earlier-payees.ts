import { parseAlias, parseIban, sameName } from '@kinkeli/core';
import { and, eq } from 'drizzle-orm';
import { columnsOf } from '../database/columns';
import type { Database } from '../database/connect';
import { beneficiaries, type Handle } from '../store/tables/recipients';
import { transfers, type TransferRow } from '../store/tables/transfers';
import { refuse, type Outcome } from '../support/refusal';
import { isSavedFor } from './beneficiaries';
import type { FormerPayee } from './recipient';

const payeeColumns = columnsOf(transfers, ['method', 'counterpartyId', 'counterpartyName', 'payeeKey']);

/** Undefined if the row shows it masked, or as a number that says nothing without its institution. */
function handleShown({ method, counterpartyId }: Pick<TransferRow, 'method' | 'counterpartyId'>): Handle | undefined {
  const iban = parseIban(counterpartyId);
  if (iban.ok) return { type: 'iban', value: iban.value };
  const alias = parseAlias(counterpartyId);
  return alias.ok && method !== 'iban' ? alias.value : undefined;
}

/** Whom one of the customer's payments went to. A beneficiary keeps the handle, even once it is no longer listed. */
export async function earlierPayee(
  db: Database,
  userId: string,
  transferId: string,
): Promise<Outcome<{ handle: Handle; saved: FormerPayee }>> {
  const [paid] = await db
    .select(payeeColumns)
    .from(transfers)
    .where(and(eq(transfers.id, transferId), eq(transfers.userId, userId), eq(transfers.kind, 'payment')));
  if (!paid?.payeeKey) return refuse('NOT_FOUND');
  const { payeeKey: accountKey, counterpartyId: shownAs, counterpartyName: name } = paid;

  const rows = await db
    .select({ known: beneficiaries.known })
    .from(beneficiaries)
    .where(isSavedFor(userId, accountKey));
  const kept = rows.map(({ known }) => known);
  const handle = kept.find((known) => known.shownAs === shownAs)?.handle ?? handleShown(paid) ?? kept[0]?.handle;
  if (!handle) return refuse('PAYEE_NOT_FOUND');
  const holderKey = kept.find(({ payee }) => sameName(payee.name, name))?.holderKey;
  return { handle, saved: { shownAs, accountKey, holderKey, payee: { name } } };
}
