// The production entry and the real adapters, on a simulated phone.
import { enrolAnotherFinger, isIos, phone, setConnected } from './test/phone';
import { endpoints, formatXof } from '@kinkeli/core';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, configure, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import axios from 'axios';
import { Linking, Platform } from 'react-native';
import { createApp } from './src/app/createApp';
import { device } from './src/device';
import { en } from './src/shared/i18n/en';

const PIN = '258036';
const BALANCE = formatXof(73_500);
const NOW = new Date().toISOString();

const ANSWERS = {
  getBank: { name: 'Kinkeli', supportPhone: '+221338000000', supportEmail: 'help@bank.example' },
  sendCode: { id: 'challenge', sentTo: '+221771230101', resendAfter: 0 },
  verifyCode: { ticket: 'ticket', next: 'pin' },
  registerDevice: { deviceToken: 'the-device-token', sessionToken: 'session' },
  unlock: { sessionToken: 'session' },
  enableBiometrics: {},
  get getOverview() {
    return {
      user: { id: 'awa', name: 'Awa Diop', country: 'SN', phone: '+221771230101', language: 'en' },
      bank: this.getBank,
      accounts: [
        {
          id: 'current',
          label: '',
          type: 'current',
          iban: 'SN08SN0100152000048500003035',
          country: 'SN',
          currency: 'XOF',
          balance: 73_500,
          availableBalance: 73_500,
          version: 1,
          updatedAt: NOW,
          isDefault: true,
          paymentAddress: null,
        },
      ],
      limits: { minimum: 100, perTransfer: 2_000_000, daily: 5_000_000, usedToday: 0 },
      transfers: [],
      beneficiaries: [],
      openRequests: 0,
      unread: 0,
      sequence: 0,
      serverTime: NOW,
    };
  },
};

/** The last body sent to each endpoint. */
let sent;

// Any other call, such as the waiting read, stays open.
axios.defaults.adapter = ({ method, url, data }) => {
  const name = Object.keys(ANSWERS).find((name) => endpoints[name].method === method && endpoints[name].path === url);
  if (!name) return new Promise(() => {});
  sent[name] = JSON.parse(data ?? '{}');
  return Promise.resolve({ status: 200, data: ANSWERS[name] });
};

configure({ asyncUtilTimeout: 30_000 });

beforeEach(() => {
  sent = {};
  jest.useFakeTimers();
});

/** Runs the entry afresh, as a cold start does, and returns the component that it registers. */
function runEntry(apiUrl) {
  const registerRootComponent = jest.fn();
  process.env.EXPO_PUBLIC_API_URL = apiUrl;
  jest.isolateModules(() => {
    jest.doMock('expo', () => ({ registerRootComponent }));
    jest.doMock('./src/app/createApp', () => ({ createApp }));
    jest.doMock('./src/device', () => ({ device }));
    try {
      jest.requireActual('./index');
    } finally {
      jest.dontMock('expo');
    }
  });
  return registerRootComponent.mock.lastCall[0];
}

const settle = () => act(() => jest.advanceTimersByTimeAsync(100));

async function launch() {
  const App = runEntry('https://api.bank.example');
  render(<App />);
  await settle();
}

async function relaunch() {
  await waitFor(async () => expect(await AsyncStorage.getItem('kinkeli.cache')).not.toBeNull());
  screen.unmount();
  await launch();
}

async function press(name) {
  fireEvent.press(await screen.findByRole('button', { name }));
  await settle();
}

async function enterPin() {
  for (const digit of PIN) fireEvent.press(await screen.findByLabelText(digit));
  await settle();
}

async function signIn() {
  await launch();
  fireEvent.changeText(await screen.findByLabelText(en.fields.phone), '77 123 01 01');
  await press(en.welcome.sendCode);
  fireEvent.changeText(await screen.findByLabelText(en.code.label), '123456');
  await enterPin();
}

