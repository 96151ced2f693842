import { hasSettled } from '@kinkeli/core';
import { and, eq, isNull } from 'drizzle-orm';
import type { Store } from '../context';
import { openDatabase, type Database } from '../database/connect';
import {
  contradictions,
  returns,
  type FinalStatus,
  type IncomingTransferRow,
  type ReturnRow,
  type TransferRow,
} from '../store/tables/transfers';
import { transact } from '../store/transact';
import type { Author, UnitOfWork } from '../store/unit-of-work';
import { overturn } from './corrections';
import { applyFinalStatus, rowsForReference } from './final-status';
import { creditIncoming } from './incoming';
import { creditReturn, fits, rowsForReturn } from './returns';
import { endSentReturn } from './sending-back';

export interface ManualStatus extends Author {
  /** A transfer's end-to-end id, or a return's message id. */
  reference: string;
  outcome: 'settled' | 'rejected';
  /** Allows a final status to be corrected although the network has not contradicted it. */
  overturn?: boolean;
}

/**
 * - `entered`: it was pending. `corrected`: the books said otherwise. `confirmed`: they said so already.
 *   `dropped`: money that was on its way in is rejected, and the customer never knew of it.
 * - The others change nothing: no such network transfer, the worker has yet to send it,
 *   its money has gone back or is on its way, or it is for an account that the bank does not have. For a return: its transfer
 *   has not settled, or has too little left to return.
 */
export type Resolution =
  | 'entered'
  | 'corrected'
  | 'confirmed'
  | 'dropped'
  | 'not_found'
  | 'not_sent_yet'
  | 'returned'
  | 'no_account'
  | 'not_settled'
  | 'too_much';

async function correctIncoming(
  work: UnitOfWork,
  tx: Database,
  incoming: IncomingTransferRow,
  outcome: ManualStatus['outcome'],
): Promise<Resolution> {
  if (!incoming.accountId) return 'no_account';
  const row = work.transfer('in', incoming.id);
  if (row) await overturn(work, tx, row);
  else creditIncoming(work, incoming, incoming.accountId);
  work.incomingTransfers.change(incoming, { status: outcome });
  return 'corrected';
}

const asFinalStatus = (endToEndId: string, outcome: ManualStatus['outcome']): FinalStatus => ({
  type: 'transferEnded',
  endToEndId,
  errorCode: outcome === 'settled' ? null : 'TRANSFER_DECLINED',
});

async function enterStatus(
  work: UnitOfWork,
  tx: Database,
  subject: TransferRow | IncomingTransferRow,
  { reference: endToEndId, outcome }: ManualStatus,
): Promise<Resolution> {
  if (subject.status === 'initiated') return 'not_sent_yet';
  if (subject.status === 'pending') {
    applyFinalStatus(work, asFinalStatus(endToEndId, outcome));
    return 'message' in subject && outcome === 'rejected' ? 'dropped' : 'entered';
  }
  const settled = 'message' in subject ? subject.status === 'settled' : hasSettled(subject);
  if (settled === (outcome === 'settled')) return 'confirmed';
  if (work.transfer('message' in subject ? 'in' : 'out', endToEndId)?.story?.returns) return 'returned';
  if ('message' in subject) return correctIncoming(work, tx, subject, outcome);
  await overturn(work, tx, subject);
  return 'corrected';
}

/** What a manual status did, and to whom. */
interface Effect {
  resolution: Resolution;
  userId?: string | null;
  transferId?: string | null;
}

async function resolvePayment(work: UnitOfWork, tx: Database, manualStatus: ManualStatus): Promise<Effect> {
  const subject = work.transfer('out', manualStatus.reference) ?? work.incomingTransfers.get(manualStatus.reference);
  const resolution = await enterStatus(work, tx, subject, manualStatus);
  const row = work.transfer('message' in subject ? 'in' : 'out', manualStatus.reference);
  return { resolution, userId: subject.userId, transferId: row?.id };
}

async function resolveSentReturn(
  work: UnitOfWork,
  tx: Database,
  returned: ReturnRow,
  { outcome }: ManualStatus,
): Promise<Effect> {
  const row = work.transfers.get(returned.transferId ?? '');
  const payment = work.transfer('in', returned.endToEndId);
  const resolution = row.status === 'pending' ? 'entered' : returned.status === outcome ? 'confirmed' : 'corrected';
  if (row.status === 'initiated') return { resolution: 'not_sent_yet' };
  if (resolution === 'corrected' && outcome === 'settled') {
    if (!payment || !hasSettled(payment)) return { resolution: 'not_settled' };
    if (payment.story?.returns) return { resolution: 'too_much' };
  }

  if (resolution === 'entered') endSentReturn(work, returned, asFinalStatus(returned.endToEndId, outcome));
  if (resolution === 'corrected') await overturn(work, tx, row);
  work.returns.change(returned, { status: outcome, inDoubt: false });
  return { resolution, userId: row.userId, transferId: row.id };
}

