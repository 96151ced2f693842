import type { Clock } from '@kinkeli/server/gateways/clock';
import { memoryStore, type Store } from '../network/store';

export interface MovableClock extends Clock {
  /** How far it is ahead of the system's clock, in milliseconds. */
  lead(): number;
  advance(milliseconds: number): void;
}

/** It keeps running, at a distance from the system's clock that the store remembers. */
export function createClock(store: Store = memoryStore): MovableClock {
  const saved = store.table<number>('clock');
  const lead = () => saved.get('lead') ?? 0;
  return {
    lead,
    now: () => new Date(Date.now() + lead()),
    advance: (milliseconds) => saved.set('lead', lead() + milliseconds),
  };
}
