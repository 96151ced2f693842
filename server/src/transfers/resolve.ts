import { and, eq, isNull, or } from 'drizzle-orm';
import { available } from '../accounts/present';
import type { Store } from '../context';
import { openDatabase, type Database } from '../database/connect';
import type { AccountRow } from '../store/tables/accounts';
import { entries } from '../store/tables/ledger';
import { requests } from '../store/tables/requests';
import { contradictions, returns, type OfferRow, type ReturnRow, type TransferRow } from '../store/tables/transfers';
import { transact } from '../store/transact';
import type { Books, Leg } from '../store/unit-of-work';
import { countAgainstLimits } from './allowance';
import { applyWord, needsOfReference } from './final-status';
import { announce } from './history-rows';
import { creditOffer } from './incoming';
import { markAccepted, whyNotOpen } from './linked-requests';
import { markFailed } from './linked-schedules';
import { amountReturned, creditReturn, fits, needsOfReturn } from './returns';

export interface Ruling {
  /** A transfer's end-to-end id, or a return's message id. */
  reference: string;
  outcome: 'settled' | 'rejected';
  reason: string;
}

/**
 * - `entered`: it was pending. `corrected`: the books said otherwise. `confirmed`: they said so already.
 *   `dropped`: a pending return is rejected, of which the customer never knew.
 * - The others change nothing: no such network transfer, the worker has yet to send it,
 *   its money has come back already, or it is for an account that the bank does not have. For a return: its transfer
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

/** No correction overdraws an account. What the customer has already spent is owed to the bank. */
function takeBack(account: AccountRow, total: number): Leg[] {
  const taken = Math.min(total, available(account));
  return [
    [account, -taken],
    ['receivable', taken - total],
  ];
}

/** What an earlier correction could not take back is cleared, and not credited. */
async function giveBack(tx: Database, account: AccountRow, { id, amount, fee }: TransferRow): Promise<Leg[]> {
  const booked = await tx
    .select()
    .from(entries)
    .where(and(eq(entries.movementId, id), eq(entries.book, 'receivable')));
  const owed = booked.reduce((sum, entry) => sum - entry.amount, 0);
  return [
    [account, amount + fee - owed],
    ['receivable', owed],
  ];
}

/** Turns a final line into its opposite, by new entries. */
async function reverse(books: Books, tx: Database, line: TransferRow): Promise<void> {
  const { id, amount, fee, direction } = line;
  const account = books.accounts.get(line.accountId);
  const settles = line.status !== 'settled';
  if (settles === (direction === 'out'))
    books.post(id, ...takeBack(account, amount + fee), ['settlement', amount], ['fees', fee]);
  else books.post(id, ...(await giveBack(tx, account, line)), ['settlement', -amount], ['fees', -fee]);

  // The allowance that a wrong rejection gave back may be spent by now, so a corrected line counts against no day.
  if (!settles && line.limitDay) countAgainstLimits(books, line, -1);
  books.transfers.change(line, {
    status: settles ? 'settled' : 'rejected',
    errorCode: settles ? null : 'TRANSFER_DECLINED',
    settledAt: settles ? books.now : null,
    limitDay: null,
    saleKey: null,
  });
  announce(books, { ...line, scheduleId: null }, 'corrected');

  const request = books.requests.find(line.requestId);
  if (settles && request && !whyNotOpen(request, books.now)) markAccepted(books, request, { debit: line });
  const schedule = books.schedules.find(line.scheduleId);
  if (schedule?.lastTransferId !== id) return;
  if (!settles) markFailed(books, schedule, 'TRANSFER_DECLINED');
  else if (schedule.status === 'failed')
    books.schedules.change(schedule, { status: schedule.repeat === 'none' ? 'completed' : 'paused', errorCode: null });
}

async function correctOffer(
  books: Books,
  tx: Database,
  offer: OfferRow,
  outcome: Ruling['outcome'],
): Promise<Resolution> {
  if (!offer.accountId) return 'no_account';
  const line = books.transfer('in', offer.id);
  if (line) await reverse(books, tx, line);
  else creditOffer(books, offer, offer.accountId);
  books.offers.change(offer, { status: outcome });
  return 'corrected';
}

