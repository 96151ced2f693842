import { useEffect } from 'react';
import { ignore } from '../../shared/problem';
import { refreshOverview } from '../accounts/refresh';
import { beneficiaryRemoved } from '../accounts/slice';
import { useAppDispatch, useAppSelector, useServices } from '../store/hooks';
import { unlessGone, untilAnswered } from '../store/retry';
import type { Thunk } from '../store/state';
import { useTask } from '../store/useTask';

const refreshIfStale = (): Thunk<void> => (dispatch, getState) => {
  if (getState().payments.beneficiariesStale) dispatch(refreshOverview()).catch(ignore);
};

export function useBeneficiaries() {
  const dispatch = useAppDispatch();
  const { api } = useServices();
  const { run, busy, problem } = useTask();

  useEffect(() => dispatch(refreshIfStale()), [dispatch]);

  return {
    beneficiaries: useAppSelector((state) => state.accounts.beneficiaries),
    busy,
    problem,
    remove: (id: string) =>
      run(async () => {
        await untilAnswered(() => api.transfers.removeBeneficiary(id)).catch(unlessGone);
        dispatch(beneficiaryRemoved(id));
      }),
  };
}
