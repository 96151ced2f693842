import { tidy } from '@kinkeli/core';

// Customers and other institutions write much of what is shown. `tidy` leaves no character that a terminal would obey.

export const say = (line: string): void => console.log(tidy(line));

export const progress = (line: string): void => console.error(`${tidy(line)}…`);

export function printTable(rows: string[][]): void {
  const cells = rows.map((row) => row.map(tidy));
  const widths: number[] = [];
  for (const row of cells) row.forEach((cell, index) => (widths[index] = Math.max(widths[index] ?? 0, cell.length)));
  for (const row of cells)
    console.log(`  ${row.map((cell, index) => cell.padEnd(widths[index] ?? 0)).join('  ')}`.trimEnd());
}
