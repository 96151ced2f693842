import { hasSettled } from '@kinkeli/core';
import { and, eq, exists, isNull, or, sql } from 'drizzle-orm';
import { v7 as timeOrderedId } from 'uuid';
import type { Context } from '../context';
import type { Database } from '../database/connect';
import { endAvailabilityTest } from '../membership/availability';
import { availabilityTests } from '../store/tables/membership';
import {
  earlyCallbacks,
  incomingTransfers,
  returns,
  transferHasSettled,
  transfers,
  type FinalStatus,
  type IncomingTransferRow,
  type ReturnRow,
  type TransferRow,
} from '../store/tables/transfers';
import type { RowsToLock } from '../store/tracked-tables';
import { transactBatched } from '../store/transact';
import type { UnitOfWork } from '../store/unit-of-work';
import { awaitAll } from '../support/await-all';
import { groupBy } from '../support/group-by';
import { release, rowsForTransfer, settle } from './conclude';
import { creditIncoming, findIncoming, rejectIncoming, rowsForIncoming } from './incoming';
import { endReturn, rowsForReturn } from './returns';
import { endSentReturn } from './sending-back';
import { findSent, recordedStatus, sentOverNetwork } from './sent';

/** What to lock for a status of a network transfer in either direction. Undefined if there is no such transfer. */
export async function rowsForReference(
  db: Database,
  endToEndId: string,
  about?: string,
): Promise<RowsToLock | undefined> {
  const sent = await findSent(db, endToEndId);
  const incoming = sent ? undefined : await findIncoming(db, endToEndId);
  const toLock = sent ? rowsForTransfer(sent) : incoming && rowsForIncoming(incoming);
  const mayBeReturn = toLock && about && about !== incoming?.message.messageId;
  return mayBeReturn ? { ...toLock, ...rowsForReturn(about, endToEndId) } : toLock;
}

export const reportedOutcome = (status: FinalStatus) => (status.errorCode ? 'rejected' : 'settled');

function endTransfer(work: UnitOfWork, transfer: TransferRow, status: FinalStatus): void {
  if (transfer.status === 'pending')
    return status.errorCode
      ? release(work, transfer, 'rejected', status.errorCode, status.reasonCode)
      : settle(work, transfer);
  const agrees = hasSettled(transfer) === (status.errorCode === null);
  if (!agrees) work.contradict(status.endToEndId, recordedStatus(transfer), reportedOutcome(status));
}

function endIncoming(work: UnitOfWork, incoming: IncomingTransferRow, status: FinalStatus): void {
  if (status.about && incoming.refusedIds?.includes(status.about)) {
    if (!status.errorCode) work.contradict(incoming.id, `refused ${status.about}`, 'settled');
    return;
  }
  if (incoming.status === 'pending' && incoming.accountId)
    return status.errorCode
      ? rejectIncoming(work, incoming, status.reasonCode)
      : creditIncoming(work, incoming, incoming.accountId);
  if (incoming.status !== reportedOutcome(status))
    work.contradict(incoming.id, incoming.status, reportedOutcome(status));
}

/** The bank answers only what it receives, so for a transfer that it received, its answer stands for that transfer. */
function isVague(work: UnitOfWork, { endToEndId, about, names }: FinalStatus): boolean {
  const incoming = work.incomingTransfers.find(endToEndId);
  if (!incoming) return names === 'nothing' || names === 'answer';
  return about ? about !== incoming.message.messageId && !incoming.refusedIds?.includes(about) : names === 'nothing';
}

/** The returns that a rejection may be about when it does not say. */
function returnsPerhapsRejected(work: UnitOfWork, status: FinalStatus, sent: TransferRow | undefined): ReturnRow[] {
  if (!status.errorCode || !isVague(work, status)) return [];
  return work.returns
    .all()
    .filter((one) => one.endToEndId === status.endToEndId && one.direction === (sent ? 'in' : 'out'))
    .filter((one) => one.status !== 'settled' && work.transfers.find(one.transferId)?.status !== 'failed');
}

/** `ended_transfer`: it has settled its transfer, and may also be the status of a return that has yet to arrive. */
type Application = 'applied' | 'ended_transfer' | 'too_early';

