import { SEALED_ITEMS } from '../../services/sealedStorage';
import { createSigner, mac, randomKey, type Signer } from '../../services/signer';
import { hashOfToken } from '../../services/signOuts';
import { languageOf } from '../../shared/i18n/createI18n';
import { ignore, type Problem } from '../../shared/problem';
import { reads } from '../store/reads';
import { untilAnswered } from '../store/retry';
import type { Thunk } from '../store/state';
import { findSensor } from './biometrics';
import { reportSignOuts } from './signOuts';
import { biometricsChanged, ended, locked, unlocked, wiped } from './slice';

/** It does not wait for the server, which is told when it can be. */
const wipe =
  (): Thunk =>
  async (dispatch, _, { session, vault, sealed, device, offer, signOuts }) => {
    session.dropEverything();
    offer.signer = null;
    const token = vault.deviceToken();
    const removals = [
      token && signOuts.add(hashOfToken(token)),
      vault.wipe(),
      device.documents.clear(),
      ...Object.values(SEALED_ITEMS).map(sealed.removeItem),
    ];
    dispatch(wiped());
    dispatch(reads.util.resetApiState());
    await Promise.allSettled(removals);
    dispatch(reportSignOuts());
  };

export const signOut =
  (problem: Problem | null = null): Thunk =>
  (dispatch, _, { push }) => {
    dispatch(ended(problem));
    push?.unregister().catch(ignore);
    return dispatch(wipe());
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

/** `newPin` tells a PIN that was just chosen from the customer's existing one. */
export const signIn =
  (ticket: string, pin: string, newPin = false): Thunk =>
  async (dispatch, _, { api, device, vault, session, i18n, registration, signOuts }) => {
    // Each try on a ticket is for the same device, which is signed out if the phone never learns that it exists.
    if (registration.attempt?.ticket !== ticket)
      registration.attempt = { ticket, deviceToken: randomKey(device.crypto), secret: randomKey(device.crypto) };
    const { secret, deviceToken: proposed } = registration.attempt;
    await signOuts.add(hashOfToken(proposed));

    const pinKey = mac(secret, pin);
    const position = (await device.location.coarsePosition()) ?? undefined;
    const register = () =>
      api.identity.registerDevice({
        ticket,
        pin,
        newPin,
        pinKey,
        deviceToken: proposed,
        platform: device.platform,
        model: device.model,
        language: languageOf(i18n),
        position,
      });
    // An existing PIN may be wrong, and would be counted at each repeat.
    const { deviceToken, sessionToken } = await (newPin ? untilAnswered(register) : register());

    await Promise.all([dispatch(wipe()), dispatch(findSensor())]);
    await vault.create(deviceToken, secret, pinKey);
    await signOuts.remove(hashOfToken(proposed));
    registration.attempt = null;
    session.startSession(sessionToken);
    dispatch(biometricsChanged('off'));
    dispatch(enter(createSigner(device.crypto, 'pin', pinKey)));
  };
