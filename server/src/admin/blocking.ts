import { eq } from 'drizzle-orm';
import type { Store } from '../context';
import { revokeDevices } from '../identity/devices';
import { pauseSuspectSchedules } from '../identity/suspect-schedules';
import { OperatorError } from '../production/operator-error';
import { cancelOpenRequests, declineOpenRequests, rowsForCancelling, rowsForDeclining } from '../requests/rules';
import { signIns } from '../store/tables/identity';
import { requests } from '../store/tables/requests';
import { transact } from '../store/transact';
import type { Author } from '../store/unit-of-work';
import { REASON_OPTION, type DeclareCommand } from './command';
import { CUSTOMER_HELP, describeCustomer, findCustomer, nameOf } from './customers';
import { confirm, isTerminal } from './questions';
import { printSections, say } from './terminal';

export async function block(store: Store, customer: string, author: Author, askFirst = false): Promise<void> {
  const user = await findCustomer(store, customer);
  if (askFirst) {
    printSections([{ title: 'Found', facts: describeCustomer(user) }]);
    if (!(await confirm('Block this customer?'))) throw new OperatorError('Nothing was changed.');
  }
  const sentRequests = eq(requests.requesterId, user.id);
  const [payers, received] = [await rowsForCancelling(store, sentRequests), await rowsForDeclining(store, user.id)];
  await transact(store, [{ users: [user.id] }, payers, ...received], async (work, tx) => {
    const lockedUser = work.users.get(user.id);
    work.users.change(lockedUser, { blockedAt: lockedUser.blockedAt ?? work.now });
    work.audit({ userId: user.id, action: 'block', ...author });
    await revokeDevices(work, tx, user.id, 'CUSTOMER_BLOCKED');
    await cancelOpenRequests(work, tx, sentRequests);
    declineOpenRequests(work, user.id, 'account_blocked');
    await pauseSuspectSchedules(work, tx, user.id);
  });
  say(
    `${nameOf(user)} is blocked and signed out of every device. No payment can leave, their schedules are paused, and their open requests are closed.`,
  );
}

async function unblock(store: Store, customer: string, author: Author): Promise<void> {
  const user = await findCustomer(store, customer);
  await transact(store, { users: [user.id] }, async (work, tx) => {
    const lockedUser = work.users.get(user.id);
    if (!lockedUser.blockedAt) throw new OperatorError(`${nameOf(user)} is not blocked.`);
    work.users.change(lockedUser, { blockedAt: null });
    work.audit({ userId: user.id, action: 'unblock', ...author });
    // Whoever had the phone may have begun a sign-in with it.
    await tx.delete(signIns).where(eq(signIns.userId, user.id));
  });
  say(`${nameOf(user)} is unblocked, and can sign in again.`);
}

export const blockCommand: DeclareCommand = (program, { withStore, author }) =>
  program
    .command('block')
    .description('sign a customer out everywhere and stop their payments, as for a stolen phone')
    .argument('<customer...>', CUSTOMER_HELP)
    .option(...REASON_OPTION)
    .option('--yes', 'do not ask first, as it does in a terminal')
    .action((words: string[], { reason, yes }: { reason?: string; yes?: boolean }) =>
      withStore((store) => block(store, words.join(' '), author(reason), isTerminal() && !yes)),
    );

export const unblockCommand: DeclareCommand = (program, { withStore, author }) =>
  program
    .command('unblock')
    .description('let a blocked customer sign in again')
    .argument('<customer...>', CUSTOMER_HELP)
    .option(...REASON_OPTION)
    .action((words: string[], { reason }: { reason?: string }) =>
      withStore((store) => unblock(store, words.join(' '), author(reason))),
    );
