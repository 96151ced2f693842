import { expect, onTestFinished, test } from 'vitest';
import { setUpBank } from '../../test/bank';
import { randomKey } from '../../test/phone';

const bank = setUpBank();

const unlockWithOverview = (phone, signer?) => phone.authorised('unlock', { input: { withOverview: true } }, signer);

test('an unlock brings the overview when it is asked to', async () => {
  const phone = await bank.customer({ balances: [12_345] });
  expect(Object.keys(await phone.unlock())).toEqual(['sessionToken']);
  const { sessionToken, overview } = await unlockWithOverview(phone);
  expect(overview.accounts).toMatchObject([{ balance: 12_345 }]);
  expect(await phone.call('getOverview', { bearer: sessionToken })).toEqual(overview);
});

test('it brings none after a wrong PIN, or to an app that must update', async () => {
  const phone = await bank.customer();
  expect(await unlockWithOverview(phone, { key: randomKey() })).toEqual({ errorCode: 'PIN_WRONG', triesLeft: 4 });
  bank.settings.minAppVersion = '99.0.0';
  onTestFinished(() => delete bank.settings.minAppVersion);
  expect(Object.keys(await unlockWithOverview(phone))).toEqual(['sessionToken']);
});
