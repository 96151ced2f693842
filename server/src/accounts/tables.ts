import { entities } from '@kinkeli/core/api';
import { sql } from 'drizzle-orm';
import { bigint, boolean, check, date, index, pgEnum, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { francs, instant, valuesOf } from '../database/columns';
import { users } from '../identity/tables';

export const accountType = pgEnum('account_type', valuesOf(entities.account.shape.type));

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
    isDefault: boolean().notNull(),
    openedOn: date().notNull(),
    balance: francs().notNull(),
    /** Amounts and fees of the transfers that await the network's word. */
    held: francs().notNull(),
    version: bigint({ mode: 'number' }).notNull(),
    updatedAt: instant().notNull(),
    paymentAddress: text().unique('accounts_payment_address'),
    /** When to ask the network for a payment address, or to ask again. */
    addressDueAt: instant(),
  },
  (table) => [
    check('accounts_no_overdraft', sql`${table.held} between 0 and ${table.balance}`),
    index('accounts_user').on(table.userId),
    uniqueIndex('accounts_one_default')
      .on(table.userId)
      .where(sql`${table.isDefault}`),
    index('accounts_address_due')
      .on(table.addressDueAt)
      .where(sql`${table.addressDueAt} is not null`),
  ],
);

export type AccountRow = typeof accounts.$inferSelect;
