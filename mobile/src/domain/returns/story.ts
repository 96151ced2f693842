import type { RecallReason } from '@kinkeli/core';
import type { Transfer } from '@kinkeli/core/api';

export interface Step {
  what: Transfer['direction'] | 'asked' | 'unanswered' | 'refused' | 'returning' | 'returned';
  /** Null for a return that is pending. */
  at: string | null;
  reason?: RecallReason | 'unknown';
  /** A return's own row. */
  transfer?: { id: string; amount: number };
}

const happened = (what: Step['what'], at: string | null): Step[] => (at ? [{ what, at }] : []);

/** A payment, its recalls and its returns, in the order in which they happened. Empty if it has had neither. */
export function storyOf({ direction, createdAt, settledAt, recall, returns = [] }: Transfer): Step[] {
  const steps = [
    ...(recall ? [...recall.earlier, recall] : []).flatMap(({ reason, askedAt, lapsedAt, refusedAt }): Step[] => [
      { what: 'asked', at: askedAt, reason: reason ?? 'unknown' },
      ...happened('unanswered', lapsedAt),
      ...happened('refused', refusedAt),
    ]),
    ...returns.map(({ settledAt: at, ...transfer }): Step => ({ what: at ? 'returned' : 'returning', at, transfer })),
  ];
  const timeOf = ({ at }: Step) => (at ? Date.parse(at) : Number.MAX_SAFE_INTEGER);
  steps.sort((one, other) => timeOf(one) - timeOf(other));
  return steps.length > 0 ? [{ what: direction, at: settledAt ?? createdAt }, ...steps] : [];
}
