import type { Account, Notification, ScheduledPayment, Transfer } from '@kinkeli/core/api';
import type { Customer } from '../population';
import type { Stage } from '../stage';

/** All that the API shows one customer once the simulation is over. */
export interface Shown {
  accounts: Account[];
  /** With the scheduled tries that never left, which History leaves out, and when each was given up. */
  history: (Transfer & { givenUpAt?: string })[];
  schedules: ScheduledPayment[];
  /** Oldest first. */
  notifications: Notification[];
}

export async function readShown({ call, userId }: Customer, { store: { pool } }: Stage): Promise<Shown> {
  const { items: accounts } = await call('listAccounts', {});
  const history: Shown['history'] = [];
  for (const { id } of accounts) {
    for (let input = {}; input;) {
      const { items, nextCursor } = await call('listTransfers', { id, input });
      history.push(...items);
      input = nextCursor && { cursor: nextCursor };
    }
  }
  const unlisted = await pool.query('select id, released_at from transfers where superseded and user_id = $1', [
    userId,
  ]);
  for (const { id, released_at } of unlisted.rows)
    history.push({ ...(await call('getTransfer', { id, input: {} })).transfer, givenUpAt: released_at.toISOString() });
  const notifications: Notification[] = [];
  for (let input = {}; input;) {
    const { items, more } = await call('listNotifications', { input });
    notifications.push(...items);
    input = more && { before: items.at(-1).sequence };
  }
  const { items: schedules } = await call('listSchedules', {});
  return { accounts, history, schedules, notifications: notifications.reverse() };
}
