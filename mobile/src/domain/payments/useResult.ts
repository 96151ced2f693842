import { useEffect, useRef } from 'react';
import { isPaid, shownStatus, type ShownStatus } from '../accounts/transfers';
import { useOnScreen } from '../session/useOnScreen';
import { useAppDispatch, useAppSelector, useServices } from '../store/hooks';
import { setAttended } from './pay';
import type { Payment } from './slice';

type Outcome = 'checking' | 'sending' | 'refused' | 'not_sent' | ShownStatus;

function outcomeOf(payment: Payment | undefined): Outcome {
  if (payment?.state === 'refused' || payment?.state === 'not_sent') return payment.state;
  if (!payment?.transfer) return 'checking';
  const status = shownStatus(payment.transfer);
  return status === 'pending' && !payment.slow ? 'sending' : status;
}

export function useResult(key: string) {
  const dispatch = useAppDispatch();
  const { device } = useServices();
  const onScreen = useOnScreen();
  const payment = useAppSelector((state) => state.payments.byKey[key]);
  const transfer = payment?.transfer;
  const outcome = outcomeOf(payment);
  const known = outcome !== 'checking' && outcome !== 'sending' && outcome !== 'pending' && outcome !== 'unknown';
  const paid = transfer !== undefined && isPaid(transfer);

  // An outcome that comes while the app is away or locked has not been seen.
  const seen = useRef(false);
  useEffect(() => {
    if (seen.current) return;
    seen.current = known && onScreen;
    dispatch(setAttended(key, onScreen));
    return seen.current ? undefined : () => dispatch(setAttended(key, false));
  }, [dispatch, key, known, onScreen]);

  useEffect(() => {
    if (known) device.vibrate(paid ? 'success' : 'error');
  }, [device, known, paid]);

  const cause = transfer?.errorCode && known && !paid ? { errorCode: transfer.errorCode } : payment?.refusal;
  return { payment, transfer, outcome, known, unpaid: known && !paid, cause };
}
