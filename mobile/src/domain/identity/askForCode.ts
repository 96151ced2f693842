import type { Challenge, Input } from '@kinkeli/core/api';
import { languageOf } from '../../shared/i18n/createI18n';
import { isRefusal } from '../../shared/problem';
import type { Thunk } from '../store/state';

/** Stands for a code that was sent earlier. It may still be good, and another can be asked for at once. */
export const earlierChallenge = (sentTo: string): Challenge => ({ id: '', sentTo, resendAfter: 0 });

export const askForSignInCode =
  (contact: string): Thunk<Promise<Challenge>> =>
  async (_, __, { api, i18n, awaitedCode }) => {
    const earlier = await awaitedCode.read();
    // Before the call, since the code may arrive although the reply does not.
    await awaitedCode.remember({ sentTo: contact });
    try {
      return await api.identity.sendCode(contact, languageOf(i18n));
    } catch (error) {
      if (isRefusal(error) && earlier?.sentTo !== contact) await awaitedCode.forget();
      throw error;
    }
  };

/** Null if the reset needs no second code. */
export const askForRecoveryCode =
  (identity: Input<'matchCustomer'>): Thunk<Promise<Challenge | null>> =>
  async (_, __, { api, i18n, awaitedCode }) => {
    const { challenge } = await api.identity.startRecovery({ ...identity, language: languageOf(i18n) });
    if (challenge) await awaitedCode.remember({ sentTo: challenge.sentTo, identity });
    return challenge;
  };
