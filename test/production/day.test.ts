import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { DAY } from '@kinkeli/core';
import { coreSystem, movementReader } from '@kinkeli/server/test/bank-api';
import { createPhone } from '@kinkeli/server/test/phone';
import { Agent, request } from 'undici';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { CERTIFICATES, FOR_LOOPBACK, issue } from './certificates';
import { AISSATOU, MAHOUGNON, OUSMANE, outcomeOf, OUTSIDER, SAMPLE, signIn } from './customers';
import { openSite } from './site';

const { publicAuthority, networkAuthority } = CERTIFICATES;
const SALARY = 300_000;
/** The reports are of one calendar day, in Senegal and in Benin, so the play keeps clear of both midnights. */
const PLAY_TIME = 60_000;

const showing = (identity?, ca = publicAuthority.cert) => ({ dispatcher: new Agent({ connect: { ca, ...identity } }) });
const sum = (lines) => lines.reduce((total, { amount }) => total + amount, 0);

/** As a caller must, after a 5xx or no answer. */
const untilAnswered = (call) =>
  vi.waitUntil(
    () =>
      call().then(
        (answer) => answer.http < 500 && answer,
        (error) => (error instanceof TypeError ? false : Promise.reject(error)),
      ),
    { timeout: 30_000 },
  );

let site, first, second;

beforeAll(async () => {
  site = await openSite({ FEE_DOMESTIC_BASIS_POINTS: '50', MEMBER_CODES: 'SNB001,BJB001,CIB001' });
  await site.run('admin', ['import', SAMPLE]);
  [first, second] = await Promise.all([site.start(site.withBankApi), site.start(site.withBankApi)]);
  const leftOfDay = (hoursAhead) => DAY - ((Date.now() + (hoursAhead * DAY) / 24) % DAY);
  const left = Math.min(leftOfDay(0), leftOfDay(1));
  if (left < PLAY_TIME) await sleep(left);
});
afterAll(() => site.close());

