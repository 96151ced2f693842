import type { RefusalReason } from '../gateways/messages/requests';
import type { PaidRequest } from '../gateways/network';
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

/** What a payment or a refusal repeats of a request from the network. */
export const asItCame = ({ received, reference, reason }: RequestRow): PaidRequest =>
  received?.request ?? { id: reference, reason: reason ?? undefined };

const AT_FIRST = {
  status: 'pending',
  beingPaid: false,
  creditId: null,
  debitId: null,
  messageId: null,
  received: null,
  requester: null,
  attempts: 0,
  refusalReason: null,
  refusalDueAt: null,
} as const;

type Particulars = Omit<RequestRow, keyof typeof AT_FIRST | 'createdAt'> &
  Partial<Pick<RequestRow, 'messageId' | 'received' | 'requester'>>;

export function openRequest(books: Books, particulars: Particulars): RequestRow {
  const { id, payerUserId, requesterName, amount } = particulars;
  if (payerUserId) books.notify(payerUserId, { type: 'request_received', payloadId: id, name: requesterName, amount });
  return books.requests.add({ ...AT_FIRST, ...particulars, createdAt: books.now });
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
    requester: null,
  });
  // The network does not tie a plain order to the request, and would keep it open.
  if (request.messageId && debit?.endToEndId !== request.endToEndId)
    books.requests.change(request, { refusalReason: 'already_paid', refusalDueAt: books.now });
  tellRequester(books, request, 'request_accepted');
}

export function markBeingPaid(books: Books, request: RequestRow, debit: TransferRow): void {
  books.requests.change(request, { beingPaid: true, debitId: debit.id, attempts: request.attempts + 1 });
}

/** A request's end-to-end id enters the network once, so only a transfer that never got there leaves it usable. */
export function markUnpaid(books: Books, request: RequestRow, { status, endToEndId }: TransferRow): void {
  const spent = status === 'rejected' && endToEndId === request.endToEndId;
  books.requests.change(request, { beingPaid: false, debitId: null, requester: spent ? null : request.requester });
}

/** The reason is null when the payer is at another institution. */
export function markDeclined(books: Books, request: RequestRow, refusalReason: RefusalReason | null): void {
  const refusalDueAt = request.messageId ? books.now : null;
  books.requests.change(request, { status: 'declined', requester: null, refusalReason, refusalDueAt });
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
