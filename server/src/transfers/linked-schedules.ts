import { localDay, MINUTE, SECOND, type ErrorCode } from '@kinkeli/core';
import type { ScheduleRow } from '../store/tables/schedules';
import type { TransferRow } from '../store/tables/transfers';
import type { UnitOfWork } from '../store/unit-of-work';
import { after } from '../support/time';

const FIRST_WAIT = 5 * SECOND;
const LONGEST_WAIT = 5 * MINUTE;
/** About ten minutes. A shorter outage is not worth a notification. */
const TRIES_BEFORE_NOTICE = 8;

/** The schedule whose latest run made this transfer. Once a later run has been made or has failed, that one decides. */
export function scheduleDecidedBy(work: UnitOfWork, { id, scheduleId, createdAt }: TransferRow): ScheduleRow | null {
  const schedule = work.schedules.find(scheduleId);
  if (schedule?.lastTransferId !== id) return null;
  return schedule.lastRunOn && schedule.lastRunOn > localDay(createdAt, schedule.country) ? null : schedule;
}

export const markFailed = (work: UnitOfWork, schedule: ScheduleRow, errorCode: ErrorCode): ScheduleRow =>
  work.schedules.change(schedule, { status: 'failed', errorCode, dueAt: null });

/** For a run that has no transfer to tell of. */
export function notifyOfRun(work: UnitOfWork, schedule: ScheduleRow, event: 'failed' | 'delayed'): void {
  const { id, userId, known, amount, accountId } = schedule;
  work.notify(userId, { type: 'scheduled_run', event, payloadId: id, name: known.payee.name, amount, accountId });
}

/** Leaves the due run to a later try. Each wait is twice the one before. */
export function delayRun(work: UnitOfWork, schedule: ScheduleRow): void {
  const { delay, nextRunOn: day } = schedule;
  const tries = delay?.day === day ? delay.tries + 1 : 1;
  const wait = Math.min(FIRST_WAIT * 2 ** (tries - 1), LONGEST_WAIT);
  work.schedules.change(schedule, { delay: { day, tries }, dueAt: after(work.now, wait) });
  if (tries === TRIES_BEFORE_NOTICE) notifyOfRun(work, schedule, 'delayed');
}

/**
 * Makes a run due again, given a transfer that certainly never left. False if that is no run's, or if the schedule has
 * since been stopped, or edited so that another try would not be the payment that was authorised for that day.
 */
export function reopenRun(work: UnitOfWork, transfer: TransferRow): boolean {
  const schedule = scheduleDecidedBy(work, transfer);
  if (!schedule) return false;
  const { status, suspect, amount, nextRunOn, returnsOn, lastRunOn } = schedule;
  const stopped = suspect || status === 'paused' || status === 'failed';
  if (stopped || amount !== transfer.amount || returnsOn || !lastRunOn) return false;

  work.schedules.change(schedule, {
    status: 'active',
    nextRunOn: lastRunOn,
    returnsOn: status === 'completed' ? null : nextRunOn,
    lastRunOn: null,
    lastTransferId: null,
  });
  delayRun(work, schedule);
  return true;
}
