import { phone, setConnected } from '../../test/phone';
import { HOUR, MINUTE } from '@kinkeli/core';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppState, RefreshControl } from 'react-native';
import {
  beAway,
  enterPin,
  launch,
  openConfirm,
  openHome,
  press,
  relaunch,
  setAppState,
  signIn,
  wait,
} from '../../test/app';
import { bank, noReply } from '../../test/bank';
import { account, notification, overview, PIN } from '../../test/samples';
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

test('while the PIN is typed, Home is rendered once and never mounted', async () => {
  await openHome();
  await wait(10);
  const card = jest.spyOn(jest.requireActual('../modules/home/components/AccountCard'), 'AccountCard');
  await relaunch();
  for (let frame = 0; frame < 5; frame++) await wait(50);
  const renders = card.mock.calls.length;
  expect(renders).toBeGreaterThan(0);
  expect(screen.queryAllByText(/73|Awa|History|Available/, { includeHiddenElements: true })).toEqual([]);

  await enterPin(PIN.slice(0, -1));
  await wait(MINUTE);
  expect(card).toHaveBeenCalledTimes(renders);
  card.mockRestore();
});

test('the unlock request leaves before Home is rendered', async () => {
  await openHome();
  await relaunch();
  const card = jest.spyOn(jest.requireActual('../modules/home/components/AccountCard'), 'AccountCard');
  bank.answers.unlock = jest.fn(() => ({ sessionToken: 'next-session' }));
  await enterPin();
  expect(bank.answers.unlock.mock.invocationCallOrder[0]).toBeLessThan(card.mock.invocationCallOrder[0]);
  card.mockRestore();
});

test('a payment in doubt is not mounted before the PIN either, and then comes first', async () => {
  await openHome();
  await openConfirm();
  await press('Confirm and pay');
  await enterPin();
  await relaunch();
  for (let frame = 0; frame < 5; frame++) await wait(50);
  expect(screen.queryByText('Your payment', { includeHiddenElements: true })).toBeNull();
  await enterPin();
  expect(screen.getByText('Your payment')).toBeOnTheScreen();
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

test('an activity that Android recreates in the background still locks on time', async () => {
  await openHome();
  const App = screen.UNSAFE_root.type;
  setAppState('background');
  screen.unmount();
  jest.setSystemTime(Date.now() + 5 * MINUTE);
  const { currentState } = AppState;
  AppState.currentState = 'active';
  render(<App />);
  await wait();
  AppState.currentState = currentState;
  expect(isLocked()).toBe(true);

  await enterPin();
  await wait(MINUTE);
  expect(isLocked()).toBe(false);
  expect(bank.callsTo('getOverview')).toHaveLength(2);
});

test("the app's own biometric prompt does not set off the lock, but five minutes away from it do", async () => {
  const releaseKey = jest.spyOn(device.biometrics, 'releaseKey').mockReturnValue(new Promise(() => {}));
  await openHome('Turn on biometrics');
  await openConfirm();
  await press('Confirm and pay');
  expect(releaseKey).toHaveBeenCalledTimes(1);

  await beAway(4 * MINUTE);
  expect(screen.getByText('Check and confirm')).toBeOnTheScreen();
  await beAway(5 * MINUTE);
  expect(isLocked()).toBe(true);
  releaseKey.mockRestore();
});

test('offline, the count of wrong PINs survives a relaunch and the fifth wipes the device', async () => {
  await openHome();
  act(() => setConnected(false));
  bank.answers.unlock = bank.answers.reportSignOut = noReply;
  for (const left of ['4 tries', '3 tries', '2 tries', '1 try']) {
    await relaunch();
    await enterPin('000001');
    expect(screen.getByText(`Wrong PIN. ${left} left.`)).toBeOnTheScreen();
  }
  await enterPin('000001');
  await wait(10);
  expect(screen.getByText(/Too many wrong PINs/)).toBeOnTheScreen();
  expect(phone.keychain.size).toBe(0);
  expect(await AsyncStorage.getAllKeys()).toEqual(['kinkeli.sign-outs']);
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
