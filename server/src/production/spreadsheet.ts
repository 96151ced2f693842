import { tidy } from '@kinkeli/core';
import { CsvError, parse, type Options } from 'csv-parse/sync';
import { isUtf8 } from 'node:buffer';
import { createHash } from 'node:crypto';
import { readFileSync, statSync } from 'node:fs';
import { headerReader, letterOf, type ChosenColumns, type Column } from './headings';
import { OperatorError, reasonOf } from './operator-error';

export interface Fault {
  row: number;
  /** The column's place, from 0. */
  index: number;
  cause: string;
}

/** Rows are numbered as a spreadsheet shows them. Empty ones, and repeats of the header, are left out. */
export interface Spreadsheet<Field> {
  sha256(): string;
  delimiter: string;
  headings: string[];
  /** Headings that name no field. */
  ignored: string[];
  eachRecord(take: (row: number, cells: string[]) => void): void;
  /** Gives the rows whose cells can be told apart, and blames the others. False if it could not read to the end. */
  eachRow(take: (row: number, cell: (field: Field) => string, cells: string[]) => void): boolean;
  blame(row: number, field: Field, cause: string): void;
  blamed: readonly Fault[];
  /** All that was blamed, in words and in the order of the file. */
  faults(): string[];
}

const MAX_MEGABYTES = 50;
const DELIMITERS = [';', ',', '\t'];
const HEADER_WITHIN_ROWS = 30;
const FORMAT: Options = {
  bom: true,
  record_delimiter: ['\r\n', '\n', '\r'],
  relax_column_count: true,
  relax_quotes: true,
  ltrim: true,
};

/** Exports put an apostrophe before what a spreadsheet would take for a formula or a number. */
const readCell = (text: string): string => tidy(text).replace(/^'(?=[=+@\d＝＋－＠-])/, '');

function readUtf8(path: string): Buffer {
  let bytes;
  try {
    bytes = statSync(path).size <= MAX_MEGABYTES * 1e6 && readFileSync(path);
  } catch (error) {
    throw new OperatorError(`The file cannot be read: ${reasonOf(error)}`);
  }
  if (!bytes) throw new OperatorError(`The file is over ${MAX_MEGABYTES} MB. Split it.`);
  if (!isUtf8(bytes)) throw new OperatorError('The file is not UTF-8 text. Save it as "CSV UTF-8".');
  if (bytes.includes(0))
    throw new OperatorError('The file is not UTF-8 text. It holds a NUL character, as UTF-16 does.');
  return bytes;
}

/** The row, and the delimiter, that give the most known headings. A title may stand above it. */
function findHeader(bytes: Buffer, isKnown: (heading: string) => boolean) {
  let best = { delimiter: ';', row: 0, headings: [] as string[], known: 0 };
  for (const delimiter of DELIMITERS) {
    const rows = parse(bytes, { ...FORMAT, delimiter, to: HEADER_WITHIN_ROWS, skip_records_with_error: true });
    for (const [index, cells] of rows.entries()) {
      const known = cells.filter(isKnown).length;
      if (known > best.known) best = { delimiter, row: index + 1, headings: cells.map(tidy), known };
    }
  }
  return best;
}

/** Opens a CSV file as a French or English spreadsheet saves it. Its columns may come in any order. */
export function openSpreadsheet<Field extends string>(
  path: string,
  columns: Record<Field, Column>,
  chosen?: ChosenColumns<NoInfer<Field>>,
): Spreadsheet<Field> {
  const bytes = readUtf8(path);
  const reader = headerReader(columns, chosen);
  const { row: headerRow, headings, delimiter } = findHeader(bytes, reader.isKnown);
  const { places, unclear } = reader.place(headings);
  if (unclear.length > 0) {
    const wrong = headerRow ? `The header in row ${headerRow} is wrong` : 'The file has no header';
    throw new OperatorError(
      `${wrong}${chosen ? '. To say what a column holds, add --column "Heading=Field"' : ''}:`,
      unclear,
    );
  }

  const blamed: Fault[] = [];
  const read = new Set(places.values());

  /** Returns the fault that stopped it, if one did. */
  function scan(take: (row: number, cells: string[]) => void): Fault | null {
    let row = 0;
    function onRecord(record: string[]): null {
      const cells = record.map(readCell);
      if (++row > headerRow && cells.some((cell, index) => cell !== '' && cell !== headings[index])) take(row, cells);
      return null;
    }
    try {
      parse(bytes, { ...FORMAT, delimiter, on_record: onRecord });
      return null;
    } catch (error) {
      if (!(error instanceof CsvError) || error.code !== 'CSV_QUOTE_NOT_CLOSED') throw error;
      return { row: row + 1, index: Number(error.index), cause: 'a quotation mark is never closed' };
    }
  }

  return {
    sha256: () => createHash('sha256').update(bytes).digest('hex'),
    delimiter,
    headings,
    ignored: headings.filter((heading, index) => heading && !read.has(index)),
    blamed,

    eachRecord: scan,

    eachRow(take) {
      const tooLong = `the row is longer than the header: put quotes around a value that holds "${delimiter}"`;
      const fatal = scan((row, cells) => {
        if (cells.length > headings.length) blamed.push({ row, index: headings.length, cause: tooLong });
        else take(row, (field) => cells[places.get(field) ?? cells.length] ?? '', cells);
      });
      if (fatal) blamed.push(fatal);
      return !fatal;
    },

    blame: (row, field, cause) => void blamed.push({ row, index: places.get(field) ?? headings.length, cause }),

    faults: () =>
      blamed
        .sort((one, other) => one.row - other.row || one.index - other.index)
        .map(({ row, index, cause }) => {
          const heading = headings[index];
          return `row ${row}, column ${letterOf(index)}${heading ? ` (${heading})` : ''}: ${cause}`;
        }),
  };
}
