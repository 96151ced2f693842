import type { Alias } from '@kinkeli/core/api';
import { and, eq, gt, isNotNull, isNull, ne, or, sql } from 'drizzle-orm';
import type { Database } from '../database/connect';
import { keyedReader } from '../database/loaders';
import { isAnyOf, prepared } from '../database/statements';
import { aliasClaims, aliases, type AliasRow, type ClaimRow } from '../store/tables/aliases';
import { before } from '../support/time';
import { endTime, stopTime } from './claims/terms';
import { PENDING_ALIAS_LIFETIME } from './rules';

export interface CurrentAlias extends AliasRow {
  claim: ClaimRow | null;
}

const isProved = isNotNull(aliases.verifiedAt);

const readCurrent = prepared((db) =>
  db
    .select({ alias: aliases, claim: aliasClaims })
    .from(aliases)
    // Someone who has not proved a number learns nothing of it.
    .leftJoin(aliasClaims, and(eq(aliasClaims.value, aliases.value), isNull(aliasClaims.endedAt), isProved))
    .where(
      and(
        eq(aliases.userId, sql.placeholder('userId')),
        ne(aliases.status, 'removed'),
        or(isProved, gt(aliases.createdAt, sql.placeholder('since'))),
      ),
    )
    .orderBy(aliases.createdAt)
    .prepare('current_aliases'),
);

/** A customer's aliases, or the one with that id, that are neither removed nor left unverified for too long. */
export async function currentAliases(db: Database, now: Date, userId: string, id?: string): Promise<CurrentAlias[]> {
  const rows = await readCurrent(db).execute({ userId, since: before(now, PENDING_ALIAS_LIFETIME).toISOString() });
  return rows.flatMap(({ alias, claim }) => (!id || alias.id === id ? { ...alias, claim } : []));
}

/** A code adds an alias, or keeps a number that someone has claimed. */
export const awaitsCode = ({ verifiedAt, claim, claiming }: CurrentAlias): boolean =>
  !verifiedAt || (claim !== null && claim.direction !== 'outgoing' && !claiming);

function presentClaim(alias: CurrentAlias): Alias['claim'] {
  const { claim, claiming, suspended } = alias;
  if (!claim) return null;
  const times = { stopsAt: stopTime(claim).toISOString(), endsAt: endTime(claim).toISOString() };
  if (claiming) return { stage: claim.status === 'requested' ? 'requested' : 'made', ...times };
  return awaitsCode(alias) ? { stage: suspended ? 'suspended' : 'received', ...times } : null;
}

export function presentAlias(alias: CurrentAlias): Alias {
  const { id, userId, accountId, type, value, status, verifiedAt, suspended, createdAt } = alias;
  return {
    ...{ id, userId, accountId, type, value, status },
    registering: status === 'pending' && verifiedAt !== null && !suspended,
    claim: presentClaim(alias),
    createdAt: createdAt.toISOString(),
  };
}

export const listAliases = async (db: Database, now: Date, userId: string): Promise<Alias[]> =>
  (await currentAliases(db, now, userId)).map(presentAlias);

const readOwners = keyedReader(
  (db) =>
    db
      .select({
        value: aliases.value,
        all: sql<string[]>`array_agg(${aliases.userId}::text)`,
        present: sql<string | null>`min(${aliases.userId}::text)
          filter (where ${aliases.status} <> 'removed' and not ${aliases.claiming} and not ${aliases.suspended})`,
      })
      .from(aliases)
      .where(and(isAnyOf(aliases.value, 'keys'), isProved))
      .groupBy(aliases.value),
  ({ value }) => value,
);

/** The ids of the customers who once proved a number, and for whom it does not receive. */
export async function formerOwners(db: Database, number: string): Promise<string[]> {
  const owners = await readOwners(db, number);
  return owners?.all.filter((userId) => userId !== owners.present) ?? [];
}
