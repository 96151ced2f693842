import { checkDebitable, checkNotClosed } from '@kinkeli/core';
import type { Account } from '@kinkeli/core/api';
import { useTranslation } from 'react-i18next';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { refreshOverview } from './refresh';
import { selectAccount, selectCountry, selectLimits } from './selectors';
import { accountSelected } from './slice';

export const useUser = () => useAppSelector((state) => state.accounts.user);
export const useSavedAliases = () => useAppSelector((state) => state.accounts.aliases);
export const useCountry = () => useAppSelector(selectCountry);
export const useLimits = () => useAppSelector(selectLimits);

export function useOverviewStatus() {
  const dispatch = useAppDispatch();
  return {
    problem: useAppSelector((state) => state.connection.syncProblem),
    refresh: () => dispatch(refreshOverview()),
  };
}

export function useAccounts() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const accounts = useAppSelector((state) => state.accounts.items);
  const selected = useAppSelector(selectAccount);
  const find = (id: string | undefined) => accounts.find((account) => account.id === id);
  const nameOf = ({ label, type }: Account) => label || t(`account.types.${type}`);
  const selectedFirst = [...new Set(selected ? [selected, ...accounts] : accounts)];

  return {
    accounts,
    selected,
    /** The accounts that can pay, and those that can be paid, each with the selected one first. */
    paying: selectedFirst.filter((account) => !checkDebitable(account)),
    receiving: selectedFirst.filter((account) => !checkNotClosed(account)),
    /** Null for an open account. */
    statusOf: ({ status }: Account) =>
      status === 'frozen' || status === 'closed' ? t(`account.${status}.name`) : null,
    select: (id: string) => void dispatch(accountSelected(id)),
    find,
    /** The account that a payee's IBAN or payment address names, if it is the customer's own. */
    namedBy: (aliasOrIban: string | undefined) =>
      accounts.find(({ iban, paymentAddress }) => aliasOrIban === iban || aliasOrIban === paymentAddress),
    nameOf,
    /** Its name and last digits, since two accounts may have one name. */
    labelOf(id: string | undefined) {
      const account = find(id);
      return account ? `${nameOf(account)} ••\u00a0${account.iban.slice(-4)}` : '';
    },
  };
}
