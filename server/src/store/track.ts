import { and, getTableColumns, sql, type SQL } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import { columnsOf } from '../database/columns';
import { insertInto, isAnyOf, updateOf, type RowsWrite } from '../database/statements';
import { TrackedRows } from './tracked-rows';

interface Load {
  /** The column that the ids are matched against. */
  by: PgColumn;
  where?: SQL;
  /** Locks the rows, in the order of that column. */
  lock?: true;
}

interface Tracking<Row, Selected, Changeable, LoadName extends string> {
  /** The columns that are loaded, if not all. */
  columns?: readonly Selected[];
  changeable?: readonly Changeable[];
  keyOf?: (row: Row) => string;
  /** The ways of loading rows. Each name is a key of `RowsToLock`. */
  loads?: Record<LoadName, Load>;
  /** How new rows are saved, where a plain insert will not do. */
  saveAdded?: RowsWrite;
}

/** Builds the reads that load one table's rows into a unit of work, and the writes that save them. */
export function track<
  Table extends PgTable,
  Selected extends keyof Table['$inferSelect'] & string = keyof Table['$inferSelect'] & string,
  Changeable extends Selected = never,
  LoadName extends string = never,
>(
  table: Table,
  tracking: Tracking<Pick<Table['$inferSelect'], NoInfer<Selected>>, Selected, Changeable, LoadName> = {},
) {
  type Row = Pick<Table['$inferSelect'], Selected>;
  const { columns, changeable, keyOf, loads = {}, saveAdded = insertInto(table) } = tracking;
  const allColumns = getTableColumns<PgTable>(table);
  return {
    reads: Object.entries<Load>(loads).map(([name, { by, where, lock }]) => {
      const source = sql`${table} where ${and(isAnyOf(by, name), where)}`;
      return {
        name: name as LoadName,
        columns: columns ? columnsOf<typeof allColumns, string>(allColumns, columns) : allColumns,
        // FOR UPDATE would deadlock with the foreign keys that point at these rows.
        source: lock ? sql`${source} order by ${by} for no key update` : source,
        lock,
      };
    }),
    hold: (loaded: object[]) => new TrackedRows<Row, Changeable>(loaded as Row[], keyOf),
    saveChanged: changeable && updateOf(table as PgTable as PgTable & { id: PgColumn }, changeable),
    saveAdded,
  };
}
