import { isRefused, refuse, Refused, type Outcome } from '../support/refusal';
import type { KeyRow } from './tables/ledger';
import type { UnitOfWork } from './unit-of-work';

export interface KeyUse {
  userId: string;
  key: string;
  content: string;
}

/** The call was made before under the same key. `resultId` is the id of what it made then. */
export class Replay {
  constructor(readonly resultId: string) {}
}

/** The answer to a key that was used before. */
export function replay(earlier: KeyRow, content: string): Outcome<Replay> {
  if (earlier.content === null) return refuse('KEY_CLOSED');
  if (earlier.content !== content) return refuse('KEY_REUSED');
  if (earlier.refusal) return new Refused(earlier.refusal);
  return earlier.resultId ? new Replay(earlier.resultId) : refuse('KEY_REUSED');
}

export function spendKey(
  work: UnitOfWork,
  { userId, key, content }: KeyUse,
  outcome: Outcome<{ id: string } | null>,
): void {
  const refusal = isRefused(outcome) ? outcome.body : null;
  work.keys.add({
    key,
    userId,
    deviceId: null,
    content,
    resultId: isRefused(outcome) ? null : (outcome?.id ?? null),
    refusal,
  });
}

/** Marks an unused key as spent, so that a submit that arrives late is refused. */
export const closeKey = (work: UnitOfWork, userId: string, key: string): KeyRow =>
  work.keys.add({ key, userId, deviceId: null, content: null, resultId: null, refusal: null });
