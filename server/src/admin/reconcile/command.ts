import { addDays, countryOf, DAY, groupDigits, SECOND, startOfLocalDay, tidyIdentifier } from '@kinkeli/core';
import { setTimeout as sleep } from 'node:timers/promises';
import type { Store } from '../../context';
import { INDEX_PLANS_ONLY, inSnapshot, openDatabase, type Database } from '../../database/connect';
import type { ClearingPeriod, NetworkBalance } from '../../gateways/messages/reports';
import { stillAwaited, wantReports } from '../../membership/reports';
import {
  findBalances,
  findLatestBalance,
  findLatestReport,
  findReport,
  findReports,
  findUndated,
  type Report,
} from '../../notices/reports';
import { OperatorError, quoted } from '../../production/operator-error';
import { whole } from '../../production/values';
import { as, CSV_OPTION, type DeclareCommand } from '../command';
import { DAY_HELP, readDay, today } from '../days';
import { printTable, progress, say, xof, type Cell } from '../terminal';
import { compareBalance, compareReport, findUncovered, type Difference } from './compare';

/** What is compared for one member code. */
interface Scope {
  memberCode: string;
  reports: Report[];
  balances: NetworkBalance[];
  /** The time for which a report should have come. */
  due?: ClearingPeriod;
}

function periodOf(day: string, memberCode: string): ClearingPeriod {
  const from = startOfLocalDay(day, countryOf(memberCode)).getTime();
  return { from, to: from + DAY };
}

/** Of a list that has the latest first, those that no later one includes. */
const current = <One extends { period: ClearingPeriod }>(all: One[]): One[] =>
  all.filter(({ period }, index) => !all.slice(0, index).some((later) => later.period.from <= period.from));

async function scopeOfDay(db: Database, memberCode: string, day: string, now: Date): Promise<Scope> {
  const period = periodOf(day, memberCode);
  const reports = current(await findReports(db, memberCode, period));
  const balances = current(await findBalances(db, memberCode, period));
  const to = period.to > now.getTime() ? (reports[0]?.period.to ?? period.to) : period.to;
  return { memberCode, reports, balances, due: { ...period, to } };
}

async function latestScope(db: Database, memberCode: string): Promise<Scope> {
  const [report, balance] = [await findLatestReport(db, memberCode), await findLatestBalance(db, memberCode)];
  const yesterday = periodOf(addDays(today(), -1), memberCode);
  return {
    memberCode,
    reports: report ? [report] : [],
    balances: balance ? [balance] : [],
    // An old report that agrees must not pass for yesterday's.
    due: { ...yesterday, from: Math.max(yesterday.from, report?.period.to ?? 0) },
  };
}

async function scopeOfReport(db: Database, typed: string): Promise<Scope> {
  const report = await findReport(db, tidyIdentifier(typed).toUpperCase());
  if (!report)
    throw new OperatorError(`${quoted(typed)} is neither a day (${DAY_HELP}) nor the id of a report that can be read.`);
  const { memberCode, period } = report;
  const balances = (await findBalances(db, memberCode, period)).filter((one) => one.period.from === period.from);
  return { memberCode, reports: [report], balances: current(balances) };
}

async function compare(db: Database, { memberCode, reports, balances, due }: Scope, now: Date) {
  const compared: Cell[][] = [];
  const differences: Difference[][] = [];
  const reported = new Map<number, { to: number; net: number }>();
  const note = (name: string, { period, net }: Report | NetworkBalance, ours: number) =>
    compared.push([memberCode, name, new Date(period.from), new Date(period.to), xof(ours), amount(net)]);

  for (const report of reports) {
    const result = await compareReport(db, report, now);
    reported.set(report.period.from, { to: report.period.to, net: result.net });
    note(report.id, report, result.net);
    differences.push(result.differences);
  }
  for (const balance of balances) {
    const result = await compareBalance(db, balance, reported.get(balance.period.from));
    note('Balance', balance, result.net);
    differences.push(result.differences);
  }
  if (due) differences.push(await findUncovered(db, memberCode, due, reports));
  return {
    compared,
    differences: differences
      .flat()
      .map(({ reference, what, ours, theirs }): Cell[] => [memberCode, reference, amount(ours), amount(theirs), what]),
  };
}

