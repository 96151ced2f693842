import { groupDigits, latinDigits } from '@kinkeli/core';

const unspaced = (text: string) => text.replace(/\s/g, '');

/** Groups plain digits as they are typed. Anything else stays as it is, for `parseAmount` to read or refuse. */
export function groupAsTyped(typed: string, before: string): string {
  const text = latinDigits(typed);
  const digits = unspaced(text);
  if (!/^[1-9]\d{0,14}$/.test(digits)) return text;
  // A space that was erased must not come straight back, or the digit before it could never be reached.
  return digits === unspaced(before) && text.length < before.length ? digits : groupDigits(Number(digits));
}

/** Puts in the slashes that a number pad lacks, as digits are added at the end. A year typed first loses its own. */
export function slashAsTyped(typed: string, before: string): string {
  const text = latinDigits(typed);
  if (!text.startsWith(before)) return text;
  return text
    .replace(/^(\d\d)(\d)$/, '$1/$2')
    .replace(/^(\d\d)\/?(\d\d)(\d{1,4})$/, '$1/$2/$3')
    .replace(/^(\d\d)\/(\d\d)-/, '$1$2-');
}

const isSeparator = (character: string) => /[\s/]/.test(character);

/** Where the caret belongs once `typed` is shown as `shaped`: between the same two digits, and before any separator. */
export function carryCaret(typed: string, caret: number, shaped: string): number {
  let following = Array.from(typed.slice(caret)).filter((character) => !isSeparator(character)).length;
  let at = shaped.length;
  while (at > 0 && (isSeparator(shaped.charAt(at - 1)) || following-- > 0)) at--;
  return at;
}

/** Whether an edit put in more than one character. */
export function isPaste(typed: string, before: string): boolean {
  let same = 0;
  while (same < before.length && typed[same] === before[same]) same++;
  return !before.slice(same).endsWith(typed.slice(same + 1));
}
