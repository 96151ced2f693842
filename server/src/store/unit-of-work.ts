import { randomUUID } from 'node:crypto';
import type { Settings } from '../settings';
import type { AccountRow } from './tables/accounts';
import type { CivilStatus, Revocation, UserRow } from './tables/identity';
import type { AuditRow, EntryRow, KeyRow } from './tables/ledger';
import type { NotificationRow } from './tables/notifications';
import type { BeneficiaryRow } from './tables/recipients';
import type { RequestRow } from './tables/requests';
import type { ScheduleRow } from './tables/schedules';
import type { contradictions, OfferRow, ReturnRow, TransferRow } from './tables/transfers';
import { Sheet } from './tracked-rows';

/** The columns that change under a customer's lock. */
export const CHANGEABLE = {
  users: [
    'wrongPins',
    'pinRetryAt',
    'blockedAt',
    'recovery',
    'limitDay',
    'limitUsed',
    'lastPosition',
    'sequence',
    'unread',
  ],
  accounts: ['balance', 'held', 'version', 'updatedAt'],
  transfers: ['status', 'errorCode', 'endToEndId', 'settledAt', 'limitDay', 'saleKey', 'routing', 'dueAt'],
  offers: ['status', 'requestId', 'dueAt', 'refusedIds'],
  returns: ['status', 'lineId'],
  requests: ['status', 'beingPaid', 'creditId', 'debitId', 'requester', 'attempts', 'refusalReason', 'refusalDueAt'],
  schedules: ['amount', 'fee', 'anchorDay', 'nextRunOn', 'lastRunOn', 'status', 'errorCode', 'lastTransferId', 'dueAt'],
} as const;
type Changeable<Table extends keyof typeof CHANGEABLE> = (typeof CHANGEABLE)[Table][number];

export type Standing = Pick<UserRow, 'id' | 'name' | 'country' | keyof CivilStatus | Changeable<'users'>>;

export interface Loaded {
  users: Standing[];
  accounts: AccountRow[];
  revokedDevices: { id: string; revoked: Revocation | null }[];
  keys: KeyRow[];
  transfers: TransferRow[];
  offers: OfferRow[];
  returns: ReturnRow[];
  requests: RequestRow[];
  schedules: ScheduleRow[];
}

export type Leg = [side: AccountRow | Exclude<EntryRow['book'], 'customer'>, amount: number];
type Notice = Pick<NotificationRow, 'type' | 'payloadId'> &
  Partial<Pick<NotificationRow, 'event' | 'name' | 'amount' | 'accountId'>>;
type AuditEvent = Pick<AuditRow, 'userId' | 'action'> & Partial<Omit<AuditRow, 'createdAt'>>;

const byId = ({ id }: { id: string }) => id;
/** A transfer may have several returns, so their lines go by their own ids. */
const lineKey = ({ id, kind, direction, endToEndId }: TransferRow) => (kind === 'return' ? id : direction + endToEndId);

/** The locked rows of one transaction, and everything decided about them. Nothing here touches the database. */
export class Books {
  readonly users: Sheet<Standing, Changeable<'users'>>;
  readonly accounts: Sheet<AccountRow, Changeable<'accounts'>>;
  readonly revokedDevices: Sheet<Loaded['revokedDevices'][number]>;
  readonly keys: Sheet<KeyRow>;
  readonly transfers: Sheet<TransferRow, Changeable<'transfers'>>;
  readonly offers: Sheet<OfferRow, Changeable<'offers'>>;
  readonly returns: Sheet<ReturnRow, Changeable<'returns'>>;
  readonly requests: Sheet<RequestRow, Changeable<'requests'>>;
  readonly schedules: Sheet<ScheduleRow, Changeable<'schedules'>>;

  readonly entries: EntryRow[] = [];
  readonly notifications: NotificationRow[] = [];
  readonly auditEvents: AuditRow[] = [];
  readonly beneficiaries = new Map<string, BeneficiaryRow>();
  readonly contradictions: (typeof contradictions.$inferInsert)[] = [];
  /** Customers whose waiting reads have something to learn. */
  readonly woken = new Set<string>();

  constructor(
    loaded: Loaded,
    readonly now: Date,
    readonly settings: Settings,
  ) {
    this.users = new Sheet(loaded.users, byId);
    this.accounts = new Sheet(loaded.accounts, byId);
    this.revokedDevices = new Sheet(loaded.revokedDevices, byId);
    this.keys = new Sheet(loaded.keys, ({ userId, key }) => userId + key);
    this.transfers = new Sheet(loaded.transfers, lineKey);
    this.offers = new Sheet(loaded.offers, byId);
    this.returns = new Sheet(loaded.returns, byId);
    this.requests = new Sheet(loaded.requests, byId);
    this.schedules = new Sheet(loaded.schedules, byId);
  }

  usedKey(userId: string, key: string): KeyRow | undefined {
    return this.keys.find(userId + key);
  }

  transfer(direction: TransferRow['direction'], endToEndId: string): TransferRow | undefined {
    return this.transfers.find(direction + endToEndId);
  }

  /** The only way in which money moves. */
  post(movementId: string, ...legs: Leg[]): void {
    if (legs.reduce((sum, [, amount]) => sum + amount, 0) !== 0) throw new Error('A movement does not balance');
    for (const [side, amount] of legs) {
      if (amount === 0) continue;
      if (typeof side === 'string') {
        this.entries.push({ movementId, book: side, accountId: null, amount, createdAt: this.now });
      } else {
        this.entries.push({ movementId, book: 'customer', accountId: side.id, amount, createdAt: this.now });
        this.accounts.change(side, { balance: side.balance + amount, version: side.version + 1, updatedAt: this.now });
      }
    }
  }

  /** A negative amount releases a hold. */
  hold(account: AccountRow, amount: number): void {
    this.accounts.change(account, { held: account.held + amount, version: account.version + 1, updatedAt: this.now });
  }

  notify(
    userId: string,
    { type, payloadId, event = null, name = null, amount = null, accountId = null }: Notice,
  ): void {
    const user = this.users.get(userId);
    const { sequence } = this.users.change(user, { sequence: user.sequence + 1, unread: user.unread + 1 });
    this.notifications.push({
      userId,
      sequence,
      type,
      event,
      payloadId,
      name,
      amount,
      accountId,
      read: false,
      createdAt: this.now,
    });
    this.woken.add(userId);
  }

  audit({ userId, action, deviceId = null, subjectId = null, note = null, fraudScore = null }: AuditEvent): void {
    this.auditEvents.push({ createdAt: this.now, userId, deviceId, action, subjectId, note, fraudScore });
  }

  /** Reports to the operator. `reference` is a transfer's end-to-end id, or a return's message id. */
  contradict(reference: string, recorded: string, claimed: string): void {
    this.contradictions.push({ id: randomUUID(), endToEndId: reference, recorded, claimed, createdAt: this.now });
  }

  revoke(userId: string, deviceId: string, revoked: Revocation): void {
    if (this.revokedDevices.find(deviceId)) return;
    this.revokedDevices.add({ id: deviceId, revoked });
    this.audit({ userId, deviceId, action: 'deviceRevoked', note: revoked });
    this.woken.add(userId);
  }
}
