import type { Payee } from '@kinkeli/core/api';
import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Problem } from '../../shared/problem';
import { overviewRead, transferRead } from '../accounts/slice';
import type { Draft } from './order';

/** What the user confirmed, under its idempotency key. */
export interface Confirmed {
  key: string;
  fromAccountId: string;
  payee: Payee;
  amount: number;
  draft?: Draft;
  /** For a return, the payment that goes back. */
  returnOf?: string;
}

export interface Payment extends Confirmed {
  /** `checking`: the submit got no answer, and the server is being asked what became of it. */
  state: 'submitting' | 'checking' | 'sent' | 'refused' | 'not_sent';
  transferId?: string;
  refusal?: Problem;
  /** Sent, and the network has not answered in time. */
  slow?: boolean;
  /** The user left before the outcome was known, and has yet to be told. */
  unattended?: boolean;
  /** The user has seen its outcome, or dismissed it. */
  seen?: boolean;
  /** Seen, and its notification has yet to be marked as read. */
  onBell?: boolean;
}

interface Payments {
  byKey: Record<string, Payment>;
  /** A payment has been made or has settled since the overview, so there may be a new beneficiary. */
  beneficiariesStale: boolean;
}

declare module '../store/state' {
  interface State {
    payments: Payments;
  }
}

const initialState: Payments = { byKey: {}, beneficiariesStale: false };

export const isInDoubt = ({ state }: Payment): boolean => state === 'submitting' || state === 'checking';

export const paymentsSlice = createSlice({
  name: 'payments',
  initialState,
  reducers: {
    paymentAdded({ byKey }, { payload }: PayloadAction<Payment>) {
      byKey[payload.key] = payload;
    },
    paymentChanged(state, { payload }: PayloadAction<Pick<Payment, 'key'> & Partial<Payment>>) {
      const payment = state.byKey[payload.key];
      if (payment) Object.assign(payment, payload);
      state.beneficiariesStale ||= payload.transferId !== undefined;
    },
    paymentWithdrawn({ byKey }, { payload: key }: PayloadAction<string>) {
      delete byKey[key];
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(transferRead, (state, { payload: { transfer } }) => {
        const paidHere = Object.values(state.byKey).some(({ transferId }) => transferId === transfer.id);
        state.beneficiariesStale ||= paidHere && transfer.status === 'settled';
      })
      .addCase(overviewRead, (state) => {
        state.beneficiariesStale = false;
      }),
  selectors: {
    /** Payments that no transfer stands for, and whose outcome the user has not seen. */
    selectUnreported: createSelector([({ byKey }: Payments) => byKey], (byKey) =>
      Object.values(byKey).filter(({ unattended, state }) => unattended && state !== 'sent'),
    ),
  },
});

export const { paymentAdded, paymentChanged, paymentWithdrawn } = paymentsSlice.actions;
export const { selectUnreported } = paymentsSlice.selectors;
