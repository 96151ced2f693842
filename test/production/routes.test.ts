import { randomUUID } from 'node:crypto';
import { addDays, endpoints, IDEMPOTENCY_HEADER, localDay } from '@kinkeli/core';
import { contract } from '@kinkeli/core/api';
import { auditLedger } from '@kinkeli/server/ledger/audit';
import { deviceDetails, randomKey } from '@kinkeli/server/test/phone';
import { Agent, request } from 'undici';
import { afterAll, beforeAll, describe, expect, test, vi } from 'vitest';
import { CERTIFICATES } from './certificates';
import { AISSATOU, MAHOUGNON, OUSMANE, outcomeOf, OUTSIDER, PIN, SAMPLE, signIn, verifyContact } from './customers';
import { openSite } from './site';

const NEXT_WEEK = addDays(localDay(new Date(), 'SN'), 7);
const WEEKLY = { date: NEXT_WEEK, repeat: 'weekly' };
const POSITION = { latitude: 14.7, longitude: -17.4 };
const CURSOR = `${Date.now()}_${randomUUID()}`;

const BAD_VALUES = [
  ...['', '\0', 'a\0b', '\ud800', "%' or ''='", 'x'.repeat(5000), '9'.repeat(400), '2999-12-31', '0000-00-00'],
  ...[-1, 0, 0.5, 2 ** 31 - 1, 2 ** 31, Number.MAX_SAFE_INTEGER, 1e308],
  ...[undefined, null, true, [], [1, 'a'], { toString: 1 }],
];
const BAD_IDS = ['%00', '%ff', '1', '9'.repeat(400), randomUUID()];
const BAD_BODIES = ['{', '"text"', 'null', '\0', '{"amount":1e999,}'];

/** These end sessions that the other calls need. */
const LAST = ['changePin', 'unlock', 'signOut'];
const NAMES = [...Object.keys(endpoints).filter((name) => !LAST.includes(name)), ...LAST];

const dispatcher = new Agent({ connections: 8, connect: { ca: CERTIFICATES.publicAuthority.cert } });
let site, server, walker, other, untouched, tickets;

