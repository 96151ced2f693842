/** The letters beyond ASCII that the SMS alphabet has. */
const GSM_LETTERS = 'àäåèéìñòöùüÄÅÇÉÑÖÜ';
const PLAIN: Record<string, string> = { '\u00a0': ' ', '\u202f': ' ', '’': "'", œ: 'oe' };

/** Drops the accents that the SMS alphabet lacks. One such letter would cut a segment from 160 characters to 70. */
export const toGsm = (text: string): string =>
  text.replace(/[^\n -~]/g, (letter) =>
    GSM_LETTERS.includes(letter) ? letter : (PLAIN[letter] ?? letter.normalize('NFD').replace(/\p{Mark}/gu, '')),
  );
