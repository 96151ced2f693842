import { coarsen, SECOND } from '@kinkeli/core';
import type { Position } from '@kinkeli/core/api';
import {
  Accuracy,
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  getLastKnownPositionAsync,
  PermissionStatus,
  requestForegroundPermissionsAsync,
} from 'expo-location';
import { Linking } from 'react-native';
import type { Locator } from '../services/device';

/** How long a user who has just allowed location waits for the phone's first fix. */
const FIRST_FIX_TIMEOUT = 20 * SECOND;

/** Null if it fails or is late. */
const within = <Value>(timeout: number, work: Promise<Value>): Promise<Value | null> =>
  new Promise((resolve) => {
    const timer = setTimeout(() => resolve(null), timeout);
    work.finally(() => clearTimeout(timer)).then(resolve, () => resolve(null));
  });

/** With location switched off, Android offers to switch it on unless it is told not to. */
const freshFix = (mayShowUserSettingsDialog: boolean) =>
  getCurrentPositionAsync({ accuracy: Accuracy.Low, mayShowUserSettingsDialog });

async function askOnce(): Promise<void> {
  const { status } = await getForegroundPermissionsAsync();
  if (status === PermissionStatus.UNDETERMINED) await requestForegroundPermissionsAsync();
}

async function askAgain(): Promise<boolean> {
  const { granted, canAskAgain } = await getForegroundPermissionsAsync();
  if (!granted && !canAskAgain) {
    await Linking.openSettings();
    return false;
  }
  const allowed = granted || (await requestForegroundPermissionsAsync()).granted;
  return allowed && (await within(FIRST_FIX_TIMEOUT, freshFix(true))) !== null;
}

/** A phone knows no position until some app has asked for one. A fix that comes too late serves the next time. */
async function knownPosition(): Promise<Position | null> {
  if (!(await getForegroundPermissionsAsync()).granted) return null;
  const { coords } = (await getLastKnownPositionAsync()) ?? (await freshFix(false));
  return { latitude: coarsen(coords.latitude), longitude: coarsen(coords.longitude) };
}

export const location: Locator = {
  askPermission: () => askOnce().catch(() => undefined),
  allow: () => askAgain().catch(() => false),
  coarsePosition: () => within(SECOND, knownPosition()),
};
