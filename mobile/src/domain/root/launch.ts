import { PIN_TRIES } from '@kinkeli/core';
import { ignore } from '../../shared/problem';
import { resumePayments } from '../payments/pay';
import { findSensor } from '../session/biometrics';
import { restoreLanguage } from '../session/language';
import { signOut } from '../session/lifecycle';
import { resumePinChange } from '../session/pinChange';
import { reportSignOuts } from '../session/signOuts';
import { biometricsChanged, ended, locked } from '../session/slice';
import type { Thunk } from '../store/state';

export const launch =
  (restoreCache: () => Promise<void>): Thunk =>
  async (dispatch, _, { vault, device }) => {
    const [stored] = await Promise.allSettled([vault.load(), dispatch(restoreLanguage()), dispatch(findSensor())]);
    await restoreCache();

    // Secure storage may work again at the next launch, so its failure wipes nothing.
    if (stored.status === 'rejected') return void dispatch(ended({ errorCode: 'DEVICE_ERROR' }));
    if (!stored.value) return dispatch(signOut());
    const { wrongPins, biometrics } = stored.value;
    if (wrongPins >= PIN_TRIES) return dispatch(signOut({ errorCode: 'PIN_TRIES_EXHAUSTED' }));

    await dispatch(resumePayments()).catch(ignore);
    device.documents.clear().catch(ignore);
    dispatch(biometricsChanged(biometrics));
    dispatch(locked(null));
    dispatch(resumePinChange());
    dispatch(reportSignOuts());
  };
