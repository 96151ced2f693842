import type { Language } from '@kinkeli/core';
import { isLanguage, languageOf } from '../../shared/i18n/createI18n';
import { languageTold } from '../accounts/slice';
import type { Thunk } from '../store/state';

/** In plain storage: it is needed before sign-in, and outlasts a sign-out. */
const LANGUAGE = 'kinkeli.language';

export const restoreLanguage =
  (): Thunk =>
  async (_, __, { device, i18n }) => {
    const chosen = await device.storage.getItem(LANGUAGE);
    if (isLanguage(chosen)) await i18n.changeLanguage(chosen);
  };

/** Has the bank write its SMS and e-mail in the app's language. */
export const tellLanguage =
  (): Thunk =>
  async (dispatch, getState, { api, i18n }) => {
    const { user } = getState().accounts;
    const language = languageOf(i18n);
    if (!user || user.language === language) return;
    await api.identity.setLanguage(language);
    dispatch(languageTold(language));
  };

export const chooseLanguage =
  (language: Language): Thunk =>
  async (dispatch, _, { device, i18n }) => {
    await i18n.changeLanguage(language);
    await Promise.allSettled([device.storage.setItem(LANGUAGE, language), dispatch(tellLanguage())]);
  };
