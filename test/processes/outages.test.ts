import { setTimeout as sleep } from 'node:timers/promises';
import { MINUTE } from '@kinkeli/core';
import { PAYEES } from '@kinkeli/dev/network/directory';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { quoteTo, startPair, times } from './pair';

const PATIENCE = { timeout: 30_000 };
const OPENING = 1_000_000;
const AMOUNT = 100;
let pair;

beforeAll(async () => {
  pair = await startPair();
});
afterAll(() => pair.stop());

const dropConnections = () =>
  pair.pool.query(`select pg_terminate_backend(pid) from pg_stat_activity
                   where datname = current_database() and pid <> pg_backend_pid()`);

/** Customers pay without a pause, inside the bank and out, while the blows fall. */
async function payThrough(customers, blows) {
  const payees = [(await pair.newCustomer([0])).accounts[0].iban, PAYEES.cheikh.iban];
  const attempts = [];
  const errors = [];
  let acknowledged = 0;
  let paying = true;

  const load = times(customers.length * 2, async (lane) => {
    const customer = customers[lane >> 1];
    // Calls that alternate would all fail while one process is down.
    const phone = { ...customer, call: customer.over(pair.to((lane >> 1) % 2)) };
    while (paying) {
      try {
        const attempt = { customer, ...customer.confirm(await quoteTo(phone, payees[lane % 2], AMOUNT)) };
        attempts.push(attempt);
        attempt.told = (await phone.call('submitTransfer', attempt)).transfer;
        acknowledged++;
      } catch (error) {
        errors.push(error.status ?? 'no answer');
        await sleep(50);
      }
    }
  });
  const moreSucceed = (target = acknowledged + 40) => vi.waitUntil(() => acknowledged >= target, PATIENCE);
  try {
    for (const blow of blows) await moreSucceed().then(blow);
    await moreSucceed();
  } finally {
    paying = false;
    await load;
  }
  return { attempts, errors };
}

async function letSettle() {
  await vi.waitUntil(
    async () => {
      await pair.advanceTo(new Date(pair.clock.now().getTime() + 2 * MINUTE));
      return (await pair.pool.query('select from accounts where held > 0')).rowCount === 0;
    },
    { ...PATIENCE, interval: 1200 },
  );
}

test.each([
  ['SIGKILL under load loses', [() => pair.killAndReplace(0), () => pair.killAndReplace(1)], 'no answer'],
  ['dropped database connections lose', [dropConnections, dropConnections, dropConnections], 503],
])('%s nothing that was acknowledged', async (_, blows, expectedError) => {
  const customers = await times(8, () => pair.newCustomer([OPENING]));
  const { attempts, errors } = await payThrough(customers, blows);
  expect(errors).toContain(expectedError);
  expect(errors).not.toContain(500);
  await letSettle();

  await times(customers.length, async (index) => {
    const customer = customers[index];
    let left = OPENING;
    for (const { key, told } of attempts.filter((attempt) => attempt.customer === customer)) {
      const { transfer } = await customer.call('findOutcome', { key });
      if (told) expect(transfer?.id).toBe(told.id);
      if (told?.status === 'settled') expect(transfer.status).toBe('settled');
      if (transfer?.status === 'settled') left -= AMOUNT;
      if (transfer?.institution === PAYEES.cheikh.institution.name) {
        expect(transfer.status).toBe(pair.network.books.transfers.get(transfer.reference)?.status ?? 'failed');
      }
    }
    expect(await customer.account()).toMatchObject({ balance: left, availableBalance: left });
  });
  expect([...pair.network.books.transfers.values()].filter(({ arrivals }) => arrivals > 1)).toEqual([]);
  expect(await pair.violations()).toEqual([]);
});
