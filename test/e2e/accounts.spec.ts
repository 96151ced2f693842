import { PAYEES } from '../../dev/network/directory';
import { expect, test } from './support/fixtures';

async function comeBack(phone) {
  await phone.setInFront(false);
  await phone.setInFront(true);
}

test("a salary notifies, is no buyer's payment on My QR, and shows with a withdrawal in History", async ({
  awa,
  world,
}) => {
  await awa.tap('My QR');
  await world.post({ to: 'awa', amount: 300_000, label: 'January salary' });
  await expect(awa.toast()).toContainText('January salary');
  await awa.sees(awa.t('myQr.listening'));
  await awa.back();

  await world.post({ to: 'awa', amount: -20_000, label: 'Cash at the counter' });
  await comeBack(awa);
  await expect(awa.balance()).toHaveText('330 000 XOF');
  await awa.tab('History');
  await awa.sees('January salary');
  await awa.sees('Cash at the counter');
});

test('a frozen or closed account says so, is not paid from, and keeps its history', async ({ awa, world }) => {
  await world.setAccountStatus({ to: 'awa', status: 'frozen' });
  await comeBack(awa);
  await awa.sees('The bank has frozen this account');
  await awa.lookUp(PAYEES.cheikh.phone);
  await expect(awa.page.getByRole('radio', { name: 'Savings account' })).toBeChecked();
  await awa.choose(/Frozen/);
  await awa.field('Amount').fill('1000');
  await awa.tap('Continue');
  await awa.sees('This account is frozen');

  await world.post({ to: 'awa', amount: -50_000, label: 'Balance paid out', force: true });
  await world.setAccountStatus({ to: 'awa', status: 'closed' });
  await world.setAccountStatus({ to: 'awa', account: 1, status: 'frozen' });
  await awa.relaunch();
  await awa.enterPin();
  await expect(awa.button('Send')).toBeDisabled();
  await expect(awa.button('Request')).toBeEnabled();
  await awa.tap(awa.t('home.nextAccount', { position: 1, total: 2 }));
  await awa.sees('This account is closed');
  await awa.sees('Oumou Traoré');
  await awa.tap('My QR');
  await awa.sees('its QR code has stopped working');
});