/** Right calls to each route that takes anything. `own` holds the ids that belong to a customer. */
const CALLS = {
  sendCode: () => ({ input: { contact: '+221770000009', language: 'fr' } }),
  verifyCode: () => [
    { input: { challengeId: randomUUID(), code: '123456' } },
    { input: { contact: '+221770000009', code: '123456', nonce: randomUUID() } },
  ],
  matchCustomer: () => ({ input: { ...MAHOUGNON, ticket: tickets.match } }),
  startRecovery: () => ({ input: { ...MAHOUGNON, ticket: tickets.pin } }),
  verifyRecovery: () => ({ input: { ticket: tickets.pin, challengeId: randomUUID(), code: '123456' } }),
  registerDevice: () => ({ input: { ticket: tickets.pin, ...deviceDetails(PIN), position: POSITION } }),
  unlock: () => ({ input: {} }),
  reportSignOut: () => ({ input: { tokenHash: randomKey() } }),
  findProofOutcome: () => ({ input: { nonce: randomUUID() } }),
  setLanguage: () => ({ input: { language: 'pt' } }),
  setSmsAlerts: () => ({ input: { smsAlerts: true } }),
  changePin: () => ({ input: { pin: PIN, pinKey: walker.pinKey } }),
  enableBiometrics: () => ({ input: { biometricKey: randomKey() } }),
  setPushToken: () => ({ input: { pushToken: 'token' } }),
  revokeDevice: (own) => ({ id: own.device, input: {} }),
  lookUp: (own) => [
    { input: { by: 'beneficiary', id: own.beneficiary } },
    { input: { ...OUTSIDER, country: 'SN' } },
    { input: { by: 'contact', hash: randomKey() } },
    { input: { by: 'iban', iban: 'SN08' } },
    { input: { by: 'account', institution: 'SNE821', number: '221785550202' } },
    { input: { by: 'transfer', id: own.transfer } },
    { input: { by: 'qr', raw: '000201' } },
  ],
  removeBeneficiary: (own) => ({ id: own.beneficiary }),
  createQuote: (own) =>
    [undefined, WEEKLY].map((schedule) => ({
      input: { lookupId: own.lookup, fromAccountId: own.account, amount: 500, reason: 'Riz', schedule },
    })),
  submitTransfer: (own) => ({ quote: own.quote, input: { quoteId: own.quote.id, position: POSITION } }),
  getTransfer: (own) => ({ id: own.transfer, input: { wait: 0 } }),
  getStatement: (own) => ({ id: own.account, input: { from: '2020-01-01', to: '2099-12-31' } }),
  listTransfers: (own) => ({
    id: own.account,
    input: { cursor: CURSOR, direction: 'out', status: 'settled', from: '2020-01-01', to: NEXT_WEEK, search: 'fall' },
  }),
  quoteReturn: (own) => ({ id: own.transfer }),
  recallTransfer: (own) => ({ id: own.transfer, input: { reason: 'duplicate' } }),
  refuseRecall: (own) => ({ id: own.transfer }),
  createRequest: (own) => ({
    input: { payer: OUTSIDER, toAccountId: own.account, amount: 500, reason: 'Riz', expiresInDays: 3 },
  }),
  listRequests: () => ({ input: { direction: 'sent', cursor: CURSOR } }),
  getRequest: (own) => [{ id: own.sentRequest }, { id: own.receivedRequest }],
  acceptRequest: (own) => ({ id: own.receivedRequest, input: { fromAccountId: own.account } }),
  declineRequest: (own) => ({ id: own.receivedRequest }),
  cancelRequest: (own) => ({ id: own.sentRequest }),
  identifyPayment: (own) => ({ id: own.sentRequest, input: { transferId: randomUUID(), paid: true } }),
  blockRequester: (own) => ({ id: own.receivedRequest }),
  unblockRequester: (own) => ({ id: own.blocked }),
  createSchedule: (own) => ({ quote: own.datedQuote, input: { quoteId: own.datedQuote.id } }),
  getScheduleFee: (own) => ({ id: own.schedule, input: { amount: 900, date: NEXT_WEEK } }),
  editSchedule: (own) => ({ id: own.schedule, input: { amount: 900, fee: 0, date: NEXT_WEEK, thisTimeOnly: true } }),
  pauseSchedule: (own) => ({ id: own.schedule }),
  resumeSchedule: (own) => ({ id: own.schedule, input: {} }),
  deleteSchedule: (own) => ({ id: own.schedule }),
  addAlias: (own) => ({ input: { accountId: own.account, type: 'custom', value: 'chez.ousmane' } }),
  resendAliasCode: (own) => ({ id: own.alias }),
  verifyAlias: (own) => ({ id: own.alias, input: { code: '123456' } }),
  acceptAliasOffer: (own) => ({ input: { accountId: own.account } }),
  moveAlias: (own) => ({ id: own.alias, input: { accountId: own.account } }),
  removeAlias: (own) => ({ id: own.alias, input: {} }),
  listNotifications: () => ({ input: { before: 5 } }),
  awaitNotifications: () => ({ input: { after: 0, wait: 0 } }),
  markNotificationsRead: () => ({ input: { from: 1, to: 2 } }),
};

const callsTo = (name, own) => [CALLS[name]?.(own) ?? {}].flat();

