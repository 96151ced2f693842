import type { Alias } from '@kinkeli/core/api';
import { and, eq } from 'drizzle-orm';
import { notifyAliasOwner, removeAliases } from '../accounts/alias-removal';
import { wantPhoneAlias } from '../accounts/directory-entries';
import type { Context } from '../context';
import type { Database } from '../database/connect';
import type { Connection, Handlers } from '../http/handlers';
import { redeemCode } from '../identity/codes';
import { recoveryRestriction } from '../identity/recovery';
import { aliases, type AliasRow } from '../store/tables/aliases';
import type { UnitOfWork } from '../store/unit-of-work';
import { refuse, type Outcome, type Refused } from '../support/refusal';
import { changeAlias, leaveWithHolder, type Parties } from './claims/endings';
import { claimNumber } from './claims/opening';
import { withParties } from './claims/parties';
import { settleAliasesSoon } from './directory/sending';
import { move } from './moving';
import { awaitsCode, currentAliases, presentAlias } from './reading';
import { isTaken } from './rules';

/** Does what follows from a customer having just proved an alias: it is added, claimed, kept or moved. */
export async function applyProof(
  work: UnitOfWork,
  tx: Database,
  alias: AliasRow,
  parties: Parties,
): Promise<Refused | null> {
  const { id, userId, type } = alias;
  const { claim, holder, claimant } = parties;
  // Also after a PIN reset: keeping a number changes nothing, and its deadline does not wait.
  if (claim && holder?.userId === userId) await leaveWithHolder(work, tx, parties, 'kept');
  if (alias.verifiedAt) return null;
  const restricted = recoveryRestriction(work.users.get(userId), work.now);
  if (restricted) return restricted;

  const own = [holder, claimant].find((party) => party?.userId === userId);
  if (own) {
    const refused = await move(work, tx, own, alias.accountId);
    await removeAliases(tx, eq(aliases.id, id), work.now, refused?.body.errorCode);
  } else if (type === 'phone' && (holder || claim)) await claimNumber(work, tx, alias, parties);
  else if (type === 'phone') {
    await changeAlias(tx, alias, { verifiedAt: work.now });
    await wantPhoneAlias(tx, alias, work.now);
  } else if (await isTaken(tx, alias, work.now)) await removeAliases(tx, eq(aliases.id, id), work.now, 'ALIAS_TAKEN');
  else {
    await changeAlias(tx, alias, { verifiedAt: work.now, status: 'active' });
    notifyAliasOwner(work, alias, 'alias_added');
  }
  return null;
}

/** What became of a proved alias, waiting a while for the network. A repeated call is told the same. */
export async function outcomeOfProof(
  { db, clock, signals, settings }: Context,
  { id, userId }: Pick<AliasRow, 'id' | 'userId'>,
  { events }: Connection,
): Promise<Outcome<Alias>> {
  async function read() {
    const current = await currentAliases(db, clock.now(), userId);
    const [row] = await db
      .select()
      .from(aliases)
      .where(and(eq(aliases.id, id), eq(aliases.userId, userId)));
    // By value, since an alias that its owner adds again gives way to the one that they had.
    const alias = row?.refusal ? undefined : current.find((one) => one.verifiedAt && one.value === row?.value);
    return { alias: alias && presentAlias(alias), refusal: row?.refusal };
  }
  const { alias, refusal } = await signals.watch({
    topic: userId,
    timeout: settings.lookupTimeout,
    caller: events,
    read,
    until: ({ alias }) => !alias?.registering || alias.claim?.stage === 'made',
  });
  return alias ?? refuse(refusal ?? 'NOT_FOUND');
}

export const verifyAlias: Handlers['verifyAlias'] = async (context, { caller: { userId }, id, input }, connection) => {
  const [seen] = await currentAliases(context.db, context.clock.now(), userId, id);
  if (seen && awaitsCode(seen)) {
    const refused =
      (await redeemCode(context, { purpose: 'alias', subject: id }, input.code)) ??
      (await withParties(context, seen, async (work, tx, parties) => {
        const [alias] = await currentAliases(tx, work.now, userId, id);
        return alias ? applyProof(work, tx, alias, parties) : null;
      }));
    if (seen.type === 'phone') settleAliasesSoon(context);
    if (refused) return refused;
  }
  return outcomeOfProof(context, { id, userId }, connection);
};
