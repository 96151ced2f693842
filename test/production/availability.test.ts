import { expect, onTestFinished, test, vi } from 'vitest';
import { OUSMANE, SAMPLE } from './customers';
import { openSite } from './site';

test('two built servers send one availability test between them, and the network takes it', async () => {
  const site = await openSite();
  onTestFinished(() => site.close());
  await site.run('admin', ['import', SAMPLE]);
  const { rows } = await site.pool.query(
    'select iban from accounts join users on users.id = user_id where customer_no = $1',
    [OUSMANE.customerNo],
  );

  const settings = { AVAILABILITY_ACCOUNTS: rows[0].iban };
  const servers = await Promise.all([site.start(settings), site.start(settings)]);
  await vi.waitUntil(() => site.network.availability().length > 0, 20_000);
  await Promise.all(servers.map((server) => server.stop()));

  expect(site.network.availability()).toMatchObject([{ code: 'SNB001', tests: 1 }]);
  expect([...site.network.books.refusals.values()]).toEqual([]);
});
