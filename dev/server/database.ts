import { openPool } from '@kinkeli/server/database/connect';
import pg from 'pg';

const NO_SUCH_DATABASE = '3D000';

async function queryOnce(url: string, statement: string) {
  const pool = openPool(url, 1);
  await pool.query(statement).finally(() => pool.end());
}

export async function createDatabaseIfMissing(databaseUrl: string) {
  try {
    await queryOnce(databaseUrl, 'select');
  } catch (error) {
    if (!(error instanceof pg.DatabaseError) || error.code !== NO_SUCH_DATABASE) throw error;
    const url = new URL(databaseUrl);
    const name = decodeURIComponent(url.pathname.slice(1));
    url.pathname = '/postgres';
    await queryOnce(url.href, `create database ${pg.escapeIdentifier(name)}`);
  }
}

/** The rows of each table as JSON, by the table's quoted name. */
export type Snapshot = Map<string, string>;

/** The bank's tables and the stand-ins'. The record of migrations is in another schema. */
async function tableNames(pool: pg.Pool): Promise<string[]> {
  const { rows } = await pool.query<{ name: string }>(
    `select format('%I.%I', schemaname, tablename) as name from pg_tables where schemaname in ('public', 'stand_in')`,
  );
  return rows.map(({ name }) => name);
}

/** A reset empties every table, so a database that holds anyone else's rows is never taken over. */
export async function refuseForeignData(pool: pg.Pool) {
  const names = await tableNames(pool);
  if (names.includes('stand_in.records')) return;
  for (const name of names) {
    const { rowCount } = await pool.query(`select from ${name} limit 1`);
    if (rowCount) {
      throw new Error(
        `The database holds data that is not the dev server's, in ${name}. Name a new one in DATABASE_URL.`,
      );
    }
  }
}

/** Only a table's owner can lift its append-only guard. The statements run as one transaction. */
export async function emptyTables(pool: pg.Pool) {
  const guards = (action: string) =>
    ['entries', 'audit_events'].map((name) => `alter table ${name} ${action} trigger append_only`);
  await pool.query(
    [...guards('disable'), `truncate ${(await tableNames(pool)).join()}`, ...guards('enable')].join(';'),
  );
}

export async function takeSnapshot(pool: pg.Pool): Promise<Snapshot> {
  const snapshot: Snapshot = new Map();
  for (const name of await tableNames(pool)) {
    const { rows } = await pool.query<{ json: string | null }>(`select json_agg(t)::text as json from ${name} t`);
    if (rows[0]?.json) snapshot.set(name, rows[0].json);
  }
  return snapshot;
}

/** Fills empty tables in one statement, at whose end the foreign keys are checked, so their order does not matter. */
export async function loadSnapshot(pool: pg.Pool, snapshot: Snapshot) {
  const inserts = [...snapshot.keys()].map(
    (name, index) =>
      `t${index} as (insert into ${name} overriding system value select * from json_populate_recordset(null::${name}, $${index + 1}))`,
  );
  await pool.query(`with ${inserts.join()} select`, [...snapshot.values()]);
}
