import type { Signer } from '../../services/signer';
import { hasCode, isRefusal, ProblemError } from '../../shared/problem';
import { inBackground } from '../store/retry';
import type { Thunk } from '../store/state';

/** Asks the server whether the change under this nonce was made, and keeps only the PIN that it has. */
const settle =
  (nonce: string): Thunk<Promise<boolean>> =>
  async (_, __, { api, vault }) => {
    const { done } = await api.identity.findProofOutcome(nonce);
    await vault.endPinChange(nonce, done);
    return done;
  };

/** Takes up a change of PIN that is in doubt, if there is one, and asks until the server answers. */
export const resumePinChange =
  (): Thunk<void> =>
  (dispatch, _, { vault }) => {
    const { pinChange } = vault.read();
    if (pinChange) inBackground(async () => vault.deviceToken() && dispatch(settle(pinChange.nonce)));
  };

export const changePin =
  (pin: string, present: Signer): Thunk =>
  async (dispatch, _, { api, vault }) => {
    const earlier = vault.read().pinChange;
    if (earlier) await dispatch(settle(earlier.nonce));

    const pinKey = vault.pinKey(pin);
    const authorisation = present.authorise({ type: 'changePin', pin, pinKey });
    const { nonce } = authorisation;
    await vault.beginPinChange(nonce, pinKey);
    try {
      await api.identity.changePin({ pin, pinKey, authorisation });
      await vault.endPinChange(nonce, true);
    } catch (error) {
      if (isRefusal(error)) await vault.endPinChange(nonce, false);
      if (isRefusal(error) || hasCode(error, 'DROPPED')) throw error;
      const done = await dispatch(settle(nonce)).catch(() => {
        dispatch(resumePinChange());
        throw new ProblemError({ errorCode: 'PIN_CHANGE_UNKNOWN' });
      });
      if (!done) throw error;
    }
  };
