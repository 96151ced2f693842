import {
  DAY,
  fold,
  holdsIban,
  MINUTE,
  parseCustomAlias,
  parseEmail,
  parsePhone,
  type Country,
  type Parsed,
} from '@kinkeli/core';
import type { Alias } from '@kinkeli/core/api';
import { and, eq, gt, isNotNull, ne, or } from 'drizzle-orm';
import type { Database } from '../database/connect';
import { aliases, type AliasRow } from '../store/tables/aliases';
import { before } from '../support/time';

export const PENDING_ALIAS_LIFETIME = 30 * MINUTE;
export const MOST_ALIASES = 10;
/** Payments meant for the last owner of a custom alias must not reach a new one. */
const HELD_AFTER_REMOVAL = 90 * DAY;

const RESERVED_WORDS = new Set(
  `admin administrateur aide ajuda apoio assistance banco bank banque bceao contact fraude help info officiel official
   pispi securite security seguranca service serviceclient suporte support uemoa umoa`.split(/\s+/),
);

const lettersOf = (text: string): string => fold(text).replace(/[^a-z]/g, '');

/** Whether a custom alias could pass for the bank, its support or an account number. */
export function isReserved(alias: string, bankName: string): boolean {
  const letters = lettersOf(alias);
  const words = alias.split(/[^a-z]+/).filter(Boolean);
  const isBrand = (brand: string) => words.includes(brand) || (brand.length > 5 && letters.includes(brand));
  return (
    RESERVED_WORDS.has(letters) ||
    words.every((word) => RESERVED_WORDS.has(word)) ||
    ['kinkeli', lettersOf(bankName)].some(isBrand) ||
    holdsIban(alias)
  );
}

export const ALIAS_READERS: Record<Alias['type'], (text: string, country: Country) => Parsed<string>> = {
  phone: parsePhone,
  email: parseEmail,
  custom: parseCustomAlias,
};

/** Whether another customer has an e-mail or custom alias. A phone number is never taken, since it can be claimed. */
export async function isTaken(
  db: Database,
  { userId, type, value }: Pick<AliasRow, 'userId' | 'type' | 'value'>,
  now: Date,
): Promise<boolean> {
  if (type === 'phone') return false;
  const held = type === 'custom' ? gt(aliases.removedAt, before(now, HELD_AFTER_REMOVAL)) : undefined;
  const provedByAnother = and(eq(aliases.value, value), ne(aliases.userId, userId), isNotNull(aliases.verifiedAt));
  return (await db.$count(aliases, and(provedByAnother, or(ne(aliases.status, 'removed'), held)))) > 0;
}
