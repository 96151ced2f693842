import { MINUTE, runInstant } from '@kinkeli/core';
import type { ScheduledPayment } from '@kinkeli/core/api';
import { presentPayee } from '../recipients/recipient';
import type { ScheduleRow } from '../store/tables/schedules';
import type { UnitOfWork } from '../store/unit-of-work';
import { sha256 } from '../support/crypto';
import { after } from '../support/time';
import { comingRun, runAfter, type Run } from './dates';

export const activate = (work: UnitOfWork, schedule: ScheduleRow, run: Run): ScheduleRow =>
  work.schedules.change(schedule, {
    ...run,
    status: 'active',
    errorCode: null,
    dueAt: runInstant(run.nextRunOn, schedule.country),
  });

/** Records that the run that was due has been made. */
export function advance(work: UnitOfWork, schedule: ScheduleRow, lastTransferId: string): void {
  const next = runAfter(schedule, schedule.repeat);
  work.schedules.change(schedule, { lastRunOn: schedule.nextRunOn, lastTransferId });
  if (next) activate(work, schedule, next);
  else work.schedules.change(schedule, { status: 'completed', dueAt: null });
}

/** Remembers the device, so that removing it pauses the schedule, and tells the customer, in case it is a thief's. */
export function recordAuthorisation(
  work: UnitOfWork,
  schedule: ScheduleRow,
  deviceId: string,
  event: 'schedule_created' | 'schedule_changed',
): ScheduleRow {
  const { userId, known, amount, accountId } = schedule;
  work.notify(userId, { type: 'security', event, payloadId: deviceId, name: known.payee.name, amount, accountId });
  return work.schedules.change(schedule, { deviceId, suspect: false });
}

export const RUN_MARK_LENGTH = 14;

/** The end of a run's end-to-end id. By it the network's report shows which runs were made, if a restore has lost them. */
export const runMark = ({ id, nextRunOn }: ScheduleRow): string =>
  sha256(`${id} ${nextRunOn}`).slice(0, RUN_MARK_LENGTH).toUpperCase();

/** A run that no server has got to, as while a restored database is held, has waited too. */
const isDelayed = ({ status, delay, nextRunOn, country }: ScheduleRow, now: Date): boolean =>
  status === 'active' && (delay?.day === nextRunOn || now >= after(runInstant(nextRunOn, country), MINUTE));

export const presentSchedule = (row: ScheduleRow, now: Date): ScheduledPayment => ({
  id: row.id,
  fromAccountId: row.accountId,
  beneficiaryId: row.beneficiaryId,
  payee: presentPayee(row.known),
  amount: row.amount,
  amountLocked: row.terms.lockedAmount !== undefined,
  fee: row.fee,
  reason: row.reason,
  nextRunAt: ((row.status === 'failed' || row.status === 'completed') && row.lastRunOn) || row.nextRunOn,
  resumesOn: row.status === 'active' ? null : (comingRun(row, now)?.nextRunOn ?? null),
  repeat: row.repeat,
  status: row.status,
  delayed: isDelayed(row, now),
  pausedForSafety: row.status === 'paused' && row.suspect,
  errorCode: row.errorCode,
  lastTransferId: row.lastTransferId,
});
