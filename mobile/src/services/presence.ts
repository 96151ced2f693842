import { BACKGROUND_LIMIT, IDLE_LIMIT, SECOND } from '@kinkeli/core';
import type { Device } from './device';

/** A read this soon after a touch is one that the user asked for. */
const REACTION_TIME = 3 * SECOND;
/** Phones set their clock back by this much when they synchronise it. */
const CLOCK_DRIFT = 5 * SECOND;

/** Knows whether the user is still there. */
export function createPresence() {
  let actedAt = 0;
  let checkedAt = 0;
  let leftAt: number | null = null;
  let ownPrompts = 0;

  return {
    acted() {
      actedAt = checkedAt = Date.now();
    },
    justActed: () => Date.now() - actedAt < REACTION_TIME,
    left() {
      checkedAt = Math.max(checkedAt, Date.now());
      if (ownPrompts === 0) leftAt ??= Date.now();
    },
    returned() {
      leftAt = null;
    },
    mustLock(): boolean {
      const now = Date.now();
      checkedAt = Math.max(checkedAt, now);
      const wasAway = leftAt !== null && now - leftAt >= BACKGROUND_LIMIT;
      return wasAway || now - actedAt >= IDLE_LIMIT || now < checkedAt - CLOCK_DRIFT;
    },
    /** The system reports the app as in the background while it shows a prompt for it. That is not leaving. */
    excused:
      <Arguments extends unknown[], Result>(prompt: (...given: Arguments) => Promise<Result>) =>
      async (...given: Arguments): Promise<Result> => {
        ownPrompts++;
        try {
          return await prompt(...given);
        } finally {
          ownPrompts--;
        }
      },
  };
}

export type Presence = ReturnType<typeof createPresence>;

export function withExcusedPrompts(device: Device, { excused }: Presence): Device {
  const { biometrics, camera, documents, location } = device;
  return {
    ...device,
    biometrics: { ...biometrics, storeKey: excused(biometrics.storeKey), releaseKey: excused(biometrics.releaseKey) },
    camera: { ...camera, permission: excused(camera.permission), scanPicture: excused(camera.scanPicture) },
    documents: {
      ...documents,
      sharePng: excused(documents.sharePng),
      savePng: excused(documents.savePng),
      sharePdf: excused(documents.sharePdf),
    },
    location: { ...location, askPermission: excused(location.askPermission), allow: excused(location.allow) },
    pickContact: excused(device.pickContact),
  };
}
