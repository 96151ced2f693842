/** What the directory holds of a name or a city, in UTF-16 units. */
const MAX_LENGTH = 35;

const LONGEST_PARTICLE = 3;

const initialOf = (word: string): string => `${[...word][0]}.`;
const fits = (words: string[]): boolean => words.join(' ').length <= MAX_LENGTH;

/** The start of a text, with no half of a character and no separator at its end. */
export const cutToFit = (text: string): string =>
  fits([text]) ? text : text.slice(0, MAX_LENGTH).replace(/(?<!^)[\p{Surrogate} ,'’-]+$/u, '');

/**
 * A long name keeps its first and last words, whichever is the family name, and the words between them become
 * initials, from the left, until it fits. Particles such as "da" stay. Only as a last resort is the first word cut.
 * The directory holds the result and later messages must repeat it, so this rule can never change.
 */
export function shortName(name: string): string {
  const words = name.split(' ');
  for (const [index, word] of words.entries()) {
    if (fits(words)) break;
    if (index > 0 && index < words.length - 1 && word.length > LONGEST_PARTICLE) words[index] = initialOf(word);
  }
  while (words.length > 2 && !fits(words)) words.splice(-2, 1);
  const [first = '', last] = words;
  return cutToFit(last && !fits(words) ? `${initialOf(first)} ${last}` : words.join(' '));
}
