import { sql } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import type { Store } from '../context';
import type { Database } from '../database/connect';
import { bulkInsert, bulkUpdate, isAnyOf } from '../database/statements';
import { postOpeningBalance } from '../ledger/post';
import { users } from '../store/tables/identity';
import { save } from '../store/load-and-save';
import { transact } from '../store/transact';
import type { Author, UnitOfWork } from '../store/unit-of-work';
import { contactsChanged, isPlaceholder, replacedContacts } from './contact-changes';
import { replaceClosedDefaults } from './defaults';
import { recordsChanged, wantAddressesOfNew } from './directory-entries';
import { changesOf, RECORD_FIELDS, type CustomerRecord, type RecordChange } from './record-changes';
import { lockRecords } from './record-locks';

export type { CustomerRecord };

export interface WriteOptions {
  author?: Author;
  /** When the alerts to replaced contacts are due, if not at once. */
  alertAt?: Date;
  /** How long to wait for a customer's lock, in milliseconds. */
  lockTimeout?: number;
}

const NEVER_SIGNED_IN = {
  language: 'fr',
  pinHash: null,
  wrongPins: 0,
  pinRetryAt: null,
  blockedAt: null,
  recovery: null,
  limitDay: null,
  limitUsed: 0,
  ownLimits: null,
  lastPosition: null,
  sequence: 0,
  unread: 0,
} as const;

const insertUsers = bulkInsert(users);
const updateRecords = bulkUpdate(users, RECORD_FIELDS);

const idsOf = (changes: RecordChange[]) => changes.map(({ userId }) => userId);

/** Locks only the customers who change, so that the others can still pay. Returns those who have signed in. */
async function lockKnown(tx: Database, changes: RecordChange[]): Promise<Set<string>> {
  const locked = await tx
    .select({ id: users.id, pinHash: users.pinHash })
    .from(users)
    .where(isAnyOf(users.id, 'ids'))
    .orderBy(users.id)
    .for('no key update')
    .execute({ ids: idsOf(changes.filter(({ before }) => before)) });
  return new Set(locked.filter(({ pinHash }) => pinHash).map(({ id }) => id));
}

/** PostgreSQL checks uniqueness row by row, so a contact must be given up before another customer can take it. */
const releaseContacts = (tx: Database, changes: RecordChange[]) =>
  tx
    .update(users)
    .set({ phone: sql`${users.id}::text`, email: null })
    .where(isAnyOf(users.id, 'ids'))
    .execute({ ids: idsOf(changes.filter((change) => replacedContacts(change).length > 0)) });

const openAccounts = (work: UnitOfWork, { userId, before, newAccounts }: RecordChange, author?: Author) =>
  newAccounts.map(({ openingBalance, ...details }, index) => {
    const account = work.accounts.add({
      id: randomUUID(),
      ...details,
      userId,
      status: 'open',
      isDefault: !before && index === 0,
      balance: 0,
      held: 0,
      lastSequence: 0,
      version: 0,
      updatedAt: work.now,
      paymentAddress: null,
      addressRefused: false,
      listedAs: null,
    });
    postOpeningBalance(work, account, openingBalance);
    work.audit({
      userId,
      action: 'addAccount',
      subjectId: account.id,
      note: `${account.iban} with ${openingBalance} XOF`,
      ...author,
    });
    return account;
  });

/** The work of `registerCustomers`, in a transaction that has called `lockRecords`. */
export async function writeRecords(
  work: UnitOfWork,
  tx: Database,
  records: CustomerRecord[],
  options: WriteOptions,
): Promise<RecordChange[]> {
  const changes = await changesOf(tx, records);
  if (changes.length === 0) return changes;
  const signedIn = await lockKnown(tx, changes);

  const { author } = options;
  const added = changes.filter(({ before }) => !before);
  const updated = changes.filter(({ changedFields }) => changedFields.length > 0);
  for (const { userId, after } of added)
    work.audit({ userId, action: 'addCustomer', note: after.customerNo, ...author });
  for (const { userId, changedFields } of updated)
    work.audit({ userId, action: 'updateRecord', note: changedFields.join(' '), ...author });
  const opened = changes.flatMap((change) => openAccounts(work, change, author));

  const asRow = ({ userId, after }: RecordChange) => ({
    id: userId,
    ...NEVER_SIGNED_IN,
    ...after,
    createdAt: work.now,
  });
  await releaseContacts(tx, updated);
  await updateRecords(tx, updated.map(asRow));
  await insertUsers(tx, added.map(asRow));
  // The directory's entries refer to the new accounts.
  await save(tx, work);
  await contactsChanged(work, tx, updated, options);
  await replaceClosedDefaults(tx, idsOf(changes.filter(({ before, newAccounts }) => before && newAccounts.length > 0)));

  // Only customers who have signed in are in the network's directory.
  const isListed = ({ userId }: { userId: string }) => signedIn.has(userId);
  const relisted = updated.filter((change) => isListed(change) && !isPlaceholder(change.after.phone));
  await wantAddressesOfNew(tx, opened.filter(isListed), work.now);
  await recordsChanged(tx, idsOf(relisted), work.now);
  return changes;
}

/**
 * Adds the customers and accounts that are new, and updates the records of known customers, in one transaction.
 * An account gets its opening balance only when it is created. A customer's first account is the default one.
 */
export const registerCustomers = (
  store: Store,
  records: CustomerRecord[],
  options: WriteOptions = {},
): Promise<RecordChange[]> =>
  transact(store, {}, async (work, tx) => {
    await lockRecords(tx);
    if (options.lockTimeout)
      await tx.execute(sql`select set_config('lock_timeout', ${String(options.lockTimeout)}, true)`);
    return writeRecords(work, tx, records, options);
  });
