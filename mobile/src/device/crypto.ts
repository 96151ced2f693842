import {
  aesDecryptAsync,
  aesEncryptAsync,
  AESEncryptionKey,
  AESSealedData,
  CryptoDigestAlgorithm,
  digestStringAsync,
  getRandomValues,
  randomUUID,
} from 'expo-crypto';
import type { Cryptography } from '../services/device';

const NONCE_BYTES = 12;
const NONCE_BASE64_LENGTH = (NONCE_BYTES / 3) * 4;
const TAG_BYTES = 16;

export const crypto: Cryptography = {
  uuid: randomUUID,
  // `getRandomBytes` can fall back to Math.random in a development build.
  randomBytes: (count) => getRandomValues(new Uint8Array(count)),
  sha256: (text) => digestStringAsync(CryptoDigestAlgorithm.SHA256, text),

  async seal(key, text) {
    const data = await aesEncryptAsync(new TextEncoder().encode(text), await AESEncryptionKey.import(key, 'hex'));
    return data.combined('base64');
  },

  async open(key, sealed) {
    // On Android `fromParts` reads base64 and `fromCombined` does not.
    const nonce = sealed.slice(0, NONCE_BASE64_LENGTH);
    const data = AESSealedData.fromParts(nonce, sealed.slice(NONCE_BASE64_LENGTH), TAG_BYTES);
    const bytes = await aesDecryptAsync(data, await AESEncryptionKey.import(key, 'hex'));
    // Android returns the cipher's whole output buffer, which may be longer than the text.
    return new TextDecoder().decode(bytes.subarray(0, data.combinedSize - NONCE_BYTES - TAG_BYTES));
  },
};
