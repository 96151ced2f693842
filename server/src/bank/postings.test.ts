import { formatIban, ibanOf, VERSION_HEADER } from '@kinkeli/core';
import fc from 'fast-check';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { setUpBank, START } from '../../test/bank';
import { setUpCoreSystem } from '../../test/core-system';
import { putPosting } from './postings';

const bank = setUpBank();
const core = setUpCoreSystem(bank);

const newIban = async (balance = 50_000) => (await bank.register({ balances: [balance] })).accounts[0].iban;
const balanceOf = async (iban) => (await core.call('getAccount', iban)).balance;

test('postings show in History with their labels, and only the credit notifies', async () => {
  const phone = await bank.customer();
  const [{ iban, id: accountId }] = phone.accounts;
  expect(await core.post(iban, 300_000, { id: 'PAY/1', label: 'Salaire de décembre', reason: 'Payroll 12' })).toEqual({
    ...{ id: 'PAY/1', iban, amount: 300_000 },
    ...{ sequence: 2, balanceAfter: 350_000, bookedAt: START },
  });
  bank.advance(1);
  await core.post(iban, -20_000, { id: 'ATM 7' });

  expect((await phone.overview()).transfers).toMatchObject([
    { kind: 'posting', direction: 'out', amount: 20_000, counterpartyName: 'Retrait', status: 'settled' },
    { kind: 'posting', direction: 'in', amount: 300_000, counterpartyName: 'Salaire de décembre', reference: 'PAY/1' },
  ]);
  expect((await phone.call('listTransfers', { id: accountId, input: { search: 'DECEMBRE' } })).items).toHaveLength(1);
  expect(await phone.notifications()).toMatchObject([
    { type: 'transfer_in', event: 'posted', name: 'Salaire de décembre', amount: 300_000 },
  ]);
  expect(await bank.query(`select actor, note from audit_events where action = 'post' order by created_at`)).toEqual([
    { actor: 'Core', note: `PAY/1 ${iban} 300000: Payroll 12` },
    { actor: 'Core', note: `ATM 7 ${iban} -20000` },
  ]);
});

test('the app 1.0.0 gets a posting in words that it has, and not as a payment for My QR to announce', async () => {
  const phone = await bank.customer();
  await core.post(phone.accounts[0].iban, 700);
  const headers = { [VERSION_HEADER]: '1.0.0' };
  expect((await phone.call('getOverview', { headers })).transfers).toMatchObject([
    { kind: 'payment', method: 'iban', direction: 'in', amount: 700, counterpartyName: 'Salaire' },
  ]);
  expect((await phone.call('listNotifications', { headers })).items).toMatchObject([
    { type: 'transfer_in', event: null, amount: 700 },
  ]);
});

test('a posting counts against no limit, and pays no request', async () => {
  const phone = await bank.customer();
  const [{ iban, id: toAccountId }] = phone.accounts;
  const input = { payer: { by: 'alias', alias: '+221780009999' }, toAccountId, amount: 3000 };
  const request = await phone.call('createRequest', { key: randomUUID(), input });
  for (const amount of [3000, 90_000_000, -80_000_000, -1]) expect((await core.post(iban, amount)).http).toBe(200);
  expect(await phone.overview()).toMatchObject({ limits: { usedToday: 0 }, beneficiaries: [] });
  expect((await phone.call('getRequest', request)).status).toBe('pending');
});

test('a debit cannot take what a pending transfer holds, unless it is forced', async () => {
  const phone = await bank.customer();
  const [{ iban }] = phone.accounts;
  const sent = await phone.send(bank.outsider(), 5000);
  expect(await core.post(iban, -45_001)).toEqual({ errorCode: 'INSUFFICIENT_FUNDS', limit: 45_000 });
  expect(await core.post(iban, -45_000)).toMatchObject({ balanceAfter: 5000 });
  // An id is any text, even the reference of a transfer.
  await core.post(iban, -7000, { force: true, id: sent.transfer.reference });
  await bank.end(sent);
  expect(await phone.balances()).toEqual([[-7000, -7000]]);
  expect(await phone.send(bank.outsider(), 100)).toMatchObject({ errorCode: 'INSUFFICIENT_FUNDS' });
  expect(await core.post(iban, 1000)).toMatchObject({ balanceAfter: -6000 });
});

