import type { Books } from '../ledger/books';
import type { Needs } from '../ledger/load';
import { refuse, type Refused } from '../support/refusal';
import type { TransferRow } from '../transfers/tables';
import type { RequestRow } from './tables';

export const needsOfRequest = ({ id, requesterId, payerUserId }: RequestRow): Needs => ({
  users: [requesterId, payerUserId],
  requests: [id],
});

/** Its time is up, and the row has yet to say so. */
export const hasLapsed = ({ status, beingPaid, expiresAt }: RequestRow, now: Date): boolean =>
  status === 'pending' && !beingPaid && expiresAt <= now;

export function whyNotOpen(request: RequestRow, now: Date): Refused | null {
  if (request.beingPaid) return refuse('REQUEST_BEING_PAID');
  return request.status !== 'pending' || hasLapsed(request, now) ? refuse('REQUEST_CLOSED') : null;
}

/** For the payer, who may have paid it from another device. */
export function whyNotPayable(request: RequestRow, now: Date): Refused | null {
  const refused = whyNotOpen(request, now);
  return refused && refuse(refused.body.errorCode, { transferId: request.debitId ?? undefined });
}

type Unanswered = 'status' | 'beingPaid' | 'creditId' | 'debitId' | 'refusalDueAt' | 'createdAt';

export function openRequest(books: Books, particulars: Omit<RequestRow, Unanswered>): RequestRow {
  const { id, payerUserId, requesterName, amount } = particulars;
  if (payerUserId) books.notify(payerUserId, { type: 'request_received', payloadId: id, name: requesterName, amount });
  return books.requests.add({
    ...particulars,
    status: 'pending',
    beingPaid: false,
    creditId: null,
    debitId: null,
    refusalDueAt: null,
    createdAt: books.now,
  });
}

export function tellRequester(
  books: Books,
  request: RequestRow,
  type: 'request_accepted' | 'request_declined',
  event?: 'failed',
): void {
  const { id, requesterId, payerName, payerAlias, amount, toAccountId } = request;
  if (requesterId)
    books.notify(requesterId, {
      type,
      event,
      payloadId: id,
      name: payerName ?? payerAlias,
      amount,
      accountId: toAccountId,
    });
}

export function markAccepted(
  books: Books,
  request: RequestRow,
  { credit, debit }: { credit?: TransferRow; debit?: TransferRow },
): void {
  books.requests.change(request, {
    status: 'accepted',
    beingPaid: false,
    creditId: credit?.id ?? null,
    debitId: debit?.id ?? null,
  });
  tellRequester(books, request, 'request_accepted');
}

export function markDeclined(books: Books, request: RequestRow): void {
  books.requests.change(request, { status: 'declined', refusalDueAt: request.messageId ? books.now : null });
  tellRequester(books, request, 'request_declined');
}

/** The oldest open request that a credit pays without naming it: same account, exact amount, and from its payer. */
export function matchingRequest(
  books: Books,
  credit: TransferRow,
  isFromPayer: (request: RequestRow) => boolean,
): RequestRow | undefined {
  return books.requests
    .all()
    .filter(({ toAccountId, amount }) => toAccountId === credit.accountId && amount === credit.amount)
    .filter((request) => isFromPayer(request) && !whyNotOpen(request, books.now))
    .sort((one, other) => one.createdAt.getTime() - other.createdAt.getTime())[0];
}
