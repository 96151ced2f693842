import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { openPool } from '@kinkeli/server/database/connect';

export const fixture = (name: string) => readFileSync(join(import.meta.dirname, 'format-1', name), 'utf8');

/** Fills an empty database with the one that the first release wrote. The dump changes its connection's search path. */
export async function restoreFormat1(url: string) {
  const pool = openPool(url, 1);
  await pool.query(fixture('database.sql')).finally(() => pool.end());
}