/**
 * For a status that names an unknown message of a transfer that the bank sent, which may be a return. Only a settled
 * transfer can be returned, so "settled" is true of the transfer either way. A rejection may not be.
 */
function applyAheadOfReturn(work: UnitOfWork, sent: TransferRow, status: FinalStatus): Application {
  if (status.errorCode) return 'too_early';
  const wasPending = sent.status === 'pending';
  endTransfer(work, sent, status);
  return wasPending ? 'ended_transfer' : 'too_early';
}

/**
 * The first final status moves the money. The same one again does nothing, and another is recorded as a contradiction.
 * A return shares its transfer's end-to-end id, and is ended only by a status that names its own message.
 */
export function applyFinalStatus(work: UnitOfWork, status: FinalStatus): Application {
  const { endToEndId, about } = status;
  const sent = work.transfer('out', endToEndId);
  const returned = work.returns.find(about);
  if (returned?.endToEndId === endToEndId) {
    if (returned.direction === 'in') return endReturn(work, returned, reportedOutcome(status));
    endSentReturn(work, returned, status);
    return 'applied';
  }
  if (status.names === 'return') return 'too_early';
  if (about && sent) return applyAheadOfReturn(work, sent, status);

  const candidates = returnsPerhapsRejected(work, status, sent);
  if (candidates.length > 0) return candidates.some((one) => one.status === 'pending') ? 'too_early' : 'applied';

  if (sent) endTransfer(work, sent, status);
  else endIncoming(work, work.incomingTransfers.get(endToEndId), status);
  return 'applied';
}

async function tryFinalStatus(context: Context, status: FinalStatus): Promise<Application> {
  const toLock = await rowsForReference(context.db, status.endToEndId, status.about);
  if (!toLock) return (await endAvailabilityTest(context, status)) ? 'applied' : 'too_early';
  if (status.errorCode) toLock.returnsOf = [status.endToEndId];
  return transactBatched(context, toLock, (work) => applyFinalStatus(work, status));
}

/** False if it cannot be applied yet, and is stored. */
export async function finalStatusReceived(context: Context, message: FinalStatus): Promise<boolean> {
  const application = await tryFinalStatus(context, message);
  if (application === 'applied') return true;
  const endedTransfer = application === 'ended_transfer';
  const { endToEndId } = message;
  const [stored] = await context.db
    .insert(earlyCallbacks)
    .values({ id: timeOrderedId(), endToEndId, message, endedTransfer, createdAt: context.clock.now() })
    .onConflictDoUpdate({
      target: [earlyCallbacks.endToEndId, earlyCallbacks.message],
      set: { endedTransfer: sql`${earlyCallbacks.endedTransfer} or ${endedTransfer}` },
    })
    .returning();
  return Boolean(stored?.endedTransfer);
}

export async function applyEarlyCallbacks(context: Context): Promise<void> {
  const { db } = context;
  const received = db.select().from(incomingTransfers).where(eq(incomingTransfers.id, earlyCallbacks.endToEndId));
  const tested = db.select().from(availabilityTests).where(eq(availabilityTests.endToEndId, earlyCallbacks.endToEndId));
  const settled = db
    .select()
    .from(transfers)
    .where(and(eq(transfers.endToEndId, earlyCallbacks.endToEndId), sentOverNetwork, transferHasSettled));
  const about = sql`${earlyCallbacks.message} ->> 'about'`;
  const returned = db.select().from(returns).where(eq(returns.id, about));
  const ready = await db
    .select()
    .from(earlyCallbacks)
    .where(or(exists(received), exists(tested), and(exists(settled), or(isNull(about), exists(returned)))))
    .orderBy(earlyCallbacks.createdAt, earlyCallbacks.id);

  async function applyInOrder(callbacks: typeof ready): Promise<void> {
    for (const { id, message } of callbacks) {
      if ((await tryFinalStatus(context, message)) === 'applied')
        await db.delete(earlyCallbacks).where(eq(earlyCallbacks.id, id));
    }
  }
  await awaitAll(Array.from(groupBy(ready, ({ endToEndId }) => endToEndId).values(), applyInOrder));
}
