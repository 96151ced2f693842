import { useEffect } from 'react';
import { selectTransfer } from '../accounts/selectors';
import { isPaid } from '../accounts/transfers';
import { useOnScreen } from '../session/useOnScreen';
import { useAppDispatch, useAppSelector, useServices } from '../store/hooks';
import { isKnown, markSeen, outcomeOf, setAttended } from './outcomes';
import { useCurrentRefusal } from './useCurrentRefusal';

export function useResult(key: string, inFront: boolean) {
  const dispatch = useAppDispatch();
  const { device } = useServices();
  const onScreen = useOnScreen() && inFront;
  const payment = useAppSelector((state) => state.payments.byKey[key]);
  const transfer = useAppSelector((state) => selectTransfer(state, payment?.transferId));
  const outcome = outcomeOf(payment, transfer);
  const known = isKnown(outcome);
  const paid = transfer !== undefined && isPaid(transfer);

  // An outcome that comes while the app is away, locked or on another screen has not been seen.
  const seen = payment?.seen;
  useEffect(() => {
    if (seen) return;
    if (known && onScreen) return dispatch(markSeen(key));
    dispatch(setAttended(key, onScreen));
    return () => dispatch(setAttended(key, false));
  }, [dispatch, key, known, onScreen, seen]);

  useEffect(() => {
    if (known) device.vibrate(paid ? 'success' : 'error');
  }, [device, known, paid]);

  const refusal = useCurrentRefusal(payment?.refusal);
  const cause = transfer?.errorCode && known && !paid ? { errorCode: transfer.errorCode } : refusal;
  return { payment, transfer, outcome, known, unpaid: known && !paid, cause };
}