test('of a withdrawal and a transfer that race for the same money, one gets it', async () => {
  const [phone, payee] = await Promise.all([bank.customer({ balances: [1_000_000] }), bank.register()]);
  const quote = await phone.quote(payee, 990_000);
  const answers = await Promise.all([phone.confirm(quote), core.post(phone.accounts[0].iban, -990_000)]);
  expect(answers.flatMap(({ errorCode }) => errorCode ?? [])).toEqual(['INSUFFICIENT_FUNDS']);
  expect(await phone.balances()).toEqual([[10_000, 10_000]]);
});

test('the same id and content give the first answer, at once or later, however the content is spelt', async () => {
  const [iban, id] = [await newIban(), randomUUID()];
  const [first, ...repeats] = await Promise.all([1, 2, 3, 4].map(() => core.post(iban, -30_000, { id })));
  bank.advance(1000);
  await core.post(iban, -20_000);
  await core.setStatus(iban, 'closed');
  repeats.push(await core.post(formatIban(iban).toLowerCase(), -30_000, { id, label: ' Retrait\n', force: false }));
  expect(first.balanceAfter).toBe(20_000);
  expect(repeats).toEqual([first, first, first, first]);
});

test('an id with other content is refused', async () => {
  const [iban, other, id] = [await newIban(), await newIban(), randomUUID()];
  await core.post(iban, 100, { id });
  for (const change of [{ amount: 101 }, { amount: -100 }, { iban: other }, { label: 'Prime' }, { force: true }])
    expect(await core.post(iban, 100, { id, ...change })).toEqual({ errorCode: 'KEY_REUSED' });
  expect([await balanceOf(iban), await balanceOf(other)]).toEqual([50_100, 50_000]);
});

test('two processes that give one id to two accounts book it once', async () => {
  const ibans = [await newIban(0), await newIban(0)];
  for (let round = 0; round < 10; round++) {
    const order = { id: randomUUID(), amount: 1, label: 'Prime' };
    const answers = await Promise.all(ibans.map((iban) => putPosting({ ...bank.context }, { ...order, iban }, 'Core')));
    expect(answers.flatMap(({ errorCode }) => errorCode ?? [])).toEqual(['KEY_REUSED']);
  }
  expect((await balanceOf(ibans[0])) + (await balanceOf(ibans[1]))).toBe(10);
});

test('a refused id stays refused once the money, or the account, is there', async () => {
  const iban = ibanOf('SN', 'SN7009999999999999999999');
  const early = () => core.post(iban, 500, { id: 'early' });
  const large = () => core.post(iban, -900, { id: 'large' });
  expect(await early()).toEqual({ errorCode: 'NOT_FOUND' });
  await bank.register({ accounts: [{ iban, label: '', type: 'current', openedOn: '2027-01-12', openingBalance: 0 }] });
  await large();
  await core.post(iban, 1000);
  expect([await early(), await large()]).toEqual([
    { errorCode: 'NOT_FOUND' },
    { errorCode: 'INSUFFICIENT_FUNDS', limit: 0 },
  ]);
  expect(await balanceOf(iban)).toBe(1000);
});

test('a malformed posting names its fault, and leaves its id free', async () => {
  const [iban, id] = [await newIban(), randomUUID()];
  const faults = {
    amount: [0, 10.5, '100', null, 1e12 + 1],
    label: ['', ' \u200b', 'x'.repeat(141), '\ud83d', 7],
    force: ['true'],
    id: ['x'.repeat(201), 'a\0b'],
  };
  for (const [field, values] of Object.entries(faults)) {
    for (const value of values)
      expect(await core.post(iban, 100, { id, [field]: value })).toEqual({ errorCode: 'INVALID_REQUEST', field });
  }
  expect(await core.post(iban.slice(0, -1), 100, { id })).toEqual({ errorCode: 'IBAN_LENGTH' });
  expect(await core.post(iban, 100, { id })).toMatchObject({ sequence: 2 });
});

test('no balance grows past what a number counts exactly', async () => {
  const iban = await newIban(1e14);
  expect(await core.post(iban, 1)).toEqual({ errorCode: 'AMOUNT_ABOVE_LIMIT', limit: 1e14 });
});

test('any text is an id, and each distinct one is booked once', async () => {
  const iban = await newIban(0);
  const generated = fc.sample(fc.string({ unit: 'grapheme', minLength: 1, maxLength: 20 }), 60);
  const ids = [...generated, 'a', 'A', 'a ', 'a/', '%61', '\u00e9', 'e\u0301', '{a,"b}\\', '$&?#', '€'.repeat(200)];
  const answers = await Promise.all([...ids, ...ids].map((id) => core.post(iban, 1, { id })));
  expect(answers.map(({ id }) => id)).toEqual([...ids, ...ids]);
  expect(await balanceOf(iban)).toBe(new Set(ids).size);
});
