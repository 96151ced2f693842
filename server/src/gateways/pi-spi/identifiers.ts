import { randomBytes, randomInt } from 'node:crypto';
import { COUNTRIES } from '@kinkeli/core';
import { originOf } from '../messages/membership';

const COUNTRY = `(?:${COUNTRIES.join('|')})`;
const MEMBER = `${COUNTRY}[B-F]\\d{3}`;

export const MEMBER_CODE = new RegExp(`^${MEMBER}$`);
export const END_TO_END_ID = new RegExp(`^E${MEMBER}\\d{14}[a-zA-Z\\d]{14}$`);
export const NETWORK_MESSAGE_ID = /^MPIUMOA[a-zA-Z\d]{28}$/;
/** The network's own or, if it passes a message on as it came, a member's. */
export const MESSAGE_ID = new RegExp(`^M(?:PIUMOA|${MEMBER})[a-zA-Z\\d]{28}$`);
/** Stricter than an IBAN of the zone, whose account number may hold letters. */
export const NETWORK_IBAN = new RegExp(`^${COUNTRY}\\d{2}${COUNTRY}\\d{22}$`);

/**
 * The network may name a refused message by its id alone, so the id spells out what the message was and the
 * endToEndId that it was about. One of these letters follows the member code.
 */
const KIND_LETTERS = {
  transfer: 'P',
  statusQuestion: 'S',
  transferAnswer: 'T',
  accountCheck: 'V',
  accountCheckAnswer: 'W',
  request: 'R',
  requestRefusal: 'X',
  availabilityTest: 'D',
  return: 'B',
  recall: 'C',
  recallRefusal: 'N',
};

type Kind = keyof typeof KIND_LETTERS;

export interface Subject {
  kind: Kind;
  endToEndId: string;
}

/** Under the sender's own endToEndId, it is that id with M for E. One that pays a request has the requester's. */
export const transferMessageId = (endToEndId: string, from = originOf(endToEndId)): string =>
  endToEndId.startsWith(`E${from}`) ? `M${endToEndId.slice(1)}` : messageIdAbout('transfer', from, endToEndId);

/** For a message that is about no endToEndId. Its letter is that of no kind. */
export const newMessageId = (memberCode: string): string =>
  `M${memberCode}K${randomBytes(14).toString('hex').slice(1)}`;

const DIGITS = [...'0123456789'];
const BASE_62 = [...'0123456789ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz'];

/** The values that each place can take. The first is the country, and the last 17 the member's number and the date. */
type Places = readonly (readonly string[])[];
const ORIGIN: Places = [
  // Ids in flight depend on this order.
  ['BF', 'BJ', 'CI', 'GW', 'ML', 'NE', 'SN', 'TG'],
  [...'BCDEF'],
  ...Array.from({ length: 17 }, () => DIGITS),
];
const PACKED: Places = Array.from({ length: 13 }, () => BASE_62);

const toNumber = (symbols: string[], places: Places): bigint =>
  places.reduce((sum, values, at) => sum * BigInt(values.length) + BigInt(values.indexOf(symbols[at] ?? '')), 0n);

function toSymbols(number: bigint, places: Places): string {
  let rest = number;
  let symbols = '';
  for (const values of places.toReversed()) {
    symbols = `${values[Number(rest % BigInt(values.length))]}${symbols}`;
    rest /= BigInt(values.length);
  }
  return symbols;
}

/** All the room that 13 characters leave beside an origin. It keeps apart the ids of a message that is sent again. */
const SERIALS = 50_000;
let serial = randomInt(SERIALS);

/** A new id for a message from the member `from`. The endToEndId may be another member's. */
export function messageIdAbout(kind: Kind, from: string, endToEndId: string): string {
  serial = (serial + 1) % SERIALS;
  const origin = toNumber([endToEndId.slice(1, 3), ...endToEndId.slice(3, 21)], ORIGIN);
  const packed = toSymbols(origin * BigInt(SERIALS) + BigInt(serial), PACKED);
  return `M${from}${KIND_LETTERS[kind]}${packed}${endToEndId.slice(21)}`;
}

const KINDS = new Map(Object.entries(KIND_LETTERS).map(([kind, letter]) => [letter, kind as Kind]));
const LETTERED_ID = new RegExp(`^M${MEMBER}([A-Z])([a-zA-Z\\d]{13})([a-zA-Z\\d]{14})$`);

/** What one of the bank's messages was, from its id. Null if the id does not say. */
export function subjectOf(messageId: string): Subject | null {
  const transfer = `E${messageId.slice(1)}`;
  if (messageId.startsWith('M') && END_TO_END_ID.test(transfer)) return { kind: 'transfer', endToEndId: transfer };

  const [, letter = '', packed = '', tail = ''] = LETTERED_ID.exec(messageId) ?? [];
  const kind = KINDS.get(letter);
  if (!kind) return null;
  return { kind, endToEndId: `E${toSymbols(toNumber([...packed], PACKED) / BigInt(SERIALS), ORIGIN)}${tail}` };
}

const ANONYMOUS_ID = new RegExp(`^M${MEMBER}K[a-f\\d]{27}$`);

export const isOwnMessageAbout = (messageId: string, endToEndId: string): boolean =>
  subjectOf(messageId)?.endToEndId === endToEndId || ANONYMOUS_ID.test(messageId);
