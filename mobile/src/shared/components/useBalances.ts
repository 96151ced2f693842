import { createContext, use } from 'react';
import { useTranslation } from 'react-i18next';
import { describeProblem } from '../i18n/describe';
import { formatBalance } from '../money';
import type { Problem } from '../problem';

export const VEIL = '••••••';

export const BalancesHidden = createContext(false);

/** Writes a balance, or a problem that may state one, in the way that "Hide balances" asks. */
export function useBalances() {
  const { t } = useTranslation();
  const hidden = use(BalancesHidden);
  return {
    hidden,
    format: (francs: number) => (hidden ? `${VEIL}\u00a0XOF` : formatBalance(francs)),
    describe: (problem: Problem) =>
      describeProblem(
        t,
        hidden && problem.errorCode === 'INSUFFICIENT_FUNDS' ? { ...problem, limit: undefined } : problem,
      ),
  };
}
