import { expect, test } from 'vitest';
import { setUpBank } from '../../test/bank';
import { checkSecrets } from './secrets';

const bank = setUpBank();
const OTHER = 'another secret altogether';
const FINE = { wrong: [], unconfirmed: [] };
const UNCONFIRMED = { wrong: [], unconfirmed: ['PIN_PEPPER'] };

const startWith = (secrets = {}) =>
  checkSecrets({ ...bank.context, settings: { secrets: { ...bank.settings.secrets, ...secrets } } });

async function upgradeFromFormat1() {
  const customers = [await bank.customer(), await bank.customer()];
  await bank.query('delete from secret_checks');
  bank.advance(120_000);
  return customers;
}

test('a new database takes the secrets of its first start, and no others', async () => {
  expect(await startWith()).toEqual(FINE);
  expect((await startWith({ pinPepper: OTHER })).wrong).toEqual(['PIN_PEPPER']);
  expect((await startWith({ masterKey: OTHER })).wrong).toEqual(['MASTER_KEY']);
  expect(await startWith()).toEqual(FINE);
});

test("an upgraded database refuses a master key that does not open its devices' keys, and records nothing", async () => {
  await upgradeFromFormat1();
  expect((await startWith({ masterKey: OTHER })).wrong).toEqual(['MASTER_KEY']);
  expect(await startWith()).toEqual(UNCONFIRMED);
});

test('an upgraded database records the pepper under which an older PIN matches, and no other', async () => {
  const [{ record }] = await upgradeFromFormat1();
  const { secrets } = bank.settings;
  bank.settings.secrets = { ...secrets, pinPepper: OTHER };
  expect(await startWith()).toEqual(UNCONFIRMED);
  const newcomer = await bank.customer();
  expect(await bank.signIn(newcomer.record)).toHaveProperty('deviceId');

  bank.settings.secrets = secrets;
  expect(await startWith()).toEqual(UNCONFIRMED);
  await bank.signIn(record);
  expect(await startWith()).toEqual(FINE);
  expect((await startWith({ pinPepper: OTHER })).wrong).toEqual(['PIN_PEPPER']);
});
