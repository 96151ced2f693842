import { and, eq, isNotNull, isNull, ne, not, or, sql } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import type { Database } from '../database/connect';
import { bulkInsert, isAnyOf } from '../database/statements';
import { accounts, directoryEntries as entries, type DirectoryEntry } from '../store/tables/accounts';
import { users } from '../store/tables/identity';
import { identityAsJson } from './record';

// Each function here needs the lock of the customers whom it names.

/** An entry with nothing under way. */
export const NO_CHANGE = { change: null, changeId: null, sent: null, repeated: false, refusal: null };

type Subject = Pick<DirectoryEntry, 'id' | 'userId' | 'accountId' | 'kind' | 'value'>;

const newEntry = ({ id, userId, accountId, kind, value }: Subject, now: Date): DirectoryEntry => ({
  ...{ id, userId, accountId, kind, value },
  ...NO_CHANGE,
  wanted: true,
  renew: false,
  holds: null,
  since: now,
  dueAt: now,
});

const addressEntry = ({ id, userId }: { id: string; userId: string }, now: Date) =>
  newEntry({ id, userId, accountId: id, kind: 'address', value: null }, now);

const insertEntries = bulkInsert(entries);

export const wantAddressesOfNew = (tx: Database, opened: { id: string; userId: string }[], now: Date) =>
  insertEntries(
    tx,
    opened.map((account) => addressEntry(account, now)),
  );

/** Asks for the payment addresses that a customer lacks, also those that were refused. */
export async function wantAddresses(tx: Database, userId: string, now: Date): Promise<void> {
  const lacking = await tx
    .select({ id: accounts.id, userId: accounts.userId })
    .from(accounts)
    .where(and(eq(accounts.userId, userId), isNull(accounts.paymentAddress), ne(accounts.status, 'closed')));
  if (lacking.length === 0) return;
  await tx
    .insert(entries)
    .values(lacking.map((account) => addressEntry(account, now)))
    .onConflictDoUpdate({
      target: entries.id,
      set: { ...NO_CHANGE, since: now, dueAt: now },
      setWhere: isNull(entries.dueAt),
    });
}

export const wantPhoneAlias = (tx: Database, alias: Omit<Subject, 'kind'>, now: Date) =>
  tx
    .insert(entries)
    .values(newEntry({ ...alias, kind: 'phone' }, now))
    .onConflictDoNothing();

/** A change that is under way is left alone: what comes next is decided when it ends. */
const atRest = or(isNull(entries.change), isNull(entries.dueAt));

const wake = (tx: Database, by: 'id' | 'userId' | 'accountId' | 'value', ids: string[], now: Date) =>
  tx
    .update(entries)
    .set({ ...NO_CHANGE, since: now, dueAt: now })
    .where(and(isAnyOf(entries[by], 'ids'), atRest))
    .execute({ ids });

export async function withdrawPhoneAliases(tx: Database, ids: string[], now: Date): Promise<void> {
  await tx.update(entries).set({ wanted: false }).where(isAnyOf(entries.id, 'ids')).execute({ ids });
  await wake(tx, 'id', ids, now);
}

/** The directory cannot change an entry's account. So the old entry is removed, under an id of its own, and a new one made. */
export async function movePhoneAlias(tx: Database, moved: Omit<Subject, 'kind'>, now: Date): Promise<void> {
  const [old] = await tx.update(entries).set({ id: randomUUID() }).where(eq(entries.id, moved.id)).returning();
  if (!old) return;
  await withdrawPhoneAliases(tx, [old.id], now);
  await wantPhoneAlias(tx, moved, now);
}

/**
 * Tries again what the directory refused while a number was claimed. A removal is taken as already sent, so that a
 * search comes first: the number may be its claimant's by now.
 */
export async function resumeAfterClaim(tx: Database, number: string, now: Date): Promise<void> {
  await wake(tx, 'value', [number], now);
  await tx
    .update(entries)
    .set({ ...NO_CHANGE, change: 'remove', changeId: sql`gen_random_uuid()`, dueAt: now })
    .where(and(eq(entries.value, number), not(entries.wanted), isNotNull(entries.holds)));
}

export async function withdrawAccount(tx: Database, accountId: string, now: Date): Promise<void> {
  await tx.update(entries).set({ wanted: false, renew: false }).where(eq(entries.accountId, accountId));
  await wake(tx, 'accountId', [accountId], now);
}

/** A reopened account keeps its address if the directory has yet to drop it, and otherwise gets a new one. */
export async function restoreAddress(tx: Database, account: { id: string; userId: string }, now: Date): Promise<void> {
  await tx
    .insert(entries)
    .values(addressEntry(account, now))
    .onConflictDoUpdate({ target: entries.id, set: { wanted: true } });
  await wake(tx, 'id', [account.id], now);
}

/** Payments and the app read what they need of an account's entries from the account itself. */
export const copyToAccounts = (tx: Database, userIds: string[]) =>
  tx
    .update(accounts)
    .set({
      paymentAddress: sql`(select value from ${entries} where id = ${accounts.id} and holds is not null)`,
      addressRefused: sql`exists (select from ${entries} where id = ${accounts.id} and holds is null and due_at is null)`,
      listedAs: sql`nullif(
        (select holds from ${entries} where account_id = ${accounts.id} and wanted and holds is not null
          order by kind, id limit 1),
        ${identityAsJson})`,
    })
    .from(users)
    .where(and(eq(users.id, accounts.userId), isAnyOf(users.id, 'ids')))
    .execute({ ids: userIds });

/** Has the directory brought up to date with these customers' records, and what it refused tried again. */
export async function recordsChanged(tx: Database, userIds: string[], now: Date): Promise<void> {
  if (userIds.length === 0) return;
  await wake(tx, 'userId', userIds, now);
  await copyToAccounts(tx, userIds);
}

/** Has these entries of a customer removed and then created from the record. */
export async function renewEntries(tx: Database, userId: string, ids: string[], now: Date): Promise<void> {
  await tx
    .update(entries)
    .set({ renew: true })
    .where(and(isAnyOf(entries.id, 'ids'), isNotNull(entries.holds)))
    .execute({ ids });
  await recordsChanged(tx, [userId], now);
}
