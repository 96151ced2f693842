import { boolean, index, pgTable, text } from 'drizzle-orm/pg-core';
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
    /** It needs nobody. */
    routine: boolean().notNull().default(false),
    /** Whose report it is a page of, and the time that the report or the balances cover. */
    memberCode: text(),
    periodFrom: instant(),
    periodTo: instant(),
    /** The raw body. Null if it could not be received, or may hold directory data, which the bank must not keep. */
    body: text(),
    /** When it last came. */
    receivedAt: instant().notNull(),
    expiresAt: instant().notNull(),
  },
  (table) => [
    index('notices_received').on(table.receivedAt),
    index('notices_expiry').on(table.expiresAt),
    index('notices_reference').on(table.reference),
    index('notices_period').on(table.kind, table.periodTo),
  ],
);
