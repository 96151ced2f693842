import { localDay, MINUTE, type ErrorCode } from '@kinkeli/core';
import { and, eq, lte } from 'drizzle-orm';
import type { Context } from '../context';
import { someDue, workInLanes } from '../database/claims';
import { askNetwork, findRecipient } from '../recipients/directory';
import { isSameHolder } from '../recipients/recipient';
import { notHeldAfterRestore } from '../store/restores';
import type { Recipient } from '../store/tables/recipients';
import { payeeInstitution, schedules, type ScheduleRow } from '../store/tables/schedules';
import type { Order, TransferRow } from '../store/tables/transfers';
import { transactBatched } from '../store/transact';
import type { UnitOfWork } from '../store/unit-of-work';
import { isRefused, refuse, type Outcome } from '../support/refusal';
import { after } from '../support/time';
import { corridorOf, feeFor } from '../transfers/fees';
import { delayRun, markFailed, notifyOfRun } from '../transfers/linked-schedules';
import { pay, rowsForOrder } from '../transfers/pay';
import { sendSoon } from '../transfers/sending';
import { advance, runMark } from './rules';

const CLAIM_LIFETIME = MINUTE;
/** A lookup that ends so got no answer, and its run has not begun. */
const OUTAGES: ErrorCode[] = ['NETWORK_UNAVAILABLE', 'INSTITUTION_UNAVAILABLE'];

const orderOf = ({ userId, accountId, amount, fee, reason, terms }: ScheduleRow, recipient: Recipient): Order => ({
  userId,
  accountId,
  recipient,
  terms: { ...terms, method: 'scheduled' },
  amount,
  fee,
  reason,
});

function attempt(work: UnitOfWork, schedule: ScheduleRow, recipient: Outcome<Recipient>): Outcome<TransferRow> {
  if (localDay(work.now, schedule.country) > schedule.nextRunOn) return refuse('SCHEDULE_MISSED');
  if (isRefused(recipient)) return recipient;
  if (!isSameHolder(schedule.known, recipient.known)) return refuse('HOLDER_CHANGED');

  const corridor = corridorOf(work.accounts.get(schedule.accountId), recipient);
  const fee = Math.min(schedule.fee, feeFor(work.settings.tariff, corridor, schedule.amount));
  return pay(work, { ...orderOf(schedule, recipient), fee }, { scheduleId: schedule.id });
}

/** One commit checks the schedule again, makes the transfer and advances the date, so that a date is run once. */
function run(work: UnitOfWork, claimed: ScheduleRow, recipient: Outcome<Recipient>): TransferRow | null {
  const schedule = work.schedules.find(claimed.id);
  if (schedule?.status !== 'active' || schedule.nextRunOn !== claimed.nextRunOn) return null;

  const transfer = attempt(work, schedule, recipient);
  if (!isRefused(transfer)) {
    advance(work, schedule, transfer.id);
    return transfer;
  }

  const { errorCode } = transfer.body;
  if (OUTAGES.includes(errorCode)) delayRun(work, schedule);
  else {
    work.schedules.change(schedule, { lastRunOn: schedule.nextRunOn });
    notifyOfRun(work, markFailed(work, schedule, errorCode), 'failed');
  }
  return null;
}

async function lookUpAndRun(context: Context, schedule: ScheduleRow): Promise<void> {
  const { id, userId, country, known } = schedule;
  const recipient = await findRecipient(context, country, known.handle, known.shownAs, {
    ask: askNetwork,
    mark: runMark(schedule),
  });
  const toLock = isRefused(recipient) ? { users: [userId] } : rowsForOrder(orderOf(schedule, recipient));
  const transfer = await transactBatched(context, { ...toLock, schedules: [id] }, (work) =>
    run(work, schedule, recipient),
  );
  if (transfer) sendSoon(context, transfer);
}

/** Each payee's institution is a lane, so that one which answers slowly delays only the payments to it. */
export function runSchedules(context: Context): Promise<void> {
  const { db, clock } = context;
  const institution = payeeInstitution(schedules);
  return workInLanes(context.stopping, {
    due: () =>
      db
        .selectDistinct({ lane: institution })
        .from(schedules)
        .where(and(lte(schedules.dueAt, clock.now()), notHeldAfterRestore)),
    claim: (lane, size) =>
      db
        .update(schedules)
        .set({ dueAt: after(clock.now(), CLAIM_LIFETIME) })
        .where(
          someDue(schedules.id, schedules.dueAt, clock.now(), and(eq(institution, lane), notHeldAfterRestore), size),
        )
        .returning(),
    work: (schedule) => lookUpAndRun(context, schedule),
  });
}
