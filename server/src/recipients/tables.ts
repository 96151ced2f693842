import { index, json, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { identifier, instant } from '../database/columns';
import type { Inbound } from '../gateways/network';
import { users } from '../identity/tables';
import type { KnownPayee, Recipient, Terms } from './recipient';

export const lookups = pgTable(
  'lookups',
  {
    id: uuid().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    recipient: json().$type<Recipient>().notNull(),
    terms: json().$type<Terms>().notNull(),
    expiresAt: instant().notNull(),
  },
  (table) => [index('lookups_expiry').on(table.expiresAt)],
);

/** Carries the network's answer to the process that waits for it. */
export const lookupAnswers = pgTable('lookup_answers', {
  endToEndId: text().primaryKey(),
  message: json().$type<Inbound<'lookupAnswered'>>().notNull(),
  expiresAt: instant().notNull(),
});

export const beneficiaries = pgTable(
  'beneficiaries',
  {
    id: uuid().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    aliasOrIban: identifier().notNull(),
    known: json().$type<KnownPayee>().notNull(),
    /** Null while it is not listed: removed, or named by a schedule and never paid. */
    lastUsedAt: instant(),
  },
  (table) => [unique('beneficiaries_handle').on(table.userId, table.aliasOrIban)],
);

export type LookupRow = typeof lookups.$inferSelect;
export type BeneficiaryRow = typeof beneficiaries.$inferSelect;
