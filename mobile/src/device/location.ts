import { SECOND } from '@kinkeli/core';
import type { Position } from '@kinkeli/core/api';
import {
  getForegroundPermissionsAsync,
  getLastKnownPositionAsync,
  PermissionStatus,
  requestForegroundPermissionsAsync,
} from 'expo-location';
import type { Locator } from '../services/device';

/** To about a kilometre. */
const round = (degrees: number) => Math.round(degrees * 100) / 100;

async function askOnce(): Promise<void> {
  const { status } = await getForegroundPermissionsAsync();
  if (status === PermissionStatus.UNDETERMINED) await requestForegroundPermissionsAsync();
}

/** Rejects without the permission, and asks nothing. */
async function lastPosition(): Promise<Position | null> {
  const coords = (await getLastKnownPositionAsync())?.coords;
  return coords ? { latitude: round(coords.latitude), longitude: round(coords.longitude) } : null;
}

export const location: Locator = {
  askPermission: () => askOnce().catch(() => undefined),

  coarsePosition: () =>
    new Promise((resolve) => {
      const timer = setTimeout(() => resolve(null), SECOND);
      lastPosition()
        .finally(() => clearTimeout(timer))
        .then(resolve, () => resolve(null));
    }),
};
