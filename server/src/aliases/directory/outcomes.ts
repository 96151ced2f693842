import { maskIban } from '@kinkeli/core';
import { and, eq, isNull, ne, not } from 'drizzle-orm';
import { isDeepStrictEqual } from 'node:util';
import { notifyAliasOwner, removeAliases, wakeClaims } from '../../accounts/alias-removal';
import { copyToAccounts, NO_CHANGE } from '../../accounts/directory-entries';
import { holderOf, type Holder } from '../../accounts/holders';
import { isComplete } from '../../accounts/record';
import type { Context } from '../../context';
import type { Database } from '../../database/connect';
import { directoryEntries as entries, type DirectoryEntry } from '../../store/tables/accounts';
import { aliasClaims, aliases } from '../../store/tables/aliases';
import { transact } from '../../store/transact';
import type { UnitOfWork } from '../../store/unit-of-work';
import { claimNumber } from '../claims/opening';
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

async function activatePhone(work: UnitOfWork, tx: Database, { id, value, wanted }: DirectoryEntry): Promise<void> {
  if (!wanted || !value) return;
  // An earlier removal that was refused must never be tried again on the number's new entry.
  await tx.delete(entries).where(and(eq(entries.value, value), not(entries.wanted)));
  const [alias] = await tx
    .update(aliases)
    .set({ status: 'active', claiming: false })
    .where(and(eq(aliases.id, id), eq(aliases.status, 'pending'), not(aliases.suspended)))
    .returning();
  if (!alias) return;
  notifyAliasOwner(work, alias, 'alias_added');
  await wakeClaims(tx, [value], work.now);
}

/** A number that another institution holds is claimed from it. Any other refusal removes the alias. */
async function phoneRefused(work: UnitOfWork, tx: Database, id: string, heldElsewhere: boolean): Promise<void> {
  const [alias] = await tx
    .select()
    .from(aliases)
    .where(and(eq(aliases.id, id), ne(aliases.status, 'removed'), not(aliases.claiming)));
  if (!alias) return;

  // A claim on this alias is that of someone who proved the number later, and whose turn it now is.
  const claimed = await tx.$count(aliasClaims, and(eq(aliasClaims.value, alias.value), isNull(aliasClaims.endedAt)));
  if (heldElsewhere && !claimed) {
    if (!(await claimNumber(work, tx, alias, {}))) notifyAliasOwner(work, alias, 'alias_refused');
    return;
  }
  const complete = isComplete(work.users.get(alias.userId));
  await removeAliases(tx, eq(aliases.id, id), work.now, complete ? 'ALIAS_REFUSED' : 'RECORD_INCOMPLETE');
  notifyAliasOwner(work, alias, complete ? 'alias_refused' : 'record_incomplete');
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
export const changeRefused = (context: Context, seen: DirectoryEntry, refusal: string, heldElsewhere = false) =>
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
    return phoneRefused(work, tx, id, heldElsewhere);
  });
