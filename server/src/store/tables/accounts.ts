import { entities } from '@kinkeli/core/api';
import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  check,
  date,
  index,
  integer,
  jsonb,
  pgEnum,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { francs, instant, valuesOf } from '../../database/columns';
import { users, type ListedIdentity } from './identity';

export const accountType = pgEnum('account_type', valuesOf(entities.account.shape.type));
export const accountStatus = pgEnum('account_status', valuesOf(entities.account.shape.status));

export const accounts = pgTable(
  'accounts',
  {
    id: uuid().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    label: text().notNull(),
    iban: text().notNull().unique('accounts_iban'),
    type: accountType().notNull(),
    status: accountStatus().notNull().default('open'),
    isDefault: boolean().notNull(),
    openedOn: date().notNull(),
    balance: francs().notNull(),
    /** Amounts and fees of the transfers that await their final status. */
    held: francs().notNull(),
    /** The number of its latest line in the journal. */
    lastSequence: integer().notNull().default(0),
    version: bigint({ mode: 'number' }).notNull(),
    updatedAt: instant().notNull(),
    /** These three are copied from the account's directory entries. */
    paymentAddress: text().unique('accounts_payment_address'),
    addressRefused: boolean().notNull().default(false),
    /** The holder as the directory has them, if that is not what the record says. */
    listedAs: jsonb().$type<ListedIdentity>(),
  },
  (table) => [
    check('accounts_held', sql`${table.held} >= 0`),
    check('accounts_closed_empty', sql`${table.status} <> 'closed' or (${table.balance} = 0 and ${table.held} = 0)`),
    index('accounts_user').on(table.userId),
    uniqueIndex('accounts_one_default')
      .on(table.userId)
      .where(sql`${table.isDefault}`),
  ],
);

export const entryKind = pgEnum('directory_entry_kind', ['address', 'phone']);
export const entryChange = pgEnum('directory_change', ['create', 'modify', 'remove', 'read']);

/** What the network's directory has, and should have, for one payment address or phone alias of this bank. */
export const directoryEntries = pgTable(
  'directory_entries',
  {
    /** That of the account, or of the alias. */
    id: uuid().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    kind: entryKind().notNull(),
    accountId: uuid()
      .notNull()
      .references(() => accounts.id),
    /** Null for an address that the network has yet to give. */
    value: text(),
    wanted: boolean().notNull(),
    /** It is to be removed, and then created from the record. */
    renew: boolean().notNull(),
    /** Null while the directory is not known to have the entry. */
    holds: jsonb().$type<ListedIdentity>(),
    /** The change that is under way or was refused, and what the directory holds once it is made. */
    change: entryChange(),
    changeId: uuid().unique('directory_entries_change'),
    sent: jsonb().$type<ListedIdentity>(),
    /** The change may have reached the network more than once. */
    repeated: boolean().notNull(),
    /** The network's reason for refusing the change. The entry stays due until a search has confirmed the refusal. */
    refusal: text(),
    since: instant().notNull(),
    dueAt: instant(),
  },
  (table) => [
    check('directory_entries_change_has_id', sql`(${table.change} is null) = (${table.changeId} is null)`),
    index('directory_entries_user').on(table.userId),
    index('directory_entries_account').on(table.accountId),
    index('directory_entries_value').on(table.value),
    index('directory_entries_due')
      .on(table.dueAt)
      .where(sql`${table.dueAt} is not null`),
  ],
);

export type DirectoryEntry = typeof directoryEntries.$inferSelect;
export type AccountRow = typeof accounts.$inferSelect;
