import { HOUR, MINUTE } from '@kinkeli/core';
import { expect, test } from './support/fixtures';

async function swipe(phone, from, to) {
  const { y } = await phone.balance().boundingBox();
  await phone.page.mouse.move(from, y);
  await phone.page.mouse.down();
  await phone.page.mouse.move(to, y, { steps: 12 });
  await phone.page.mouse.up();
}

test('check 2: a swipe changes the balance and the transactions to the second account', async ({ awa }) => {
  await expect(awa.balance()).toHaveText('50 000 XOF');
  await awa.sees('Oumou Traoré');

  await swipe(awa, 300, 60);
  await expect(awa.balance()).toHaveText('425 000 XOF');
  await expect(awa.balance()).toBeInViewport({ ratio: 1 });
  await awa.sees('Éloïse Agossou');
  await awa.seesNo('Oumou Traoré');

  await swipe(awa, 60, 300);
  await expect(awa.balance()).toHaveText('50 000 XOF');
  await awa.tap('Hide balances');
  await expect(awa.balance()).toHaveText('•••••• XOF');
});

test('check 10: offline, Home shows the cached balance with its time and Send is disabled', async ({ awa, world }) => {
  await awa.setOffline(true);
  await awa.sees("You're offline");
  await expect(awa.balance()).toHaveText('50 000 XOF');
  await awa.sees(/Updated today at \d\d:\d\d/);
  await expect(awa.button('Send')).toBeDisabled();
  await expect(awa.button('Request')).toBeDisabled();

  await world.moneyIn({ to: 'awa', amount: 7000 });
  await awa.setOffline(false);
  await expect(awa.balance()).toHaveText('57 000 XOF');
  await expect(awa.toast()).toContainText('Cheikh Fall sent you 7 000 XOF');
  await expect(awa.button('Send')).toBeEnabled();
});

test('a cold start with the bank out of reach reads the cache, writes nothing, and recovers by itself', async ({
  newPhone,
}) => {
  const phone = await newPhone({ customer: 'moussa' });
  await phone.tab('Requests');
  await expect(phone.button('Accept')).toBeEnabled();
  await phone.tab('Home');
  await phone.tap('Scheduled');
  await phone.sees('Cheikh Fall');

  await phone.page.route('**/v1/**', (route) => route.abort());
  await phone.relaunch();
  await phone.enterPin();
  await expect(phone.balance()).toHaveText('1 284 500 XOF');
  await phone.sees("You're offline");
  await phone.tap('Scheduled');
  await phone.open('Cheikh Fall');
  await expect(phone.button('Pause')).toBeDisabled();
  await expect(phone.button("You're offline")).toBeDisabled();
  await phone.back();
  await phone.back();
  await phone.tab('History');
  await phone.sees('transactions saved on this phone');
  await phone.sees('Mariama Sow');
  await phone.tab('Requests');
  await expect(phone.button('Accept')).toBeDisabled();

  await phone.page.unroute('**/v1/**');
  await expect(phone.button('Accept')).toBeEnabled();
  await phone.seesNo("You're offline");
});

test("an account with no transactions says so, and times are those of the customer's country", async ({
  newPhone,
  world,
}) => {
  const idrissa = await newPhone({ customer: 'idrissa' });
  await idrissa.sees('No transactions yet');

  const lateEvening = new Date(world.now().getTime() + 24 * HOUR).setUTCHours(23, 30, 0, 0);
  await world.advanceClock({ to: new Date(lateEvening) });
  await world.moneyIn({ to: 'senami', amount: 4000 });
  await world.advanceClock({ by: 60 * MINUTE });
  const senami = await newPhone({ customer: 'senami' });
  await expect(senami.row('Cheikh Fall')).toContainText('Today at 00:30');
});
