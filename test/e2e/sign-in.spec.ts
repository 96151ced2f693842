import { MINUTE } from '@kinkeli/core';
import { BIOMETRIC_KEY, GUARD_ATTRIBUTES, SECRET_PREFIX } from '../../dev/app/switches';
import { PAYEES } from '../../dev/network/directory';
import { CUSTOMERS } from '../../dev/server/customers';
import { expect, test } from './support/fixtures';

const { fatou } = CUSTOMERS;
const stored = (phone) => phone.page.evaluate(() => ({ ...localStorage }));
const ownItems = async (phone) => Object.keys(await stored(phone)).filter((name) => name.includes('kinkeli'));

test('check 1: after a first sign-in with biometrics, a relaunch shows the prompt and success opens Home', async ({
  newPhone,
}) => {
  const phone = await newPhone({ switches: { biometrics: 'fingerprint' }, viewport: { width: 320, height: 568 } });
  await phone.field('Mobile number').fill('77 123 01 06');
  await phone.tap('Send me a code');
  await phone.back();
  await phone.tap('Send me a code');
  await phone.enterCode(fatou.phone);

  await phone.field('Customer number').fill(CUSTOMERS.awa.customerNo);
  await phone.field('Date of birth').pressSequentially('05031999');
  await phone.tap('Continue');
  await phone.sees('do not match a customer');
  await expect(phone.field('Date of birth')).toHaveValue('05/03/1999');
  await expect(phone.field('Date of birth')).toBeInViewport({ ratio: 1 });
  await phone.field('Customer number').fill(fatou.customerNo);
  await phone.tap('Continue');

  await phone.enterPin('050399');
  await phone.sees('Your date of birth is too easy to guess');
  await phone.enterPin('470258');
  await phone.enterPin('470259');
  await phone.sees('The two PINs differ');
  const mend = await phone.intercept('registerDevice', (route) =>
    route
      .fetch()
      .then(mend)
      .then(() => route.abort()),
  );
  await phone.enterPin('470258');
  await phone.enterPin('470258');
  await phone.tap('Turn on biometrics');
  await phone.answer('succeed');
  await expect(phone.balance()).toHaveText('120 000 XOF');

  await phone.page.reload();
  await expect(phone.page.getByTestId('stand-in')).toContainText('Unlock Kinkeli');
  await phone.seesNo('120 000');
  await phone.answer('succeed');
  await expect(phone.balance()).toHaveText('120 000 XOF');
  await expect.poll(() => phone.callsTo('unlock')[0]?.postDataJSON().authorisation.method).toBe('biometric');
});

test('biometrics authorise a payment, fall back to the PIN, and stop after a new enrolment', async ({ newPhone }) => {
  const phone = await newPhone({ customer: 'awa', switches: { biometrics: 'face' } });
  await phone.tap('Not now');
  await phone.tab('Settings');
  await phone.page.getByRole('switch', { name: 'Biometrics' }).click();
  await phone.enterPin();
  await phone.answer('succeed');
  await expect(phone.page.getByRole('switch', { name: 'Biometrics' })).toBeChecked();

  await phone.tab('Home');
  await phone.lookUp(CUSTOMERS.moussa.phone);
  await phone.enterAmount(1000);
  await phone.tap('Confirm and pay');
  await expect(phone.page.getByTestId('stand-in')).toContainText('Pay 1 000 XOF to Moussa Ndiaye');
  await phone.answer('fail');
  await phone.tap('Use face recognition');
  await phone.answer('succeed');
  await phone.sees('Money sent');

  await phone.page.evaluate((name) => localStorage.removeItem(name), BIOMETRIC_KEY);
  await phone.relaunch();
  await phone.sees("This phone's biometrics have changed");
  await expect(phone.button('Use face recognition')).toBeHidden();
  await phone.enterPin();
  await phone.tap('Turn on biometrics');
  await phone.answer('succeed');
  await expect(phone.balance()).toHaveText('49 000 XOF');
});

test('wrong PINs are counted across Confirm, Unlock and a relaunch, and the fifth wipes the device', async ({
  awa,
}) => {
  await awa.lookUp(CUSTOMERS.moussa.phone);
  await awa.enterAmount(1000);
  await expect(awa.page.locator('html')).toHaveAttribute(GUARD_ATTRIBUTES.capture);
  await awa.tap('Confirm and pay');
  await awa.enterPin('000001');
  await awa.sees('Wrong PIN. 4 tries left.');

  for (const left of ['3 tries', '2 tries', '1 try']) {
    await awa.relaunch();
    await awa.enterPin('000001');
    await awa.sees(`Wrong PIN. ${left} left.`);
  }
  await expect(awa.page.locator('html')).toHaveAttribute(GUARD_ATTRIBUTES.capture);
  await awa.enterPin('000001');
  await awa.sees(/Too many wrong PINs.*Contact the bank: \+/);
  await expect.poll(() => ownItems(awa)).toEqual([]);

  await awa.page.setViewportSize({ width: 320, height: 568 });
  await expect(awa.field('Mobile number')).toBeInViewport({ ratio: 1 });
});

