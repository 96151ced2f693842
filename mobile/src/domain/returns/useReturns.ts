import { checkRecallable, checkReturnable, isAskedBack, type RecallReason } from '@kinkeli/core';
import type { Transfer } from '@kinkeli/core/api';
import { useState } from 'react';
import { shallowEqual } from 'react-redux';
import { ignore, isRefusal } from '../../shared/problem';
import { readTransfer } from '../accounts/refresh';
import { serverNow } from '../accounts/selectors';
import { transferRead } from '../accounts/slice';
import { transfersWith } from '../accounts/transfers';
import { quoteOrder, type QuotedOrder } from '../payments/order';
import { isInDoubt } from '../payments/slice';
import { useAppDispatch, useAppSelector, useServices } from '../store/hooks';
import { untilAnswered } from '../store/retry';
import type { State } from '../store/state';
import { useKeyedCall } from '../store/useKeyedCall';
import { useTask } from '../store/useTask';

/** Its return was submitted, and the server has yet to say what became of that. */
const mayBeReturning = ({ payments }: State, { id }: Transfer) =>
  Object.values(payments.byKey).some((payment) => payment.returnOf === id && isInDoubt(payment));

/** What the user can do about a payment now: ask for it back, answer its payer, or return it unasked. */
function offerFor(state: State, payment: Transfer): 'recall' | 'answer' | 'return' | null {
  const now = serverNow(state);
  const account = state.accounts.items.find(({ id }) => id === payment.fromAccountId);
  if (account?.status === 'closed' || mayBeReturning(state, payment)) return null;
  if (!checkRecallable(payment, now)) return 'recall';
  if (isAskedBack(payment, now)) return 'answer';
  return checkReturnable(payment, now) ? null : 'return';
}

export const useOffer = (payment: Transfer) => useAppSelector((state) => offerFor(state, payment));

export const useAskedBack = (): Transfer[] =>
  useAppSelector((state) => {
    const { entities, recalledIds = [] } = state.transfers;
    return transfersWith(entities, recalledIds).filter((payment) => offerFor(state, payment) === 'answer');
  }, shallowEqual);

/** A refusal may mean that the payment has changed, on another device or at the other end. */
function useCallAbout({ id }: Transfer) {
  const dispatch = useAppDispatch();
  const { run, busy, problem } = useTask();
  function readAgainIfRefused(error: unknown): never {
    if (isRefusal(error)) dispatch(readTransfer(id)).catch(ignore);
    throw error;
  }
  const call = <Result>(work: () => Promise<Result>, then: (result: Result) => void) =>
    run(() => work().catch(readAgainIfRefused), then);
  return { call, busy, problem };
}

export function useRecall(payment: Transfer, onAsked: () => void) {
  const dispatch = useAppDispatch();
  const { api } = useServices();
  const { call, ...task } = useCallAbout(payment);
  const callOnce = useKeyedCall();
  const [reason, setReason] = useState<RecallReason>();

  function ask() {
    if (!reason) return;
    const recall = (key: string) => api.transfers.recall(key, payment.id, { reason });
    call(async () => dispatch(transferRead(await callOnce(reason, recall))), onAsked);
  }
  return { ...task, reason, setReason, ask };
}

export function useReturnOrKeep(payment: Transfer, onQuoted: (quoted: QuotedOrder) => void, onKept: () => void) {
  const dispatch = useAppDispatch();
  const { api } = useServices();
  const { call, busy, problem } = useCallAbout(payment);
  const [choice, setChoice] = useState<'return' | 'keep'>();

  function quote() {
    setChoice('return');
    return quoteOrder(api, { returnOf: payment.id });
  }
  async function refuse() {
    setChoice('keep');
    dispatch(transferRead(await untilAnswered(() => api.transfers.refuseRecall(payment.id))));
  }
  return {
    problem,
    doing: busy ? choice : undefined,
    giveBack: () => call(quote, onQuoted),
    keep: () => call(refuse, onKept),
  };
}
