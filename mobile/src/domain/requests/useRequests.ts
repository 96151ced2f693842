import type { DeclineReason } from '@kinkeli/core';
import type { Account, PaymentRequest } from '@kinkeli/core/api';
import { useEffect, useState } from 'react';
import { shareText } from '../../services/shareText';
import { hasCode } from '../../shared/problem';
import { catchUpOnRequests } from '../accounts/refresh';
import { serverNow } from '../accounts/selectors';
import { useAccounts } from '../accounts/useAccounts';
import { quoteOrder, wantsPosition, type QuotedOrder } from '../payments/order';
import { useAppDispatch, useAppSelector, useServices } from '../store/hooks';
import { pagedListingOf, statusOf } from '../store/listing';
import { reads } from '../store/reads';
import { untilAnswered } from '../store/retry';
import { useTask } from '../store/useTask';

export const useOpenRequestCount = () => useAppSelector((state) => state.accounts.openRequests);

export function useRequests(direction: PaymentRequest['direction'], inFront: boolean) {
  const dispatch = useAppDispatch();
  const saved = useAppSelector((state) => state.savedLists[direction]);

  useEffect(() => {
    if (inFront) dispatch(catchUpOnRequests());
  }, [dispatch, inFront]);

  return pagedListingOf(reads.useRequestsInfiniteQuery(direction), saved);
}

export function useRequest(id: string) {
  const read = reads.useRequestQuery(id);
  return { ...statusOf(read), request: read.currentData };
}

type Answer = 'accept' | 'decline' | 'cancel' | 'block' | 'yes' | 'no';

export function useRequestAnswer(listed: PaymentRequest, onQuoted: (quoted: QuotedOrder) => void) {
  const dispatch = useAppDispatch();
  const { api, device } = useServices();
  const { accounts, paying } = useAccounts();
  const { run, busy, problem } = useTask();
  const [answer, setAnswer] = useState<Answer>();
  const [answered, setAnswered] = useState<Record<'to' | 'reply', PaymentRequest>>();
  const [offeringLocation, setOfferingLocation] = useState(false);
  // An answer's reply stands until the list has been read again.
  const request = answered && (answered.to === listed || answered.reply.status !== 'pending') ? answered.reply : listed;
  const { id, status, beingPaid, expiresAt, details } = request;
  const overdue = useAppSelector((state) => serverNow(state).toISOString() >= expiresAt);

  function give<Result>(given: Answer, call: () => Promise<Result>, then: (result: Result) => void) {
    run(() => {
      setAnswer(given);
      return call();
    }, then);
  }

  /** Only the server knows the fee, and so which account can pay. */
  async function quote([from, ...others]: Account[], unlocated: boolean): Promise<QuotedOrder> {
    try {
      return await quoteOrder(api, { requestId: id, fromAccountId: from?.id ?? '', unlocated });
    } catch (error) {
      if (hasCode(error, 'INSUFFICIENT_FUNDS') && others.length > 0) return quote(others, unlocated);
      dispatch(catchUpOnRequests());
      throw error;
    }
  }

  // If none can pay, the server's refusal says why.
  const candidates = paying.length > 0 ? paying : accounts;

  async function quoteIfLocated(): Promise<QuotedOrder | null> {
    return wantsPosition(details) && !(await device.location.coarsePosition()) ? null : quote(candidates, false);
  }

  const change = (how: Answer, call: () => Promise<PaymentRequest>) =>
    give(
      how,
      () => untilAnswered(call).finally(() => dispatch(catchUpOnRequests())),
      (reply) => setAnswered({ to: listed, reply }),
    );

  return {
    request,
    status: status === 'pending' && overdue && !beingPaid ? 'expired' : status,
    answering: busy ? answer : undefined,
    problem,
    /** Cash back is never paid as a plain order. */
    payable: !(details?.cashBack && details.plainOrder),
    accept: () => give('accept', quoteIfLocated, (quoted) => (quoted ? onQuoted(quoted) : setOfferingLocation(true))),
    locationOffer: offeringLocation && {
      cashBack: !!details?.cashBack,
      onClose: () => setOfferingLocation(false),
      onContinue(located: boolean) {
        setOfferingLocation(false);
        give('accept', () => quote(candidates, !located), onQuoted);
      },
    },
    decline: (reason: DeclineReason) => change('decline', () => api.requests.decline(id, reason)),
    cancel: () => change('cancel', () => api.requests.cancel(id)),
    block: (onBlocked: () => void) =>
      change('block', async () => {
        const reply = await api.requests.block(id);
        onBlocked();
        return reply;
      }),
    identifyPayment: (transferId: string, paid: boolean) =>
      change(paid ? 'yes' : 'no', () => api.requests.identifyPayment(id, { transferId, paid })),
    share: (message: string, onCopied: () => void) => run(() => shareText(device, message, onCopied)),
  };
}

export type RequestAnswer = ReturnType<typeof useRequestAnswer>;
