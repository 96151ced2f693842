// Finds IBANs and phone numbers in a pasted message, as they are written there. Their readers then check them.
import { parseDate } from './calendar';
import { COUNTRIES } from './countries';
import { CURRENCY_PATTERN } from './money';
import { parsePhone } from './phone';
import { tidyIdentifier } from './text';

const anyOf = (...patterns: string[]) => new RegExp(`\\b(?:${patterns.join('|')})`, 'gi');
const spaced = (characters: string, count: number | string) => `(?:[ .\\u2010-\\u2015-]?[${characters}]){${count}}`;

const ZONE = `(?:${COUNTRIES.join('|')})`;
const IBAN =
  ZONE +
  spaced('0-9', 2) +
  spaced('A-Z', 1) +
  spaced('A-Z0-9', 1) +
  spaced('0-9', 8) +
  spaced('A-Z0-9', 12) +
  spaced('0-9', 2);
/** Banks print a slash before the key, or between all four parts. */
const RIB = `${ZONE}(?:(?: ?[./\\u2010-\\u2015-] ?| )?\\d){22}`;
const FOREIGN_OR_MISTYPED = `[A-Z]{2}\\d\\d${spaced('A-Z', '0,4')}${spaced('0-9', '16,')}`;
const ACCOUNTS = anyOf(`${IBAN}\\b`, `${RIB}\\b`, FOREIGN_OR_MISTYPED);

/** Anything with the shape of an IBAN or a RIB, valid or not. */
export const ibansIn = (text: string): string[] => tidyIdentifier(text).match(ACCOUNTS) ?? [];

/** Digits beside an IBAN, with no word among them, are more likely a slip in it than a message around it. */
export function hasStrayDigits(text: string): boolean {
  const rest = tidyIdentifier(text).replace(ACCOUNTS, ' ');
  return /\d/.test(rest) && !/(^| )[^\d ]{2,}( |$)/.test(rest);
}

const FIGURE = '[1-9](?:\\d{0,2}(?:[ .,]\\d{3}){1,4}|\\d*)(?:[.,]\\d\\d)?';
const AMOUNTS_AND_TIMES = anyOf(
  `${FIGURE} ?${CURRENCY_PATTERN}(?![a-zà-ÿ])`,
  `(?:xof|f?cfa|montante?|amount|somme|prix|total|valor)[ :]+${FIGURE}\\b`,
  '\\d\\d?[/:]\\d\\d?(?:[/:]\\d{2,4})?\\b',
);
const GROUPED_IN_THOUSANDS = /^(\d\d[ .]\d{3}[ .]\d{3}|\d{3}[ .]\d{3}[ .]000)$/;
const DIGIT_RUNS = /\(?(?:\+ ?)?\d(?:[ .()\u2010-\u2015-]{0,3}\d)*/g;

function isDate(text: string): boolean {
  const date = parseDate(text);
  return date.ok && date.value < '2100';
}

export const isMobileSomewhere = (text: string): boolean => COUNTRIES.some((country) => parsePhone(text, country).ok);

/** Digits that touch a letter belong to a reference or an address, and not to a number. */
const digitRunsIn = (line: string): string[] =>
  tidyIdentifier(line)
    .replace(ACCOUNTS, ';')
    .replace(AMOUNTS_AND_TIMES, ';')
    .replace(/[\w@-]+/g, (word) => (/[a-z@_]/i.test(word) ? ';' : word))
    .replace(/\d+([.-]\d+)+/g, (digits) => (isDate(digits) ? ';' : digits))
    .match(DIGIT_RUNS) ?? [];

const ROUND_FIGURE = '[1-9](?:\\d{0,4}|\\d{0,2}(?:[ .]\\d{3})?[ .]\\d)00';
const FIGURES_BESIDE = [new RegExp(`^${ROUND_FIGURE} `), new RegExp(` ${ROUND_FIGURE}$`), / [1-9]\d{0,4}00$/];

/** An amount with no currency runs into the number beside it. Only a round one is told from a mistyped group. */
function withoutAmount(run: string): string[] {
  const numbers = FIGURES_BESIDE.map((figure) => run.replace(figure, '')).filter(isMobileSomewhere);
  return isMobileSomewhere(run) || numbers.length === 0 ? [run] : numbers;
}

/** Each phone number once. One with a calling code counts even if it is foreign or cut short. */
export function phonesIn(text: string): string[] {
  const numbers = text
    .split('\n')
    .flatMap(digitRunsIn)
    .flatMap((run) => (isMobileSomewhere(run) ? run : run.split(/\. | - | \(/)))
    .flatMap(withoutAmount)
    .map((run) => (run.includes(')') ? run : run.replace('(', '')))
    .filter((run) => /^\(?(\+|002)/.test(run) || isMobileSomewhere(run))
    .filter((run) => !isDate(run) && !GROUPED_IN_THOUSANDS.test(run));

  const byDigits = new Map(numbers.map((run) => [run.replace(/\D/g, ''), run]));
  const isEndOfAnother = (digits: string) =>
    [...byDigits.keys()].some((other) => other.length > digits.length + 1 && other.endsWith(digits));
  return [...byDigits].flatMap(([digits, run]) => (isEndOfAnother(digits) ? [] : run));
}
