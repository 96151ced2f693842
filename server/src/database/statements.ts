import { getTableColumns, getTableName, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { PgColumn, PgInsert, PgTable, PgUpdateSetSource } from 'drizzle-orm/pg-core';
import type { Pool } from 'pg';
import { batched } from '../support/batched';
import { oncePer } from '../support/once-per';
import { columnsOf } from './columns';
import { openDatabase, type Database } from './connect';
import { isOutage } from './failures';

/** A statement that is built and planned once for each Database that runs it. */
export const prepared = <Statement>(build: (db: Database) => Statement) => oncePer(build);

/** A placeholder for a list. Its length is hidden from the planner, which would otherwise plan each short list anew. */
export function listOf(column: PgColumn, placeholder: string): SQL {
  const type = sql.raw(`${column.getSQLType().replace(/ collate .*/, '')}[]`);
  return sql`(select ${sql.placeholder(placeholder)}::${type})::${type}`;
}

/** Unlike `inArray`, it is one statement for any number of values, so it can be prepared. */
export const isAnyOf = (column: PgColumn, placeholder: string): SQL =>
  sql`${column} = any(${listOf(column, placeholder)})`;

/**
 * A condition that is always true, and lets its transaction's commit answer before it is on disk. It is for a
 * statement that runs outside any transaction, and writes only what a crash may lose.
 */
export const withoutAwaitingDisk = sql`(select set_config('synchronous_commit', 'off', true)) = 'off'`;

export type Columns = Record<string, PgColumn>;

/** A placeholder for a JSON array of objects, as a relation named `given`. */
export function givenRows(columns: Columns, placeholder = 'rows'): SQL {
  const shape = Object.entries(columns).map(
    ([key, column]) => sql`${sql.identifier(key)} ${sql.raw(column.getSQLType())}`,
  );
  return sql`json_to_recordset(${sql.placeholder(placeholder)}) as given(${sql.join(shape, sql`, `)})`;
}

export const selectGiven = (table: PgTable): SQL => sql`select * from ${givenRows(getTableColumns(table))}`;

/** The rows of a batch share one time. */
const asIso = oncePer((time: Date) => time.toISOString());

/** The value for `givenRows`. A missing field is null there, so nulls are left out. */
export function rowsAsJson(columns: Columns, rows: Iterable<object>): string {
  const keys = Object.keys(columns);
  return JSON.stringify(
    Array.from(rows as Iterable<Record<string, unknown>>, (row) => {
      const fields: Record<string, unknown> = {};
      for (const key of keys) {
        const value = row[key] ?? null;
        if (value !== null) fields[key] = value instanceof Date ? asIso(value) : value;
      }
      return fields;
    }),
  );
}

interface RowsStatement {
  execute(values: { rows: string }): Promise<unknown>;
}

/** A write of any number of rows, which `query` gets as the relation `given`. */
export interface RowsWrite {
  name: string;
  columns: Columns;
  query(db: Database, given: SQL): SQLWrapper & { prepare(name: string): RowsStatement };
  /** For `writeTogether`: a second write, from the rows that the first returns. */
  followUp?(db: Database, written: SQLWrapper): SQLWrapper;
}

/** Columns' defaults do not apply. */
export const insertInto = <Table extends PgTable>(
  table: Table,
  finish: (insert: PgInsert<Table>) => ReturnType<RowsWrite['query']> = (insert) => insert,
  condition = sql`true`,
): RowsWrite => ({
  name: `insert_${getTableName(table)}`,
  columns: getTableColumns(table),
  query: (db, given) =>
    finish(
      db
        .insert(table)
        .select(sql`select * from ${given} where ${condition}`)
        .$dynamic(),
    ),
});

/** Writes these columns of the rows, which are found by `id`. */
export function updateOf(table: PgTable & { id: PgColumn }, keys: readonly string[]): RowsWrite {
  const values: PgUpdateSetSource<PgTable> = Object.fromEntries(
    keys.map((key) => [key, sql`given.${sql.identifier(key)}`]),
  );
  return {
    name: `update_${getTableName(table)}_${keys[0]}`,
    columns: columnsOf<Columns, string>(getTableColumns(table), ['id', ...keys]),
    query: (db, given) =>
      db
        .update<PgTable>(table)
        .set(values)
        .from(given)
        .where(sql`${table.id} = given.id`),
  };
}

/** Runs a write as a statement of its own. */
export function bulkWrite<Row extends object>({ name, columns, query }: RowsWrite) {
  const statement = prepared((db) => query(db, givenRows(columns)).prepare(name));
  return async (db: Database, rows: Row[]): Promise<void> => {
    if (rows.length > 0) await statement(db).execute({ rows: rowsAsJson(columns, rows) });
  };
}

export const bulkInsert = <Table extends PgTable>(table: Table) => bulkWrite<Table['$inferSelect']>(insertInto(table));

export const bulkUpdate = <Table extends PgTable & { id: PgColumn }, Key extends keyof Table['$inferSelect'] & string>(
  table: Table,
  keys: readonly Key[],
) => bulkWrite<{ id: string } & Pick<Table['$inferSelect'], Key>>(updateOf(table, keys));

/** Inserts one short-lived row, in one statement with the others that are waiting. A crash just after may lose it. */
export function transientInsert<Table extends PgTable>(table: Table) {
  type Row = Table['$inferSelect'];
  const insert = bulkWrite<Row>(insertInto(table, undefined, withoutAwaitingDisk));
  const writer = oncePer((pool: Pool) =>
    batched((rows: Row[]) => insert(openDatabase(pool), rows).then(() => rows), {
      isItemFault: (error) => !isOutage(error),
    }),
  );
  return (pool: Pool, row: Row) => writer(pool)(row);
}
