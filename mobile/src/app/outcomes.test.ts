import { phone } from '../../test/phone';
import { MINUTE } from '@kinkeli/core';
import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { beAway, enterPin, openConfirm, openHome, press, relaunch, setAppState, wait } from '../../test/app';
import { bank, noReply, refusal } from '../../test/bank';
import { account, notification, overview, payee, transfer, transferState } from '../../test/samples';
import { outside } from '../../test/store';
import { device } from '../device';

const tenLater = Array.from({ length: 10 }, (_, index) =>
  transfer({ id: `later${9 - index}`, createdAt: '2027-03-10T09:01:00.000Z' }),
);

async function pay(answer) {
  bank.answers.submitTransfer = answer;
  await openHome();
  await openConfirm();
  await press('Confirm and pay');
  await enterPin();
}

test('a result is read aloud, and stands after the cache has let its transfer go', async () => {
  await pay(transferState());
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(expect.stringContaining('Money sent'));

  bank.answers.getOverview = overview({ transfers: tenLater });
  await beAway(MINUTE);
  expect(screen.getByText('Money sent')).toBeOnTheScreen();
});

test('"Not sent" that comes while the app is away is still told after the app is killed', async () => {
  const answer = bank.hold('findOutcome');
  await pay(noReply);
  setAppState('background');
  answer((bank.answers.findOutcome = { outcome: 'not_sent' }));
  await relaunch();
  await enterPin();
  expect(screen.getByText('Not sent')).toBeOnTheScreen();
});

test('a request that was paid from another device leads to that payment, and to no new one', async () => {
  await pay(refusal(409, 'REQUEST_CLOSED', { transferId: 'transfer' }));
  expect(screen.getByText('See that payment')).toBeOnTheScreen();
  expect(screen.queryByText(/No money left|Make a new payment/)).toBeNull();
});

test.each([
  [true, /still in progress/],
  [false, /already paid/],
])('a sale refused at submit with pending %s says %s', async (pending, words) => {
  await pay(refusal(409, 'QR_ALREADY_PAID', { transferId: 'transfer', pending }));
  expect(screen.getByText(words)).toBeOnTheScreen();
  expect(screen.getByText('See that payment')).toBeOnTheScreen();
});

test('a sale refused at submit can be paid again once the earlier payment is rejected', async () => {
  await pay(refusal(409, 'QR_ALREADY_PAID', { transferId: 'transfer', pending: true }));
  bank.answers.getOverview = overview({ transfers: [transfer({ status: 'rejected' })] });
  await beAway(1);
  expect(screen.getByText(/earlier payment of this QR code did not go through/)).toBeOnTheScreen();
  expect(screen.getByText('Make a new payment')).toBeOnTheScreen();
});

test('a location that was allowed for one time is asked for again on Confirm, and goes with the payment', async () => {
  bank.answers.submitTransfer = transferState();
  await openHome();
  Object.assign(phone, { asked: [], coords: { latitude: 6.1319, longitude: 1.2228 } });
  await openConfirm();
  await press('Confirm and pay');
  await enterPin();
  const { input } = bank.calls.find(({ name }) => name === 'submitTransfer');
  expect(input.position).toEqual({ latitude: 6.13, longitude: 1.22 });
});

test("the operator's correction reaches a transfer that the overview no longer lists", async () => {
  await pay(transferState({ status: 'rejected' }));
  bank.answers.getTransfer = transferState({ status: 'rejected', correctionId: 'correction' });
  bank.hold('awaitNotifications')({ items: [notification({ type: 'transfer_out', event: 'corrected' })], unread: 1 });
  await beAway(MINUTE);
  expect(screen.getByText(/It went through after all/)).toBeOnTheScreen();
  await press('Back to Home');
  expect(screen.getByText('Corrected')).toBeOnTheScreen();
});

test('a withdrawal at the counter shows on an open Home, and an unchanged balance is not read again', async () => {
  let tell = bank.hold('awaitNotifications');
  await openHome();
  const accounts = [account({ version: 9, balance: 3500, availableBalance: 3500 })];
  bank.answers.getOverview = overview({ accounts });
  for (const accountsVersion of [1, 9]) {
    expect(screen.queryByText(/^3.500/)).toBeNull();
    tell({ items: [], unread: 0, accountsVersion });
    tell = bank.hold('awaitNotifications');
    await wait();
  }
  expect(screen.getByText(/^3.500/)).toBeOnTheScreen();
});

test('History is read again after a failure or a flood of news, and not at each return to the app', async () => {
  bank.answers.listTransfers = { items: [], nextCursor: null };
  bank.hold('listTransfers')(refusal(503, 'SERVICE_UNAVAILABLE'));
  await openHome();
  await press('History');
  await beAway(1);
  await beAway(1);
  expect(bank.callsTo('listTransfers')).toHaveLength(2);

  bank.answers.getOverview = overview({ transfers: tenLater });
  await beAway(1);
  expect(bank.callsTo('listTransfers')).toHaveLength(3);
});

test('My QR says that the code is being prepared, and shows it once the account has its address', async () => {
  bank.hold('getOverview')(overview({ accounts: [account({ paymentAddress: null })] }));
  await openHome();
  await press('My QR');
  expect(screen.getByText('Your code is being prepared')).toBeOnTheScreen();
  await wait(3000);
  expect(screen.getByLabelText('Payment QR code of Awa Diop')).toBeOnTheScreen();
});

