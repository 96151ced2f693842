import { isFinal, localDay, type Country } from '@kinkeli/core';
import type { Limits } from '@kinkeli/core/api';
import { createSelector } from '@reduxjs/toolkit';
import type { State } from '../store/state';
import { RECENT_COUNT, transfersWith } from './transfers';

/** Proposed in the phone field until the customer is known. */
const FIRST_COUNTRY: Country = 'SN';

export const selectCountry = ({ accounts }: State): Country => accounts.user?.country ?? FIRST_COUNTRY;

/** Many phones have a wrong date, so "now" is the server's. */
export const serverNow = ({ accounts }: State): Date => new Date(Date.now() + accounts.clockOffset);

export const selectToday = (state: State): string => localDay(serverNow(state), selectCountry(state));

export const selectAccount = ({ accounts: { items, selectedId } }: State) =>
  items.find(({ id }) => id === selectedId) ?? items[0];

export const selectTransfer = ({ transfers }: State, id: string | undefined) =>
  id ? transfers.entities[id] : undefined;

const selectAccountTransfers = createSelector(
  [(state: State) => state.transfers, (state: State) => selectAccount(state)?.id],
  ({ entities, timeline }, accountId) =>
    transfersWith(entities, timeline).filter(({ fromAccountId }) => fromAccountId === accountId),
);

export const selectRecentTransfers = createSelector([selectAccountTransfers], (transfers) => [
  ...transfers.filter((transfer) => !isFinal(transfer)),
  ...transfers.slice(0, RECENT_COUNT).filter(isFinal),
]);

const isRecovering = (state: State) => (state.accounts.limits?.recoveryEndsAt ?? '') > serverNow(state).toISOString();

/** The limits as they stand now: the day or the recovery period may have ended since they were read. */
export const selectLimits = createSelector(
  [(state: State) => state.accounts.limits, selectToday, isRecovering],
  (limits, today, recovering): Limits | null =>
    limits && {
      ...limits,
      ...(limits.day < today && { day: today, usedToday: 0 }),
      ...(!recovering && { recoveryLeft: null, recoveryEndsAt: null }),
    },
);
