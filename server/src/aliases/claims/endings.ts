import { and, eq, isNotNull } from 'drizzle-orm';
import { notifyAliasOwner, removeAliases } from '../../accounts/alias-removal';
import { wantPhoneAlias } from '../../accounts/directory-entries';
import type { Database } from '../../database/connect';
import { directoryEntries as entries } from '../../store/tables/accounts';
import { aliasClaims, aliases, type AliasRow, type ClaimRow } from '../../store/tables/aliases';
import type { UnitOfWork } from '../../store/unit-of-work';

/** This bank's customers who have proved an alias, and the claim that is under way on it. */
export interface Parties {
  holder?: AliasRow;
  claimant?: AliasRow;
  claim?: ClaimRow;
}

export const changeAlias = (tx: Database, { id }: AliasRow, values: Partial<AliasRow>) =>
  tx.update(aliases).set(values).where(eq(aliases.id, id));

export const changeClaim = (tx: Database, { id }: ClaimRow, values: Partial<ClaimRow>) =>
  tx.update(aliasClaims).set(values).where(eq(aliasClaims.id, id));

export async function turnAway(
  work: UnitOfWork,
  tx: Database,
  claimant: AliasRow | undefined,
  event: 'claim_refused' | 'alias_refused' = 'claim_refused',
): Promise<void> {
  if (!claimant) return;
  const refusal = event === 'claim_refused' ? 'ALIAS_TAKEN' : 'ALIAS_REFUSED';
  await removeAliases(tx, eq(aliases.id, claimant.id), work.now, refusal);
  notifyAliasOwner(work, claimant, event);
}

export async function dispossess(work: UnitOfWork, tx: Database, holder: AliasRow | undefined): Promise<void> {
  if (!holder) return;
  await removeAliases(tx, eq(aliases.id, holder.id), work.now);
  notifyAliasOwner(work, holder, 'alias_lost');
}

/** Another institution's claim stays due, until the network has confirmed the bank's answer. */
export async function endClaim(
  work: UnitOfWork,
  tx: Database,
  { claim, holder, claimant }: Parties,
  status: ClaimRow['status'],
): Promise<void> {
  if (!claim) return;
  const dueAt = claim.direction === 'incoming' && status !== 'withdrawn' ? work.now : null;
  await changeClaim(tx, claim, { status, endedAt: work.now, tries: 0, dueAt });
  for (const party of [holder, claimant])
    if (party) work.audit({ userId: party.userId, action: 'claimEnded', subjectId: party.id, note: status });
}

/** The number stays with its holder, here or at another institution. */
export async function leaveWithHolder(
  work: UnitOfWork,
  tx: Database,
  parties: Parties,
  status: 'kept' | 'withdrawn',
): Promise<void> {
  const { holder, claimant } = parties;
  await endClaim(work, tx, parties, status);
  await turnAway(work, tx, claimant);
  if (!holder) return;
  const listed = await tx.$count(entries, and(eq(entries.id, holder.id), isNotNull(entries.holds)));
  await changeAlias(tx, holder, { suspended: false, status: listed ? 'active' : holder.status });
  notifyAliasOwner(work, holder, 'alias_kept');
}

/** The holder loses the number, and it is registered for the claimant, if they are a customer. */
export async function passToClaimant(
  work: UnitOfWork,
  tx: Database,
  parties: Parties,
  status: 'conceded' | 'lapsed',
): Promise<void> {
  const { holder, claimant } = parties;
  await endClaim(work, tx, parties, status);
  await dispossess(work, tx, holder);
  if (!claimant) return;
  await changeAlias(tx, claimant, { claiming: false });
  await wantPhoneAlias(tx, claimant, work.now);
}
