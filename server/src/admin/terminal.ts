import { formatXof, groupDigits, tidy } from '@kinkeli/core';
import { stringify } from 'csv-stringify/sync';

// Customers and other institutions write much of what is shown. `tidy` leaves no character that a terminal would obey.

export const say = (line: string): void => console.log(tidy(line));

export const progress = (line: string): void => console.error(`${tidy(line)}…`);

/** A plain number is a count. A time is shown in UTC. */
export type Cell = string | number | Date | { francs: number } | null | undefined;

export const xof = (francs: number): Cell => ({ francs });

const isMoney = (cell: Cell): cell is { francs: number } => cell instanceof Object && 'francs' in cell;

function asValue(cell: Cell): string | number {
  if (isMoney(cell)) return cell.francs;
  if (cell instanceof Date) return cell.toISOString().slice(0, 19).replace('T', ' ');
  return typeof cell === 'number' ? cell : tidy(cell ?? '');
}

export const asText = (cell: Cell): string =>
  tidy(isMoney(cell) ? formatXof(cell.francs) : typeof cell === 'number' ? groupDigits(cell) : String(asValue(cell)));

/** Text that a spreadsheet would run as a formula gets an apostrophe before it. Excel needs the BOM to read accents. */
export const toCsv = (rows: Cell[][]): string =>
  stringify(
    rows.map((row) => row.map(asValue)),
    {
      bom: true,
      escape_formulas: true,
      quoted_match: ';',
    },
  );

export function printTable(rows: Cell[][], { csv = false }: { csv?: boolean } = {}): void {
  if (csv) return console.log(toCsv(rows).replace(/\n$/, ''));
  const texts = rows.map((row) => row.map(asText));
  const widths: number[] = [];
  for (const row of texts) row.forEach((text, column) => (widths[column] = Math.max(widths[column] ?? 0, text.length)));
  const body = rows.slice(1);
  const numeric = widths.map((_, column) => {
    const filled = body.map((row) => row[column]).filter((cell) => cell || cell === 0);
    return filled.length > 0 && filled.every((cell) => typeof cell === 'number' || isMoney(cell));
  });
  for (const row of texts) {
    const padded = row.map((text, column) => text[numeric[column] ? 'padStart' : 'padEnd'](widths[column] ?? 0));
    console.log(`  ${padded.join('  ')}`.trimEnd());
  }
}

/** Cells by heading. */
export type Line = Record<string, Cell>;

/** A table, of which `lines` may be only the first of `total`, or one thing's facts. An empty fact is left out. */
export type Section = { title: string } & ({ lines: Line[]; total?: number } | { facts: Line });

function printLines(lines: Line[], options?: { csv?: boolean }): void {
  const headings = [...new Set(lines.flatMap((line) => Object.keys(line)))];
  if (lines.length > 0) printTable([headings, ...lines.map((line) => headings.map((name) => line[name]))], options);
}

function printSection(section: Section): void {
  if ('facts' in section) {
    say(section.title);
    const facts = Object.entries(section.facts).map(([name, cell]) => [name, asText(cell)]);
    return printTable(facts.filter(([, text]) => text));
  }
  const { title, lines, total = lines.length } = section;
  say(`${title}: ${total ? groupDigits(total) : 'none'}`);
  printLines(lines);
  if (total > lines.length) say(`And ${groupDigits(total - lines.length)} more, which "review --all" lists.`);
}

/** As CSV they make one table, whose first column names the section. */
export function printSections(sections: Section[], { csv = false }: { csv?: boolean } = {}): void {
  if (!csv) return sections.forEach(printSection);
  const lines = sections.flatMap((section) =>
    ('facts' in section ? [section.facts] : section.lines).map((line) => ({ Section: section.title, ...line })),
  );
  printLines(lines, { csv });
}
