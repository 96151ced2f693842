import { maskIban } from '@kinkeli/core';
import type { Context } from '../context';
import { PLAIN_ORDER } from '../gateways/network';
import { readParticipants } from '../membership/participants';
import { foreignRecipient } from '../recipients/directory';
import { refuseWhileHeld } from '../store/restores';
import type { Terms } from '../store/tables/recipients';
import type { RequestRow } from '../store/tables/requests';
import type { Order } from '../store/tables/transfers';
import { isRefused, refuse, type Outcome } from '../support/refusal';
import { whyNotPayable } from '../transfers/linked-requests';
import { lookUpRequester } from '../transfers/plain-orders';
import { findRequest } from './reading';
import { asItCame } from './rules';

type Payment = Pick<Order, 'recipient' | 'terms'>;

export async function findPayable(context: Context, userId: string, id: string): Promise<Outcome<RequestRow>> {
  const request = await findRequest(context, userId, id, 'received');
  if (!request) return refuse('NOT_FOUND');
  const held = request.messageId ? await refuseWhileHeld(context.db) : null;
  return whyNotPayable(request, context.clock.now()) ?? held ?? request;
}

/** A request from the network is paid under its own id and channel while it can be, and then as a plain order. */
export async function paymentOf(context: Context, userId: string, request: RequestRow): Promise<Outcome<Payment>> {
  const { id, endToEndId, amount, messageId, received, requester, requesterHandle: handle, attempts } = request;
  const underOwnId = received && requester && endToEndId;
  const recipient = underOwnId
    ? foreignRecipient(await readParticipants(context), requester, {
        endToEndId,
        handle,
        shownAs: maskIban(handle.value),
      })
    : await lookUpRequester(context, userId, request);
  if (isRefused(recipient)) return recipient;

  const terms: Terms = {
    method: 'request',
    channel: underOwnId ? received.channel : PLAIN_ORDER,
    lockedAmount: amount,
    requestId: id,
    ...(messageId && { request: asItCame(request), earlierAttempts: attempts }),
  };
  return { recipient, terms };
}
