import { index, pgTable, text } from 'drizzle-orm/pg-core';
import { identifier, instant } from '../../database/columns';
import type { NoticeKind } from '../../gateways/messages/notices';

/** The network's callbacks that are kept for the operator. */
export const notices = pgTable(
  'notices',
  {
    /** A hash of path and body, so that a repeated callback is kept once. */
    id: identifier().primaryKey(),
    kind: text().$type<NoticeKind>().notNull(),
    path: text().notNull(),
    reference: identifier(),
    summary: text().notNull(),
    /** The raw body. Null if it could not be received, or may hold directory data, which the bank must not keep. */
    body: text(),
    /** When it last came. */
    receivedAt: instant().notNull(),
    expiresAt: instant().notNull(),
  },
  (table) => [index('notices_received').on(table.receivedAt), index('notices_expiry').on(table.expiresAt)],
);
