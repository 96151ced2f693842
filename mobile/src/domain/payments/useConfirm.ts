import type { ScheduledPayment } from '@kinkeli/core/api';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Signer } from '../../services/signer';
import { hasCode, isRefusal } from '../../shared/problem';
import { accountSelected } from '../accounts/slice';
import { useAuthoriser } from '../session/useAuthoriser';
import { useAppDispatch, useServices } from '../store/hooks';
import { useKeyedCall } from '../store/useKeyedCall';
import { draftOf, hasLapsed, purposeOf, quoteOrder, wantsPosition, type QuotedOrder } from './order';
import { pay } from './pay';

export type Confirmation = { paymentKey: string } | { schedule: ScheduledPayment } | { mayBeScheduled: true };

export function useConfirm(first: QuotedOrder, onConfirmed: (confirmation: Confirmation) => void) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { api, device } = useServices();
  const { authorise, run, busy, problem, prompt } = useAuthoriser();
  const callOnce = useKeyedCall();
  const [{ order, quote }, setQuoted] = useState(first);
  const [interruption, setInterruption] = useState<'renewed' | 'positionLost' | null>(null);
  const [offeringLocation, setOfferingLocation] = useState(false);
  const kind = quote.schedule ? 'schedule' : quote.returnOf ? 'return' : 'pay';
  const unlocated = 'unlocated' in order && order.unlocated;

  // A permission given for one time lapses. A request explains first why it asks, and a schedule or a return needs none.
  const takesPosition = !quote.schedule && 'recipient' in order;
  useEffect(() => {
    if (takesPosition) void device.location.askPermission();
  }, [device, takesPosition]);

  async function schedule(signer: Signer): Promise<Confirmation> {
    try {
      return { schedule: await callOnce(quote.id, (key) => api.schedules.create(key, quote, signer)) };
    } catch (error) {
      if (isRefusal(error) && !hasCode(error, 'QUOTE_USED')) throw error;
      return { mayBeScheduled: true };
    }
  }

  /** Null when the user has to confirm again: a new quote may have another fee, and a bill with no position may stay open. */
  async function submit(signer: Signer): Promise<Confirmation | null> {
    try {
      if (quote.schedule) return await schedule(signer);
      const options = { draft: draftOf({ order, quote }), needsPosition: wantsPosition(quote.request) && !unlocated };
      return { paymentKey: await dispatch(pay(quote, signer, options)) };
    } catch (error) {
      if (hasCode(error, 'LOCATION_REQUIRED')) {
        setInterruption('positionLost');
        setOfferingLocation(true);
        return null;
      }
      if (!hasLapsed(error)) throw error;
      setQuoted(await quoteOrder(api, order));
      setInterruption('renewed');
      return null;
    }
  }

  function confirm() {
    authorise(purposeOf(t, kind, quote), submit, (confirmation) => {
      if (!confirmation) return;
      dispatch(accountSelected(quote.fromAccountId));
      onConfirmed(confirmation);
    });
  }

  const changeAccount = (fromAccountId: string) => run(() => quoteOrder(api, { ...order, fromAccountId }), setQuoted);

  const plainOrder = quote.request?.plainOrder || unlocated;
  return {
    quote,
    interruption,
    locationOffer: offeringLocation && {
      cashBack: !!quote.request?.cashBack,
      onClose: () => setOfferingLocation(false),
      onContinue(located: boolean) {
        setOfferingLocation(false);
        setQuoted({ quote, order: { ...order, unlocated: !located } });
      },
    },
    busy,
    problem,
    prompt,
    confirm,
    mayShowUnpaid: !!plainOrder && quote.request?.kind !== 'person',
    // A request has no Amount step, so its account is chosen here.
    changeAccount: 'requestId' in order ? changeAccount : null,
  };
}
