import { z } from 'zod';
import { overview } from './account-calls';
import { done, listOf, type Calls } from './call';
import { alias, bank, challenge, device } from './entities';
import { authorisation, bytes32, day, id, language, position, sixDigits, text, token } from './values';

const identity = z.object({ ticket: token, customerNo: text(60), birthDate: day });
const authorised = z.object({ authorisation });

export const identityCalls = {
  sendCode: {
    summary:
      "Send a sign-in code to a phone number or an e-mail address on the bank's records. Any other gets the same " +
      'reply, and no message. Too soon for a new code, it gives the challenge of the live one.',
    input: z.object({ contact: text(300), language }),
    output: challenge,
  },
  verifyCode: {
    summary: 'Exchange the code for a ticket that carries the rest of the sign-in.',
    input: z
      .object({
        challengeId: id.optional(),
        contact: text(300).optional().describe('In place of `challengeId`: the contact that the code went to.'),
        code: sixDigits,
        nonce: id.optional().describe('Random. With one, the same call can be repeated, and gives the same ticket.'),
      })
      .refine(({ challengeId, contact }) => challengeId ?? contact, { path: ['challengeId'] }),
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
    input: identity.extend({ language: language.optional().describe("The code's. By default, the customer's.") }),
    output: z.object({ challenge: challenge.nullable() }),
  },
  verifyRecovery: {
    summary: 'Verify the second code of a PIN reset. The ticket can then set a PIN.',
    input: z.object({ ticket: token, code: sixDigits }),
    output: done,
  },
  registerDevice: {
    summary:
      'End the sign-in with the existing PIN, or with a new one if the ticket allows it. ' +
      'A repeat with the same `deviceToken`, or else the same `pinKey`, gives the same device.',
    input: z.object({
      ticket: token,
      pin: sixDigits,
      newPin: z
        .boolean()
        .optional()
        .describe('Whether `pin` is to be set or checked. By default it is set if the ticket allows.'),
      pinKey: bytes32,
      deviceToken: bytes32
        .optional()
        .describe('Random. A client that makes its own can sign the device out even if no reply comes.'),
      platform: device.shape.platform,
      model: text(100),
      language,
      position: position.optional(),
    }),
    output: z.object({ userId: id, deviceId: id, deviceToken: token, sessionToken: token }),
  },
  getBank: { summary: "The bank's name and support contact.", output: bank },

  unlock: {
    summary: 'Start a new session.',
    input: authorised.extend({ withOverview: z.boolean().optional() }),
    output: z.object({
      sessionToken: token,
      overview: overview
        .optional()
        .describe('If it was asked for, which saves a round trip, and the app need not update.'),
    }),
  },
  signOut: { summary: 'Revoke this device.', output: done },
  reportSignOut: {
    summary: 'Revoke a device that has wiped its token. The answer is the same whether or not it was signed in.',
    input: z.object({ tokenHash: bytes32.describe("The SHA-256 of the device's token.") }),
    output: done,
  },
  findProofOutcome: {
    summary: 'Whether the action authorised with this nonce was done. If it has not arrived, it no longer can be.',
    input: z.object({ nonce: id }),
    output: z.object({ done: z.boolean() }),
  },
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
    summary:
      'Add a pending alias and send its code. Adding it again gives the same alias. ' +
      "One that is already the customer's moves to this account once the code is verified.",
    input: authorised.extend({ accountId: id, type: alias.shape.type, value: text(300) }),
    output: z.object({ alias, challenge }),
  },
  resendAliasCode: {
    summary: 'Send a code for a pending alias, or for a number that someone has claimed.',
    output: challenge,
  },
  verifyAlias: {
    summary:
      'Verify the latest code of an alias. A phone number is then registered with the network, or claimed if someone ' +
      'else has it. Its holder keeps a claimed number in the same way.',
    input: z.object({ code: sixDigits }),
    output: alias,
  },
  acceptAliasOffer: {
    summary: 'Add the number of a first sign-in as an alias with no second code, on that device and within 15 minutes.',
    input: z.object({ accountId: id }),
    output: alias,
  },
  moveAlias: {
    summary: "Move an alias to another of the customer's accounts.",
    input: authorised.extend({ accountId: id }),
    output: alias,
  },
  removeAlias: {
    summary: 'Remove an alias. This gives a claimed number up, or withdraws a claim.',
    input: authorised,
    output: done,
  },
} satisfies Calls;
