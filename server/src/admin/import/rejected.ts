import { stringify } from 'csv-stringify/sync';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import type { Field } from '../../accounts/records/columns';
import { OperatorError, reasonOf } from '../../production/operator-error';
import type { Spreadsheet } from '../../production/spreadsheet';
import { groupBy } from '../../support/group-by';

/** The two columns that a file of rejected rows has before those of the import. */
export const ADDED_HEADINGS = ['Rejected row', 'Rejected because'];

/** A spreadsheet would drop a leading zero, and round a long number. The import takes the apostrophe off again. */
const keptAsText = (cell: string): string => (/^(0\d+|\d{12,})$/.test(cell) ? `'${cell}` : cell);

function rejectedRows(sheet: Spreadsheet<Field>, heldBack: Map<number, string>): string {
  const { headings, delimiter } = sheet;
  const faultsOf = groupBy(sheet.blamed, ({ row }) => row);
  const last = headings.length - 1;

  function line(added: string[], cells: string[]): string {
    // Cells beyond the header join the last one: once a spreadsheet had saved them in a column, they would go unread.
    const fitted =
      cells.length > headings.length ? [...cells.slice(0, last), cells.slice(last).join(delimiter)] : cells;
    const own = fitted.filter((_, index) => !ADDED_HEADINGS.includes(headings[index] ?? '')).map(keptAsText);
    return stringify([[...added, ...own]], {
      delimiter,
      escape_formulas: true,
      quoted_match: /[;,]/,
      bom: added === ADDED_HEADINGS,
    });
  }

  const lines = [line(ADDED_HEADINGS, headings)];
  sheet.eachRecord((row, cells) => {
    const faults = faultsOf.get(row)?.map(({ index, cause }) => [headings[index], cause].filter(Boolean).join(': '));
    const cause = faults?.join(' | ') ?? heldBack.get(row);
    if (cause) lines.push(line([String(row), cause], cells));
  });
  return lines.join('');
}

/** Writes the rejected rows, with their causes, as a file that can be corrected and imported. */
export function writeRejected(path: string, sheet: Spreadsheet<Field>, heldBack: Map<number, string>): void {
  const content = rejectedRows(sheet, heldBack);
  try {
    if (!existsSync(path)) writeFileSync(path, content, { flag: 'wx', mode: 0o600 });
    else if (readFileSync(path, 'utf8') !== content)
      throw new Error(`${path} exists, and may hold corrections. Remove it, or name another file.`);
  } catch (error) {
    throw new OperatorError(`Nothing was imported. The rejected rows cannot be written: ${reasonOf(error)}`);
  }
}
