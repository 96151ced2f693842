import { SECOND } from '@kinkeli/core';
import { getTableName } from 'drizzle-orm';
import { setTimeout as sleep } from 'node:timers/promises';
import type { Store } from '../context';
import type { Database } from '../database/connect';
import { DatabaseUnavailable } from '../database/failures';
import { isAnyOf, prepared } from '../database/statements';
import { oncePer } from '../support/once-per';
import { shareOf } from '../support/shares';
import { accounts } from './tables/accounts';
import { users } from './tables/identity';
import type { RowsToLock } from './tracked-tables';

// A lock is normally held for milliseconds, and is best queued for in PostgreSQL. One that is held for long, as by an
// import, would keep whole batches and then every connection in that queue. So once a wait has timed out, the process
// skips locked customers for a while, and their work is tried again later from outside any transaction.

export const QUEUE_FOR_LOCK = SECOND / 4;
export const LOCK_TIMEOUT = 10 * SECOND;
const SKIP_FOR = 10 * SECOND;
const QUICK_RETRIES = [5, 15, 40, 100];
const SLOW_RETRY = SECOND / 2;

/** Stands for the result of work that was not done, because another transaction has its rows. */
export const LOCKED = Symbol('locked');

const stateOf = oncePer((_store: Store) => ({ skipUntil: 0, waiting: new Set<AbortController>() }));

export const waitingForLocks = (store: Store): number => stateOf(store).waiting.size;

export const isSkipping = (store: Store): boolean => performance.now() < stateOf(store).skipUntil;

export function startSkipping(store: Store): typeof LOCKED {
  stateOf(store).skipUntil = performance.now() + SKIP_FOR;
  return LOCKED;
}

/** Locks the rows that are free, and returns the items that got all of theirs. */
function tryLocks(table: typeof users | typeof accounts, name: 'users' | 'accounts') {
  const statement = prepared((db) =>
    db
      .select({ id: table.id })
      .from(table)
      .where(isAnyOf(table.id, 'ids'))
      .for('no key update', { skipLocked: true })
      .prepare(`try_${getTableName(table)}`),
  );
  return async <Item extends { toLock: RowsToLock }>(tx: Database, items: Item[]): Promise<Item[]> => {
    const idsOf = ({ toLock }: Item) => toLock[name]?.flatMap((id) => id ?? []) ?? [];
    const locked = new Set((await statement(tx).execute({ ids: items.flatMap(idsOf) })).map(({ id }) => id));
    return items.filter((item) => idsOf(item).every((id) => locked.has(id)));
  };
}

const tryUsers = tryLocks(users, 'users');
const tryAccounts = tryLocks(accounts, 'accounts');

/** All the items or, while the process is skipping, those whose rows `tx` has now locked. */
export const withoutLocked = async <Item extends { toLock: RowsToLock }>(
  store: Store,
  tx: Database,
  items: Item[],
): Promise<Item[]> => (isSkipping(store) ? tryAccounts(tx, await tryUsers(tx, items)) : items);

/**
 * Tries again until the rows are free. After a few quick tries it takes a place in the share for locked customers.
 * When that is full, whoever has waited longest gives up, so those who stay locked never crowd out a newcomer.
 */
export async function whenUnlocked<Result>(
  store: Store,
  attempt: () => Promise<Result | typeof LOCKED>,
): Promise<Result> {
  const deadline = performance.now() + LOCK_TIMEOUT;
  let result = await attempt();
  for (const delay of QUICK_RETRIES) if (result === LOCKED) result = await sleep(delay).then(attempt);
  if (result !== LOCKED) return result;

  const { waiting } = stateOf(store);
  const [longest] = waiting;
  if (longest && waiting.size >= shareOf(store.settings)) {
    waiting.delete(longest);
    longest.abort();
  }
  const place = new AbortController();
  waiting.add(place);
  try {
    while (result === LOCKED) {
      const evicted = await sleep(SLOW_RETRY, false, { signal: place.signal }).catch(() => true);
      if (evicted || performance.now() > deadline) throw new DatabaseUnavailable('a customer stayed locked');
      result = await attempt();
    }
    return result;
  } finally {
    waiting.delete(place);
  }
}
