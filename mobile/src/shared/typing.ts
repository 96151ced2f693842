import { groupDigits } from '@kinkeli/core';

const unspaced = (text: string) => text.replace(/\s/g, '');

/** Groups plain digits as they are typed. Anything else stays as it is, for `parseAmount` to read or refuse. */
export function groupAsTyped(text: string, before: string): string {
  const digits = unspaced(text);
  if (!/^[1-9]\d{0,14}$/.test(digits)) return text;
  // A space that was erased must not come straight back, or the digit before it could never be reached.
  return digits === unspaced(before) && text.length < before.length ? digits : groupDigits(Number(digits));
}

/** Puts in the slashes that a number pad lacks, as digits are added at the end. A year typed first loses its own. */
export function slashAsTyped(text: string, before: string): string {
  if (!text.startsWith(before)) return text;
  return text
    .replace(/^(\d\d)(\d)$/, '$1/$2')
    .replace(/^(\d\d)\/?(\d\d)(\d{1,4})$/, '$1/$2/$3')
    .replace(/^(\d\d)\/(\d\d)-/, '$1$2-');
}
