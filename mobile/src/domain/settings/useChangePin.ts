import type { Signer } from '../../services/signer';
import { asksForPin, hasCode } from '../../shared/problem';
import { changePin } from '../session/pinChange';
import { checkPin } from '../session/unlock';
import { useSecretState } from '../session/useSecretState';
import { useAppDispatch } from '../store/hooks';
import { useTask } from '../store/useTask';

export function useChangePin(onChanged: () => void) {
  const dispatch = useAppDispatch();
  const { run, ...task } = useTask();
  const [present, setPresent] = useSecretState<{ pin: string; signer: Signer } | null>(null);

  const change = (pin: string, signer: Signer) =>
    dispatch(changePin(pin, signer)).catch((error: unknown) => {
      if (asksForPin(error) || hasCode(error, 'PIN_CHANGE_UNKNOWN')) setPresent(null);
      throw error;
    });

  return {
    ...task,
    presentPin: present?.pin,
    checkPresent: (pin: string) =>
      run(
        () => dispatch(checkPin(pin)),
        (signer) => setPresent({ pin, signer }),
      ),
    /** Null until the present PIN has been accepted. */
    change: present && ((pin: string) => run(() => change(pin, present.signer), onChanged)),
  };
}
