import { useCallback, useEffect, useRef, useState } from 'react';
import { hasCode, problemOf, type Problem } from '../../shared/problem';

/** Runs what the user asked for, one thing at a time, and keeps the problem that it ended with. */
export function useTask() {
  const [busy, setBusy] = useState(false);
  const [problem, setProblem] = useState<Problem | null>(null);
  // A second tap can come before React has drawn the first one's effect.
  const running = useRef<object>(null);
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
    const task = (running.current = {});
    const isWanted = () => running.current === task;
    setBusy(true);
    setProblem(null);
    void (async () => {
      try {
        const result = await work();
        if (mounted.current && isWanted()) then?.(result);
      } catch (error) {
        if (isWanted() && !hasCode(error, 'DROPPED')) setProblem(problemOf(error));
      } finally {
        if (isWanted()) running.current = null;
        setBusy(running.current !== null);
      }
    })();
  }, []);

  const clear = useCallback(() => setProblem(null), []);

  /** For a read that the user no longer wants: its result is dropped, and another can run at once. */
  const abandon = useCallback(() => {
    running.current = null;
    setBusy(false);
    setProblem(null);
  }, []);

  return { run, busy, problem, clear, abandon };
}
