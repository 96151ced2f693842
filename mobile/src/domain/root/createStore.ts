import { configureStore } from '@reduxjs/toolkit';
import { PERSIST, persistReducer, persistStore, REHYDRATE } from 'redux-persist';
import { createServices } from '../../services/createServices';
import type { Outside } from '../../services/outside';
import { SEALED_ITEMS } from '../../services/sealedStorage';
import { reachabilityChanged, updateRequired } from '../connection/slice';
import { endSession, lock } from '../session/lifecycle';
import { undoUnlock } from '../session/unlock';
import type { Dispatch } from '../store/hooks';
import { reads } from '../store/reads';
import { launch } from './launch';
import { reducer } from './reducer';

/** Raise it when a cached slice changes shape: a cache of another version is discarded. */
const CACHE_VERSION = 1;

/** Builds the store and its services, and starts reading what the device remembers. */
export function createStore(outside: Outside) {
  const services = createServices(outside, {
    reachable: (reachable) => void dispatch(reachabilityChanged(reachable)),
    revoked: (problem) => void dispatch(endSession(problem)),
    expired: () => dispatch(lock()),
    outdated: () => void dispatch(updateRequired()),
    unlockRefused: (problem, signer) => dispatch(undoUnlock(problem, signer)),
  });

  const store = configureStore({
    reducer: persistReducer(
      {
        key: SEALED_ITEMS.cache,
        keyPrefix: '',
        storage: services.sealed,
        whitelist: ['accounts', 'savedLists'],
        version: CACHE_VERSION,
        migrate: async (cache) => (cache?._persist.version === CACHE_VERSION ? cache : undefined),
        timeout: 0,
      },
      reducer,
    ),
    middleware: (defaults) =>
      defaults({
        thunk: { extraArgument: services },
        serializableCheck: { ignoredActions: [PERSIST, REHYDRATE] },
      }).concat(reads.middleware),
    devTools: false,
  });
  const dispatch: Dispatch = store.dispatch;

  void dispatch(launch(() => new Promise((restored) => persistStore(store, null, restored))));
  return { store, services };
}
