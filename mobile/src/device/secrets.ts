import { deleteItemAsync, getItemAsync, setItemAsync, WHEN_UNLOCKED_THIS_DEVICE_ONLY } from 'expo-secure-store';
import type { KeyValueStore } from '../services/device';

/** A backup restored to another phone must not bring this device's identity with it. */
const OPTIONS = { keychainAccessible: WHEN_UNLOCKED_THIS_DEVICE_ONLY };

export const secrets: KeyValueStore = {
  getItem: (name) => getItemAsync(name, OPTIONS),
  setItem: (name, value) => setItemAsync(name, value, OPTIONS),
  removeItem: (name) => deleteItemAsync(name, OPTIONS),
};
