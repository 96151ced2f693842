import { localDay, type Country } from '@kinkeli/core';
import { sql } from 'drizzle-orm';
import type { Database } from '../database/connect';
import { selectGiven } from '../database/statements';
import { alertCounts } from '../store/tables/alerts';
import { topicOf, type News } from './wording';

const ALERTS_A_DAY = 10;
/** Of one kind. It is far above real use, and keeps one customer from using up the SMS that others need for codes. */
const SECURITY_NOTICES_AN_HOUR = 60;

interface Alert {
  user: { id: string; country: Country };
  news: News;
}

/** `summarise`: in place of this one, say that there is more news in the app. */
type Verdict = 'send' | 'summarise' | 'drop';

/** Each hour of the day has its own cap on security notices, so that a flood cannot silence the rest of the day. */
const capOf = (news: News, now: Date): string =>
  news.type === 'security' ? `${topicOf(news)} ${now.getUTCHours()}` : 'alerts';

function verdictOn({ type }: News, place: number): Verdict {
  if (type === 'security') return place <= SECURITY_NOTICES_AN_HOUR ? 'send' : 'drop';
  if (place <= ALERTS_A_DAY) return 'send';
  return place === ALERTS_A_DAY + 1 ? 'summarise' : 'drop';
}

/** Counts alerts against their customers' caps, and gives a verdict on each, in order. */
export async function applyCaps(tx: Database, alerts: Alert[], now: Date): Promise<Verdict[]> {
  const additions = new Map<string, typeof alertCounts.$inferSelect>();
  const numbered = alerts.map(({ user, news }) => {
    const cap = capOf(news, now);
    const addition = additions.get(user.id + cap) ?? {
      userId: user.id,
      cap,
      day: localDay(now, user.country),
      total: 0,
    };
    additions.set(user.id + cap, addition);
    return { news, addition, number: ++addition.total };
  });

  // Rows are locked in one order, so that two processes do not deadlock.
  const counts = await tx
    .insert(alertCounts)
    .select(sql`${selectGiven(alertCounts)} order by 1, 2`)
    .onConflictDoUpdate({
      target: [alertCounts.userId, alertCounts.cap],
      set: {
        day: sql`greatest(${alertCounts.day}, excluded.day)`,
        total: sql`excluded.total + case when ${alertCounts.day} < excluded.day then 0 else ${alertCounts.total} end`,
      },
    })
    .returning()
    .execute({ rows: JSON.stringify([...additions.values()]) });
  const totals = new Map(counts.map(({ userId, cap, total }) => [userId + cap, total]));

  return numbered.map(({ news, addition: { userId, cap, total: added }, number }) => {
    const earlier = (totals.get(userId + cap) ?? added) - added;
    return verdictOn(news, earlier + number);
  });
}
