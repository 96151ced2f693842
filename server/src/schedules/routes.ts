import { checkBounds } from '@kinkeli/core';
import { and, eq, sql } from 'drizzle-orm';
import type { Routes } from '../http/handlers';
import { customerOf } from '../identity/customers';
import { limitsFor } from '../identity/limits';
import { schedules } from '../store/tables/schedules';
import { refuse, Refused } from '../support/refusal';
import { feeFor } from '../transfers/fees';
import { deleteSchedule, editSchedule, pauseSchedule, resumeSchedule } from './changing';
import { createSchedule } from './creating';
import { presentSchedule } from './rules';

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

  async getScheduleFee({ db, settings }, { caller, id, input: { amount } }) {
    const [schedule] = await db
      .select()
      .from(schedules)
      .where(and(eq(schedules.id, id), eq(schedules.userId, caller.userId)));
    if (!schedule) return refuse('NOT_FOUND');
    const outOfBounds = checkBounds(amount, limitsFor(settings, await customerOf(db, caller.userId)));
    return outOfBounds ? new Refused(outOfBounds) : { fee: feeFor(settings.tariff, schedule.corridor, amount) };
  },
} satisfies Routes;
