import { PAYEES } from '../../dev/network/directory';
import { CUSTOMERS } from '../../dev/server/customers';
import { expect, test } from './support/fixtures';

async function addAlias(phone, type, value) {
  await phone.tap('Add an alias');
  await phone.choose(type);
  await phone.page.getByRole('textbox').fill(value);
  await phone.confirm('common.continue');
}

test('an alias is added, verified by its code, paid and removed', async ({ awa, newPhone }) => {
  const phone = await newPhone();
  await phone.signIn('idrissa', CUSTOMERS.idrissa.email);
  await phone.tab('Settings');
  await phone.open('My aliases');
  await phone.sees('No aliases');

  await addAlias(phone, 'Custom', 'Idrissa.C');
  await phone.sees('Enter the code');
  await phone.back();
  await phone.sees('To verify');
  await phone.tap('Enter the code');
  await phone.enterCode(CUSTOMERS.idrissa.phone);
  await phone.sees(/^Active$/);
  await phone.sees('Inside this bank only');
  await awa.lookUp('idrissa.c');
  await awa.sees('Idrissa Coulibaly');

  await phone.tap('Remove idrissa.c');
  await phone.confirm('common.remove');
  await phone.sees('No aliases');

  await addAlias(phone, 'Phone', PAYEES.kouassi.phone);
  await phone.enterCode(PAYEES.kouassi.phone);
  await phone.sees('Claim under way');
});

test('a new device is announced, and once revoked it is back at sign-in', async ({ awa, newPhone }) => {
  const other = await newPhone();
  await Promise.all([
    other.signIn('awa', CUSTOMERS.awa.email),
    awa.toast().getByText('New device signed in').click({ timeout: 30_000 }),
  ]);
  await awa.sees('This device');

  await awa.tap('Sign out Browser');
  await awa.confirm('devices.revoke');
  await other.sees(/This device was signed out.*Contact the bank/);
  await expect(awa.button('Sign out Browser')).toBeHidden();
});

test('a change of PIN holds, even when its reply is lost', async ({ awa }) => {
  const change = async (present, next) => {
    await awa.tab('Settings');
    await awa.open('Change PIN');
    await awa.enterPin(present);
    await awa.sees('Choose a PIN');
    await awa.enterPin(next);
    await awa.enterPin(next);
  };
  await change(awa.pin, '902741');
  await expect(awa.toast()).toContainText('PIN changed');

  await awa.intercept('changePin', (route) => route.fetch().then(() => route.abort()));
  await change('902741', '613508');
  await expect(awa.row('Change PIN')).toBeVisible();
  await awa.relaunch();
  await awa.setOffline(true);
  await awa.enterPin('902741');
  await awa.sees('Wrong PIN. 4 tries left.');

  awa.pin = '613508';
  await awa.enterPin();
  await expect(awa.balance()).toBeVisible();
  await awa.setOffline(false);
  await awa.send(CUSTOMERS.moussa.phone, 12_000);
  await awa.tap('Back to Home');
  await awa.tab('Settings');
  await awa.open('Limits');
  await awa.sees('12 000 XOF sent of 5 000 000 XOF');
  await expect(awa.fact('Per transfer')).toHaveText('2 000 000 XOF');
});

test('the second tap of a double tap on Sign out does not answer its question', async ({ newPhone }) => {
  const phone = await newPhone({ customer: 'awa', clock: true });
  const yes = phone.page.getByRole('dialog').getByRole('button', { name: 'Sign out' });
  await phone.tab('Settings');
  await phone.button('Sign out').scrollIntoViewIfNeeded();
  await phone.page.clock.pauseAt(Date.now() + 10_000);
  await phone.tap('Sign out');
  await yes.click({ force: true });
  await phone.page.clock.resume();
  await yes.click();
  await phone.sees('Send me a code');
});
