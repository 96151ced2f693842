import { randomBytes } from 'node:crypto';
import { COUNTRIES } from '@kinkeli/core';

const COUNTRY = `(?:${COUNTRIES.join('|')})`;
const MEMBER = `${COUNTRY}[B-F]\\d{3}`;

export const MEMBER_CODE = new RegExp(`^${MEMBER}$`);
export const END_TO_END_ID = new RegExp(`^E${MEMBER}\\d{14}[a-zA-Z\\d]{14}$`);
export const NETWORK_MESSAGE_ID = /^MPIUMOA[a-zA-Z\d]{28}$/;
/** Stricter than an IBAN of the zone, whose account number may hold letters. */
export const NETWORK_IBAN = new RegExp(`^${COUNTRY}\\d{2}${COUNTRY}\\d{22}$`);

/** The network names a malformed message by its id alone, so a transfer's message id spells out the transfer. */
export const transferMessageId = (endToEndId: string): string => `M${endToEndId.slice(1)}`;

/** It has a letter where a transfer's has its date, so it is never taken for one. */
export const newMessageId = (memberCode: string): string =>
  `M${memberCode}K${randomBytes(14).toString('hex').slice(1)}`;

/** The endToEndId of the transfer that was sent under this message id. Null for any other message. */
export function transferNamedBy(messageId: string): string | null {
  const endToEndId = `E${messageId.slice(1)}`;
  return messageId.startsWith('M') && END_TO_END_ID.test(endToEndId) ? endToEndId : null;
}
