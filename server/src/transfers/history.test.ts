import { assert, asyncProperty, constantFrom, string } from 'fast-check';
import { expect, test } from 'vitest';
import { setUpBank } from '../../test/bank';

const bank = setUpBank();
const list = (phone, input = {}) => phone.call('listTransfers', { id: phone.accounts[0].id, input });
const amounts = async (phone, input) => (await list(phone, input)).items.map(({ amount }) => amount);

test('pages hold 30, a new payment shifts nothing, and Home keeps an old pending transfer beside the last ten', async () => {
  const [payer, payee] = [await bank.customer(), await bank.register()];
  await payer.send(bank.outsider(), 100);
  for (let amount = 101; amount <= 131; amount++) await payer.send(payee, amount);

  const first = await list(payer);
  await payer.send(payee, 132);
  const second = await list(payer, { cursor: first.nextCursor });
  expect(first.items.map(({ amount }) => amount)).toEqual(Array.from({ length: 30 }, (_, index) => 131 - index));
  expect(second).toMatchObject({ items: [{ amount: 101 }, { amount: 100 }], nextCursor: null });
  expect((await payer.overview()).transfers.map(({ amount }) => amount)).toEqual([
    132, 131, 130, 129, 128, 127, 126, 125, 124, 123, 100,
  ]);
});

test('filters by direction, status and local day', async () => {
  bank.setTime('2027-01-12T22:58:00Z');
  const [owner, other] = await Promise.all([bank.customer({ country: 'BJ' }), bank.customer()]);
  await other.send(owner, 100);
  await bank.end(await owner.send(bank.outsider(), 200), 'PAYEE_LIMIT');
  bank.setTime('2027-01-12T23:00:00Z');
  await owner.send(bank.outsider(), 300);

  expect(await amounts(owner, { direction: 'out' })).toEqual([300, 200]);
  expect(await amounts(owner, { status: 'pending' })).toEqual([300]);
  expect(await amounts(owner, { status: 'rejected' })).toEqual([200]);
  expect(await amounts(owner, { status: 'settled', direction: 'in' })).toEqual([100]);
  expect(await amounts(owner, { to: '2027-01-12' })).toEqual([200, 100]);
  expect(await amounts(owner, { from: '2027-01-13', to: '2027-01-13' })).toEqual([300]);
});

test('search is blind to case, accents and word order, and has no wildcards', async () => {
  const payer = await bank.customer();
  await payer.send(await bank.register({ name: 'Sènami Hounkpé' }), 100);
  await payer.send(await bank.register({ name: '100% Coton' }), 200);

  for (const search of ['SENA', 'hounkpe', ' kpé  sèn ', 'k']) expect(await amounts(payer, { search })).toEqual([100]);
  expect(await amounts(payer, { search: '%' })).toEqual([200]);
  for (const search of ['s%i', 's_n', '\\', "' or 1=1 --"]) expect(await amounts(payer, { search })).toEqual([]);
});

test('search finds a name with or without its punctuation, and a payee by their phone number', async () => {
  const [payer, aya] = [await bank.customer(), bank.outsider('Marie Claire N’Guessan')];
  await payer.send(aya, 100);
  await payer.send(bank.outsider(), 200);
  for (const search of ['nguessan', 'marie-claire', aya.alias.slice(4).replace(/../g, '$& ')])
    expect(await amounts(payer, { search })).toEqual([100]);
});

test("a search of any length finds the same in an account's first rows as in its later ones, which are indexed", async () => {
  const names = ['aya ba', 'baba yao', 'kɔfi b&o', 'o'];
  const [payer, payees] = [await bank.customer(), await Promise.all(names.map((name) => bank.register({ name })))];
  for (const payee of payees) await payer.send(payee, 100);
  await bank.query('update accounts set version = 500 where user_id = $1', [payer.userId]);
  for (const payee of payees) await payer.send(payee, 200);
  expect(await bank.query('select from transfers where user_id = $1 and search_indexed', [payer.userId])).toHaveLength(
    4,
  );

  await assert(
    asyncProperty(string({ unit: constantFrom(...'aaabbyoɔf&'), minLength: 1, maxLength: 3 }), async (search) => {
      const found = (await list(payer, { search })).items.map(({ counterpartyName }) => counterpartyName);
      expect(found).toEqual([...names, ...names].filter((name) => name.includes(search)).reverse());
    }),
    { numRuns: 60, examples: [['yao'], ['b&o'], ['kɔ'], ['fi']] },
  );
});
