import { BACKGROUND_HEADER, MINUTE, SECOND } from '@kinkeli/core';
import { hash, randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { setUpBank } from '../../test/bank';
import { randomKey } from '../../test/phone';

const bank = setUpBank();
const wrongPin = { key: randomKey() };

test('a session ends after 15 idle minutes, polling does not prolong it, and Unlock starts another', async () => {
  const phone = await bank.customer();
  bank.advance(14 * MINUTE);
  await phone.overview();
  await bank.idle();
  bank.advance(14 * MINUTE);
  expect((await phone.call('getOverview', { headers: { [BACKGROUND_HEADER]: '1' } })).http).toBe(200);
  await phone.call('awaitNotifications', { input: { after: 0 } });
  await bank.idle();

  bank.advance(MINUTE);
  expect(await phone.overview()).toMatchObject({ http: 403, errorCode: 'SESSION_EXPIRED' });
  const old = phone.sessionToken;
  await phone.unlock();
  expect((await phone.overview()).http).toBe(200);
  for (const bearer of [old, phone.deviceToken])
    expect(await phone.call('getOverview', { bearer })).toEqual({ errorCode: 'SESSION_EXPIRED' });
});

test('wrong PINs share one count, a right one clears it, the fifth revokes, and later ones wait longer and longer', async () => {
  const [phone, payee] = [await bank.customer(), await bank.register()];
  await phone.unlock(wrongPin);
  await phone.unlock();

  expect((await phone.unlock(wrongPin)).triesLeft).toBe(4);
  expect((await phone.confirm(await phone.quote(payee, 500), { signer: wrongPin })).triesLeft).toBe(3);
  expect(
    (await phone.authorised('changePin', { input: { pin: '739154', pinKey: randomKey() } }, wrongPin)).triesLeft,
  ).toBe(2);
  expect((await bank.signIn(phone.record, '739154')).triesLeft).toBe(1);
  expect(await phone.unlock(wrongPin)).toMatchObject({ http: 401, errorCode: 'PIN_TRIES_EXHAUSTED' });
  expect(await phone.unlock()).toMatchObject({ http: 401, errorCode: 'PIN_TRIES_EXHAUSTED' });

  expect(await bank.signIn(phone.record)).toEqual({ errorCode: 'PIN_DELAYED', retryAfter: 30 });
  bank.advance(30 * SECOND);
  await bank.signIn(phone.record, '739154');
  expect(await bank.signIn(phone.record)).toEqual({ errorCode: 'PIN_DELAYED', retryAfter: 120 });
  bank.advance(120 * SECOND);
  expect((await bank.signIn(phone.record)).userId).toBe(phone.userId);
});

test('a proof authorises one action, once', async () => {
  const phone = await bank.customer();
  const input = { authorisation: phone.authorise({ type: 'unlock' }) };
  expect(await phone.call('revokeDevice', { id: phone.deviceId, input })).toMatchObject({ errorCode: 'PIN_WRONG' });
  expect((await phone.call('unlock', { input })).http).toBe(200);
  expect(await phone.call('unlock', { input })).toEqual({ errorCode: 'PROOF_USED' });
});

test('biometrics are turned on with the PIN, pay like it, and cannot change it', async () => {
  const [phone, payee] = [await bank.customer(), await bank.register()];
  const finger = { key: randomKey(), method: 'biometric' };
  expect(await phone.unlock(finger)).toEqual({ errorCode: 'PIN_REQUIRED' });
  await phone.authorised('enableBiometrics', { input: { biometricKey: finger.key } });

  expect((await phone.confirm(await phone.quote(payee, 500), { signer: finger })).http).toBe(200);
  expect(await phone.authorised('changePin', { input: { pin: '739154', pinKey: randomKey() } }, finger)).toEqual({
    errorCode: 'PIN_REQUIRED',
  });
  const stored = JSON.stringify(await bank.query('select * from devices'));
  for (const secret of [finger.key, phone.pinKey, phone.deviceToken]) expect(stored).not.toContain(secret);

  await phone.call('disableBiometrics');
  expect(await phone.unlock(finger)).toEqual({ errorCode: 'PIN_REQUIRED' });
});

test('changing the PIN signs the other devices out', async () => {
  const phone = await bank.customer();
  const other = await bank.signIn(phone.record);
  const pinKey = randomKey();
  expect(await phone.authorised('changePin', { input: { pin: '345678', pinKey } })).toEqual({ errorCode: 'PIN_RUN' });
  await phone.authorised('changePin', { input: { pin: '739154', pinKey } });

  expect((await other.overview()).http).toBe(401);
  expect((await phone.unlock()).errorCode).toBe('PIN_WRONG');
  expect((await phone.unlock({ key: pinKey })).http).toBe(200);
  expect((await bank.signIn(phone.record, '739154')).userId).toBe(phone.userId);
});

test("a revoked device's waiting reads end, and its next call gets a 401", async () => {
  const lost = await bank.customer();
  const phone = await bank.signIn(lost.record);
  const { transfer } = await lost.send(bank.outsider(), 500);
  const waiting = [
    lost.call('awaitNotifications', { input: { after: 1, wait: 30 } }),
    lost.call('getTransfer', { id: transfer.id, input: { wait: 30 } }),
  ];
  expect((await phone.call('listDevices')).items).toHaveLength(2);
  await phone.authorised('revokeDevice', { id: lost.deviceId });

  for (const answer of [...waiting, lost.overview()])
    expect(await answer).toMatchObject({ http: 401, errorCode: 'SESSION_REVOKED' });
  expect((await phone.call('listDevices')).items).toMatchObject([{ id: phone.deviceId, current: true }]);
  await phone.call('signOut');
  expect((await phone.unlock()).http).toBe(401);
});

test('a biometric unlock clears the count of wrong PINs, and a stale key does not', async () => {
  const phone = await bank.customer();
  const finger = { key: randomKey(), method: 'biometric' };
  await phone.authorised('enableBiometrics', { input: { biometricKey: finger.key } });
  await phone.unlock(wrongPin);
  await phone.unlock({ ...finger, key: randomKey() });
  expect((await phone.unlock(wrongPin)).triesLeft).toBe(3);
  await phone.unlock(finger);
  expect((await phone.unlock(wrongPin)).triesLeft).toBe(4);
});

test('a proof whose reply was lost can be asked about, and one that had not arrived no longer can', async () => {
  const phone = await bank.customer();
  const change = (pin, nonce = randomUUID()) => {
    const content = { pin, pinKey: phone.pinKey };
    const authorisation = phone.authorise({ type: 'changePin', ...content }, undefined, nonce);
    return {
      send: () => phone.call('changePin', { input: { ...content, authorisation } }),
      ask: () => phone.call('findProofOutcome', { input: { nonce } }),
    };
  };
  const [late, weak, made] = [change('158264'), change('345678'), change('739154')];
  expect([await late.ask(), await late.send(), await late.ask()]).toEqual([
    { done: false },
    { errorCode: 'PROOF_USED' },
    { done: false },
  ]);
  expect(await weak.send().then(weak.ask)).toEqual({ done: false });
  expect(await made.send().then(made.ask)).toEqual({ done: true });
});

test("a wiped phone signs out by its token's hash, and its nonces go with its keys", async () => {
  const [wiped, payee] = [await bank.customer(), await bank.register()];
  const kept = await bank.signIn(wiped.record);
  const input = { authorisation: kept.authorise({ type: 'unlock' }) };
  await kept.call('unlock', { input });
  await wiped.unlock();
  await wiped.authorised('enableBiometrics', { input: { biometricKey: randomKey() } });
  await wiped.send(payee, 500);

  const tokenHash = hash('sha256', wiped.deviceToken);
  for (const one of [tokenHash, tokenHash, randomKey()])
    expect(await bank.call('reportSignOut', { tokenHash: one })).toEqual({});
  await bank.runDue();
  expect(await wiped.unlock()).toEqual({ errorCode: 'SESSION_REVOKED' });
  expect(await bank.query('select pin_key, biometric_key from devices where id = $1', [wiped.deviceId])).toEqual([
    { pin_key: null, biometric_key: null },
  ]);
  const left = await bank.query(
    "select split_part(content, ' ', 1) as use from used_keys where user_id = $1 order by 1",
    [kept.userId],
  );
  expect(left).toEqual([{ use: 'transfer' }, { use: 'unlock' }]);
  expect(await kept.call('unlock', { input })).toEqual({ errorCode: 'PROOF_USED' });
});
