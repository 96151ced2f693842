import { useState } from 'react';
import type { Signer } from '../../services/signer';
import { asksForPin, hasCode, isRefusal, ProblemError } from '../../shared/problem';
import { checkPin } from '../session/unlock';
import { useAppDispatch, useServices } from '../store/hooks';
import { useTask } from '../store/useTask';

export function useChangePin(onChanged: () => void) {
  const dispatch = useAppDispatch();
  const { api, vault } = useServices();
  const { run, ...task } = useTask();
  const [present, setPresent] = useState<Signer | null>(null);

  async function change(pin: string, signer: Signer) {
    const pinKey = vault.pinKey(pin);
    try {
      await api.identity.changePin(pin, pinKey, signer);
    } catch (error) {
      const unknown = !isRefusal(error) && !hasCode(error, 'DROPPED');
      if (unknown || asksForPin(error)) setPresent(null);
      throw unknown ? new ProblemError({ errorCode: 'PIN_CHANGE_UNKNOWN' }) : error;
    }
    await vault.acceptPin(pinKey);
  }

  return {
    ...task,
    checkPresent: (pin: string) => run(() => dispatch(checkPin(pin)), setPresent),
    /** Null until the present PIN has been accepted. */
    change: present && ((pin: string) => run(() => change(pin, present), onChanged)),
  };
}
