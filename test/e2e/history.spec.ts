import { addDays, localDay, PAGE_SIZE } from '@kinkeli/core';
import { PAYEES } from '../../dev/network/directory';
import { CUSTOMERS } from '../../dev/server/customers';
import { expect, test } from './support/fixtures';

test('History filters and searches on the server', async ({ newPhone, world }) => {
  const phone = await newPhone({ customer: 'moussa' });
  const rows = phone.row(/XOF/);
  await phone.tab('History');

  await phone.field('Search by name').fill('ELOISE');
  await expect(rows).toHaveText(Array(5).fill(/Éloïse Agossou/));
  await phone.field('Search by name').fill('%');
  await phone.sees('Nothing found');
  await phone.tap('Clear filters');

  await phone.tap('Status');
  await phone.choose('Rejected');
  await expect(rows).toHaveText([/Boubacar Maïga/]);
  await phone.tap('Direction');
  await phone.choose('Money in');
  await phone.tap('Clear filters');

  const day = addDays(localDay(world.now(), 'SN'), -12);
  await phone.tap('Dates');
  await phone.pickDate('Start date', day);
  await phone.pickDate('End date', day);
  await phone.tap('Show transactions');
  await expect(rows).toHaveText([/Sènami Dossou/]);
});

test('History pages by cursor, and a new payment shifts nothing', async ({ newPhone, world }) => {
  const phone = await newPhone({ customer: 'moussa' });
  await phone.tab('History');
  await expect.poll(() => phone.callsTo('listTransfers').length).toBe(1);
  await world.moneyIn({ to: 'moussa', amount: 4321 });
  await expect(phone.row(/XOF.*Settled/).first()).toContainText('+4 321 XOF');
  await phone.sees('Today');

  await phone.page.mouse.move(200, 500);
  await expect
    .poll(async () => phone.page.mouse.wheel(0, 1500).then(() => phone.callsTo('listTransfers').length), {
      intervals: [100],
    })
    .toBe(3);
  const pages = await Promise.all(
    phone.callsTo('listTransfers').map(async (request) => (await request.response()).json()),
  );
  const ids = pages.flatMap(({ items }) => items.map(({ id }) => id));
  expect(pages.slice(0, 2).map(({ items }) => items.length)).toEqual([PAGE_SIZE, PAGE_SIZE]);
  expect(new Set(ids).size).toBe(ids.length);
});

test('a receipt keeps the reason as text, and holds no balance and no whole IBAN', async ({ awa }) => {
  const reason = '<b>50% & "more"</b>';
  await awa.tap('Send');
  await awa.open('Cheikh Fall');
  await awa.enterAmount(10_000, reason);
  await awa.confirm();
  await awa.sees('Money sent');
  await awa.tap('Back to Home');
  await awa.open('Cheikh Fall');
  await expect(awa.fact('Reason')).toHaveText(reason);
  const reference = await awa.fact('Reference').textContent();

  const [receipt] = await Promise.all([awa.page.waitForEvent('popup'), awa.tap('Share receipt')]);
  const body = receipt.locator('body');
  for (const part of [
    'Transfer receipt',
    'Instant transfer',
    '10 000 XOF',
    '50 XOF',
    'Awa Diop',
    'Cheikh Fall',
    reason,
    reference,
  ]) {
    await expect(body).toContainText(part);
  }
  for (const secret of ['39 950', PAYEES.cheikh.iban, CUSTOMERS.awa.accounts[0].iban]) {
    await expect(body).not.toContainText(secret);
  }
});

test('notifications are counted on the bell, read when opened, and lead to their subject', async ({
  newPhone,
  world,
}) => {
  const phone = await newPhone({ customer: 'idrissa', switches: { push: 'denied' } });
  await phone.open('Notifications');
  await phone.sees(/No notifications|Today/);
  await phone.back();
  await expect(phone.button('Notifications')).toBeVisible();

  await world.moneyIn({ to: 'idrissa', amount: 9000 });
  await world.requestIn({ to: 'idrissa', amount: 2000, from: 'oumou' });
  await phone.toast().getByText('Oumou Traoré asks you for 2 000 XOF').click();
  await phone.sees('You will pay 2 000 XOF to Oumou Traoré');
  await phone.back();

  await phone.tap('Notifications: 2 unread');
  await expect(phone.text(/^New$/)).toHaveCount(2);
  await phone.open('Cheikh Fall sent you 9 000 XOF');
  await phone.sees('+9 000 XOF');
  await phone.back();
  await phone.back();
  await expect(phone.button('Notifications')).toBeVisible();
});
