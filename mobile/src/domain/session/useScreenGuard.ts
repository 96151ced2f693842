import { useEffect } from 'react';
import type { ScreenGuard } from '../../services/device';
import { useServices } from '../store/hooks';

/** Holds one of the screen's settings for as long as the component is mounted and `active`. */
export function useScreenGuard(setting: keyof ScreenGuard, active = true) {
  const { device } = useServices();
  useEffect(() => (active ? device.screen[setting]() : undefined), [device, setting, active]);
}
