import { isFinal } from '@kinkeli/core';
import { and, eq, exists, or, sql } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { v7 as timeOrderedId } from 'uuid';
import type { Context } from '../context';
import { columnsOf } from '../database/columns';
import type { Database } from '../database/connect';
import { batchedReadById, isAnyOf, keyedReader } from '../database/statements';
import type { Inbound } from '../gateways/network';
import type { Books } from '../ledger/books';
import { enter } from '../ledger/ledger';
import type { Needs } from '../ledger/load';
import { endAvailabilityTest } from '../membership/availability';
import { availabilityTests } from '../membership/tables';
import { LINKS, needsOfTransfer, release, settle } from './conclude';
import { addLine, announce } from './lines';
import { creditOffer, dropOffer, needsOfOffer } from './offers';
import { earlyCallbacks, offers, transfers, type FinalWord, type OfferRow, type TransferRow } from './tables';

const sentOverNetwork = sql`${transfers.direction} = 'out' and ${transfers.overNetwork}`;

const readOffer = batchedReadById(offers);
const sentReader = keyedReader(
  (db) =>
    db
      .select(columnsOf(transfers, LINKS))
      .from(transfers)
      .where(and(isAnyOf(transfers.endToEndId, 'keys'), sentOverNetwork))
      .prepare('sent_transfers'),
  ({ endToEndId }) => endToEndId,
);

/** What to lock for a word about a network transfer in either direction. Undefined if there is no such transfer. */
export async function needsOfReference(db: Database, endToEndId: string): Promise<Needs | undefined> {
  const sent = await sentReader(db, endToEndId);
  if (sent) return needsOfTransfer(sent);
  const offer = await readOffer(db, endToEndId);
  return offer && needsOfOffer(offer);
}

export const claimOf = (word: FinalWord): string =>
  word.type === 'moneyReturned' ? `returned ${word.amount}` : word.errorCode ? 'rejected' : 'settled';

function contradict(books: Books, word: FinalWord, recorded: string): void {
  const claimed = claimOf(word);
  books.contradictions.push({ id: randomUUID(), endToEndId: word.endToEndId, recorded, claimed, createdAt: books.now });
}

function endTransfer(books: Books, transfer: TransferRow, word: Inbound<'transferEnded'>): void {
  if (transfer.status === 'pending')
    return word.errorCode ? release(books, transfer, 'rejected', word.errorCode) : settle(books, transfer);
  const agrees = word.errorCode ? transfer.errorCode !== null : transfer.status === 'settled';
  if (!agrees) contradict(books, word, transfer.status);
}

function endOffer(books: Books, offer: OfferRow, word: Inbound<'transferEnded'>): void {
  if (offer.status === 'pending' && offer.accountId)
    return word.errorCode ? dropOffer(books, offer) : creditOffer(books, offer, offer.accountId);
  if (offer.status !== (word.errorCode ? 'rejected' : 'settled')) contradict(books, word, offer.status);
}

function creditReturn(books: Books, sent: TransferRow, word: Inbound<'moneyReturned'>): void {
  const { endToEndId, amount } = word;
  const earlier = books.transfer('in', endToEndId);
  if (earlier?.amount === amount) return;
  if (earlier) return contradict(books, word, `returned ${earlier.amount}`);
  if (amount > sent.amount) return contradict(books, word, `settled ${sent.amount}`);

  const { method, reason, counterpartyName, counterpartyId, institution } = sent;
  const account = books.accounts.get(sent.accountId);
  const credit = addLine(
    books,
    account,
    {
      direction: 'in',
      method,
      endToEndId,
      overNetwork: true,
      amount,
      reason,
      counterpartyName,
      counterpartyId,
      institution,
    },
    { kind: 'return' },
  );
  books.post(credit.id, [account, amount], ['settlement', -amount]);
  announce(books, credit, 'returned');
}

/** The first word moves the money. The same word again does nothing, and another is recorded as a contradiction. */
export function applyWord(books: Books, word: FinalWord): 'applied' | 'too_early' {
  const sent = books.transfer('out', word.endToEndId);
  if (word.type === 'transferEnded') {
    if (sent) endTransfer(books, sent, word);
    else endOffer(books, books.offers.get(word.endToEndId), word);
  } else if (!sent) contradict(books, word, 'incoming');
  else if (sent.status === 'settled') creditReturn(books, sent, word);
  else {
    // It waits for the settlement, which for a transfer that has ended otherwise only an operator can enter.
    if (isFinal(sent)) contradict(books, word, sent.status);
    return 'too_early';
  }
  return 'applied';
}

async function tryWord(context: Context, word: FinalWord): Promise<boolean> {
  const needs = await needsOfReference(context.db, word.endToEndId);
  if (!needs) return word.type === 'transferEnded' && endAvailabilityTest(context, word);
  return (await enter(context, needs, (books) => applyWord(books, word))) === 'applied';
}

export async function hearFinalWord(context: Context, message: FinalWord): Promise<void> {
  if (await tryWord(context, message)) return;
  await context.db
    .insert(earlyCallbacks)
    .values({ id: timeOrderedId(), endToEndId: message.endToEndId, message, createdAt: context.clock.now() })
    .onConflictDoNothing();
}

export async function applyEarlyCallbacks(context: Context): Promise<void> {
  const { db } = context;
  const offered = db.select().from(offers).where(eq(offers.id, earlyCallbacks.endToEndId));
  const tested = db.select().from(availabilityTests).where(eq(availabilityTests.endToEndId, earlyCallbacks.endToEndId));
  const settled = db
    .select()
    .from(transfers)
    .where(and(eq(transfers.endToEndId, earlyCallbacks.endToEndId), sentOverNetwork, eq(transfers.status, 'settled')));
  const ready = await db
    .select()
    .from(earlyCallbacks)
    .where(or(exists(offered), exists(tested), exists(settled)))
    .orderBy(earlyCallbacks.createdAt, earlyCallbacks.id);
  for (const { id, message } of ready) {
    if (await tryWord(context, message)) await db.delete(earlyCallbacks).where(eq(earlyCallbacks.id, id));
  }
}
