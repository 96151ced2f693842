import { FIELDS } from '../../accounts/records/columns';
import type { Row, Rows } from '../../accounts/records/rows';

/** Far more than a row needs, since each reader bounds its value's length. */
const PAGE_BYTES = 1 << 20;
/** Marks a cell that could not be read. Null is a value, that of an empty cell. */
const UNREAD = false;

/**
 * A file's rows as lines of JSON, outside the JavaScript heap. V8 lets its heap grow to four times what is alive in
 * it, so rows kept as objects would cost four times their size.
 */
export class PackedRows implements Rows {
  private readonly pages: Buffer[] = [];
  private readonly starts: number[] = [];
  private end = 0;

  get length(): number {
    return this.starts.length;
  }

  push(row: Row): void {
    const values = FIELDS.map((field) => (row[field] === undefined ? UNREAD : row[field]));
    const line = `${JSON.stringify([...values, row.row])}\n`;
    const capacity = this.pages.length * PAGE_BYTES;
    let page = this.pages.at(-1);
    if (!page || this.end + Buffer.byteLength(line) > capacity) {
      page = Buffer.alloc(PAGE_BYTES);
      this.pages.push(page);
      this.end = capacity;
    }
    this.starts.push(this.end);
    this.end += page.write(line, this.end % PAGE_BYTES);
  }

  at(index: number): Row {
    const start = this.starts[index] ?? NaN;
    const page = this.pages[Math.floor(start / PAGE_BYTES)];
    if (!page) throw new RangeError('There is no such row');
    const offset = start % PAGE_BYTES;
    const values = JSON.parse(page.toString('utf8', offset, page.indexOf('\n', offset))) as unknown[];
    const row: { row: number; [field: string]: unknown } = { row: Number(values.pop()) };
    FIELDS.forEach((field, place) => (row[field] = values[place] === UNREAD ? undefined : values[place]));
    return row;
  }

  forEach(take: (row: Row, index: number) => void): void {
    for (let index = 0; index < this.length; index++) take(this.at(index), index);
  }

  slice(start: number, end: number): Row[] {
    return this.starts.slice(start, end).map((_, offset) => this.at(start + offset));
  }
}
