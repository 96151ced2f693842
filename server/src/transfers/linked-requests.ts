import { and, eq, or } from 'drizzle-orm';
import { isOwnCode } from '../accounts/member-codes';
import type { Context } from '../context';
import { originOf } from '../gateways/messages/membership';
import { requests, type RequestRow } from '../store/tables/requests';
import type { TransferRow } from '../store/tables/transfers';
import type { UnitOfWork } from '../store/unit-of-work';
import { refuse, Refused } from '../support/refusal';
import { notifyOwner } from './history-rows';

// What a transfer does to the request that it pays. Both change in one commit.

/** A seller may be paid one price many times while a request for it is open. */
const MOST_QUESTIONS = 5;

/** The network could not take it to the payer, so the requester was offered its share link. */
export const hasLink = ({ shareToken, delivered }: RequestRow): boolean => shareToken !== null && !delivered;

/** It is past its expiry, but the worker has not marked it expired yet. */
export const hasLapsed = ({ status, beingPaid, expiresAt }: RequestRow, now: Date): boolean =>
  status === 'pending' && !beingPaid && expiresAt <= now;

export function whyNotOpen(request: RequestRow, now: Date): Refused | null {
  if (request.beingPaid) return refuse('REQUEST_BEING_PAID');
  return request.status !== 'pending' || hasLapsed(request, now) ? refuse('REQUEST_CLOSED') : null;
}

/** Like `whyNotOpen`, and names the transfer, since the payer may have made it from another device. */
export function whyNotPayable(request: RequestRow, now: Date): Refused | null {
  const refused = whyNotOpen(request, now);
  return refused && refuse(refused.body.errorCode, { transferId: request.debitId ?? undefined });
}

export function tellRequester(
  work: UnitOfWork,
  request: RequestRow,
  type: 'request_accepted' | 'request_declined',
  event?: 'failed',
): void {
  const { id, requesterId, payerName, payerAlias, amount, toAccountId } = request;
  if (requesterId)
    work.notify(requesterId, {
      type,
      event,
      payloadId: id,
      name: payerName ?? payerAlias,
      amount,
      accountId: toAccountId,
    });
}

export function markAccepted(
  work: UnitOfWork,
  request: RequestRow,
  { credit, debit }: { credit?: TransferRow; debit?: TransferRow },
): void {
  work.requests.change(request, {
    status: 'accepted',
    beingPaid: false,
    creditId: credit?.id ?? null,
    debitId: debit?.id ?? null,
    requester: null,
    possiblePayments: null,
  });
  // The network does not tie a plain order to the request, and would keep it open.
  if (request.messageId && debit?.endToEndId !== request.endToEndId)
    work.requests.change(request, { refusalReason: 'already_paid', refusalDueAt: work.now });
}

/** The open requests that a credit could pay, oldest first: those for its exact amount, on its account. */
const requestsFitting = (work: UnitOfWork, credit: TransferRow): RequestRow[] =>
  work.requests
    .all()
    .filter(({ toAccountId, amount }) => toAccountId === credit.accountId && amount === credit.amount)
    .filter((request) => !whyNotOpen(request, work.now))
    .sort((one, other) => one.createdAt.getTime() - other.createdAt.getTime() || one.id.localeCompare(other.id));

/** A link's code has no reference, so only the requester can tell whether a stranger's credit came through it. */
function askRequester(work: UnitOfWork, fitting: RequestRow[], credit: TransferRow): void {
  const shared = fitting.filter(hasLink);
  const request = shared.find(({ possiblePayments }) => !possiblePayments) ?? shared[0];
  const asked = request?.possiblePayments ?? [];
  if (!request || asked.length >= MOST_QUESTIONS) return;

  const { id: transferId, userId, counterpartyName: name, amount, accountId } = credit;
  const payment = { transferId, payerName: name, receivedAt: work.now.toISOString() };
  work.requests.change(request, { possiblePayments: [...asked, payment] });
  work.notify(userId, { type: 'request_maybe_paid', payloadId: request.id, name, amount, accountId });
}

export function dropPossiblePayment(work: UnitOfWork, request: RequestRow, transferId: string): void {
  const asked = request.possiblePayments ?? [];
  const others = asked.filter((payment) => payment.transferId !== transferId);
  if (others.length < asked.length)
    work.requests.change(request, { possiblePayments: others.length > 0 ? others : null });
}

interface PaymentIn {
  credit: TransferRow;
  debit?: TransferRow;
  /** The request that it names. */
  requestId: string | null;
  isFromPayerOf(request: RequestRow): boolean;
}

/** Closes the request that a settled payment pays. The payee is told once: of that request or, with none, of the credit. */
export function announceCredit(work: UnitOfWork, { credit, debit, requestId, isFromPayerOf }: PaymentIn): void {
  const fitting = debit?.userId === credit.userId ? [] : requestsFitting(work, credit);
  const request = work.requests.find(requestId) ?? fitting.find(isFromPayerOf);
  if (request) markAccepted(work, request, { credit, debit });
  if (request?.requesterId) return tellRequester(work, request, 'request_accepted');
  notifyOwner(work, credit, 'settled');
  if (!request) askRequester(work, fitting, credit);
}

export function markBeingPaid(work: UnitOfWork, request: RequestRow, debit: TransferRow): void {
  work.requests.change(request, { beingPaid: true, debitId: debit.id, attempts: request.attempts + 1 });
}

/** A request's end-to-end id enters the network once, so only a transfer that never got there leaves it usable. */
export function markUnpaid(work: UnitOfWork, request: RequestRow, { status, endToEndId }: TransferRow): void {
  const spent = status === 'rejected' && endToEndId === request.endToEndId;
  work.requests.change(request, { beingPaid: false, debitId: null, requester: spent ? null : request.requester });
}

/** Blocking its requester could not cancel it while its payment was in flight. */
export function markNotReceived(work: UnitOfWork, request: RequestRow): void {
  const blocked = work.users.find(request.requesterId)?.blockedAt;
  work.requests.change(request, { beingPaid: false, status: blocked ? 'cancelled' : request.status });
}

/**
 * The id of the request that a transfer to this account names. Its payment comes under the request's own end-to-end
 * id or, as a plain order, with its reference.
 */
export async function findNamedRequest(
  { db, settings }: Context,
  accountId: string | null,
  { endToEndId, reference }: { endToEndId: string; reference: string | null },
): Promise<string | null> {
  // A request's end-to-end id holds this bank's member code, which spares most other transfers this read.
  if (!accountId || !(reference || isOwnCode(settings, originOf(endToEndId)))) return null;
  const named = or(eq(requests.endToEndId, endToEndId), reference ? eq(requests.reference, reference) : undefined);
  const [request] = await db
    .select({ id: requests.id })
    .from(requests)
    .where(and(named, eq(requests.toAccountId, accountId)));
  return request?.id ?? null;
}
