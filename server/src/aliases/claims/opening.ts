import { DAY } from '@kinkeli/core';
import { and, eq, gt } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { notifyAliasOwner, removeAliases } from '../../accounts/alias-removal';
import type { Database } from '../../database/connect';
import { aliasClaims, aliases, type AliasRow, type ClaimRow } from '../../store/tables/aliases';
import type { UnitOfWork } from '../../store/unit-of-work';
import { before } from '../../support/time';
import { changeAlias, changeClaim, turnAway, type Parties } from './endings';

const MOST_CLAIMS = 3;
const COUNTED_FOR = 30 * DAY;

export async function openClaim(
  { now }: UnitOfWork,
  tx: Database,
  terms: Pick<ClaimRow, 'value' | 'direction'> & Partial<ClaimRow>,
): Promise<ClaimRow> {
  const claim: ClaimRow = {
    id: randomUUID(),
    status: terms.direction === 'outgoing' ? 'requested' : 'open',
    networkId: null,
    openedBy: null,
    openedAt: now,
    endedAt: null,
    tries: 0,
    dueAt: now,
    ...terms,
  };
  await tx.insert(aliasClaims).values(claim);
  return claim;
}

/**
 * For a customer who has proved a number that someone else has: with no `holder`, someone at another institution.
 * False if they have made too many claims, and the alias is then refused.
 */
export async function claimNumber(
  work: UnitOfWork,
  tx: Database,
  alias: AliasRow,
  { claim, holder, claimant }: Parties,
): Promise<boolean> {
  const { now } = work;
  const { id, userId, value } = alias;
  if (claim) {
    // Whoever proved the number last has the phone. They take the claim over, and its holder's time runs on.
    await turnAway(work, tx, claimant);
    if (claim.status === 'requested') await changeClaim(tx, claim, { openedAt: now, tries: 0, dueAt: now });
  } else {
    const recent = and(eq(aliasClaims.openedBy, userId), gt(aliasClaims.openedAt, before(now, COUNTED_FOR)));
    if ((await tx.$count(aliasClaims, recent)) >= MOST_CLAIMS) {
      await removeAliases(tx, eq(aliases.id, id), now, 'CLAIM_LIMIT');
      return false;
    }
    await openClaim(work, tx, { value, openedBy: userId, direction: holder ? 'internal' : 'outgoing' });
    if (holder) notifyAliasOwner(work, holder, 'alias_claimed');
  }
  await changeAlias(tx, alias, { status: 'pending', claiming: true, verifiedAt: alias.verifiedAt ?? now });
  work.audit({ userId, action: 'claimNumber', subjectId: id });
  return true;
}
