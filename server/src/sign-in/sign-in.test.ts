import { DAY, HOUR, MINUTE } from '@kinkeli/core';
import { describe, expect, test } from 'vitest';
import { PIN, setUpBank } from '../../test/bank';
import { registerCustomers } from '../accounts/register';

const bank = setUpBank();
const verify = ({ id }, code) => bank.call('verifyCode', { challengeId: id, code });

describe('a first sign-in', () => {
  test('needs the contact on record, has one error for every mismatch, and counts five tries down', async () => {
    const [record, other] = [await bank.register(), await bank.register()];
    const { ticket } = await bank.verify(record.email);
    const match = (claim) => bank.call('matchCustomer', { ticket, ...claim });
    const claims = [other, other, { ...record, birthDate: '1991-07-24' }, { ...record, customerNo: 'NONE' }];
    for (const [index, claim] of claims.entries())
      expect(await match(claim)).toEqual({ errorCode: 'MATCH_FAILED', triesLeft: 4 - index });
    expect(await match(other)).toEqual({ errorCode: 'MATCH_FAILED', retryAfter: 86_400 });
    expect(await match(record)).toMatchObject({ errorCode: 'RATE_LIMITED' });
    expect(await bank.finishSignIn(record, ticket)).toEqual({ errorCode: 'SIGN_IN_EXPIRED' });
  });

  test('refuses a weak PIN, alerts every contact, and never shows the whole customer number', async () => {
    const record = await bank.register();
    const { ticket } = await bank.verify(record.phone);
    await bank.call('matchCustomer', {
      ticket,
      ...record,
      customerNo: record.customerNo.toLowerCase().replace('00', ' 00-'),
    });
    expect(await bank.finishSignIn(record, ticket, '230791')).toEqual({ errorCode: 'PIN_BIRTH_DATE' });

    const phone = await bank.finishSignIn(record, ticket);
    for (const contact of [record.phone, record.email])
      expect(bank.messages.findLast(({ to }) => to === contact).text).toContain('not you');
    expect(JSON.stringify(await phone.overview())).not.toContain(record.customerNo);
    expect(await bank.query('select left(pin_hash, 9) from users where id = $1', [phone.userId])).toEqual([
      { left: '$argon2id' },
    ]);
    expect(await bank.finishSignIn(record, ticket)).toEqual({ errorCode: 'SIGN_IN_EXPIRED' });
  });

  test('that was overtaken by another cannot set the PIN a second time', async () => {
    const record = await bank.register();
    const { ticket } = await bank.verify(record.email);
    await bank.call('matchCustomer', { ticket, ...record });
    await bank.signIn(record);
    expect(await bank.finishSignIn(record, ticket, '739154')).toEqual({ errorCode: 'SIGN_IN_EXPIRED' });
  });
});

describe('a later sign-in', () => {
  test('takes the existing PIN, and tells the other devices', async () => {
    const first = await bank.customer();
    const { ticket, next } = await bank.verify(first.record.phone);
    expect(next).toBe('pin');
    expect(await bank.call('matchCustomer', { ticket, ...first.record })).toEqual({ errorCode: 'SIGN_IN_EXPIRED' });
    expect(await bank.finishSignIn(first.record, ticket, '739154')).toEqual({ errorCode: 'PIN_WRONG', triesLeft: 4 });
    await bank.finishSignIn(first.record, ticket);
    expect(await first.notifications()).toMatchObject([{ type: 'security', event: 'new_device', name: 'Itel A60' }]);
  });

  test('checks the record as it is now', async () => {
    const { record } = await bank.customer();
    const { ticket } = await bank.verify(record.phone);
    await registerCustomers(bank.context, [{ ...record, phone: '+221760003333' }]);
    expect(await bank.finishSignIn(record, ticket)).toEqual({ errorCode: 'SIGN_IN_EXPIRED' });
  });
});

describe('a forgotten PIN', () => {
  test('takes a code to each contact on record, and a code serves one purpose', async () => {
    const { record } = await bank.customer();
    const { ticket } = await bank.verify(record.phone);
    const { challenge } = await bank.call('startRecovery', { ticket, ...record, language: 'pt' });
    expect(challenge.sentTo).toBe('c•••@mail.example');
    expect(bank.messages.at(-1).text).toContain('repor o seu PIN');
    expect(await verify(challenge, bank.codeFor(record.email))).toEqual({ errorCode: 'CODE_EXPIRED' });
    expect(await bank.finishSignIn(record, ticket, '739154')).toMatchObject({ errorCode: 'PIN_WRONG' });
  });

  test('revokes the other devices and allows 100,000 in 24 hours, which another reset does not renew', async () => {
    const [old, payee] = [await bank.customer({ email: null, balances: [900_000] }), await bank.register()];
    let phone = await bank.resetPin(old.record, '739154');
    expect((await old.overview()).http).toBe(401);
    expect((await phone.send(payee, 70_000)).limits.recoveryLeft).toBe(30_000);
    expect(await bank.addAlias(phone, 'custom', 'nouveau')).toMatchObject({ errorCode: 'RECOVERY_RESTRICTED' });
    expect(await phone.send(payee, 500, { schedule: { date: '2027-02-01', repeat: 'none' } })).toMatchObject({
      errorCode: 'RECOVERY_RESTRICTED',
    });

    bank.advance(HOUR);
    phone = await bank.resetPin(old.record, '158264');
    expect(await phone.send(payee, 30_001)).toEqual({ errorCode: 'RECOVERY_LIMIT_EXCEEDED', limit: 30_000 });
    bank.advance(DAY);
    await phone.unlock();
    expect((await phone.send(payee, 500_000)).limits.recoveryLeft).toBeNull();
  });
});

test('the logs of a sign-in and a transfer hold no secret and no personal data', async () => {
  bank.logs.length = 0;
  const [phone, payee] = [await bank.customer(), bank.outsider()];
  const [quote, key] = [await phone.quote(payee, 12_345), crypto.randomUUID()];
  await bank.end(await phone.confirm(quote, { key }));
  await phone.call('listTransfers', { id: phone.accounts[0].id, input: { search: 'Koffi' } });

  const lines = bank.logs.map((line) => JSON.parse(line));
  expect(lines).toContainEqual(
    expect.objectContaining({ route: '/v1/transfers', status: 200, requestId: expect.any(String) }),
  );
  // Times and random ids could hold six given digits by chance.
  const logged = JSON.stringify(lines, (name, value) =>
    ['time', 'pid', 'requestId'].includes(name) ? undefined : value,
  );
  const { record, deviceToken, pinKey, accounts } = phone;
  const secrets = [bank.codeFor(record.phone), PIN, deviceToken, pinKey, phone.prove({ type: 'pay', quote }, key).mac];
  for (const text of [
    ...secrets,
    record.phone,
    record.customerNo,
    record.name,
    accounts[0].iban,
    payee.alias,
    'Koffi',
    '12345',
  ]) {
    expect(logged).not.toContain(text);
  }
});

test('asking again for the second code of a reset costs no try at the match', async () => {
  const { record } = await bank.customer();
  const { ticket } = await bank.verify(record.phone);
  for (let count = 0; count < 7; count++) {
    expect((await bank.call('startRecovery', { ticket, ...record })).http).toBe(200);
    bank.advance(MINUTE);
  }
});
