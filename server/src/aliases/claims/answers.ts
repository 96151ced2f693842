import { and, eq, isNotNull } from 'drizzle-orm';
import { notifyAliasOwner } from '../../accounts/alias-removal';
import { resumeAfterClaim, wantPhoneAlias } from '../../accounts/directory-entries';
import { isOwnCode } from '../../accounts/member-codes';
import type { Context } from '../../context';
import type { Database } from '../../database/connect';
import { SEND_TIMEOUT, type Inbound } from '../../gateways/network';
import { aliasClaims, type ClaimRow } from '../../store/tables/aliases';
import type { UnitOfWork } from '../../store/unit-of-work';
import { before } from '../../support/time';
import { changeClaim, dispossess, endClaim, leaveWithHolder, passToClaimant, turnAway, type Parties } from './endings';
import { openClaim } from './opening';
import { withParties } from './parties';
import { PASSES_AFTER } from './terms';

type Report = Inbound<'claimReported'>;

/** The network counts the days from its own date. One that would leave the holder no time at all is not believed. */
function startOf({ openedAt }: Report, now: Date): Date {
  const start = new Date(openedAt ?? now);
  return start < now && start > before(now, PASSES_AFTER) ? start : now;
}

/** The claim that an id stands for when it is first heard, if the bank has a part in it. */
async function recognise(work: UnitOfWork, tx: Database, parties: Parties, report: Report): Promise<ClaimRow | null> {
  const { claim, holder, claimant } = parties;
  const terms = { networkId: report.id, status: 'open', openedAt: startOf(report, work.now) } as const;
  const heldHere = report.heldBy ? isOwnCode(work.settings, report.heldBy) : claim?.direction !== 'outgoing';

  if (!heldHere) {
    if (claim?.status !== 'requested') return null;
    await changeClaim(tx, claim, terms);
    if (claimant) work.woken.add(claimant.userId);
    return { ...claim, ...terms };
  }
  // A notice of its end could also be that of a claim which the bank made, and which gave the holder their number.
  if (report.status !== 'open' && !report.heldBy) return null;

  // The other institution's customer proved the number last.
  await endClaim(work, tx, parties, 'withdrawn');
  await turnAway(work, tx, claimant);
  if (holder && report.status === 'open') notifyAliasOwner(work, holder, 'alias_claimed');
  return openClaim(work, tx, { ...terms, value: report.alias, direction: 'incoming' });
}

async function applyEnd(work: UnitOfWork, tx: Database, parties: Parties, claim: ClaimRow, { status }: Report) {
  if (!claim.endedAt) {
    await (status === 'kept'
      ? leaveWithHolder(work, tx, { ...parties, claim }, status)
      : passToClaimant(work, tx, { ...parties, claim }, 'conceded'));
  } else if (claim.status === 'kept' && status === 'conceded') {
    // The holder's answer reached the network too late.
    await changeClaim(tx, claim, { status: 'lapsed' });
    await dispossess(work, tx, parties.holder);
  }
  await changeClaim(tx, claim, { dueAt: null });
  if (claim.direction === 'incoming') await resumeAfterClaim(tx, claim.value, work.now);
}

/** Reports come repeated and in any order. A claim's first one opens it, and its first final one ends it. */
export async function claimReported(context: Context, report: Report): Promise<void> {
  const { id, alias: value, status, heldBy } = report;
  const inDoubt = await withParties(context, { value }, async (work, tx, parties) => {
    const [known] = await tx.select().from(aliasClaims).where(eq(aliasClaims.networkId, id));
    const claim = known ?? (await recognise(work, tx, parties, report));
    if (claim?.dueAt && status !== 'open') await applyEnd(work, tx, parties, claim, report);
    return !claim && !heldBy && parties.holder;
  });
  if (inDoubt) context.tasks.run('readClaim', context.network.send({ type: 'readClaim', id }, SEND_TIMEOUT));
}

/** The refusal does not say whether the number has come free, and trying to register it does. */
export const claimRefused = (context: Context, { alias: value }: Inbound<'claimRefused'>) =>
  withParties(context, { value }, async (work, tx, { claim, claimant }) => {
    if (claim?.status === 'requested' && claimant) await wantPhoneAlias(tx, claimant, work.now);
  });

/** There is nothing left to answer. */
export const claimUnknown = ({ db }: Context, { id }: Inbound<'claimUnknown'>) =>
  db
    .update(aliasClaims)
    .set({ dueAt: null })
    .where(and(eq(aliasClaims.networkId, id), isNotNull(aliasClaims.endedAt)));
