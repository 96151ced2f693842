import { SECOND } from '@kinkeli/core';
import type { Context, Store } from '../context';
import { inTransaction, openDatabase, type Database } from '../database/connect';
import { isLockTimeout, isOutage } from '../database/failures';
import { batched } from '../support/batched';
import { oncePer } from '../support/once-per';
import { Stamp } from '../support/time';
import { becomeFree, lockAndLoad, type Needs } from './load';
import { save } from './save';
import { Books } from './unit-of-work';

/** How long anything waits for a lock, and how long a batch does before its instructions wait apart. */
const PATIENCE = 10 * SECOND;
const BATCH_PATIENCE = SECOND / 2;

/** The one transaction in which money, or anything else under a customer's lock, changes. Resolves once committed. */
export async function transact<Result>(
  store: Store | Context,
  needs: Needs | Needs[],
  work: (books: Books, tx: Database) => Result | Promise<Result>,
  patience = PATIENCE,
): Promise<Result> {
  const { books, result } = await inTransaction(
    store.pool,
    async (tx) => {
      const books = new Books(
        await lockAndLoad(tx, [needs].flat(), patience),
        new Stamp(store.clock.now()),
        store.settings,
      );
      return { books, result: await work(books, tx) };
    },
    { finish: (tx, { books }) => save(tx, books) },
  );
  if ('onNotified' in store) store.onNotified(books.notifications);
  return result;
}

interface Instruction {
  needs: Needs;
  decide: (books: Books) => unknown;
}

const queueOf = oncePer((store: Store) =>
  batched(
    (batch: Instruction[]) =>
      transact(
        store,
        batch.map(({ needs }) => needs),
        (books) => batch.map(({ decide }) => decide(books)),
        BATCH_PATIENCE,
      ),
    { blamesItem: (error) => !isOutage(error) },
  ),
);

/**
 * Like `transact`, in one transaction with whatever else is waiting, so that a busy account is locked once a batch.
 * `decide` changes nothing but the books: it runs again if its batch is rolled back.
 */
export async function enter<Result>(store: Store, needs: Needs, decide: (books: Books) => Result): Promise<Result> {
  const deadline = performance.now() + PATIENCE;
  for (;;) {
    try {
      return (await queueOf(store)({ needs, decide })) as Result;
    } catch (error) {
      // A customer who stays locked, as during an import, holds up only the instructions that name them.
      if (!isLockTimeout(error) || !(await becomeFree(openDatabase(store.pool), needs, deadline))) throw error;
    }
  }
}
