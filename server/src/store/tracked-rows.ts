/** One table's rows in a unit of work. It remembers which were added or changed, so that only those are saved. */
export class TrackedRows<Row extends object, Changeable extends keyof Row = never> {
  readonly added = new Set<Row>();
  readonly changed = new Set<Row>();
  private readonly rows = new Map<string, Row>();

  /** Without `keyOf`, rows can only be added. */
  constructor(
    loaded: Row[],
    private readonly keyOf?: (row: Row) => string,
  ) {
    for (const row of loaded) this.index(row);
  }

  private index(row: Row): void {
    if (this.keyOf) this.rows.set(this.keyOf(row), row);
  }

  /** Takes in rows that were loaded later. One that is already here stays as it is. */
  include(loaded: Row[]): void {
    for (const row of loaded) if (!this.find(this.keyOf?.(row))) this.index(row);
  }

  find(key: string | null | undefined): Row | undefined {
    return key ? this.rows.get(key) : undefined;
  }

  get(key: string): Row {
    const row = this.rows.get(key);
    if (!row) throw new Error('A row was used that is not among the rows to lock');
    return row;
  }

  all(): Row[] {
    return [...this.rows.values()];
  }

  add(row: Row): Row {
    this.index(row);
    this.added.add(row);
    return row;
  }

  change(row: Row, values: Partial<Pick<Row, Changeable>>): Row {
    // A new row is inserted with its final values.
    if (!this.added.has(row)) this.changed.add(row);
    return Object.assign(row, values);
  }
}
