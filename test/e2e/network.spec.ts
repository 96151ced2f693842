import { PAYEES } from '../../dev/network/directory';
import { SAMPLE_CODES } from '../../dev/network/sample-codes';
import { pictureOf } from './support/codes';
import { expect, test } from './support/fixtures';

const IN_DAKAR = { permissions: ['geolocation'], geolocation: { latitude: 14.692778, longitude: -17.446667 } };

const sentBy = (phone) => phone.callsTo('submitTransfer').map((call) => call.postDataJSON().position);
/** The network's own books, the latest first. */
const bookedTo = (world, payee) => world.state().transfers.filter(({ outsider }) => outsider === payee);

async function pay(phone) {
  await phone.confirm();
  await phone.sees('Money sent');
  await phone.tap('Back to Home');
}

async function scan(phone, { raw }) {
  await phone.tap('Scan a QR code');
  await phone.scanPicture(await pictureOf(raw));
}

test('with location allowed, a send by alias takes a coarse position on channel 633', async ({ newPhone, world }) => {
  const phone = await newPhone({ customer: 'awa', ...IN_DAKAR });
  await phone.lookUp(PAYEES.astou.phone);
  await phone.enterAmount(2000, 'Market');
  await phone.sees(PAYEES.astou.name);
  await pay(phone);
  expect(sentBy(phone)).toEqual([{ latitude: 14.69, longitude: -17.45 }]);
  expect(bookedTo(world, 'astou')).toMatchObject([{ channel: '633', status: 'settled' }]);
});

test('with location denied, the same send goes as a plain order', async ({ awa, world }) => {
  await awa.lookUp(PAYEES.astou.phone);
  await awa.enterAmount(2000, 'Market');
  await pay(awa);
  expect(sentBy(awa)).toEqual([undefined]);
  expect(bookedTo(world, 'astou')).toMatchObject([{ channel: '999', status: 'settled' }]);
});

test('a company is paid by IBAN as a plain order, and a trader by printed code', async ({ newPhone, world }) => {
  const phone = await newPhone({ customer: 'awa', ...IN_DAKAR });
  await phone.tap('Send');
  await phone.tab('IBAN');
  await phone.field("Recipient's name").fill(PAYEES.company.name);
  await phone.field('IBAN').fill(PAYEES.company.iban);
  await phone.tap('Continue');
  await phone.enterAmount(6000, 'Cement');
  await pay(phone);
  expect(bookedTo(world, 'company')).toMatchObject([{ channel: '999', status: 'settled' }]);

  await scan(phone, SAMPLE_CODES.trader);
  await phone.enterAmount(1500);
  await phone.sees(PAYEES.trader.name);
  await pay(phone);
  expect(bookedTo(world, 'trader')).toMatchObject([{ channel: '000', status: 'settled' }]);
});

test("a till's code with no reference is paid twice, the second time after a warning", async ({ newPhone, world }) => {
  const phone = await newPhone({ customer: 'awa', ...IN_DAKAR });
  for (const warning of ['first_payment', 'possible_duplicate']) {
    await scan(phone, SAMPLE_CODES.till);
    await expect(phone.field('Amount')).toHaveValue('3\u00a0500');
    await expect(phone.page.getByRole('switch', { name: 'Schedule' })).toBeHidden();
    await phone.tap('Continue');
    await phone.sees(phone.t(`confirm.warnings.${warning}`));
    await pay(phone);
  }

  const sale = { amount: 3500, channel: '500', status: 'settled', reference: expect.any(String) };
  const sales = bookedTo(world, 'baker');
  expect(sales).toMatchObject([sale, sale]);
  expect(sales[0].reference).not.toBe(sales[1].reference);
  await expect(phone.balance()).toHaveText('43 000 XOF');
});

test('a sale with a reference is refused while its payment is in progress', async ({ awa, world }) => {
  await world.setMode({ mode: 'silent' });
  await scan(awa, SAMPLE_CODES.sale);
  await awa.tap('Continue');
  await awa.confirm();
  await expect.poll(() => bookedTo(world, 'grocer')[0]?.status).toBe('pending');
  await awa.tap('Back to Home');

  await scan(awa, SAMPLE_CODES.sale);
  await awa.sees('Your payment of this QR code is still in progress');
  await awa.tap('See that payment');
  await expect(awa.fact('Reference')).toHaveText(bookedTo(world, 'grocer')[0].endToEndId);
});
