import { maskIban } from '@kinkeli/core';
import type { Context } from '../context';
import type { Call, Handlers } from '../http/handlers';
import { customerOf } from '../identity/customers';
import { spendQuota } from '../identity/quotas';
import type { Books } from '../ledger/books';
import { enter } from '../ledger/ledger';
import { findRecipient } from '../recipients/directory';
import { storeLookup } from '../recipients/lookups';
import { isRefused, refuse } from '../support/refusal';
import { quote } from '../transfers/quotes';
import { presentRequest } from './present';
import { findRequest } from './reading';
import { markDeclined, needsOfRequest, whyNotOpen, whyNotPayable } from './rules';
import type { RequestRow } from './tables';

export const acceptRequest: Handlers['acceptRequest'] = async (context, { caller: { userId }, id, input }) => {
  const request = await findRequest(context, userId, id, 'received');
  if (!request) return refuse('NOT_FOUND');
  const refused = whyNotPayable(request, context.clock.now()) ?? (await spendQuota(context, 'lookupsPerUser', userId));
  if (refused) return refused;

  const { requesterHandle: handle, amount, reference, reason } = request;
  const { country } = await customerOf(context.db, userId);
  const requester = await findRecipient(context, country, handle, maskIban(handle.value));
  if (isRefused(requester)) return requester;

  const lookup = await storeLookup(context, userId, requester, {
    method: 'request',
    channel: '631',
    lockedAmount: amount,
    reference,
    requestId: id,
  });
  return quote(context, lookup, { fromAccountId: input.fromAccountId, amount, reason: reason ?? undefined });
};

/** Asking again for the state that it is already in succeeds, so a lost reply can be retried. */
async function close(
  context: Context,
  { caller: { userId }, id }: Call<'cancelRequest'>,
  status: 'declined' | 'cancelled',
  mark: (books: Books, request: RequestRow) => void,
) {
  const found = await findRequest(context, userId, id, status === 'declined' ? 'received' : 'sent');
  if (!found) return refuse('NOT_FOUND');
  return enter(context, needsOfRequest(found), (books) => {
    const request = books.requests.get(id);
    if (request.status !== status) {
      const refused = whyNotOpen(request, books.now);
      if (refused) return refused;
      mark(books, request);
    }
    return presentRequest(books.settings, request, userId);
  });
}

export const declineRequest: Handlers['declineRequest'] = (context, call) =>
  close(context, call, 'declined', markDeclined);

export const cancelRequest: Handlers['cancelRequest'] = (context, call) =>
  close(context, call, 'cancelled', (books, request) => books.requests.change(request, { status: 'cancelled' }));
