import { amountReturned, awaitsAnswer, hasSettled, RECALLS_PER_PAYMENT } from '@kinkeli/core';
import { and, eq } from 'drizzle-orm';
import { memberCodeOf } from '../accounts/holders';
import type { Context } from '../context';
import { originOf } from '../gateways/messages/membership';
import type { RecallRefusal } from '../gateways/messages/recalls';
import type { Payer } from '../gateways/messages/settlement';
import type { Inbound } from '../gateways/network';
import { accountKeyOf } from '../recipients/directory';
import { notices } from '../store/tables/notices';
import { recalls, type RecallRow } from '../store/tables/recalls';
import { incomingTransfers, type TransferRow } from '../store/tables/transfers';
import { transactBatched } from '../store/transact';
import type { UnitOfWork } from '../store/unit-of-work';
import { awaitAll } from '../support/await-all';
import { groupBy } from '../support/group-by';
import { after } from '../support/time';
import { findIncoming } from '../transfers/incoming';
import { recallsOf } from '../transfers/story';
import { advanceSoon, SEND_AGAIN_AFTER } from './due';
import {
  addRecall,
  changeExchange,
  hasMessage,
  isPayeeClosed,
  lapseIfDue,
  markRefused,
  noteMessage,
  rowsForRecall,
  tell,
  type Parties,
} from './rules';

/** A message that fails this often is at fault itself, and is left to the operator. */
const MAX_FAILURES = 4;

type Received = Inbound<'recallReceived'>;

function banksOwnAnswer(work: UnitOfWork, payment: TransferRow, parties: Parties): RecallRefusal | undefined {
  if (amountReturned(payment.story ?? {}) > 0) return 'already_returned';
  return isPayeeClosed(work, parties) ? 'account_closed' : undefined;
}

/** Whether a message with a new id is to be taken as the latest recall once more. An institution may retry that way. */
function repeats(latest: RecallRow, all: RecallRow[], answer: RecallRefusal | undefined): boolean {
  if (answer) return latest.status === 'refused' && latest.refusal === answer;
  return latest.status === 'open' || all.filter(({ unseen }) => !unseen).length >= RECALLS_PER_PAYMENT;
}

function receive(work: UnitOfWork, payment: TransferRow, parties: Parties, payer: Payer, message: Received): void {
  const { endToEndId, messageId, reason } = message;
  const all = recallsOf(work, endToEndId);
  const latest = all.at(-1);
  const known = all.find((recall) => hasMessage(recall, messageId));
  const answer = banksOwnAnswer(work, payment, parties);
  lapseIfDue(work, latest);

  // To answer an earlier recall again could be taken for the answer to the latest.
  if (known && known !== latest) return;
  if (latest && (known || repeats(latest, all, answer))) {
    noteMessage(work, latest, messageId);
    return changeExchange(work, latest, { inReplyTo: messageId, unsent: latest.status === 'refused' });
  }

  const exchange = {
    memberCode: memberCodeOf(work.settings, { account: work.accounts.get(payment.accountId) }),
    participant: message.participant ?? (payer.participant || originOf(endToEndId)),
    messageIds: [messageId],
    failedIds: [],
    inReplyTo: messageId,
    unsent: false,
  };
  const recall = addRecall(work, payment, {
    ...parties,
    reason,
    exchange,
    payerKey: accountKeyOf(payer),
    unseen: !!answer,
  });
  if (answer) markRefused(work, recall, answer);
  // A return that is on its way will answer it. If that fails, the payee is told so, and finds the recall on Home.
  else if (!payment.story?.returns) tell(work, recall, 'recall_received');
}

/** False if the bank has credited no such transfer, or not yet. */
export async function recallReceived(context: Context, message: Received): Promise<boolean> {
  const { endToEndId } = message;
  const incoming = await findIncoming(context.db, endToEndId);
  if (incoming?.status !== 'settled') return false;
  const parties = { endToEndId, payerUserId: null, payeeUserId: incoming.userId, payeeAccountId: incoming.accountId };
  const matched = await transactBatched(context, rowsForRecall(parties), (work) => {
    const payment = work.transfer('in', endToEndId);
    if (!payment || !hasSettled(payment)) return false;
    receive(work, payment, parties, incoming.message.payer, message);
    return true;
  });
  advanceSoon(context);
  return matched;
}

/** A recall that overtook its transfer's final status was kept as a notice. */
export async function applyEarlyRecalls(context: Context): Promise<void> {
  const { db, network } = context;
  const kept = await db
    .select({ id: notices.id, reference: notices.reference, path: notices.path, body: notices.body })
    .from(notices)
    .innerJoin(incomingTransfers, eq(incomingTransfers.id, notices.reference))
    .where(and(eq(notices.kind, 'recall'), eq(incomingTransfers.status, 'settled')))
    .orderBy(notices.receivedAt);

  async function applyInOrder(ofOnePayment: typeof kept): Promise<void> {
    for (const { id, path, body } of ofOnePayment) {
      const message = body && network.read(path, JSON.parse(body));
      if (message && message.type === 'recallReceived' && (await recallReceived(context, message)))
        await db.delete(notices).where(eq(notices.id, id));
    }
  }
  await awaitAll(Array.from(groupBy(kept, ({ reference }) => reference).values(), applyInOrder));
}

/** Decides under the locks of a payment's recalls. Undefined if it has none. */
async function withRecalls<Result>(
  context: Context,
  endToEndId: string,
  decide: (work: UnitOfWork, all: RecallRow[]) => Result,
): Promise<Result | undefined> {
  const [any] = await context.db.select().from(recalls).where(eq(recalls.endToEndId, endToEndId)).limit(1);
  return any && transactBatched(context, rowsForRecall(any), (work) => decide(work, recallsOf(work, endToEndId)));
}

/** False if no customer has recalled that payment from another institution. */
export async function recallRefused(context: Context, message: Inbound<'recallRefused'>): Promise<boolean> {
  const { endToEndId, messageId, inReplyTo, refusal } = message;
  const matched = await withRecalls(context, endToEndId, (work, all) => {
    const latest = all.at(-1);
    if (!latest?.exchange || !latest.payerUserId) return false;
    if (all.some((recall) => hasMessage(recall, messageId))) return true;

    // A late answer to one that lapsed answers those made since. One that was answered already does not.
    const named = all.findIndex((recall) => hasMessage(recall, inReplyTo));
    if (all.slice(named).every(awaitsAnswer)) markRefused(work, latest, refusal);
    if (messageId) noteMessage(work, latest, messageId);
    return true;
  });
  return matched ?? false;
}

export const recallMessageFailed = (context: Context, { endToEndId, messageId }: Inbound<'recallMessageFailed'>) =>
  withRecalls(context, endToEndId, (work, all) => {
    const recall = all.find((one) => hasMessage(one, messageId));
    if (!recall?.exchange || recall.exchange.failedIds.includes(messageId)) return;
    const failedIds = [...recall.exchange.failedIds, messageId];
    changeExchange(work, recall, { failedIds, unsent: failedIds.length < MAX_FAILURES });
    work.recalls.change(recall, { dueAt: after(work.now, SEND_AGAIN_AFTER) });
  });
