import { useEffect, useState } from 'react';
import type { AwaitedCode } from '../../services/awaitedCode';
import { useServices } from '../store/hooks';

/** The code that was asked for and has not been typed. It is looked for each time that `wanted` turns true. */
export function useAwaitedCode(wanted: boolean): AwaitedCode | undefined {
  const { awaitedCode } = useServices();
  const [code, setCode] = useState<AwaitedCode>();
  useEffect(() => {
    if (wanted) void awaitedCode.read().then(setCode);
    return () => setCode(undefined);
  }, [awaitedCode, wanted]);
  return wanted ? code : undefined;
}
