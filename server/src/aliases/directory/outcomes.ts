import { maskIban } from '@kinkeli/core';
import { and, eq, ne, not } from 'drizzle-orm';
import { isDeepStrictEqual } from 'node:util';
import { copyToAccounts, NO_CHANGE } from '../../accounts/directory-entries';
import { holderOf, type Holder } from '../../accounts/holders';
import { isComplete } from '../../accounts/record';
import type { Context } from '../../context';
import type { Database } from '../../database/connect';
import { directoryEntries as entries, type DirectoryEntry } from '../../store/tables/accounts';
import { aliases } from '../../store/tables/aliases';
import { transact } from '../../store/transact';
import type { UnitOfWork } from '../../store/unit-of-work';
import { notifyAliasOwner } from '../rules';
import { planFor } from './plan';

export const sameChange = ({ id, changeId }: DirectoryEntry) =>
  and(eq(entries.id, id), eq(entries.changeId, changeId ?? id));

type Ending = (work: UnitOfWork, tx: Database, entry: DirectoryEntry, holder: Holder) => Promise<unknown>;

/** An answer may come twice, or beside a search that tells the same, and only the first ends the change. */
const endChange = (context: Context, seen: DirectoryEntry, end: Ending) =>
  transact(context, { users: [seen.userId] }, async (work, tx) => {
    const [entry] = await tx.select().from(entries).where(sameChange(seen));
    if (!entry) return;
    await end(work, tx, entry, await holderOf(tx, entry.accountId));
    await copyToAccounts(tx, [entry.userId]);
  });

const write = (tx: Database, { id }: DirectoryEntry, values: Partial<DirectoryEntry>) =>
  tx.update(entries).set(values).where(eq(entries.id, id));

async function activatePhone(work: UnitOfWork, tx: Database, { id }: DirectoryEntry): Promise<void> {
  const [alias] = await tx
    .update(aliases)
    .set({ status: 'active' })
    .where(and(eq(aliases.id, id), eq(aliases.status, 'pending')))
    .returning();
  if (!alias) return;
  notifyAliasOwner(work, alias, 'alias_added');
  // An earlier removal that was refused must never be tried again on the number's new entry.
  await tx.delete(entries).where(and(eq(entries.value, alias.value), not(entries.wanted)));
}

/** Records what the directory now has under an entry: nothing, if `holds` is null. */
export const changeMade = (context: Context, seen: DirectoryEntry, made: Pick<DirectoryEntry, 'value' | 'holds'>) =>
  endChange(context, seen, async (work, tx, entry, holder) => {
    const { id, userId, kind, wanted } = entry;
    const { holds } = made;
    if (!wanted && !holds) return tx.delete(entries).where(eq(entries.id, id));

    const addressGone = kind === 'address' && !holds;
    const now = { ...NO_CHANGE, holds, value: addressGone ? null : made.value, renew: entry.renew && holds !== null };
    await write(tx, entry, { ...now, since: work.now, dueAt: planFor({ ...entry, ...now }, holder) && work.now });
    if (kind === 'phone' && entry.change === 'create' && holds) await activatePhone(work, tx, entry);
    // Said as soon as the old code stops working, so that no phone goes on showing it.
    if (addressGone) {
      const name = maskIban(holder.account.iban);
      work.notify(userId, { type: 'security', event: 'address_changed', payloadId: id, accountId: id, name });
    }
    return undefined;
  });

/** Nothing more is sent for the entry until the record changes or the operator asks. */
export const changeRefused = (context: Context, seen: DirectoryEntry, refusal: string) =>
  endChange(context, seen, async (work, tx, entry, holder) => {
    const { id, kind, change, sent } = entry;
    if (!entry.dueAt) return undefined;
    const value = entry.holds || kind === 'phone' ? entry.value : null;

    const plan = planFor(entry, holder);
    const overtaken = plan !== null && !isDeepStrictEqual(plan, { change, sent });
    if (overtaken) return write(tx, entry, { ...NO_CHANGE, value, dueAt: work.now });
    if (kind === 'address' || change !== 'create')
      return write(tx, entry, { value, refusal, renew: false, since: work.now, dueAt: null });

    await tx.delete(entries).where(eq(entries.id, id));
    const [alias] = await tx
      .update(aliases)
      .set({ status: 'removed' })
      .where(and(eq(aliases.id, id), ne(aliases.status, 'removed')))
      .returning();
    if (alias) notifyAliasOwner(work, alias, isComplete(holder.user) ? 'alias_refused' : 'record_incomplete');
    return undefined;
  });
