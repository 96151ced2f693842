import type { KeyValueStore } from '@kinkeli/mobile/src/services/device';
import { SECRET_PREFIX } from '../switches';

function keyOf(name: string): string {
  if (!/^[\w.-]+$/.test(name)) throw new Error(`A phone's secure store would refuse the name "${name}".`);
  return SECRET_PREFIX + name;
}

export const secrets: KeyValueStore = {
  getItem: async (name) => localStorage.getItem(keyOf(name)),
  setItem: async (name, value) => localStorage.setItem(keyOf(name), value),
  removeItem: async (name) => localStorage.removeItem(keyOf(name)),
};
