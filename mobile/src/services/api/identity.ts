import type { Language } from '@kinkeli/core';
import type { Input } from '@kinkeli/core/api';
import type { Call } from '../http';
import type { Signer } from '../signer';

export const identityApi = (call: Call) => ({
  bank: () => call('getBank', {}),
  sendCode: (contact: string, language: Language) => call('sendCode', { input: { contact, language } }),
  verifyCode: (input: Input<'verifyCode'>) => call('verifyCode', { input }),
  match: (input: Input<'matchCustomer'>) => call('matchCustomer', { input }),
  startRecovery: (input: Input<'startRecovery'>) => call('startRecovery', { input }),
  verifyRecovery: (input: Input<'verifyRecovery'>) => call('verifyRecovery', { input }),
  registerDevice: (input: Input<'registerDevice'>) => call('registerDevice', { input }),
  reportSignOut: (tokenHash: string) => call('reportSignOut', { input: { tokenHash } }),

  setLanguage: (language: Language) => call('setLanguage', { input: { language } }),
  setPushToken: (pushToken: string | null) => call('setPushToken', { input: { pushToken } }),
  changePin: (input: Input<'changePin'>) => call('changePin', { input }),
  findProofOutcome: (nonce: string) => call('findProofOutcome', { input: { nonce } }),
  enableBiometrics: (biometricKey: string, signer: Signer) =>
    call('enableBiometrics', {
      input: { biometricKey, authorisation: signer.authorise({ type: 'enableBiometrics', biometricKey }) },
    }),
  disableBiometrics: () => call('disableBiometrics', {}),
  devices: () => call('listDevices', {}),
  revokeDevice: (id: string, signer: Signer) =>
    call('revokeDevice', { id, input: { authorisation: signer.authorise({ type: 'revokeDevice', id }) } }),
});
