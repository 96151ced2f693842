import { DAY, MINUTE, SECOND } from '@kinkeli/core';
import { queueAlerts } from '../alerts/due';
import { pursueClaims } from '../aliases/claims/sending';
import { updateDirectory } from '../aliases/directory/sending';
import type { Context } from '../context';
import { totalJournal } from '../ledger/totals';
import { testAvailability } from '../membership/availability';
import { askForParticipants } from '../membership/participants';
import { every } from '../membership/periodic';
import { askForReports } from '../membership/reports';
import { sendQueuedMail, sendQueuedSms } from '../messaging/sending';
import { removeOldNotifications } from '../notifications/removal';
import { advanceRecalls } from '../recalls/due';
import { applyEarlyRecalls } from '../recalls/from-network';
import { expireRequests } from '../requests/expiry';
import { sendRefusals } from '../requests/refusals';
import { runSchedules } from '../schedules/runs';
import { awaitAll } from '../support/await-all';
import { applyEarlyCallbacks } from '../transfers/final-status';
import { askAboutIncoming, askAboutTransfers, sendUnclaimed } from '../transfers/sending';
import { warnOfContradictions, warnOfOverdue } from '../transfers/watch';
import { cleanUp } from './cleanup';

/** Any number of processes may run these at once. */
const JOBS: Record<string, (context: Context) => Promise<void>> = {
  sendUnclaimed,
  applyEarlyCallbacks,
  askAboutTransfers,
  askAboutIncoming,
  warnOfOverdue,
  warnOfContradictions,
  runSchedules,
  expireRequests,
  sendRefusals,
  applyEarlyRecalls,
  advanceRecalls,
  pursueClaims,
  updateDirectory,
  testAvailability,
  askForParticipants,
  askForReports,
  totalJournal: every(MINUTE, 'day totals', totalJournal),
  queueAlerts,
  sendQueuedSms,
  sendQueuedMail,
  cleanUp,
  removeOldNotifications: every(DAY, 'old notifications', removeOldNotifications),
};

/** Does all the background work that is due by the clock. */
export async function runDue(context: Context): Promise<void> {
  await awaitAll(Object.values(JOBS).map((job) => job(context)));
}

/** Starts each job every second, unless it is still running. A slow job holds up no other. */
export function startWorker(context: Context): void {
  const busy = new Set<string>();
  const timer = setInterval(() => {
    for (const [name, job] of Object.entries(JOBS)) {
      if (busy.has(name)) continue;
      busy.add(name);
      context.tasks.run(
        name,
        job(context).finally(() => busy.delete(name)),
      );
    }
  }, SECOND);
  context.stopping.addEventListener('abort', () => clearInterval(timer));
}
