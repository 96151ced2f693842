import { Suspense, use, useState, type ReactNode } from 'react';
import { useAppSelector } from '../../domain/store/hooks';
import { CrashBoundary } from '../CrashBoundary';
import { useAfterFirstFrame } from '../useAfterFirstFrame';

const NEVER = new Promise<never>(() => {});

function Halt({ onReached }: { onReached: () => void }) {
  // It is never mounted, so no effect could report this.
  setTimeout(onReached);
  return use(NEVER);
}

/**
 * Loads the modules that its children need, by rendering them once in the background.
 * React discards a first render that suspends, so they get no view and none of their effects runs.
 */
function Preload({ children }: { children: ReactNode }) {
  const due = useAfterFirstFrame();
  const [done, setDone] = useState(false);
  if (!due || done) return null;
  return (
    <Suspense>
      <CrashBoundary>{children}</CrashBoundary>
      <Halt onReached={() => setDone(true)} />
    </Suspense>
  );
}

/** Mounts its children at the first unlock. While the PIN is typed, it only loads their code. */
export function OnceOpened({ children }: { children: ReactNode }) {
  return useAppSelector(({ session }) => session.opened) ? children : <Preload>{children}</Preload>;
}
