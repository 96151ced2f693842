import { hasSettled } from '@kinkeli/core';
import { and, eq, or } from 'drizzle-orm';
import type { Database } from '../database/connect';
import { post, postReversal } from '../ledger/post';
import { requests } from '../store/tables/requests';
import type { TransferRow } from '../store/tables/transfers';
import type { UnitOfWork } from '../store/unit-of-work';
import { countAgainstLimits } from './allowance';
import { addRowAbout, notifyOwner } from './history-rows';
import { dropPossiblePayment, markAccepted, whyNotOpen } from './linked-requests';
import { markFailed, scheduleDecidedBy } from './linked-schedules';
import { applyOldDebt } from './old-debts';
import { updateStory } from './story';

/** Takes back all that a transfer moved, fee included, or moves what it should have. */
function postCorrection(work: UnitOfWork, original: TransferRow, settles: boolean): TransferRow {
  const { direction, amount, fee } = original;
  const opposite = direction === 'in' ? 'out' : 'in';
  const correction = addRowAbout(
    work,
    original,
    settles
      ? { kind: 'correction', direction, amount, fee }
      : { kind: 'correction', direction: opposite, amount: amount + fee },
  );
  if (settles) post(work, correction, 'settlement');
  else postReversal(work, correction, original);
  return correction;
}

const reopenRequestPaidBy = (tx: Database, { id }: TransferRow) =>
  tx
    .update(requests)
    .set({ status: 'pending', creditId: null, debitId: null, refusalReason: null, refusalDueAt: null })
    .where(and(eq(requests.status, 'accepted'), or(eq(requests.creditId, id), eq(requests.debitId, id))));

function correctSchedule(work: UnitOfWork, original: TransferRow, settles: boolean): void {
  const schedule = scheduleDecidedBy(work, original);
  if (!schedule) return;
  if (!settles) markFailed(work, schedule, 'TRANSFER_DECLINED');
  else if (schedule.status === 'failed')
    work.schedules.change(schedule, { status: schedule.repeat === 'none' ? 'completed' : 'paused', errorCode: null });
}

/**
 * Overturns a final transfer by a new history row, which may overdraw the account. The transfer keeps the status that
 * the customer was told, and points at its correction until another one restores it.
 */
export async function overturn(work: UnitOfWork, tx: Database, original: TransferRow): Promise<void> {
  // Otherwise the customer would get back money that was never taken.
  await applyOldDebt(work, tx, original);
  const settles = !hasSettled(original);
  const correction = postCorrection(work, original, settles);

  // The allowance that a wrong rejection gave back may be spent by now, so a corrected transfer counts against no day.
  if (!settles && original.limitDay) countAgainstLimits(work, original, -1);
  work.transfers.change(original, {
    correctionId: original.correctionId ? null : correction.id,
    limitDay: null,
    saleKey: null,
  });
  notifyOwner(work, { ...original, scheduleId: null }, 'corrected');
  if (original.kind === 'return') updateStory(work, original.endToEndId);

  const request = work.requests.find(original.requestId);
  if (!settles) await reopenRequestPaidBy(tx, original);
  else if (request && !whyNotOpen(request, work.now)) markAccepted(work, request, { debit: original });
  for (const open of work.requests.all()) dropPossiblePayment(work, open, original.id);
  correctSchedule(work, original, settles);
}
