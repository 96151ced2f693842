import { addDays, formatIban, localDay } from '@kinkeli/core';
import { CUSTOMERS } from '../../dev/server/customers';
import { expect, test } from './support/fixtures';

test("a statement adds up, keeps users' text as text, and comes back with the connection", async ({ awa, world }) => {
  const reason = '</td><b>50% & "more"</b>';
  await awa.tap('Send');
  await awa.open('Cheikh Fall');
  await awa.enterAmount(10_000, reason);
  await awa.confirm();
  await awa.sees('Money sent');
  await awa.tap('Back to Home');
  await awa.tab('History');

  await awa.setOffline(true);
  await awa.tap('Account statement');
  await expect(awa.button("You're offline")).toBeDisabled();
  await awa.sees('Could not load');
  await awa.setOffline(false);
  await expect(awa.fact('Closing balance')).toHaveText('39 950 XOF');

  const today = localDay(world.now(), 'SN');
  await awa.open('Period');
  await awa.choose('Other dates');
  await awa.pickDate('End date', addDays(today, -45));
  await awa.pickDate('Start date', today);
  await expect(awa.fact('Opening balance')).toHaveText('50 000 XOF');
  await expect(awa.fact('Money out')).toHaveText('10 000 XOF');
  await expect(awa.fact('Fees')).toHaveText('50 XOF');

  const [page] = await Promise.all([awa.page.waitForEvent('popup'), awa.tap('Share as PDF')]);
  await expect(page.locator('body')).toContainText(formatIban(CUSTOMERS.awa.accounts[0].iban));
  await expect(page.locator('tbody td:not(:first-child)')).toHaveText([
    ...['Opening balance', '', '', '', '50 000'],
    ...[/^Cheikh Fall/, '10 000', '', '50', '39 950'],
    ...['Closing balance', '', '', '', '39 950'],
  ]);
  await expect(page.locator('tbody')).toContainText(reason);
});
