import { PAGE_SIZE } from '@kinkeli/core';
import { and, eq, ne, not } from 'drizzle-orm';
import type { Routes } from '../http/handlers';
import { customerOf } from '../identity/customers';
import { awaitChange } from '../identity/sessions';
import { notifications } from '../store/tables/notifications';
import { transact } from '../store/transact';
import { inRange, isUnknown, readAccountsVersion, readerOf, readNewest, readOldest, unreadFor } from './reading';
import { noteReceipt } from './receipts';

const isOutcomeOf = (transferId: string) =>
  and(
    eq(notifications.type, 'transfer_out'),
    eq(notifications.payloadId, transferId),
    ne(notifications.event, 'corrected'),
  );

export const notificationRoutes = {
  async listNotifications({ db }, { caller, input: { before = Infinity } }, { version }) {
    const reader = readerOf(caller, version);
    const user = await customerOf(db, caller.userId);
    const [rows, unread] = await Promise.all([
      readNewest(db, reader, 1, Math.min(user.sequence, before - 1)),
      unreadFor(db, reader, user),
    ]);
    return { items: rows.slice(0, PAGE_SIZE), unread, more: rows.length > PAGE_SIZE };
  },

  awaitNotifications(context, { caller, input: { after, wait, watchAccounts } }, { events, version }) {
    const { db } = context;
    const reader = readerOf(caller, version);
    noteReceipt(context, { userId: caller.userId, appVersion: version, sequence: after });
    let firstVersion: number | undefined;
    return awaitChange(context, caller, {
      seconds: wait,
      events,
      async read() {
        const user = await customerOf(db, caller.userId);
        const [items, unread] = await Promise.all([
          readOldest(db, reader, after + 1, user.sequence),
          unreadFor(db, reader, user),
        ]);
        const watched = watchAccounts && items.length === 0 ? await readAccountsVersion(db, user.id) : undefined;
        firstVersion ??= watched?.version;
        return { items, unread, accountsVersion: watched?.version };
      },
      until: ({ items, accountsVersion }) => items.length > 0 || accountsVersion !== firstVersion,
    });
  },

  markNotificationsRead: (context, { caller, input }, { version }) =>
    transact(context, { users: [caller.userId] }, async (work, tx) => {
      const reader = readerOf(caller, version);
      const { rowCount } = await tx
        .update(notifications)
        .set({ read: true })
        .where(
          and(
            inRange,
            not(notifications.read),
            not(isUnknown),
            input.transferId ? isOutcomeOf(input.transferId) : undefined,
          ),
        )
        .execute({ ...reader, ...input });
      const user = work.users.get(caller.userId);
      if (rowCount) {
        work.users.change(user, { unread: user.unread - rowCount });
        // A waiting read would otherwise end with the count from before.
        work.woken.add(user.id);
      }
      return { unread: await unreadFor(tx, reader, user) };
    }),
} satisfies Routes;
