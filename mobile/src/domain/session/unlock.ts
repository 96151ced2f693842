import { PIN_TRIES } from '@kinkeli/core';
import { createSigner, randomKey, type Signer } from '../../services/signer';
import { asksForPin, ignore, problemOf, type Problem } from '../../shared/problem';
import type { Thunk } from '../store/state';
import { askBiometrics, setBiometrics } from './biometrics';
import { enter, lock, signOut } from './lifecycle';
import { locked } from './slice';

/** Loads the code that an unlock runs, so that the last digit does not wait for it. */
export const prepareUnlock =
  (): Thunk<void> =>
  (_, __, { session, device }) => {
    session.prepare();
    createSigner(device.crypto, 'pin', randomKey(device.crypto)).authorise({ type: 'unlock' });
  };

/** The request leaves first, so that it travels while Home is drawn. */
const openSession =
  (signer: Signer): Thunk<void> =>
  (_, getState, { session }) => {
    session.unlockWith(signer);
    if (getState().connection.connected) session.openAhead();
  };

export const unlockWithBiometrics =
  (): Thunk =>
  async (dispatch, getState, { vault, i18n }) => {
    const signer = await dispatch(askBiometrics(i18n.t('unlock.prompt')));
    if (!signer || getState().session.status !== 'locked') return;
    dispatch(openSession(signer));
    dispatch(enter(null));
    await vault.clearWrongPins();
  };

export const unlockWithPin =
  (pin: string): Thunk =>
  async (dispatch, getState, { session, vault, device }) => {
    const pinKey = vault.pinKey(pin);
    const signer = createSigner(device.crypto, 'pin', pinKey);
    const letIn = () => dispatch(enter(getState().session.biometrics === 'suspended' ? signer : null));

    if (vault.recognises(pinKey)) {
      dispatch(openSession(signer));
      letIn();
      return vault.clearWrongPins();
    }

    // Counted before anything is shown, so that killing the app wins no try.
    const wrongPins = vault.read().wrongPins + 1;
    await vault.update({ wrongPins });
    let problem: Problem = { errorCode: 'PIN_WRONG', triesLeft: PIN_TRIES - wrongPins };

    // The server has the last word: after a change of PIN whose reply was lost, only it knows the new one.
    if (getState().connection.connected) {
      try {
        await session.renew(signer);
        letIn();
        return vault.acceptPin(pinKey);
      } catch (error) {
        const { triesLeft = 0 } = problemOf(error);
        if (asksForPin(error) && triesLeft < PIN_TRIES - wrongPins) problem = problemOf(error);
      }
    }

    if (getState().session.status === 'signedOut') return;
    if (wrongPins >= PIN_TRIES) return dispatch(signOut({ errorCode: 'PIN_TRIES_EXHAUSTED' }));
    dispatch(locked(problem));
  };

/** A right PIN clears the phone's count of wrong ones wherever it is entered, as it does the server's. */
export const pinSigner =
  (pin: string): Thunk<Promise<Signer>> =>
  async (_, __, { vault, device }) => {
    const pinKey = vault.pinKey(pin);
    if (vault.recognises(pinKey)) await vault.clearWrongPins();
    return createSigner(device.crypto, 'pin', pinKey);
  };

/** Has the server check and count a PIN now, by starting a session with it, before the user is asked for more. */
export const checkPin =
  (pin: string): Thunk<Promise<Signer>> =>
  async (dispatch, _, { session }) => {
    const signer = await dispatch(pinSigner(pin));
    await session.renew(signer);
    return signer;
  };

/** The server refused the key that opened the app, so the phone stops trusting it too. */
export const undoUnlock =
  (problem: Problem, signer: Signer): Thunk<void> =>
  (dispatch, _, { vault }) => {
    dispatch(lock(problem));
    if (problem.errorCode === 'PIN_DELAYED') return;
    (signer.method === 'pin' ? vault.refusePin(signer) : dispatch(setBiometrics('suspended'))).catch(ignore);
  };
