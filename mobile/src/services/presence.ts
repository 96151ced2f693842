import { BACKGROUND_LIMIT, IDLE_LIMIT, SECOND } from '@kinkeli/core';

/** A read this soon after a touch is one that the user asked for. */
const REACTION_TIME = 3 * SECOND;
/** Phones set their clock back by this much when they synchronise it. */
const CLOCK_DRIFT = 5 * SECOND;

/** Knows whether the user is still there. */
export function createPresence() {
  let actedAt = 0;
  let checkedAt = 0;
  let leftAt: number | null = null;

  return {
    acted() {
      actedAt = checkedAt = Date.now();
    },
    justActed: () => Date.now() - actedAt < REACTION_TIME,
    /** The app's own prompts and pickers count too: the user can leave from one, and the app would not be told. */
    left() {
      checkedAt = Math.max(checkedAt, Date.now());
      leftAt ??= Date.now();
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
  };
}

export type Presence = ReturnType<typeof createPresence>;
