import { and, eq, not, sql, type SQL } from 'drizzle-orm';
import type { Store } from '../context';
import { openDatabase, type Database } from '../database/connect';
import type { RefusalReason } from '../gateways/messages/requests';
import type { PaidRequest } from '../gateways/network';
import { requests, type RequestRow } from '../store/tables/requests';
import type { RowsToLock } from '../store/tracked-tables';
import type { UnitOfWork } from '../store/unit-of-work';
import { tellRequester, whyNotOpen } from '../transfers/linked-requests';

const isOpen = and(sql`${requests.status} = 'pending'`, not(requests.beingPaid));

export const rowsForRequest = ({ id, requesterId, payerUserId }: RequestRow): RowsToLock => ({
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
  possiblePayments: null,
} as const;

export type Particulars = Omit<RequestRow, keyof typeof AT_FIRST | 'createdAt'> &
  Partial<Pick<RequestRow, 'messageId' | 'received' | 'requester'>>;

export function openRequest(work: UnitOfWork, particulars: Particulars): RequestRow {
  const { id, payerUserId, requesterName, amount } = particulars;
  if (payerUserId) work.notify(payerUserId, { type: 'request_received', payloadId: id, name: requesterName, amount });
  return work.requests.add({ ...AT_FIRST, ...particulars, createdAt: work.now });
}

/** The reason is null when the payer gave none. */
export function markDeclined(work: UnitOfWork, request: RequestRow, refusalReason: RefusalReason | null): void {
  const refusalDueAt = request.messageId ? work.now : null;
  work.requests.change(request, { status: 'declined', requester: null, refusalReason, refusalDueAt });
  tellRequester(work, request, 'request_declined');
}

/** The open requests that a customer has received, and their requesters. */
export async function rowsForDeclining({ pool }: Store, payerUserId: string): Promise<RowsToLock[]> {
  const open = await openDatabase(pool)
    .select()
    .from(requests)
    .where(and(eq(requests.payerUserId, payerUserId), isOpen));
  return open.map(rowsForRequest);
}

/** For a customer who can no longer pay. It needs `rowsForDeclining`. */
export function declineOpenRequests(work: UnitOfWork, payerUserId: string, reason: RefusalReason): void {
  for (const request of work.requests.all())
    if (request.payerUserId === payerUserId && !whyNotOpen(request, work.now)) markDeclined(work, request, reason);
}

/** Spares those that are being paid. It needs the lock of their requester, which every payment of them takes too. */
export async function cancelOpenRequests(work: UnitOfWork, tx: Database, which: SQL): Promise<void> {
  for (const request of await tx.update(requests).set({ status: 'cancelled' }).where(and(which, isOpen)).returning())
    tellPayerOfCancellation(work, request);
}

/** The payers whom `cancelOpenRequests` will tell. */
export async function rowsForCancelling({ pool }: Store, which: SQL): Promise<RowsToLock> {
  const open = await openDatabase(pool)
    .select({ payer: requests.payerUserId })
    .from(requests)
    .where(and(which, isOpen));
  return { users: open.map(({ payer }) => payer) };
}

export function markCancelled(work: UnitOfWork, request: RequestRow): void {
  tellPayerOfCancellation(work, work.requests.change(request, { status: 'cancelled' }));
}

function tellPayerOfCancellation(work: UnitOfWork, { id, payerUserId, requesterName, amount }: RequestRow): void {
  const payer = work.users.find(payerUserId);
  if (payer) work.notify(payer.id, { type: 'request_cancelled', payloadId: id, name: requesterName, amount });
}
