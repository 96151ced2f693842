import { groupDigits } from '@kinkeli/core';
import { eq } from 'drizzle-orm';
import { renewEntries } from '../accounts/directory-entries';
import { isComplete } from '../accounts/record';
import { outdatedFacts } from '../aliases/directory/plan';
import type { Store } from '../context';
import { inSnapshot, WHOLE_TABLE_PLANS } from '../database/connect';
import { OperatorError } from '../production/operator-error';
import { directoryEntries, type DirectoryEntry } from '../store/tables/accounts';
import type { Identity } from '../store/tables/identity';
import { transact } from '../store/transact';
import type { Author } from '../store/unit-of-work';
import { REASON_OPTION, type DeclareCommand } from './command';
import { CUSTOMER_HELP, findCustomer, nameOf } from './customers';
import { describeMissing, findOutdated } from './directory-review';
import { say } from './terminal';

/** An entry that is right is left alone, since renewing an address makes its printed codes useless. */
const needsRenewal = ({ holds, refusal }: DirectoryEntry, record: Identity): boolean =>
  holds !== null && (refusal !== null || outdatedFacts(holds, record).length > 0);

const renew = (store: Store, user: Identity & { id: string }, author: Author) =>
  transact(store, { users: [user.id] }, async (work, tx) => {
    const entries = await tx.select().from(directoryEntries).where(eq(directoryEntries.userId, user.id));
    const renewed = entries.filter((entry) => needsRenewal(entry, user));
    if (renewed.length === 0 && entries.every(({ refusal }) => refusal === null)) return null;
    const ids = renewed.map(({ id }) => id);
    await renewEntries(tx, user.id, ids, work.now);
    work.audit({ userId: user.id, action: 'reregister', ...author });
    return { newCode: renewed.some(({ kind }) => kind === 'address') };
  });

export async function reregister(store: Store, customer: string, author: Author): Promise<void> {
  const user = await findCustomer(store, customer);
  if (!isComplete(user)) {
    const missing = describeMissing(user);
    throw new OperatorError(`Nothing was changed: the network would refuse ${nameOf(user)}. First import: ${missing}.`);
  }
  const done = await renew(store, user, author);
  if (!done) return say(`${nameOf(user)} has nothing outdated or refused in the directory. Nothing was changed.`);
  say(`The server will now register ${nameOf(user)} again.`);
  if (done.newCode) say('Their old QR code stops working, and they are told that it is new.');
}

async function reregisterAll(store: Store, author: Author): Promise<void> {
  const outdated = (await inSnapshot(store.pool, findOutdated, WHOLE_TABLE_PLANS)).map(({ user }) => user);
  const ready = outdated.filter(isComplete);
  for (const user of ready) await renew(store, user, author);
  say(`Customers whom the server will now register again: ${groupDigits(ready.length)}`);
  if (ready.length < outdated.length)
    say(`Left as they are until their record is complete: ${groupDigits(outdated.length - ready.length)}`);
}

export const reregisterCommand: DeclareCommand = (program, { withStore, author }) =>
  program
    .command('reregister')
    .description("put a customer's outdated or refused entries in the network's directory again; their QR code changes")
    .argument('[customer...]', CUSTOMER_HELP)
    .option('--all', 'every customer whom review lists to register again')
    .option(...REASON_OPTION)
    .action((words: string[], { all = false, reason }: { all?: boolean; reason?: string }) => {
      const customer = words.join(' ');
      if (all === Boolean(customer)) throw new OperatorError('Give either a customer or --all.');
      return withStore((store) =>
        all ? reregisterAll(store, author(reason)) : reregister(store, customer, author(reason)),
      );
    });
