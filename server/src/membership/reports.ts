import { addDays, countryOf, localDay, MINUTE, startOfLocalDay } from '@kinkeli/core';
import { lt, max, sql } from 'drizzle-orm';
import type { Context } from '../context';
import { someDue, workThrough } from '../database/claims';
import type { Database } from '../database/connect';
import { SEND_TIMEOUT, type Inbound } from '../gateways/network';
import { findBalances, findReports } from '../notices/reports';
import { reportRequests } from '../store/tables/membership';
import { after, before } from '../support/time';
import { every } from './periodic';

/** Time for the last transfers of a day to end. */
const AFTER_MIDNIGHT = 10 * MINUTE;
const ASK_AGAIN_AFTER = 15 * MINUTE;
const TRIES_BEFORE_WARNING = 4;
const MOST_TRIES = 96;

export interface WantedReport {
  memberCode: string;
  day: string;
  /** What came before this does not answer it. */
  wantedAt: Date;
}

/** Has a running server ask the network for these days' reports and balances. */
export const wantReports = (db: Database, wanted: WantedReport[], now: Date) =>
  db
    .insert(reportRequests)
    .values(wanted.map((one) => ({ ...one, id: one.memberCode + one.day, tries: 0, dueAt: now })))
    .onConflictDoUpdate({
      target: reportRequests.id,
      set: { wantedAt: sql`excluded.wanted_at`, tries: 0, dueAt: now },
      setWhere: lt(reportRequests.wantedAt, sql`excluded.wanted_at`),
    });

/** Which of the two has yet to come whole. */
export async function stillAwaited(db: Database, { memberCode, day, wantedAt }: WantedReport) {
  const from = startOfLocalDay(day, countryOf(memberCode)).getTime();
  const start = { from, to: from + 1 };
  const reports = await findReports(db, memberCode, start, wantedAt);
  const balances = await findBalances(db, memberCode, start, wantedAt);
  return [
    ...(reports.some(({ missingPage }) => missingPage === null) ? [] : (['report'] as const)),
    ...(balances.length > 0 ? [] : (['balance'] as const)),
  ];
}

async function wantEndedDays({ db, clock, settings }: Context): Promise<void> {
  const now = clock.now();
  const latest = await db
    .select({ memberCode: reportRequests.memberCode, day: max(reportRequests.day) })
    .from(reportRequests)
    .groupBy(reportRequests.memberCode);
  const wanted = Object.values(settings.memberCodes).flatMap((memberCode) => {
    const country = countryOf(memberCode);
    const ended = addDays(localDay(before(now, AFTER_MIDNIGHT), country), -1);
    const since = latest.find((row) => row.memberCode === memberCode)?.day ?? ended;
    // If the server has been down, it stopped within two days of `since`. Nothing settles while it is down.
    return [...new Set([since, addDays(since, 1), addDays(since, 2), ended])]
      .filter((day) => day <= ended)
      .map((day) => ({ memberCode, day, wantedAt: startOfLocalDay(addDays(day, 1), country) }));
  });
  await wantReports(db, wanted, now);
}

async function ask({ db, network, log }: Context, request: typeof reportRequests.$inferSelect): Promise<void> {
  const { id, memberCode, day, tries } = request;
  const awaited = await stillAwaited(db, request);
  if (awaited.length === 0 || tries > MOST_TRIES) {
    // Unless the operator has just asked for it again, which sets the count back.
    await db
      .update(reportRequests)
      .set({ dueAt: null })
      .where(sql`${reportRequests.id} = ${id} and ${reportRequests.tries} = ${tries}`);
    return;
  }
  if (tries === TRIES_BEFORE_WARNING + 1) log.warn({ memberCode, day, awaited }, 'report not received');
  const since = startOfLocalDay(day, countryOf(memberCode));
  await Promise.all(
    awaited.map((kind) => network.send({ type: 'askForReport', from: memberCode, kind, since }, SEND_TIMEOUT)),
  );
}

export async function askForReports(context: Context): Promise<void> {
  const { db, clock, stopping } = context;
  await every(5 * MINUTE, 'reports', wantEndedDays)(context);
  await workThrough(
    stopping,
    () =>
      db
        .update(reportRequests)
        .set({ tries: sql`${reportRequests.tries} + 1`, dueAt: after(clock.now(), ASK_AGAIN_AFTER) })
        .where(someDue(reportRequests.id, reportRequests.dueAt, clock.now()))
        .returning(),
    (request) => ask(context, request),
  );
}

/** If this message is lost, the report is asked for again. */
export const reportReady = ({ network, tasks }: Context, { id }: Inbound<'reportReady'>): void =>
  tasks.run('fetchReport', network.send({ type: 'fetchReport', id }, SEND_TIMEOUT));
