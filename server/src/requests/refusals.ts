import { DEFAULT_DECLINE_REASON, MINUTE } from '@kinkeli/core';
import { and, eq, lte } from 'drizzle-orm';
import { memberCode } from '../accounts/member-codes';
import type { Context } from '../context';
import { someDue, workThrough } from '../database/claims';
import { SEND_TIMEOUT } from '../gateways/network';
import { customerOf } from '../identity/customers';
import { reachedNoCustomer, requests, type RequestRow } from '../store/tables/requests';
import { after } from '../support/time';
import { asItCame } from './rules';

async function sendRefusal({ db, settings, network }: Context, request: RequestRow): Promise<void> {
  const { id, payerUserId, messageId, endToEndId, received, refusalReason } = request;
  if (!messageId || !endToEndId) throw new Error('A refusal is due for a request that is not from the network');
  const from =
    received?.memberCode ?? memberCode(settings, payerUserId ? (await customerOf(db, payerUserId)).country : undefined);
  const reason = refusalReason ?? DEFAULT_DECLINE_REASON;
  const delivery = await network.send(
    { type: 'refuseRequest', from, inReplyTo: messageId, endToEndId, request: asItCame(request), reason },
    SEND_TIMEOUT,
  );
  if (delivery === 'taken' || delivery === 'unsendable')
    await db.update(requests).set({ refusalDueAt: null }).where(eq(requests.id, id));
}

/** Tells the network of each request that a customer or the bank refused, until it has taken the refusal. */
export async function sendRefusals(context: Context): Promise<void> {
  const { db, clock, stopping } = context;
  await db.delete(requests).where(and(reachedNoCustomer(requests), lte(requests.expiresAt, clock.now())));
  await workThrough(
    stopping,
    () =>
      db
        .update(requests)
        .set({ refusalDueAt: after(clock.now(), MINUTE) })
        .where(someDue(requests.id, requests.refusalDueAt, clock.now()))
        .returning(),
    (request) => sendRefusal(context, request),
  );
}
