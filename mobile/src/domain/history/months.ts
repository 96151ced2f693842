import { addDays } from '@kinkeli/core';

/** Local days, both included. */
export interface Period {
  from: string;
  to: string;
}

/** The month of a day, up to that day. */
export const monthUntil = (day: string): Period => ({ from: `${day.slice(0, 8)}01`, to: day });

/** The months from that of `first` until today, the latest first. */
export function monthsBetween(first: string, today: string): Period[] {
  const month = monthUntil(today);
  return month.from > first ? [month, ...monthsBetween(first, addDays(month.from, -1))] : [month];
}
