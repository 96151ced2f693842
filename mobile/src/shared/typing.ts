import { groupDigits } from '@kinkeli/core';

/** Groups plain digits as they are typed. Anything else stays as it is, for `parseAmount` to read or refuse. */
export function groupAsTyped(text: string): string {
  const digits = text.replace(/\s/g, '');
  return /^[1-9]\d{0,14}$/.test(digits) ? groupDigits(Number(digits)) : text;
}

/** Puts in the slashes that a number pad lacks, each when the digit after it comes. A year typed first loses its own. */
export const slashAsTyped = (text: string): string =>
  text
    .replace(/^(\d\d)(\d)$/, '$1/$2')
    .replace(/^(\d\d)\/?(\d\d)(\d{1,4})$/, '$1/$2/$3')
    .replace(/^(\d\d)\/(\d\d)-/, '$1$2-');