async function resolveReturn(
  work: UnitOfWork,
  tx: Database,
  returned: ReturnRow,
  manualStatus: ManualStatus,
): Promise<Effect> {
  if (returned.direction === 'out') return resolveSentReturn(work, tx, returned, manualStatus);
  const { outcome } = manualStatus;
  const sent = work.transfer('out', returned.endToEndId);
  const row = work.transfers.find(returned.transferId);
  if (returned.status === outcome) return { resolution: 'confirmed', userId: sent?.userId, transferId: row?.id };

  const resolution = returned.status === 'pending' ? 'entered' : 'corrected';
  if (outcome === 'settled') {
    if (!sent?.overNetwork || !hasSettled(sent)) return { resolution: 'not_settled' };
    if (!fits(work, returned, sent)) return { resolution: 'too_much' };
    if (!row) creditReturn(work, returned, sent);
  }
  if (row) await overturn(work, tx, row);
  work.returns.change(returned, { status: outcome });
  return {
    resolution: returned.transferId ? resolution : 'dropped',
    userId: sent?.userId,
    transferId: returned.transferId,
  };
}

/** A correction that was not made, since the network has not contradicted the books: what it would have done. */
export interface Uncontradicted {
  name: string;
  iban: string;
  /** A credit is positive. It includes any fee. */
  amount: number;
  balanceAfter: number;
}

/** Making the correction and rolling it back is what shows exactly what it would move. */
class RolledBack extends Error {
  constructor(readonly uncontradicted: Uncontradicted) {
    super();
  }
}

function effectOf(work: UnitOfWork): Uncontradicted {
  const lines = [...work.entries.added].filter(({ accountId }) => accountId !== null);
  const { userId, iban, balance } = work.accounts.get(lines[0]?.accountId ?? '');
  const amount = lines.reduce((sum, line) => sum + line.amount, 0);
  return { name: work.users.get(userId).name, iban, amount, balanceAfter: balance };
}

/** Some contradictions are about a second message with the same id, and say nothing of the first one's outcome. */
const bearsOut = (
  { recorded, claimed }: typeof contradictions.$inferSelect,
  outcome: ManualStatus['outcome'],
): boolean =>
  ['settled', 'rejected', 'failed'].includes(recorded) &&
  (claimed.startsWith('returned') ? 'settled' : claimed) === outcome;

const ACCEPTED: Resolution[] = ['entered', 'corrected', 'confirmed', 'dropped'];

/** Enters the true outcome of a network transfer or of a return, as an operator reads it in the network's report. */
export async function resolveTransfer(store: Store, manualStatus: ManualStatus): Promise<Resolution | Uncontradicted> {
  const { reference, outcome, actor, reason } = manualStatus;
  const db = openDatabase(store.pool);
  const [returned] = await db.select().from(returns).where(eq(returns.id, reference));
  const endToEndId = returned?.endToEndId ?? reference;
  const toLock = await rowsForReference(db, endToEndId);
  if (!toLock && !returned) return 'not_found';

  return transact(store, { ...toLock, ...rowsForReturn(reference, endToEndId) }, async (work, tx) => {
    const { resolution, userId, transferId } = returned
      ? await resolveReturn(work, tx, work.returns.get(reference), manualStatus)
      : await resolvePayment(work, tx, manualStatus);
    if (!ACCEPTED.includes(resolution)) return resolution;

    const closed = await tx
      .update(contradictions)
      .set({ resolvedAt: work.now, reason })
      .where(and(eq(contradictions.endToEndId, reference), isNull(contradictions.resolvedAt)))
      .returning();
    if (resolution === 'corrected' && !manualStatus.overturn && !closed.some((one) => bearsOut(one, outcome)))
      throw new RolledBack(effectOf(work));
    work.audit({ userId, action: 'resolve', subjectId: transferId, note: `${reference} ${outcome}`, actor, reason });
    return resolution;
  }).catch((error: unknown) => {
    if (error instanceof RolledBack) return error.uncontradicted;
    throw error;
  });
}
