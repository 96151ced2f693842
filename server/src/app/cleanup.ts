import { CODE_LIFETIME, DAY } from '@kinkeli/core';
import { and, isNull, lte } from 'drizzle-orm';
import { PENDING_ALIAS_LIFETIME } from '../aliases/rules';
import type { Context } from '../context';
import { eraseRevokedKeys } from '../identity/devices';
import { forgetLapsedQuotas } from '../identity/quotas';
import { AVAILABILITY_TEST_LIFETIME } from '../membership/availability';
import { aliases, aliasOffers } from '../store/tables/aliases';
import { codes, signIns } from '../store/tables/identity';
import { availabilityTests } from '../store/tables/membership';
import { notices } from '../store/tables/notices';
import { lookupAnswers, lookups } from '../store/tables/recipients';
import { earlyCallbacks, quotes } from '../store/tables/transfers';
import { before } from '../support/time';

export async function cleanUp({ db, clock }: Context): Promise<void> {
  const now = clock.now();
  await eraseRevokedKeys(db);
  await db.delete(codes).where(lte(codes.createdAt, before(now, CODE_LIFETIME)));
  await db
    .delete(aliases)
    .where(and(isNull(aliases.verifiedAt), lte(aliases.createdAt, before(now, PENDING_ALIAS_LIFETIME))));
  await forgetLapsedQuotas(db, now);
  for (const table of [signIns, aliasOffers, lookupAnswers, notices])
    await db.delete(table).where(lte(table.expiresAt, now));
  await db.delete(availabilityTests).where(lte(availabilityTests.createdAt, before(now, AVAILABILITY_TEST_LIFETIME)));
  // These stay a day longer, so that a customer who comes back to one is told that it expired.
  for (const table of [lookups, quotes]) await db.delete(table).where(lte(table.expiresAt, before(now, DAY)));
  // A status that matches nothing has been listed for the operator for long enough.
  await db.delete(earlyCallbacks).where(lte(earlyCallbacks.createdAt, before(now, 30 * DAY)));
}
