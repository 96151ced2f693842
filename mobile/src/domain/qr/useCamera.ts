import { useEffect, useRef, useState } from 'react';
import { useOnScreen } from '../session/useOnScreen';
import { useServices } from '../store/hooks';

/** The camera runs only while its screen is in front, with the app open and unlocked. */
export function useCamera(inFront: boolean) {
  const { device } = useServices();
  const visible = useOnScreen();
  const [status, setStatus] = useState<'asking' | 'granted' | 'denied' | 'broken'>('asking');
  const asked = useRef(false);
  const wanted = inFront && visible;

  // Read again on each return, since the user may come back from the system's settings.
  useEffect(() => {
    if (!wanted) return;
    device.camera.permission(!asked.current).then(setStatus, () => setStatus('broken'));
    asked.current = true;
  }, [device, wanted]);

  return {
    status,
    running: wanted && status === 'granted',
    Viewfinder: device.camera.Viewfinder,
    onError: () => setStatus('broken'),
    openSettings: device.openSettings,
  };
}
