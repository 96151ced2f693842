import { MINUTE } from '@kinkeli/core';
import type { ReportLine } from '../../gateways/messages/reports';
import { overlap, type Report } from '../../notices/reports';
import { groupBy } from '../../support/group-by';
import { isBookedIn, type Item } from './items';

/** How far the network's clock may be from the bank's. */
const CLOCK_SKEW = MINUTE;

/** When the network may have settled it, by the network's clock. */
export const windowOf = ({ startedAt, bookedAt }: Item) => ({
  from: startedAt - CLOCK_SKEW,
  to: bookedAt + CLOCK_SKEW,
});

/**
 * Pairs a report's lines with the items that they may be, each at most once. A transfer and its returns share an
 * end-to-end id, so the likeliest pairs are made first. A pair may still differ in amount or status.
 */
export function matchLines({ period, lines }: Pick<Report, 'period' | 'lines'>, items: Item[]) {
  const inPeriod = items.filter((item) => overlap(windowOf(item), period));
  const candidates = groupBy(inPeriod, ({ endToEndId }) => endToEndId);

  const rules: ((item: Item, line: ReportLine) => boolean)[] = [
    (item, { amount }) => item.amount === amount && isBookedIn(period, item) && item.startedAt >= period.from,
    (item, { amount }) => item.amount === amount && item.status === 'settled',
    (item, { amount }) => item.amount === amount && item.status === 'pending',
    (item, { amount }) => item.amount === amount,
    // A line that repeats another item's amount is a double of that one, sooner than this one misstated.
    (item, line) =>
      isBookedIn(period, item) && !candidates.get(line.endToEndId)?.some(({ amount }) => amount === line.amount),
  ];
  const pairs = new Map<Item, ReportLine>();
  let unmatched = lines;
  for (const fits of rules) {
    unmatched = unmatched.filter((line) => {
      const item = candidates.get(line.endToEndId)?.find((one) => !pairs.has(one) && fits(one, line));
      if (item) pairs.set(item, line);
      return !item;
    });
  }
  return { pairs, unmatched };
}
