import { and, eq, gt, inArray, lte } from 'drizzle-orm';
import type { Context } from '../context';
import type { Database } from '../database/connect';
import { periodicTasks } from '../store/tables/membership';
import { after } from '../support/time';

/** Of these tasks, the ones that are due and that this process is to do. They fall due again at `nextAt`. */
export async function claimPeriodic(db: Database, names: string[], now: Date, nextAt: Date): Promise<string[]> {
  // An upsert writes even when it changes nothing, and this runs every second.
  const waiting = await db
    .select()
    .from(periodicTasks)
    .where(and(inArray(periodicTasks.name, names), gt(periodicTasks.dueAt, now)));
  const due = names.filter((name) => !waiting.some((task) => task.name === name)).sort();
  if (due.length === 0) return [];
  const claimed = await db
    .insert(periodicTasks)
    .values(due.map((name) => ({ name, dueAt: nextAt })))
    .onConflictDoUpdate({ target: periodicTasks.name, set: { dueAt: nextAt }, setWhere: lte(periodicTasks.dueAt, now) })
    .returning();
  return claimed.map(({ name }) => name);
}

export const reschedulePeriodic = (db: Database, name: string, dueAt: Date) =>
  db.update(periodicTasks).set({ dueAt }).where(eq(periodicTasks.name, name));

/** Makes a job into one that a single process runs, at most once in each interval. */
export const every =
  (interval: number, name: string, job: (context: Context) => Promise<void>) =>
  async (context: Context): Promise<void> => {
    const now = context.clock.now();
    if ((await claimPeriodic(context.db, [name], now, after(now, interval))).length > 0) await job(context);
  };
