import { configureStore } from '@reduxjs/toolkit';
import { PERSIST, persistReducer, persistStore, REHYDRATE } from 'redux-persist';
import { createServices } from '../../services/createServices';
import type { Outside } from '../../services/outside';
import { reachabilityChanged, updateRequired } from '../connection/slice';
import { lock, signOut } from '../session/lifecycle';
import { undoUnlock } from '../session/unlock';
import type { Dispatch } from '../store/hooks';
import { reads } from '../store/reads';
import { cacheIn } from './cache';
import { launch } from './launch';
import { reducer } from './reducer';

/** Builds the store and its services, and starts reading what the device remembers. */
export function createStore(outside: Outside) {
  const services = createServices(outside, {
    reachable: (reachable) => void dispatch(reachabilityChanged(reachable)),
    revoked: (problem) => void dispatch(signOut(problem)),
    expired: () => dispatch(lock()),
    outdated: () => void dispatch(updateRequired()),
    unlockRefused: (problem, signer) => dispatch(undoUnlock(problem, signer)),
  });

  const store = configureStore({
    reducer: persistReducer(cacheIn(services.sealed), reducer),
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
