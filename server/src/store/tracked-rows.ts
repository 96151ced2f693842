/** Rows of one table held in memory, which remembers those that were added or changed. */
export class Sheet<Row extends object, Changeable extends keyof Row = never> {
  readonly added: Row[] = [];
  readonly changed = new Set<Row>();
  private readonly rows = new Map<string, Row>();

  constructor(
    loaded: Row[],
    private readonly keyOf: (row: Row) => string,
  ) {
    for (const row of loaded) this.rows.set(keyOf(row), row);
  }

  find(key: string | null | undefined): Row | undefined {
    return key ? this.rows.get(key) : undefined;
  }

  get(key: string): Row {
    const row = this.rows.get(key);
    if (!row) throw new Error('A row was used that the instruction did not ask for');
    return row;
  }

  all(): Row[] {
    return [...this.rows.values()];
  }

  add(row: Row): Row {
    this.rows.set(this.keyOf(row), row);
    this.added.push(row);
    return row;
  }

  change(row: Row, values: Partial<Pick<Row, Changeable>>): Row {
    this.changed.add(row);
    return Object.assign(row, values);
  }
}
