import { DAY, MINUTE, SECOND } from '@kinkeli/core';
import fc from 'fast-check';
import { randomUUID } from 'node:crypto';
import { afterEach, describe, expect, test, vi } from 'vitest';
import { setUpBank } from '../../test/bank';
import { call } from '../../test/phone';
import { clearWaits } from '../admin/clear-waits';
import { lastCodeDeliveries } from './code-deliveries';
import { subscriberOf } from './code-limits';

vi.mock('../admin/terminal');
const timers = vi.hoisted(() => ({ slept: [] }));
vi.mock('node:timers/promises', async (original) => {
  const real = await original();
  return { ...real, setTimeout: (time, ...rest) => timers.slept.push(time) && real.setTimeout(time, ...rest) };
});

const bank = setUpBank({ trustedProxies: ['127.0.0.1'] });
const sendCode = (contact, { language = 'en', from = '192.0.2.1' } = {}) =>
  call(bank.url, 'sendCode', { input: { contact, language }, headers: { 'X-Forwarded-For': from } });
const verify = ({ id, sentTo }, code = bank.codeFor(sentTo)) => bank.call('verifyCode', { challengeId: id, code });
const otherThan = (code) => (code === '000000' ? '000001' : '000000');
const codesTo = (contact) => bank.messages.filter(({ to, text }) => to === contact && /^\d{6}/.test(text));
const newContact = async () => (await bank.register()).phone;
const times = (count, make) => Promise.all(Array.from({ length: count }, (_, index) => make(index)));
const setQuota = (name, count, seconds) =>
  (bank.settings.quotas = { ...bank.settings.quotas, [name]: { count, seconds } });
const addAlias = (phone, value) =>
  phone.authorised('addAlias', { input: { accountId: phone.accounts[0].id, type: 'phone', value } });

const failWith = (code) =>
  vi.spyOn(bank.sender, 'send').mockRejectedValue(Object.assign(new Error('No route to +22177'), { code }));
const answerLate = ({ delivered }) =>
  vi.spyOn(bank.sender, 'send').mockImplementationOnce(async (message) => {
    if (delivered) bank.messages.push(message);
    throw new DOMException('The operation timed out', 'TimeoutError');
  });

afterEach(async () => {
  vi.restoreAllMocks();
  await bank.query('delete from code_deliveries');
});

describe('a code', () => {
  test('is in the language asked for, and is not stored as it is', async () => {
    const { sentTo } = await sendCode(await newContact(), { language: 'pt' });
    expect(codesTo(sentTo)[0].text).toContain('o seu c');
    expect((await bank.query('select * from codes')).flatMap(Object.values)).not.toContain(bank.codeFor(sentTo));
  });

  test('serves once, for five minutes', async () => {
    const [used, late] = [await sendCode(await newContact()), await sendCode(await newContact())];
    expect((await verify(used)).next).toBe('match');
    expect(await verify(used)).toEqual({ errorCode: 'CODE_EXPIRED' });
    bank.advance(5 * MINUTE);
    expect(await verify(late)).toEqual({ errorCode: 'CODE_EXPIRED' });
  });

  test('allows five tries, also when they come at once', async () => {
    const challenge = await sendCode(await newContact());
    const answers = await times(20, () => verify(challenge, otherThan(bank.codeFor(challenge.sentTo))));
    expect(answers.flatMap(({ triesLeft }) => triesLeft ?? []).sort()).toEqual([1, 2, 3, 4]);
    expect(await verify(challenge)).toEqual({ errorCode: 'CODE_EXPIRED' });
    expect(await sendCode(challenge.sentTo)).toEqual({ errorCode: 'RATE_LIMITED', retryAfter: 60 });
  });

  test('can be verified by its contact, and only the same call gets its ticket again', async () => {
    const { sentTo: contact } = await sendCode(await newContact());
    const input = { contact, code: bank.codeFor(contact), nonce: randomUUID() };
    const first = await bank.call('verifyCode', input);
    expect([first.next, await bank.call('verifyCode', input)]).toEqual(['match', first]);
    expect(await bank.call('verifyCode', { ...input, nonce: randomUUID() })).toEqual({ errorCode: 'CODE_EXPIRED' });
  });

  test('is sent once a minute: asking sooner gives the live one, and a new one replaces it', async () => {
    const contact = await newContact();
    const [first, ...others] = await times(12, () => sendCode(contact));
    expect(others).toEqual(Array(11).fill(first));
    bank.advance(20 * SECOND);
    expect(await sendCode(contact.replace('+', '00 '))).toEqual({ ...first, resendAfter: 40 });
    expect(codesTo(contact)).toHaveLength(1);

    const old = bank.codeFor(contact);
    bank.advance(40 * SECOND);
    const second = await sendCode(contact);
    expect(second.resendAfter).toBe(60);
    expect(await verify(first, old)).toEqual({ errorCode: 'CODE_EXPIRED' });
    expect((await verify(second)).http).toBe(200);
  });
});

