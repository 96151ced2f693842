import type { Refusal } from '@kinkeli/core';
import { sql } from 'drizzle-orm';
import { bigint, boolean, index, jsonb, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { identifier, instant } from '../../database/columns';

/** Each id that the bank's other systems have used, with its answer. They are kept for good. */
export const postings = pgTable('postings', {
  id: identifier().primaryKey(),
  /** A fingerprint of what was asked. */
  content: text().notNull(),
  forced: boolean().notNull(),
  /** Its line on the account, or why it has none. */
  outcome: jsonb().$type<{ sequence: number; balanceAfter: number } | Refusal>().notNull(),
  createdAt: instant().notNull(),
});

/**
 * The journal's batches, in the order in which the bank reads its movements. Their own numbers commit out of order, so
 * a batch is written with no position, and a reader gives it the next one once it has committed.
 */
export const feedBatches = pgTable(
  'feed_batches',
  {
    batch: bigint({ mode: 'number' }).primaryKey(),
    position: bigint({ mode: 'number' }),
    /** Tells it from the batch that takes its position in a database restored from an earlier backup. */
    stamp: uuid().notNull().defaultRandom(),
  },
  (table) => [
    uniqueIndex('feed_batches_in_order')
      .on(table.position)
      .where(sql`${table.position} is not null`),
    index('feed_batches_waiting')
      .on(table.batch)
      .where(sql`${table.position} is null`),
  ],
);

export type PostingRow = typeof postings.$inferSelect;
