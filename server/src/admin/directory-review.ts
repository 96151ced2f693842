import { groupDigits } from '@kinkeli/core';
import { and, eq, isNotNull, isNull, lte, not, or, sql } from 'drizzle-orm';
import { identityAsJson, missingFacts } from '../accounts/record';
import { outdatedFacts } from '../aliases/directory/plan';
import { columnsOf } from '../database/columns';
import type { Database } from '../database/connect';
import { accounts, directoryEntries as entries } from '../store/tables/accounts';
import { CIVIL_STATUS, IDENTITY, users, type Identity } from '../store/tables/identity';
import { COLUMNS } from '../accounts/records/columns';
import { printTable, say } from './terminal';

/** A bank that has never given a fact has every customer on a list, which would bury all else. */
const SHOWN = 20;
const total = sql`count(*) over ()`.mapWith(Number);
const limitFor = (all: boolean) => (all ? Number.MAX_SAFE_INTEGER : SHOWN);

export const headingsOf = (facts: (keyof Identity)[]): string =>
  facts.map((fact) => COLUMNS[fact].spellings[0]).join(', ');

function printList(title: string, count: number, headings: string[], lines: string[][]): void {
  say(`${title}: ${count ? groupDigits(count) : 'none'}`);
  if (count > 0) printTable([headings, ...lines]);
  if (count > lines.length) say(`And ${groupDigits(count - lines.length)} more, which "review --all" lists.`);
}

/** Those who use the app come first. */
export async function printIncompleteRecords(db: Database, all = false): Promise<void> {
  const record = columnsOf(users, ['customerNo', 'name', ...CIVIL_STATUS]);
  const signedIn = isNotNull(users.pinHash).mapWith(Boolean);
  const rows = await db
    .select({ ...record, signedIn, total })
    .from(users)
    .where(or(...CIVIL_STATUS.map((fact) => isNull(users[fact]))))
    .orderBy(isNull(users.pinHash), users.customerNo)
    .limit(limitFor(all));
  printList(
    'Customers whose record lacks what the network demands',
    rows[0]?.total ?? 0,
    ['Customer', 'Name', 'Uses the app', 'Missing'],
    rows.map((row) => [row.customerNo, row.name, row.signedIn ? 'yes' : 'no', headingsOf(missingFacts(row))]),
  );
}

/** The customers of whom the directory holds something that no modification can put right. */
export async function findOutdated(db: Database) {
  const rows = await db
    .select({ user: columnsOf(users, ['id', 'customerNo', ...IDENTITY]), holds: entries.holds })
    .from(entries)
    .innerJoin(users, eq(users.id, entries.userId))
    .where(
      and(
        entries.wanted,
        not(entries.renew),
        sql`${entries.holds} <> ${identityAsJson} and ${entries.holds} ->> 'name' is not null`,
      ),
    )
    .orderBy(users.customerNo);
  const outdated = rows.flatMap(({ user, holds }) => {
    const facts = holds ? outdatedFacts(holds, user) : [];
    return facts.length > 0 ? [{ user, facts, listedName: holds?.name ?? '' }] : [];
  });
  return [...new Map(outdated.map((one) => [one.user.id, one])).values()];
}

async function printOutdated(db: Database, all: boolean): Promise<void> {
  const outdated = await findOutdated(db);
  printList(
    'Customers to register again',
    outdated.length,
    ['Customer', 'Name', 'In the directory as', 'Changed'],
    outdated
      .slice(0, limitFor(all))
      .map(({ user, listedName, facts }) => [user.customerNo, user.name, listedName, headingsOf(facts)]),
  );
}

async function printStuckChanges(db: Database, until: Date, all: boolean): Promise<void> {
  const rows = await db
    .select({ entry: entries, customerNo: users.customerNo, iban: accounts.iban, total })
    .from(entries)
    .innerJoin(users, eq(users.id, entries.userId))
    .innerJoin(accounts, eq(accounts.id, entries.accountId))
    .where(or(isNotNull(entries.refusal), and(isNotNull(entries.dueAt), lte(entries.since, until))))
    .orderBy(entries.since, users.customerNo)
    .limit(limitFor(all));
  printList(
    'Directory changes refused or unanswered',
    rows[0]?.total ?? 0,
    ['Customer', 'Alias', 'Change', 'The network says'],
    rows.map(({ entry: { value, change, refusal }, customerNo, iban }) => [
      customerNo,
      value ?? `address of ${iban}`,
      change ?? 'not sent yet',
      refusal ?? 'nothing yet',
    ]),
  );
}

export async function reviewDirectory(db: Database, until: Date, all = false): Promise<void> {
  await printIncompleteRecords(db, all);
  await printOutdated(db, all);
  await printStuckChanges(db, until, all);
}
