import type { Refusal } from '@kinkeli/core';
import { sql } from 'drizzle-orm';
import {
  bigint,
  check,
  index,
  integer,
  jsonb,
  pgEnum,
  pgSequence,
  pgTable,
  primaryKey,
  smallint,
  text,
  uniqueIndex,
  uuid,
  type ExtraConfigColumn,
} from 'drizzle-orm/pg-core';
import { country, francs, instant } from '../../database/columns';
import { accounts } from './accounts';
import { transferKind } from './transfers';

/**
 * `customer` is the customers' accounts. The others are the bank's own: fees earned, its position at the network,
 * imported balances, the debts that corrections left in database format 1, what its member codes owe each other, the
 * old debts that were dismissed, and what its other systems have posted.
 * They keep no running balance, so transfers do not queue on them.
 */
export const book = pgEnum('book', [
  'customer',
  'fees',
  'settlement',
  'opening',
  'receivable',
  'intercompany',
  'cleared_debts',
  'postings',
]);

export const journalKind = pgEnum('entry_kind', ['opening', 'fee', 'debt', ...transferKind.enumValues]);

export const entryBatches = pgSequence('entry_batches');

/** For a table that grows in order of time. Without `autosummarize`, a search reads all rows added since the last vacuum. */
const timeIndex = (name: string, time: ExtraConfigColumn) =>
  index(name).using('brin', time).with({ autosummarize: 'on' });

/** The journal, append only. A credit is positive, and the entries of one movement sum to zero in each country. */
export const entries = pgTable(
  'entries',
  {
    /** The statement that wrote it, numbered while its accounts were locked, and its place in that statement. */
    batch: bigint({ mode: 'number' }).notNull(),
    line: integer().notNull(),
    book: book().notNull(),
    /** The history row, the payer's one inside the bank, or the account for its opening balance. */
    movementId: uuid().notNull(),
    kind: journalKind().notNull(),
    /** Empty in the `intercompany` book, whose lines stand beside the customers' lines of their movement. */
    reference: text().notNull(),
    /** Whose books it is in: the bank has one member code in each of its countries. */
    country: country().notNull(),
    amount: francs().notNull(),
    createdAt: instant().notNull(),

    // The rest is for lines on a customer's account.
    accountId: uuid().references(() => accounts.id),
    /** Counts the account's lines from 1, with no gap. */
    sequence: integer(),
    balanceAfter: francs(),
    /** The account's own history row. An opening balance has none. */
    transferId: uuid(),
  },
  (table) => [
    // It holds a batch's number once for all its lines. The key of `feed_batches` keeps that number unique.
    index('entries_batch').on(table.batch),
    uniqueIndex('entries_of_account')
      .on(table.accountId, table.sequence)
      .where(sql`${table.accountId} is not null`),
    timeIndex('entries_time', table.createdAt),
    index('entries_receivable')
      .on(table.movementId)
      .where(sql`${table.book} = 'receivable'`),
    check(
      'entries_well_formed',
      sql`${table.amount} <> 0 and num_nonnulls(${table.accountId}, ${table.sequence}, ${table.balanceAfter}) = case ${table.book} when 'customer' then 3 else 0 end`,
    ),
  ],
);

/** Idempotency keys, which are kept for good, and the nonces of other proofs. */
export const usedKeys = pgTable(
  'used_keys',
  {
    key: uuid().notNull(),
    userId: uuid().notNull(),
    /** What it was used for. Null if it was closed before any use. */
    content: text(),
    resultId: uuid(),
    refusal: jsonb().$type<Refusal>(),
    /** Set on a nonce, which is removed with this device's keys. */
    deviceId: uuid(),
  },
  (table) => [
    primaryKey({ name: 'used_keys_once', columns: [table.key, table.userId] }),
    index('used_keys_device')
      .on(table.deviceId)
      .where(sql`${table.deviceId} is not null`),
  ],
);

/** Append only: sign-ins, authorisations, security changes and operators' acts. */
export const auditEvents = pgTable(
  'audit_events',
  {
    createdAt: instant().notNull(),
    /** Null for an act that concerns no one customer. */
    userId: uuid(),
    deviceId: uuid(),
    action: text().notNull(),
    subjectId: uuid(),
    /** The method of a proof, the rules behind a score, or what an operator did and why. */
    note: text(),
    fraudScore: smallint(),
    /** The operator, or the bank's system, that acted. Null for the customer and for the server itself. */
    actor: text(),
  },
  (table) => [timeIndex('audit_events_time', table.createdAt)],
);

export type EntryRow = typeof entries.$inferSelect;
export type KeyRow = typeof usedKeys.$inferSelect;
export type AuditRow = typeof auditEvents.$inferSelect;