const amount = (francs: number | undefined): Cell => (francs === undefined ? null : xof(francs));

async function askAndWait({ pool, clock, settings }: Store, day: string, seconds: number): Promise<void> {
  const db = openDatabase(pool);
  const wantedAt = clock.now();
  const wanted = Object.values(settings.memberCodes)
    .filter((memberCode) => periodOf(day, memberCode).from < wantedAt.getTime())
    .map((memberCode) => ({ memberCode, day, wantedAt }));
  if (wanted.length === 0) throw new OperatorError(`${day} has not begun.`);
  await wantReports(db, wanted, wantedAt);
  progress("Waiting for the network's answer");
  const deadline = performance.now() + seconds * SECOND;
  for (const one of wanted) {
    while ((await stillAwaited(db, one)).length > 0) {
      if (performance.now() > deadline)
        throw new OperatorError(
          `The report and balance of ${one.memberCode} have not come. A running server goes on asking for them.`,
        );
      await sleep(SECOND / 2);
    }
  }
}

interface Options {
  ask?: boolean;
  wait: number;
  csv?: boolean;
}

async function reconcile(store: Store, which: string | undefined, { ask, wait, csv }: Options): Promise<void> {
  const day = which ? readDay(which) : ask ? today() : undefined;
  if (ask) {
    if (!day) throw new OperatorError(`--ask takes a day: ${DAY_HELP}.`);
    await askAndWait(store, day, wait);
  }

  const now = store.clock.now();
  async function read(db: Database) {
    const scopes = await Promise.all(
      which && !day
        ? [scopeOfReport(db, which)]
        : Object.values(store.settings.memberCodes).map((code) =>
            day ? scopeOfDay(db, code, day, now) : latestScope(db, code),
          ),
    );
    const results = [];
    for (const scope of scopes) results.push(await compare(db, scope, now));
    const undated = which ? [] : await findUndated(db, new Date(now.getTime() - DAY));
    return {
      compared: results.flatMap((result) => result.compared),
      differences: results
        .flatMap((result) => result.differences)
        .concat(undated.map(({ kind, reference }) => [null, reference, null, null, `A ${kind} cannot be read`])),
    };
  }
  const { compared, differences } = await inSnapshot(store.pool, read, INDEX_PLANS_ONLY);

  if (compared.length > 0 && !csv) {
    say('Compared, with the net position of each:');
    printTable([['Member code', 'Report', 'From (UTC)', 'To (UTC)', 'Ours', "The network's"], ...compared]);
  }
  if (differences.length > 0 || csv) {
    if (!csv) say('Differences:');
    printTable([['Member code', 'Reference', 'Ours', "The network's", 'Difference'], ...differences], { csv });
  }
  if (compared.length === 0)
    throw new OperatorError(
      `No report or balance has come${day ? ` for ${day}` : ''}. --ask has the server ask for it.`,
    );
  if (differences.length > 0)
    throw new OperatorError(`The books and the network disagree. Differences: ${groupDigits(differences.length)}`);
  if (!csv) say('The books and the network agree.');
}

export const reconcileCommand: DeclareCommand = (program, { withStore }) =>
  program
    .command('reconcile')
    .description(
      "hold the network's reports and balances against the books, and exit with 1 if they differ; needs MEMBER_CODES",
    )
    .argument('[day or report]', `${DAY_HELP}, or a report's id; without it, each member code's latest report`)
    .option('--ask', "first have a running server fetch that day's reports anew, or today's")
    .option('--wait <seconds>', 'how long --ask waits for them', as(whole(0, 3600)), 60)
    .option(...CSV_OPTION)
    .action((which: string | undefined, options: Options) => withStore((store) => reconcile(store, which, options)));
