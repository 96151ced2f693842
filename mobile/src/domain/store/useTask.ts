import { useCallback, useEffect, useRef, useState } from 'react';
import { hasCode, problemOf, type Problem } from '../../shared/problem';

/** Runs what the user asked for, one thing at a time, and keeps the problem that it ended with. */
export function useTask() {
  const [busy, setBusy] = useState(false);
  const [problem, setProblem] = useState<Problem | null>(null);
  // A second tap can come before React has drawn the first one's effect.
  const running = useRef(false);
  const mounted = useRef(true);

  useEffect(() => {
    mounted.current = true;
    return () => {
      mounted.current = false;
    };
  }, []);

  /** `then` is skipped if the user has left the screen meanwhile. */
  const run = useCallback(<Result>(work: () => Promise<Result>, then?: (result: Result) => void): void => {
    if (running.current) return;
    running.current = true;
    setBusy(true);
    setProblem(null);
    void (async () => {
      try {
        const result = await work();
        if (mounted.current) then?.(result);
      } catch (error) {
        if (!hasCode(error, 'DROPPED')) setProblem(problemOf(error));
      } finally {
        running.current = false;
        setBusy(false);
      }
    })();
  }, []);

  const clear = useCallback(() => setProblem(null), []);

  return { run, busy, problem, clear };
}
