import { and, eq, isNotNull, isNull, lte, not, or, sql } from 'drizzle-orm';
import { identityAsJson, isIncomplete, missingFacts } from '../accounts/record';
import { headingOf } from '../accounts/records/columns';
import { PASSES_AFTER } from '../aliases/claims/terms';
import { outdatedFacts } from '../aliases/directory/plan';
import { awaitsClaim } from '../aliases/directory/sending';
import { columnsOf } from '../database/columns';
import type { Database } from '../database/connect';
import { accounts, directoryEntries as entries } from '../store/tables/accounts';
import { aliasClaims } from '../store/tables/aliases';
import { DEMANDED_FACTS, IDENTITY, users, type DemandedFacts, type Identity } from '../store/tables/identity';
import { before } from '../support/time';
import type { List, Window } from './review/list';
import { printSections, type Line, type Section } from './terminal';

/** A bank that has never given a fact has every customer on a list, which would bury all else. */
export const SHOWN = 20;
const total = sql`count(*) over ()`.mapWith(Number);

const headingsOf = (facts: (keyof Identity)[]): string => facts.map(headingOf).join(', ');

export const describeMissing = (record: DemandedFacts): string =>
  missingFacts(record)
    .map((fact) => (fact === 'idKind' ? 'National ID or passport' : headingOf(fact)))
    .join(', ');

/** Those who use the app come first. */
export async function incompleteRecords(db: Database, all = false): Promise<Section> {
  const record = columnsOf(users, ['customerNo', 'name', ...DEMANDED_FACTS]);
  const signedIn = isNotNull(users.pinHash).mapWith(Boolean);
  const rows = await db
    .select({ ...record, signedIn, total })
    .from(users)
    .where(isIncomplete)
    .orderBy(isNull(users.pinHash), users.customerNo)
    .limit(all ? Number.MAX_SAFE_INTEGER : SHOWN);
  return {
    title: 'Customers whose record lacks what the network demands',
    total: rows[0]?.total,
    lines: rows.map((row) => ({
      Customer: row.customerNo,
      Name: row.name,
      'Uses the app': row.signedIn ? 'yes' : 'no',
      Missing: describeMissing(row),
    })),
  };
}

export const printIncompleteRecords = async (db: Database): Promise<void> =>
  printSections([await incompleteRecords(db)]);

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

async function stuckChanges(db: Database, until: Date): Promise<Line[]> {
  const entry = columnsOf(entries, ['value', 'change', 'refusal', 'since']);
  const rows = await db
    .select({
      ...entry,
      customerNo: users.customerNo,
      iban: accounts.iban,
    })
    .from(entries)
    .innerJoin(users, eq(users.id, entries.userId))
    .innerJoin(accounts, eq(accounts.id, entries.accountId))
    .where(or(isNotNull(entries.refusal), and(isNotNull(entries.dueAt), lte(entries.since, until), not(awaitsClaim))))
    .orderBy(entries.since, users.customerNo);
  return rows.map(({ value, change, refusal, since, customerNo, iban }) => ({
    'Since (UTC)': since,
    Customer: customerNo,
    Alias: value ?? `address of ${iban}`,
    Change: change ?? 'not sent yet',
    'The network says': refusal ?? 'nothing yet',
  }));
}

/** Those that the network has not taken, that have outlasted their 14 days, or whose answer it has not confirmed. */
function stuckClaims(db: Database, until: Date): Promise<Line[]> {
  const { value, direction, status, networkId, openedAt, endedAt, dueAt } = aliasClaims;
  const notTaken = and(eq(status, 'requested'), lte(openedAt, until));
  return db
    .select({ 'Since (UTC)': openedAt, Number: value, Claim: networkId, Direction: direction, Status: status })
    .from(aliasClaims)
    .where(and(isNotNull(dueAt), or(notTaken, lte(openedAt, before(until, PASSES_AFTER)), lte(endedAt, until))))
    .orderBy(openedAt);
}

export async function directoryLists(db: Database, { until }: Window): Promise<List[]> {
  const outdated = (await findOutdated(db)).map(({ user, listedName, facts }) => ({
    Customer: user.customerNo,
    Name: user.name,
    'In the directory as': listedName,
    Changed: headingsOf(facts),
  }));
  const both = { needs: 'acknowledgement', long: true } as const;
  return [
    { title: 'Customers to register again', lines: outdated, ...both },
    { title: 'Directory changes refused or unanswered', lines: await stuckChanges(db, until), ...both },
    { title: 'Claims on numbers that await the network', lines: await stuckClaims(db, until), ...both },
  ];
}
