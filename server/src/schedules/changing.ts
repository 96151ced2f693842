import { checkBounds, checkDebitable, checkRunDate, localDay, runInstant } from '@kinkeli/core';
import { eq } from 'drizzle-orm';
import { holderOf } from '../accounts/holders';
import type { Database } from '../database/connect';
import type { Call, Handlers } from '../http/handlers';
import { limitsFor } from '../identity/limits';
import { authorised } from '../identity/proofs';
import { recoveryRestriction } from '../identity/recovery';
import { refuseWhileHeld } from '../store/restores';
import { schedules, type ScheduleRow } from '../store/tables/schedules';
import { transact } from '../store/transact';
import type { UnitOfWork } from '../store/unit-of-work';
import { isRefused, refuse, Refused, type Outcome } from '../support/refusal';
import { feeFor } from '../transfers/fees';
import { comingRun, planEdit } from './dates';
import { activate, presentSchedule, recordAuthorisation } from './rules';

type ScheduleCall = Call<'pauseSchedule'>;

function ownSchedule(work: UnitOfWork, { caller, id }: ScheduleCall): Outcome<ScheduleRow> {
  const schedule = work.schedules.find(id);
  return schedule?.userId === caller.userId ? schedule : refuse('NOT_FOUND');
}

const presentChanged = (work: UnitOfWork, { caller }: ScheduleCall, schedule: ScheduleRow) =>
  presentSchedule(recordAuthorisation(work, schedule, caller.deviceId, 'schedule_changed'), work.now);

/** An account's status changes under its customer's lock, so that is the only lock needed. */
async function whyNotRestarted(tx: Database, { accountId }: ScheduleRow): Promise<Refused | null> {
  const refusal = checkDebitable((await holderOf(tx, accountId)).account);
  return refusal && new Refused(refusal);
}

async function whyNotRescheduled(tx: Database, schedule: ScheduleRow, now: Date): Promise<Refused | null> {
  if (schedule.status !== 'active') return whyNotRestarted(tx, schedule);
  return runInstant(schedule.nextRunOn, schedule.country) <= now ? refuseWhileHeld(tx) : null;
}

export const editSchedule: Handlers['editSchedule'] = (context, call) => {
  const {
    id,
    input: { amount, fee, date, thisTimeOnly, seenNextRunAt, seenWillRun },
  } = call;
  async function edit(work: UnitOfWork, tx: Database) {
    const schedule = ownSchedule(work, call);
    if (isRefused(schedule)) return schedule;
    if (schedule.status === 'completed') return refuse('SCHEDULE_ENDED');
    const user = work.users.get(schedule.userId);
    const restricted = recoveryRestriction(user, work.now);
    if (restricted) return restricted;
    // Postponing a run that has just been made would pay it twice.
    if (seenNextRunAt && seenNextRunAt !== presentSchedule(schedule, work.now).nextRunAt)
      return refuse('SCHEDULE_CHANGED');
    if (amount !== (schedule.terms.lockedAmount ?? amount)) return refuse('AMOUNT_LOCKED');
    const outOfBounds = checkBounds(amount, limitsFor(work.settings, user));
    if (outOfBounds) return new Refused(outOfBounds);
    if (fee !== feeFor(work.settings.tariff, schedule.corridor, amount)) return refuse('FEE_CHANGED');

    const { run, moved, willRun } = planEdit(schedule, work.now, date, thisTimeOnly);
    const fault = moved && checkRunDate(date, localDay(work.now, schedule.country));
    if (fault) return refuse(fault);
    if (willRun !== (seenWillRun ?? willRun)) return refuse('SCHEDULE_CHANGED');
    const refused = moved && willRun && (await whyNotRescheduled(tx, schedule, work.now));
    if (refused) return refused;

    work.schedules.change(schedule, { amount, fee, ...run });
    if (moved && willRun) activate(work, schedule, run);
    return presentChanged(work, call, schedule);
  }
  const action = { type: 'editSchedule', id, amount, fee, date, thisTimeOnly } as const;
  return authorised(context, call, action, edit, { schedules: [id] });
};

/** Unlike an edit, it is allowed just after a PIN reset, which has paused every schedule. */
export const resumeSchedule: Handlers['resumeSchedule'] = (context, call) => {
  async function resume(work: UnitOfWork, tx: Database) {
    const schedule = ownSchedule(work, call);
    if (isRefused(schedule)) return schedule;
    if (schedule.status === 'active') return presentSchedule(schedule, work.now);
    const run = comingRun(schedule, work.now);
    if (!run) return refuse('SCHEDULE_ENDED');
    return (await whyNotRestarted(tx, schedule)) ?? presentChanged(work, call, activate(work, schedule, run));
  }
  return authorised(context, call, { type: 'resumeSchedule', id: call.id }, resume, { schedules: [call.id] });
};

// Pausing and deleting only keep money from leaving, so they take no proof.

export const pauseSchedule: Handlers['pauseSchedule'] = (context, call) =>
  transact(context, { users: [call.caller.userId], schedules: [call.id] }, (work) => {
    const schedule = ownSchedule(work, call);
    if (isRefused(schedule)) return schedule;
    if (schedule.status === 'completed' || schedule.status === 'failed') return refuse('SCHEDULE_ENDED');
    if (schedule.status === 'paused' && !schedule.suspect) return presentSchedule(schedule, work.now);
    work.audit({
      userId: schedule.userId,
      deviceId: call.caller.deviceId,
      action: 'pauseSchedule',
      subjectId: schedule.id,
    });
    return presentSchedule(
      work.schedules.change(schedule, { status: 'paused', dueAt: null, suspect: false }),
      work.now,
    );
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
