import { fold, parseDate, type Parsed } from '@kinkeli/core';

const MIDNIGHT = /[ t](0?0:00(:00(\.0+)?)?z?|12:00(:00)? am)$/;

const MONTHS = Array.from({ length: 12 }, (_, month) =>
  ['fr', 'en'].map((locale) => fold(new Date(2000, month, 15).toLocaleString(locale, { month: 'long' }))),
);

/** Zero, which no date has, for a word that starts the name of no month or of two. */
function monthNumber(word: string): number {
  const [number = 0, other] = MONTHS.flatMap((names, index) =>
    names.some((name) => name.startsWith(word)) ? index + 1 : [],
  );
  return other ? 0 : number;
}

/** A date as people type it, or as a spreadsheet saves it: `23/07/1988 00:00`, `23-Jul-1988`, `1er juil. 1988`. */
export const parseSavedDate = (text: string): Parsed<string> =>
  parseDate(
    fold(text)
      .replace(MIDNIGHT, '')
      .replace(/^([a-z]+)\.? (\d\d?),? /, '$2 $1 ')
      .replace(
        /^(\d\d?)(?:er)?[ /-]([a-z]{3,})\.?[ /-]/,
        (_, day: string, month: string) => `${day}/${monthNumber(month)}/`,
      ),
  );
