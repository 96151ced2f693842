import type {
  Account,
  Alias,
  Bank,
  Beneficiary,
  Limits,
  Overview,
  ScheduledPayment,
  TransferState,
  User,
} from '@kinkeli/core/api';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { reads } from '../store/reads';

interface Accounts {
  user: User | null;
  bank: Bank | null;
  limits: Limits | null;
  items: Account[];
  aliases: Alias[];
  aliasOffer: Overview['aliasOffer'];
  aliasOfferAnswered: boolean;
  beneficiaries: Beneficiary[];
  openRequests: number;
  /** Unknown until an overview has been read. */
  pausedSchedules?: number;
  failedSchedules?: ScheduledPayment[];
  /** By schedule, the date of the last failed run that the user has seen. */
  failuresSeen?: Record<string, string>;
  unread: number;
  /** When the server last vouched for the balances, by its clock. */
  checkedAt: string | null;
  /** The server's clock less the phone's, in milliseconds. */
  clockOffset: number;
  selectedId: string | null;
  balancesHidden: boolean;
}

declare module '../store/state' {
  interface State {
    accounts: Accounts;
  }
}

const initialState: Accounts = {
  user: null,
  bank: null,
  limits: null,
  items: [],
  aliases: [],
  aliasOffer: null,
  aliasOfferAnswered: false,
  beneficiaries: [],
  openRequests: 0,
  unread: 0,
  checkedAt: null,
  clockOffset: 0,
  selectedId: null,
  balancesHidden: false,
};

const newerThan = (state: Accounts, read: Account) =>
  state.items.find(({ id, version }) => id === read.id && version > read.version);

function takeAccounts(state: Accounts, accounts: Account[]) {
  state.items = accounts.map((account) => newerThan(state, account) ?? account);
}

export const accountsSlice = createSlice({
  name: 'accounts',
  initialState,
  reducers: {
    overviewRead(state, { payload }: PayloadAction<Overview & { receivedAt: number }>) {
      const { user, bank, aliases, aliasOffer, beneficiaries, openRequests, unread, accounts, serverTime } = payload;
      if (!accounts.some((account) => newerThan(state, account))) state.limits = payload.limits;
      takeAccounts(state, accounts);
      Object.assign(state, { user, bank, aliases, aliasOffer, beneficiaries, openRequests, unread });
      state.pausedSchedules = payload.pausedSchedules;
      state.failedSchedules = payload.failedSchedules;
      state.checkedAt = serverTime;
      state.clockOffset = Date.parse(serverTime) - payload.receivedAt;
    },
    accountsRead: (state, { payload }: PayloadAction<Account[]>) => takeAccounts(state, payload),
    transferRead(state, { payload: { account, limits } }: PayloadAction<TransferState>) {
      if (newerThan(state, account)) return;
      state.items = state.items.map((held) => (held.id === account.id ? account : held));
      state.limits = limits;
    },
    unreadCounted(state, { payload }: PayloadAction<number>) {
      state.unread = payload;
    },
    beneficiaryRemoved(state, { payload }: PayloadAction<string>) {
      state.beneficiaries = state.beneficiaries.filter(({ id }) => id !== payload);
    },
    languageTold(state, { payload }: PayloadAction<User['language']>) {
      if (state.user) state.user.language = payload;
    },
    smsAlertsSet(state, { payload }: PayloadAction<boolean>) {
      if (state.user) state.user.smsAlerts = payload;
    },
    accountSelected(state, { payload }: PayloadAction<string>) {
      state.selectedId = payload;
    },
    balancesToggled(state) {
      state.balancesHidden = !state.balancesHidden;
    },
    failureSeen(state, { payload: { id, nextRunAt } }: PayloadAction<ScheduledPayment>) {
      (state.failuresSeen ??= {})[id] = nextRunAt;
    },
    aliasOfferAnswered(state) {
      state.aliasOfferAnswered = true;
    },
  },
  extraReducers: (builder) =>
    builder.addMatcher(reads.endpoints.aliases.matchFulfilled, (state, { payload }) => {
      state.aliases = payload.items;
    }),
});

export const {
  overviewRead,
  accountsRead,
  transferRead,
  unreadCounted,
  beneficiaryRemoved,
  languageTold,
  smsAlertsSet,
  accountSelected,
  balancesToggled,
  failureSeen,
  aliasOfferAnswered,
} = accountsSlice.actions;
