import { checkBounds, DAY, MINUTE, REQUEST_EXPIRY_DAYS } from '@kinkeli/core';
import { and, eq, isNotNull, isNull, sql } from 'drizzle-orm';
import { v7 as timeOrderedId } from 'uuid';
import { findHolderOfIban } from '../accounts/holders';
import { answeringCode, memberCode } from '../accounts/participants';
import type { Context } from '../context';
import { someDue, workThrough } from '../database/claims';
import { SEND_TIMEOUT, type Inbound } from '../gateways/network';
import { customerOf } from '../identity/customers';
import { transact } from '../ledger/ledger';
import { institutionName, readParticipants } from '../membership/participants';
import { findInBank } from '../recipients/directory';
import { after } from '../support/time';
import { markDeclined, needsOfRequest, openRequest, tellRequester, whyNotOpen } from './rules';
import { requests } from './tables';

/** Someone at another institution asks a customer for money. */
export async function paymentRequested(context: Context, message: Inbound<'paymentRequested'>): Promise<void> {
  const { db, settings, network, tasks } = context;
  const { messageId, endToEndId, reference, amount, reason, requester, payerIban, payerAlias } = message;
  const holder =
    (await findHolderOfIban(db, payerIban)) ??
    (await findInBank(db, { type: payerAlias.startsWith('+') ? 'phone' : 'address', value: payerAlias }));

  // A customer who has never signed in would never see it.
  if (!holder?.user.pinHash || checkBounds(amount, settings.limits)) {
    const refusal = { from: answeringCode(settings, payerIban), inReplyTo: messageId, endToEndId, reference };
    return tasks.run(
      'refuseRequest',
      network.send({ type: 'refuseRequest', cause: 'undeliverable', ...refusal }, SEND_TIMEOUT),
    );
  }

  const participants = await readParticipants(context);
  await transact(context, { users: [holder.user.id] }, async (books, tx) => {
    if (await tx.$count(requests, eq(requests.endToEndId, endToEndId))) return;
    openRequest(books, {
      id: timeOrderedId(),
      endToEndId,
      reference,
      amount,
      reason,
      institution: institutionName(participants, requester.participant),
      requesterId: null,
      requesterName: requester.name,
      requesterHandle: { type: 'address', value: requester.alias },
      toAccountId: null,
      payerUserId: holder.user.id,
      payerName: holder.user.name,
      payerAlias,
      payerKey: null,
      delivered: true,
      shareToken: null,
      messageId,
      expiresAt: message.expiresAt ?? after(books.now, REQUEST_EXPIRY_DAYS.usual * DAY),
    });
  });
}

/** The payer declined a customer's request, or their institution cannot take it to them. */
export async function requestRefused(
  context: Context,
  { endToEndId, cause }: Inbound<'requestRefused'>,
): Promise<void> {
  const sentOut = and(
    eq(requests.endToEndId, endToEndId),
    isNotNull(requests.requesterId),
    isNull(requests.payerUserId),
  );
  const [found] = await context.db.select().from(requests).where(sentOut);
  if (!found) return;

  await transact(context, needsOfRequest(found), async (books, tx) => {
    const request = books.requests.get(found.id);
    if (whyNotOpen(request, books.now)) return;
    if (cause === 'declined') return markDeclined(books, request);
    const { rowCount } = await tx
      .update(requests)
      .set({ delivered: false })
      .where(and(sentOut, sql`${requests.delivered} is not false`));
    if (rowCount) tellRequester(books, request, 'request_declined', 'failed');
  });
}

/** Tells the network of the requests that customers declined, until it has taken each refusal. */
export const sendRefusals = ({ db, clock, settings, network, stopping }: Context): Promise<void> =>
  workThrough(
    stopping,
    () =>
      db
        .update(requests)
        .set({ refusalDueAt: after(clock.now(), MINUTE) })
        .where(someDue(requests.id, requests.refusalDueAt, clock.now()))
        .returning(),
    async ({ id, payerUserId, messageId, endToEndId, reference }) => {
      if (!payerUserId || !messageId || !endToEndId)
        throw new Error('A refusal is due for a request that is not from the network');
      const from = memberCode(settings, (await customerOf(db, payerUserId)).country);
      const delivery = await network.send(
        { type: 'refuseRequest', from, inReplyTo: messageId, endToEndId, reference, cause: 'declined' },
        SEND_TIMEOUT,
      );
      if (delivery === 'taken' || delivery === 'unsendable')
        await db.update(requests).set({ refusalDueAt: null }).where(eq(requests.id, id));
    },
  );
