import { HOUR, SECOND } from '@kinkeli/core';
import { eq } from 'drizzle-orm';
import type { Context } from '../../context';
import { someDue, workThrough } from '../../database/claims';
import { SEND_TIMEOUT, type OutboundMessage } from '../../gateways/network';
import { aliasClaims, type ClaimRow } from '../../store/tables/aliases';
import { after } from '../../support/time';
import { changeClaim, type Parties } from './endings';
import { withParties } from './parties';
import { endTime, stopTime } from './terms';

const FIRST_RETRY = 30 * SECOND;
const LONGEST_RETRY = 6 * HOUR;

function messageFor(claim: ClaimRow, { claimant }: Parties): OutboundMessage | null {
  const { direction, status, value: alias, networkId: id, endedAt: at, tries } = claim;
  if (!id) return status === 'requested' && claimant ? { type: 'claimAlias', alias } : null;
  if (!at) return direction === 'outgoing' ? { type: 'readClaim', id } : null;
  const answered = status === 'kept' || status === 'conceded' || status === 'lapsed';
  // The network refuses a second answer, so every other try reads whether the first one arrived.
  return answered && tries % 2 === 0 ? { type: 'answerClaim', id, answer: status, at } : { type: 'readClaim', id };
}

const nextDeadline = (claim: ClaimRow, now: Date): Date => (now < stopTime(claim) ? stopTime(claim) : endTime(claim));

async function pursue(context: Context, { id, value }: ClaimRow): Promise<void> {
  const message = await withParties(context, { value }, async ({ now }, tx, parties) => {
    const [claim] = await tx.select().from(aliasClaims).where(eq(aliasClaims.id, id));
    if (!claim?.dueAt) return null;
    const next = messageFor(claim, parties);
    const retryAt = after(now, Math.min(FIRST_RETRY * 2 ** claim.tries, LONGEST_RETRY));
    await changeClaim(
      tx,
      claim,
      next ? { tries: claim.tries + 1, dueAt: retryAt } : { dueAt: nextDeadline(claim, now) },
    );
    return next;
  });
  if (message) await context.network.send(message, SEND_TIMEOUT);
}

/** Applies each claim's deadlines, and tells or asks the network until it has confirmed the claim's end. */
export const pursueClaims = (context: Context): Promise<void> =>
  workThrough(
    context.stopping,
    () =>
      context.db
        .update(aliasClaims)
        .set({ dueAt: after(context.clock.now(), FIRST_RETRY) })
        .where(someDue(aliasClaims.id, aliasClaims.dueAt, context.clock.now()))
        .returning(),
    (claim) => pursue(context, claim),
  );
