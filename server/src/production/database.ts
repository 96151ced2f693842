import { readMigrationFiles } from 'drizzle-orm/migrator';
import pg from 'pg';
import { demandWritable, openPool } from '../database/connect';
import { migrationsFolder } from '../database/migrate';
import type { Deployment } from './deployment';
import { OperatorError, reasonOf } from './operator-error';

const NO_SUCH_TABLE = '42P01';

export const databaseError = (error: unknown): OperatorError =>
  new OperatorError(`The database at DATABASE_URL failed: ${reasonOf(error)}`);

/** Without a timeout, a connection to a database that has vanished would hold its queries until TCP gives up. */
export const openServerPool = ({ url, poolSize, timeout }: Deployment['database']): pg.Pool =>
  openPool(url, poolSize, { query_timeout: timeout, onConnect: demandWritable });

/** A database that is ahead passes, so that the last version can still start during an upgrade. */
export async function demandMigrated(pool: pg.Pool): Promise<void> {
  const { rows } = await pool
    .query<{ latest: string | null }>('select max(created_at) as latest from drizzle.__drizzle_migrations')
    .catch((error: unknown) => {
      if (error instanceof pg.DatabaseError && error.code === NO_SUCH_TABLE) return { rows: [] };
      throw databaseError(error);
    });
  const latest = Number(rows[0]?.latest ?? 0);
  if (readMigrationFiles({ migrationsFolder }).some(({ folderMillis }) => folderMillis > latest)) {
    throw new OperatorError('The database is not migrated to this version. Run: npm run admin -- migrate');
  }
}
