import { SECOND } from '@kinkeli/core';
import { and, eq, gte, lt, sql } from 'drizzle-orm';
import type { Context } from '../context';
import { quotaUse } from '../store/tables/identity';
import type { Rank } from '../store/tables/outbox';
import { CeilingReached, wasUnanswered } from './failures';

/** Shares of the ceiling. What alerts leave is kept for codes and security notices. */
const WARNING_SHARE = 0.5;
const ALERT_SHARE = 0.8;

function currentWindow({ clock, settings }: Context) {
  const { count, seconds } = settings.quotas.sms;
  const length = seconds * SECOND;
  const expiresAt = new Date((Math.floor(clock.now().getTime() / length) + 1) * length);
  const limits: Record<Rank, number> = { essential: count, alert: Math.ceil(count * ALERT_SHARE) };
  return { key: `sms:${expiresAt.toISOString()}`, expiresAt, limits };
}

/** Whether a code would be sent now. It counts nothing. */
export async function hasRoomForCode(context: Context): Promise<boolean> {
  const { key, limits } = currentWindow(context);
  return (await context.db.$count(quotaUse, and(eq(quotaUse.key, key), gte(quotaUse.used, limits.essential)))) === 0;
}

/** Only the message that reaches a threshold logs it, whichever process sends it. */
function logThreshold({ log }: Context, sent: number, { essential: ceiling, alert }: Record<Rank, number>): void {
  if (sent === ceiling) log.error({ sent, ceiling }, 'SMS ceiling reached: codes are refused');
  else if (sent === alert) log.warn({ sent, ceiling }, 'SMS ceiling near: alerts are dropped');
  else if (sent === Math.ceil(ceiling * WARNING_SHARE)) log.warn({ sent, ceiling }, 'SMS ceiling half used');
}

/** The one way to the SMS gateway. It rejects with `CeilingReached` if the bank's ceiling leaves no room for this rank. */
export async function sendSms(context: Context, { to, text }: { to: string; text: string }, rank: Rank): Promise<void> {
  const { db, sms } = context;
  const { key, expiresAt, limits } = currentWindow(context);
  const [counted] = await db
    .insert(quotaUse)
    .values({ key, used: 1, expiresAt })
    .onConflictDoUpdate({
      target: quotaUse.key,
      set: { used: sql`${quotaUse.used} + 1` },
      setWhere: lt(quotaUse.used, limits[rank]),
    })
    .returning({ used: quotaUse.used });
  if (!counted) throw new CeilingReached();
  logThreshold(context, counted.used, limits);

  try {
    await sms.send({ to, text });
  } catch (error) {
    // Otherwise retries through an outage would use the ceiling up.
    if (!wasUnanswered(error)) {
      await db
        .update(quotaUse)
        .set({ used: sql`${quotaUse.used} - 1` })
        .where(eq(quotaUse.key, key));
    }
    throw error;
  }
}
