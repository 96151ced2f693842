import { expect, onTestFinished, test } from 'vitest';
import { SAMPLE } from './customers';
import { openSite } from './site';

test('the built server fetches the report that reconcile asks for, and planted differences are found', async () => {
  const site = await openSite();
  onTestFinished(() => site.close());
  await Promise.all([site.run('admin', ['import', SAMPLE]), site.start()]);
  const { rows } = await site.pool.query("select iban from accounts where iban like 'SN%'");
  const pay = (amount) => site.network.moneyIn({ from: 'cheikh', iban: rows[0].iban, amount });
  const [sound, omitted, misstated] = await Promise.all([1000, 2000, 3000].map(pay));
  site.network.plantDifference('omitted', omitted.endToEndId);
  site.network.plantDifference('amount', misstated.endToEndId);
  const extra = site.network.plantDifference('extra');

  const day = new Date(sound.at).toISOString().slice(0, 10);
  const { status, stdout } = await site.run('admin', ['reconcile', day, '--ask']);
  expect(status).toBe(1);
  expect(stdout.match(/\bE[A-Z]{3}\w{31}/g).sort()).toEqual(
    [omitted, misstated, extra].map((one) => one.endToEndId).sort(),
  );
  expect(stdout).toMatch(/6 000 XOF +5 554 XOF +The balance differs/);

  site.network.plantDifference('none');
  expect(await site.run('admin', ['reconcile', day, '--ask'])).toMatchObject({ status: 0 });
  expect([...site.network.books.refusals.values()]).toEqual([]);
});