async function rule(
  books: Books,
  tx: Database,
  subject: TransferRow | OfferRow,
  { reference: endToEndId, outcome }: Ruling,
): Promise<Resolution> {
  if (subject.status === 'initiated') return 'not_sent_yet';
  if (subject.status === 'pending') {
    applyWord(books, {
      type: 'transferEnded',
      endToEndId,
      errorCode: outcome === 'settled' ? null : 'TRANSFER_DECLINED',
    });
    return 'entered';
  }
  if ((subject.status === 'settled') === (outcome === 'settled')) return 'confirmed';
  if ('message' in subject) return correctOffer(books, tx, subject, outcome);
  if (amountReturned(books, subject) > 0) return 'returned';
  await reverse(books, tx, subject);
  return 'corrected';
}

const reopenRequestPaidBy = (tx: Database, { id }: TransferRow) =>
  tx
    .update(requests)
    .set({ status: 'pending', creditId: null, debitId: null, refusalReason: null, refusalDueAt: null })
    .where(and(eq(requests.status, 'accepted'), or(eq(requests.creditId, id), eq(requests.debitId, id))));

/** What a ruling did, and to whom. */
interface Effect {
  resolution: Resolution;
  userId?: string | null;
  lineId?: string | null;
}

async function ruleOnTransfer(books: Books, tx: Database, ruling: Ruling): Promise<Effect> {
  const subject = books.transfer('out', ruling.reference) ?? books.offers.get(ruling.reference);
  const resolution = await rule(books, tx, subject, ruling);
  const line = books.transfer('message' in subject ? 'in' : 'out', ruling.reference);
  if (line && resolution === 'corrected' && ruling.outcome === 'rejected') await reopenRequestPaidBy(tx, line);
  return { resolution, userId: subject.userId, lineId: line?.id };
}

async function ruleOnReturn(books: Books, tx: Database, returned: ReturnRow, { outcome }: Ruling): Promise<Effect> {
  const sent = books.transfer('out', returned.endToEndId);
  const line = books.transfers.find(returned.lineId);
  if (returned.status === outcome) return { resolution: 'confirmed', userId: sent?.userId, lineId: line?.id };

  const resolution = returned.status === 'pending' ? 'entered' : 'corrected';
  if (outcome === 'settled') {
    if (sent?.status !== 'settled' || !sent.overNetwork) return { resolution: 'not_settled' };
    if (!fits(books, returned, sent)) return { resolution: 'too_much' };
    if (!line) creditReturn(books, returned, sent);
  }
  if (line) await reverse(books, tx, line);
  books.returns.change(returned, { status: outcome });
  return { resolution: returned.lineId ? resolution : 'dropped', userId: sent?.userId, lineId: returned.lineId };
}

const ACCEPTED: Resolution[] = ['entered', 'corrected', 'confirmed', 'dropped'];

/** Enters the true outcome of a network transfer or of a return, as an operator reads it in the network's report. */
export async function resolveTransfer(store: Store, ruling: Ruling): Promise<Resolution> {
  const { reference, outcome, reason } = ruling;
  const db = openDatabase(store.pool);
  const [returned] = await db.select().from(returns).where(eq(returns.id, reference));
  const endToEndId = returned?.endToEndId ?? reference;
  const needs = await needsOfReference(db, endToEndId);
  if (!needs && !returned) return 'not_found';

  return transact(store, { ...needs, ...needsOfReturn(reference, endToEndId) }, async (books, tx) => {
    const { resolution, userId, lineId } = returned
      ? await ruleOnReturn(books, tx, books.returns.get(reference), ruling)
      : await ruleOnTransfer(books, tx, ruling);
    if (!ACCEPTED.includes(resolution)) return resolution;

    await tx
      .update(contradictions)
      .set({ resolvedAt: books.now, reason })
      .where(and(eq(contradictions.endToEndId, reference), isNull(contradictions.resolvedAt)));
    if (userId)
      books.audit({ userId, action: 'resolve', subjectId: lineId, note: `${reference} ${outcome}: ${reason}` });
    return resolution;
  });
}
