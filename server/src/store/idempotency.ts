import { isRefused, refuse, Refused, type Outcome } from '../support/refusal';
import type { KeyRow } from './tables/ledger';
import type { Books } from './unit-of-work';

export interface KeyUse {
  userId: string;
  key: string;
  content: string;
}

/** What a key that was used before answers now: the id of what it made, or the same refusal. */
export function replay(earlier: KeyRow, content: string): Outcome<string> {
  if (earlier.content === null) return refuse('KEY_CLOSED');
  if (earlier.content !== content) return refuse('KEY_REUSED');
  return earlier.refusal ? new Refused(earlier.refusal) : (earlier.resultId ?? refuse('KEY_REUSED'));
}

export function spendKey(
  books: Books,
  { userId, key, content }: KeyUse,
  outcome: Outcome<{ id: string } | null>,
): void {
  const refusal = isRefused(outcome) ? outcome.body : null;
  books.keys.add({ key, userId, content, resultId: isRefused(outcome) ? null : (outcome?.id ?? null), refusal });
}

/** No call that arrives later can use it. */
export const closeKey = (books: Books, userId: string, key: string): KeyRow =>
  books.keys.add({ key, userId, content: null, resultId: null, refusal: null });
