import { formatPhone, maskIban, parseIban } from '@kinkeli/core';

export const firstName = (name: string): string => name.split(' ')[0] ?? name;

export function initials(name: string): string {
  const letters = name.split(' ').map((word) => Array.from(word)[0] ?? '');
  return (letters.length > 1 ? `${letters[0]}${letters.at(-1)}` : letters.join('')).toUpperCase();
}

/** An alias as people write it, or an IBAN with its middle hidden. */
export const shortIdentifier = (value: string): string => (parseIban(value).ok ? maskIban(value) : formatPhone(value));

/** Breaks a name at the space nearest its middle, if it is longer than a line. */
export function inTwoLines(name: string, lineLength: number): string[] {
  const fromMiddle = (index: number) => Math.abs(index - name.length / 2);
  const spaces = Array.from(name.matchAll(/ /g), ({ index }) => index);
  const [cut] = spaces.sort((one, other) => fromMiddle(one) - fromMiddle(other));
  return name.length <= lineLength || cut === undefined ? [name] : [name.slice(0, cut), name.slice(cut + 1)];
}
