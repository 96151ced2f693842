import type { Refusal } from '@kinkeli/core';
import { sql } from 'drizzle-orm';
import { check, index, jsonb, pgEnum, pgTable, primaryKey, smallint, text, uuid } from 'drizzle-orm/pg-core';
import { francs, instant } from '../../database/columns';
import { accounts } from './accounts';

/**
 * `customer` is the customers' accounts. The others are the bank's own: fees earned, its position at the
 * network, imported balances, and what a correction could not take back from a customer.
 * These keep no running balance, so transfers do not queue on them.
 */
export const book = pgEnum('book', ['customer', 'fees', 'settlement', 'opening', 'receivable']);

/** Append only. The entries of one movement sum to zero, and a credit is positive. */
export const entries = pgTable(
  'entries',
  {
    /** The transfer, the payer's side of it inside the bank, or the account for its opening balance. */
    movementId: uuid().notNull(),
    book: book().notNull(),
    accountId: uuid().references(() => accounts.id),
    amount: francs().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [
    index('entries_receivable')
      .on(table.movementId)
      .where(sql`${table.book} = 'receivable'`),
    check(
      'entries_well_formed',
      sql`${table.amount} <> 0 and (${table.book} = 'customer') = (${table.accountId} is not null)`,
    ),
  ],
);

/** Idempotency keys, and the nonces of other proofs. They are kept for good. */
export const usedKeys = pgTable(
  'used_keys',
  {
    key: uuid().notNull(),
    userId: uuid().notNull(),
    /** What it was used for. Null if it was closed before any use. */
    content: text(),
    resultId: uuid(),
    refusal: jsonb().$type<Refusal>(),
  },
  (table) => [primaryKey({ name: 'used_keys_once', columns: [table.key, table.userId] })],
);

/** Append only: sign-ins, authorisations, security changes and operators' acts. */
export const auditEvents = pgTable(
  'audit_events',
  {
    createdAt: instant().notNull(),
    userId: uuid().notNull(),
    deviceId: uuid(),
    action: text().notNull(),
    subjectId: uuid(),
    /** The method of a proof, the rules behind a score, or an operator's reason. */
    note: text(),
    fraudScore: smallint(),
  },
  (table) => [index('audit_events_time').using('brin', table.createdAt)],
);

export type EntryRow = typeof entries.$inferSelect;
export type KeyRow = typeof usedKeys.$inferSelect;
export type AuditRow = typeof auditEvents.$inferSelect;
