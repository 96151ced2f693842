import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { Platform } from 'react-native';
import type { ScreenGuard } from '../services/device';
import { ignore } from '../shared/problem';
import { overlapping, suspendable } from './overlapping';

const RETRY_MS = 200;
const FULL_BLUR = 1;

const blockCapture = overlapping(() => {
  let held = true;
  // Both systems refuse until the app's window is on screen, and Unlock is the first thing drawn.
  const block = () => {
    if (held) preventScreenCaptureAsync().catch(() => setTimeout(block, RETRY_MS));
  };
  block();
  return () => {
    held = false;
    // Android refuses once the window is gone, and the block has then gone with it.
    allowScreenCaptureAsync().catch(ignore);
  };
});

const blurWhenInactive = overlapping(() => {
  void enableAppSwitcherProtectionAsync(FULL_BLUR);
  return () => void disableAppSwitcherProtectionAsync();
});

const keepAwake = overlapping(() => {
  activateKeepAwakeAsync().catch(ignore);
  return () => void deactivateKeepAwake().catch(ignore);
});

// Android has one flag for both, and takes the switcher's picture before the app learns that it is leaving.
const [hideFromSwitcher, allowCapture] =
  Platform.OS === 'ios' ? [blurWhenInactive, () => ignore] : suspendable(blockCapture);

export const screen: ScreenGuard = { blockCapture, hideFromSwitcher, allowCapture, keepAwake };
