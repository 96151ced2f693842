import { eq } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import type { Store } from '../context';
import { bulkInsert, bulkUpdate, isAnyOf } from '../database/statements';
import { users, type UserRow } from '../identity/tables';
import { transact } from '../ledger/ledger';
import { accounts, type AccountRow } from './tables';

const RECORD_FIELDS = ['name', 'birthDate', 'phone', 'email', 'city', 'idKind', 'idNumber'] as const;

export interface AccountRecord extends Pick<AccountRow, 'iban' | 'label' | 'type' | 'openedOn'> {
  openingBalance: number;
}

/** Values are in the forms that core's readers give, and the customer number in that of `compact`. */
export interface CustomerRecord extends Pick<UserRow, 'customerNo' | 'country' | (typeof RECORD_FIELDS)[number]> {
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

const insertUsers = bulkInsert(users);
const insertAccounts = bulkInsert(accounts);
const updateRecords = bulkUpdate(users, RECORD_FIELDS);

/**
 * Adds the customers and accounts that are new, and updates the records of known customers, all or nothing.
 * An account is credited its opening balance only when it is created. A customer's first account is the default one.
 */
export const registerCustomers = (store: Store, records: CustomerRecord[]): Promise<Registered> =>
  transact(store, {}, async (books, tx) => {
    const knownUsers = await tx
      .select()
      .from(users)
      .where(isAnyOf(users.customerNo, 'numbers'))
      .orderBy(users.id)
      .for('no key update')
      .execute({ numbers: records.map(({ customerNo }) => customerNo) });
    const knownAccounts = await tx
      .select({ iban: accounts.iban, customerNo: users.customerNo })
      .from(accounts)
      .innerJoin(users, eq(users.id, accounts.userId))
      .where(isAnyOf(users.id, 'ids'))
      .execute({ ids: knownUsers.map(({ id }) => id) });
    const userOf = new Map(knownUsers.map((user) => [user.customerNo, user]));
    const ownerOf = new Map(knownAccounts.map(({ iban, customerNo }) => [iban, customerNo]));

    const added: UserRow[] = [];
    const updated: UserRow[] = [];
    const opened: AccountRow[] = [];
    for (const { accounts: accountRecords, ...record } of records) {
      const known = userOf.get(record.customerNo);
      const user = { ...(known ?? { id: randomUUID(), createdAt: books.now, ...NEVER_SIGNED_IN }), ...record };
      if (!known) added.push(user);
      else if (RECORD_FIELDS.some((field) => known[field] !== record[field])) updated.push(user);

      for (const [index, { openingBalance, ...details }] of accountRecords.entries()) {
        if (ownerOf.get(details.iban) === record.customerNo) continue;
        const account: AccountRow = {
          ...details,
          id: randomUUID(),
          userId: user.id,
          isDefault: !known && index === 0,
          balance: 0,
          held: 0,
          version: 0,
          updatedAt: books.now,
          paymentAddress: null,
          addressDueAt: user.pinHash ? books.now : null,
        };
        books.post(account.id, [account, openingBalance], ['opening', -openingBalance]);
        opened.push(account);
      }
    }

    await updateRecords(tx, updated);
    await insertUsers(tx, added);
    await insertAccounts(tx, opened);
    // They were inserted with their balances.
    books.accounts.changed.clear();
    return {
      newCustomers: added.length,
      updatedCustomers: updated.length,
      newAccounts: opened.length,
      credited: opened.reduce((sum, { balance }) => sum + balance, 0),
    };
  });
