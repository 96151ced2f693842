import { randomUUID } from 'node:crypto';
import type { Settings } from '../settings';
import type { Revocation } from './tables/identity';
import type { AuditRow, KeyRow } from './tables/ledger';
import type { NotificationRow } from './tables/notifications';
import type { TransferRow } from './tables/transfers';
import type { LoadedTables } from './tracked-tables';

export type LockedUser = ReturnType<LoadedTables['users']['get']>;

type NewNotification = Pick<NotificationRow, 'type' | 'payloadId'> &
  Partial<Pick<NotificationRow, 'event' | 'name' | 'amount' | 'accountId' | 'transferId' | 'read'>>;

/** An operator or one of the bank's systems, and why they act. */
export interface Author {
  actor: string;
  reason?: string;
}

type AuditEvent = Pick<AuditRow, 'action'> & Partial<Omit<AuditRow, 'createdAt'>> & Pick<Author, 'reason'>;

/** The locked rows of one transaction, and everything decided about them. Nothing here touches the database. */
export interface UnitOfWork extends LoadedTables {
  readonly now: Date;
  readonly settings: Settings;
  /** Customers whose waiting reads are to read again after the commit. */
  readonly woken: Set<string>;
  usedKey(userId: string, key: string): KeyRow | undefined;
  /** One side of a payment. */
  transfer(direction: TransferRow['direction'], endToEndId: string): TransferRow | undefined;
  notify(userId: string, notification: NewNotification): void;
  audit(event: AuditEvent): void;
  /** Reports to the operator. `reference` is a transfer's end-to-end id, or a return's message id. */
  contradict(reference: string, recorded: string, claimed: string): void;
  revoke(userId: string, deviceId: string, revoked: Revocation): void;
}

export const createUnitOfWork = (tables: LoadedTables, now: Date, settings: Settings): UnitOfWork => ({
  ...tables,
  now,
  settings,
  woken: new Set(),

  usedKey: (userId, key) => tables.keys.find(userId + key),

  transfer: (direction, endToEndId) => tables.transfers.find(direction + endToEndId),

  notify(
    userId,
    { type, payloadId, event = null, name = null, amount = null, accountId = null, transferId = null, read = false },
  ) {
    const user = this.users.get(userId);
    const { sequence } = this.users.change(user, { sequence: user.sequence + 1, unread: user.unread + (read ? 0 : 1) });
    this.notifications.add({
      userId,
      sequence,
      type,
      event,
      payloadId,
      name,
      amount,
      accountId,
      transferId,
      read,
      createdAt: now,
    });
    this.woken.add(userId);
  },

  audit({ action, userId = null, deviceId = null, subjectId = null, fraudScore = null, actor = null, ...said }) {
    const note = [said.note, said.reason].filter(Boolean).join(': ') || null;
    this.auditEvents.add({ createdAt: now, userId, deviceId, action, subjectId, note, fraudScore, actor });
  },

  contradict(endToEndId, recorded, claimed) {
    this.contradictions.add({
      id: randomUUID(),
      endToEndId,
      recorded,
      claimed,
      createdAt: now,
      resolvedAt: null,
      reason: null,
    });
  },

  revoke(userId, deviceId, revoked) {
    if (this.revokedDevices.find(deviceId)) return;
    this.revokedDevices.add({ id: deviceId, revoked });
    this.audit({ userId, deviceId, action: 'deviceRevoked', note: revoked });
    this.woken.add(userId);
  },
});
