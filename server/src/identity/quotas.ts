import { SECOND } from '@kinkeli/core';
import { and, eq, gt, sql } from 'drizzle-orm';
import type { Context } from '../context';
import { prepared } from '../database/statements';
import type { Settings } from '../settings';
import { quotaUse } from '../store/tables/identity';
import { keyedHash } from '../support/crypto';
import { refuseUntil, type Refused } from '../support/refusal';
import { after } from '../support/time';

export type QuotaName = keyof Settings['quotas'];

const lapsed = sql`${quotaUse.expiresAt} <= ${sql.placeholder('now')}`;

const addUse = prepared((db) =>
  db
    .insert(quotaUse)
    .values({ key: sql.placeholder('key'), used: 1, expiresAt: sql.placeholder('expiresAt') })
    .onConflictDoUpdate({
      target: quotaUse.key,
      set: {
        used: sql`case when ${lapsed} then 1 else ${quotaUse.used} + 1 end`,
        // A window that was opened under a longer setting is cut to the present one.
        expiresAt: sql`case when ${lapsed} then excluded.expires_at else least(${quotaUse.expiresAt}, excluded.expires_at) end`,
      },
    })
    .returning()
    .prepare('count_quota_use'),
);

export const quotaKey = ({ secrets }: Settings, name: string, subject: string): string =>
  keyedHash(secrets, `${name}:${subject}`);

/** Counts one use in a window that starts with the first. `left` is negative if this one is past the quota. */
export async function countUse({ db, clock, settings }: Context, name: QuotaName, subject: string) {
  const { count, seconds } = settings.quotas[name];
  const now = clock.now();
  const first = { key: quotaKey(settings, name, subject), used: 1, expiresAt: after(now, seconds * SECOND) };
  const [{ used, expiresAt } = first] = await addUse(db).execute({ ...first, now });
  const refusal = used > count ? refuseUntil('RATE_LIMITED', expiresAt, now) : null;
  return { left: count - used, renewsAt: expiresAt, refusal };
}

/** Counts one use, and refuses it if the quota is spent. */
export const spendQuota = async (context: Context, name: QuotaName, subject: string): Promise<Refused | null> =>
  (await countUse(context, name, subject)).refusal;

export const refundQuota = ({ db, settings }: Context, name: QuotaName, subject: string) =>
  db
    .update(quotaUse)
    .set({ used: sql`${quotaUse.used} - 1` })
    .where(and(eq(quotaUse.key, quotaKey(settings, name, subject)), gt(quotaUse.used, 0)));
