import { eq, sql } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import type { Store } from '../context';
import { columnsOf } from '../database/columns';
import type { Database } from '../database/connect';
import { bulkInsert, bulkUpdate, isAnyOf } from '../database/statements';
import { postOpeningBalance } from '../ledger/post';
import { accounts, type AccountRow } from '../store/tables/accounts';
import { IDENTITY, users, type CivilStatus, type UserRow } from '../store/tables/identity';
import { save } from '../store/tracked-tables';
import { transact } from '../store/transact';
import type { UnitOfWork } from '../store/unit-of-work';
import { recordsChanged, wantAddressesOfNew } from './directory-entries';

const RECORD_FIELDS = [...IDENTITY, 'email'] as const;

type WholeRecord = Pick<UserRow, 'customerNo' | 'country' | (typeof RECORD_FIELDS)[number]>;

export interface AccountRecord extends Pick<AccountRow, 'iban' | 'label' | 'type' | 'openedOn'> {
  openingBalance: number;
}

/**
 * Values are in the forms that core's readers give, and the customer number in that of `compact`.
 * A fact of civil status that is left out, or null, stays as it is stored: a complete record never becomes incomplete.
 */
export interface CustomerRecord extends Omit<WholeRecord, keyof CivilStatus>, Partial<CivilStatus> {
  accounts: AccountRecord[];
}

export interface Registered {
  newCustomers: number;
  updatedCustomers: number;
  newAccounts: number;
  credited: number;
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
  lastPosition: null,
  sequence: 0,
  unread: 0,
} as const;

const REGISTRATION_LOCK = 953;
const CUSTOMERS_PER_WRITE = 5000;

const recordColumns = columnsOf(users, ['id', 'customerNo', ...RECORD_FIELDS]);
const insertUsers = bulkInsert(users);
const updateRecords = bulkUpdate(users, RECORD_FIELDS);

/** What one record changes. */
interface Change {
  userId: string;
  record: WholeRecord;
  customer: 'new' | 'updated' | 'same';
  changedFields: string[];
  newAccounts: AccountRecord[];
}

async function changesOf(tx: Database, records: CustomerRecord[]): Promise<Change[]> {
  const held = await tx
    .select({ ...recordColumns, iban: accounts.iban })
    .from(users)
    .leftJoin(accounts, eq(accounts.userId, users.id))
    .where(isAnyOf(users.customerNo, 'numbers'))
    .execute({ numbers: records.map((record) => record.customerNo) });
  const userOf = new Map(held.map((row) => [row.customerNo, row]));
  const ownerOf = new Map(held.map((row) => [row.iban, row.customerNo]));

  return records.flatMap(({ accounts: listed, ...given }): Change[] => {
    const known = userOf.get(given.customerNo);
    const record: WholeRecord = {
      ...given,
      sex: given.sex ?? known?.sex ?? null,
      nationality: given.nationality ?? known?.nationality ?? null,
      birthplace: given.birthplace ?? known?.birthplace ?? null,
      birthCountry: given.birthCountry ?? known?.birthCountry ?? null,
    };
    const changedFields = known ? RECORD_FIELDS.filter((field) => known[field] !== record[field]) : [];
    const newAccounts = listed.filter(({ iban }) => ownerOf.get(iban) !== record.customerNo);
    const customer = !known ? 'new' : changedFields.length > 0 ? 'updated' : 'same';
    if (customer === 'same' && newAccounts.length === 0) return [];
    return [{ userId: known?.id ?? randomUUID(), record, customer, changedFields, newAccounts }];
  });
}

const ofKind = (changes: Change[], ...kinds: Change['customer'][]) =>
  changes.filter(({ customer }) => kinds.includes(customer));

/** Locks only the customers who change, so that the others can still pay. Returns those who have signed in. */
async function lockKnown(tx: Database, changes: Change[]): Promise<Set<string>> {
  const locked = await tx
    .select({ id: users.id, pinHash: users.pinHash })
    .from(users)
    .where(isAnyOf(users.id, 'ids'))
    .orderBy(users.id)
    .for('no key update')
    .execute({ ids: ofKind(changes, 'updated', 'same').map(({ userId }) => userId) });
  return new Set(locked.filter(({ pinHash }) => pinHash).map(({ id }) => id));
}

/** PostgreSQL checks uniqueness row by row, so a contact must be given up before another customer can take it. */
const releaseContacts = (tx: Database, changes: Change[]) =>
  tx
    .update(users)
    .set({ phone: sql`${users.id}::text`, email: null })
    .where(isAnyOf(users.id, 'ids'))
    .execute({ ids: ofKind(changes, 'updated').map(({ userId }) => userId) });

async function write(work: UnitOfWork, tx: Database, changes: Change[], signedIn: Set<string>): Promise<void> {
  const opened = changes.flatMap(({ userId, customer, newAccounts }) =>
    newAccounts.map(({ openingBalance, ...details }, index) => {
      const account = work.accounts.add({
        ...details,
        id: randomUUID(),
        userId,
        isDefault: customer === 'new' && index === 0,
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
      return account;
    }),
  );
  for (const { userId, changedFields } of ofKind(changes, 'updated'))
    work.audit({ userId, action: 'updateRecord', note: changedFields.join(' ') });

  const asRow = ({ userId, record }: Change) => ({
    ...NEVER_SIGNED_IN,

    ...record,
    id: userId,
    createdAt: work.now,
  });
  await updateRecords(tx, ofKind(changes, 'updated').map(asRow));
  await insertUsers(tx, ofKind(changes, 'new').map(asRow));
  // Saving each part keeps the statements small.
  await save(tx, work);

  // Only customers who have signed in are in the network's directory.
  const isListed = ({ userId }: { userId: string }) => signedIn.has(userId);
  const relisted = ofKind(changes, 'updated')
    .filter(isListed)
    .map(({ userId }) => userId);
  await wantAddressesOfNew(tx, opened.filter(isListed), work.now);
  await recordsChanged(tx, relisted, work.now);
}

/**
 * Adds the customers and accounts that are new, and updates the records of known customers, all or nothing.
 * An account is credited its opening balance only when it is created. A customer's first account is the default one.
 */
export const registerCustomers = (
  store: Store,
  records: CustomerRecord[],
  onProgress?: (written: number, total: number) => void,
): Promise<Registered> =>
  transact(store, {}, async (work, tx) => {
    // Nothing else writes the records, so under this lock they stay as they are read.
    await tx.execute(sql`select pg_advisory_xact_lock(${REGISTRATION_LOCK})`);
    const changes = await changesOf(tx, records);
    const signedIn = await lockKnown(tx, changes);
    await releaseContacts(tx, changes);
    for (let written = 0; written < changes.length; written += CUSTOMERS_PER_WRITE) {
      if (written > 0) onProgress?.(written, changes.length);
      await write(work, tx, changes.slice(written, written + CUSTOMERS_PER_WRITE), signedIn);
    }

    const opened = changes.flatMap(({ newAccounts }) => newAccounts);
    return {
      newCustomers: ofKind(changes, 'new').length,
      updatedCustomers: ofKind(changes, 'updated').length,
      newAccounts: opened.length,
      credited: opened.reduce((sum, { openingBalance }) => sum + openingBalance, 0),
    };
  });
