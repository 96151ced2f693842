import { PAYEES } from '../../dev/network/directory';
import { expect, test } from './support/fixtures';

test('a wallet is paid by institution and number, and becomes a beneficiary', async ({ awa, world }) => {
  await awa.tap('Send');
  await awa.tab('IBAN');
  await awa.open('No IBAN?');
  await expect(awa.row('Calao Pay')).toBeVisible();
  await awa.field('Name or country').fill('SÉNÉGAL money');
  await expect(awa.row(/Calao Pay|Fromager/)).toHaveCount(0);
  await awa.open('Pirogue Money');
  await awa.field('Wallet number').fill('78 555 02 22');
  await awa.tap('Continue');
  await awa.enterAmount(3000);
  await awa.confirm();
  await awa.sees('Money sent');
  await awa.sees('+221 78 555 02 22');
  expect(world.state().transfers[0]).toMatchObject({ outsider: 'binta', amount: 3000, status: 'settled' });
  expect(world.state().refusals).toEqual([]);

  await awa.tap('Back to Home');
  await awa.lookUp(PAYEES.binta.phone);
  await expect(awa.row('Binta Cissé 78 555 02 22')).toBeVisible();
  await awa.open('Pirogue Money +221 78 555 02 22');
  await expect(awa.field('Amount')).toBeFocused();
  await awa.sees('Binta Cissé');
});

test("a move to one's other account takes no typing, raises no warning, and can be made again", async ({ awa }) => {
  await awa.tap('Send');
  await awa.open('Savings account');
  await expect(awa.page.getByRole('radio')).toHaveText([/Current account/]);
  await awa.enterAmount(20_000, 'Tabaski');
  await awa.confirm();
  await awa.tap('Back to Home');
  await expect(awa.balance()).toHaveText('30 000 XOF');

  await awa.open(/20\s000/);
  await awa.tap('Pay again');
  await expect(awa.field('Reason')).toHaveValue('Tabaski');
  await awa.tap('Continue');
  await expect(awa.fact('Balance after')).toHaveText('10 000 XOF');
  await awa.sees(/^Savings account ••/);
  await awa.seesNo(/first payment|same amount/);
});
