import { and, eq, isNotNull } from 'drizzle-orm';
import { replaceClosedDefaults } from '../accounts/defaults';
import { restoreAddress } from '../accounts/directory-entries';
import type { Store } from '../context';
import { rowsForCancelling, rowsForDeclining } from '../requests/rules';
import { accounts } from '../store/tables/accounts';
import { users } from '../store/tables/identity';
import { requests } from '../store/tables/requests';
import { transact } from '../store/transact';
import { findAccount, presentAccountState } from './accounts';
import { checkClosable, windDown } from './closing';
import type { BankInput, BankOutput } from './contract';
import { isRefusal, type BankRefusal } from './refusals';

/** Asking for the status that the account already has succeeds, so a lost reply can be retried. */
export async function putAccountStatus(
  store: Store,
  { iban, status, reason }: BankInput<'putAccountStatus'>,
  actor: string,
): Promise<BankOutput<'putAccountStatus'> | BankRefusal> {
  const found = await findAccount(store, iban);
  if (isRefusal(found)) return found;
  const { id, userId } = found;
  const payers = status === 'closed' ? await rowsForCancelling(store, eq(requests.toAccountId, id)) : {};
  const received = status === 'closed' ? await rowsForDeclining(store, userId) : [];

  return transact(store, [{ users: [userId], accounts: [id] }, payers, ...received], async (work, tx) => {
    const account = work.accounts.get(id);
    if (account.status === status) return presentAccountState(account);
    const refusal = status === 'closed' && (await checkClosable(tx, account));
    if (refusal) return refusal;

    await tx
      .update(accounts)
      .set({ status, version: account.version + 1 })
      .where(eq(accounts.id, id));
    work.woken.add(userId);
    await replaceClosedDefaults(tx, [userId]);
    if (status === 'closed') await windDown(work, tx, account);
    // Only customers who have signed in are in the network's directory.
    if (account.status === 'closed' && (await tx.$count(users, and(eq(users.id, userId), isNotNull(users.pinHash)))))
      await restoreAddress(tx, account, work.now);

    work.audit({ userId, action: 'accountStatus', subjectId: id, note: `${account.iban} ${status}`, actor, reason });
    return presentAccountState({ ...account, status });
  });
}