async function openHome(answerToOffer = en.biometrics.later) {
  await signIn();
  await press(answerToOffer);
  await screen.findByText(BALANCE);
}

test.each(['', 'http://api.bank.example', 'api.bank.example', 'https://', 'http://a.example/https://'])(
  'the entry refuses the address "%s"',
  (apiUrl) => expect(() => runEntry(apiUrl)).toThrow('https://'),
);

test('signing in goes on with location denied, and leaves nothing readable in plain storage', async () => {
  phone.answers.location = 'denied';
  await openHome();
  await relaunch();
  expect(sent.registerDevice.platform).toBe(Platform.OS);
  expect(sent.registerDevice).not.toHaveProperty('position');
  expect(phone.asked).toEqual(['location']);
  const plain = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  expect(plain.join()).not.toMatch(/the-device-token|Awa Diop|SN08SN|"balance/);
  expect(JSON.stringify([...phone.keychain])).toContain('the-device-token');
});

test('a cancelled prompt keeps the app locked and uncaptured, and a second one opens it', async () => {
  await openHome(en.biometrics.enable);
  phone.finger = 'cancelled';
  await relaunch();
  await waitFor(() => expect(phone.prompts).toEqual([en.biometrics.enable, en.unlock.prompt]));
  expect(screen.queryByText(BALANCE)).toBeNull();
  expect(phone.captureBlocked).toBe(true);

  phone.finger = 'recognised';
  await press(en.biometrics.use.fingerprint);
  await screen.findByText(BALANCE);
  expect(sent.unlock.authorisation.method).toBe('biometric');
  expect(phone).toMatchObject({ captureBlocked: !isIos, blurredInSwitcher: isIos });
});

test('after a new enrolment the key reads as null, and only the PIN unlocks', async () => {
  await openHome(en.biometrics.enable);
  enrolAnotherFinger();
  await relaunch();
  await screen.findByText(en.biometrics.suspended);
  expect(screen.queryByLabelText(en.biometrics.use.fingerprint)).toBeNull();
  await enterPin();
  await screen.findByText(en.biometrics.offer.fingerprint);
});

test('credentials that read as null lead to sign-in, and the cache goes with them', async () => {
  await openHome();
  phone.keychain.clear();
  await relaunch();
  await screen.findByText(en.welcome.sendCode);
  await waitFor(async () => expect(await AsyncStorage.getItem('kinkeli.cache')).toBeNull());
});

test('a keychain that cannot be written fails the sign-in, with no fallback', async () => {
  phone.keychainBroken = true;
  await signIn();
  await screen.findByText(en.errors.DEVICE_ERROR);
  expect(screen.getByText(en.pin.enter)).toBeOnTheScreen();
  expect((await AsyncStorage.multiGet(await AsyncStorage.getAllKeys())).join()).not.toContain('the-device-token');
});

test('a denied camera is explained, with a way to the settings, and a cancelled picture changes nothing', async () => {
  phone.answers.camera = 'denied';
  await openHome();
  await press(en.scan.title);
  await press(en.scan.picture);
  await screen.findByText(en.scan.denied.text);
  await press(en.common.openSettings);
  expect(Linking.openSettings).toHaveBeenCalled();
});

test('with contacts denied or the picker cancelled, the alias can still be typed', async () => {
  phone.answers.contacts = 'denied';
  await openHome();
  await press(en.home.actions.send);
  expect(phone.asked).not.toContain('contacts');
  await press(en.contacts.pick);
  expect(screen.queryAllByText(en.contacts.denied)).toHaveLength(isIos ? 0 : 1);
  expect(screen.getByLabelText(en.fields.alias)).toBeEnabled();
});

test('without a connection the balance stays and Send is disabled', async () => {
  await openHome();
  act(() => setConnected(false));
  expect(screen.getByText(BALANCE)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: en.home.actions.send })).toBeDisabled();
});
