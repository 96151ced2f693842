import { checkNewPin } from '@kinkeli/core';
import { useState } from 'react';
import type { Problem } from '../../shared/problem';

/** Takes a new PIN twice. */
export function useNewPin(onChosen: (pin: string) => void, birthDate?: string) {
  const [first, setFirst] = useState<string | null>(null);
  const [problem, setProblem] = useState<Problem | null>(null);

  function enter(pin: string) {
    const errorCode = first === null ? checkNewPin(pin, birthDate) : pin === first ? null : 'PIN_MISMATCH';
    setProblem(errorCode && { errorCode });
    setFirst(first === null && !errorCode ? pin : null);
    if (pin === first) onChosen(pin);
  }

  return { repeating: first !== null, problem, enter };
}
