import { canRead } from '@kinkeli/core';
import { and, inArray, isNull } from 'drizzle-orm';
import type { Context } from '../context';
import type { PushSender } from '../gateways/messaging';
import { devices } from '../store/tables/identity';
import { noteReceipt } from './receipts';

type Notified = Parameters<Context['onNotified']>[0];

async function pushTo(context: Context, push: PushSender, rows: Notified): Promise<void> {
  const { db, tasks } = context;
  const listening = await db
    .select({ userId: devices.userId, pushToken: devices.pushToken, appVersion: devices.appVersion })
    .from(devices)
    .where(
      and(
        inArray(
          devices.userId,
          rows.map(({ userId }) => userId),
        ),
        isNull(devices.revoked),
      ),
    );
  for (const { userId, pushToken, appVersion } of listening) {
    if (!pushToken) continue;
    for (const { type, payloadId, sequence } of rows.filter(
      (row) => row.userId === userId && canRead(appVersion, row),
    )) {
      const taken = () => noteReceipt(context, { userId, appVersion, sequence });
      tasks.run('push', push.send(pushToken, { type, payloadId }).then(taken));
    }
  }
}

/** A push only tells the app to read again, so one that is lost loses nothing. */
export function pushNotifications(context: Context, committed: Notified): void {
  if (context.push && committed.length > 0) context.tasks.run('push', pushTo(context, context.push, committed));
}
