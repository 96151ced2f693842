import { formatPhone, isPaymentAddress, maskIban, parseIban } from '@kinkeli/core';

export const firstName = (name: string): string => name.split(' ')[0] ?? name;

export const outerNames = (name: string): string[] =>
  name.split(' ').filter((_, index, words) => index === 0 || index === words.length - 1);

export const initials = (name: string): string =>
  outerNames(name)
    .map(([letter]) => letter)
    .join('')
    .toUpperCase();

/** For a sentence, where a line must not end inside the number. A name is left as it is. */
export const unbrokenPhone = (value: string): string => formatPhone(value).replace(/(\d) (?=\d)/g, '$1\u00a0');

/** An alias as people write it, or an IBAN or a payment address with its middle hidden. */
export const shortIdentifier = (value: string): string =>
  parseIban(value).ok || isPaymentAddress(value) ? maskIban(value) : formatPhone(value);

/** As much of that as tells two payees apart under an avatar. */
export const briefIdentifier = (value: string): string =>
  shortIdentifier(value)
    .replace(/^\S{4} /, '')
    .replace(/@.*/, '@…')
    .replace(/^(.{7}).{2,}(.{7})$/, '$1…$2');

/** Breaks a name at the space nearest its middle, if it is longer than a line. */
export function inTwoLines(name: string, lineLength: number): string[] {
  const fromMiddle = (index: number) => Math.abs(index - name.length / 2);
  const spaces = Array.from(name.matchAll(/ /g), ({ index }) => index);
  const [cut] = spaces.sort((one, other) => fromMiddle(one) - fromMiddle(other));
  return name.length <= lineLength || cut === undefined ? [name] : [name.slice(0, cut), name.slice(cut + 1)];
}
