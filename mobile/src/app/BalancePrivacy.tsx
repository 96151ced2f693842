import type { ReactNode } from 'react';
import { useAppSelector } from '../domain/store/hooks';
import { BalancesHidden } from '../shared/components/useBalances';

/** Hands "Hide balances" to the shared components, which know no store. */
export function BalancePrivacy({ children }: { children: ReactNode }) {
  return <BalancesHidden value={useAppSelector((state) => state.accounts.balancesHidden)}>{children}</BalancesHidden>;
}
