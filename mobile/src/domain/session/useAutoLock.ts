import { MINUTE, SECOND } from '@kinkeli/core';
import { useCallback, useEffect } from 'react';
import { AppState, type AppStateStatus } from 'react-native';
import { ignore } from '../../shared/problem';
import { accountsRead } from '../accounts/slice';
import { foregroundChanged } from '../connection/slice';
import { useAppDispatch, useAppSelector, useServices } from '../store/hooks';
import type { Thunk } from '../store/state';
import { findSensor } from './biometrics';
import { lock } from './lifecycle';
import { useScreenGuard } from './useScreenGuard';

const CHECK_EVERY = 5 * SECOND;
const KEEP_ALIVE_AFTER = 2 * MINUTE;

const lockIfDue =
  (): Thunk<void> =>
  (dispatch, _, { presence }) => {
    if (presence.mustLock()) dispatch(lock());
  };

const noteActivity =
  (): Thunk<void> =>
  (dispatch, getState, { api, presence, session }) => {
    dispatch(lockIfDue());
    presence.acted();
    // The server sees only calls, and would end the session of someone who is busy reading.
    const { connected, reachable } = getState().connection;
    if (getState().session.status === 'unlocked' && connected && reachable && session.quietFor() > KEEP_ALIVE_AFTER) {
      api.accounts.list().then(({ items }) => dispatch(accountsRead(items)), ignore);
    }
  };

/** Locks the app when the user has been idle or away. Returns the function that reports activity. */
export function useAutoLock(): () => void {
  const dispatch = useAppDispatch();
  const { presence } = useServices();

  const opened = useAppSelector(({ session }) => session.opened);
  useScreenGuard('hideFromSwitcher', opened);

  useEffect(() => {
    const timer = setInterval(() => dispatch(lockIfDue()), CHECK_EVERY);
    const follow = (state: AppStateStatus) => {
      if (state === 'background') {
        presence.left();
        dispatch(foregroundChanged(false));
      } else if (state === 'active') {
        dispatch(lockIfDue());
        presence.returned();
        dispatch(foregroundChanged(true));
        void dispatch(findSensor());
      }
    };
    // Android can recreate the activity while the store lives on, and the change then comes before this listener.
    follow(AppState.currentState);
    const subscription = AppState.addEventListener('change', follow);
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, [dispatch, presence]);

  return useCallback(() => dispatch(noteActivity()), [dispatch]);
}
