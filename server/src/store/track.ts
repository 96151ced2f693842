import { and, getTableColumns, type SQL } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import { columnsOf } from '../database/columns';
import type { Database } from '../database/connect';
import { bulkInsert, bulkUpdate, isAnyOf, prepared, type BulkWrite } from '../database/statements';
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
  saveAdded?: BulkWrite<Row>;
}

/** Builds the statements that load one table's rows into a unit of work, and save them. */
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
  const { columns, changeable, keyOf, loads = {}, saveAdded = bulkInsert<PgTable>(table) } = tracking;
  const allColumns = getTableColumns<PgTable>(table);
  const saveChanged = changeable && bulkUpdate(table as PgTable as PgTable & { id: PgColumn }, changeable);
  const statements = Object.entries<Load>(loads).map(([name, { by, where, lock }]) => ({
    name: name as LoadName,
    on: prepared((db) => {
      const query = db
        .select(columns ? columnsOf<typeof allColumns, string>(allColumns, columns) : allColumns)
        .from<PgTable>(table)
        .where(and(isAnyOf(by, 'ids'), where));
      // FOR UPDATE would deadlock with the foreign keys that point at these rows.
      return (lock ? query.orderBy(by).for('no key update') : query).prepare(`load_${name}`);
    }),
  }));

  return {
    async load(tx: Database, idsFor: (name: LoadName) => string[]) {
      const found = await Promise.all(
        statements.map(({ name, on }) => {
          const ids = idsFor(name);
          return ids.length > 0 ? on(tx).execute({ ids }) : [];
        }),
      );
      return new TrackedRows<Row, Changeable>(found.flat() as Row[], keyOf);
    },

    /** Changes go first, since one may free a unique value that a new row takes. */
    async save(tx: Database, { changed, added }: Pick<TrackedRows<object>, 'changed' | 'added'>): Promise<void> {
      await Promise.all([saveChanged?.(tx, changed as Set<never>), saveAdded(tx, [...added] as Row[])]);
      changed.clear();
      added.clear();
    },
  };
}
