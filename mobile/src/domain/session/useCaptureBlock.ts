import { useEffect } from 'react';
import { useServices } from '../store/hooks';

/** Blocks screenshots for as long as the component is mounted. */
export function useCaptureBlock() {
  const { device } = useServices();
  useEffect(() => device.screen.blockCapture(), [device]);
}
