import 'intl-pluralrules';
import { LANGUAGES, type Language } from '@kinkeli/core';
import { createInstance, type i18n } from 'i18next';
import { isolated } from '../direction';
import { en } from './en';
import { fr } from './fr';
import { pt } from './pt';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof fr };
  }
}

const FALLBACK: Language = 'fr';

export const LANGUAGE_NAMES: Record<Language, string> = { fr: 'Français', en: 'English', pt: 'Português' };

export const isLanguage = (code: unknown): code is Language => LANGUAGES.some((language) => language === code);

export const languageOf = ({ language }: Pick<i18n, 'language'>): Language =>
  isLanguage(language) ? language : FALLBACK;

export function createI18n(deviceLanguages: string[]): i18n {
  const instance: i18n = createInstance({
    lng: deviceLanguages.find(isLanguage) ?? FALLBACK,
    fallbackLng: FALLBACK,
    // Behind a getter, a language is loaded only when it is read.
    resources: {
      get fr() {
        return { translation: fr };
      },
      get en() {
        return { translation: en };
      },
      get pt() {
        return { translation: pt };
      },
    },
    // React draws strings as text, and the receipt escapes its own, so a value needs only its direction contained.
    interpolation: { escape: isolated },
    initAsync: false,
    // tsc checks every key, so a missing one ends in a value from a newer server. It takes its group's general words.
    parseMissingKeyHandler(key) {
      const general = key.replace(/[^.]*$/, 'unknown');
      return instance.t(instance.exists(general) ? (general as 'common.unknown') : 'common.unknown');
    },
  });
  void instance.init();
  return instance;
}
