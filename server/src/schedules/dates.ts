import { dayOfMonth, nextRunDate, runInstant, type Repeat } from '@kinkeli/core';
import type { ScheduleRow } from '../store/tables/schedules';

/** A run, with all that fixes the dates of those after it. */
export type Run = Pick<ScheduleRow, 'nextRunOn' | 'returnsOn' | 'anchorDay'>;
type Dated = Run & Pick<ScheduleRow, 'repeat' | 'status' | 'country'>;

export function runAfter({ nextRunOn, returnsOn, anchorDay }: Run, repeat: Repeat): Run | null {
  let date: string | null = returnsOn ?? nextRunOn;
  while (date && date <= nextRunOn) date = nextRunDate(date, repeat, anchorDay);
  return date ? { nextRunOn: date, returnsOn: null, anchorDay } : null;
}

/** For a stopped schedule, its first run that is still ahead. Those that fell while it was stopped are not made up. */
export function comingRun({ nextRunOn, returnsOn, anchorDay, repeat, status, country }: Dated, now: Date): Run | null {
  let run: Run | null = status === 'completed' ? null : { nextRunOn, returnsOn, anchorDay };
  while (status !== 'active' && run && runInstant(run.nextRunOn, country) <= now) run = runAfter(run, repeat);
  return run;
}

interface Plan {
  run: Run;
  moved: boolean;
  willRun: boolean;
}

/** What an edit with this date does. The review shows it, and the edit applies it. */
export function planEdit(schedule: Dated, now: Date, date: string, thisTimeOnly = false): Plan {
  const { status, repeat } = schedule;
  const coming = comingRun(schedule, now);
  // Keeping the date keeps the series: a run on 28 February still returns to the 31st.
  if (date === coming?.nextRunOn) return { run: coming, moved: false, willRun: status === 'active' };

  const willRun = status !== 'paused' || !coming;
  const following = coming && runAfter(coming, repeat);
  if (!thisTimeOnly || !coming || !following)
    return { run: { nextRunOn: date, returnsOn: null, anchorDay: dayOfMonth(date) }, moved: true, willRun };

  // After a failure the new date makes up for the failed run, and takes the place of no other.
  const returnsOn = coming.returnsOn ?? (status === 'failed' ? coming : following).nextRunOn;
  return { run: { ...coming, nextRunOn: date, returnsOn }, moved: true, willRun };
}
