import type { Transfer } from '@kinkeli/core/api';
import { useEffect } from 'react';
import { selectTransfer } from '../accounts/selectors';
import { useAppDispatch, useAppSelector, useServices } from '../store/hooks';
import { setAttended } from './pay';
import type { Payment } from './slice';

type Outcome = 'checking' | 'sending' | 'pending' | 'settled' | 'rejected' | 'failed' | 'refused' | 'not_sent';

function outcomeOf(payment: Payment | undefined, transfer: Transfer | undefined): Outcome {
  if (payment?.state === 'refused' || payment?.state === 'not_sent') return payment.state;
  if (!transfer) return 'checking';
  if (transfer.status !== 'initiated' && transfer.status !== 'pending') return transfer.status;
  return payment?.slow ? 'pending' : 'sending';
}

export function useResult(key: string) {
  const dispatch = useAppDispatch();
  const { device } = useServices();
  const payment = useAppSelector((state) => state.payments.byKey[key]);
  const transfer = useAppSelector((state) => selectTransfer(state, payment?.transferId));
  const outcome = outcomeOf(payment, transfer);
  const known = outcome !== 'checking' && outcome !== 'sending' && outcome !== 'pending';

  useEffect(() => {
    dispatch(setAttended(key, true));
    return known ? undefined : () => dispatch(setAttended(key, false));
  }, [dispatch, key, known]);

  useEffect(() => {
    if (known) device.vibrate(outcome === 'settled' ? 'success' : 'error');
  }, [device, known, outcome]);

  const cause = transfer?.errorCode ? { errorCode: transfer.errorCode } : payment?.refusal;
  return { payment, transfer, outcome, known, cause };
}
