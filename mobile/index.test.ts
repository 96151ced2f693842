// The production entry, and the app on its real adapters.
import { enrolAnotherFinger, isIos, phone, setConnected } from './test/phone';
import { formatXof } from '@kinkeli/core';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';
import { device } from './src/device';
import { SEALED_ITEMS } from './src/services/sealedStorage';
import { en } from './src/shared/i18n/en';
import { enterPin, launch, openHome, press, relaunch, type } from './test/app';
import { bank } from './test/bank';
import { account } from './test/samples';

const BALANCE = formatXof(account().availableBalance);

const plainStorage = async () => (await AsyncStorage.multiGet(await AsyncStorage.getAllKeys())).join();

describe('the entry', () => {
  /** Returns what the registered app was created with. */
  function runEntry(apiUrl) {
    const registerRootComponent = jest.fn();
    process.env.EXPO_PUBLIC_API_URL = apiUrl;
    jest.doMock('expo', () => ({ registerRootComponent }));
    jest.doMock('./src/app/createApp', () => ({ createApp: (outside) => outside }));
    jest.doMock('./src/device', () => ({ device }));
    jest.isolateModules(() => jest.requireActual('./index'));
    return registerRootComponent.mock.lastCall[0];
  }

  afterEach(() => jest.dontMock('expo'));

  test('hands in the real device and no push', () => {
    expect(runEntry(' https://api.bank.example ')).toEqual({ apiUrl: 'https://api.bank.example', device });
  });

  test.each(['', 'http://api.bank.example', 'api.bank.example', 'https://', 'http://a.example/https://'])(
    'refuses the address "%s"',
    (apiUrl) => expect(() => runEntry(apiUrl)).toThrow('must be the https:// address'),
  );
});

test('signing in goes on with location denied, and leaves nothing readable in plain storage', async () => {
  phone.answers.location = 'denied';
  await openHome();
  await relaunch();
  const [{ input }] = bank.callsTo('registerDevice');
  expect(input.platform).toBe(Platform.OS);
  expect(input).not.toHaveProperty('position');
  expect(phone.asked).toEqual(['location']);
  expect(await plainStorage()).toContain(SEALED_ITEMS.cache);
  expect(await plainStorage()).not.toMatch(/the-device-token|Awa Diop|SN08SN|"balance/);
  expect(JSON.stringify([...phone.keychain])).toContain('the-device-token');
});

test('a cancelled prompt keeps the app locked and uncaptured, and a second one opens it', async () => {
  await openHome(en.biometrics.enable);
  phone.finger = 'cancelled';
  await relaunch();
  expect(phone.prompts).toEqual([en.biometrics.enable, en.unlock.prompt]);
  expect(screen.queryByText(BALANCE)).toBeNull();
  expect(phone.captureBlocked).toBe(true);

  phone.finger = 'recognised';
  await press(en.biometrics.use.fingerprint);
  expect(screen.getByText(BALANCE)).toBeOnTheScreen();
  expect(bank.callsTo('unlock')[0].input.authorisation.method).toBe('biometric');
  expect(phone).toMatchObject({ captureBlocked: !isIos, blurredInSwitcher: isIos });
});

test('after a new enrolment the key reads as null, and only the PIN unlocks', async () => {
  await openHome(en.biometrics.enable);
  enrolAnotherFinger();
  await relaunch();
  expect(screen.getByText(en.biometrics.suspended)).toBeOnTheScreen();
  expect(screen.queryByLabelText(en.biometrics.use.fingerprint)).toBeNull();
  await enterPin();
  expect(screen.getByText(en.biometrics.offer.fingerprint)).toBeOnTheScreen();
});

test('credentials that read as null lead to sign-in, and the cache goes with them', async () => {
  await openHome();
  await relaunch();
  phone.keychain.clear();
  await relaunch();
  expect(screen.getByText(en.welcome.sendCode)).toBeOnTheScreen();
  expect(await plainStorage()).not.toContain(SEALED_ITEMS.cache);
});

test('a keychain that cannot be written fails the sign-in, with no fallback', async () => {
  await launch();
  phone.keychainBroken = true;
  await type(en.fields.phone, '77 123 01 01');
  await press(en.welcome.sendCode);
  await type(en.code.label, '123456');
  await enterPin();
  expect(screen.getByText(en.errors.DEVICE_ERROR)).toBeOnTheScreen();
  expect(await plainStorage()).not.toContain('the-device-token');
});

test('a denied camera is explained, with a way to the settings, and a cancelled picture changes nothing', async () => {
  phone.answers.camera = 'denied';
  await openHome();
  await press(en.scan.title);
  await press(en.scan.picture);
  expect(screen.getByText(en.scan.denied.text)).toBeOnTheScreen();
  expect(bank.callsTo('lookUp')).toEqual([]);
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
