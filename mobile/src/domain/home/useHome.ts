import { utcOffset } from '@kinkeli/core';
import { selectCountry, selectRecentTransfers, serverNow } from '../accounts/selectors';
import { balancesToggled } from '../accounts/slice';
import { useOverviewStatus } from '../accounts/useAccounts';
import { markSeen, selectUnseen } from '../payments/outcomes';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import type { State } from '../store/state';

function selectTimeOfDay(state: State): 'morning' | 'afternoon' | 'evening' {
  const hour = new Date(serverNow(state).getTime() + utcOffset(selectCountry(state))).getUTCHours();
  if (hour < 5 || hour >= 18) return 'evening';
  return hour < 12 ? 'morning' : 'afternoon';
}

export function useHome() {
  const dispatch = useAppDispatch();
  const { user, unread, checkedAt, balancesHidden } = useAppSelector((state) => state.accounts);
  return {
    user,
    unread,
    checkedAt,
    balancesHidden,
    timeOfDay: useAppSelector(selectTimeOfDay),
    transfers: useAppSelector(selectRecentTransfers),
    ...useOverviewStatus(),
    toggleBalances: () => dispatch(balancesToggled()),
  };
}

export function useUnseenPayments() {
  const dispatch = useAppDispatch();
  return { payments: useAppSelector(selectUnseen), dismiss: (key: string) => dispatch(markSeen(key)) };
}
