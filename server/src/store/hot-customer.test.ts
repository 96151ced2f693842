import { expect, test, vi } from 'vitest';
import { setUpBank } from '../../test/bank';
import { inTransaction } from '../database/connect';
import { awaitTurn } from './hot-customer';
import { transactBatched } from './transact';

const bank = setUpBank();

/** Resolves to the unit of work that it was part of. */
const touch = (store, { userId }) => transactBatched(store, { users: [userId] }, (work) => work);

/** Two processes that have each found the shop hot. */
async function processesPaying(shop) {
  const stores = [{ ...bank.context }, { ...bank.context }];
  for (const store of stores) await Promise.all(Array.from({ length: 4 }, () => touch(store, shop)));
  return stores;
}

const duringTurnOf = (store, work) => inTransaction(store.pool, (tx) => awaitTurn(store, tx).then(work));

// A batch waits a quarter of a second at most, which a busy machine may miss.
test('what comes while a batch waits for its turn shares its commit', { retry: 3 }, async () => {
  const shop = await bank.customer();
  const [one, other] = await processesPaying(shop);
  const waiting = "select from pg_stat_activity where datname = current_database() and wait_event = 'advisory'";
  const batches = await duringTurnOf(other, async () => {
    const first = touch(one, shop);
    await vi.waitFor(async () => expect(await bank.query(waiting)).toHaveLength(1), { interval: 1 });
    return [first, ...Array.from({ length: 30 }, () => touch(one, shop))];
  });
  expect(new Set(await Promise.all(batches)).size).toBe(1);
});

test('a process that never ends its turn stops no payment', async () => {
  const [shop, customer] = await Promise.all([bank.customer(), bank.customer()]);
  const [one, other] = await processesPaying(shop);
  await duringTurnOf(other, async () => {
    for (const holder of [customer, shop])
      expect((await touch(one, holder)).users.get(holder.userId).id).toBe(holder.userId);
  });
});
