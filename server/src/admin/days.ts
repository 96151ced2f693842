import { addDays, localDay, parseDate } from '@kinkeli/core';
import { systemClock } from '../gateways/clock';
import { readWith } from '../production/values';

export const DAY_HELP = '2027-01-31, 31/01/2027, today or yesterday';

/** Senegal keeps UTC, where days end last, so that `yesterday` is over in all eight countries. */
export const today = (): string => localDay(systemClock.now(), 'SN');

export function readDay(typed: string): string | undefined {
  const back = ['today', 'yesterday'].indexOf(typed.trim().toLowerCase());
  if (back >= 0) return addDays(today(), -back);
  const date = parseDate(typed);
  return date.ok ? date.value : undefined;
}

export const day = readWith((typed) => {
  const read = readDay(typed);
  if (!read) throw new Error(`must be a day: ${DAY_HELP}`);
  return read;
});
