import { and, eq, inArray, sql, type SQL } from 'drizzle-orm';
import type { Database } from '../database/connect';
import { schedules } from '../store/tables/schedules';
import type { UnitOfWork } from '../store/unit-of-work';

export const setOn = (deviceId: string): SQL => eq(schedules.deviceId, deviceId);

export const notSetOn = (deviceId: string): SQL => sql`${schedules.deviceId} is distinct from ${deviceId}`;

/** Pauses schedules that a thief may have left: all of a customer's, or only some. It needs the customer's lock. */
export async function pauseSuspectSchedules(work: UnitOfWork, tx: Database, userId: string, only?: SQL): Promise<void> {
  const suspected = and(eq(schedules.userId, userId), only);
  // A completed one runs again if its transfer turns out never to have left, unless it is marked.
  await tx
    .update(schedules)
    .set({ suspect: true })
    .where(and(suspected, inArray(schedules.status, ['active', 'completed'])));
  const [paused] = await tx
    .update(schedules)
    .set({ status: 'paused', dueAt: null })
    .where(and(suspected, eq(schedules.status, 'active')))
    .returning({ id: schedules.id });
  if (paused && !work.users.get(userId).blockedAt)
    work.notify(userId, { type: 'security', event: 'schedules_paused', payloadId: paused.id });
}