/** Signs a customer in, and gives them one of everything that has an id. */
async function furnish(customer) {
  const spare = await signIn(site, server, customer);
  const phone = await signIn(site, server, customer);
  const { transfer, account } = await outcomeOf(phone, await phone.send(OUTSIDER, 1000));
  const dated = () => phone.quote(OUTSIDER, 800, { schedule: WEEKLY });
  const quote = await phone.quote(OUTSIDER, 700);
  await vi.waitUntil(async () => (await phone.overview()).accounts[0].paymentAddress, 10_000);
  const lastReceived = async () => (await phone.call('listRequests', { input: { direction: 'received' } })).items[0].id;
  await site.network.requestIn({ from: 'oumou', iban: account.iban, amount: 650 });
  await phone.call('blockRequester', { id: await lastReceived() });
  await site.network.requestIn({ from: 'cheikh', iban: account.iban, amount: 600 });
  const asked = { payer: OUTSIDER, toAccountId: account.id, amount: 400 };
  const alias = { accountId: account.id, type: 'custom', value: `shop${customer.customerNo}` };
  phone.own = {
    device: spare.deviceId,
    account: account.id,
    transfer: transfer.id,
    beneficiary: (await phone.overview()).beneficiaries[0].id,
    lookup: quote.lookupId,
    quote,
    datedQuote: await dated(),
    schedule: (await phone.confirm(await dated())).id,
    sentRequest: (await phone.call('createRequest', { key: randomUUID(), input: asked })).id,
    receivedRequest: await lastReceived(),
    blocked: (await phone.call('listBlockedRequesters')).items[0].id,
    alias: (await phone.authorised('addAlias', { input: alias })).alias.id,
  };
  const { user, accounts } = await phone.overview();
  const ids = Object.values(phone.own).map((owned) => owned.id ?? owned);
  phone.marks = [user.id, user.name, user.phone, ...accounts.map(({ iban }) => iban), ...ids];
  return phone;
}

async function everythingOf(phone) {
  const { accounts, beneficiaries, sequence } = await phone.overview();
  return [
    ...[accounts, beneficiaries, sequence, (await phone.call('listDevices')).items.length],
    await phone.call('listSchedules'),
    await phone.call('listAliases'),
    await phone.call('listRequests', { input: { direction: 'sent' } }),
    await phone.call('listRequests', { input: { direction: 'received' } }),
  ];
}

beforeAll(async () => {
  const ample = '100000/60';
  site = await openSite({
    QUOTA_LOOKUPS_PER_CUSTOMER: ample,
    QUOTA_REQUESTS_PER_CUSTOMER: ample,
    QUOTA_MATCHES_PER_CONTACT: ample,
  });
  [server] = await Promise.all([site.start(), site.run('admin', ['import', SAMPLE])]);
  [walker, other] = await Promise.all([furnish(OUSMANE), furnish(AISSATOU), signIn(site, server, MAHOUGNON)]);
  tickets = {
    match: (await verifyContact(site, server, 'affoue.ndri@example.com')).ticket,
    pin: (await verifyContact(site, server, MAHOUGNON.contact)).ticket,
  };
  untouched = await everythingOf(other);
});
afterAll(() => site.close());

/** Adds a key and a right proof of whatever the call holds, so that a bad value gets as far as it can. */
function signed(name, { id, input, quote }) {
  const key = randomUUID();
  const proofs = {
    ...(quote && { proof: walker.prove({ type: 'pay', quote }, key) }),
    ...(contract[name].input?.shape?.authorisation && {
      authorisation: walker.authorise({ id, ...input, type: name }),
    }),
  };
  return { id, key, input: input && { ...input, ...proofs } };
}

/** Whatever is sent, the answer is no 5xx and holds nothing of the other customer's. */
async function send(name, { id, key, input, body = JSON.stringify(input), bearer = walker.sessionToken }) {
  const { method, path } = endpoints[name];
  const query = Object.entries(input ?? {}).flatMap(([field, value]) =>
    [value ?? []].flat().map((one) => [field, typeof one === 'string' ? one : JSON.stringify(one)]),
  );
  const address = path.replace(':id', id) + (method === 'get' ? `?${new URLSearchParams(query)}` : '');
  const response = await request(server.url + address, {
    dispatcher,
    method: method.toUpperCase(),
    headers: {
      'content-type': 'application/json',
      ...(bearer && { authorization: `Bearer ${bearer}` }),
      [IDEMPOTENCY_HEADER]: key,
    },
    body: method === 'get' ? undefined : body,
  });
  const text = await response.body.text();
  const sent = `${address} ${body}`.slice(0, 400);
  expect(response.statusCode, sent).toBeLessThan(500);
  expect(
    other.marks.filter((mark) => text.includes(mark)),
    sent,
  ).toEqual([]);
  return JSON.parse(text).errorCode ?? 'done';
}

