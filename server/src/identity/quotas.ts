import { SECOND } from '@kinkeli/core';
import { and, eq, gt, lte, sql } from 'drizzle-orm';
import type { Context } from '../context';
import type { Database } from '../database/connect';
import { prepared, selectGiven, withoutAwaitingDisk } from '../database/statements';
import type { Settings } from '../settings';
import { quotaUse } from '../store/tables/identity';
import { batched } from '../support/batched';
import { keyedHash } from '../support/crypto';
import { refuseUntil, type Refused } from '../support/refusal';
import { after } from '../support/time';

export type QuotaName = keyof Settings['quotas'];

const lapsed = sql`${quotaUse.expiresAt} <= ${sql.placeholder('now')}`;

interface Use {
  key: string;
  now: Date;
  /** The end of the window, if this use opens one. */
  expiresAt: Date;
}

/** Counts a use in one statement with the others that are waiting, since each payment makes two. */
const counterOf = prepared((db) => {
  const addUses = db
    .insert(quotaUse)
    // Rows are locked in one order, so that two batches do not deadlock.
    .select(sql`${selectGiven(quotaUse)} where ${withoutAwaitingDisk} order by 1`)
    .onConflictDoUpdate({
      target: quotaUse.key,
      set: {
        used: sql`excluded.used + case when ${lapsed} then 0 else ${quotaUse.used} end`,
        // A window that was opened under a longer setting is cut to the present one.
        expiresAt: sql`case when ${lapsed} then excluded.expires_at else least(${quotaUse.expiresAt}, excluded.expires_at) end`,
      },
    })
    .returning()
    .prepare('count_quota_uses');

  return batched(async (uses: Use[]) => {
    const added = new Map<string, typeof quotaUse.$inferSelect>();
    const numbered = uses.map(({ key, expiresAt }) => {
      const use = { key, expiresAt, used: (added.get(key)?.used ?? 0) + 1 };
      added.set(key, use);
      return use;
    });
    const totals = await addUses.execute({ rows: JSON.stringify([...added.values()]), now: uses.at(-1)?.now });
    const earlier = new Map(
      totals.map((row) => [row.key, { ...row, used: row.used - (added.get(row.key)?.used ?? 0) }]),
    );
    return numbered.map((use) => {
      const { used = 0, expiresAt = use.expiresAt } = earlier.get(use.key) ?? {};
      return { used: used + use.used, expiresAt };
    });
  });
});

export const quotaKey = ({ secrets }: Settings, name: string, subject: string): string =>
  keyedHash(secrets, `${name}:${subject}`);

/** Counts one use in a window that starts with the first. `left` is negative if this one is past the quota. */
export async function countUse({ db, clock, settings }: Context, name: QuotaName, subject: string) {
  const { count, seconds } = settings.quotas[name];
  const now = clock.now();
  const use = { key: quotaKey(settings, name, subject), now, expiresAt: after(now, seconds * SECOND) };
  const { used, expiresAt } = await counterOf(db)(use);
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

/** Rows that a batch is counting on are skipped, since waiting for one could deadlock with it. */
export function forgetLapsedQuotas(db: Database, now: Date) {
  const free = db
    .select({ key: quotaUse.key })
    .from(quotaUse)
    .where(lte(quotaUse.expiresAt, now))
    .for('update', { skipLocked: true });
  return db.delete(quotaUse).where(sql`${quotaUse.key} = any(array(${free}))`);
}
