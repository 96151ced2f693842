import DataLoader from 'dataloader';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import type { Database } from './connect';
import { isAnyOf, prepared, UNNAMED } from './statements';

/** Reads one row by its key, in one query with the calls that arrive in the same turn of the event loop. */
export function batchedRead<Row>(
  read: (keys: readonly string[]) => Promise<Row[]>,
  keyOf: (row: Row) => string,
): (key: string) => Promise<Row | undefined> {
  const loader = new DataLoader(
    async (keys: readonly string[]) => {
      const rows = new Map((await read(keys)).map((row) => [keyOf(row), row]));
      return keys.map((key) => rows.get(key));
    },
    // The loader lives as long as the process, so a cache would serve stale rows.
    { cache: false, maxBatchSize: 500, batchScheduleFn: setImmediate },
  );
  return (key) => loader.load(key);
}

type Reader<Row> = (db: Database, key: string) => Promise<Row | undefined>;

/** A `batchedRead` for each Database. The query takes the placeholder `keys`. */
export function keyedReader<Row>(
  query: (db: Database) => { prepare(name: string): { execute(values: { keys: readonly string[] }): Promise<Row[]> } },
  keyOf: (row: Row) => string,
): Reader<Row> {
  const reader = prepared((db) => {
    const statement = query(db).prepare(UNNAMED);
    return batchedRead((keys) => statement.execute({ keys }), keyOf);
  });
  return (db, key) => reader(db)(key);
}

export const batchedReadById = <Table extends PgTable & { id: PgColumn }>(
  table: Table,
): Reader<Table['$inferSelect']> =>
  keyedReader(
    (db) => db.select().from<PgTable>(table).where(isAnyOf(table.id, 'keys')),
    ({ id }) => String(id),
  );
