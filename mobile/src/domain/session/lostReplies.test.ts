import { phone } from '../../../test/phone';
import { MINUTE } from '@kinkeli/core';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { hash } from 'node:crypto';
import { bank, noReply } from '../../../test/bank';
import { PIN } from '../../../test/samples';
import { launchStore, pass, signedInStore } from '../../../test/store';
import { signIn, signOut } from './lifecycle';
import { changePin } from './pinChange';
import { pinSigner, unlockWithPin } from './unlock';

const NEW_PIN = '902741';
const signedOut = () => bank.callsTo('reportSignOut').map(({ input }) => input.tokenHash);
const change = async (app) => app.dispatch(changePin(NEW_PIN, await app.dispatch(pinSigner(PIN))));

function relaunch() {
  jest.clearAllTimers();
  return launchStore();
}

async function pinsThatOpenOffline() {
  bank.answers.unlock = bank.answers.findProofOutcome = noReply;
  const opening = [];
  for (const pin of [PIN, NEW_PIN]) {
    const app = await relaunch();
    await app.dispatch(unlockWithPin(pin));
    if (app.getState().session.status === 'unlocked') opening.push(pin);
  }
  return opening;
}

describe('a change of PIN', () => {
  beforeEach(() => void (bank.answers.changePin = noReply));

  test.each([
    [true, NEW_PIN],
    [false, PIN],
  ])('is asked about, and with done: %s only the true PIN opens the app', async (done, pin) => {
    bank.answers.findProofOutcome = { done };
    const succeeded = await change(await signedInStore()).then(
      () => true,
      () => false,
    );
    expect(bank.callsTo('findProofOutcome')[0].input.nonce).toBe(
      bank.callsTo('changePin')[0].input.authorisation.nonce,
    );
    expect([succeeded, await pinsThatOpenOffline()]).toEqual([done, [pin]]);
  });

  test('leaves both PINs good while it is in doubt, and is settled after a relaunch', async () => {
    bank.answers.findProofOutcome = noReply;
    await expect(change(await signedInStore())).rejects.toThrow('PIN_CHANGE_UNKNOWN');
    expect(await pinsThatOpenOffline()).toEqual([PIN, NEW_PIN]);

    bank.answers.findProofOutcome = { done: true };
    await pass(MINUTE);
    expect(await pinsThatOpenOffline()).toEqual([NEW_PIN]);
  });
});

describe('a new PIN', () => {
  const echoToken = ({ input: { deviceToken } }) => ({ deviceToken, sessionToken: 'session' });

  test('is sent again for the same device, which is not signed out', async () => {
    const app = await launchStore();
    bank.answers.registerDevice = jest.fn(echoToken).mockImplementationOnce(noReply);
    void app.dispatch(signIn('ticket', PIN, true));
    await pass(MINUTE);
    const [first, second] = bank.callsTo('registerDevice').map(({ input }) => input);
    expect([first.newPin, second]).toEqual([true, first]);
    expect([(await relaunch()).getState().session.status, signedOut()]).toEqual(['locked', []]);
  });

  test('that is never confirmed leaves no device behind', async () => {
    bank.answers.registerDevice = undefined;
    void (await launchStore()).dispatch(signIn('ticket', PIN, true));
    await pass(MINUTE);
    await relaunch();
    expect(signedOut()).toEqual([hash('sha256', bank.callsTo('registerDevice')[0].input.deviceToken)]);
  });
});

test('a sign-out made offline keeps no token, and is told to the server when it can be', async () => {
  bank.answers.reportSignOut = noReply;
  await (await signedInStore()).dispatch(signOut());
  await pass();
  const tokenHash = hash('sha256', 'the-device-token');
  expect(phone.keychain.size).toBe(0);
  expect(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys())).toEqual([['kinkeli.sign-outs', tokenHash]]);

  await relaunch();
  Object.assign(bank, { answers: { reportSignOut: {} }, calls: [] });
  await pass(MINUTE);
  expect([signedOut(), await AsyncStorage.getAllKeys()]).toEqual([[tokenHash], []]);
});

test("signing in over another customer's session signs their device out", async () => {
  const app = await signedInStore();
  bank.answers.registerDevice = { deviceToken: 'the-next-token', sessionToken: 'session' };
  await app.dispatch(signIn('another-ticket', NEW_PIN, true));
  await pass();
  expect(signedOut()).toEqual([hash('sha256', 'the-device-token')]);
});
