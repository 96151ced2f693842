import { hasSettled, isFinal } from '@kinkeli/core';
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

/** The server's order. */
export function newestFirst(one: Transfer, other: Transfer): number {
  if (one.id === other.id) return 0;
  return one.createdAt + one.id < other.createdAt + other.id ? 1 : -1;
}

/** Replies arrive in any order, and a late one must not turn a final transfer back into a pending one. */
export function mergeTransfers(held: Transfer[], read: Transfer[]): Transfer[] {
  const byId = new Map(held.map((transfer) => [transfer.id, transfer]));
  for (const transfer of read) {
    const known = byId.get(transfer.id);
    // An unchanged one keeps its identity, so that its row is not drawn again.
    if (known?.status === transfer.status) continue;
    if (!known || isFinal(transfer) || !isFinal(known)) byId.set(transfer.id, transfer);
  }
  return [...byId.values()].sort(newestFirst);
}

/** Bounds the cache. A pending transfer stays, however old. */
export function trimTransfers(sorted: Transfer[]): Transfer[] {
  const counts = new Map<string, number>();
  return sorted.filter((transfer) => {
    const count = (counts.get(transfer.fromAccountId) ?? 0) + 1;
    counts.set(transfer.fromAccountId, count);
    return count <= CACHED_PER_ACCOUNT || !isFinal(transfer);
  });
}

/**
 * What is still worth holding once an overview has given each account's latest transfers. If those do not reach back
 * to the held ones, some are missing in between, and the older ones would make a history with a hole in it.
 */
export function withoutGaps(held: Transfer[], latest: Transfer[]): Transfer[] {
  const heldIds = new Set(held.map(({ id }) => id));
  return held.filter((transfer) => {
    const oldest = latest.filter(({ fromAccountId }) => fromAccountId === transfer.fromAccountId)[RECENT_COUNT - 1];
    return !oldest || heldIds.has(oldest.id) || newestFirst(transfer, oldest) < 0 || !isFinal(transfer);
  });
}