test('My QR vibrates for a payment that has settled, and shows nothing for returned money or an older payment', async () => {
  const tell = bank.hold('awaitNotifications');
  const vibrate = jest.spyOn(device, 'vibrate');
  await openHome();
  await press('My QR');

  tell({
    items: [
      notification({ id: 'back', event: 'returned', amount: 700 }),
      notification({ sequence: 2 }),
      notification({ id: 'old', sequence: 3, amount: 900, createdAt: '2027-03-10T07:00:00.000Z' }),
    ],
    unread: 2,
  });
  await wait();
  expect(screen.getAllByText(/Payment received/)).toHaveLength(1);
  expect(screen.getByText('5 000 XOF')).toBeOnTheScreen();
  expect(vibrate.mock.calls).toEqual([['success']]);
  vibrate.mockRestore();
});

test.each([
  ['settled', /to Cheikh Fall has arrived/],
  ['rejected', /to Cheikh Fall was rejected/],
])('a payment that is %s while the app is closed stays on Home until it is dismissed', async (status, words) => {
  await pay(transferState({ status: 'pending' }));
  bank.answers.getOverview = overview({ transfers: [transfer({ status })], unread: 1 });
  for (let launches = 0; launches < 2; launches++) {
    await relaunch();
    await enterPin();
    expect(screen.getByText(words)).toBeOnTheScreen();
  }

  await press('Dismiss');
  bank.answers.markNotificationsRead = { unread: 0 };
  await relaunch();
  await enterPin();
  expect(screen.queryByText(words)).toBeNull();
  expect(screen.getByLabelText('Notifications')).toBeOnTheScreen();
  expect(bank.callsTo('markNotificationsRead').at(-1).input.transferId).toBe('transfer');
});

test('an outdated app asks to be updated, follows its payment in doubt to the end, and keeps its data', async () => {
  await pay(noReply);
  bank.answers.getOverview = refusal(403, 'UPDATE_REQUIRED');
  bank.answers.findOutcome = { outcome: 'sent', ...transferState({ status: 'pending' }) };
  await relaunch();
  await enterPin();
  expect(screen.getByText('Update Kinkeli')).toBeOnTheScreen();
  expect(screen.getByText(/is pending/)).toBeOnTheScreen();

  bank.answers.getTransfer = transferState();
  await relaunch();
  await enterPin();
  expect(screen.getByText(/has arrived/)).toBeOnTheScreen();

  bank.answers.getOverview = undefined;
  await relaunch();
  await enterPin();
  expect(screen.getByText('73 500 XOF')).toBeOnTheScreen();
});

test.each([
  [[{ type: 'recall' }], 'Message from the bank'],
  [[{ event: 'recalled' }], 'Message from the bank'],
  [
    [
      { type: 'transfer_out', event: 'rejected' },
      { type: 'transfer_out', sequence: 2 },
    ],
    'Transfer not made',
  ],
])('the toast for %j is "%s"', async (items, title) => {
  const tell = bank.hold('awaitNotifications');
  await openHome();
  tell({ items: items.map(notification), unread: 1 });
  await wait();
  expect(screen.getByText(title)).toBeOnTheScreen();
});

test("opening the notifications clears them all, and a run's leads to its payment", async () => {
  const run = notification({ sequence: 305, type: 'scheduled_run', payloadId: 'schedule', transferId: 'transfer' });
  bank.hold('listNotifications')({ items: [run], unread: 305, more: true });
  bank.answers.getTransfer = transferState();
  await openHome();
  await press('Notifications');
  await wait(100);
  expect(bank.callsTo('markNotificationsRead')).toMatchObject([{ input: { from: 1, to: 305 } }]);
  await press('Scheduled payment made');
  expect(screen.getByText('Share receipt')).toBeOnTheScreen();
});

test('45 pushes at once make two reads', async () => {
  let onPush;
  outside.push = {
    register: async () => null,
    unregister: async () => {},
    onMessage: (handler) => {
      onPush = handler;
      return () => {};
    },
  };
  await openHome();
  delete outside.push;
  bank.answers.awaitNotifications = { items: [], unread: 0 };
  for (let count = 0; count < 45; count++) onPush();
  await wait();
  expect(bank.callsTo('awaitNotifications').filter(({ input }) => input.wait === 0)).toHaveLength(2);
});

test('runs that failed while the app was closed stay on Home, folded, until each is opened or dismissed', async () => {
  const failed = (id, nextRunAt = '2027-03-10') => ({
    id,
    payee,
    amount: 6000,
    fee: 0,
    repeat: 'weekly',
    status: 'failed',
    nextRunAt,
    resumesOn: null,
  });
  const notices = () => screen.queryAllByText(/scheduled payment of 6\s000\sXOF to Cheikh Fall failed/);
  const items = ['rent', 'school', 'savings'].map((id) => failed(id));
  bank.answers.getOverview = overview({ failedSchedules: items });
  bank.answers.listSchedules = { items };
  await openHome();
  expect(notices().length).toBeLessThan(3);
  await press(/more notice/);
  expect(notices()).toHaveLength(3);

  fireEvent.press(screen.getAllByLabelText('Dismiss')[0]);
  fireEvent.press(screen.getAllByText('See details')[0]);
  await wait(100);
  await relaunch();
  await enterPin();
  await press('Dismiss');
  expect(notices()).toHaveLength(0);

  bank.answers.getOverview = overview({ failedSchedules: [failed('rent', '2027-03-17')] });
  await beAway(1);
  expect(notices()).toHaveLength(1);
});
