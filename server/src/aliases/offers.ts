import { MINUTE } from '@kinkeli/core';
import type { Overview } from '@kinkeli/core/api';
import { and, eq, gt, isNotNull, or } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { findOwnAccount } from '../accounts/holders';
import type { Database } from '../database/connect';
import type { Caller, Handlers } from '../http/handlers';
import { aliases, aliasOffers } from '../store/tables/aliases';
import { users } from '../store/tables/identity';
import { isRefused, refuse } from '../support/refusal';
import { after } from '../support/time';
import { addPending } from './adding';
import { withParties } from './claims/parties';
import { settleAliasesSoon } from './directory/sending';
import { applyProof, outcomeOfProof } from './verifying';

const OFFER_LIFETIME = 15 * MINUTE;

/** The code of a first sign-in also proves its number as an alias, for a short while and on that device alone. */
export const offerAsAlias = (tx: Database, deviceId: string, value: string, now: Date) =>
  tx.insert(aliasOffers).values({ deviceId, value, aliasId: randomUUID(), expiresAt: after(now, OFFER_LIFETIME) });

/** An offer lapses early if the bank takes the number off the customer's record. */
async function findOffer(db: Database, { userId, deviceId, registeredAt }: Caller, now: Date) {
  // This spares nearly every overview the query.
  if (after(registeredAt, OFFER_LIFETIME) <= now) return undefined;
  const [found] = await db
    .select({ offer: aliasOffers })
    .from(aliasOffers)
    .innerJoin(users, and(eq(users.id, userId), eq(users.phone, aliasOffers.value)))
    .where(and(eq(aliasOffers.deviceId, deviceId), gt(aliasOffers.expiresAt, now)));
  return found?.offer;
}

export async function openOffer(db: Database, caller: Caller, now: Date): Promise<Overview['aliasOffer']> {
  const offer = await findOffer(db, caller, now);
  if (!offer) return null;
  const { aliasId, value, expiresAt } = offer;
  const proved = and(eq(aliases.userId, caller.userId), eq(aliases.value, value), isNotNull(aliases.verifiedAt));
  const spent = await db.$count(aliases, or(eq(aliases.id, aliasId), proved));
  return spent ? null : { value, expiresAt: expiresAt.toISOString() };
}

export const acceptAliasOffer: Handlers['acceptAliasOffer'] = async (context, { caller, input }, connection) => {
  const { userId, deviceId } = caller;
  const { accountId } = input;
  if (!(await findOwnAccount(context.db, userId, accountId))) return refuse('NOT_FOUND');
  const offer = await findOffer(context.db, caller, context.clock.now());
  if (!offer) return refuse('ALIAS_OFFER_EXPIRED');

  const wanted = { id: offer.aliasId, userId, accountId, type: 'phone', value: offer.value } as const;
  const refused = await withParties(context, wanted, async (work, tx, parties) => {
    if (!(await findOffer(tx, caller, work.now))) return refuse('ALIAS_OFFER_EXPIRED');
    if (await tx.$count(aliases, eq(aliases.id, wanted.id))) return null;
    const alias = await addPending(work, tx, wanted);
    if (isRefused(alias)) return alias;
    work.audit({ userId, deviceId, action: 'acceptAliasOffer', subjectId: alias.id });
    return applyProof(work, tx, alias, parties);
  });
  settleAliasesSoon(context);
  return refused ?? outcomeOfProof(context, wanted, connection);
};
