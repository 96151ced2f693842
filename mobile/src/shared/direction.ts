// Text takes the direction of its first letter. All three languages run left to right, but a name or a reason may not.

/** Hebrew, Arabic, N'Ko and their neighbours, Arabic's presentation forms, and Adlam. */
const RIGHT_TO_LEFT = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc\u{1e900}-\u{1e95f}]/u;

/** Keeps a line left to right, unless it opens in a right-to-left script, as a name that stands alone does. */
export const anchored = (line: string): string => (line.search(RIGHT_TO_LEFT) > 0 ? `\u200e${line}` : line);

/** Lets a value run its own way inside a sentence, without taking the figures and punctuation beside it along. */
export const isolated = (value: string): string =>
  RIGHT_TO_LEFT.test(value) ? anchored(`\u2068${value}\u2069`) : value;
