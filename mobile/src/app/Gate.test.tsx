import { phone, setConnected } from '../../test/phone';
import { HOUR, MINUTE } from '@kinkeli/core';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { beAway, enterPin, launch, openHome, press, relaunch, signIn, type, wait } from '../../test/app';
import { bank, noReply, refusal } from '../../test/bank';
import { account, notification, overview, payee, quote } from '../../test/samples';
import { device } from '../device';

const balance = () => screen.queryByText('73 500 XOF');
const isLocked = () => screen.queryByText('Welcome back') !== null && balance() === null;

afterEach(() => act(() => setConnected(true)));

test('a cold start asks for the PIN, then shows the cached balance without waiting for the server', async () => {
  await openHome();
  bank.answers = {};
  bank.calls = [];
  await relaunch();
  await wait(MINUTE);
  expect(isLocked()).toBe(true);
  expect(bank.calls).toEqual([]);

  await enterPin();
  expect(balance()).toBeOnTheScreen();
  expect(bank.calls.map(({ name }) => name)).toEqual(['unlock']);
});

test('the idle lock still works after a tap, and again after an unlock', async () => {
  await openHome();
  for (let round = 0; round < 2; round++) {
    await wait(14 * MINUTE);
    await press('Home');
    await wait(14 * MINUTE);
    expect(isLocked()).toBe(false);
    await wait(2 * MINUTE);
    expect(isLocked()).toBe(true);
    await enterPin();
  }
});

test('five minutes away lock the app, and so does a clock that went backwards', async () => {
  await openHome();
  await beAway(5 * MINUTE - 1000);
  expect(isLocked()).toBe(false);
  for (const time of [5 * MINUTE, -HOUR]) {
    await beAway(time);
    expect(isLocked()).toBe(true);
    await enterPin();
    await wait(MINUTE);
    expect(isLocked()).toBe(false);
  }
});

test("the app's own biometric prompt does not set off the lock", async () => {
  const releaseKey = jest.spyOn(device.biometrics, 'releaseKey').mockReturnValue(new Promise(() => {}));
  bank.answers.lookUp = { id: 'lookup', payee, lockedAmount: 5000 };
  bank.answers.createQuote = quote;
  await openHome('Turn on biometrics');
  await press('Send');
  await type('Number or alias', '775550201');
  await press('Continue');
  await press('Continue');
  await press('Confirm and pay');
  expect(releaseKey).toHaveBeenCalledTimes(1);

  await beAway(6 * MINUTE);
  expect(screen.getByText('Check and confirm')).toBeOnTheScreen();
  releaseKey.mockRestore();
});

test('offline, the count of wrong PINs survives a relaunch and the fifth wipes the device', async () => {
  await openHome();
  act(() => setConnected(false));
  bank.answers.unlock = bank.answers.signOut = noReply;
  for (const left of ['4 tries', '3 tries', '2 tries', '1 try']) {
    await relaunch();
    await enterPin('000001');
    expect(screen.getByText(`Wrong PIN. ${left} left.`)).toBeOnTheScreen();
  }
  await enterPin('000001');
  await wait(10);
  expect(screen.getByText(/Too many wrong PINs/)).toBeOnTheScreen();
  expect(phone.keychain.size).toBe(0);
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

test("a late reply does not show the last customer's data to the next", async () => {
  await openHome();
  const answerLate = bank.hold('getOverview');
  fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');
  await press('Settings');
  await press('Sign out');
  fireEvent.press(screen.getAllByLabelText('Sign out').at(-1));
  await wait();

  bank.answers.getOverview = overview({ accounts: [account({ id: 'other', balance: 900, availableBalance: 900 })] });
  await signIn();
  answerLate(overview());
  await wait();
  expect(screen.getByText('900 XOF')).toBeOnTheScreen();
  expect(balance()).toBeNull();
});

test('secrets that outlive a reinstall are wiped', async () => {
  await openHome('Turn on biometrics');
  await wait(10);
  screen.unmount();
  await AsyncStorage.clear();
  expect(phone.keychain.size).toBe(2);

  await launch();
  expect(screen.getByText('Send me a code')).toBeOnTheScreen();
  expect(phone.keychain.size).toBe(0);
});

test('a cache under another key is discarded, and the app reads everything again', async () => {
  await openHome();
  await wait(10);
  screen.unmount();
  await AsyncStorage.setItem('kinkeli.cache', await device.crypto.seal('ab'.repeat(32), '{}'));
  const answer = bank.hold('getOverview');

  await launch();
  await enterPin();
  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
  answer(overview());
  await wait();
  expect(balance()).toBeOnTheScreen();
});

test('a notification waits behind Unlock', async () => {
  await openHome();
  await beAway(5 * MINUTE);
  bank.hold('awaitNotifications')({ items: [notification()], unread: 1 });
  await wait(MINUTE);
  expect(screen.queryByText(/sent you/, { includeHiddenElements: true })).toBeNull();

  await enterPin();
  expect(screen.getByText('Cheikh Fall sent you 5 000 XOF.')).toBeOnTheScreen();
});

test('a screen that cannot be drawn offers another try, and the app still locks', async () => {
  const logError = jest.spyOn(console, 'error').mockImplementation(() => {});
  bank.hold('getOverview')(overview({ accounts: [account({ iban: null })] }));
  await openHome();
  await beAway(5 * MINUTE);
  expect(isLocked()).toBe(true);

  await enterPin();
  await press('Try again');
  expect(balance()).toBeOnTheScreen();
  logError.mockRestore();
});

test('History is read again after a failure or a flood of news, and not at each return to the app', async () => {
  bank.answers.listTransfers = { items: [], nextCursor: null };
  bank.hold('listTransfers')(refusal(503, 'SERVICE_UNAVAILABLE'));
  await openHome();
  await press('History');
  await beAway(1);
  await beAway(1);
  expect(bank.callsTo('listTransfers')).toHaveLength(2);

  const items = Array.from({ length: 12 }, (_, index) => notification({ sequence: index + 1 }));
  bank.hold('awaitNotifications')({ items, unread: 12 });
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

test('My QR vibrates for a payment that has settled, and shows nothing for returned money', async () => {
  const tell = bank.hold('awaitNotifications');
  const vibrate = jest.spyOn(device, 'vibrate');
  await openHome();
  await press('My QR');

  tell({
    items: [notification({ id: 'back', event: 'returned', amount: 700 }), notification({ sequence: 2 })],
    unread: 2,
  });
  await wait();
  expect(screen.getAllByText(/Payment received at 09:00/)).toHaveLength(1);
  expect(screen.getByText('5 000 XOF')).toBeOnTheScreen();
  expect(vibrate.mock.calls).toEqual([['success']]);
  vibrate.mockRestore();
});
