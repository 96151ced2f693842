import { setTimeout as sleep } from 'node:timers/promises';
import type { Database } from '../database/connect';
import { keyedReader } from '../database/loaders';
import { isAnyOf } from '../database/statements';
import { users } from './tables/identity';
import type { RowsToLock } from './tracked-tables';

const POLL_EVERY = 100;

const unlockedUser = keyedReader(
  (db) =>
    db.select({ id: users.id }).from(users).where(isAnyOf(users.id, 'keys')).for('no key update', { skipLocked: true }),
  ({ id }) => id,
);

/** Waits, without holding a connection, until none of these customers is locked. False if the deadline comes first. */
export async function waitUntilUnlocked(
  db: Database,
  { users: ids = [] }: RowsToLock,
  deadline: number,
): Promise<boolean> {
  for (; performance.now() < deadline; await sleep(POLL_EVERY)) {
    if ((await Promise.all(ids.map((id) => !id || unlockedUser(db, id)))).every(Boolean)) return true;
  }
  return false;
}
