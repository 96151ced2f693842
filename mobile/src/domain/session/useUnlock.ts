import { PIN_TRIES } from '@kinkeli/core';
import { useCallback, useEffect, useRef, useState } from 'react';
import { useAppDispatch, useAppSelector, useServices } from '../store/hooks';
import { useTask } from '../store/useTask';
import { recoveryStarted, selectActiveSensor } from './slice';
import { prepareUnlock, unlockWithBiometrics, unlockWithPin } from './unlock';

/** After the keys are drawn, and before anyone has typed six of them. */
const PREPARE_AFTER = 200;

export function useUnlock() {
  const dispatch = useAppDispatch();
  const { problem, biometrics } = useAppSelector((state) => state.session);
  const sensor = useAppSelector(selectActiveSensor);
  const foreground = useAppSelector((state) => state.connection.foreground);
  const { vault } = useServices();
  const [wrongPins] = useState(vault.wrongPins);
  const { run, busy, problem: failure } = useTask();
  const tryBiometrics = useCallback(() => run(() => dispatch(unlockWithBiometrics())), [dispatch, run]);

  useEffect(() => {
    const timer = setTimeout(() => dispatch(prepareUnlock()), PREPARE_AFTER);
    return () => clearTimeout(timer);
  }, [dispatch]);

  // Once only, as the prompt itself takes the app out of the foreground and back, and never over a refusal.
  const prompted = useRef(problem?.errorCode === 'PIN_DELAYED');
  useEffect(() => {
    if (prompted.current || !foreground || !sensor) return;
    prompted.current = true;
    tryBiometrics();
  }, [foreground, sensor, tryBiometrics]);

  return {
    sensor,
    busy,
    problem: busy ? null : (failure ?? problem),
    /** After wrong PINs that were typed before this screen opened. */
    triesLeft: wrongPins > 0 && !problem ? PIN_TRIES - wrongPins : null,
    biometricsSuspended: biometrics === 'suspended',
    tryBiometrics,
    tryPin: (pin: string) => run(() => dispatch(unlockWithPin(pin))),
    forgotPin: () => dispatch(recoveryStarted()),
  };
}
