import type { Country } from './countries';
import type { ErrorCode } from './errors';
import { invalid, valid, type Parsed } from './result';
import { tidyIdentifier } from './text';

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

export const REPEATS = ['none', 'weekly', 'monthly'] as const;
export type Repeat = (typeof REPEATS)[number];

const RUN_HOUR = 8;
export const SCHEDULE_HORIZON_DAYS = 730;

/** In milliseconds. No country of the zone has summer time. */
export const utcOffset = (country: Country): number => (country === 'BJ' || country === 'NE' ? HOUR : 0);

const dayOf = (time: number): string => new Date(time).toISOString().slice(0, 10);

/** The country's calendar day at that instant, as `YYYY-MM-DD`. */
export const localDay = (instant: string | Date, country: Country): string =>
  dayOf(new Date(instant).getTime() + utcOffset(country));

export const addDays = (day: string, count: number): string => dayOf(Date.parse(day) + count * DAY);

export const startOfLocalDay = (day: string, country: Country): Date => new Date(Date.parse(day) - utcOffset(country));

/** When a payment scheduled for that day runs. */
export const runInstant = (day: string, country: Country): Date =>
  new Date(startOfLocalDay(day, country).getTime() + RUN_HOUR * HOUR);

export const dayOfMonth = (day: string): number => Number(day.slice(8));

/** The run after `date`. A monthly one returns to `anchorDay` after a month that lacks it. */
export function nextRunDate(date: string, repeat: Repeat, anchorDay: number): string | null {
  if (repeat === 'none') return null;
  if (repeat === 'weekly') return addDays(date, 7);
  const year = Number(date.slice(0, 4));
  const nextMonth = Number(date.slice(5, 7));
  return dayOf(Math.min(Date.UTC(year, nextMonth, anchorDay), Date.UTC(year, nextMonth + 1, 0)));
}

export function checkRunDate(date: string, today: string): ErrorCode | null {
  if (date <= today) return 'DATE_TOO_EARLY';
  return date > addDays(today, SCHEDULE_HORIZON_DAYS) ? 'DATE_TOO_LATE' : null;
}

/** A date typed day first (`5/3/1990`, `05.03.1990`, `05031990`) or as `1990-03-05`. */
export function parseDate(text: string): Parsed<string> {
  const parts = tidyIdentifier(text)
    .replace(/^(\d\d)\/?(\d\d)\/?(\d{4})$/, '$1/$2/$3')
    .split(/ ?[/.\u2010-\u2015-] ?| /);
  if (parts.length !== 3 || !parts.every((part) => /^\d{1,4}$/.test(part))) return invalid('DATE_INVALID');

  const [year = '', month = '', day = ''] = parts[0]?.length === 4 ? parts : parts.reverse();
  if (year.length === 2) return invalid('DATE_SHORT_YEAR');
  const date = `${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
  const exists = Number(year) >= 1900 && dayOf(Date.UTC(Number(year), Number(month) - 1, Number(day))) === date;
  return exists ? valid(date) : invalid('DATE_INVALID');
}
