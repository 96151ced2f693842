import type { Pool } from 'pg';

/** Named maps of JSON values. A value that is changed in place has to be `set` again. */
export interface Store {
  table<Value>(name: string): Map<string, Value>;
  /** Resolves once every change made so far would survive the process. */
  save(): Promise<void>;
}

export const memoryStore: Store = { table: () => new Map(), save: async () => {} };

class WatchedMap<Value> extends Map<string, Value> {
  onChange?: (key: string, value: Value | null) => void;

  override set(key: string, value: Value): this {
    this.onChange?.(key, value);
    return super.set(key, value);
  }

  override delete(key: string): boolean {
    this.onChange?.(key, null);
    return super.delete(key);
  }
}

const CREATE = `
  create schema if not exists stand_in;
  create table if not exists stand_in.records (name text, key text, value text not null, primary key (name, key))`;

const SAVE = `
  with changes as (select * from json_populate_recordset(null::stand_in.records, $1)),
  removed as (delete from stand_in.records where (name, key) in (select name, key from changes where value is null))
  insert into stand_in.records select * from changes where value is not null
  on conflict (name, key) do update set value = excluded.value`;

interface Row<Value = string> {
  name: string;
  key: string;
  value: Value;
}

/** Kept in a schema beside the bank's, so that the two sides' books are created, copied and dropped together. */
export async function openStore(pool: Pool): Promise<Store> {
  await pool.query(CREATE);
  const { rows } = await pool.query<Row>('select * from stand_in.records');
  const unsaved = new Map<string, Row<string | null>>();
  let saving = Promise.resolve();

  async function write() {
    const changes = [...unsaved];
    if (changes.length === 0) return;
    await pool.query(SAVE, [JSON.stringify(changes.map(([, row]) => row))]);
    for (const [id, row] of changes) if (unsaved.get(id) === row) unsaved.delete(id);
  }

  return {
    table<Value>(name: string) {
      const own = rows.filter((row) => row.name === name);
      const table = new WatchedMap<Value>(own.map(({ key, value }) => [key, JSON.parse(value)]));
      table.onChange = (key, value) =>
        unsaved.set(`${name} ${key}`, { name, key, value: value === null ? null : JSON.stringify(value) });
      return table;
    },
    save: () => (saving = saving.then(write, write)),
  };
}
