import { sql } from 'drizzle-orm';
import { bulkWrite, selectGiven } from '../database/statements';
import { pendingAlerts } from './tables/alerts';
import { notifications, type NotificationRow } from './tables/notifications';

/** How long an app or a push has to take a notification. A security notice does not wait for one. */
const dueAt = sql`created_at + case when type = 'security' then interval '0' else interval '30 seconds' end`;

/** These are half of all notifications and never go by SMS, so the worker is spared reading them. */
const isPayersConfirmation = sql`(type = 'transfer_out' and event = 'settled')`;

/** Inserts notifications and, in the same statement, notes when the worker is to decide on their SMS. */
export const saveNotifications = bulkWrite<NotificationRow>((db) => {
  const added = db.$with('added').as(
    db
      .insert(notifications)
      .select(selectGiven(notifications))
      .returning(),
  );
  return db
    .with(added)
    .insert(pendingAlerts)
    .select(
      sql`select ${dueAt}, gen_random_uuid(), array_agg(user_id), array_agg(sequence)
        from added where ${isPayersConfirmation} is not true group by 1`,
    )
    .prepare('insert_notifications_and_alerts');
});
