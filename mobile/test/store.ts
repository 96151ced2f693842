import './phone';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { device } from '../src/device';
import { createStore } from '../src/domain/root/createStore';
import { signIn } from '../src/domain/session/lifecycle';
import { PIN } from './samples';

export const outside = { apiUrl: 'https://api.bank.example', device };

/** Encryption runs on Node's threads, which fake timers do not drive, so its calls are counted and waited for. */
const unfinished = new Set();
for (const name of ['seal', 'open', 'sha256']) {
  const real = device.crypto[name];
  device.crypto[name] = (...given) => {
    const call = real(...given).finally(() => unfinished.delete(call));
    unfinished.add(call);
    return call;
  };
}

/** Moves the clock, and lets everything that can finish by then do so. */
export async function pass(milliseconds = 0) {
  await jest.advanceTimersByTimeAsync(milliseconds);
  do {
    await Promise.allSettled(unfinished);
    await jest.advanceTimersByTimeAsync(0);
    await nextTurn();
  } while (unfinished.size > 0);
}

/** The app without its screens, as after a cold start. */
export async function launchStore() {
  const { store, services } = createStore(outside);
  await pass();
  return { ...store, ...services };
}

export async function signedInStore() {
  const app = await launchStore();
  await app.dispatch(signIn('ticket', PIN));
  return app;
}
