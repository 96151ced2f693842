import { sql } from 'drizzle-orm';
import type { Pool } from 'pg';
import type { Database } from '../database/connect';

const RECORDS_LOCK = 953;
const IMPORT_LOCK = 9531;

/** Every transaction that writes customers' records takes this first, so they stay as it reads them. */
export const lockRecords = (tx: Database): Promise<unknown> =>
  tx.execute(sql`select pg_advisory_xact_lock(${RECORDS_LOCK})`);

/**
 * Keeps other writers of records out for a whole import, so that what it checked at its start holds until its end.
 * It occupies one of the pool's connections, with which the lock goes if the process dies.
 */
export async function asOnlyImport(pool: Pool, onWait: () => void, run: () => Promise<void>): Promise<void> {
  const client = await pool.connect();
  try {
    const { rows } = await client.query<{ got: boolean }>('select pg_try_advisory_lock($1) as got', [IMPORT_LOCK]);
    if (!rows[0]?.got) {
      onWait();
      await client.query('select pg_advisory_lock($1)', [IMPORT_LOCK]);
    }
    await run();
  } finally {
    client.release(true);
  }
}

/** Keeps imports from starting until the transaction ends. False if one is running: waiting would hold a connection. */
export async function excludeImports(tx: Database): Promise<boolean> {
  const { rows } = await tx.execute<{ got: boolean }>(
    sql`select pg_try_advisory_xact_lock_shared(${IMPORT_LOCK}) as got`,
  );
  return Boolean(rows[0]?.got);
}
