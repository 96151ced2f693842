import type { RefusalReason } from '../gateways/messages/requests';
import type { PaidRequest } from '../gateways/network';
import type { Needs } from '../store/load';
import type { RequestRow } from '../store/tables/requests';
import type { Books } from '../store/unit-of-work';
import { tellRequester } from '../transfers/linked-requests';

export const needsOfRequest = ({ id, requesterId, payerUserId }: RequestRow): Needs => ({
  users: [requesterId, payerUserId],
  requests: [id],
});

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

/** The reason is null when the payer is at another institution. */
export function markDeclined(books: Books, request: RequestRow, refusalReason: RefusalReason | null): void {
  const refusalDueAt = request.messageId ? books.now : null;
  books.requests.change(request, { status: 'declined', requester: null, refusalReason, refusalDueAt });
  tellRequester(books, request, 'request_declined');
}
