import { checkNewPin } from '@kinkeli/core';
import { useState } from 'react';
import type { Problem } from '../../shared/problem';
import { useSecretState } from '../session/useSecretState';

/** What a new PIN must not be, as far as the phone knows. */
export interface KnownToAvoid {
  birthDate?: string;
  presentPin?: string;
}

/** Takes a new PIN twice. */
export function useNewPin(onChosen: (pin: string) => void, { birthDate, presentPin }: KnownToAvoid) {
  const [first, setFirst] = useSecretState<string | null>(null);
  const [problem, setProblem] = useState<Problem | null>(null);
  const faultOf = (pin: string) => (pin === presentPin ? 'PIN_UNCHANGED' : checkNewPin(pin, birthDate));

  function enter(pin: string) {
    const errorCode = first === null ? faultOf(pin) : pin === first ? null : 'PIN_MISMATCH';
    setProblem(errorCode && { errorCode });
    setFirst(first === null && !errorCode ? pin : null);
    if (pin === first) onChosen(pin);
  }

  return { repeating: first !== null, problem, enter };
}
