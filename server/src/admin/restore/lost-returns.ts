import { amountReturned, hasSettled } from '@kinkeli/core';
import { randomUUID } from 'node:crypto';
import { available } from '../../accounts/present';
import type { Database } from '../../database/connect';
import { post } from '../../ledger/post';
import type { Report } from '../../notices/reports';
import { spendKey } from '../../store/idempotency';
import type { TransferRow } from '../../store/tables/transfers';
import type { Author, UnitOfWork } from '../../store/unit-of-work';
import { addRowAbout, notifyOwner } from '../../transfers/history-rows';
import { updateStory } from '../../transfers/story';
import { readItems } from '../reconcile/items';

/** The amount of a line under this end-to-end id that is left once each item of the books has taken its own. */
export async function surplusAmount(
  db: Database,
  memberCode: string,
  reports: Report[],
  endToEndId: string,
): Promise<number | undefined> {
  const from = Math.min(...reports.map(({ period }) => period.from));
  const amounts = reports.flatMap(({ lines }) =>
    lines.filter((line) => line.endToEndId === endToEndId).map(({ amount }) => amount),
  );
  for (const { amount, status, bookedAt } of await readItems(db, memberCode, [endToEndId])) {
    const mayBeListed = (status === 'settled' || status === 'pending') && bookedAt >= from;
    if (mayBeListed && amounts.includes(amount)) amounts.splice(amounts.indexOf(amount), 1);
  }
  return amounts[0];
}

/** Books a return that a restore lost, so that it cannot be made again. False if the payment cannot have had it. */
export function bookLostReturn(work: UnitOfWork, payment: TransferRow, amount: number, author: Author): boolean {
  const { userId, accountId, endToEndId, story } = payment;
  const direction = payment.direction === 'in' ? 'out' : 'in';
  const fits =
    direction === 'out'
      ? amount === payment.amount && !story?.returns
      : amountReturned(story ?? {}) + amount <= payment.amount;
  if (!fits || !payment.overNetwork || !hasSettled(payment)) return false;

  const row = addRowAbout(work, payment, { kind: 'return', direction, amount });
  // Only a correction may overdraw.
  const overdraws = direction === 'out' && available(work.accounts.get(accountId)) < amount;
  post(work, overdraws ? { ...row, kind: 'correction' } : row, 'settlement');
  if (direction === 'out') spendKey(work, { userId, key: randomUUID(), content: 'recovered' }, row);
  work.returns.add({
    ...{ id: `R${row.id.replaceAll('-', '')}`, idKnown: false, direction, endToEndId, amount },
    ...{ reasonCode: null, refusal: null, inDoubt: false, transferId: row.id, createdAt: work.now },
    status: 'settled',
  });
  updateStory(work, endToEndId);
  notifyOwner(work, row, direction === 'out' ? 'corrected' : 'returned');
  work.audit({
    userId,
    action: 'recover',
    subjectId: row.id,
    note: `${endToEndId} return ${direction} ${amount}`,
    ...author,
  });
  return true;
}
