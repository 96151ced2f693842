import { PAGE_SIZE } from '@kinkeli/core';
import type { Notification } from '@kinkeli/core/api';
import { and, between, eq, sql } from 'drizzle-orm';
import type { Database } from '../database/connect';
import { prepared } from '../database/statements';
import type { Routes } from '../http/handlers';
import { customerOf } from '../identity/customers';
import { awaitChange } from '../identity/sessions';
import { notifications } from '../store/tables/notifications';
import { transact } from '../store/transact';

const inRange = and(
  eq(notifications.userId, sql.placeholder('userId')),
  between(notifications.sequence, sql.placeholder('from'), sql.placeholder('to')),
);

const rangeReader = prepared((db) =>
  db.select().from(notifications).where(inRange).orderBy(notifications.sequence).prepare('notifications_in_range'),
);

/** Numbers have no gaps, so a page is a range of them. */
async function readRange(db: Database, userId: string, from: number, to: number): Promise<Notification[]> {
  const rows = from <= to ? await rangeReader(db).execute({ userId, from, to }) : [];
  return rows.map((row) => ({ ...row, id: String(row.sequence), createdAt: row.createdAt.toISOString() }));
}

export const notificationRoutes = {
  async listNotifications({ db }, { caller: { userId }, input: { before = Infinity } }) {
    const { sequence, unread } = await customerOf(db, userId);
    const to = Math.min(sequence, before - 1);
    const items = await readRange(db, userId, to - PAGE_SIZE + 1, to);
    return { items: items.reverse(), unread, more: to > PAGE_SIZE };
  },

  awaitNotifications: (context, { caller, input: { after, wait } }, { events }) =>
    awaitChange(context, caller, {
      seconds: wait,
      events,
      async read() {
        const { sequence, unread } = await customerOf(context.db, caller.userId);
        return {
          items: await readRange(context.db, caller.userId, after + 1, Math.min(sequence, after + PAGE_SIZE)),
          unread,
        };
      },
      until: ({ items }) => items.length > 0,
    }),

  markNotificationsRead: (context, { caller: { userId }, input }) =>
    transact(context, { users: [userId] }, async (work, tx) => {
      const { rowCount } = await tx
        .update(notifications)
        .set({ read: true })
        .where(and(inRange, eq(notifications.read, false)))
        .execute({ userId, ...input });
      const user = work.users.get(userId);
      return { unread: work.users.change(user, { unread: user.unread - (rowCount ?? 0) }).unread };
    }),
} satisfies Routes;
