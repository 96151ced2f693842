import { json } from 'node:stream/consumers';
import { decodeQr, MINUTE, parseIban, parsePhone } from '@kinkeli/core';
import { createPiSpi } from '@kinkeli/server/gateways/pi-spi/adapter';
import { expect, onTestFinished, test } from 'vitest';
import { createClock } from '../server/clock';
import { ibanAt, ownInstitution, PAYEES, UNKNOWN } from './directory';
import { listen } from './listen';
import { newEndToEndId } from './messages';
import { startNetwork } from './network';
import { SAMPLE_CODES } from './sample-codes';

const holder = {
  name: 'Binta Cissé',
  participant: 'MLB001',
  country: 'ML',
  city: 'Ségou',
  birthDate: '1975-12-24',
  phone: '+22370000001',
  idKind: 'national_id',
  idNumber: '175',
  iban: ibanAt(ownInstitution('ML'), 1),
  accountType: 'current',
  openedOn: '2019-05-02',
  paymentAddress: null,
};

/** A bank that is only the adapter. `say` gives the callbacks that one message brings. */
async function connect(acknowledge = () => 200) {
  const clock = createClock();
  const network = await startNetwork({ clock });
  const adapter = createPiSpi({ url: network.url });
  const heard = [];
  const hear = (door) => async (request, response) => {
    heard.push({ door, ...adapter.read(request.url, await json(request)) });
    response.writeHead(acknowledge(heard.length)).end();
  };
  const doors = [await listen(hear(0)), await listen(hear(1))];
  network.deliverTo(doors.map(({ url }) => url));
  onTestFinished(() => Promise.all([network.stop(), ...doors.map((door) => door.close())]));

  const news = () => network.idle().then(() => heard.splice(0));
  const say = (message) => adapter.send({ from: 'MLB001', ...message }, 5000).then(news);
  async function lookUp(alias) {
    const endToEndId = newEndToEndId('MLB001', clock.now());
    const [found] = await say({ type: 'findAlias', endToEndId, alias });
    const payment = { amount: 30_000, payer: holder, payee: found?.answer, channel: '633', acceptedAt: clock.now() };
    return { type: 'transfer', endToEndId, ...payment };
  }
  return { network, clock, news, say, lookUp };
}

test('the directory and the sample codes are well formed', () => {
  for (const { phone, iban } of [...Object.values(PAYEES), UNKNOWN]) {
    expect(parsePhone(phone)).toEqual({ ok: true, value: phone });
    if (iban) expect(parseIban(iban)).toEqual({ ok: true, value: iban });
  }
  const unsupported = Object.keys(SAMPLE_CODES).filter((name) => !decodeQr(SAMPLE_CODES[name].raw).ok);
  expect(unsupported).toEqual(['badChecksum', 'euros', 'link']);
});

test.each([
  ['cheikh', 'settle', null],
  ['grocer', 'settle', null],
  ['cheikh', 'reject', 'PAYEE_BLOCKED'],
  ['akouvi', 'settle', 'PAYEE_LIMIT'],
])('paying %s in mode %s ends with error %s', async (payee, mode, errorCode) => {
  const { network, say, lookUp } = await connect();
  await network.setMode(mode);
  expect(await say(await lookUp(PAYEES[payee].phone))).toMatchObject([{ type: 'transferEnded', errorCode }]);
});

test('a lookup finds nobody, or gets no answer from an institution that is down', async () => {
  const { lookUp } = await connect();
  expect((await lookUp(UNKNOWN.phone)).payee).toBe('not_found');
  expect((await lookUp(PAYEES.hadiza.phone)).payee).toBeUndefined();
});

test("a transfer that does not repeat its lookup's payee is rejected", async () => {
  const { say, lookUp } = await connect();
  const { payee } = await lookUp(PAYEES.oumou.phone);
  expect(await say({ ...(await lookUp(PAYEES.cheikh.phone)), payee })).toMatchObject([
    { errorCode: 'PAYEE_NOT_FOUND' },
  ]);
});

test('a slow transfer is in progress until the clock has moved', async () => {
  const { network, clock, news, say, lookUp } = await connect();
  await network.setMode('slow');
  const transfer = await lookUp(PAYEES.cheikh.phone);
  await say(transfer);
  expect(await say({ ...transfer, type: 'askStatus' })).toMatchObject([{ type: 'noNews' }]);
  clock.advance(MINUTE);
  await network.runDue();
  expect(await news()).toMatchObject([{ type: 'transferEnded', errorCode: null }]);
});

test('a silent network says nothing of a transfer until its mode changes', async () => {
  const { network, clock, news, say, lookUp } = await connect();
  await network.setMode('silent');
  const transfer = await lookUp(PAYEES.cheikh.phone);
  expect(await say(transfer)).toEqual([]);
  clock.advance(7 * MINUTE);
  expect(await say({ ...transfer, type: 'askStatus' })).toEqual([]);
  await network.setMode('settle');
  expect(await news()).toMatchObject([{ type: 'transferEnded', errorCode: null }]);
});

test('a transfer that arrives after the question about it stays rejected', async () => {
  const { say, lookUp } = await connect();
  const transfer = await lookUp(PAYEES.cheikh.phone);
  expect(await say({ ...transfer, type: 'askStatus' })).toMatchObject([{ errorCode: 'NETWORK_UNAVAILABLE' }]);
  expect(await say(transfer)).toMatchObject([{ errorCode: 'NETWORK_UNAVAILABLE' }]);
});

test('an alias has one owner, and a creation sent again gets the same answer', async () => {
  const { say } = await connect();
  const neighbour = { ...holder, iban: ibanAt(ownInstitution('ML'), 2) };
  const create = async (id, owner, phone) => (await say({ type: 'createAlias', id, holder: owner, phone }))[0].alias;

  expect(await create('address', holder, null)).toMatch(/^[\da-f-]{36}$/);
  expect(await create('taken', holder, PAYEES.oumou.phone)).toBeNull();
  expect(await create('first', holder, holder.phone)).toBe(holder.phone);
  expect(await create('second', neighbour, holder.phone)).toBeNull();
  for (const alias of [holder.phone, UNKNOWN.phone]) {
    expect(await say({ type: 'removeAlias', alias })).toMatchObject([{ type: 'aliasRemoved', alias }]);
  }
  expect(await create('second', neighbour, holder.phone)).toBeNull();
  expect(await create('third', neighbour, holder.phone)).toBe(holder.phone);
});

test("a callback goes to each of the bank's addresses in turn until it is acknowledged", async () => {
  const { say } = await connect((tries) => (tries < 3 ? 503 : 200));
  const heard = await say({ type: 'removeAlias', alias: holder.phone });
  expect(heard.map(({ door }) => door)).toEqual([0, 1, 0]);
});

test('an incoming transfer that the bank does not accept in time is rejected', async () => {
  const { network, clock } = await connect();
  const ended = network.moneyIn({ from: 'oumou', iban: holder.iban, amount: 900 });
  clock.advance(MINUTE);
  expect(await ended).toMatchObject({ status: 'rejected', reasonCode: 'AB03' });
});
