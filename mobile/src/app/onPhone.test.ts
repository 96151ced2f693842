// What a browser cannot show: the app on its real adapters, among the system's own screens.
import { enrolAnotherFinger, isIos, phone, setConnected } from '../../test/phone';
import { MINUTE } from '@kinkeli/core';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler, DeviceEventEmitter, KeyboardAvoidingView, Modal, View } from 'react-native';
import {
  beAway,
  enterPin,
  launch,
  openConfirm,
  openHome,
  press,
  relaunch,
  setAppState,
  type,
  wait,
} from '../../test/app';
import { bank, refusal } from '../../test/bank';
import { finishDrawing } from '../../test/drawing';
import { transferState } from '../../test/samples';
import { en } from '../shared/i18n/en';

const isLocked = () => screen.queryByText('Welcome back') !== null;
const nativeModals = () => screen.UNSAFE_queryAllByType(Modal);

afterEach(() => act(() => setConnected(true)));

/** Opens one of the system's screens, leaves the app from it for a while, then comes back and answers it. */
async function linger(milliseconds, open) {
  let answer;
  phone.deciding = new Promise((resolve) => (answer = resolve));
  await open();
  if (isIos) setAppState('inactive');
  await beAway(milliseconds);
  answer();
  await wait();
}

test('a payment confirmed by fingerprint is found by its key after a kill, and its receipt can be captured and shared', async () => {
  await openHome('Turn on biometrics');
  await openConfirm();
  expect(phone.captureBlocked).toBe(true);
  let atSubmit;
  bank.answers.submitTransfer = () => {
    atSubmit = Object.entries(AsyncStorage.__INTERNAL_MOCK_STORAGE__);
    return new Promise(() => {});
  };
  await linger(MINUTE, () => press('Confirm and pay'));

  // Only what was stored before the call left survives.
  screen.unmount();
  await AsyncStorage.clear();
  await AsyncStorage.multiSet(atSubmit);
  const tell = bank.hold('findOutcome');
  await linger(10 * MINUTE, launch);
  tell({ outcome: 'sent', ...transferState() });
  await wait();
  expect(screen.getByText('Money sent')).toBeOnTheScreen();
  const keysOf = (name) => bank.callsTo(name).map(({ headers }) => headers['Idempotency-Key']);
  expect(keysOf('submitTransfer')).toEqual([expect.any(String)]);
  expect(keysOf('findOutcome')).toEqual(keysOf('submitTransfer'));
  expect(phone.prompts).toHaveLength(3);
  expect(phone.captureBlocked).toBe(false);

  phone.finger = 'cancelled';
  await linger(5 * MINUTE, () => press(en.receipt.share));
  expect(phone.shared).toMatchObject([
    { name: 'kinkeli-ESNB001REFERENCE.pdf', content: expect.stringContaining('Cheikh Fall') },
  ]);
  expect([isLocked(), phone.captureBlocked]).toEqual([true, true]);
  await enterPin();
  await press('Back to Home');
  expect(phone).toMatchObject({ captureBlocked: !isIos, blurredInSwitcher: isIos });
  await press('Cheikh Fall');
  expect(phone).toMatchObject({ captureBlocked: false, blurredInSwitcher: isIos });
});

test('after a new enrolment, the PIN turns biometrics on again with another key', async () => {
  await openHome('Turn on biometrics');
  enrolAnotherFinger();
  await beAway(5 * MINUTE);
  await enterPin();
  await linger(MINUTE, () => press('Turn on biometrics'));
  expect(new Set(bank.callsTo('enableBiometrics').map(({ input }) => input.biometricKey)).size).toBe(2);
  await relaunch();
  expect(isLocked()).toBe(false);
  expect(bank.callsTo('unlock').at(-1).input.authorisation.method).toBe('biometric');
});

