import type { Notification } from '@kinkeli/core/api';
import { useEffect, useEffectEvent, useState } from 'react';
import type { Api } from '../../services/createServices';
import { ignore } from '../../shared/problem';
import { isPaymentIn } from '../notifications/isPaymentIn';
import { useAppSelector, useServices } from '../store/hooks';
import { untilAnswered } from '../store/retry';

async function readBackTo(api: Api, since: number, before?: number): Promise<Notification[]> {
  const { items, more } = await untilAnswered(() => api.notifications.list(before));
  const last = items.at(-1);
  if (!more || !last || Date.parse(last.createdAt) < since) return items;
  return [...items, ...(await readBackTo(api, since, last.sequence))];
}

/** Every notification made since the screen opened, the latest first. */
function useNewsSinceOpening(): Notification[] {
  const { api } = useServices();
  const { cursor, items } = useAppSelector((state) => state.news);
  const checkedAt = useAppSelector((state) => state.accounts.checkedAt);
  const [opened] = useState(() => ({ at: Date.now(), cursor }));
  const since = opened.at + useAppSelector((state) => state.accounts.clockOffset);

  // The waiting read starts from the app's first overview, so a screen that opened before it has a gap to fill.
  const [missed, setMissed] = useState<Notification[] | null>(cursor === null ? null : []);
  const hasGap = missed === null && cursor !== null;
  const fillGap = useEffectEvent(() => readBackTo(api, since).then(setMissed, ignore));
  useEffect(() => {
    if (hasGap) void fillGap();
  }, [hasGap, checkedAt]);

  // The store keeps only the latest page. Catching up also brings old payments, which a buyer could pass off as theirs.
  const [kept, setKept] = useState<ReadonlyMap<number, Notification>>(new Map());
  const more = [...items, ...(missed ?? [])].filter(
    ({ sequence, createdAt }) =>
      !kept.has(sequence) && sequence > (opened.cursor ?? 0) && Date.parse(createdAt) >= since,
  );
  if (more.length > 0) setKept(new Map([...kept, ...more.map((item) => [item.sequence, item] as const)]));
  return [...kept.values()].sort((one, other) => other.sequence - one.sequence);
}

/** The payments that settled on the account since the screen opened. They are `fresh` until the seller clears them. */
export function useArrivals(accountId: string | undefined) {
  const { device } = useServices();
  const news = useNewsSinceOpening();
  const [clearedUpTo, setClearedUpTo] = useState(0);
  const payments = news.filter((item) => isPaymentIn(item) && item.accountId === accountId);
  const fresh = payments.filter(({ sequence }) => sequence > clearedUpTo);

  const latest = fresh[0]?.sequence;
  useEffect(() => {
    if (latest) device.vibrate('success');
  }, [device, latest]);

  return { fresh, earlier: payments.slice(fresh.length), clear: () => setClearedUpTo(news[0]?.sequence ?? 0) };
}
