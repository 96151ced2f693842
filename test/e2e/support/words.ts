import { createRequire } from 'node:module';
import { LANGUAGES } from '@kinkeli/core';

// The app's workspace is CommonJS.
const load = createRequire(import.meta.url);

const flatten = (words: object, prefix = ''): [string, string][] =>
  Object.entries(words).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flatten(value, `${prefix}${key}.`),
  );

/** The app's texts, by language and dotted key. */
export const WORDS = Object.fromEntries(
  LANGUAGES.map((language) => [
    language,
    Object.fromEntries(flatten(load(`../../../mobile/src/shared/i18n/${language}.ts`)[language])),
  ]),
);
