import { SEALED_ITEMS } from '../../services/sealedStorage';
import { createSigner, mac, randomKey, type Signer } from '../../services/signer';
import { languageOf } from '../../shared/i18n/createI18n';
import { ignore, type Problem } from '../../shared/problem';
import { reads } from '../store/reads';
import type { Thunk } from '../store/state';
import { findSensor } from './biometrics';
import { biometricsChanged, ended, locked, unlocked, wiped } from './slice';

const wipe =
  (): Thunk =>
  async (dispatch, _, { session, vault, sealed, device, offer }) => {
    session.dropEverything();
    offer.signer = null;
    const removals = [vault.wipe(), device.documents.clear(), ...Object.values(SEALED_ITEMS).map(sealed.removeItem)];
    dispatch(wiped());
    dispatch(reads.util.resetApiState());
    await Promise.allSettled(removals);
  };

export const endSession =
  (problem: Problem | null): Thunk =>
  (dispatch, _, { push }) => {
    dispatch(ended(problem));
    push?.unregister().catch(ignore);
    return dispatch(wipe());
  };

/** The device is wiped whether or not the server hears of it. */
export const signOut =
  (problem: Problem | null = null): Thunk =>
  (dispatch, _, { api }) => {
    api.identity.signOut().catch(ignore);
    return dispatch(endSession(problem));
  };

export const lock =
  (problem: Problem | null = null): Thunk<void> =>
  (dispatch, getState, { session, offer }) => {
    if (getState().session.status !== 'unlocked') return;
    session.lock();
    offer.signer = null;
    dispatch(locked(problem));
  };

/** Lets the user in. Given the signer of a PIN just entered, it first offers biometrics where the phone has them. */
export const enter =
  (offerWith: Signer | null): Thunk<void> =>
  (dispatch, getState, { presence, offer }) => {
    presence.acted();
    offer.signer = getState().session.sensor && offerWith;
    dispatch(unlocked({ offerBiometrics: offer.signer !== null }));
  };

export const signIn =
  (ticket: string, pin: string): Thunk =>
  async (dispatch, _, { api, device, vault, session, i18n }) => {
    const secret = randomKey(device.crypto);
    const pinKey = mac(secret, pin);
    const { deviceToken, sessionToken } = await api.identity.registerDevice({
      ticket,
      pin,
      pinKey,
      platform: device.platform,
      model: device.model,
      language: languageOf(i18n),
      position: (await device.location.coarsePosition()) ?? undefined,
    });

    await Promise.all([dispatch(wipe()), dispatch(findSensor())]);
    await vault.create(deviceToken, secret, pinKey);
    session.startSession(sessionToken);
    dispatch(biometricsChanged('off'));
    dispatch(enter(createSigner(device.crypto, 'pin', pinKey)));
  };
