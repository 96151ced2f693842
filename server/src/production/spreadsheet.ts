import { fold, tidy } from '@kinkeli/core';
import { CsvError, parse, type Options } from 'csv-parse/sync';
import { isUtf8 } from 'node:buffer';
import { readFileSync, statSync } from 'node:fs';
import { OperatorError, quoted, reasonOf } from './operator-error';

export interface Column {
  /** The headings that it may have. Messages use the first. */
  headings: [string, ...string[]];
  mayBeAbsent?: true;
}

export interface Spreadsheet<Field> {
  /** Headings that name no field. */
  ignored: string[];
  /** Rows are numbered as a spreadsheet shows them. Empty ones are left out. */
  eachRow(take: (row: number, cell: (field: Field) => string) => void): void;
  blame(row: number, field: Field, fault: string): void;
  /** All that was blamed, in the order of the file. */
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

/** The same for two spellings that differ only in case, accents, punctuation, "N°" for "numéro" or a final "(XOF)". */
export const wordKey = (text: string): string =>
  fold(text)
    .replace(/n[°º]|numero|number/, 'no')
    .replace(/[^a-z\d]/g, '')
    .replace(/(xof|f?cfa)$/, '');

const letterOf = (index: number): string =>
  (index >= 26 ? letterOf(Math.floor(index / 26) - 1) : '') + String.fromCharCode(65 + (index % 26));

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
): Spreadsheet<Field> {
  const bytes = readUtf8(path);
  const wanted = Object.entries<Column>(columns);
  const fieldOf = new Map(wanted.flatMap(([field, { headings }]) => headings.map((text) => [wordKey(text), field])));
  const header = findHeader(bytes, (heading) => fieldOf.has(wordKey(heading)));
  const fields = header.headings.map((heading) => fieldOf.get(wordKey(heading)));

  const unclear = wanted.flatMap(([field, { headings, mayBeAbsent }]) => {
    const places = fields.flatMap((found, index) => (found === field ? letterOf(index) : []));
    if (places.length > 1) return `columns ${places.join(' and ')} each give ${quoted(headings[0])}`;
    return places.length > 0 || mayBeAbsent ? [] : `no column ${headings.slice(0, 2).map(quoted).join(' or ')}`;
  });
  if (unclear.length > 0) {
    throw new OperatorError(
      header.row ? `The header in row ${header.row} is wrong:` : 'The file has no header:',
      unclear,
    );
  }

  const faults: { row: number; index: number; fault: string }[] = [];
  return {
    ignored: header.headings.filter((heading, index) => heading && !fields[index]),

    eachRow(take) {
      let row = 0;
      function onRecord(record: string[]): null {
        const cells = record.map(tidy);
        if (++row <= header.row || cells.every((cell) => cell === '')) return null;
        if (cells.length <= fields.length) take(row, (field) => cells[fields.indexOf(field)] ?? '');
        else {
          const fault = `the row is longer than the header: put quotes around a value that holds "${header.delimiter}"`;
          faults.push({ row, index: fields.length, fault });
        }
        return null;
      }
      try {
        parse(bytes, { ...FORMAT, delimiter: header.delimiter, on_record: onRecord });
      } catch (error) {
        if (!(error instanceof CsvError) || error.code !== 'CSV_QUOTE_NOT_CLOSED') throw error;
        faults.push({ row: row + 1, index: Number(error.index), fault: 'a quotation mark is never closed' });
      }
    },

    blame: (row, field, fault) => void faults.push({ row, index: fields.indexOf(field), fault }),

    faults: () =>
      faults
        .sort((one, other) => one.row - other.row || one.index - other.index)
        .map(({ row, index, fault }) => {
          const heading = header.headings[index];
          return `row ${row}, column ${letterOf(index)}${heading ? ` (${heading})` : ''}: ${fault}`;
        }),
  };
}
