import { sql, type SQL } from 'drizzle-orm';
import { fingerprint } from '../support/crypto';
import type { Database } from './connect';
import { payloadsOf, SIGNALS } from './signals';
import { givenRows, prepared, rowsAsJson, type Columns, type RowsWrite } from './statements';

// A statement costs the driver and PostgreSQL as much as several rows do, so the reads or writes of one step share one.

/** One prepared statement for each combination of parts that is used. */
function preparedForParts<Part extends { name: string }, Statement>(
  build: (db: Database, parts: Part[]) => { prepare(name: string): Statement },
) {
  const statementsOf = prepared(() => new Map<string, Statement>());
  return (db: Database, parts: Part[]): Statement => {
    const names = parts.map(({ name }) => name).join();
    const statement = statementsOf(db).get(names) ?? build(db, parts).prepare(fingerprint(names));
    statementsOf(db).set(names, statement);
    return statement;
  };
}

const writer = preparedForParts((db, writes: RowsWrite[]) => {
  const steps = writes.flatMap(({ name, columns, query, followUp }) => [
    db.$with(name, {}).as(query(db, givenRows(columns, name)).getSQL()),
    ...(followUp ? [db.$with(`after_${name}`, {}).as(followUp(db, sql.identifier(name)).getSQL())] : []),
  ]);
  return db
    .with(...steps)
    .select({ done: sql`1` })
    .from(SIGNALS);
});

/** Runs the writes, in no given order, and signals the topics. Foreign keys are checked once all have run. */
export async function writeTogether(db: Database, writes: Map<RowsWrite, Iterable<object>>, topics: string[] = []) {
  if (writes.size === 0 && topics.length === 0) return;
  const values: Record<string, unknown> = { payloads: payloadsOf(topics) };
  for (const [{ name, columns }, rows] of writes) values[name] = rowsAsJson(columns, rows);
  await writer(db, [...writes.keys()]).execute(values);
}

export interface RowsRead {
  /** Also that of the placeholder for its ids. */
  name: string;
  columns: Columns;
  /** All of the query after FROM. */
  source: SQL;
}

const reader = preparedForParts((db, reads: RowsRead[]) => {
  const lists = reads.map(({ columns, source }) => {
    const fields = Object.entries(columns).map(([key, column]) => sql`${column} as ${sql.identifier(key)}`);
    return sql`(select json_agg(found) from (select ${sql.join(fields, sql`, `)} from ${source}) found)`;
  });
  return db
    .select({ lists: sql<(Record<string, unknown>[] | null)[]>`lists` })
    .from(sql`json_build_array(${sql.join(lists, sql`, `)}) lists`);
});

/** The rows that each read finds for its ids, all in one snapshot. */
export async function readTogether(
  db: Database,
  reads: RowsRead[],
  ids: Record<string, string[]>,
): Promise<object[][]> {
  const [found] = await reader(db, reads).execute(ids);
  return reads.map(({ columns }, index) => {
    const rows = found?.lists[index] ?? [];
    for (const [key, column] of rows.length > 0 ? Object.entries(columns) : []) {
      if (column.dataType === 'date') for (const row of rows) row[key] &&= new Date(row[key] as string);
    }
    return rows;
  });
}
