import { SEALED_ITEMS } from '../../services/sealedStorage';
import { ignore } from '../../shared/problem';
import { selectTransfer } from '../accounts/selectors';
import type { Thunk } from '../store/state';
import { paymentAdded, paymentChanged, type Confirmed, type Payment } from './slice';

type Saved = Confirmed & Pick<Payment, 'transferId' | 'seen' | 'onBell'>;

/** Written apart from the cache, whose writes are late and may fail unseen. */
export const savePayments =
  (): Thunk =>
  (_, getState, { sealed }) => {
    const open = Object.values(getState().payments.byKey)
      .filter(({ seen, onBell }) => !seen || onBell)
      .map(({ key, fromAccountId, payee, amount, draft, returnOf, transferId, seen, onBell }): Saved => {
        return { key, fromAccountId, payee, amount, draft, returnOf, transferId, seen, onBell };
      });
    return sealed.setItem(SEALED_ITEMS.payments, JSON.stringify(open));
  };

export const recordChange =
  (key: string, change: Partial<Payment>): Thunk<void> =>
  (dispatch) => {
    dispatch(paymentChanged({ ...change, key }));
    // If this write fails, the next launch asks about the key once more, which does no harm.
    dispatch(savePayments()).catch(ignore);
  };

/** Call it once the cache is read. A payment whose transfer is not there is in doubt again. */
export const restorePayments =
  (): Thunk<Promise<Confirmed[]>> =>
  async (dispatch, getState, { sealed }) => {
    const saved = JSON.parse((await sealed.getItem(SEALED_ITEMS.payments)) ?? '[]') as Saved[];
    for (const payment of saved) {
      const sent = Boolean(payment.seen || selectTransfer(getState(), payment.transferId));
      dispatch(paymentAdded({ ...payment, state: sent ? 'sent' : 'checking', slow: sent, unattended: !payment.seen }));
    }
    return saved;
  };
