import { formatXof } from '@kinkeli/core';
import { eq } from 'drizzle-orm';
import type { Store } from '../context';
import { limitsFor } from '../identity/limits';
import { OperatorError } from '../production/operator-error';
import { francs } from '../production/values';
import { users, type UserRow } from '../store/tables/identity';
import { transact } from '../store/transact';
import type { Author } from '../store/unit-of-work';
import { as, REASON_OPTION, type DeclareCommand } from './command';
import { CUSTOMER_HELP, findCustomer, nameOf } from './customers';
import { describeLimits } from './show/customer';
import { printSections, say } from './terminal';

type Change = NonNullable<UserRow['ownLimits']> & { reset?: boolean };

const setLimits = (store: Store, { id }: UserRow, { reset, ...given }: Change, author: Author) =>
  transact(store, { users: [id] }, async (work, tx) => {
    const own = { ...(reset ? {} : work.users.get(id).ownLimits), ...given };
    const ownLimits = Object.keys(own).length > 0 ? own : null;
    const { minimum, perTransfer, daily } = limitsFor(work.settings, { ownLimits });
    if (perTransfer < minimum)
      throw new OperatorError(
        `Nothing was changed: a limit must be at least ${formatXof(minimum)}. To stop payments, use "block" or "account".`,
      );
    if ((given.perTransfer ?? 0) > daily)
      throw new OperatorError(
        `Nothing was changed: that is above their daily limit, ${formatXof(daily)}. Give --daily too.`,
      );

    await tx.update(users).set({ ownLimits }).where(eq(users.id, id));
    const note = `per transfer ${own.perTransfer ?? 'default'}, daily ${own.daily ?? 'default'}`;
    work.audit({ userId: id, action: 'limit', note, ...author });
    return { ...work.users.get(id), ownLimits };
  });

async function limit(store: Store, customer: string, change: Change, author: Author): Promise<void> {
  const user = await findCustomer(store, customer);
  const changed = Object.keys(change).length > 0 && (await setLimits(store, user, change, author));
  printSections([{ title: `Limits of ${nameOf(user)}`, facts: describeLimits(store, changed || user) }]);
  if (changed) say('They apply at once. The app shows them when Home is next refreshed.');
}

export const limitCommand: DeclareCommand = (program, { withStore, author }) =>
  program
    .command('limit')
    .description("show a customer's limits, or set their own in place of the bank's")
    .argument('<customer...>', CUSTOMER_HELP)
    .option('--per-transfer <francs>', 'the most that one transfer may send', as(francs))
    .option('--daily <francs>', 'the most that they may send in a day', as(francs))
    .option('--reset', "go back to the bank's limits")
    .option(...REASON_OPTION)
    .action((words: string[], { reason, ...change }: Change & { reason?: string }) =>
      withStore((store) => limit(store, words.join(' '), change, author(reason))),
    );
