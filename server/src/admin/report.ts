import { COUNTRIES, formatXof, localDay } from '@kinkeli/core';
import type { Store } from '../context';
import { readDayTotals, type DayTotal } from '../ledger/totals';
import { OperatorError } from '../production/operator-error';
import { book } from '../store/tables/ledger';
import { as, CSV_OPTION, type DeclareCommand } from './command';
import { day as dayArgument, DAY_HELP } from './days';
import { printTable, say, xof, type Cell } from './terminal';

const HEADINGS = ['Book', 'Item', 'Entries', 'Debits', 'Credits', 'Net'];

function addUp(totals: DayTotal[]) {
  const sum = (field: 'before' | 'lines' | 'debits' | 'credits') => totals.reduce((all, one) => all + one[field], 0);
  const [opening, debits, credits] = [sum('before'), sum('debits'), sum('credits')];
  return { opening, lines: sum('lines'), debits, credits, net: credits - debits, closing: opening + credits - debits };
}

function movementCells(totals: DayTotal[]): Cell[] {
  const { lines, debits, credits, net } = addUp(totals);
  return [lines, xof(debits), xof(credits), xof(net)];
}

const figure = (name: string, item: string, francs: number): Cell[] => [name, item, null, null, null, xof(francs)];

function rowsOf(totals: DayTotal[]): Cell[][] {
  const inBook = (name: DayTotal['book']) => totals.filter((total) => total.book === name);
  const used = book.enumValues.filter((name) => name === 'customer' || inBook(name).length > 0);
  const settlement = addUp(inBook('settlement'));
  return [
    ...used.flatMap((name) => [
      figure(name, 'Opening position', addUp(inBook(name)).opening),
      ...inBook(name)
        .filter(({ lines }) => lines > 0)
        .map((total) => [name, total.kind, ...movementCells([total])]),
      figure(name, 'Closing position', addUp(inBook(name)).closing),
    ]),
    ['summary', 'All books', ...movementCells(totals)],
    figure('summary', 'Fees earned', addUp(inBook('fees')).net),
    // The settlement book is debited with what the network has to pay the bank.
    figure('summary', 'Net position at the network', settlement.debits - settlement.credits),
  ];
}

async function report({ pool, clock, settings }: Store, day: string, { csv }: { csv?: boolean }): Promise<void> {
  const now = clock.now();
  if (COUNTRIES.every((country) => localDay(now, country) < day)) throw new OperatorError(`${day} has not begun.`);
  const all = await readDayTotals(pool, day);
  const members = COUNTRIES.map((country) => ({
    country,
    code: settings.memberCodes[country] ?? country,
    totals: all.filter((total) => total.country === country),
  })).filter(({ country, totals }) => settings.memberCodes[country] || totals.length > 0);

  if (csv) {
    const rows = members.flatMap(({ code, totals }) => rowsOf(totals).map((row) => [code, day, ...row]));
    printTable([['Member code', 'Day', ...HEADINGS], ...rows], { csv });
  } else {
    for (const { country, code, totals } of members) {
      say(`${code}, ${day}${localDay(now, country) > day ? '' : ', which is not over'}`);
      printTable([HEADINGS, ...rowsOf(totals)]);
    }
    say('A credit is positive. A positive net position is what the network owes the bank for the day.');
  }

  const unbalanced = members.flatMap(({ code, totals }) => {
    const { opening, closing } = addUp(totals);
    return opening || closing ? `${code} opens at ${formatXof(opening)} and closes at ${formatXof(closing)}` : [];
  });
  if (unbalanced.length > 0) throw new OperatorError('The books do not add up to zero. Run "audit".', unbalanced);
}

export const reportCommand: DeclareCommand = (program, { withStore }) =>
  program
    .command('report')
    .description(
      "give each member code's positions, totals by kind, fees and net position for a day; needs MEMBER_CODES",
    )
    .argument('<day>', DAY_HELP, as(dayArgument))
    .option(...CSV_OPTION)
    .action((day: string, options: { csv?: boolean }) => withStore((store) => report(store, day, options)));
