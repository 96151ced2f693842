import { invalid, valid, type Parsed } from './result';

/** Counted in UTF-16 units, which is what the network's field holds. */
export const REASON_MAX_LENGTH = 140;

const DIRECTION_MARKS = /[\u00ad\u061c\u200b\u200e\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;
const JOINERS = /\u200c|\u200d/g;
const BLANKS = /[\s\u0000-\u001f\u007f-\u009f]+/g;
const SEPARATORS = /[ .()[\]\u2010-\u2015\u2212-]/g;

/** One line of text, with single plain spaces and none of the invisible marks that pasting brings along. */
export const tidy = (text: string): string =>
  text.replace(DIRECTION_MARKS, '').replace(BLANKS, ' ').trim().normalize('NFC');

/** A phone set to Arabic or Persian types digits of its own. Both sets start at a multiple of 16. */
export const latinDigits = (text: string): string =>
  text.replace(/[\u0660-\u0669\u06f0-\u06f9]/g, (digit) => String(digit.charCodeAt(0) % 16));

/** Like `tidy`, for identifiers: these have Latin digits, and no use for the joiners that emoji need. */
export const tidyIdentifier = (text: string): string => tidy(latinDigits(text).replace(JOINERS, ''));

/** A number without the spaces, dots, dashes and brackets that people put between its groups. */
export const compact = (text: string): string => tidyIdentifier(text).replace(SEPARATORS, '').toUpperCase();

const PLAIN_LETTERS: Record<string, string> = { œ: 'oe', æ: 'ae', '’': "'", ʼ: "'" };

/** The form in which names are searched: no case and no accents. */
export const fold = (text: string): string =>
  tidy(text)
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[œæ’ʼ]/g, (letter) => PLAIN_LETTERS[letter] ?? letter);

/** Equal for two spellings of a name that differ only in case, accents, punctuation or word order. */
export const nameKey = (name: string): string =>
  fold(name)
    .replace(/'/g, '')
    .split(/[ .,-]+/)
    .filter(Boolean)
    .sort()
    .join(' ');

export const sameName = (one: string, other: string): boolean => nameKey(one) === nameKey(other);

export const reasonLength = (text: string): number => tidy(text).length;

/** An empty reason is no reason. */
export function parseReason(text: string): Parsed<string | null> {
  return reasonLength(text) > REASON_MAX_LENGTH ? invalid('REASON_TOO_LONG') : valid(tidy(text) || null);
}
