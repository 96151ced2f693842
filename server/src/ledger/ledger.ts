import type { Context, Store } from '../context';
import { inTransaction, type Database } from '../database/connect';
import { isOutage } from '../database/failures';
import { pushNotifications } from '../notifications/push';
import { batched } from '../support/batched';
import { oncePer } from '../support/once-per';
import { Books } from './books';
import { lockAndLoad, type Needs } from './load';
import { save } from './save';

/** The one transaction in which money, or anything else under a customer's lock, changes. Resolves once committed. */
export async function transact<Result>(
  store: Store | Context,
  needs: Needs | Needs[],
  work: (books: Books, tx: Database) => Result | Promise<Result>,
): Promise<Result> {
  const { books, result } = await inTransaction(store.pool, async (tx) => {
    const books = new Books(await lockAndLoad(tx, [needs].flat()), store.clock.now(), store.settings);
    const result = await work(books, tx);
    await save(tx, books);
    return { books, result };
  });
  if ('tasks' in store) pushNotifications(store, books.notifications);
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
      ),
    { blamesItem: (error) => !isOutage(error) },
  ),
);

/**
 * Like `transact`, in one transaction with whatever else is waiting, so that a busy account is locked once a batch.
 * `decide` changes nothing but the books: it runs again if its batch is rolled back.
 */
export const enter = <Result>(store: Store, needs: Needs, decide: (books: Books) => Result): Promise<Result> =>
  queueOf(store)({ needs, decide }) as Promise<Result>;
