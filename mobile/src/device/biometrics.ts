import {
  AuthenticationType,
  getEnrolledLevelAsync,
  SecurityLevel,
  supportedAuthenticationTypesAsync,
} from 'expo-local-authentication';
import { deleteItemAsync, getItemAsync, setItemAsync, WHEN_PASSCODE_SET_THIS_DEVICE_ONLY } from 'expo-secure-store';
import { Platform } from 'react-native';
import type { Biometrics, KeyRelease } from '../services/device';

// The prompt is the read of this item, so the system enforces it, takes no passcode in its place,
// and destroys the item when a face or finger is enrolled.
const NAME = 'biometric-key';
const OPTIONS = {
  keychainService: 'kinkeli.biometrics',
  keychainAccessible: WHEN_PASSCODE_SET_THIS_DEVICE_ONLY,
  requireAuthentication: true,
};

/** Only the message tells these from a failure. Code 5 is Android closing the prompt, as when the screen goes off. */
const CANCELLED = /User canceled|\(code: 5\)/;

const outcomeOf = (error: unknown) => (CANCELLED.test(String(error)) ? 'cancelled' : 'failed');

const removeKey = () => deleteItemAsync(NAME, OPTIONS);

async function releaseKey(prompt: string): Promise<KeyRelease> {
  try {
    const key = await getItemAsync(NAME, { ...OPTIONS, authenticationPrompt: prompt });
    return key ? { outcome: 'released', key } : { outcome: 'invalidated' };
  } catch (error) {
    return { outcome: outcomeOf(error) };
  }
}

async function storeKey(key: string, prompt: string): ReturnType<Biometrics['storeKey']> {
  try {
    await removeKey();
    await setItemAsync(NAME, key, { ...OPTIONS, authenticationPrompt: prompt });
  } catch (error) {
    return outcomeOf(error);
  }
  if (Platform.OS === 'android') return 'stored';

  // iOS adds an item without a prompt. Reading it back shows that the user can, and asks to use Face ID.
  const { outcome } = await releaseKey(prompt);
  if (outcome === 'released') return 'stored';
  await removeKey();
  return outcome === 'cancelled' ? outcome : 'failed';
}

async function kind(): ReturnType<Biometrics['kind']> {
  if ((await getEnrolledLevelAsync()) !== SecurityLevel.BIOMETRIC_STRONG) return null;
  // Android lists sensors, not enrolments. Where it has both, the face sensor is seldom a strong one.
  const sensors = await supportedAuthenticationTypesAsync();
  return sensors.includes(AuthenticationType.FINGERPRINT) ? 'fingerprint' : 'face';
}

export const biometrics: Biometrics = { kind, storeKey, releaseKey, removeKey };
