import { randomUUID } from 'node:crypto';
import { openPool } from '../src/database/connect';

function urlOf(name: string) {
  const url = new URL(process.env.DATABASE_URL ?? 'postgres://127.0.0.1:5432');
  url.pathname = name;
  return url.href;
}

async function onServer(statement: string) {
  const pool = openPool(urlOf('postgres'), 1);
  await pool.query(statement).finally(() => pool.end());
}

/** An empty database of its own, on the server that DATABASE_URL names. */
export async function temporaryDatabase() {
  const name = `kinkeli_test_${randomUUID().replaceAll('-', '')}`;
  await onServer(`create database ${name}`);
  return { url: urlOf(name), drop: () => onServer(`drop database if exists ${name} with (force)`) };
}
