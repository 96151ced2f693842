import { sql } from 'drizzle-orm';
import { columnsOf } from '../database/columns';
import { insertInto, type RowsWrite } from '../database/statements';
import { pendingAlerts } from './tables/alerts';
import { notifications } from './tables/notifications';

/** How long an app or a push has to take a notification. A security notice does not wait for one. */
const dueAt = sql`created_at + case when type = 'security' then interval '0' else interval '30 seconds' end`;

/** These are half of all notifications and never go by SMS, so the worker is spared reading them. */
const isPayersConfirmation = sql`(type = 'transfer_out' and event = 'settled')`;

/** Inserts notifications and, in the same statement, notes when the worker is to decide on their SMS. */
export const saveNotifications: RowsWrite = {
  ...insertInto(notifications, (insert) =>
    insert.returning(columnsOf(notifications, ['userId', 'sequence', 'type', 'event', 'createdAt'])),
  ),
  followUp: (db, written) =>
    db.insert(pendingAlerts).select(
      sql`select ${dueAt}, gen_random_uuid(), array_agg(user_id), array_agg(sequence)
        from ${written} where ${isPayersConfirmation} is not true group by 1`,
    ),
};
