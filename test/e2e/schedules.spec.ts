import { addDays, localDay, MINUTE, runInstant } from '@kinkeli/core';
import { CUSTOMERS } from '../../dev/server/customers';
import { expect, test } from './support/fixtures';

async function fillSchedule(phone, amount, repeat, day) {
  await phone.lookUp(CUSTOMERS.moussa.phone);
  await phone.page.getByRole('switch', { name: 'Schedule' }).click();
  await phone.choose(repeat);
  await phone.pickDate('Payment date', day);
  await phone.enterAmount(amount);
}

test("check 9: a monthly payment for the 31st runs on the month's last day, fails for funds, and is pushed", async ({
  awa,
  world,
}) => {
  // There is enough for 31 March, and not for April, which has 30 days.
  const year = world.now().getUTCFullYear() + 1;
  await fillSchedule(awa, 30_000, 'Monthly', `${year}-03-31`);
  await awa.confirm('confirm.schedule');
  await awa.sees('Payment scheduled');

  await world.advanceClock({ to: runInstant(`${year}-03-31`, 'SN') });
  await world.advanceClock({ to: new Date(runInstant(`${year}-04-30`, 'SN') - 5 * MINUTE) });
  await awa.relaunch();
  await awa.enterPin();
  await expect(awa.balance()).toHaveText('20 000 XOF');
  await awa.tap('Scheduled');
  await expect(awa.row('Moussa Ndiaye')).toContainText(/Today · Monthly.*Active/);
  await awa.open('Moussa Ndiaye');
  await awa.field('Amount').fill('25000');
  await awa.tap('Save');
  await awa.confirm('common.confirm');
  await expect(awa.row('Monthly')).toContainText(/25\s000.*Today/);

  await world.advanceClock({ by: 5 * MINUTE });
  await expect(awa.row('Monthly')).toContainText('Failed');
  await awa.toast().getByText('Scheduled payment failed').click();
  await awa.sees(new RegExp(`The payment of 30(th)? April ${year} failed. This account's balance does not cover`));
  await expect.poll(() => world.pushes().filter(({ type }) => type === 'scheduled_run')).toHaveLength(2);

  await awa.field('Amount').fill('15000');
  await awa.tap('Save');
  await awa.sees('It will not go out until you resume it.');
  await awa.confirm('common.confirm');
  await awa.open(/15\s000.*Failed/);
  await awa.tap('Resume from 31 May');
  await awa.enterPin();
  await expect(awa.row('Monthly')).toContainText(/31 May.*Active/);
});

test('a schedule whose reply is lost leads to the list, where it is edited, paused and deleted', async ({
  awa,
  world,
}) => {
  const today = localDay(world.now(), 'SN');
  await fillSchedule(awa, 80_000, 'Weekly', addDays(today, 3));
  await awa.sees('Your balance is too low today');
  await awa.intercept('createSchedule', (route) => route.fetch().then(() => route.abort()));
  await awa.confirm('confirm.schedule');
  await awa.sees('Your payment may already have been scheduled');
  await expect(awa.row('Moussa Ndiaye')).toHaveCount(1);

  await awa.open('Moussa Ndiaye');
  await awa.field('Amount').fill('8000');
  await awa.pickDate('Payment date', addDays(today, 1));
  await awa.tap('Save');
  await awa.sees('It will go out on');
  await awa.choose('This time only');
  await awa.confirm('common.confirm');
  await expect(awa.row('Moussa Ndiaye')).toContainText(/8\s000\sXOF.*Tomorrow · Weekly/);
  expect(awa.callsTo('editSchedule')[0].postDataJSON()).toMatchObject({ thisTimeOnly: true, seenWillRun: true });

  await awa.open('Moussa Ndiaye');
  await awa.field('Amount').fill('2000');
  await awa.tap('Pause');
  await awa.sees('It will not go out until you resume it.');
  await awa.confirm('common.confirm');
  await expect(awa.row('Moussa Ndiaye')).toContainText(/2\s000\sXOF.*Paused/);

  await awa.open('Moussa Ndiaye');
  await awa.tap('Delete');
  await awa.page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();
  await awa.sees('No scheduled payments');

  await awa.tap('Schedule a payment');
  await awa.open('Cheikh Fall');
  await expect(awa.page.getByRole('switch', { name: 'Schedule' })).toBeChecked();
});

test('a change of PIN shows at once the schedule that it paused, until that is dealt with', async ({ newPhone }) => {
  const phone = await newPhone({ customer: 'moussa' });
  await phone.tab('Settings');
  await phone.open('Change PIN');
  await phone.enterPin();
  await phone.sees('Choose a PIN');
  await phone.enterPin('902741');
  await phone.enterPin('902741');
  await phone.sees('1 scheduled payment was paused for your safety');
  await phone.tap('See scheduled payments');
  await phone.open('Paused for your safety');
  await phone.tap(/^Resume from/);
  await phone.enterPin('902741');
  await expect(phone.row('Cheikh Fall')).toContainText('Active');
  await phone.back();
  await phone.sees('Blocked requesters');
  await phone.seesNo('paused for your safety');
});
