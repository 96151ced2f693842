import { SECOND } from '@kinkeli/core';
import type { Alias, Challenge, Output } from '@kinkeli/core/api';
import { useEffect, useState } from 'react';
import { useAppDispatch, useServices } from '../store/hooks';
import { readAgain } from '../store/reads';
import { useTask } from '../store/useTask';
import { askForRecoveryCode, askForSignInCode } from './askForCode';
import type { Identity } from './useSignIn';

/** Counted by the clock, as timers stop while the user is away reading the message. */
function useSecondsToResend(challenge: Challenge): number {
  const [tick, setTick] = useState({ challenge, elapsed: 0 });
  useEffect(() => {
    const sentAt = Date.now();
    const timer = setInterval(() => {
      const elapsed = Math.floor((Date.now() - sentAt) / SECOND);
      setTick({ challenge, elapsed });
      if (elapsed >= challenge.resendAfter) clearInterval(timer);
    }, SECOND);
    return () => clearInterval(timer);
  }, [challenge]);
  return Math.max(0, challenge.resendAfter - (tick.challenge === challenge ? tick.elapsed : 0));
}

function useCode<Result>(
  first: Challenge,
  calls: { verify(code: string): Promise<Result>; resend(): Promise<Challenge> },
  then: (result: Result) => void,
) {
  const [challenge, setChallenge] = useState(first);
  const { run, ...task } = useTask();
  return {
    ...task,
    sentTo: challenge.sentTo,
    secondsToResend: useSecondsToResend(challenge),
    verify: (code: string) => run(() => calls.verify(code), then),
    resend: () => run(calls.resend, setChallenge),
  };
}

export type CodeEntry = ReturnType<typeof useCode>;

export function useSignInCode(contact: string, first: Challenge, then: (result: Output<'verifyCode'>) => void) {
  const dispatch = useAppDispatch();
  const { api, device, awaitedCode } = useServices();
  // With the same nonce, a code whose reply was lost can be sent again although it has been used.
  const [nonce] = useState(() => device.crypto.uuid());
  return useCode(
    first,
    {
      verify: (code) => api.identity.verifyCode({ contact, code, nonce }),
      resend: () => dispatch(askForSignInCode(contact)),
    },
    (result) => {
      void awaitedCode.forget();
      // Asked now, so that the answer is there when the sign-in ends, and nothing waits for it.
      void device.location.askPermission();
      then(result);
    },
  );
}

export function useRecoveryCode(identity: Identity, first: Challenge, then: () => void) {
  const dispatch = useAppDispatch();
  const { api, awaitedCode } = useServices();
  return useCode(
    first,
    {
      verify: (code) => api.identity.verifyRecovery({ ticket: identity.ticket, code }).then(awaitedCode.forget),
      resend: async () => (await dispatch(askForRecoveryCode(identity))) ?? first,
    },
    then,
  );
}

export function useAliasCode(aliasId: string, first: Challenge, then: (alias: Alias) => void) {
  const dispatch = useAppDispatch();
  const { api } = useServices();
  return useCode(
    first,
    {
      verify: (code) => api.aliases.verify(aliasId, code).finally(() => dispatch(readAgain('aliases'))),
      resend: () => api.aliases.resendCode(aliasId),
    },
    then,
  );
}
