import { groupDigits } from '@kinkeli/core';
import { eq } from 'drizzle-orm';
import { renewEntries } from '../accounts/directory-entries';
import { isComplete, missingFacts } from '../accounts/record';
import { outdatedFacts } from '../aliases/directory/plan';
import type { Store } from '../context';
import { openDatabase } from '../database/connect';
import { OperatorError } from '../production/operator-error';
import { directoryEntries, type DirectoryEntry } from '../store/tables/accounts';
import type { Identity } from '../store/tables/identity';
import { transact } from '../store/transact';
import { findCustomer, nameOf } from './customers';
import { findOutdated, headingsOf } from './directory-review';
import { say } from './terminal';

/** An entry that is right is left alone, since renewing an address makes its printed codes useless. */
const needsRenewal = ({ holds, refusal }: DirectoryEntry, record: Identity): boolean =>
  holds !== null && (refusal !== null || outdatedFacts(holds, record).length > 0);

const renew = (store: Store, user: Identity & { id: string }, note: string) =>
  transact(store, { users: [user.id] }, async (work, tx) => {
    const entries = await tx.select().from(directoryEntries).where(eq(directoryEntries.userId, user.id));
    const renewed = entries.filter((entry) => needsRenewal(entry, user));
    if (renewed.length === 0 && entries.every(({ refusal }) => refusal === null)) return null;
    const ids = renewed.map(({ id }) => id);
    await renewEntries(tx, user.id, ids, work.now);
    work.audit({ userId: user.id, action: 'reregister', note });
    return { newCode: renewed.some(({ kind }) => kind === 'address') };
  });

export async function reregister(store: Store, customer: string, note: string): Promise<void> {
  const user = await findCustomer(store, customer);
  if (!isComplete(user)) {
    const missing = headingsOf(missingFacts(user));
    throw new OperatorError(`Nothing was changed: the network would refuse ${nameOf(user)}. First import: ${missing}.`);
  }
  const done = await renew(store, user, note);
  if (!done) return say(`${nameOf(user)} has nothing outdated or refused in the directory. Nothing was changed.`);
  say(`The server will now register ${nameOf(user)} again.`);
  if (done.newCode) say('Their old QR code stops working, and they are told that it is new.');
}

export async function reregisterAll(store: Store, note: string): Promise<void> {
  const outdated = (await findOutdated(openDatabase(store.pool))).map(({ user }) => user);
  const ready = outdated.filter(isComplete);
  for (const user of ready) await renew(store, user, note);
  say(`Customers whom the server will now register again: ${groupDigits(ready.length)}`);
  if (ready.length < outdated.length)
    say(`Left as they are until their record is complete: ${groupDigits(outdated.length - ready.length)}`);
}
