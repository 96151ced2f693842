import type { Country } from './countries';
import { holdsIban } from './iban';
import { isMobileSomewhere, phonesIn } from './pasted';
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
  // People write a handle with an at sign in front.
  const alias = tidyIdentifier(text).toLowerCase().replace(/^@/, '');
  if (!/^[a-z\d._-]*$/.test(alias)) return invalid('ALIAS_CHARACTERS');
  if (alias.length < 3 || alias.length > 30) return invalid('ALIAS_LENGTH');
  return /[a-z]/.test(alias) ? valid(alias) : invalid('ALIAS_NEEDS_LETTER');
}

const typed = <Type extends string>(type: Type, parsed: Parsed<string>): Parsed<ParsedAlias<Type>> =>
  parsed.ok ? valid({ type, value: parsed.value }) : parsed;

type Contact = ParsedAlias<'phone' | 'email'>;

function readContact(text: string, country?: Country): Parsed<Contact> {
  if (text.includes('@')) return typed('email', parseEmail(text));
  return looksLikePhone(text) ? typed('phone', parsePhone(text, country)) : invalid('CONTACT_INVALID');
}

/** Null if the message holds no phone number. */
function readMessage(text: string, country?: Country): Parsed<Contact> | null {
  const [number, another] = phonesIn(text);
  if (another) return invalid('PHONE_SEVERAL');
  return number ? typed('phone', parsePhone(number, country)) : null;
}

/** A phone number or an e-mail address: where a one-time code can go. */
export function parseContact(text: string, country?: Country): Parsed<Contact> {
  const whole = readContact(text, country);
  return whole.ok ? whole : (readMessage(text, country) ?? whole);
}

/** Text that is itself an alias is read as that. Any other is a message, which may hold one phone number. */
export function parseAlias(text: string, country?: Country): Parsed<ParsedAlias> {
  const alias = tidyIdentifier(text);
  if (alias === '') return invalid('ALIAS_REQUIRED');
  if (isPaymentAddress(alias)) {
    // Case means nothing in hexadecimal. In any other address it may, so it is kept.
    return valid({ type: 'address', value: /^[a-f\d-]+$/i.test(alias) ? alias.toLowerCase() : alias });
  }
  if (alias.includes('@', 1) || looksLikePhone(alias)) return parseContact(text, country);

  const custom = holdsIban(alias) ? invalid('ALIAS_IS_IBAN') : typed('custom', parseCustomAlias(alias));
  if (custom.ok) return custom;
  const holdsMistypedNumber = custom.error === 'ALIAS_CHARACTERS' && /\d( ?\d){6}/.test(alias);
  return readMessage(text, country) ?? (holdsMistypedNumber ? invalid('PHONE_INVALID') : custom);
}

/** The mobile number that a message gives, as it is written there. Any other text is returned as it is. */
export function phoneTakenFrom(text: string): string {
  const alias = parseAlias(text);
  if (isMobileSomewhere(text) || (alias.ok && alias.value.type !== 'phone')) return text;
  const [number, another] = phonesIn(text);
  return number && !another && isMobileSomewhere(number) ? number : text;
}

/** A picked contact is sent as the SHA-256 of this text, in lower-case hexadecimal. */
export const contactHashInput = (phone: string): string => `kinkeli.contact:${phone}`;
