import { entities } from '@kinkeli/core/api';
import { sql } from 'drizzle-orm';
import { boolean, index, integer, pgEnum, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { francs, instant, valuesOf } from '../../database/columns';

const { shape } = entities.notification;
export const notificationType = pgEnum('notification_type', valuesOf(shape.type));
export const notificationEvent = pgEnum('notification_event', valuesOf(shape.event.unwrap()));

/** The unread rows that some device may leave out of its count. No payment's is among them, so payments skip the index. */
export const mayNotCount = sql`not read and not (type in ('transfer_in', 'transfer_out') and event = 'settled')`;

export const notifications = pgTable(
  'notifications',
  {
    userId: uuid().notNull(),
    sequence: integer().notNull(),
    type: notificationType().notNull(),
    event: notificationEvent(),
    payloadId: uuid().notNull(),
    name: text(),
    amount: francs(),
    accountId: uuid(),
    transferId: uuid(),
    read: boolean().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [
    primaryKey({ name: 'notifications_in_order', columns: [table.userId, table.sequence] }),
    index('notifications_uncounted').on(table.userId, table.sequence).where(mayNotCount),
  ],
);

/** How many of a customer's notifications were removed for their age, so that the audit can tell those from lost ones. */
export const removedNotifications = pgTable('removed_notifications', {
  userId: uuid().primaryKey(),
  total: integer().notNull(),
});

export type NotificationRow = typeof notifications.$inferSelect;
