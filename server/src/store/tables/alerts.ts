import { date, integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../../database/columns';
import { users } from './identity';

/**
 * Notifications that may have to go by SMS, as two parallel lists. A whole batch of payments adds one row, which is
 * removed when it falls due.
 */
export const pendingAlerts = pgTable(
  'pending_alerts',
  {
    dueAt: instant().notNull(),
    id: uuid().notNull(),
    userIds: uuid().array().notNull(),
    sequences: integer().array().notNull(),
  },
  (table) => [primaryKey({ name: 'pending_alerts_due', columns: [table.dueAt, table.id] })],
);

/** The latest notification that has reached a customer's app. Each version has taken only those that it can read. */
export const notificationReceipts = pgTable(
  'notification_receipts',
  { userId: uuid().notNull(), appVersion: text().notNull(), sequence: integer().notNull() },
  (table) => [primaryKey({ name: 'notification_receipts_id', columns: [table.userId, table.appVersion] })],
);

/** How many SMS were due to a customer under one cap, on the latest day on which any was. */
export const alertCounts = pgTable(
  'alert_counts',
  { userId: uuid().notNull(), cap: text().notNull(), day: date().notNull(), total: integer().notNull() },
  (table) => [primaryKey({ name: 'alert_counts_id', columns: [table.userId, table.cap] })],
);

/** The customers who have turned SMS alerts off. */
export const alertOptOuts = pgTable('alert_opt_outs', {
  userId: uuid()
    .primaryKey()
    .references(() => users.id),
});