test('an unlock shows the money that came while the app was closed, with no further call', async ({
  world,
  newPhone,
}) => {
  const phone = await newPhone({ customer: 'awa' });
  await phone.sees(/^50\s000/);
  await phone.relaunch();
  await world.moneyIn({ to: 'awa', amount: 1500 });
  const earlier = phone.callsTo('getOverview').length;
  await phone.enterPin();
  await expect(phone.balance()).toHaveText(/^51\s500/);
  expect(phone.callsTo('getOverview')).toHaveLength(earlier);
});

test('the app locks after 5 minutes away and after 15 idle, and returns to where the user was', async ({
  newPhone,
  world,
}) => {
  const phone = await newPhone({ customer: 'awa', clock: true });
  await expect(phone.page.locator('html')).toHaveAttribute(GUARD_ATTRIBUTES.switcher);
  await phone.lookUp(PAYEES.cheikh.phone);
  await phone.field('Amount').fill('4500');
  const beAway = async (time) => {
    await phone.setInFront(false);
    await phone.page.clock.fastForward(time);
    await phone.setInFront(true);
  };

  await beAway(4 * MINUTE);
  await expect(phone.field('Amount')).toBeVisible();
  await beAway(5 * MINUTE);
  await phone.sees('Welcome back');
  await phone.seesNo('Cheikh Fall');
  await phone.enterPin();
  await expect(phone.field('Amount')).toHaveValue('4\u00a0500');

  await phone.page.clock.fastForward(15 * MINUTE);
  await phone.sees('Welcome back');
  await Promise.all([phone.page.waitForResponse('**/v1/session'), phone.enterPin()]);

  // The server's own expiry locks the app too, and by then the payee has to be looked up again.
  await world.advanceClock({ by: 16 * MINUTE });
  await beAway(1);
  await phone.sees('Welcome back');
  await phone.enterPin();
  await phone.tap('Continue');
  await expect(phone.fact('Amount to send')).toHaveText('4 500 XOF');
  expect(phone.callsTo('lookUp')).toHaveLength(2);
});

test('a forgotten PIN takes a code to each contact, and lowers the limit for a day', async ({ awa, world }) => {
  const { phone, email, customerNo } = CUSTOMERS.awa;
  await world.advanceClock({ by: 2 * MINUTE });
  await awa.relaunch();
  await awa.tap('Forgot your PIN?');
  await awa.back();
  await awa.tap('Forgot your PIN?');
  await awa.verifyContact(phone);
  await awa.field('Customer number').fill(customerNo);
  await awa.field('Date of birth').fill('17.4.1991');
  await awa.tap('Continue');
  await awa.field('6-digit code').fill('000 000');
  await awa.sees('That code is wrong');
  await awa.enterCode(email);
  await awa.enterPin('902741');
  await awa.enterPin('902741');

  await awa.lookUp(PAYEES.cheikh.phone);
  await awa.sees("Left of today's limit: 100 000 XOF");
  await awa.relaunch();
  await awa.enterPin('902741');
  await expect(awa.balance()).toHaveText('50 000 XOF');
});

test('the stored cache holds no name, IBAN or balance, and signing out offline removes it and tells the bank later', async ({
  awa,
  newPhone,
}) => {
  await expect.poll(async () => (await stored(awa))['kinkeli.cache']?.length).toBeGreaterThan(3000);
  const plain = Object.entries(await stored(awa)).filter(([name]) => !name.startsWith(SECRET_PREFIX));
  const readable = plain.map(([, value]) => value + Buffer.from(value, 'base64').toString('latin1')).join();
  for (const secret of ['Awa Diop', CUSTOMERS.awa.accounts[0].iban, '425000', 'balance', 'Token']) {
    expect(readable).not.toContain(secret);
  }

  await awa.setOffline(true);
  await awa.tab('Settings');
  await awa.tap('Sign out');
  await awa.page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await expect(awa.button('Send me a code')).toBeVisible();
  await expect.poll(() => ownItems(awa)).toEqual(['kinkeli.sign-outs']);

  await awa.setOffline(false);
  await expect.poll(() => ownItems(awa), { timeout: 15_000 }).toEqual([]);
  const other = await newPhone({ customer: 'awa' });
  await other.tab('Settings');
  await other.open('Devices');
  await other.sees('This device');
  await expect(other.button('Sign out Browser')).toBeHidden();
});
