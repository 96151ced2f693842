import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import type { Pool } from 'pg';

const MIGRATION_LOCK = 952;

export const migrationsFolder = join(
  dirname(createRequire(import.meta.url).resolve('@kinkeli/server/package.json')),
  'migrations',
);

/** Safe to run from several processes at once. */
export async function migrateDatabase(pool: Pool): Promise<void> {
  const client = await pool.connect();
  try {
    await client.query('select pg_advisory_lock($1)', [MIGRATION_LOCK]);
    await migrate(drizzle({ client }), { migrationsFolder });
  } finally {
    // Closing the connection frees the lock.
    client.release(true);
  }
}
