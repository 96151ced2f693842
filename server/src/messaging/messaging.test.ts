import { HOUR, MINUTE } from '@kinkeli/core';
import { afterEach, expect, test, vi } from 'vitest';
import { setUpBank } from '../../test/bank';
import { transact } from '../store/transact';
import { queueMessages } from './outbox';
import { sendQueuedSms } from './sending';
import { hasRoomForCode, sendSms } from './sms';

const bank = setUpBank();
const PHONE = '+221770000001';
const message = (text, rank = 'essential', to = PHONE) => ({ to, subject: 'Subject', text, rank, at: bank.now() });
const queue = (...messages) => queueMessages(bank.context.db, messages);
const texts = () => bank.messages.map(({ text }) => text).sort();
const later = (milliseconds) => (bank.advance(milliseconds), bank.runDue());

afterEach(async () => {
  vi.restoreAllMocks();
  bank.messages.length = bank.logs.length = 0;
  await bank.query('delete from outbox');
  await bank.query('delete from quota_use');
});

test('a message goes by its own channel, and only if its transaction commits', async () => {
  const rolledBack = transact(bank.context, {}, async (_work, tx) => {
    await queueMessages(tx, [message('never')]);
    throw new Error('undone');
  });
  await expect(rolledBack).rejects.toThrow('undone');
  await queue(message('São 1\u00a0000 à'), message('São', 'essential', 'a@mail.example'));
  await bank.runDue();
  expect(new Set(bank.messages)).toEqual(
    new Set([
      { to: PHONE, text: 'Sao 1 000 à' },
      { to: 'a@mail.example', subject: 'Subject', text: 'São' },
    ]),
  );
});

test('workers that run at once send each message once', async () => {
  const all = Array.from({ length: 45 }, (_, index) => `text ${index}`).sort();
  await queue(...all.map((text) => message(text)));
  await Promise.all([1, 2, 3].map(() => sendQueuedSms({ ...bank.context })));
  await later(2 * MINUTE);
  expect(texts()).toEqual(all);
});

test('a refused message is tried again for an hour, and uses none of the ceiling', async () => {
  bank.settings.quotas = { ...bank.settings.quotas, sms: { count: 2, seconds: 86_400 } };
  const gateway = vi.spyOn(bank.sender, 'send').mockRejectedValue(new Error(`No route to ${PHONE}`));
  await queue(message('old'));
  await later(30 * MINUTE);
  await queue(message('recent'));
  await later(30 * MINUTE);
  gateway.mockRestore();
  await later(MINUTE);
  expect(texts()).toEqual(['recent']);
  expect(await bank.query('select from outbox')).toEqual([]);
  expect(bank.logs.join()).not.toContain(PHONE);
});

test('when the gateway does not answer, an alert is not repeated, and a security notice only twice', async () => {
  const gateway = vi.spyOn(bank.sender, 'send').mockRejectedValue(new DOMException('late', 'TimeoutError'));
  await queue(message('alert', 'alert'), message('notice'));
  for (let round = 0; round < 4; round++) await later(MINUTE);
  expect(gateway).toHaveBeenCalledTimes(2);
  for (let round = 0; round < 5; round++) await later(10 * MINUTE);
  expect(gateway.mock.calls.map(([{ text }]) => text).sort()).toEqual(['alert', 'notice', 'notice', 'notice']);
});

test('the ceiling warns, then drops alerts, then refuses codes, and a security notice waits for the next hour', async () => {
  bank.settings.quotas = { ...bank.settings.quotas, sms: { count: 10, seconds: 3600 } };
  const code = () => sendSms(bank.context, { to: PHONE, text: 'code' }, 'essential');
  await queue(...Array(12).fill(message('alert', 'alert')));
  await later(HOUR / 2);
  expect(bank.messages).toHaveLength(8);
  await code();
  expect(await hasRoomForCode(bank.context)).toBe(true);
  await code();
  expect(await hasRoomForCode(bank.context)).toBe(false);
  await expect(code()).rejects.toMatchObject({ code: 'SMS_CEILING' });
  expect(bank.logs.map((line) => JSON.parse(line)).filter(({ ceiling }) => ceiling)).toMatchObject([
    { level: 40 },
    { level: 40 },
    { level: 50, sent: 10 },
  ]);

  await queue(message('notice'));
  await bank.runDue();
  expect(bank.messages).toHaveLength(10);
  await later(HOUR / 2);
  expect(texts()).toEqual([...Array(8).fill('alert'), 'code', 'code', 'notice']);
});
