import { nextRunDate, runInstant } from '@kinkeli/core';
import type { ScheduledPayment } from '@kinkeli/core/api';
import type { ScheduleRow } from '../store/tables/schedules';
import type { UnitOfWork } from '../store/unit-of-work';
import { sha256 } from '../support/crypto';

export const activate = (work: UnitOfWork, schedule: ScheduleRow, nextRunOn: string): ScheduleRow =>
  work.schedules.change(schedule, {
    status: 'active',
    errorCode: null,
    nextRunOn,
    dueAt: runInstant(nextRunOn, schedule.country),
  });

/** Records that the run that was due has been made. */
export function advance(work: UnitOfWork, schedule: ScheduleRow, lastTransferId: string): void {
  const { nextRunOn, repeat, anchorDay } = schedule;
  const next = nextRunDate(nextRunOn, repeat, anchorDay);
  work.schedules.change(schedule, { lastRunOn: nextRunOn, lastTransferId });
  if (next) activate(work, schedule, next);
  else work.schedules.change(schedule, { status: 'completed', dueAt: null });
}

export const RUN_MARK_LENGTH = 14;

/** The end of a run's end-to-end id. By it the network's report shows which runs were made, if a restore has lost them. */
export const runMark = ({ id, nextRunOn }: ScheduleRow): string =>
  sha256(`${id} ${nextRunOn}`).slice(0, RUN_MARK_LENGTH).toUpperCase();

/** The first date of the series that is still ahead. Runs that fell in a pause, or after a failure, are not made up. */
export function resumesOn({ status, nextRunOn, repeat, anchorDay, country }: ScheduleRow, now: Date): string | null {
  if (status !== 'paused' && status !== 'failed') return null;
  let date: string | null = nextRunOn;
  while (date && runInstant(date, country) <= now) date = nextRunDate(date, repeat, anchorDay);
  return date;
}

export const presentSchedule = (row: ScheduleRow, now: Date): ScheduledPayment => ({
  id: row.id,
  fromAccountId: row.accountId,
  beneficiaryId: row.beneficiaryId,
  payee: row.known.payee,
  amount: row.amount,
  amountLocked: row.terms.lockedAmount !== undefined,
  fee: row.fee,
  reason: row.reason,
  nextRunAt: ((row.status === 'failed' || row.status === 'completed') && row.lastRunOn) || row.nextRunOn,
  resumesOn: resumesOn(row, now),
  repeat: row.repeat,
  status: row.status,
  errorCode: row.errorCode,
  lastTransferId: row.lastTransferId,
});
