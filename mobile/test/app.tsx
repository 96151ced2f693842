import { outside, pass } from './store';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { createApp } from '../src/app/createApp';
import { bank } from './bank';
import { payee, PIN, quote } from './samples';

export const wait = (milliseconds = 0) => act(() => pass(milliseconds));

const appStateListeners = new Set();
beforeEach(() =>
  AppState.addEventListener.mockImplementation((_, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  }),
);

export const setAppState = (state) => act(() => appStateListeners.forEach((listener) => listener(state)));

/** No timer fires while the app is in the background. */
export async function beAway(milliseconds) {
  setAppState('background');
  jest.setSystemTime(Date.now() + milliseconds);
  setAppState('active');
  await wait();
}

export async function launch() {
  const App = createApp(outside);
  render(<App />);
  await wait();
}

export async function relaunch() {
  await wait(10);
  screen.unmount();
  await launch();
}

/** A touch passes through the root on its way to what is pressed. */
export async function press(name) {
  const control = screen.queryByLabelText(name) ?? screen.getByText(name);
  fireEvent(control, 'startShouldSetResponderCapture');
  fireEvent.press(control);
  await wait();
}

export async function type(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await wait();
}

export async function enterPin(pin = PIN) {
  for (const digit of pin) fireEvent.press(screen.getByLabelText(digit));
  await wait();
}

export async function signIn(answerToOffer = 'Not now') {
  await type('Mobile number', '77 123 01 01');
  await press('Send me a code');
  await type('6-digit code', '123456');
  await enterPin();
  await press(answerToOffer);
}

export async function openHome(answerToOffer?) {
  await launch();
  await signIn(answerToOffer);
}

/** From Home, for the sample quote with these changes. */
export async function openConfirm(changes = {}) {
  bank.answers.lookUp = { id: 'lookup', payee, lockedAmount: quote.amount };
  bank.answers.createQuote = { ...quote, ...changes };
  await press('Send');
  await type('Number or alias', '775550201');
  await press('Continue');
  await press('Continue');
}
