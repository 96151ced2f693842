import { awaitsAnswer, MINUTE } from '@kinkeli/core';
import type { Context } from '../context';
import { someDue, workThrough } from '../database/claims';
import { SEND_TIMEOUT, type Outbound } from '../gateways/network';
import { messageIdAbout } from '../gateways/pi-spi/identifiers';
import { notHeldAfterRestore } from '../store/restores';
import { recalls, type RecallRow } from '../store/tables/recalls';
import { transactBatched } from '../store/transact';
import type { UnitOfWork } from '../store/unit-of-work';
import { after } from '../support/time';
import { recallsOf } from '../transfers/story';
import { changeExchange, isPayeeClosed, lapseIfDue, lapseTime, markRefused, noteMessage, rowsForRecall } from './rules';

export const SEND_AGAIN_AFTER = MINUTE;

/** What the network has yet to be told, if that is still worth telling. */
function messageFor(recall: RecallRow): Outbound<'recall' | 'refuseRecall'> | undefined {
  const { endToEndId, exchange, status, reason, refusal } = recall;
  if (!exchange?.unsent) return undefined;
  const { memberCode, participant, inReplyTo } = exchange;
  const messageId = messageIdAbout(inReplyTo ? 'recallRefusal' : 'recall', memberCode, endToEndId);
  const ids = { messageId, endToEndId, participant };
  if (inReplyTo)
    return refusal && status === 'refused' ? { type: 'refuseRecall', ...ids, inReplyTo, refusal } : undefined;
  return reason && awaitsAnswer(recall) ? { type: 'recall', ...ids, reason } : undefined;
}

function markSent(work: UnitOfWork, recall: RecallRow): void {
  changeExchange(work, recall, { unsent: false });
  work.recalls.change(recall, { dueAt: recall.status === 'open' ? lapseTime(recall) : null });
}

async function advance(context: Context, claimed: RecallRow): Promise<void> {
  const change = <Result>(decide: (work: UnitOfWork, recall: RecallRow) => Result) =>
    transactBatched(context, rowsForRecall(claimed), (work) => decide(work, work.recalls.get(claimed.id)));

  const message = await change((work, recall) => {
    if (awaitsAnswer(recall) && isPayeeClosed(work, recall) && recall === recallsOf(work, recall.endToEndId).at(-1))
      markRefused(work, recall, 'account_closed');
    lapseIfDue(work, recall);
    // What a return has made needless stays unsent, since a correction may take that return away.
    if (recall.status === 'returned') return void work.recalls.change(recall, { dueAt: null });
    const message = messageFor(recall);
    if (!message) return void markSent(work, recall);
    noteMessage(work, recall, message.messageId);
    work.recalls.change(recall, { dueAt: after(work.now, SEND_AGAIN_AFTER) });
    return message;
  });
  if (!message || (await context.network.send(message, SEND_TIMEOUT)) !== 'taken') return;

  await change((work, recall) => {
    // The report of its failure can overtake the acknowledgement, and so can another recall that wants the same answer.
    const failed = recall.exchange?.failedIds.includes(message.messageId);
    const outdated = message.type === 'refuseRecall' && message.inReplyTo !== recall.exchange?.inReplyTo;
    if (!failed && !outdated) markSent(work, recall);
  });
}

/** Sends each recall and refusal until the network has taken it, and lets the recalls lapse that nobody has answered. */
export const advanceRecalls = (context: Context): Promise<void> =>
  workThrough(
    context.stopping,
    () =>
      context.db
        .update(recalls)
        .set({ dueAt: after(context.clock.now(), SEND_AGAIN_AFTER) })
        .where(someDue(recalls.id, recalls.dueAt, context.clock.now(), notHeldAfterRestore))
        .returning(),
    (recall) => advance(context, recall),
  );

/** Sends what this process has just committed, without waiting for the worker. */
export const advanceSoon = (context: Context): void => context.tasks.run('advanceRecalls', advanceRecalls(context));
