import { SECOND } from '@kinkeli/core';
import type { Context, Store } from '../context';
import { INDEX_PLANS_ONLY, inTransaction, openDatabase, type Database } from '../database/connect';
import { isLockTimeout, isOutage } from '../database/failures';
import { signal } from '../database/signals';
import { batched } from '../support/batched';
import { oncePer } from '../support/once-per';
import { waitUntilUnlocked } from './locks';
import { lockAndLoad, save, type RowsToLock } from './tracked-tables';
import { createUnitOfWork, type UnitOfWork } from './unit-of-work';

const LOCK_TIMEOUT = 10 * SECOND;
/** Short, so that one locked customer does not delay the rest of a batch. */
const BATCH_LOCK_TIMEOUT = SECOND / 2;

/**
 * The one transaction in which money, or anything else under a customer's lock, changes: lock, load, decide, save.
 * It resolves once committed.
 */
export async function transact<Result>(
  store: Store | Context,
  toLock: RowsToLock | RowsToLock[],
  decide: (work: UnitOfWork, tx: Database) => Result | Promise<Result>,
  lockTimeout = LOCK_TIMEOUT,
): Promise<Result> {
  const { result, notifications } = await inTransaction(
    store.pool,
    async (tx) => {
      const work = createUnitOfWork(await lockAndLoad(tx, [toLock].flat()), store.clock.now(), store.settings);
      const result = await decide(work, tx);
      const notifications = [...work.notifications.added];
      await Promise.all([save(tx, work), signal(tx, [...work.woken])]);
      return { result, notifications };
    },
    { settings: { ...INDEX_PLANS_ONLY, lock_timeout: lockTimeout } },
  );
  if ('onNotified' in store) store.onNotified(notifications);
  return result;
}

interface BatchItem {
  toLock: RowsToLock;
  decide: (work: UnitOfWork) => unknown;
}

const queueOf = oncePer((store: Store) =>
  batched(
    (batch: BatchItem[]) =>
      transact(
        store,
        batch.map(({ toLock }) => toLock),
        (work) => batch.map(({ decide }) => decide(work)),
        BATCH_LOCK_TIMEOUT,
      ),
    { isItemFault: (error) => !isOutage(error) },
  ),
);

/**
 * Like `transact`, in one transaction with whatever else is waiting, so that a busy account is locked once a batch.
 * `decide` must change nothing but the unit of work, since it runs again if its batch is rolled back.
 */
export async function transactBatched<Result>(
  store: Store,
  toLock: RowsToLock,
  decide: (work: UnitOfWork) => Result,
): Promise<Result> {
  const deadline = performance.now() + LOCK_TIMEOUT;
  for (;;) {
    try {
      return (await queueOf(store)({ toLock, decide })) as Result;
    } catch (error) {
      // A customer who stays locked, as during an import, delays only the items that name them.
      if (!isLockTimeout(error) || !(await waitUntilUnlocked(openDatabase(store.pool), toLock, deadline))) throw error;
    }
  }
}
