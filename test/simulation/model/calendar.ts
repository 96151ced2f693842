// Days are written `YYYY-MM-DD`, and times are in milliseconds.

export const MINUTE = 60_000;
export const DAY = 24 * 60 * MINUTE;

const isAheadOfUtc = (country: string) => country === 'BJ' || country === 'NE';
const written = (time: number) => new Date(time).toISOString().slice(0, 10);

export const dayAt = (time: number, country: string) => written(time + (isAheadOfUtc(country) ? 60 * MINUTE : 0));

export const eightOClock = (day: string, country: string) =>
  Date.parse(`${day}T08:00${isAheadOfUtc(country) ? '+01:00' : 'Z'}`);

export const numberOf = (day: string) => Number(day.slice(8));

/** Walks to the next day of a series. A month that lacks the day first chosen gives its last. */
export function dayAfter(day: string, repeat: string, chosen: number): string | undefined {
  let time = Date.parse(day);
  if (repeat !== 'monthly') return repeat === 'weekly' ? written(time + 7 * DAY) : undefined;
  do time += DAY;
  while (numberOf(written(time)) !== 1);
  while (numberOf(written(time)) < chosen && numberOf(written(time + DAY)) !== 1) time += DAY;
  return written(time);
}
