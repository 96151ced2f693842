import { useEffect, useEffectEvent, useRef, useState } from 'react';

/** The codes of one poster are reported one by one. */
const GATHERING_MS = 150;

/**
 * The camera reports a code many times a second. This hands over the codes that come into view together, each only once,
 * so that coming back from a payment does not start it again. `repeated` says that such a code is in view.
 */
export function useCameraCodes(listening: boolean, onCodes: (codes: string[]) => void) {
  const handled = useRef(new Set<string>());
  const gathered = useRef(new Set<string>());
  const [status, setStatus] = useState<'idle' | 'gathering' | 'repeated'>('idle');

  const handOver = useEffectEvent(() => {
    const codes = [...gathered.current];
    gathered.current.clear();
    setStatus('idle');
    if (!listening) return;
    codes.forEach((raw) => handled.current.add(raw));
    onCodes(codes);
  });

  useEffect(() => {
    if (status !== 'gathering') return;
    const timer = setTimeout(() => handOver(), GATHERING_MS);
    return () => clearTimeout(timer);
  }, [status]);

  return {
    repeated: listening && status === 'repeated',
    onCode(raw: string) {
      if (!listening) return;
      if (!handled.current.has(raw)) gathered.current.add(raw);
      setStatus(gathered.current.size > 0 ? 'gathering' : 'repeated');
    },
    forget: () => handled.current.clear(),
  };
}
