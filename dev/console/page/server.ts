import { useEffect, useState } from 'react';
import type { Controls } from '../../server/controls';

const POLL_INTERVAL = 500;

/** The latest answer of a route, and whether the last try to read it failed. */
export function usePolled<Value>(path: string) {
  const [polled, setPolled] = useState<{ value?: Value; lost?: boolean }>({});
  useEffect(() => {
    let timer: number | undefined;
    const leaving = new AbortController();
    async function read() {
      try {
        const response = await fetch(path, { signal: leaving.signal });
        setPolled({ value: await response.json() });
      } catch {
        setPolled(({ value }) => ({ value, lost: true }));
      }
      if (!leaving.signal.aborted) timer = window.setTimeout(read, POLL_INTERVAL);
    }
    void read();
    return () => {
      leaving.abort();
      clearTimeout(timer);
    };
  }, [path]);
  return polled;
}

/** Calls the world's controls. `run` gives undefined when one fails, and `failure` then says why. */
export function useControl() {
  const [busy, setBusy] = useState(false);
  const [failure, setFailure] = useState<string>();

  async function run<Name extends keyof Controls>(
    name: Name,
    ...[input]: Parameters<Controls[Name]>
  ): Promise<Awaited<ReturnType<Controls[Name]>> | undefined> {
    setBusy(true);
    try {
      const response = await fetch(`/dev/${name}`, {
        method: 'POST',
        headers: { 'Content-Type': 'application/json' },
        body: JSON.stringify(input ?? {}),
      });
      const answer = await response.json();
      setFailure(answer.error);
      return response.ok ? answer : undefined;
    } catch {
      setFailure('The dev server did not answer.');
      return undefined;
    } finally {
      setBusy(false);
    }
  }
  return { run, busy, failure };
}
