import type { TransferError } from '@kinkeli/core';
import { isComplete } from '../accounts/record';
import { post, releaseHold } from '../ledger/post';
import { rememberPayee } from '../recipients/beneficiaries';
import type { TransferRow } from '../store/tables/transfers';
import type { RowsToLock } from '../store/tracked-tables';
import type { UnitOfWork } from '../store/unit-of-work';
import { countAgainstLimits } from './allowance';
import { notifyOwner } from './history-rows';
import { markAccepted, markUnpaid } from './linked-requests';
import { markFailed, reopenRun, scheduleDecidedBy } from './linked-schedules';
import { concludeReturn, rowsForStory } from './story';

export const LINKS = ['kind', 'userId', 'accountId', 'endToEndId', 'requestId', 'scheduleId'] as const;

export const rowsForTransfer = (transfer: Pick<TransferRow, (typeof LINKS)[number]>): RowsToLock => ({
  users: [transfer.userId],
  accounts: [transfer.accountId],
  endToEndIds: [transfer.endToEndId],
  requests: [transfer.requestId],
  schedules: [transfer.scheduleId],
  ...(transfer.kind === 'return' && rowsForStory(transfer.endToEndId)),
});

/** Of all that sending it took, a final transfer keeps only the payee's account and institution. */
const concluded = ({ routing }: TransferRow) => ({
  payeeAccount: routing?.party.account ?? null,
  payeeParticipant: routing?.party.participant ?? null,
  routing: null,
  dueAt: null,
});

/** Posts what an outgoing transfer held. */
export function settle(work: UnitOfWork, transfer: TransferRow): void {
  const { userId, routing, requestId } = transfer;
  releaseHold(work, transfer);
  post(work, transfer, 'settlement');
  work.transfers.change(transfer, { status: 'settled', settledAt: work.now, ...concluded(transfer) });
  notifyOwner(work, transfer, 'settled');
  if (transfer.kind === 'return') concludeReturn(work, transfer);
  if (routing) rememberPayee(work, userId, routing.known);
  if (requestId) markAccepted(work, work.requests.get(requestId), { debit: transfer });
}

function giveBack(
  work: UnitOfWork,
  transfer: TransferRow,
  outcome: Pick<TransferRow, 'status' | 'errorCode' | 'reasonCode'>,
): void {
  releaseHold(work, transfer);
  countAgainstLimits(work, transfer, -1);
  work.transfers.change(transfer, { ...outcome, releasedAt: work.now, saleKey: null, ...concluded(transfer) });
}

/** Gives back all that an outgoing transfer held: the money, the allowance, and its request or single-use code. */
export function release(
  work: UnitOfWork,
  transfer: TransferRow,
  status: 'rejected' | 'failed',
  cause: TransferError,
  reasonCode: string | null = null,
): void {
  // The network has no reason code for a missing fact, so a refusal that names no other cause is put down to it.
  // A return carries no such facts.
  const lacksFacts =
    status === 'rejected' && transfer.kind === 'payment' && !isComplete(work.users.get(transfer.userId));
  const errorCode = cause === 'TRANSFER_DECLINED' && lacksFacts ? 'RECORD_INCOMPLETE' : cause;
  const { requestId } = transfer;
  giveBack(work, transfer, { status, errorCode, reasonCode });
  notifyOwner(work, transfer, status);
  if (transfer.kind === 'return') concludeReturn(work, transfer);
  if (requestId) markUnpaid(work, work.requests.get(requestId), transfer);
  const schedule = scheduleDecidedBy(work, transfer);
  if (schedule) markFailed(work, schedule, errorCode);
}

/** Fails a transfer that certainly never left. If its scheduled run can wait for another try, the customer is not told. */
export function failUnsent(work: UnitOfWork, transfer: TransferRow): void {
  if (!reopenRun(work, transfer)) return release(work, transfer, 'failed', 'NETWORK_UNAVAILABLE');
  giveBack(work, transfer, { status: 'failed', errorCode: 'NETWORK_UNAVAILABLE', reasonCode: null });
  // A schedule has one transfer for each day, which is now the next try's to take.
  work.transfers.change(transfer, { superseded: true, limitDay: null });
}
