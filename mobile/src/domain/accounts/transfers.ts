import { amountReturned, hasSettled, isFinal } from '@kinkeli/core';
import type { Transfer } from '@kinkeli/core/api';

export const RECENT_COUNT = 10;
export const CACHED_PER_ACCOUNT = 120;

/** Unlike `isFinal`, false for a status from a newer server, which may mean anything. */
export const hasOutcome = ({ status }: Transfer) =>
  status === 'settled' || status === 'rejected' || status === 'failed';

export type ShownStatus =
  Exclude<Transfer['status'], 'initiated'> | 'corrected_settled' | 'corrected_unpaid' | 'unknown';

/** The status as a customer reads it. A transfer that the network has yet to be given is pending too. */
export function shownStatus(transfer: Transfer): ShownStatus {
  const { status, correctionId } = transfer;
  if (status === 'initiated' || status === 'pending') return 'pending';
  if (!hasOutcome(transfer)) return 'unknown';
  if (!correctionId) return status;
  return hasSettled(transfer) ? 'corrected_settled' : 'corrected_unpaid';
}

export const isPaid = (transfer: Transfer) => hasOutcome(transfer) && hasSettled(transfer);

/** How much of a payment has gone back, if any has. Its words are under `returns`. */
export function returnedShare(transfer: Transfer): 'returned' | 'partly' | undefined {
  const returned = amountReturned(transfer);
  if (returned === 0) return undefined;
  return returned < transfer.amount ? 'partly' : 'returned';
}

/** The server's order. */
export function newestFirst(one: Transfer, other: Transfer): number {
  if (one.id === other.id) return 0;
  return one.createdAt + one.id < other.createdAt + other.id ? 1 : -1;
}

/** Each once, newest first. */
export const transfersWith = (entities: Record<string, Transfer>, ids: string[]): Transfer[] =>
  [...new Set(ids)].flatMap((id) => entities[id] ?? []).sort(newestFirst);

/** Bounds the cache. A pending transfer stays, however old. */
export function trimTransfers(sorted: Transfer[]): Transfer[] {
  const counts = new Map<string, number>();
  return sorted.filter((transfer) => {
    const count = (counts.get(transfer.fromAccountId) ?? 0) + 1;
    counts.set(transfer.fromAccountId, count);
    return count <= CACHED_PER_ACCOUNT || !isFinal(transfer);
  });
}

/** For each account whose latest transfers do not reach back to the held ones, the oldest of the latest. */
export function gapsBefore(latest: Transfer[], heldIds: string[]): Transfer[] {
  return [...new Set(latest.map(({ fromAccountId }) => fromAccountId))]
    .flatMap((account) => latest.filter(({ fromAccountId }) => fromAccountId === account)[RECENT_COUNT - 1] ?? [])
    .filter(({ id }) => !heldIds.includes(id));
}
