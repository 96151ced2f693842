import { PAYEES } from '../../dev/network/directory';
import { expect, test } from './support/fixtures';

const THIES = { latitude: 14.791, longitude: -16.9359 };
const WATER_BILL = { to: 'awa', from: 'water', amount: 7450, channel: '401', documentNumber: 'EAU-2027-00412' };
const CASH_BACK = { to: 'awa', from: 'grocer', amount: 7500, channel: '500', cashBack: 5000 };

const onNetwork = (world, { reference }) => world.state().requests.find((one) => one.reference === reference);

async function receive(phone, request) {
  await phone.tab('Requests');
  return phone.world.requestIn(request);
}

test('a water bill shows its number, and is paid under its own id', async ({ newPhone, world }) => {
  const awa = await newPhone({ customer: 'awa', permissions: ['geolocation'], geolocation: THIES });
  const bill = await receive(awa, WATER_BILL);
  await expect(awa.fact('Document no.')).toHaveText('EAU-2027-00412');
  await awa.tap('Accept');
  await awa.sees('Check and confirm');
  await expect(awa.fact('Document no.')).toHaveText('EAU-2027-00412');
  await awa.seesNo('may still show it as unpaid');
  await awa.confirm();
  await awa.sees('Money sent');

  await expect(awa.fact('Reference')).toHaveText(bill.endToEndId);
  expect(onNetwork(world, bill).status).toBe('paid');
  expect(world.state().refusals).toEqual([]);
});

test('with no location, a water bill is paid as a plain order after an offer and a warning', async ({ awa, world }) => {
  const bill = await receive(awa, WATER_BILL);
  await awa.tap('Accept');
  await awa.sees('Allow location to pay?');
  await awa.tap('Pay without location');
  await awa.sees(`${PAYEES.water.name} may still show it as unpaid`);
  await awa.confirm();
  await awa.sees('Money sent');

  await expect.poll(() => onNetwork(world, bill)).toMatchObject({ status: 'refused', reasonCode: 'APAR' });
  expect(world.state().refusals).toEqual([]);
  await awa.back();
  await awa.sees(/^Accepted$/);
});

test('cash back cannot be paid until location is allowed', async ({ awa, world }) => {
  const sale = await receive(awa, CASH_BACK);
  await expect(awa.fact('Purchase')).toHaveText('2 500 XOF');
  await awa.tap('Accept');
  await awa.sees('allows cash back only with your approximate location');
  await expect(awa.button('Pay without location')).toBeHidden();

  await awa.page.context().grantPermissions(['geolocation']);
  await awa.page.context().setGeolocation(THIES);
  await awa.tap('Allow location');
  await awa.sees('Check and confirm');
  await expect(awa.fact('Cash back')).toHaveText('5 000 XOF');
  await awa.confirm();
  await awa.sees('Money sent');
  expect(onNetwork(world, sale).status).toBe('paid');
});

test('a decline gives the network the reason that was chosen', async ({ awa, world }) => {
  const bill = await receive(awa, WATER_BILL);
  await awa.tap('Decline');
  await expect(awa.page.getByRole('radio', { name: 'I do not know the sender' })).toBeChecked();
  await awa.choose('The amount is wrong');
  await awa.tap('Decline request');
  await awa.sees(/^Declined$/);
  await expect.poll(() => onNetwork(world, bill)).toMatchObject({ status: 'refused', reasonCode: 'AM09' });
});