describe('a flood', () => {
  async function waitsAfterCodes(contact, count) {
    const waits = [];
    while (waits.length < count) {
      bank.advance((waits.at(-1) ?? 0) * MINUTE);
      waits.push((await sendCode(contact)).resendAfter / 60);
    }
    return waits;
  }

  test('makes a contact wait longer past ten codes, never over 30 minutes, customer or not', async () => {
    for (const contact of [await newContact(), '+221760001111']) {
      expect(await waitsAfterCodes(contact, 16)).toEqual([...Array(9).fill(1), 2, 4, 8, 16, 30, 30, 30]);
      bank.advance(4 * MINUTE);
      expect((await sendCode(contact)).resendAfter).toBe(26 * 60);
      bank.advance(MINUTE);
      expect(await sendCode(contact)).toEqual({ errorCode: 'RATE_LIMITED', retryAfter: 25 * 60 });
    }
    expect(codesTo('+221760001111')).toEqual([]);
  });

  test('of codes or of wrong birth dates is cleared by the operator', async () => {
    const record = await bank.register();
    await waitsAfterCodes(record.phone, 12);
    const { ticket } = await verify(await sendCode(record.phone));
    await times(5, () => bank.call('matchCustomer', { ticket, ...record, birthDate: '1990-01-01' }));
    const attempts = async () => [
      (await sendCode(record.phone)).http,
      (await bank.call('matchCustomer', { ticket, ...record })).http,
    ];
    expect(await attempts()).toEqual([429, 429]);

    await clearWaits(bank.context, record.phone, { actor: 'mariama' });
    expect(await attempts()).toEqual([200, 200]);
    expect(await bank.query("select actor from audit_events where action = 'clearWaits'")).toEqual([
      { actor: 'mariama' },
    ]);
  });

  test("of alias codes stops at the sender's cap, and leaves the number's owner free to sign in", async () => {
    const [sender, victim] = [await bank.customer(), await bank.register()];
    setQuota('aliasCodesPerUser', 12, DAY / SECOND);
    for (let count = 0; count < 12; count++)
      bank.advance((await addAlias(sender, victim.phone)).challenge.resendAfter * SECOND);
    expect(codesTo(victim.phone)).toHaveLength(12);
    expect(await addAlias(sender, '+221760002222')).toMatchObject({ errorCode: 'RATE_LIMITED' });
    expect((await sendCode(victim.phone)).resendAfter).toBe(60);
  });

  test('from one address sends nothing to strangers, and shuts its /64 out for minutes only', async () => {
    const sent = bank.messages.length;
    setQuota('codesPerAddress', 20, bank.settings.quotas.codesPerAddress.seconds);
    const answers = await times(30, (index) =>
      sendCode(`+2217600030${index + 10}`, { from: `2001:db8:0:1::${index}` }),
    );
    expect(answers.filter(({ http }) => http === 200)).toHaveLength(20);
    expect(bank.messages).toHaveLength(sent);

    const contact = await newContact();
    expect(await sendCode(contact, { from: '2001:db8:0:1:a:b:c:d' })).toEqual({
      errorCode: 'RATE_LIMITED',
      retryAfter: 300,
    });
    expect((await sendCode(contact, { from: '2001:db8:0:2::1' })).http).toBe(200);
  });

  test('cannot pass for two addresses by writing one in two ways', () => {
    fc.assert(
      fc.property(fc.ipV4(), fc.ipV4(), (one, other) => {
        expect(subscriberOf(`::ffff:${one}`)).toBe(subscriberOf(one));
        expect(subscriberOf(`::ffff:${one}`) === subscriberOf(`::ffff:${other}`)).toBe(one === other);
      }),
    );
  });
});

