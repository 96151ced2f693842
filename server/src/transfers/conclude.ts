import type { TransferError } from '@kinkeli/core';
import { isComplete } from '../accounts/record';
import { rememberPayee } from '../recipients/beneficiaries';
import type { Needs } from '../store/load';
import type { TransferRow } from '../store/tables/transfers';
import type { Books } from '../store/unit-of-work';
import { countAgainstLimits } from './allowance';
import { announce } from './history-rows';
import { markAccepted, markUnpaid } from './linked-requests';
import { markFailed } from './linked-schedules';

export const LINKS = ['userId', 'accountId', 'endToEndId', 'requestId', 'scheduleId'] as const;

export const needsOfTransfer = (transfer: Pick<TransferRow, (typeof LINKS)[number]>): Needs => ({
  users: [transfer.userId],
  accounts: [transfer.accountId],
  endToEndIds: [transfer.endToEndId],
  requests: [transfer.requestId],
  schedules: [transfer.scheduleId],
});

/** Posts what an outgoing transfer held. */
export function settle(books: Books, transfer: TransferRow): void {
  const { id, userId, accountId, amount, fee, routing, requestId } = transfer;
  const account = books.accounts.get(accountId);
  books.hold(account, -amount - fee);
  books.post(id, [account, -amount - fee], ['settlement', amount], ['fees', fee]);
  books.transfers.change(transfer, { status: 'settled', settledAt: books.now, routing: null, dueAt: null });
  announce(books, transfer, 'settled');
  if (routing) rememberPayee(books, userId, routing.known);
  if (requestId) markAccepted(books, books.requests.get(requestId), { debit: transfer });
}

/** Gives back all that an outgoing transfer held: the money, the allowance, and its request or single-use code. */
export function release(
  books: Books,
  transfer: TransferRow,
  status: 'rejected' | 'failed',
  cause: TransferError,
): void {
  // The network has no reason code for a missing fact, so a refusal that names no other cause is put down to it.
  const errorCode =
    cause === 'TRANSFER_DECLINED' && !isComplete(books.users.get(transfer.userId)) ? 'RECORD_INCOMPLETE' : cause;
  const { id, accountId, amount, fee, requestId, scheduleId } = transfer;
  books.hold(books.accounts.get(accountId), -amount - fee);
  countAgainstLimits(books, transfer, -1);
  books.transfers.change(transfer, { status, errorCode, saleKey: null, routing: null, dueAt: null });
  announce(books, transfer, status);
  if (requestId) markUnpaid(books, books.requests.get(requestId), transfer);
  const schedule = books.schedules.find(scheduleId);
  if (schedule?.lastTransferId === id) markFailed(books, schedule, errorCode);
}
