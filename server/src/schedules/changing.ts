import { checkBounds, checkRunDate, dayOfMonth, localDay } from '@kinkeli/core';
import { eq } from 'drizzle-orm';
import type { Call, Handlers } from '../http/handlers';
import { limitsFor } from '../identity/limits';
import { authorised } from '../identity/proofs';
import { recoveryRestriction } from '../identity/recovery';
import { schedules, type ScheduleRow } from '../store/tables/schedules';
import { transact } from '../store/transact';
import type { UnitOfWork } from '../store/unit-of-work';
import { isRefused, refuse, Refused, type Outcome } from '../support/refusal';
import { feeFor } from '../transfers/fees';
import { activate, presentSchedule, resumesOn } from './rules';

type ScheduleCall = Call<'pauseSchedule'>;

function ownSchedule(work: UnitOfWork, { caller, id }: ScheduleCall): Outcome<ScheduleRow> {
  const schedule = work.schedules.find(id);
  return schedule?.userId === caller.userId ? schedule : refuse('NOT_FOUND');
}

function editableSchedule(work: UnitOfWork, call: ScheduleCall): Outcome<ScheduleRow> {
  const schedule = ownSchedule(work, call);
  if (isRefused(schedule)) return schedule;
  if (schedule.status === 'completed') return refuse('SCHEDULE_ENDED');
  return recoveryRestriction(work.users.get(schedule.userId), work.now) ?? schedule;
}

export const editSchedule: Handlers['editSchedule'] = (context, call) => {
  const {
    id,
    input: { amount, fee, date, seenNextRunAt },
  } = call;
  function edit(work: UnitOfWork) {
    const schedule = editableSchedule(work, call);
    if (isRefused(schedule)) return schedule;
    // Postponing a run that has just been made would pay it twice.
    if (seenNextRunAt && seenNextRunAt !== presentSchedule(schedule, work.now).nextRunAt)
      return refuse('SCHEDULE_CHANGED');
    if (amount !== (schedule.terms.lockedAmount ?? amount)) return refuse('AMOUNT_LOCKED');
    const outOfBounds = checkBounds(amount, limitsFor(work.settings, work.users.get(schedule.userId)));
    if (outOfBounds) return new Refused(outOfBounds);
    if (fee !== feeFor(work.settings.tariff, schedule.corridor, amount)) return refuse('FEE_CHANGED');

    // Keeping the date keeps the series: a run on 28 February still returns to the 31st.
    if (date !== (schedule.status === 'active' ? schedule.nextRunOn : resumesOn(schedule, work.now))) {
      const fault = checkRunDate(date, localDay(work.now, schedule.country));
      if (fault) return refuse(fault);
      work.schedules.change(schedule, { anchorDay: dayOfMonth(date) });
    }
    work.schedules.change(schedule, { amount, fee, nextRunOn: date });
    if (schedule.status !== 'paused') activate(work, schedule, date);
    return presentSchedule(schedule, work.now);
  }
  return authorised(context, call, { type: 'editSchedule', id, amount, fee, date }, edit, { schedules: [id] });
};

export const resumeSchedule: Handlers['resumeSchedule'] = (context, call) => {
  function resume(work: UnitOfWork) {
    const schedule = editableSchedule(work, call);
    if (isRefused(schedule)) return schedule;
    if (schedule.status === 'active') return presentSchedule(schedule, work.now);
    const date = resumesOn(schedule, work.now);
    return date ? presentSchedule(activate(work, schedule, date), work.now) : refuse('SCHEDULE_ENDED');
  }
  return authorised(context, call, { type: 'resumeSchedule', id: call.id }, resume, { schedules: [call.id] });
};

// Pausing and deleting only keep money from leaving, so they take no proof.

export const pauseSchedule: Handlers['pauseSchedule'] = (context, call) =>
  transact(context, { users: [call.caller.userId], schedules: [call.id] }, (work) => {
    const schedule = ownSchedule(work, call);
    if (isRefused(schedule)) return schedule;
    if (schedule.status === 'completed' || schedule.status === 'failed') return refuse('SCHEDULE_ENDED');
    work.audit({
      userId: schedule.userId,
      deviceId: call.caller.deviceId,
      action: 'pauseSchedule',
      subjectId: schedule.id,
    });
    return presentSchedule(work.schedules.change(schedule, { status: 'paused', dueAt: null }), work.now);
  });

export const deleteSchedule: Handlers['deleteSchedule'] = (context, call) =>
  transact(context, { users: [call.caller.userId], schedules: [call.id] }, async (work, tx) => {
    const schedule = ownSchedule(work, call);
    if (isRefused(schedule)) return schedule;
    work.audit({
      userId: schedule.userId,
      deviceId: call.caller.deviceId,
      action: 'deleteSchedule',
      subjectId: schedule.id,
    });
    await tx.delete(schedules).where(eq(schedules.id, schedule.id));
    return {};
  });
