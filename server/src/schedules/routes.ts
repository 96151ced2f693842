import { checkBounds } from '@kinkeli/core';
import { and, eq, sql } from 'drizzle-orm';
import type { Routes } from '../http/handlers';
import { customerOf } from '../identity/customers';
import { limitsFor } from '../identity/limits';
import { schedules, type ScheduleRow } from '../store/tables/schedules';
import { refuse, Refused } from '../support/refusal';
import { feeFor } from '../transfers/fees';
import { deleteSchedule, editSchedule, pauseSchedule, resumeSchedule } from './changing';
import { createSchedule } from './creating';
import { planEdit, runAfter } from './dates';
import { presentSchedule } from './rules';

function outlookOf(schedule: ScheduleRow, now: Date, date: string) {
  const then = (thisTimeOnly: boolean) =>
    runAfter(planEdit(schedule, now, date, thisTimeOnly).run, schedule.repeat)?.nextRunOn ?? null;
  return { willRun: planEdit(schedule, now, date).willRun, thenThisTime: then(true), thenForGood: then(false) };
}

export const scheduleRoutes = {
  createSchedule,
  editSchedule,
  pauseSchedule,
  resumeSchedule,
  deleteSchedule,

  async listSchedules({ db, clock }, { caller }) {
    const rows = await db
      .select()
      .from(schedules)
      .where(eq(schedules.userId, caller.userId))
      .orderBy(sql`${schedules.status} = 'completed'`, schedules.nextRunOn, schedules.id);
    return { items: rows.map((row) => presentSchedule(row, clock.now())) };
  },

  async getScheduleFee({ db, clock, settings }, { caller, id, input: { amount, date } }) {
    const [schedule] = await db
      .select()
      .from(schedules)
      .where(and(eq(schedules.id, id), eq(schedules.userId, caller.userId)));
    if (!schedule) return refuse('NOT_FOUND');
    const outOfBounds = checkBounds(amount, limitsFor(settings, await customerOf(db, caller.userId)));
    if (outOfBounds) return new Refused(outOfBounds);
    const fee = feeFor(settings.tariff, schedule.corridor, amount);
    return { fee, outlook: date ? outlookOf(schedule, clock.now(), date) : undefined };
  },
} satisfies Routes;
