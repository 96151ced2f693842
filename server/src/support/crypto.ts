import {
  createCipheriv,
  createDecipheriv,
  createHmac,
  createSecretKey,
  hash,
  hkdfSync,
  randomBytes,
  timingSafeEqual,
} from 'node:crypto';
import type { Settings } from '../settings';
import { oncePer } from './once-per';

type Secrets = Settings['secrets'];

const NONCE_BYTES = 12;
const TAG_BYTES = 16;

const keysOf = oncePer(({ masterKey }: Secrets) => {
  const derive = (purpose: string) => createSecretKey(Buffer.from(hkdfSync('sha256', masterKey, '', purpose, 32)));
  return { hashing: derive('kinkeli.hashing'), sealing: derive('kinkeli.sealing') };
});

export const randomToken = (): string => randomBytes(24).toString('base64url');

export const sha256 = (text: string): string => hash('sha256', text, 'hex');

/** A short hash of a list of values, so that they can be compared without being stored. */
export const fingerprint = (...values: unknown[]): string =>
  hash('sha256', JSON.stringify(values), 'base64url').slice(0, 22);

/** For values few enough to be guessed from a plain hash, such as codes and phone numbers. */
export const keyedHash = (secrets: Secrets, text: string): string =>
  createHmac('sha256', keysOf(secrets).hashing).update(text).digest('hex');

export const equalDigests = (one: string, other: string): boolean =>
  timingSafeEqual(Buffer.from(one, 'hex'), Buffer.from(other, 'hex'));

/** Encrypts a device's key, given in hexadecimal. It opens only for the same device. */
export function sealKey(secrets: Secrets, deviceId: string, key: string): string {
  const nonce = randomBytes(NONCE_BYTES);
  const cipher = createCipheriv('aes-256-gcm', keysOf(secrets).sealing, nonce).setAAD(Buffer.from(deviceId));
  return Buffer.concat([nonce, cipher.update(key, 'hex'), cipher.final(), cipher.getAuthTag()]).toString('base64');
}

export function openKey(secrets: Secrets, deviceId: string, sealed: string): Buffer {
  const bytes = Buffer.from(sealed, 'base64');
  const decipher = createDecipheriv('aes-256-gcm', keysOf(secrets).sealing, bytes.subarray(0, NONCE_BYTES))
    .setAAD(Buffer.from(deviceId))
    .setAuthTag(bytes.subarray(-TAG_BYTES));
  return Buffer.concat([decipher.update(bytes.subarray(NONCE_BYTES, -TAG_BYTES)), decipher.final()]);
}