test('the pickers and the gallery answer after time away, behind Unlock if it was long', async () => {
  bank.answers.lookUp = refusal(404, 'CONTACT_NOT_FOUND');
  phone.contact = { name: 'Cheikh', phoneNumbers: [{ number: '77 555 02 01' }, { number: '78 555 02 02' }] };
  phone.picture = [];
  await openHome();

  await press('My QR');
  for (const button of ['Share', 'Save']) await linger(MINUTE, () => press(button).then(finishDrawing));
  const card = { name: 'kinkeli-qr.png', content: '1240x1748 pixels' };
  expect([...phone.shared, ...phone.gallery]).toMatchObject([card, card]);
  await press('Back');

  await linger(MINUTE, () => press('Scan a QR code'));
  expect(screen.UNSAFE_getAllByType('CameraView')).toHaveLength(1);
  await linger(MINUTE, () => press('Choose a picture'));
  expect(screen.getByText(en.errors.QR_NOT_IN_PICTURE)).toBeOnTheScreen();
  await press('Back');

  await press('Send');
  await linger(12 * MINUTE, () => press(en.contacts.pick));
  expect(screen.queryByText(en.contacts.whichNumber)).toBeNull();
  await enterPin();
  expect(nativeModals()).toEqual([]);
  await press(/78.555.02.02/);
  await press(en.contacts.useNumber);
  expect(screen.getByLabelText(en.fields.alias)).toHaveDisplayValue(/78.555.02.02/);
});

test('a date picker over a sheet opens no native modal, steps aside for the lock, and Back closes the sheet', async () => {
  const onBack = jest.spyOn(BackHandler, 'addEventListener');
  bank.answers.listTransfers = { items: [], nextCursor: null };
  await openHome();
  await press('History');
  await press(en.history.period);
  await press(en.history.from);
  expect(nativeModals()).toEqual([]);
  expect(screen.queryByLabelText(en.history.search)).toBeNull();

  await beAway(5 * MINUTE);
  expect(screen.UNSAFE_queryAllByType('DateTimePicker')).toEqual([]);
  expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledTimes(isIos ? 0 : 1);
  await enterPin();
  await press(en.history.from);
  const calendar = isIos
    ? screen.UNSAFE_getByType('DateTimePicker').props
    : DateTimePickerAndroid.open.mock.lastCall[0];
  act(() => calendar.onValueChange({}, new Date(2027, 2, 1)));
  if (isIos) {
    await press(en.common.ok);
    await press(en.history.show);
  } else act(() => void onBack.mock.lastCall[1]());
  await wait();
  expect(screen.getByLabelText(en.history.search)).toBeOnTheScreen();
  expect(bank.callsTo('listTransfers').at(-1).input.from).toBe('2027-03-01');
  onBack.mockRestore();
});

test('a connection that came back in the background, of which iOS says nothing, is noticed on return', async () => {
  await openHome();
  act(() => setConnected(false));
  phone.connected = true;
  await beAway(MINUTE);
  expect(screen.getByRole('button', { name: 'Send' })).toBeEnabled();
});

test('the keyboard changes with the field, is still avoided on the next screen, and can paste a code on Android', async () => {
  await launch();
  const numberField = screen.getByLabelText(en.fields.phone);
  await press(en.welcome.useEmail);
  expect(numberField).not.toBeOnTheScreen();
  await press(en.welcome.usePhone);

  const root = () => screen.UNSAFE_getByType(KeyboardAvoidingView).findByType(View).children[0];
  fireEvent(root(), 'layout', { persist() {}, nativeEvent: { layout: { y: 0, height: 800 } } });
  const endCoordinates = { screenY: 500, height: 300 };
  act(() => DeviceEventEmitter.emit(isIos ? 'keyboardWillShow' : 'keyboardDidShow', { endCoordinates }));
  await type(en.fields.phone, '77 123 01 01');
  await press(en.welcome.sendCode);
  expect(root()).toHaveStyle({ paddingBottom: 300 });
  expect(screen.getByLabelText(en.code.label)).toHaveProp('caretHidden', isIos);
});
