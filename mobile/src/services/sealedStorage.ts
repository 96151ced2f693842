import type { Device, KeyValueStore } from './device';
import { createQueue } from './queue';
import type { Vault } from './vault';

export const SEALED_ITEMS = { cache: 'kinkeli.cache', payments: 'kinkeli.payments' };

/** Plain storage under the vault's cache key. What does not decrypt reads as absent, and with no key nothing is written. */
export function createSealedStorage({ storage, crypto }: Device, vault: Vault): KeyValueStore {
  const inTurn = createQueue();

  return {
    async getItem(name) {
      const key = vault.cacheKey();
      const sealed = await storage.getItem(name);
      return key && sealed ? crypto.open(key, sealed).catch(() => null) : null;
    },
    async setItem(name, text) {
      const key = vault.cacheKey();
      if (key) await inTurn(async () => storage.setItem(name, await crypto.seal(key, text)));
    },
    removeItem: (name) => inTurn(() => storage.removeItem(name)),
  };
}
