import { useEffect } from 'react';
import { hasCode, ignore } from '../../shared/problem';
import { readPending, refreshOverview } from '../accounts/refresh';
import { connectivityChanged } from '../connection/slice';
import { useOffline } from '../connection/useOffline';
import { takeSeenOffBell } from '../payments/outcomes';
import { tellLanguage } from '../session/language';
import { useAppDispatch, useAppSelector, useServices } from '../store/hooks';
import { readAgain, SMALL_READS } from '../store/reads';
import { backOff } from '../store/retry';
import type { Thunk } from '../store/state';
import { coalesced } from './coalesced';
import { pollNotifications } from './pollNotifications';

/** Under the 30 seconds after which many mobile proxies cut a silent connection. */
const WAIT_SECONDS = 25;

/** Catches up, then waits for news. Its retries are also how the app learns that it is back online. */
const keepInSync =
  (signal: AbortSignal): Thunk =>
  async (dispatch) => {
    for (let failures = 0; !signal.aborted; failures++) {
      try {
        await dispatch(refreshOverview(signal));
        dispatch(readAgain(...SMALL_READS, 'failedHistory'));
        dispatch(tellLanguage()).catch(ignore);
        dispatch(takeSeenOffBell()).catch(ignore);
        while (!signal.aborted) {
          await dispatch(pollNotifications(WAIT_SECONDS, signal));
          failures = 0;
        }
      } catch (error) {
        // An outdated app gets no overview and no notifications, and may still read a transfer.
        if (hasCode(error, 'UPDATE_REQUIRED')) await dispatch(readPending(signal)).catch(ignore);
        if (!signal.aborted) await backOff(failures);
      }
    }
  };

function usePush(unlocked: boolean) {
  const dispatch = useAppDispatch();
  const { api, push } = useServices();
  const offline = useOffline();

  useEffect(() => {
    if (!push || !unlocked || offline) return;
    let current = true;
    push
      .register()
      .then((token) => (current ? api.identity.setPushToken(token) : undefined))
      .catch(ignore);
    const stop = push.onMessage(coalesced(() => dispatch(pollNotifications(0))));
    return () => {
      current = false;
      stop();
    };
  }, [api, dispatch, push, unlocked, offline]);
}

/** Keeps the store current for as long as the app is unlocked, in front and connected. */
export function useSync() {
  const dispatch = useAppDispatch();
  const { device } = useServices();
  const unlocked = useAppSelector(({ session }) => session.status === 'unlocked');
  const awake = useAppSelector(({ connection }) => connection.connected && connection.foreground);
  // When any call goes unanswered, the waiting read probably hangs on a dead connection too: start again.
  const outages = useAppSelector(({ connection }) => connection.outages);

  useEffect(() => device.onConnectivity((connected) => dispatch(connectivityChanged(connected))), [device, dispatch]);

  useEffect(() => {
    if (!unlocked || !awake) return;
    const sync = new AbortController();
    void dispatch(keepInSync(sync.signal));
    return () => sync.abort();
  }, [dispatch, unlocked, awake, outages]);

  usePush(unlocked);
}
