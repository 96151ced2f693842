import { and, eq, isNull, or } from 'drizzle-orm';
import { available } from '../accounts/present';
import type { AccountRow } from '../accounts/tables';
import type { Store } from '../context';
import { openDatabase, type Database } from '../database/connect';
import type { Books, Leg } from '../ledger/books';
import { transact } from '../ledger/ledger';
import { entries } from '../ledger/tables';
import { markAccepted, whyNotOpen } from '../requests/rules';
import { requests } from '../requests/tables';
import { markFailed } from '../schedules/rules';
import { countAgainstLimits } from './allowance';
import { applyWord, needsOfReference } from './final-words';
import { announce } from './lines';
import { creditOffer } from './offers';
import { contradictions, type OfferRow, type TransferRow } from './tables';

export interface Ruling {
  endToEndId: string;
  outcome: 'settled' | 'rejected';
  reason: string;
}

/**
 * - `entered`: it was pending. `corrected`: the books said otherwise. `confirmed`: they said so already.
 * - The others change nothing: no such network transfer, the worker has yet to send it,
 *   its money has come back already, or it is for an account that the bank does not have.
 */
export type Resolution =
  'entered' | 'corrected' | 'confirmed' | 'not_found' | 'not_sent_yet' | 'returned' | 'no_account';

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
  { endToEndId, outcome }: Ruling,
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
  if (books.transfer('in', endToEndId)) return 'returned';
  await reverse(books, tx, subject);
  return 'corrected';
}

const reopenRequestPaidBy = (tx: Database, { id }: TransferRow) =>
  tx
    .update(requests)
    .set({ status: 'pending', creditId: null, debitId: null })
    .where(and(eq(requests.status, 'accepted'), or(eq(requests.creditId, id), eq(requests.debitId, id))));

/** Enters a network transfer's true outcome, as an operator reads it in the network's report. */
export async function resolveTransfer(store: Store, ruling: Ruling): Promise<Resolution> {
  const { endToEndId, outcome, reason } = ruling;
  const needs = await needsOfReference(openDatabase(store.pool), endToEndId);
  if (!needs) return 'not_found';

  return transact(store, needs, async (books, tx) => {
    const subject = books.transfer('out', endToEndId) ?? books.offers.get(endToEndId);
    const resolution = await rule(books, tx, subject, ruling);
    if (resolution !== 'entered' && resolution !== 'corrected' && resolution !== 'confirmed') return resolution;

    const line = books.transfer('message' in subject ? 'in' : 'out', endToEndId);
    if (line && resolution === 'corrected' && outcome === 'rejected') await reopenRequestPaidBy(tx, line);
    await tx
      .update(contradictions)
      .set({ resolvedAt: books.now, reason })
      .where(and(eq(contradictions.endToEndId, endToEndId), isNull(contradictions.resolvedAt)));
    if (subject.userId) {
      books.audit({
        userId: subject.userId,
        action: 'resolve',
        subjectId: line?.id,
        note: `${endToEndId} ${outcome}: ${reason}`,
      });
    }
    return resolution;
  });
}
