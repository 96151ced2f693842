import { DAY, runInstant } from '@kinkeli/core';
import { and, eq, lte, ne } from 'drizzle-orm';
import { memberCodeOf } from '../../accounts/holders';
import type { Store } from '../../context';
import { openDatabase } from '../../database/connect';
import { advance, RUN_MARK_LENGTH, runMark } from '../../schedules/rules';
import { accounts } from '../../store/tables/accounts';
import { schedules, type ScheduleRow } from '../../store/tables/schedules';
import { transact } from '../../store/transact';
import type { Author } from '../../store/unit-of-work';
import { after } from '../../support/time';
import { bookLostDebit, readLines } from './lost-transfers';

export interface RunInDoubt {
  schedule: ScheduleRow;
  memberCode: string;
  since: Date;
}

/** A worker's claim moves `dueAt` on. */
const dueSince = ({ nextRunOn, country, dueAt }: ScheduleRow): Date =>
  new Date(Math.min(runInstant(nextRunOn, country).getTime(), dueAt?.getTime() ?? Infinity));

/** Runs to other institutions that were due before the hold. One inside the bank was lost on both sides, so it runs again. */
export async function findRunsInDoubt({ pool, settings }: Store, heldAt: Date): Promise<RunInDoubt[]> {
  const rows = await openDatabase(pool)
    .select({ schedule: schedules, account: accounts })
    .from(schedules)
    .innerJoin(accounts, eq(accounts.id, schedules.accountId))
    .where(
      and(eq(schedules.status, 'active'), ne(schedules.corridor, 'inBank'), lte(schedules.dueAt, after(heldAt, DAY))),
    );
  return rows
    .map((row) => ({ schedule: row.schedule, memberCode: memberCodeOf(settings, row), since: dueSince(row.schedule) }))
    .filter(({ since }) => since <= heldAt);
}

/** Books the runs that the network's reports list, and moves their schedules on. Returns how many. */
export async function recoverRuns(store: Store, heldAt: Date, author: Author): Promise<number> {
  const runs = await findRunsInDoubt(store, heldAt);
  let booked = 0;
  for (const memberCode of new Set(runs.map((run) => run.memberCode))) {
    const due = runs.filter((run) => run.memberCode === memberCode);
    const from = due.reduce((first, { since }) => Math.min(first, since.getTime()), Infinity);
    const lines = await readLines(store, memberCode, { from, to: heldAt.getTime() });
    const byMark = new Map(lines.map((line) => [line.endToEndId.slice(-RUN_MARK_LENGTH), line]));

    for (const { schedule: seen } of due) {
      const { id, userId, accountId, known, reason } = seen;
      const line = byMark.get(runMark(seen));
      if (!line) continue;
      const toLock = { users: [userId], accounts: [accountId], schedules: [id], endToEndIds: [line.endToEndId] };
      await transact(store, toLock, (work) => {
        const schedule = work.schedules.find(id);
        if (schedule?.status !== 'active' || schedule.nextRunOn !== seen.nextRunOn) return;
        const transfer =
          work.transfer('out', line.endToEndId) ??
          bookLostDebit(work, work.accounts.get(accountId), line, author, {
            method: 'scheduled',
            scheduleId: id,
            reason,
            counterpartyName: known.payee.name,
            counterpartyId: known.shownAs,
            institution: known.payee.institution,
            payeeKey: known.accountKey,
          });
        advance(work, schedule, transfer.id);
        booked += 1;
      });
    }
  }
  return booked;
}
