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
import type { UnitOfWork } from '../store/unit-of-work';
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

/** A customer's aliases, or the one with that id, that are neither removed nor left unverified for too long. */
export const currentAliases = (db: Database, now: Date, userId: string, id?: string): Promise<AliasRow[]> =>
  db
    .select()
    .from(aliases)
    .where(
      and(
        eq(aliases.userId, userId),
        id ? eq(aliases.id, id) : undefined,
        ne(aliases.status, 'removed'),
        or(isNotNull(aliases.verifiedAt), gt(aliases.createdAt, before(now, PENDING_ALIAS_LIFETIME))),
      ),
    )
    .orderBy(aliases.createdAt);

export async function isTaken(
  db: Database,
  { userId, value }: Pick<AliasRow, 'userId' | 'value'>,
  now: Date,
): Promise<boolean> {
  const held = and(
    eq(aliases.type, 'custom'),
    ne(aliases.userId, userId),
    gt(aliases.removedAt, before(now, HELD_AFTER_REMOVAL)),
  );
  return (
    (await db.$count(
      aliases,
      and(eq(aliases.value, value), isNotNull(aliases.verifiedAt), or(ne(aliases.status, 'removed'), held)),
    )) > 0
  );
}

export function notifyAliasOwner(
  work: UnitOfWork,
  { id, userId, value }: AliasRow,
  event: 'alias_added' | 'alias_refused' | 'alias_removed' | 'record_incomplete',
): void {
  work.notify(userId, { type: 'security', event, payloadId: id, name: value });
}

export const presentAlias = ({
  id,
  userId,
  accountId,
  type,
  value,
  status,
  verifiedAt,
  createdAt,
}: AliasRow): Alias => ({
  id,
  userId,
  accountId,
  type,
  value,
  status,
  registering: status === 'pending' && verifiedAt !== null,
  createdAt: createdAt.toISOString(),
});
