import { SEALED_ITEMS } from '../../services/sealedStorage';
import type { Thunk } from '../store/state';
import { isInDoubt, paymentAdded, type Confirmed, type Payment } from './slice';

const mustSurvive = (payment: Payment) => isInDoubt(payment) || (payment.unattended && payment.state !== 'sent');

/** Written apart from the cache, whose writes are late and may fail unseen. */
export const savePayments =
  (): Thunk =>
  (_, getState, { sealed }) => {
    const open = Object.values(getState().payments.byKey)
      .filter(mustSurvive)
      .map(({ key, fromAccountId, payee, amount }): Confirmed => ({ key, fromAccountId, payee, amount }));
    return sealed.setItem(SEALED_ITEMS.payments, JSON.stringify(open));
  };

export const restorePayments =
  (): Thunk<Promise<Confirmed[]>> =>
  async (dispatch, _, { sealed }) => {
    const saved = JSON.parse((await sealed.getItem(SEALED_ITEMS.payments)) ?? '[]') as Confirmed[];
    for (const confirmed of saved) dispatch(paymentAdded({ ...confirmed, state: 'checking', unattended: true }));
    return saved;
  };