/** Each copy of an object that has one field, at any depth, replaced with a bad value. */
const spoilt = (object = {}, fields = Object.keys(object)) =>
  fields.flatMap((field) =>
    [...BAD_VALUES, ...(typeof object[field] === 'object' ? spoilt(object[field]) : [])].map((bad) => ({
      ...object,
      [field]: bad,
    })),
  );

function idsUsedBy(name) {
  const used = new Set();
  callsTo(name, new Proxy(walker.own, { get: (own, kind) => used.add(kind) && own[kind] }));
  return used;
}

describe.each(NAMES)('%s', (name) => {
  const { method, path, token, keyed } = endpoints[name];
  const rightCalls = () => callsTo(name, walker.own);
  const sendWith = (change) => send(name, { ...signed(name, { ...rightCalls()[0], ...change }), ...change });

  if (token !== 'none') {
    test("refuses a call with no token, or with another customer's ids", async () => {
      for (const bearer of [null, 'unknown', '.']) expect(await sendWith({ bearer })).toBe('SESSION_REVOKED');
      if (!token) expect(await sendWith({ bearer: walker.deviceToken })).toBe('SESSION_EXPIRED');

      for (const kind of idsUsedBy(name)) {
        const stolen = other.own[kind];
        const calls = callsTo(name, { ...walker.own, [kind]: stolen });
        const call = calls.find((one) => JSON.stringify(one).includes(stolen.id ?? stolen));
        expect(await send(name, signed(name, call)), kind).toBe('NOT_FOUND');
      }
    });
  }

  test('withstands malformed and oversized input, and reads a right call', async () => {
    if (path.includes(':id'))
      for (const id of BAD_IDS) expect(await sendWith({ id })).toMatch(/^(NOT_FOUND|INVALID_REQUEST)$/);
    if (keyed) for (const key of [undefined, '1']) expect(await sendWith({ key })).toBe('KEY_REQUIRED');
    if (method !== 'get') {
      for (const body of BAD_BODIES) expect(await sendWith({ body })).toBe('INVALID_REQUEST');
      if (contract[name].input)
        for (const body of [
          ...(contract[name].input.safeParse({}).success ? [] : ['']),
          '[]',
          '['.repeat(8000) + ']'.repeat(8000),
        ])
          expect(await sendWith({ body })).toBe('INVALID_REQUEST');
      expect(await sendWith({ body: JSON.stringify({ reason: 'x'.repeat(20_000) }) })).toBe('BODY_TOO_LARGE');
    }

    for (const call of rightCalls()) {
      const right = signed(name, call);
      const proofs = Object.keys(right.input ?? {}).filter((field) => !(field in call.input));
      const withBadProofs = await Promise.all(
        spoilt(right.input, proofs).map((input) => send(name, { ...right, input })),
      );
      expect(withBadProofs.filter((answer) => answer !== 'INVALID_REQUEST')).toEqual([]);
      await Promise.all(spoilt(call.input).map((input) => send(name, signed(name, { ...call, input }))));
      expect(await send(name, right)).not.toMatch(/^(INVALID_REQUEST|NOT_FOUND|KEY_|SESSION_|PIN_)/);
    }
  });
});

test('the walk has arguments for every route that takes any', () => {
  const taking = NAMES.filter((name) => contract[name].input || endpoints[name].path.includes(':id'));
  expect(Object.keys(CALLS).sort()).toEqual(taking.sort());
});

test('the other customer has lost nothing, the ledger is sound, and the server has logged no error', async () => {
  expect(await everythingOf(other)).toEqual(untouched);
  expect((await auditLedger(site.pool)).filter(({ violations }) => violations > 0)).toEqual([]);
  expect(server.logs().filter(({ level }) => level !== 'info')).toMatchObject([
    { msg: expect.stringContaining('AVAILABILITY_ACCOUNTS') },
  ]);
});
