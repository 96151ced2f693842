import { HOUR } from '@kinkeli/core';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { setUpBank } from '../../test/bank';
import { randomKey } from '../../test/phone';
import { DEFAULT_QUOTAS } from '../settings';

const FEW = { count: 3, seconds: 3600 };
const bank = setUpBank({ quotas: { ...DEFAULT_QUOTAS, quotesPerUser: FEW, recordsPerDevice: FEW } });

const statusesOf = async (call) => (await Promise.all(Array.from({ length: 8 }, () => call()))).map(({ http }) => http);
const limited = (statuses) => statuses.filter((status) => status === 429).length;
const keysOf = async ({ userId }) => (await bank.query('select from used_keys where user_id = $1', [userId])).length;
const outcome = (phone, key = randomUUID()) => phone.call('findOutcome', { key });

test('quotes have a quota for each customer, which accepting a request spends too', async () => {
  const [phone, other, payee] = await Promise.all([bank.customer(), bank.customer(), bank.register()]);
  const [statuses, unaffected] = await Promise.all([
    statusesOf(() => phone.quote(payee, 500)),
    other.quote(payee, 500),
  ]);
  expect([limited(statuses), unaffected.http]).toEqual([5, 200]);
  const input = { fromAccountId: phone.accounts[0].id };
  expect(await phone.call('acceptRequest', { id: randomUUID(), input })).toEqual({
    errorCode: 'RATE_LIMITED',
    retryAfter: 3600,
  });
});

const ofNoQuote = () => ({
  key: randomUUID(),
  input: { quoteId: randomUUID(), proof: { method: 'pin', mac: randomKey() } },
});
const ofNoAccount = () => ({
  key: randomUUID(),
  input: { payer: { by: 'alias', alias: 'nobody' }, toAccountId: randomUUID(), amount: 500 },
});

test.each([
  ['findOutcome', (phone) => outcome(phone)],
  ['submitTransfer', (phone) => phone.call('submitTransfer', ofNoQuote())],
  ['createSchedule', (phone) => phone.call('createSchedule', ofNoQuote())],
  ['createRequest', (phone) => phone.call('createRequest', ofNoAccount())],
  ['findProofOutcome', (phone) => phone.call('findProofOutcome', { input: { nonce: randomUUID() } })],
  ['removeAlias', (phone) => phone.authorised('removeAlias', { id: randomUUID() })],
])('a flood of %s leaves only so many rows, and stops neither unlocking nor paying', async (_, call) => {
  const phone = await bank.customer();
  expect(limited(await statusesOf(() => call(phone)))).toBe(5);
  expect(await keysOf(phone)).toBe(3);
  expect((await phone.unlock()).http).toBe(200);
  expect((await phone.send(await bank.register(), 500)).transfer.status).toBe('settled');
});

test('past the quota a known key is still answered, and an unknown one is neither closed nor called unsent', async () => {
  const [phone, closed, late] = [await bank.customer(), randomUUID(), randomUUID()];
  await outcome(phone, closed);
  await statusesOf(() => outcome(phone));
  expect(await outcome(phone, closed)).toEqual({ outcome: 'not_sent' });
  expect(await outcome(phone, late)).toMatchObject({ errorCode: 'RATE_LIMITED' });
  const { transfer } = await phone.confirm(await phone.quote(await bank.register(), 500), { key: late });
  expect(await outcome(phone, late)).toMatchObject({ outcome: 'sent', transfer });

  bank.advance(HOUR);
  await phone.unlock();
  expect(await outcome(phone)).toEqual({ outcome: 'not_sent' });
});

test('past the quota, a submit whose late copy could still pay is not told that it was refused', async () => {
  const [phone, payee, key] = [await bank.customer(), await bank.customer(), randomUUID()];
  const [first, second] = [await phone.quote(payee, 40_000), await phone.quote(payee, 40_000)];
  await statusesOf(() => phone.call('submitTransfer', ofNoQuote()));
  await phone.confirm(first);
  expect((await phone.confirm(second, { key })).http).toBe(503);
  await payee.send(phone, 40_000);
  expect((await phone.confirm(second, { key })).transfer.status).toBe('settled');
});
