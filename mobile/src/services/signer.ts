import { proofMessage, type Action } from '@kinkeli/core';
import type { Authorisation, Proof } from '@kinkeli/core/api';
import { hmac } from '@noble/hashes/hmac.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, hexToBytes, utf8ToBytes } from '@noble/hashes/utils.js';
import type { Cryptography } from './device';

/** Holds one of the device's two keys, released by the PIN or by biometrics. */
export interface Signer {
  method: Proof['method'];
  prove(action: Action, once: string): Proof;
  authorise(action: Action): Authorisation;
  /** What the vault would keep, under this salt, to recognise the key. */
  verifier(salt: string): string;
}

export const mac = (key: string, text: string): string => bytesToHex(hmac(sha256, hexToBytes(key), utf8ToBytes(text)));

export const randomKey = (crypto: Cryptography): string => bytesToHex(crypto.randomBytes(32));

export function createSigner(crypto: Cryptography, method: Proof['method'], key: string): Signer {
  const prove: Signer['prove'] = (action, once) => ({ method, mac: mac(key, proofMessage(action, once)) });
  return {
    method,
    prove,
    verifier: (salt) => mac(salt, key),
    authorise(action) {
      const nonce = crypto.uuid();
      return { ...prove(action, nonce), nonce };
    },
  };
}
