import { createSigner, randomKey, type Signer } from '../../services/signer';
import type { BiometricsSetting } from '../../services/vault';
import { ignore, ProblemError } from '../../shared/problem';
import { untilAnswered } from '../store/retry';
import type { Thunk } from '../store/state';
import { biometricsChanged, selectActiveSensor, sensorFound } from './slice';

export const findSensor =
  (): Thunk =>
  async (dispatch, _, { device }) =>
    void dispatch(sensorFound(await device.biometrics.kind().catch(() => null)));

export const setBiometrics =
  (biometrics: BiometricsSetting): Thunk =>
  async (dispatch, _, { device, vault, offer }) => {
    offer.signer = null;
    dispatch(biometricsChanged(biometrics));
    await vault.update({ biometrics });
    if (biometrics !== 'on') await device.biometrics.removeKey();
  };

export const enableBiometrics =
  (pin: Signer): Thunk =>
  async (dispatch, _, { api, device, i18n }) => {
    const key = randomKey(device.crypto);
    const outcome = await device.biometrics.storeKey(key, i18n.t('biometrics.enable'));
    if (outcome === 'cancelled') return;
    if (outcome === 'failed') throw new ProblemError({ errorCode: 'DEVICE_ERROR' });
    await untilAnswered(() => api.identity.enableBiometrics(key, pin));
    await dispatch(setBiometrics('on'));
  };

export const disableBiometrics =
  (): Thunk =>
  async (dispatch, getState, { api }) => {
    // The server's copy is of no use to anyone once the phone's is gone.
    if (getState().session.biometrics !== 'off') untilAnswered(api.identity.disableBiometrics).catch(ignore);
    await dispatch(setBiometrics('off'));
  };

/** Null means that the PIN has to be used. */
export const askBiometrics =
  (prompt: string): Thunk<Promise<Signer | null>> =>
  async (dispatch, getState, { device }) => {
    if (!selectActiveSensor(getState())) return null;
    const release = await device.biometrics.releaseKey(prompt);
    if (release.outcome === 'invalidated') await dispatch(setBiometrics('suspended'));
    return release.outcome === 'released' ? createSigner(device.crypto, 'biometric', release.key) : null;
  };
