import { SECOND } from '@kinkeli/core';
import { and, eq, gt, sql } from 'drizzle-orm';
import type { Context } from '../context';
import { prepared } from '../database/statements';
import type { Settings } from '../settings';
import { quotaUse } from '../store/tables/identity';
import { keyedHash } from '../support/crypto';
import { refuseUntil, type Refused } from '../support/refusal';
import { after } from '../support/time';

const lapsed = sql`${quotaUse.expiresAt} <= ${sql.placeholder('now')}`;

const countUse = prepared((db) =>
  db
    .insert(quotaUse)
    .values({ key: sql.placeholder('key'), used: 1, expiresAt: sql.placeholder('expiresAt') })
    .onConflictDoUpdate({
      target: quotaUse.key,
      set: {
        used: sql`case when ${lapsed} then 1 else ${quotaUse.used} + 1 end`,
        expiresAt: sql`case when ${lapsed} then excluded.expires_at else ${quotaUse.expiresAt} end`,
      },
    })
    .returning()
    .prepare('count_quota_use'),
);

const keyOf = ({ secrets }: Settings, name: string, subject: string): string =>
  keyedHash(secrets, `${name}:${subject}`);

/** Counts one use in a window that starts with the first, and refuses it if the quota is spent. */
export async function spendQuota(
  { db, clock, settings }: Context,
  name: keyof Settings['quotas'],
  subject: string,
): Promise<Refused | null> {
  const { count, seconds } = settings.quotas[name];
  const now = clock.now();
  const key = keyOf(settings, name, subject);
  const [use] = await countUse(db).execute({ key, now, expiresAt: after(now, seconds * SECOND) });
  return use && use.used > count ? refuseUntil('RATE_LIMITED', use.expiresAt, now) : null;
}

export const refundQuota = ({ db, settings }: Context, name: keyof Settings['quotas'], subject: string) =>
  db
    .update(quotaUse)
    .set({ used: sql`${quotaUse.used} - 1` })
    .where(and(eq(quotaUse.key, keyOf(settings, name, subject)), gt(quotaUse.used, 0)));
