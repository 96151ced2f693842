import { overlapping } from '@kinkeli/mobile/src/device/overlapping';
import type { ScreenGuard } from '@kinkeli/mobile/src/services/device';
import { GUARD_ATTRIBUTES } from '../switches';

const marking = (attribute: string) =>
  overlapping(() => {
    document.documentElement.setAttribute(attribute, '');
    return () => document.documentElement.removeAttribute(attribute);
  });

export const screen: ScreenGuard = {
  blockCapture: marking(GUARD_ATTRIBUTES.capture),
  hideFromSwitcher: marking(GUARD_ATTRIBUTES.switcher),
  allowCapture: marking(GUARD_ATTRIBUTES.capturable),
  keepAwake: marking(GUARD_ATTRIBUTES.awake),
};
