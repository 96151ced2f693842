import { useState } from 'react';
import { useAppSelector } from '../store/hooks';

/** State for a PIN or what it releases. It is forgotten when the app locks or leaves the front, as another hand may follow. */
export function useSecretState<Value>(initial: Value) {
  const sitting = useAppSelector(({ session, connection }) => connection.foreground && session.status);
  const [lastSitting, setLastSitting] = useState(sitting);
  const [value, setValue] = useState(initial);
  if (sitting !== lastSitting) {
    setLastSitting(sitting);
    setValue(initial);
  }
  return [value, setValue] as const;
}