test("a day's salaries, withdrawals and payments, with a process killed, close to the franc", async () => {
  let serving = first;
  const core = coreSystem(() => serving.bankUrl, showing(CERTIFICATES.core));
  const reader = movementReader({ movements: (...page) => untilAnswered(() => core.movements(...page)) });
  const phones = await Promise.all([AISSATOU, OUSMANE, MAHOUGNON].map((customer) => signIn(site, first, customer)));
  const online = (phone) => createPhone(serving.url, phone, phone.pinKey);
  const ibanOf = (phone) => phone.accounts[0].iban;
  const post = (phone, amount, id = randomUUID()) => untilAnswered(() => core.post(ibanOf(phone), amount, { id }));
  const confirm = (phone, quote, key = randomUUID()) => untilAnswered(() => online(phone).confirm(quote, { key }));
  const [aissatou, ousmane, mahougnon] = phones;
  /** What the callers were told, which is all that the balances may come from. */
  const told = phones.map((phone) => ({ iban: ibanOf(phone), amount: phone.accounts[0].balance }));
  const tell = (phone, amount) => told.push({ iban: ibanOf(phone), amount });

  let open = true;
  const reading = (async () => {
    while (open) await Promise.all([reader.readPage(9), sleep(20)]);
  })();

  // The morning: salaries, and payments both ways over the network.
  for (const phone of phones) {
    tell(phone, (await post(phone, SALARY)).amount);
    tell(phone, (await site.network.moneyIn({ iban: ibanOf(phone), from: 'cheikh', amount: 15_000 })).amount);
  }
  const sent = await outcomeOf(ousmane, await ousmane.send(OUTSIDER, 100_000));
  expect(sent.transfer).toMatchObject({ status: 'settled', fee: 500 });
  tell(ousmane, -100_500);

  // Noon: each can afford the cash or the transfer, not both. The process dies amid these and a stream of small postings.
  const races = [
    { phone: aissatou, quote: await aissatou.quote(ousmane, 990_000) },
    { phone: mahougnon, quote: await mahougnon.quote(ousmane, 200_000) },
  ];
  const racing = races.map(async ({ phone, quote }) => {
    const [cash, paid] = await Promise.all([post(phone, -quote.amount), confirm(phone, quote)]);
    expect([cash, paid].flatMap(({ errorCode }) => errorCode ?? [])).toEqual(['INSUFFICIENT_FUNDS']);
    tell(phone, -quote.amount);
    if (paid.transfer) tell(ousmane, quote.amount);
  });
  const streams = Array.from({ length: 12 }, async (_, stream) => {
    for (let count = 1; count <= 10; count++) {
      const phone = phones[count % phones.length];
      tell(phone, (await post(phone, stream % 2 ? -count : 3 * count)).amount);
      if (count === 2 && serving === first) {
        void first.stop('SIGKILL');
        serving = second;
      }
    }
  });
  await Promise.all([...racing, ...streams, first.exited]);

  // The afternoon, on the process that is left.
  const benin = online(mahougnon);
  expect((await outcomeOf(benin, await benin.send(OUTSIDER, 7000))).transfer.status).toBe('settled');
  tell(mahougnon, -7000);
  open = false;
  await reading;
  await reader.catchUp();

  for (const phone of phones) {
    const balance = sum(told.filter(({ iban }) => iban === ibanOf(phone)));
    expect(reader.accounts.get(ibanOf(phone)).balance).toBe(balance);
    expect((await online(phone).balances())[0]).toEqual([balance, balance]);
  }
  const { rows } = await site.pool.query('select iban, balance::int from accounts');
  expect(rows.map(({ iban }) => ({ iban, balance: reader.accounts.get(iban)?.balance ?? 0 }))).toEqual(rows);

  const dayOf = (code) => reader.lines.findLast(({ memberCode }) => memberCode === code).day;
  const closes = Object.entries({ SNB001: [500, 30_000 - 100_000], BJB001: [0, 15_000 - 7000] });
  const checks = closes.map(async ([code, [fees, netPosition]]) => {
    const { status, stdout } = await site.run('admin', ['report', dayOf(code), '--csv']);
    const figures = stdout
      .split(/\r?\n/)
      .map((line) => line.split(','))
      .filter(([memberCode]) => memberCode === code)
      .map(([, , book, item, ...cells]) => ({ book, item, amount: Number(cells.at(-1)) }));
    const total = (item, book?) => sum(figures.filter((one) => one.item === item && one.book === (book ?? one.book)));
    const lines = reader.lines.filter(({ memberCode }) => memberCode === code);
    expect(status).toBe(0);
    expect(total('Closing position', 'customer')).toBe(sum(lines));
    expect(total('posting', 'customer')).toBe(sum(lines.filter(({ against }) => against === 'postings')));
    expect(['Closing position', 'Fees earned', 'Net position at the network'].map((item) => total(item))).toEqual([
      0,
      fees,
      netPosition,
    ]);
  });
  const reconcile = () => site.run('admin', ['reconcile', dayOf('SNB001'), '--ask']);
  const [agreed, audited] = await Promise.all([reconcile(), site.run('admin', ['audit']), ...checks]);
  expect(agreed).toMatchObject({ status: 0, stdout: expect.stringContaining('agree') });
  expect(audited).toMatchObject({ status: 0 });

  site.network.plantDifference('amount', sent.transfer.reference);
  expect(await reconcile()).toMatchObject({ status: 1, stdout: expect.stringContaining(sent.transfer.reference) });

  expect((await site.pool.query(`select distinct actor from audit_events where action = 'post'`)).rows).toEqual([
    { actor: expect.stringMatching(/^CN=Core \([\dA-F:]{11}\)$/) },
  ]);
});

test("only a listed certificate, within its dates, reaches the bank's API", async () => {
  const dates = { notBeforeDate: new Date(Date.now() - 2 * DAY), notAfterDate: new Date(Date.now() - DAY) };
  const [expired, namesake] = await Promise.all([
    issue('Old', FOR_LOOPBACK, undefined, dates),
    issue('Core', FOR_LOOPBACK),
  ]);
  const { core, participant, stranger, network } = CERTIFICATES;
  const listed = [core, participant, expired, publicAuthority].map(({ cert }) => cert).join('\n');
  // With no certificate for the app's API, it shows the bank's.
  const server = await site.start({
    ...{ ...site.withBankApi, BANK_API_CLIENTS_FILE: site.write('several.crt', listed) },
    ...{ API_CERT_FILE: '', API_KEY_FILE: '', TRUSTED_PROXIES: '127.0.0.1' },
  });
  const statusFor = async (identity?, origin = server.bankUrl) =>
    (await request(`${origin}/v1/movements?limit=1`, { ...showing(identity, networkAuthority.cert), reset: true }))
      .statusCode;

  for (const identity of [core, participant]) expect(await statusFor(identity)).toBe(200);
  for (const identity of [undefined, expired, namesake, stranger, network]) expect(await statusFor(identity)).toBe(403);
  expect(await statusFor(core, server.url)).toBe(404);
});

test('with no file of callers, the listener is not opened', async () => {
  expect((await site.start({ ...site.withBankApi, BANK_API_CLIENTS_FILE: '' })).bankUrl).toBeUndefined();
});
