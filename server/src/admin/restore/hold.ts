import { countryOf, localDay } from '@kinkeli/core';
import { eq, isNull, sql } from 'drizzle-orm';
import { available } from '../../accounts/present';
import type { Store } from '../../context';
import { openDatabase } from '../../database/connect';
import { stillAwaited } from '../../membership/reports';
import { OperatorError } from '../../production/operator-error';
import { RESTORE_JUMP } from '../../store/restores';
import { accounts } from '../../store/tables/accounts';
import { codes, signIns, users } from '../../store/tables/identity';
import { restores } from '../../store/tables/operations';
import { lookups } from '../../store/tables/recipients';
import { quotes, transfers, type TransferRow } from '../../store/tables/transfers';
import { transact } from '../../store/transact';
import type { Author, UnitOfWork } from '../../store/unit-of-work';
import { release, rowsForTransfer } from '../../transfers/conclude';
import { findRunsInDoubt, recoverRuns, type RunInDoubt } from './lost-runs';

/** False if the database is held already. */
export const holdAfterRestore = (store: Store, author: Author): Promise<boolean> =>
  transact(store, {}, async (work, tx) => {
    const { rowCount } = await tx.insert(restores).values({ heldAt: work.now }).onConflictDoNothing();
    if (!rowCount) return false;
    await tx.update(users).set({ sequence: sql`${users.sequence} + ${RESTORE_JUMP}` });
    await tx.update(accounts).set({ version: sql`${accounts.version} + ${RESTORE_JUMP}` });
    // These were unsent at the backup, so they most likely went out just after it. The network is asked instead.
    await tx.update(transfers).set({ status: 'pending' }).where(eq(transfers.status, 'initiated'));
    // Each of these serves once, and may have served.
    for (const table of [quotes, lookups, codes, signIns]) await tx.delete(table);
    work.audit({ action: 'holdAfterRestore', ...author });
    return true;
  });

/** The reports that have not come since the hold: those of its day, and of the days of the runs in doubt. */
async function missingReports({ pool, settings }: Store, heldAt: Date, runs: RunInDoubt[]): Promise<string[]> {
  const missing = [];
  for (const memberCode of Object.values(settings.memberCodes)) {
    const times = runs.filter((run) => run.memberCode === memberCode).map(({ since }) => since);
    for (const day of new Set([...times, heldAt].map((time) => localDay(time, countryOf(memberCode))))) {
      const awaited = await stillAwaited(openDatabase(pool), { memberCode, day, wantedAt: heldAt });
      if (awaited.includes('report')) missing.push(`${memberCode} ${day}`);
    }
  }
  return missing;
}

/** It was accepted on a balance that lacked the lost debits, and perhaps before a lost block or freeze was repeated. */
function mayStillLeave(work: UnitOfWork, { userId, accountId }: TransferRow): boolean {
  const account = work.accounts.get(accountId);
  return available(account) >= 0 && account.status === 'open' && !work.users.get(userId).blockedAt;
}

export interface Lifted {
  runsBooked: number;
  schedulesPaused: number;
  transfersFailed: number;
}

/** Without the reports nothing tells which runs were made, so their schedules are paused and cannot pay twice. */
export async function liftHold(store: Store, author: Author, withoutReports: boolean): Promise<Lifted> {
  const db = openDatabase(store.pool);
  const [hold] = await db.select().from(restores).where(isNull(restores.liftedAt));
  if (!hold) throw new OperatorError('Nothing is held.');

  const missing = await missingReports(store, hold.heldAt, await findRunsInDoubt(store, hold.heldAt));
  if (missing.length > 0 && !withoutReports)
    throw new OperatorError('These reports have not come since the restore. Run: reconcile DAY --ask', missing);
  const runsBooked = await recoverRuns(store, hold.heldAt, author);
  const toPause = missing.length > 0 ? await findRunsInDoubt(store, hold.heldAt) : [];
  const waiting = await db.select().from(transfers).where(eq(transfers.status, 'initiated'));

  const toLock = [
    ...toPause.map(({ schedule: { id, userId } }) => ({ users: [userId], schedules: [id] })),
    ...waiting.map(rowsForTransfer),
  ];
  return transact(store, toLock, async (work, tx) => {
    for (const { schedule } of toPause) {
      const locked = work.schedules.find(schedule.id);
      if (locked?.status === 'active') work.schedules.change(locked, { status: 'paused', dueAt: null });
    }
    let transfersFailed = 0;
    for (const transfer of work.transfers.all()) {
      if (transfer.status !== 'initiated' || mayStillLeave(work, transfer)) continue;
      release(work, transfer, 'failed', 'TRANSFER_DECLINED');
      transfersFailed += 1;
    }
    await tx.update(restores).set({ liftedAt: work.now }).where(isNull(restores.liftedAt));
    work.audit({ action: 'liftHold', note: missing.length > 0 ? `without ${missing.join(', ')}` : null, ...author });
    return { runsBooked, schedulesPaused: toPause.length, transfersFailed };
  });
}
