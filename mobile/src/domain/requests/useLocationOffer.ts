import { useState } from 'react';
import { useServices } from '../store/hooks';
import { useTask } from '../store/useTask';

export function useLocationOffer(onLocated: () => void) {
  const { device } = useServices();
  const { run, busy } = useTask();
  const [unavailable, setUnavailable] = useState(false);
  const allow = () => run(device.location.allow, (located) => (located ? onLocated() : setUnavailable(true)));
  return { allow, busy, unavailable };
}
