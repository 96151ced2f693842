import { and, eq, exists, isNull, or, sql } from 'drizzle-orm';
import { v7 as timeOrderedId } from 'uuid';
import type { Context } from '../context';
import type { Database } from '../database/connect';
import { batchedReadById } from '../database/statements';
import { endAvailabilityTest } from '../membership/availability';
import type { Needs } from '../store/load';
import { availabilityTests } from '../store/tables/membership';
import {
  earlyCallbacks,
  offers,
  returns,
  transfers,
  type FinalWord,
  type OfferRow,
  type TransferRow,
} from '../store/tables/transfers';
import { enter } from '../store/transact';
import type { Books } from '../store/unit-of-work';
import { needsOfTransfer, release, settle } from './conclude';
import { creditOffer, dropOffer, needsOfOffer } from './incoming';
import { endReturn, needsOfReturn } from './returns';
import { findSent, sentOverNetwork } from './sent';

const readOffer = batchedReadById(offers);

/** What to lock for a word about a network transfer in either direction. Undefined if there is no such transfer. */
export async function needsOfReference(db: Database, endToEndId: string, about?: string): Promise<Needs | undefined> {
  const sent = await findSent(db, endToEndId);
  const offer = sent ? undefined : await readOffer(db, endToEndId);
  const needs = sent ? needsOfTransfer(sent) : offer && needsOfOffer(offer);
  const mayBeReturn = needs && about && about !== offer?.message.messageId;
  return mayBeReturn ? { ...needs, ...needsOfReturn(about, endToEndId) } : needs;
}

export const claimOf = (word: FinalWord) => (word.errorCode ? 'rejected' : 'settled');

function endTransfer(books: Books, transfer: TransferRow, word: FinalWord): void {
  if (transfer.status === 'pending')
    return word.errorCode ? release(books, transfer, 'rejected', word.errorCode) : settle(books, transfer);
  const agrees = word.errorCode ? transfer.errorCode !== null : transfer.status === 'settled';
  if (!agrees) books.contradict(word.endToEndId, transfer.status, claimOf(word));
}

function endOffer(books: Books, offer: OfferRow, word: FinalWord): void {
  if (word.about && offer.refusedIds?.includes(word.about)) {
    if (!word.errorCode) books.contradict(offer.id, `refused ${word.about}`, 'settled');
    return;
  }
  if (offer.status === 'pending' && offer.accountId)
    return word.errorCode ? dropOffer(books, offer) : creditOffer(books, offer, offer.accountId);
  if (offer.status !== claimOf(word)) books.contradict(offer.id, offer.status, claimOf(word));
}

/** The first word moves the money. The same word again does nothing, and another is recorded as a contradiction. */
export function applyWord(books: Books, word: FinalWord): 'applied' | 'too_early' {
  const { endToEndId, about } = word;
  const sent = books.transfer('out', endToEndId);
  // Of a transfer that the bank sent, the only message that it receives is a return.
  if (about && (sent || books.returns.find(about)?.endToEndId === endToEndId)) {
    const returned = books.returns.find(about);
    return returned?.endToEndId === endToEndId ? endReturn(books, returned, claimOf(word)) : 'too_early';
  }
  if (sent) endTransfer(books, sent, word);
  else endOffer(books, books.offers.get(endToEndId), word);
  return 'applied';
}

async function tryWord(context: Context, word: FinalWord): Promise<boolean> {
  const needs = await needsOfReference(context.db, word.endToEndId, word.about);
  if (!needs) return endAvailabilityTest(context, word);
  return (await enter(context, needs, (books) => applyWord(books, word))) === 'applied';
}

/** False if it cannot be applied yet, and is stored. */
export async function hearFinalWord(context: Context, message: FinalWord): Promise<boolean> {
  if (await tryWord(context, message)) return true;
  await context.db
    .insert(earlyCallbacks)
    .values({ id: timeOrderedId(), endToEndId: message.endToEndId, message, createdAt: context.clock.now() })
    .onConflictDoNothing();
  return false;
}

export async function applyEarlyCallbacks(context: Context): Promise<void> {
  const { db } = context;
  const offered = db.select().from(offers).where(eq(offers.id, earlyCallbacks.endToEndId));
  const tested = db.select().from(availabilityTests).where(eq(availabilityTests.endToEndId, earlyCallbacks.endToEndId));
  const settled = db
    .select()
    .from(transfers)
    .where(and(eq(transfers.endToEndId, earlyCallbacks.endToEndId), sentOverNetwork, eq(transfers.status, 'settled')));
  const about = sql`${earlyCallbacks.message} ->> 'about'`;
  const returned = db.select().from(returns).where(eq(returns.id, about));
  const ready = await db
    .select()
    .from(earlyCallbacks)
    .where(or(exists(offered), exists(tested), and(exists(settled), or(isNull(about), exists(returned)))))
    .orderBy(earlyCallbacks.createdAt, earlyCallbacks.id);
  for (const { id, message } of ready) {
    if (await tryWord(context, message)) await db.delete(earlyCallbacks).where(eq(earlyCallbacks.id, id));
  }
}
