import type { Account, Notification, ScheduledPayment, Transfer } from '@kinkeli/core/api';
import type { Customer } from '../population';

/** All that the API shows one customer once the simulation is over. */
export interface Shown {
  accounts: Account[];
  history: Transfer[];
  schedules: ScheduledPayment[];
  /** Oldest first. */
  notifications: Notification[];
}

export async function readShown({ call }: Customer): Promise<Shown> {
  const { items: accounts } = await call('listAccounts', {});
  const history: Transfer[] = [];
  for (const { id } of accounts) {
    for (let input = {}; input;) {
      const { items, nextCursor } = await call('listTransfers', { id, input });
      history.push(...items);
      input = nextCursor && { cursor: nextCursor };
    }
  }
  const notifications: Notification[] = [];
  for (let input = {}; input;) {
    const { items, more } = await call('listNotifications', { input });
    notifications.push(...items);
    input = more && { before: items.at(-1).sequence };
  }
  const { items: schedules } = await call('listSchedules', {});
  return { accounts, history, schedules, notifications: notifications.reverse() };
}
