import { MINUTE } from '@kinkeli/core';
import { expect, test } from './support/fixtures';

test('only a closed app gets an SMS, and the switch shows what the bank holds', async ({ newPhone, world }) => {
  const phone = await newPhone({ customer: 'awa', switches: { push: 'denied' } });
  const amounts = () => world.inbox.messages().flatMap(({ text }) => /received (.*) XOF/.exec(text)?.[1] ?? []);
  const cursors = () => new Set(phone.callsTo('awaitNotifications').map((call) => /after=\d+/.exec(call.url())[0]));

  await expect.poll(() => cursors().size).toBe(1);
  await world.moneyIn({ to: 'awa', amount: 1111 });
  await expect.poll(() => cursors().size).toBe(2);
  await phone.tab('Settings');
  await phone.setInFront(false);
  await world.moneyIn({ to: 'awa', amount: 222_222 });
  await expect.poll(() => world.advanceClock({ by: MINUTE }).then(amounts)).toEqual(['222 222']);
  await phone.setInFront(true);

  const toggle = phone.page.getByRole('switch', { name: 'SMS alerts' });
  const restore = await phone.intercept('setSmsAlerts', (route) =>
    route.fulfill({ status: 429, json: { errorCode: 'RATE_LIMITED' } }),
  );
  await toggle.click();
  await phone.sees(phone.t('errors.RATE_LIMITED'));
  await expect(toggle).toBeChecked();
  restore();
  await Promise.all([phone.page.waitForResponse(/sms-alerts/), toggle.click()]);
  await phone.relaunch();
  await Promise.all([phone.page.waitForResponse('**/v1/session'), phone.enterPin()]);
  await phone.tab('Settings');
  await expect(toggle).not.toBeChecked();
});
