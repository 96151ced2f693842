import DataLoader from 'dataloader';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import { fingerprint } from '../support/crypto';
import type { Database } from './connect';
import { isAnyOf, prepared } from './statements';

/** Answers the calls that arrive in one turn of the event loop by one call of `read`, which keeps their order. */
export function perTurn<Key, Result>(read: (keys: readonly Key[]) => Promise<Result[]>): (key: Key) => Promise<Result> {
  // The loader lives as long as the process, so a cache would serve stale rows.
  const loader = new DataLoader(read, { cache: false, maxBatchSize: 500, batchScheduleFn: setImmediate });
  return (key) => loader.load(key);
}

/** Reads one row by its key, in one query with the other calls of the moment. */
export const batchedRead = <Row>(read: (keys: readonly string[]) => Promise<Row[]>, keyOf: (row: Row) => string) =>
  perTurn(async (keys: readonly string[]) => {
    const rows = new Map((await read(keys)).map((row) => [keyOf(row), row]));
    return keys.map((key) => rows.get(key));
  });

interface KeyedQuery<Row> {
  toSQL(): { sql: string };
  prepare(name: string): { execute(values: { keys: readonly string[] }): Promise<Row[]> };
}

type Reader<Row> = (db: Database, key: string) => Promise<Row | undefined>;

/** A `batchedRead` for each Database. The query takes the placeholder `keys`. */
export function keyedReader<Row>(query: (db: Database) => KeyedQuery<Row>, keyOf: (row: Row) => string): Reader<Row> {
  const reader = prepared((db) => {
    const statement = query(db).prepare(fingerprint(query(db).toSQL().sql));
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