describe('the gateway', () => {
  test('answers late: whichever code arrived works', async () => {
    answerLate({ delivered: true });
    expect((await verify(await sendCode(await newContact()))).http).toBe(200);

    const { sentTo } = await sendCode(await newContact());
    bank.advance(MINUTE);
    answerLate({ delivered: false });
    expect((await verify(await sendCode(sentTo))).http).toBe(200);
  });

  test('is down: strangers are told so too, no quota is spent, and the code that did arrive works', async () => {
    const [contact, stranger, from] = [await newContact(), '+221760004444', '192.0.2.9'];
    setQuota('codesPerAddress', 3, 600);
    const challenge = await sendCode(contact, { from });
    bank.advance(MINUTE);
    const send = failWith('HTTP_503');
    for (const to of Array(12).fill([contact, stranger]).flat())
      expect(await sendCode(to, { from })).toEqual({ errorCode: 'CODE_NOT_SENT' });
    expect(bank.logs.join()).not.toContain('+22177');

    send.mockRestore();
    expect((await verify(challenge)).http).toBe(200);
    expect((await sendCode(contact, { from })).resendAfter).toBe(60);
    expect((await sendCode(stranger, { from })).resendAfter).toBe(60);
  });

  test('fails after a guess at the code: it counts, so that an outage gives no free guesses', async () => {
    const contact = await newContact();
    vi.spyOn(bank.sender, 'send').mockImplementationOnce(async ({ text }) => {
      await bank.call('verifyCode', { contact, code: otherThan(text.slice(0, 6)) });
      throw new Error('Down');
    });
    expect(await sendCode(contact)).toEqual({ errorCode: 'CODE_NOT_SENT' });
    await sendCode(contact);
    expect(codesTo(contact)).toEqual([]);
  });

  test("is slow: a stranger's reply takes as long, and they get as many tries", async () => {
    await sendCode(await newContact());
    await bank.query('update code_deliveries set milliseconds = 37');
    const challenge = await sendCode('+221760005555');
    expect(timers.slept).toContain(37);
    expect(await verify(challenge, '000000')).toEqual({ errorCode: 'CODE_WRONG', triesLeft: 4 });
  });

  test('refuses one address: a reset says so, a sign-in does not, and the operator sees both', async () => {
    const { record, userId } = await bank.customer();
    const { ticket } = await bank.verify(record.phone);
    failWith('EENVELOPE');
    expect(await bank.call('startRecovery', { ticket, ...record })).toEqual({ errorCode: 'CODE_NOT_SENT' });
    for (const contact of [record.email, 'nobody@mail.example']) expect((await sendCode(contact)).http).toBe(200);
    expect((await lastCodeDeliveries(bank.context.db, userId)).slice(0, 3)).toMatchObject([
      { purpose: 'sign_in', channel: 'email', outcome: 'refused' },
      { purpose: 'recovery', channel: 'email', outcome: 'refused' },
      { purpose: 'sign_in', channel: 'sms', outcome: 'taken' },
    ]);
  });
});

test('an alias that is added again after a lost reply keeps the code that was sent', async () => {
  const phone = await bank.customer();
  const first = await addAlias(phone, '+221760006666');
  expect(await addAlias(phone, '+221760006666')).toEqual(first);
  expect(codesTo('+221760006666')).toHaveLength(1);
  const input = { code: bank.codeFor('+221760006666') };
  for (let count = 0; count < 2; count++)
    expect((await phone.call('verifyAlias', { id: first.alias.id, input })).status).toBe('active');
});
