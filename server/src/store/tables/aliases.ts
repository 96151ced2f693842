import { entities } from '@kinkeli/core/api';
import { sql } from 'drizzle-orm';
import { index, pgEnum, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { instant, valuesOf } from '../../database/columns';
import { accounts } from './accounts';
import { users } from './identity';

export const aliasType = pgEnum('alias_type', valuesOf(entities.alias.shape.type));
export const aliasStatus = pgEnum('alias_status', valuesOf(entities.alias.shape.status));

export const aliases = pgTable(
  'aliases',
  {
    id: uuid().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    accountId: uuid()
      .notNull()
      .references(() => accounts.id),
    type: aliasType().notNull(),
    value: text().notNull(),
    /** What a picked contact is matched by. Phone aliases only. */
    contactHash: text(),
    status: aliasStatus().notNull(),
    verifiedAt: instant(),
    removedAt: instant(),
    createdAt: instant().notNull(),
  },
  (table) => [
    // Only verified aliases are unique, so that nobody can reserve another person's number.
    uniqueIndex('aliases_one_owner')
      .on(table.value)
      .where(sql`${table.verifiedAt} is not null and ${table.status} <> 'removed'`),
    index('aliases_value').on(table.value),
    index('aliases_contact').on(table.contactHash),
    index('aliases_unverified')
      .on(table.createdAt)
      .where(sql`${table.verifiedAt} is null`),
    index('aliases_user').on(table.userId),
  ],
);

export type AliasRow = typeof aliases.$inferSelect;
