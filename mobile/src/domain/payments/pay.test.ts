import { phone } from '../../../test/phone';
import { MINUTE, proofMessage, SECOND } from '@kinkeli/core';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { createHmac } from 'node:crypto';
import { bank, noReply, refusal } from '../../../test/bank';
import { notification, PIN, quote, transferState } from '../../../test/samples';
import { launchStore, pass, signedInStore } from '../../../test/store';
import { createSigner } from '../../services/signer';
import { refreshOverview } from '../accounts/refresh';
import { unlockWithPin } from '../session/unlock';
import { pollNotifications } from '../sync/pollNotifications';
import { markSeen, setAttended } from './outcomes';
import { pay } from './pay';

async function startPaying(app) {
  const paying = app.dispatch(pay(quote, createSigner(app.device.crypto, 'pin', app.vault.pinKey(PIN))));
  const ended = paying.catch((error) => error);
  await pass();
  return { ended };
}

const payments = (app) => Object.values(app.getState().payments.byKey);
const keyOf = (call) => call.headers['Idempotency-Key'];

test('the proof covers the quote and the key, and a coarse position goes with sign-in and submit only', async () => {
  phone.asked.push('location');
  phone.coords = { latitude: 14.716677, longitude: -17.467686 };
  const app = await signedInStore();
  await app.dispatch(refreshOverview());
  await startPaying(app);

  const [submit] = bank.callsTo('submitTransfer');
  const pinKey = Buffer.from(bank.callsTo('registerDevice')[0].input.pinKey, 'hex');
  const mac = createHmac('sha256', pinKey)
    .update(proofMessage({ type: 'pay', quote }, keyOf(submit)))
    .digest('hex');
  expect(submit.input).toEqual({
    quoteId: 'quote',
    proof: { method: 'pin', mac },
    position: { latitude: 14.72, longitude: -17.47 },
  });
  expect(bank.calls.filter(({ input }) => input.position).map(({ name }) => name)).toEqual([
    'registerDevice',
    'submitTransfer',
  ]);
});

test('nothing is submitted if the key cannot be saved', async () => {
  const app = await signedInStore();
  await pass(10);
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('The disk is full.'));
  const { ended } = await startPaying(app);
  expect(await ended).toEqual(new Error('The disk is full.'));
  expect(bank.callsTo('submitTransfer')).toEqual([]);
  expect(payments(app)).toEqual([]);
});

test.each([
  ['no reply', noReply],
  ['a 500 from the server', refusal(500, 'INTERNAL_ERROR')],
  ['a 503 from the server', refusal(503, 'SERVICE_UNAVAILABLE')],
  ['a 408 from a proxy', { status: 408, data: 'Request Timeout' }],
  ["a hotspot's page", { status: 200, data: '<html>Sign in to the Wi-Fi</html>' }],
  ["a carrier's message", { status: 200, data: { message: 'Top up your data' } }],
])('after %s it asks by key until it is told, and never submits again', async (_, answer) => {
  const app = await signedInStore();
  bank.answers.submitTransfer = bank.answers.findOutcome = answer;
  await startPaying(app);
  await pass(2 * MINUTE);
  expect(payments(app)).toMatchObject([{ state: 'checking' }]);

  bank.answers.findOutcome = refusal(429, 'RATE_LIMITED');
  await pass(10 * SECOND);
  expect(payments(app)).toMatchObject([{ state: 'checking' }]);

  bank.answers.findOutcome = { outcome: 'sent', ...transferState() };
  await pass(10 * SECOND);
  expect(payments(app)).toMatchObject([{ state: 'sent', transferId: 'transfer' }]);
  expect([...new Set(bank.callsTo('findOutcome').map(keyOf))]).toEqual(bank.callsTo('submitTransfer').map(keyOf));
});

test('an outcome that the user has not seen is found again at each launch, until they have', async () => {
  await startPaying(await signedInStore());
  const key = keyOf(bank.callsTo('submitTransfer')[0]);
  bank.answers.findOutcome = { outcome: 'not_sent' };

  for (const seen of [false, true]) {
    const app = await launchStore();
    await app.dispatch(unlockWithPin(PIN));
    await pass();
    expect(payments(app)).toMatchObject([{ key, state: 'not_sent', amount: 5000 }]);
    if (seen) app.dispatch(markSeen(key));
    await pass();
  }
  expect(payments(await launchStore())).toEqual([]);
});

test('a wrong PIN leaves no payment behind', async () => {
  bank.answers.submitTransfer = refusal(403, 'PIN_WRONG', { triesLeft: 4 });
  const { ended } = await startPaying(await signedInStore());
  expect((await ended).problem).toEqual({ errorCode: 'PIN_WRONG', triesLeft: 4 });
  expect(payments(await launchStore())).toEqual([]);
});

test('a transfer is pending after 30 seconds, polled every 10 for 5 minutes, and then left to notifications', async () => {
  const app = await signedInStore();
  const pending = transferState({ status: 'pending' });
  bank.answers.submitTransfer = bank.answers.getTransfer = pending;
  bank.hold('getTransfer');
  await startPaying(app);

  await pass(29 * SECOND);
  expect(payments(app)[0].slow).toBeUndefined();
  await pass(SECOND);
  expect(payments(app)[0].slow).toBe(true);

  await pass(10 * MINUTE);
  const [waiting, ...polls] = bank.callsTo('getTransfer');
  expect(waiting.input).toEqual({ wait: 30 });
  expect(polls.map(({ at }) => (at - waiting.at) / SECOND)).toEqual(
    Array.from({ length: 30 }, (_, poll) => 40 + poll * 10),
  );
  expect(bank.callsTo('submitTransfer')).toHaveLength(1);
});

test("the notification of the user's own payment is news only if they left before the outcome", async () => {
  const app = await signedInStore();
  await app.dispatch(refreshOverview());
  const answerSubmit = bank.hold('submitTransfer');
  const { ended } = await startPaying(app);
  const hear = (sequence) => {
    bank.answers.awaitNotifications = { items: [notification({ type: 'transfer_out', sequence })], unread: 1 };
    return app.dispatch(pollNotifications(0));
  };

  await hear(1);
  expect(app.getState().news.items).toEqual([]);
  expect(bank.callsTo('getOverview')).toHaveLength(1);

  answerSubmit(transferState({ status: 'pending' }));
  app.dispatch(setAttended(await ended, false));
  bank.answers.getTransfer = transferState();
  await Promise.all([hear(2), hear(2)]);
  expect(app.getState().news.items).toHaveLength(1);
  expect(app.getState().transfers.entities.transfer.status).toBe('settled');
  expect(bank.callsTo('getOverview')).toHaveLength(2);
});
