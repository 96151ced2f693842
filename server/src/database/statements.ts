import { getTableColumns, getTableName, sql, type SQL } from 'drizzle-orm';
import type { PgColumn, PgTable, PgUpdateSetSource } from 'drizzle-orm/pg-core';
import { batched } from '../support/batched';
import { oncePer } from '../support/once-per';
import type { Database } from './connect';
import { isOutage } from './failures';

/** A statement that is built and planned once for each Database that runs it. */
export const prepared = <Statement>(build: (db: Database) => Statement) => oncePer(build);

/**
 * The name of a statement that is built once and planned at each run. A named one that matches a list of keys would
 * keep the whole-table plan that it got while its table was small.
 */
export const UNNAMED = '';

/** Calls one of PostgreSQL's functions for its effect. */
export const preparedCall = (name: string, call: SQL) =>
  prepared((db) =>
    db
      .select({ done: sql`1` })
      .from(call)
      .prepare(name),
  );

/** Unlike `inArray`, it is one statement for any number of values, so it can be prepared. */
export const isAnyOf = (column: PgColumn, placeholder: string): SQL =>
  sql`${column} = any(${sql.placeholder(placeholder)})`;

/** The placeholder `rows`, a JSON array of objects, as a relation named `given`. */
export function givenRows(columns: Record<string, PgColumn>): SQL {
  const shape = Object.entries(columns).map(
    ([key, column]) => sql`${sql.identifier(key)} ${sql.raw(column.getSQLType())}`,
  );
  return sql`json_to_recordset(${sql.placeholder('rows')}) as given(${sql.join(shape, sql`, `)})`;
}

export const selectGiven = (table: PgTable): SQL => sql`select * from ${givenRows(getTableColumns(table))}`;

export type BulkWrite<Row> = (db: Database, rows: Row[]) => Promise<unknown>;

export function bulkWrite<Row>(
  build: (db: Database) => { execute(values: { rows: string }): Promise<unknown> },
): BulkWrite<Row> {
  const statement = prepared(build);
  return async (db, rows) => (rows.length > 0 ? statement(db).execute({ rows: JSON.stringify(rows) }) : undefined);
}

/** Inserts any number of rows in one statement. A missing field is null: columns' defaults do not apply. */
export const bulkInsert = <Table extends PgTable>(table: Table) =>
  bulkWrite<Table['$inferSelect']>((db) =>
    db
      .insert(table)
      .select(selectGiven(table))
      .prepare(`insert_${getTableName(table)}`),
  );

/** Writes these columns of any number of rows, found by `id`, in one statement. */
export function bulkUpdate<Table extends PgTable & { id: PgColumn }, Key extends keyof Table['$inferSelect'] & string>(
  table: Table,
  keys: readonly Key[],
) {
  const wanted = new Set<string>(['id', ...keys]);
  const columns = Object.fromEntries(
    Object.entries<PgColumn>(getTableColumns(table)).filter(([key]) => wanted.has(key)),
  );
  const values: PgUpdateSetSource<PgTable> = Object.fromEntries(
    keys.map((key) => [key, sql`given.${sql.identifier(key)}`]),
  );
  const write = bulkWrite((db) =>
    db
      .update<PgTable>(table)
      .set(values)
      .from(givenRows(columns))
      .where(sql`${table.id} = given.id`)
      .prepare(`update_${getTableName(table)}_${keys[0]}`),
  );
  type Row = { id: string } & Pick<Table['$inferSelect'], Key>;
  function narrowed(row: Row) {
    const values: Record<string, unknown> = { id: row.id };
    for (const key of keys) values[key] = row[key] ?? undefined;
    return values;
  }
  return (db: Database, rows: Iterable<Row>) => write(db, Array.from(rows, narrowed));
}

/** Inserts one row, in one statement and one commit with the others that are waiting. */
export function batchedInsert<Table extends PgTable>(table: Table) {
  type Row = Table['$inferSelect'];
  const insert = bulkInsert(table);
  const writer = prepared((db) =>
    batched(
      async (rows: Row[]) => {
        await insert(db, rows);
        return rows;
      },
      { isItemFault: (error) => !isOutage(error) },
    ),
  );
  return (db: Database, row: Row) => writer(db)(row);
}
