import type { Context } from '../context';
import type { Call, Handlers } from '../http/handlers';
import { spendQuota } from '../identity/quotas';
import { storeLookup } from '../recipients/lookups';
import type { RequestRow } from '../store/tables/requests';
import { transactBatched } from '../store/transact';
import type { UnitOfWork } from '../store/unit-of-work';
import { isRefused, refuse } from '../support/refusal';
import { dropPossiblePayment, whyNotOpen } from '../transfers/linked-requests';
import { quote } from '../transfers/quotes';
import { findPayable, paymentOf } from './paying';
import { presentDetails, presentRequest } from './present';
import { findRequest } from './reading';
import { markCancelled, markDeclined, rowsForRequest } from './rules';

export const acceptRequest: Handlers['acceptRequest'] = async (context, { caller: { userId }, id, input }) => {
  const request = (await spendQuota(context, 'quotesPerUser', userId)) ?? (await findPayable(context, userId, id));
  if (isRefused(request)) return request;
  const payment = await paymentOf(context, userId, request);
  if (isRefused(payment)) return payment;

  const lookup = await storeLookup(context, userId, payment.recipient, payment.terms);
  const quoted = await quote(context, lookup, {
    ...input,
    amount: request.amount,
    reason: request.reason ?? undefined,
  });
  return isRefused(quoted) ? quoted : { ...quoted, request: presentDetails(request) };
};

/** Idempotent: declining or cancelling twice succeeds, so a call whose reply was lost can be repeated. */
async function close(
  context: Context,
  { caller: { userId }, id }: Call<'cancelRequest'>,
  status: 'declined' | 'cancelled',
  mark: (work: UnitOfWork, request: RequestRow) => void,
) {
  const found = await findRequest(context, userId, id, status === 'declined' ? 'received' : 'sent');
  if (!found) return refuse('NOT_FOUND');
  return transactBatched(context, rowsForRequest(found), (work) => {
    const request = work.requests.get(id);
    if (request.status !== status) {
      const refused = whyNotOpen(request, work.now);
      if (refused) return refused;
      mark(work, request);
    }
    return presentRequest(work.settings, request, userId);
  });
}

export const declineRequest: Handlers['declineRequest'] = (context, call) =>
  close(context, call, 'declined', (work, request) => markDeclined(work, request, call.input?.reason ?? null));

export const cancelRequest: Handlers['cancelRequest'] = (context, call) =>
  close(context, call, 'cancelled', markCancelled);

/** Either answer can be repeated. The requester already knows of the money, so Yes notifies nobody. */
export const identifyPayment: Handlers['identifyPayment'] = async (context, { caller: { userId }, id, input }) => {
  const { transferId, paid } = input;
  const found = await findRequest(context, userId, id, 'sent');
  if (!found) return refuse('NOT_FOUND');
  return transactBatched(context, rowsForRequest(found), (work) => {
    const request = work.requests.get(id);
    if (!paid) dropPossiblePayment(work, request, transferId);
    else if (request.possiblePayments?.some((payment) => payment.transferId === transferId)) {
      const refused = whyNotOpen(request, work.now);
      if (refused) return refused;
      work.requests.change(request, { status: 'accepted', creditId: transferId, possiblePayments: null });
    }
    return presentRequest(work.settings, request, userId);
  });
};
