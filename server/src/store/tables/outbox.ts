import { index, pgEnum, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../../database/columns';

export const messageChannel = pgEnum('message_channel', ['sms', 'mail']);
/** In the order in which they are sent. `essential` is for one-time codes and security notices. */
export const messageRank = pgEnum('message_rank', ['essential', 'alert']);

/** SMS and mail that the worker has yet to send. */
export const outbox = pgTable(
  'outbox',
  {
    id: uuid().primaryKey(),
    channel: messageChannel().notNull(),
    rank: messageRank().notNull(),
    to: text().notNull(),
    subject: text().notNull(),
    text: text().notNull(),
    dueAt: instant().notNull(),
    expiresAt: instant().notNull(),
  },
  (table) => [index('outbox_due').on(table.channel, table.rank, table.dueAt)],
);

export type OutboxRow = typeof outbox.$inferSelect;
export type Rank = OutboxRow['rank'];
