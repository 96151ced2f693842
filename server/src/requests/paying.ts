import { maskIban } from '@kinkeli/core';
import type { Context } from '../context';
import { PLAIN_ORDER, type ForeignParty } from '../gateways/network';
import { customerOf } from '../identity/customers';
import { spendQuota } from '../identity/quotas';
import { readParticipants } from '../membership/participants';
import { accountKeyOf, findRecipient, foreignRecipient } from '../recipients/directory';
import type { Recipient, Terms } from '../recipients/recipient';
import { isRefused, refuse, type Outcome } from '../support/refusal';
import type { Order } from '../transfers/tables';
import { findRequest } from './reading';
import { asItCame, whyNotPayable } from './rules';
import type { RequestRow } from './tables';

type Payment = Pick<Order, 'recipient' | 'terms'>;

/** A wallet may have both an IBAN and a number, and a message may give either. */
export const accountKeysOf = ({ participant, account, details }: ForeignParty): string[] =>
  [...new Set([account, details.otherClient ?? account])].map((one) => accountKeyOf({ participant, account: one }));

export async function findPayable(context: Context, userId: string, id: string): Promise<Outcome<RequestRow>> {
  const request = await findRequest(context, userId, id, 'received');
  return request ? (whyNotPayable(request, context.clock.now()) ?? request) : refuse('NOT_FOUND');
}

/** The requester's alias may since have moved to another account, which the payer never agreed to pay. */
async function lookUpRequester(context: Context, userId: string, request: RequestRow): Promise<Outcome<Recipient>> {
  const { requesterHandle: handle, received, requester } = request;
  // A plain order has no breakdown, so the shop would keep the cash back as part of a price.
  if (received?.request.breakdown?.cashBack) return refuse(requester ? 'LOCATION_REQUIRED' : 'REQUEST_NOT_PAYABLE');

  const { country } = await customerOf(context.db, userId);
  const found =
    (await spendQuota(context, 'lookupsPerUser', userId)) ??
    (await findRecipient(context, country, handle, maskIban(handle.value)));
  if (isRefused(found)) return found.body.errorCode === 'ALIAS_NOT_FOUND' ? refuse('REQUEST_NOT_PAYABLE') : found;
  if (!received) return found;

  const keys = found.route.via === 'network' ? accountKeysOf(found.route.party) : [];
  return keys.some((key) => received.accountKeys.includes(key)) ? found : refuse('REQUEST_NOT_PAYABLE');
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

/**
 * What a quoted order becomes when it is submitted with no position. A request's own channel demands one, so its
 * payment turns into a plain order, which needs a lookup of its own.
 */
export async function withoutPosition(context: Context, order: Order): Promise<Outcome<Order>> {
  const { userId, terms } = order;
  if (!terms.requestId || !terms.request || terms.channel === PLAIN_ORDER) return order;
  const request = await findPayable(context, userId, terms.requestId);
  const recipient = isRefused(request) ? request : await lookUpRequester(context, userId, request);
  return isRefused(recipient) ? recipient : { ...order, recipient, terms: { ...terms, channel: PLAIN_ORDER } };
}
