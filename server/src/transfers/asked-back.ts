import { isAskedBack, sameName } from '@kinkeli/core';
import type { Transfer } from '@kinkeli/core/api';
import { and, eq, sql } from 'drizzle-orm';
import type { Database } from '../database/connect';
import { prepared } from '../database/statements';
import { recallAwaitsAnswer, recalls } from '../store/tables/recalls';
import { transfers, type Order } from '../store/tables/transfers';
import { presentTransfer, shownColumns } from './present';

const awaited = prepared((db) =>
  db
    .selectDistinctOn([transfers.id], { row: shownColumns, payerKey: recalls.payerKey })
    .from(recalls)
    .innerJoin(transfers, eq(transfers.endToEndId, recalls.endToEndId))
    .where(
      and(
        eq(recalls.payeeUserId, sql.placeholder('userId')),
        recallAwaitsAnswer,
        sql`${transfers.direction} = 'in' and ${transfers.kind} = 'payment'`,
      ),
    )
    .orderBy(transfers.id)
    .prepare('asked_back'),
);

async function readAskedBack(db: Database, userId: string, now: Date) {
  const rows = await awaited(db).execute({ userId });
  return rows
    .map(({ row, payerKey }) => ({ payment: presentTransfer(row), payerKey }))
    .filter(({ payment }) => isAskedBack(payment, now));
}

/** The payments to a customer whose payers are waiting for an answer. */
export const askedBack = async (db: Database, userId: string, now: Date): Promise<Transfer[]> =>
  (await readAskedBack(db, userId, now)).map(({ payment }) => payment);

/** The recalled payment that an order seems meant to give back: the same amount, to its payer's account or name. */
export async function findRecalledLike(
  db: Database,
  { userId, amount, recipient: { known } }: Order,
  now: Date,
): Promise<string | undefined> {
  return (await readAskedBack(db, userId, now)).find(
    ({ payment, payerKey }) =>
      payment.amount === amount &&
      (payerKey === known.accountKey || sameName(payment.counterpartyName, known.payee.name)),
  )?.payment.id;
}
