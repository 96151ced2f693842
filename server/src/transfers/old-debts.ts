import { and, eq, sql, type SQL } from 'drizzle-orm';
import type { Store } from '../context';
import { openDatabase, type Database } from '../database/connect';
import { clearReceivable, post } from '../ledger/post';
import { users } from '../store/tables/identity';
import { entries } from '../store/tables/ledger';
import { transfers, type TransferRow } from '../store/tables/transfers';
import { transact } from '../store/transact';
import type { Author, UnitOfWork } from '../store/unit-of-work';
import { addRowAbout, notifyOwner } from './history-rows';

// In database format 1 a correction could not overdraw, and put what the customer had spent in the `receivable` book.
// Only an operator knows whether such a debt has since been repaid at the counter.

export function findOldDebts(db: Database, which?: SQL) {
  const owed = sql`-sum(${entries.amount})`.mapWith(Number);
  return db
    .select({ transfer: transfers, customerNo: users.customerNo, owed })
    .from(entries)
    .innerJoin(transfers, eq(transfers.id, entries.movementId))
    .innerJoin(users, eq(users.id, transfers.userId))
    .where(and(sql`${entries.book} = 'receivable'`, which))
    .groupBy(transfers.id, users.customerNo)
    .having(sql`${owed} > 0`)
    .orderBy(transfers.createdAt);
}

/** Returns the amount that was owed, which may be zero. */
async function clearOldDebt(work: UnitOfWork, tx: Database, original: TransferRow): Promise<number> {
  const [debt] = await findOldDebts(tx, eq(entries.movementId, original.id));
  if (debt) clearReceivable(work, original, debt.owed);
  return debt?.owed ?? 0;
}

export async function applyOldDebt(work: UnitOfWork, tx: Database, original: TransferRow): Promise<number> {
  const amount = await clearOldDebt(work, tx, original);
  if (amount === 0) return 0;
  const debit = addRowAbout(work, original, { kind: 'correction', direction: 'out', amount });
  post(work, debit, 'cleared_debts');
  notifyOwner(work, debit, 'corrected');
  return amount;
}

export interface DebtDecision extends Author {
  reference: string;
  action: 'apply' | 'dismiss';
}

/** Debits a transfer's old debt from the customer's account, or drops it. Returns its amount, or zero if there is none. */
export async function decideOldDebt(store: Store, { reference, action, ...author }: DebtDecision): Promise<number> {
  const [debt] = await findOldDebts(openDatabase(store.pool), eq(transfers.endToEndId, reference));
  if (!debt) return 0;
  const { id, userId, accountId } = debt.transfer;
  return transact(store, { users: [userId], accounts: [accountId] }, async (work, tx) => {
    const amount = await (action === 'apply' ? applyOldDebt : clearOldDebt)(work, tx, debt.transfer);
    if (amount > 0)
      work.audit({ userId, action: 'debt', subjectId: id, note: `${reference} ${action} ${amount}`, ...author });
    return amount;
  });
}
