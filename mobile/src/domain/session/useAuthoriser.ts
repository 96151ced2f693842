import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Signer } from '../../services/signer';
import { asksForPin, ProblemError, type Problem } from '../../shared/problem';
import { selectOffline, useOffline } from '../connection/useOffline';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import type { Thunk } from '../store/state';
import { useTask } from '../store/useTask';
import { askBiometrics } from './biometrics';
import { selectActiveSensor } from './slice';
import { pinSigner } from './unlock';

interface Purpose {
  /** Says what is being authorised, on the PIN pad and in the biometric prompt. */
  text: string;
  pinOnly?: boolean;
}

interface Asked extends Purpose {
  attempt(getSigner: () => Promise<Signer | null>): void;
}

const OFFLINE: Problem = { errorCode: 'OFFLINE' };

/** A call that fails leaves its outcome in doubt, so one that is bound to fail is not made. */
const requireConnection = (): Thunk<void> => (_, getState) => {
  if (selectOffline(getState())) throw new ProblemError(OFFLINE);
};

/** A task whose work needs a proof: asks for biometrics, then for the PIN until the server accepts it. */
export function useAuthoriser() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const sensor = useAppSelector(selectActiveSensor);
  const suspended = useAppSelector(({ session }) => session.biometrics === 'suspended');
  const task = useTask();
  const offline = useOffline() && !task.busy;
  const [asked, setAsked] = useState<Asked | null>(null);

  function authorise<Result>(
    purpose: Purpose,
    work: (signer: Signer) => Promise<Result>,
    then?: (result: Result) => void,
  ) {
    const attempt: Asked['attempt'] = (getSigner) =>
      task.run(
        async () => {
          try {
            const signer = await getSigner();
            if (!signer) return null;
            dispatch(requireConnection());
            return { result: await work(signer) };
          } catch (error) {
            setAsked(asksForPin(error) ? { ...purpose, attempt } : null);
            throw error;
          }
        },
        (done) => {
          setAsked(done ? null : { ...purpose, attempt });
          if (done) then?.(done.result);
        },
      );
    attempt(async () => (purpose.pinOnly ? null : dispatch(askBiometrics(purpose.text))));
  }

  return {
    ...task,
    authorise,
    problem: asked ? null : task.problem,
    prompt: asked && {
      text: asked.text,
      note: suspended && !asked.pinOnly ? t('biometrics.turnedOff') : undefined,
      busy: task.busy,
      offline,
      problem: offline ? OFFLINE : task.problem,
      sensor: asked.pinOnly ? null : sensor,
      tryPin: (pin: string) => asked.attempt(() => dispatch(pinSigner(pin))),
      tryBiometrics: () => asked.attempt(() => dispatch(askBiometrics(asked.text))),
      cancel() {
        if (task.busy) return;
        task.clear();
        setAsked(null);
      },
    },
  };
}

export type PinRequest = NonNullable<ReturnType<typeof useAuthoriser>['prompt']>;
