import { and, inArray, isNull, ne, type SQL } from 'drizzle-orm';
import type { Database } from '../database/connect';
import { aliasClaims, aliases, type AliasRow } from '../store/tables/aliases';
import type { NotificationRow } from '../store/tables/notifications';
import type { UnitOfWork } from '../store/unit-of-work';
import { withdrawPhoneAliases } from './directory-entries';

export function notifyAliasOwner(work: UnitOfWork, alias: AliasRow, event: NotificationRow['event']): void {
  work.notify(alias.userId, { type: 'security', event, payloadId: alias.id, name: alias.value });
}

/** A claim concerns a second customer, whose lock is not held here. So the worker draws the consequences. */
export const wakeClaims = (tx: Database, numbers: string[], now: Date) =>
  tx
    .update(aliasClaims)
    .set({ dueAt: now })
    .where(and(inArray(aliasClaims.value, numbers), isNull(aliasClaims.endedAt)));

/** Removes aliases, from the directory too, under their owners' locks. It tells nobody. */
export async function removeAliases(
  tx: Database,
  which: SQL,
  now: Date,
  refusal: AliasRow['refusal'] = null,
): Promise<AliasRow[]> {
  const removed = await tx
    .update(aliases)
    .set({ status: 'removed', removedAt: now, refusal })
    .where(and(which, ne(aliases.status, 'removed')))
    .returning();
  const phones = removed.filter(({ type, verifiedAt }) => type === 'phone' && verifiedAt);
  if (phones.length === 0) return removed;

  const [ids, numbers] = [phones.map(({ id }) => id), phones.map(({ value }) => value)];
  await withdrawPhoneAliases(tx, ids, now);
  await wakeClaims(tx, numbers, now);
  return removed;
}
