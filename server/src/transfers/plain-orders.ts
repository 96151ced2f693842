import { maskIban } from '@kinkeli/core';
import { eq } from 'drizzle-orm';
import type { Context } from '../context';
import { PLAIN_ORDER, type ForeignParty } from '../gateways/network';
import { customerOf } from '../identity/customers';
import { spendQuota } from '../identity/quotas';
import { accountKeyOf, findRecipient } from '../recipients/directory';
import type { Recipient } from '../store/tables/recipients';
import { requests, type RequestRow } from '../store/tables/requests';
import type { Order } from '../store/tables/transfers';
import { isRefused, refuse, type Outcome } from '../support/refusal';
import { whyNotPayable } from './linked-requests';

/** A wallet may have both an IBAN and a number, and a message may give either. */
export const accountKeysOf = ({ participant, account, details }: ForeignParty): string[] =>
  [...new Set([account, details.otherClient ?? account])].map((one) => accountKeyOf({ participant, account: one }));

/** Refuses if the requester's alias has moved to another account, since the payer never agreed to pay that one. */
export async function lookUpRequester(
  context: Context,
  userId: string,
  request: RequestRow,
): Promise<Outcome<Recipient>> {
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

/**
 * What a quoted order becomes when it is submitted with no position. A request's own channel demands one, so its
 * payment turns into a plain order, which needs a lookup of its own.
 */
export async function withoutPosition(context: Context, order: Order): Promise<Outcome<Order>> {
  const { userId, terms } = order;
  if (!terms.requestId || !terms.request || terms.channel === PLAIN_ORDER) return order;
  const [request] = await context.db.select().from(requests).where(eq(requests.id, terms.requestId));
  if (!request) return refuse('NOT_FOUND');
  const recipient = whyNotPayable(request, context.clock.now()) ?? (await lookUpRequester(context, userId, request));
  return isRefused(recipient) ? recipient : { ...order, recipient, terms: { ...terms, channel: PLAIN_ORDER } };
}
