import { and, eq, isNotNull, isNull, ne, sql } from 'drizzle-orm';
import { notifyAliasOwner } from '../../accounts/alias-removal';
import type { Context } from '../../context';
import type { Database } from '../../database/connect';
import { aliasClaims, aliases } from '../../store/tables/aliases';
import { transact } from '../../store/transact';
import type { UnitOfWork } from '../../store/unit-of-work';
import { changeAlias, endClaim, leaveWithHolder, passToClaimant, turnAway, type Parties } from './endings';
import { endTime, stopTime } from './terms';

async function readParties(db: Database, value: string): Promise<Parties> {
  const [proved, [claim]] = await Promise.all([
    db
      .select()
      .from(aliases)
      .where(and(eq(aliases.value, value), isNotNull(aliases.verifiedAt), ne(aliases.status, 'removed'))),
    db
      .select()
      .from(aliasClaims)
      .where(and(eq(aliasClaims.value, value), isNull(aliasClaims.endedAt))),
  ]);
  return { claim, holder: proved.find((one) => !one.claiming), claimant: proved.find((one) => one.claiming) };
}

/** Does what follows from the time that has passed, and from a party having left. */
async function bringUpToDate(work: UnitOfWork, tx: Database, parties: Parties): Promise<void> {
  const { claim, holder, claimant } = parties;
  if (!claim) return;
  const overdue = work.now >= endTime(claim);

  if (claim.direction === 'outgoing') {
    // The number came free, and the directory gave it to the claimant.
    if (holder) return endClaim(work, tx, parties, 'conceded');
    if (claim.status !== 'requested' || !overdue) return;
    await endClaim(work, tx, parties, 'withdrawn');
    return turnAway(work, tx, claimant, 'alias_refused');
  }

  if (claim.direction === 'internal' && !claimant) return leaveWithHolder(work, tx, parties, 'withdrawn');
  if (!holder || overdue) return passToClaimant(work, tx, parties, holder ? 'lapsed' : 'conceded');
  if (holder.suspended || work.now < stopTime(claim)) return;
  await changeAlias(tx, holder, { suspended: true, status: 'pending' });
  notifyAliasOwner(work, holder, 'alias_suspended');
}

/** Decides about an alias under the locks of all who have proved it, and of `userId`. Its claim is up to date by then. */
export async function withParties<Result>(
  context: Context,
  { value, userId, accountId }: { value: string; userId?: string; accountId?: string },
  decide: (work: UnitOfWork, tx: Database, parties: Parties) => Promise<Result>,
): Promise<Result> {
  for (;;) {
    const seen = await readParties(context.db, value);
    const users = [userId, seen.holder?.userId, seen.claimant?.userId];
    const decided = await transact(context, { users, accounts: [accountId] }, async (work, tx) => {
      // Two customers may prove the same alias at once, and neither holds the other's lock.
      await tx.execute(sql`select pg_advisory_xact_lock(hashtextextended(${value}, 0))`);
      const parties = await readParties(tx, value);
      if ([parties.holder, parties.claimant].some((party) => party && !users.includes(party.userId))) return null;
      await bringUpToDate(work, tx, parties);
      return { result: await decide(work, tx, parties.claim ? await readParties(tx, value) : parties) };
    });
    if (decided) return decided.result;
  }
}
