import type { Repeat } from './calendar';

interface ConfirmedQuote {
  id: string;
  amount: number;
  fee: number;
  payee: { name: string; institution: string };
  schedule: { date: string; repeat: Repeat } | null;
}

/** Everything that a customer authorises with the PIN or biometrics. */
export type Action =
  | { type: 'pay'; quote: ConfirmedQuote }
  | { type: 'unlock' }
  | { type: 'editSchedule'; id: string; amount: number; fee: number; date: string; thisTimeOnly?: boolean }
  | { type: 'addAlias'; accountId: string; value: string }
  | { type: 'moveAlias'; id: string; accountId: string }
  | { type: 'resumeSchedule' | 'removeAlias' | 'revokeDevice'; id: string }
  | { type: 'enableBiometrics'; biometricKey: string }
  | { type: 'changePin'; pin: string; pinKey: string };

function contentOf(action: Action): (string | number | undefined)[] {
  switch (action.type) {
    case 'pay': {
      const { id, amount, fee, payee, schedule } = action.quote;
      return [id, amount, fee, payee.name, payee.institution, schedule?.date, schedule?.repeat];
    }
    case 'unlock':
      return [];
    case 'editSchedule':
      return [action.id, action.amount, action.fee, action.date, ...(action.thisTimeOnly ? ['this time only'] : [])];
    case 'addAlias':
      return [action.accountId, action.value];
    case 'moveAlias':
      return [action.id, action.accountId];
    case 'enableBiometrics':
      return [action.biometricKey];
    case 'changePin':
      return [action.pin, action.pinKey];
    case 'resumeSchedule':
    case 'removeAlias':
    case 'revokeDevice':
      return [action.id];
  }
}

/**
 * A proof is the HMAC-SHA-256 of this text in UTF-8, under one of the device's two 32-byte keys.
 * `once` is the idempotency key for `pay`, and a fresh nonce for every other action.
 */
export const proofMessage = (action: Action, once: string): string =>
  JSON.stringify(['kinkeli.proof.1', action.type, once, ...contentOf(action)]);
