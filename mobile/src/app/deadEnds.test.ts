import { enrolAnotherFinger, phone } from '../../test/phone';
import { MINUTE } from '@kinkeli/core';
import { fireEvent, screen } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';
import { beAway, enterPin, launch, openConfirm, openHome, press, relaunch, signIn, type, wait } from '../../test/app';
import { bank, noReply, refusal } from '../../test/bank';
import { NOW, overview } from '../../test/samples';

jest.mock('../../listing.json', () => ({ identifier: 'example.bank.app', appleId: '1234567890' }));

const sees = (text) => expect(screen.getByText(text)).toBeOnTheScreen();
const inputsOf = (name) => bank.callsTo(name).map(({ input }) => input);

async function askForCode() {
  await type('Mobile number', '77 123 01 01');
  await press('Send me a code');
}

async function startReset() {
  await launch();
  await askForCode();
  await type('6-digit code', '123456');
  await press('Forgot your PIN?');
  await type('Customer number', '10734502');
  await type('Date of birth', '17/04/1991');
  await press('Continue');
}

describe('signing in', () => {
  test('a code has a field after a lost reply and a relaunch, and is sent again as it was', async () => {
    bank.answers.sendCode = noReply;
    await launch();
    await askForCode();
    await relaunch();
    await press('Enter that code');
    bank.hold('verifyCode')({ status: 502, data: '' });
    await type('6-digit code', '123456');
    await press('Try again');

    sees('Enter your PIN');
    const sent = { contact: '+221771230101', code: '123456', nonce: inputsOf('verifyCode')[0].nonce };
    expect([inputsOf('sendCode').length, inputsOf('verifyCode')]).toEqual([1, [sent, sent]]);
  });

  test("a reset warns of its last tries, explains a code that bounced, and finds its second code's field again", async () => {
    bank.answers.startRecovery = refusal(403, 'MATCH_FAILED', { triesLeft: 1 });
    await startReset();
    sees(/1 try left\. After that you will have to wait/);
    bank.answers.startRecovery = refusal(424, 'CODE_NOT_SENT');
    await press('Continue');
    sees(/could not be sent.*only the bank can change it/);
    sees('Contact the bank');

    bank.answers.startRecovery = { challenge: { id: 'second', sentTo: 'a•••@example.com', resendAfter: 60 } };
    bank.answers.verifyRecovery = {};
    await press('Continue');
    expect(inputsOf('startRecovery')[0].language).toBe('en');
    await relaunch();
    await press('Enter that code');
    await type('6-digit code', '654321');
    sees('Choose a PIN');
  });

  test('Back from choosing a PIN leads to a PIN that is checked, not set', async () => {
    bank.answers.startRecovery = { challenge: null };
    await startReset();
    await press('Back');
    await enterPin('000001');
    expect(inputsOf('registerDevice')).toMatchObject([{ pin: '000001', newPin: false }]);
  });
});

describe('the lock', () => {
  test('keeps a payment that was being typed through Forgot PIN and Back, and forgets the digits of a PIN', async () => {
    await openHome();
    await openConfirm();
    await wait(MINUTE);
    await press('Confirm and pay');
    await enterPin('123');
    await beAway(5 * MINUTE);
    await press('Forgot your PIN?');
    await press('Back');
    await enterPin();
    sees('Authorisation');
    expect(screen.getByLabelText('Digits entered: 0 of 6')).toBeOnTheScreen();
  });

  test('does not repeat an old typo, and a biometric unlock clears it', async () => {
    await openHome('Turn on biometrics');
    phone.finger = 'cancelled';
    bank.answers.unlock = noReply;
    await relaunch();
    await enterPin('000001');
    await relaunch();
    sees('4 tries left.');
    expect(screen.queryByText(/Wrong PIN/)).toBeNull();

    phone.finger = 'recognised';
    await press('Use fingerprint');
    phone.finger = 'cancelled';
    await beAway(5 * MINUTE);
    await enterPin('000001');
    sees('Wrong PIN. 4 tries left.');
  });

  test("offers Forgot PIN in the customer's country, whatever the language", async () => {
    await openHome();
    await press('Settings');
    await press('Language');
    await press('Português');
    await beAway(5 * MINUTE);
    await press('Esqueceu-se do PIN?');
    sees('+221');
  });
});

test('Confirm says why biometrics stopped, and signing out warns of the payment in doubt', async () => {
  await openHome('Turn on biometrics');
  await openConfirm();
  enrolAnotherFinger();
  await wait(MINUTE);
  await press('Confirm and pay');
  sees(/biometrics have changed\. You can turn them on again in Settings/);

  bank.answers.submitTransfer = noReply;
  await enterPin();
  await beAway(5 * MINUTE);
  await press('Sign out');
  sees(/A payment is still being checked/);
});

describe('Settings', () => {
  async function open(title) {
    await openHome();
    await press('Settings');
    await press(title);
  }

  test('Change PIN refuses the same PIN, and asks for it again after a lock', async () => {
    await open('Change PIN');
    await enterPin();
    await enterPin();
    sees(/already your PIN/);
    await beAway(5 * MINUTE);
    await enterPin();
    sees('Your current PIN');
  });

  test('a device that is already gone just leaves the list', async () => {
    bank.answers.listDevices = { items: [{ id: 'old', model: 'Itel A60', platform: 'android', lastSeenAt: NOW }] };
    await open('Devices');
    Object.assign(bank.answers, { listDevices: { items: [] }, revokeDevice: refusal(404, 'NOT_FOUND') });
    await press('Sign out Itel A60');
    await press('Sign the device out');
    await enterPin();
    await wait(100);
    expect(screen.queryByText(/Itel A60|no longer exists/)).toBeNull();
  });

  test('an alias whose verification expired can be added again', async () => {
    const alias = { id: 'alias', accountId: 'account', type: 'custom', value: 'chez.awa', status: 'pending' };
    Object.assign(bank.answers, {
      listAliases: { items: [alias] },
      verifyAlias: refusal(404, 'NOT_FOUND'),
      addAlias: { alias, challenge: { id: 'code', sentTo: 'awa@example.com', resendAfter: 60 } },
    });
    await open('My aliases');
    fireEvent.press(await screen.findByText('Enter the code'));
    await type('6-digit code', '123456');
    await press('Add it again');
    await enterPin();
    expect(inputsOf('addAlias')).toMatchObject([{ accountId: 'account', type: 'custom', value: 'chez.awa' }]);
    sees(/sent to awa@example\.com/);
  });

  test("Limits after a reset shows the allowance without the day's count", async () => {
    const limits = { ...overview().limits, recoveryLeft: 70_000, recoveryEndsAt: '2099-01-01T10:00:00.000Z' };
    bank.answers.getOverview = overview({ limits });
    await open('Limits');
    for (const text of ['Left to send until then', '70 000 XOF', 'Your limits after that']) sees(text);
    expect(screen.queryByText(/sent of/)).toBeNull();
  });
});

test("an app that is too old leads to its page in the phone's store", async () => {
  bank.answers.getOverview = refusal(403, 'UPDATE_REQUIRED');
  await launch();
  await signIn('Update now');
  expect(Linking.openURL).toHaveBeenLastCalledWith(
    Platform.select({
      ios: 'https://apps.apple.com/app/id1234567890',
      android: 'https://play.google.com/store/apps/details?id=example.bank.app',
    }),
  );
});
