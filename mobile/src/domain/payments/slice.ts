import type { Payee, Transfer } from '@kinkeli/core/api';
import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Problem } from '../../shared/problem';
import { historyRead, overviewRead, transferRead } from '../accounts/slice';
import { mergeTransfers } from '../accounts/transfers';
import { reads } from '../store/reads';

/** What the user confirmed, under its idempotency key. */
export interface Confirmed {
  key: string;
  fromAccountId: string;
  payee: Payee;
  amount: number;
}

export interface Payment extends Confirmed {
  /** `checking`: the submit got no answer, and the server is being asked what became of it. */
  state: 'submitting' | 'checking' | 'sent' | 'refused' | 'not_sent';
  /** Kept here as well as in the cache, which lets old transfers go. */
  transfer?: Transfer;
  refusal?: Problem;
  /** Sent, and the network has not answered in time. */
  slow?: boolean;
  /** The user left before the outcome was known, and has yet to be told. */
  unattended?: boolean;
}

interface Payments {
  byKey: Record<string, Payment>;
  /** A transfer has settled since the overview, so there may be a new beneficiary. */
  beneficiariesStale: boolean;
}

declare module '../store/state' {
  interface State {
    payments: Payments;
  }
}

const initialState: Payments = { byKey: {}, beneficiariesStale: false };

export const isInDoubt = ({ state }: Payment): boolean => state === 'submitting' || state === 'checking';

function takeTransfers({ byKey }: Payments, read: Transfer[]) {
  for (const payment of Object.values(byKey)) {
    const own = read.filter(({ id }) => id === payment.transfer?.id);
    if (payment.transfer) [payment.transfer] = mergeTransfers([payment.transfer], own);
  }
}

export const paymentsSlice = createSlice({
  name: 'payments',
  initialState,
  reducers: {
    paymentAdded({ byKey }, { payload }: PayloadAction<Payment>) {
      byKey[payload.key] = payload;
    },
    paymentChanged({ byKey }, { payload }: PayloadAction<Pick<Payment, 'key'> & Partial<Payment>>) {
      const payment = byKey[payload.key];
      if (payment) Object.assign(payment, payload);
    },
    paymentWithdrawn({ byKey }, { payload: key }: PayloadAction<string>) {
      delete byKey[key];
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(transferRead, (state, { payload }) => {
        takeTransfers(state, [payload.transfer]);
        state.beneficiariesStale ||= payload.transfer.status === 'settled';
      })
      .addCase(overviewRead, (state, { payload }) => {
        takeTransfers(state, payload.transfers);
        state.beneficiariesStale = false;
      })
      .addCase(historyRead, (state, { payload }) => takeTransfers(state, payload))
      .addMatcher(reads.endpoints.transfer.matchFulfilled, (state, { payload }) =>
        takeTransfers(state, [payload.transfer]),
      ),
  selectors: {
    /** Payments that no transfer stands for, and whose outcome the user has not seen. */
    selectUnreported: createSelector([({ byKey }: Payments) => byKey], (byKey) =>
      Object.values(byKey).filter(({ unattended, state }) => unattended && state !== 'sent'),
    ),
  },
});

export const { paymentAdded, paymentChanged, paymentWithdrawn } = paymentsSlice.actions;
export const { selectUnreported } = paymentsSlice.selectors;
