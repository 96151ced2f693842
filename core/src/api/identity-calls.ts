import { z } from 'zod';
import { done, listOf, type Calls } from './call';
import { alias, bank, challenge, device } from './entities';
import { authorisation, bytes32, day, id, language, position, sixDigits, text, token } from './values';

const identity = z.object({ ticket: token, customerNo: text(60), birthDate: day });
const authorised = z.object({ authorisation });

export const identityCalls = {
  sendCode: {
    summary: 'Send a sign-in code to a phone number or an e-mail address, known to the bank or not.',
    input: z.object({ contact: text(300), language }),
    output: challenge,
  },
  verifyCode: {
    summary: 'Exchange the code for a ticket that carries the rest of the sign-in.',
    input: z.object({ challengeId: id, code: sixDigits }),
    output: z.object({ ticket: token, next: z.enum(['match', 'pin']) }),
  },
  matchCustomer: {
    summary: 'On a first sign-in, match customer number and birth date. The ticket can then set a PIN.',
    input: identity,
    output: done,
  },
  startRecovery: {
    summary:
      'Start the reset of a forgotten PIN. A code goes to the other contact on record; call again to resend it. ' +
      'With no other contact the ticket can set a PIN at once.',
    input: identity,
    output: z.object({ challenge: challenge.nullable() }),
  },
  verifyRecovery: {
    summary: 'Verify the second code of a PIN reset. The ticket can then set a PIN.',
    input: z.object({ ticket: token, challengeId: id, code: sixDigits }),
    output: done,
  },
  registerDevice: {
    summary: 'End the sign-in with the existing PIN, or with a new one if the ticket allows it.',
    input: z.object({
      ticket: token,
      pin: sixDigits,
      pinKey: bytes32,
      platform: device.shape.platform,
      model: text(100),
      language,
      position: position.optional(),
    }),
    output: z.object({ userId: id, deviceId: id, deviceToken: token, sessionToken: token }),
  },
  getBank: { summary: "The bank's name and support contact.", output: bank },

  unlock: { summary: 'Start a new session.', input: authorised, output: z.object({ sessionToken: token }) },
  signOut: { summary: 'Revoke this device.', output: done },
  setLanguage: { summary: 'Set the language of SMS and e-mail.', input: z.object({ language }), output: done },
  changePin: {
    summary: 'Set a new PIN, authorised by the present one, and sign the other devices out.',
    input: authorised.extend({ pin: sixDigits, pinKey: bytes32 }),
    output: done,
  },
  enableBiometrics: {
    summary: 'Store the key that biometrics release on this device. Takes the PIN.',
    input: authorised.extend({ biometricKey: bytes32 }),
    output: done,
  },
  disableBiometrics: { summary: "Forget this device's biometric key.", output: done },
  setPushToken: {
    summary: "Store or clear this device's push token.",
    input: z.object({ pushToken: text(1000).nullable() }),
    output: done,
  },
  listDevices: { summary: 'The devices that are signed in.', output: listOf(device) },
  revokeDevice: { summary: 'Sign a device out.', input: authorised, output: done },

  listAliases: { summary: 'Pending and active aliases.', output: listOf(alias) },
  addAlias: {
    summary: 'Add a pending alias and send its code.',
    input: authorised.extend({ accountId: id, type: alias.shape.type, value: text(300) }),
    output: z.object({ alias, challenge }),
  },
  resendAliasCode: { summary: 'Send a new code for a pending alias.', output: challenge },
  verifyAlias: {
    summary: 'Verify the latest code of an alias. A phone alias is then registered with the network.',
    input: z.object({ code: sixDigits }),
    output: alias,
  },
  removeAlias: { summary: 'Remove an alias.', input: authorised, output: done },
} satisfies Calls;
