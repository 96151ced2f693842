import { entities } from '@kinkeli/core/api';
import { boolean, integer, pgEnum, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { francs, instant, valuesOf } from '../../database/columns';

const { shape } = entities.notification;
export const notificationType = pgEnum('notification_type', valuesOf(shape.type));
export const notificationEvent = pgEnum('notification_event', valuesOf(shape.event.unwrap()));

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
    read: boolean().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [primaryKey({ name: 'notifications_in_order', columns: [table.userId, table.sequence] })],
);

export type NotificationRow = typeof notifications.$inferSelect;
