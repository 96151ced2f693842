import { DAY } from '@kinkeli/core';
import { gt, sql } from 'drizzle-orm';
import { NIL } from 'uuid';
import type { Context } from '../context';
import { DEFAULT_NOTIFICATION_DAYS } from '../settings';
import { users } from '../store/tables/identity';
import { notifications, removedNotifications } from '../store/tables/notifications';
import { transact } from '../store/transact';
import { groupBy } from '../support/group-by';
import { before } from '../support/time';

// These keep each transaction, which holds its customers' locks, to a few milliseconds.
const CUSTOMERS_AT_ONCE = 50;
const ROWS_EACH = 50;

/** Removes some of each customer's oldest notifications. Returns the customers who may have more. */
const removeSome = (context: Context, userIds: string[], cutoff: Date): Promise<string[]> =>
  transact(context, { users: userIds }, async (work, tx) => {
    const { userId, sequence, read } = notifications;
    const rows = await tx
      .delete(notifications)
      .where(
        sql`(${userId}, ${sequence}) in (
          select user_id, sequence from unnest(${sql.param(userIds)}::uuid[]) as owners(id), lateral (
            select * from ${notifications} where user_id = owners.id order by sequence limit ${ROWS_EACH}
          ) oldest where created_at < ${cutoff})`,
      )
      .returning({ userId, read });
    if (rows.length === 0) return [];

    const removed = Array.from(
      groupBy(rows, (row) => row.userId),
      ([id, own]) => {
        const user = work.users.get(id);
        const unread = own.filter((row) => !row.read).length;
        if (unread > 0) work.woken.add(work.users.change(user, { unread: user.unread - unread }).id);
        return { userId: id, total: own.length };
      },
    );
    await tx
      .insert(removedNotifications)
      .values(removed)
      .onConflictDoUpdate({
        target: removedNotifications.userId,
        set: { total: sql`${removedNotifications.total} + excluded.total` },
      });
    return removed.filter(({ total }) => total === ROWS_EACH).map((row) => row.userId);
  });

/** Walks the customers and looks at each one's oldest notification, which spares every payment an index by age. */
export async function removeOldNotifications(context: Context): Promise<void> {
  const { db, clock, settings, stopping } = context;
  const cutoff = before(clock.now(), (settings.notificationDays ?? DEFAULT_NOTIFICATION_DAYS) * DAY);
  const hasOld = sql<boolean | null>`(
    select created_at from ${notifications} where user_id = ${users}.id order by sequence limit 1) < ${cutoff}`;

  for (let last: string | undefined = NIL; last && !stopping.aborted;) {
    const page: { id: string; hasOld: boolean | null }[] = await db
      .select({ id: users.id, hasOld })
      .from(users)
      .where(gt(users.id, last))
      .orderBy(users.id)
      .limit(CUSTOMERS_AT_ONCE);
    let owners = page.filter((user) => user.hasOld).map(({ id }) => id);
    while (owners.length > 0 && !stopping.aborted) owners = await removeSome(context, owners, cutoff);
    last = page.at(-1)?.id;
  }
}
