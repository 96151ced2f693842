import type { Country } from './countries';
import { looksLikePhone, parsePhone } from './phone';
import { invalid, valid, type Parsed } from './result';
import { tidyIdentifier } from './text';

export interface ParsedAlias<Type = 'phone' | 'email' | 'custom' | 'address'> {
  type: Type;
  value: string;
}

/** Shaped like a UUID, but the network's are not all hexadecimal. */
export const isPaymentAddress = (text: string): boolean => /^[a-z\d]{8}(-[a-z\d]{4}){3}-[a-z\d]{12}$/i.test(text);

export function parseEmail(text: string): Parsed<string> {
  const email = tidyIdentifier(text).toLowerCase();
  const wellFormed = email.length <= 254 && /^[\w%+'-]+(\.[\w%+'-]+)*@([a-z\d][a-z\d-]*\.)+[a-z]{2,}$/.test(email);
  return wellFormed ? valid(email) : invalid('EMAIL_INVALID');
}

export function parseCustomAlias(text: string): Parsed<string> {
  const alias = tidyIdentifier(text).toLowerCase();
  if (!/^[a-z\d._-]*$/.test(alias)) return invalid('ALIAS_CHARACTERS');
  if (alias.length < 3 || alias.length > 30) return invalid('ALIAS_LENGTH');
  return /[a-z]/.test(alias) ? valid(alias) : invalid('ALIAS_NEEDS_LETTER');
}

const typed = <Type extends string>(type: Type, parsed: Parsed<string>): Parsed<ParsedAlias<Type>> =>
  parsed.ok ? valid({ type, value: parsed.value }) : parsed;

/** A phone number or an e-mail address: where a one-time code can go. */
export function parseContact(text: string, country?: Country): Parsed<ParsedAlias<'phone' | 'email'>> {
  if (text.includes('@')) return typed('email', parseEmail(text));
  return looksLikePhone(text) ? typed('phone', parsePhone(text, country)) : invalid('CONTACT_INVALID');
}

export function parseAlias(text: string, country?: Country): Parsed<ParsedAlias> {
  const alias = tidyIdentifier(text);
  if (alias === '') return invalid('ALIAS_REQUIRED');
  if (isPaymentAddress(alias)) {
    // Case means nothing in hexadecimal. In any other address it may, so it is kept.
    return valid({ type: 'address', value: /^[a-f\d-]+$/i.test(alias) ? alias.toLowerCase() : alias });
  }
  if (alias.includes('@') || looksLikePhone(alias)) return parseContact(alias, country);
  return typed('custom', parseCustomAlias(alias));
}

/** A picked contact is sent as the SHA-256 of this text, in lower-case hexadecimal. */
export const contactHashInput = (phone: string): string => `kinkeli.contact:${phone}`;
