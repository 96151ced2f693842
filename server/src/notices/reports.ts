import { and, desc, eq, gt, gte, inArray, lt, sql, type SQL } from 'drizzle-orm';
import type { Database } from '../database/connect';
import type { ClearingPeriod, NetworkBalance, ReportLine, ReportPage } from '../gateways/messages/reports';
import { readBalances, readReportPage } from '../gateways/pi-spi/reports';
import { notices } from '../store/tables/notices';

/** The pages that have come of one of the network's reports, put together. */
export interface Report extends Pick<ReportPage, 'lineCount' | 'net'> {
  id: string;
  memberCode: string;
  period: ClearingPeriod;
  lines: ReportLine[];
  unreadableLines: number;
  /** The first page that has not come. Null when the report is whole. */
  missingPage: number | null;
}

/** `received` is newest first. Undefined if no page says whose report it is, and for when. */
export function assembleReport(id: string, received: ReportPage[]): Report | undefined {
  const memberCode = received.find((page) => page.memberCode)?.memberCode;
  // A report that was fetched before its period ended may come again, longer, under the same id.
  const [period] = received.flatMap((page) => page.period ?? []).sort((one, other) => other.to - one.to);
  if (!memberCode || !period) return undefined;
  const edition = received.filter((page) => (page.period ?? period).to === period.to);

  const last = edition.find((page) => page.last ?? page.number === undefined);
  const pageCount = last ? (last.number ?? 1) : Infinity;
  const byNumber = new Map(edition.toReversed().map((page) => [page.number ?? 1, page]));
  const pages = [...byNumber]
    .filter(([number]) => number <= pageCount)
    .sort(([one], [other]) => one - other)
    .map(([, page]) => page);
  let firstAbsent = 1;
  while (byNumber.has(firstAbsent)) firstAbsent++;

  const listed = pages.flatMap((page) => page.lines);
  const lines = listed.filter((line) => line !== undefined);
  return {
    ...{ id, memberCode, period, lines },
    lineCount: pages.findLast((page) => page.lineCount !== undefined)?.lineCount,
    net: pages.findLast((page) => page.net !== undefined)?.net,
    unreadableLines: listed.length - lines.length,
    missingPage: firstAbsent <= pageCount ? firstAbsent : null,
  };
}

async function readBodies(db: Database, which: SQL | undefined): Promise<object[]> {
  const rows = await db.select({ body: notices.body }).from(notices).where(which).orderBy(desc(notices.receivedAt));
  return rows.flatMap(({ body }) => (body ? (JSON.parse(body) as object) : []));
}

const isReport = eq(notices.kind, 'report');
const isBalance = eq(notices.kind, 'balance');

const touches = ({ from, to }: ClearingPeriod, receivedSince?: Date) =>
  and(
    lt(notices.periodFrom, new Date(to)),
    gt(notices.periodTo, new Date(from)),
    receivedSince && gte(notices.receivedAt, receivedSince),
  );

export const overlap = (one: ClearingPeriod, other: ClearingPeriod): boolean =>
  one.from < other.to && other.from < one.to;

export const findReport = async (db: Database, id: string): Promise<Report | undefined> =>
  assembleReport(id, (await readBodies(db, and(isReport, eq(notices.reference, id)))).map(readReportPage));

/** Those that end last come first, and of these the one received last. */
const reportIds = (db: Database, memberCode: string, which?: SQL) =>
  db
    .select({ id: sql<string>`${notices.reference}` })
    .from(notices)
    .where(and(isReport, eq(notices.memberCode, memberCode), which))
    .groupBy(notices.reference)
    .orderBy(sql`max(${notices.periodTo}) desc nulls last, max(${notices.receivedAt}) desc`);

/** A member code's reports that overlap a period, latest first. */
export async function findReports(
  db: Database,
  memberCode: string,
  period: ClearingPeriod,
  receivedSince?: Date,
): Promise<Report[]> {
  const reports = [];
  for (const { id } of await reportIds(db, memberCode, touches(period, receivedSince)))
    reports.push(await findReport(db, id));
  return reports.filter((report) => report !== undefined);
}

export async function findLatestReport(db: Database, memberCode: string): Promise<Report | undefined> {
  const [latest] = await reportIds(db, memberCode).limit(1);
  return latest && findReport(db, latest.id);
}

/** One message may give the balances of several member codes and periods. */
const balancesOf = async (db: Database, memberCode: string, which: SQL | undefined): Promise<NetworkBalance[]> =>
  (await readBodies(db, and(isBalance, which)))
    .flatMap(readBalances)
    .flatMap((balance) => (balance?.memberCode === memberCode ? balance : []))
    .sort((one, other) => other.period.to - one.period.to);

/** A member code's balances that overlap a period, latest first. */
export const findBalances = async (db: Database, memberCode: string, period: ClearingPeriod, receivedSince?: Date) =>
  (await balancesOf(db, memberCode, touches(period, receivedSince))).filter((balance) =>
    overlap(balance.period, period),
  );

export async function findLatestBalance(db: Database, memberCode: string): Promise<NetworkBalance | undefined> {
  const latest = db
    .select({ id: notices.id })
    .from(notices)
    .where(and(isBalance, sql`strpos(${notices.body}, ${memberCode}) > 0`))
    .orderBy(sql`${notices.periodTo} desc nulls last`, desc(notices.receivedAt))
    .limit(1);
  return (await balancesOf(db, memberCode, inArray(notices.id, latest)))[0];
}

/** Reports and balances that came since then, and whose period cannot be read, so that no search above finds them. */
export const findUndated = (db: Database, since: Date) =>
  db
    .select({ kind: notices.kind, reference: notices.reference })
    .from(notices)
    .where(and(inArray(notices.kind, ['report', 'balance']), gt(notices.receivedAt, since)))
    .groupBy(notices.kind, notices.reference)
    .having(sql`count(${notices.periodTo}) = 0`);
