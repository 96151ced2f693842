import { groupDigits } from '@kinkeli/core';
import type { Database } from '../../database/connect';
import type { ClearingPeriod, NetworkBalance, ReportLine } from '../../gateways/messages/reports';
import { AVAILABILITY_TEST_LIFETIME } from '../../membership/availability';
import { findReports, overlap, type Report } from '../../notices/reports';
import { availabilityTests } from '../../store/tables/membership';
import { asText } from '../terminal';
import { isBookedIn, netOf, readBookedIds, readBookedItems, readItems, type Item } from './items';
import { matchLines, windowOf } from './match';

export interface Difference {
  reference?: string;
  what: string;
  /** In francs. */
  ours?: number;
  theirs?: number;
}

/** The bank's net position for the period, beside what differs. */
export interface Comparison {
  net: number;
  differences: Difference[];
}

const nameOf = ({ direction, kind }: Item): string => `${direction === 'in' ? 'Incoming' : 'Outgoing'} ${kind}`;

const about = (item: Item, fault: string, theirs?: number): Difference => ({
  reference: item.reference,
  what: `${nameOf(item)}${item.kind === 'return' ? ` of ${item.endToEndId}` : ''}: ${fault}`,
  ours: item.status === 'settled' ? item.amount : undefined,
  theirs,
});

/** Once a period's tests are forgotten, any unknown franc passes for one. A real one still shows in the net position. */
async function withoutTests(db: Database, lines: ReportLine[], { from }: ClearingPeriod, now: Date) {
  const forgotten = from < now.getTime() - AVAILABILITY_TEST_LIFETIME;
  const tests = new Set((await db.select().from(availabilityTests)).map(({ endToEndId }) => endToEndId));
  return lines.filter(({ endToEndId, amount }) => !tests.has(endToEndId) && !(forgotten && amount === 1));
}

/** Those that the network may have settled outside the period are looked for in its other reports. */
async function notInOtherReports(db: Database, { memberCode, period }: Report, absent: Item[], items: Item[]) {
  const windows = absent.map(windowOf);
  const around = [
    { from: windows.reduce((first, { from }) => Math.min(first, from), period.from), to: period.from },
    { from: period.to, to: windows.reduce((last, { to }) => Math.max(last, to), period.to) },
  ];
  let left = absent;
  for (const side of around.filter(({ from, to }) => from < to)) {
    for (const other of await findReports(db, memberCode, side)) {
      if (overlap(other.period, period)) continue;
      const { pairs } = matchLines(other, items);
      left = left.filter((item) => !pairs.has(item));
    }
  }
  return left;
}

function faultsOf({ id: reference, lines, lineCount, unreadableLines, missingPage }: Report): Difference[] {
  const held = lines.length + unreadableLines;
  const faults = [
    missingPage && `Page ${missingPage} has not come, so what the report lacks is not listed`,
    unreadableLines && `Lines that cannot be read: ${groupDigits(unreadableLines)}`,
    !missingPage && (lineCount ?? held) !== held && `The report counts ${lineCount} lines, and holds ${held}`,
  ];
  return faults.flatMap((what) => (what ? { reference, what } : []));
}

/** Each line must be a settled item, and each item that was booked in the period must be in this report or another. */
export async function compareReport(db: Database, report: Report, now: Date): Promise<Comparison> {
  const { id, memberCode, period, lines } = report;
  const booked = await readBookedIds(db, memberCode, period);
  const items = await readItems(db, memberCode, booked.concat(lines.map(({ endToEndId }) => endToEndId)));
  const { pairs, unmatched } = matchLines(report, items);
  const absent = items.filter((item) => isBookedIn(period, item) && !pairs.has(item));
  const missing = await notInOtherReports(db, report, absent, items);
  const known = new Set(items.map(({ endToEndId }) => endToEndId));
  const net = netOf([...pairs.keys(), ...missing].filter(({ status }) => status === 'settled'));

  const differences: Difference[] = [
    ...faultsOf(report),
    ...[...pairs].flatMap(([item, { amount }]) => {
      if (item.status !== 'settled') return about(item, `in the report, and ${item.status} in the books`, amount);
      return item.amount === amount ? [] : about(item, 'the amounts differ', amount);
    }),
    ...(await withoutTests(db, unmatched, period, now)).map(({ endToEndId, amount }) => ({
      reference: endToEndId,
      what: known.has(endToEndId)
        ? 'In the report once more than in the books: a return, or a double'
        : 'In the report, and not in the books',
      theirs: amount,
    })),
    ...(report.missingPage ? [] : missing.map((item) => about(item, 'settled in the books, and not in the report'))),
  ];
  if (report.net !== net)
    differences.push({ reference: id, what: "The report's net position differs", ours: net, theirs: report.net });
  return { net, differences };
}

/** A report that starts with it tells which side of that start each item fell on, so its net position is built on. */
export async function compareBalance(
  db: Database,
  { memberCode, period, net: theirs }: NetworkBalance,
  reported: { to: number; net: number } = { to: period.from, net: 0 },
): Promise<Comparison> {
  const bookedNet = async (from: number, to: number) => netOf(await readBookedItems(db, memberCode, { from, to }));
  const net = reported.net + (await bookedNet(reported.to, period.to)) - (await bookedNet(period.to, reported.to));
  return { net, differences: net === theirs ? [] : [{ what: 'The balance differs', ours: net, theirs }] };
}

/** The parts of a period in which money moved over the network, and that none of these reports covers. */
export async function findUncovered(db: Database, memberCode: string, period: ClearingPeriod, reports: Report[]) {
  const covered = reports.map((report) => report.period).sort((one, other) => one.from - other.from);
  const differences: Difference[] = [];
  let { from } = period;
  for (const next of [...covered, { from: period.to, to: period.to }]) {
    const to = Math.min(next.from, period.to);
    const items = await readBookedItems(db, memberCode, { from, to });
    if (items.length > 0) {
      const gap = [from, to].map((time) => asText(new Date(time))).join(' to ');
      differences.push({ what: `No report covers ${gap}, when ${items.length} settled`, ours: netOf(items) });
    }
    from = Math.max(from, next.to);
  }
  return differences;
}
