import { sql } from 'drizzle-orm';
import { pgTable, text, uniqueIndex } from 'drizzle-orm/pg-core';
import { instant } from '../../database/columns';

/** What tells whether a process has the secrets that this database was written with. */
export const secretChecks = pgTable('secret_checks', {
  setting: text({ enum: ['PIN_PEPPER', 'MASTER_KEY'] }).primaryKey(),
  /** Null while nothing has shown which secret is the right one. */
  checkValue: text(),
  createdAt: instant().notNull(),
});

/** Each restore from a backup that the operator declared. */
export const restores = pgTable(
  'restores',
  {
    heldAt: instant().notNull(),
    liftedAt: instant(),
  },
  (table) => [
    uniqueIndex('restores_one_hold')
      .on(sql`(${table.liftedAt} is null)`)
      .where(sql`${table.liftedAt} is null`),
  ],
);
