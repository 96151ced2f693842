import { and, eq, isNotNull, isNull, ne, sql } from 'drizzle-orm';
import { notifyAliasOwner, removeAliases } from '../accounts/alias-removal';
import { withdrawAccount } from '../accounts/directory-entries';
import type { Database } from '../database/connect';
import { cancelOpenRequests, declineOpenRequests } from '../requests/rules';
import { accounts, type AccountRow } from '../store/tables/accounts';
import { aliases } from '../store/tables/aliases';
import { recallAwaitsAnswer, recalls } from '../store/tables/recalls';
import { requests } from '../store/tables/requests';
import { schedules } from '../store/tables/schedules';
import { incomingTransfers, returns, transfers } from '../store/tables/transfers';
import type { UnitOfWork } from '../store/unit-of-work';
import { sentOverNetwork } from '../transfers/sent';
import type { BankRefusal } from './refusals';

/** A transfer or a return that the bank has accepted, and that the network may yet settle. */
async function awaitsMoney(tx: Database, { id }: AccountRow): Promise<boolean> {
  const [incoming, returned] = await Promise.all([
    tx.$count(incomingTransfers, and(isNotNull(incomingTransfers.dueAt), eq(incomingTransfers.accountId, id))),
    tx
      .select({ id: returns.id })
      .from(returns)
      .innerJoin(transfers, and(eq(transfers.endToEndId, returns.endToEndId), sentOverNetwork))
      .where(and(eq(transfers.accountId, id), eq(returns.status, 'pending'), isNull(returns.refusal))),
  ]);
  return incoming + returned.length > 0;
}

export async function checkClosable(tx: Database, account: AccountRow): Promise<BankRefusal | null> {
  if (account.held > 0 || (await awaitsMoney(tx, account))) return { errorCode: 'PAYMENT_PENDING' };
  return account.balance === 0 ? null : { errorCode: 'ACCOUNT_NOT_EMPTY', limit: account.balance };
}

/** Takes from a closed account its aliases, its payment address, its schedules, its requests and its recalls. */
export async function windDown(work: UnitOfWork, tx: Database, { id, userId }: AccountRow): Promise<void> {
  const removed = await removeAliases(
    tx,
    sql`${eq(aliases.userId, userId)} and ${eq(aliases.accountId, id)}`,
    work.now,
  );
  for (const alias of removed) if (alias.verifiedAt) notifyAliasOwner(work, alias, 'alias_removed');
  await withdrawAccount(tx, id, work.now);
  await tx.delete(schedules).where(and(eq(schedules.userId, userId), eq(schedules.accountId, id)));
  await cancelOpenRequests(work, tx, eq(requests.toAccountId, id));
  // The worker refuses them, under the payers' locks.
  await tx
    .update(recalls)
    .set({ dueAt: work.now })
    .where(and(eq(recalls.payeeUserId, userId), eq(recalls.payeeAccountId, id), recallAwaitsAnswer));

  // A request that the customer has received can be paid from any account, so it ends only with their last.
  if (await tx.$count(accounts, and(eq(accounts.userId, userId), ne(accounts.status, 'closed')))) return;
  declineOpenRequests(work, userId, 'account_closed');
}
