import { bigint, date, pgTable, primaryKey } from 'drizzle-orm/pg-core';
import { country, francs } from '../../database/columns';
import { book, journalKind } from './ledger';

/** The journal, summed by local day, so that a day's opening position is not a read of all history. */
export const dayTotals = pgTable(
  'day_totals',
  {
    day: date().notNull(),
    country: country().notNull(),
    book: book().notNull(),
    kind: journalKind().notNull(),
    lines: bigint({ mode: 'number' }).notNull(),
    debits: francs().notNull(),
    credits: francs().notNull(),
    /** The position of the last batch in it. The highest of all rows is how far the journal has been summed. */
    lastPosition: bigint({ mode: 'number' }).notNull(),
  },
  (table) => [primaryKey({ name: 'day_totals_id', columns: [table.day, table.country, table.book, table.kind] })],
);
