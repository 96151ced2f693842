import { DAY, formatIban } from '@kinkeli/core';
import { PAYEES } from '../../dev/network/directory';
import { paymentAddressOf } from '../../dev/network/holders';
import { CUSTOMERS } from '../../dev/server/customers';
import { expect, test } from './support/fixtures';

const AWA = CUSTOMERS.awa;

async function addNumber(phone, number, account?) {
  await phone.tap('Add an alias');
  await phone.field('Mobile number').fill(number);
  if (account) await phone.choose(account);
  await phone.confirm('common.continue');
}

async function claim(phone, number) {
  await phone.tap('Account details');
  await phone.open('My aliases');
  await addNumber(phone, number);
  await phone.enterCode(number);
  const end = new Date(phone.world.now().getTime() + 14 * DAY);
  await phone.sees(`It becomes yours on ${end.getUTCDate()} `);
}

test('a claim is kept with a code, and the next one conceded', async ({ awa, world }) => {
  const status = () => world.state().claims[0].status;
  await world.claimIn({ to: 'awa', toldBy: 'notice' });
  await awa.tap('Answer the claim');
  await awa.tap('Keep my number');
  await awa.enterCode(AWA.phone);
  await expect.poll(status).toBe('REJETEE');
  await awa.seesNo('Claimed by someone else');
  await expect.poll(() => world.inbox.messages().find(({ text }) => /claimed your/.test(text))?.to).toBe(AWA.phone);

  await world.claimIn({ to: 'awa', from: 'oumou' });
  await awa.tap('Give it up');
  await awa.confirm('aliases.giveUp');
  await expect.poll(status).toBe('ACCEPTEE');
  await awa.comeBackAfter(0);
  await awa.lookUp(AWA.phone);
  await awa.sees(PAYEES.oumou.name);
});

test('claims left unanswered, here and elsewhere, stop the numbers on day 7 and pass them on day 14', async ({
  awa,
}) => {
  const numbers = [CUSTOMERS.senami.phone, PAYEES.oumou.phone];
  await claim(awa, numbers[0]);
  await addNumber(awa, numbers[1]);
  await awa.enterCode(numbers[1]);
  await expect(awa.text('Claim under way')).toHaveCount(2);

  await awa.comeBackAfter(7 * DAY);
  await awa.lookUp(numbers[0]);
  await awa.sees(awa.t('errors.ALIAS_NOT_FOUND'));

  await awa.comeBackAfter(7 * DAY);
  await awa.tap('Account details');
  await expect(awa.button('Copy: Mobile number')).toHaveCount(3);
});

test('account details are copied and shared offline, and an alias moves to another account', async ({ newPhone }) => {
  const phone = await newPhone({ customer: 'awa', permissions: ['clipboard-read', 'clipboard-write'] });
  const clipboard = () => phone.page.evaluate(() => navigator.clipboard.readText());
  const [{ iban }] = AWA.accounts;
  await phone.setOffline(true);
  await phone.tap('Account details');
  await phone.tap('Copy: IBAN');
  await expect.poll(clipboard).toBe(iban);
  await phone.tap('Share');
  await expect
    .poll(async () => (await clipboard()).replaceAll('\u00a0', ' ').split('\n'))
    .toEqual([
      'Kinkeli',
      'Account holder: Awa Diop',
      `IBAN: ${formatIban(iban)}`,
      'Mobile number: +221 77 123 01 01',
      'Alias (inside this bank only): awa.diop',
      `Payment address: ${paymentAddressOf(iban)}`,
    ]);

  await phone.setOffline(false);
  await phone.open('My aliases');
  await phone.button('Move to another account').last().click();
  await phone.choose('Savings account');
  await phone.enterPin();
  await addNumber(phone, '77 123 01 01', 'Savings account');
  await expect(phone.text(/^Savings account ••/)).toHaveCount(2);
});

test('the number of a first sign-in becomes an alias with one tap', async ({ newPhone }) => {
  const phone = await newPhone();
  await phone.signInFirstTime('fatou');
  await phone.tap('Use my number');
  await phone.sees('You can now be paid at');
  await phone.seesNo('Use my number');
  await phone.tap('Account details');
  await expect(phone.fact('Mobile number')).toHaveText('+221 77 123 01 06');
});
