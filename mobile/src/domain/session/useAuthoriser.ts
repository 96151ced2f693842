import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Signer } from '../../services/signer';
import { asksForPin } from '../../shared/problem';
import { useAppDispatch, useAppSelector } from '../store/hooks';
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

/** A task whose work needs a proof: asks for biometrics, then for the PIN until the server accepts it. */
export function useAuthoriser() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const sensor = useAppSelector(selectActiveSensor);
  const suspended = useAppSelector(({ session }) => session.biometrics === 'suspended');
  const task = useTask();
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
            return signer && { result: await work(signer) };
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
      problem: task.problem,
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
