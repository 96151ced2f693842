import { useState } from 'react';
import { smsAlertsSet } from '../accounts/slice';
import { useAppDispatch, useAppSelector, useServices } from '../store/hooks';
import { useTask } from '../store/useTask';

export function useSmsAlerts() {
  const dispatch = useAppDispatch();
  const { api } = useServices();
  const saved = useAppSelector((state) => state.accounts.user?.smsAlerts ?? true);
  const [wanted, setWanted] = useState(saved);
  const { run, busy, problem } = useTask();

  return {
    // The switch moves at once, and goes back if the call fails.
    on: busy ? wanted : saved,
    problem,
    set: (smsAlerts: boolean) =>
      run(async () => {
        setWanted(smsAlerts);
        await api.accounts.setSmsAlerts(smsAlerts);
        dispatch(smsAlertsSet(smsAlerts));
      }),
  };
}
