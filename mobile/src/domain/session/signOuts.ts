import { hashOfToken } from '../../services/signOuts';
import { inBackground } from '../store/retry';
import type { Thunk } from '../store/state';

/** Tells the server of each device token that this phone no longer holds, as soon as it can be reached. */
export const reportSignOuts =
  (): Thunk<void> =>
  (_, __, { api, signOuts, vault, registration }) =>
    inBackground(async () => {
      for (const tokenHash of await signOuts.list()) {
        const held = [vault.deviceToken(), registration.attempt?.deviceToken];
        if (held.some((token) => token && hashOfToken(token) === tokenHash)) continue;
        await api.identity.reportSignOut(tokenHash);
        await signOuts.remove(tokenHash);
      }
    });
