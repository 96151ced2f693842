import type { Transfer } from '@kinkeli/core/api';
import { createTransform, type PersistConfig, type PersistedState } from 'redux-persist';
import type { KeyValueStore } from '../../services/device';
import { SEALED_ITEMS } from '../../services/sealedStorage';
import { transfersWith } from '../accounts/transfers';
import { fromTimeline, type Transfers } from '../accounts/transfersSlice';
import type { State } from '../store/state';

/** Raise it, and add a migration, when a cached slice changes shape after a release. */
const CACHE_VERSION = 2;
const CACHED = ['accounts', 'transfers', 'savedLists'] as const;

type Cache = Partial<Pick<State, (typeof CACHED)[number]>>;

/** Version 1 kept the transfers as a list among the accounts, and lacks the fields that the API has gained since. */
function fromVersion1({ accounts: old, savedLists }: Cache): Cache {
  if (!old) return {};
  const { transfers, user, items, ...accounts } = old as State['accounts'] & { transfers: Transfer[] };
  return {
    accounts: {
      ...accounts,
      aliases: [],
      aliasOffer: null,
      aliasOfferAnswered: false,
      user: user && { ...user, recordIncomplete: false, smsAlerts: true },
      items: items.map((account) => ({ ...account, addressRefused: false, status: 'open' })),
    },
    transfers: fromTimeline(transfers.map((transfer) => ({ ...transfer, originalId: null, correctionId: null }))),
    savedLists: {
      ...savedLists,
      notifications: savedLists?.notifications?.map((notification) => ({ ...notification, transferId: null })),
    },
  };
}

/** A later version's cache is discarded. The server has all that it holds. */
async function migrate(cache: (PersistedState & Cache) | undefined): Promise<PersistedState> {
  if (cache?._persist.version === 1) return { ...cache, ...fromVersion1(cache) };
  return cache?._persist.version === CACHE_VERSION ? cache : undefined;
}

/** Only the timeline is bounded. Whatever else was read lasts until the app closes. */
const timelineOnly = createTransform<Transfers, Transfers>(
  ({ entities, timeline }) => fromTimeline(transfersWith(entities, timeline)),
  null,
  { whitelist: ['transfers'] },
);

/** redux-persist writes back what it has just read, which would encrypt the whole cache again during the launch. */
function withoutEcho(storage: KeyValueStore): KeyValueStore {
  let justRead: string | null = null;
  return {
    ...storage,
    getItem: async (name) => (justRead = await storage.getItem(name)),
    async setItem(name, text) {
      const isEcho = text === justRead;
      justRead = null;
      if (!isEcho) await storage.setItem(name, text);
    },
  };
}

export const cacheIn = (storage: KeyValueStore): PersistConfig<State> => ({
  key: SEALED_ITEMS.cache,
  keyPrefix: '',
  storage: withoutEcho(storage),
  whitelist: [...CACHED],
  transforms: [timelineOnly],
  version: CACHE_VERSION,
  migrate,
  timeout: 0,
});
