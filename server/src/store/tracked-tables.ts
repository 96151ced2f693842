import { isNotNull, sql } from 'drizzle-orm';
import { columnsOf } from '../database/columns';
import { insertInto, updateOf } from '../database/statements';
import { saveNotifications } from './save-notifications';
import { accounts } from './tables/accounts';
import { feedBatches, postings } from './tables/bank';
import { DEMANDED_FACTS, devices, users } from './tables/identity';
import { auditEvents, entries, entryBatches, usedKeys } from './tables/ledger';
import { notifications } from './tables/notifications';
import { recalls } from './tables/recalls';
import { beneficiaries } from './tables/recipients';
import { blockedRequesters, requests } from './tables/requests';
import { schedules } from './tables/schedules';
import { contradictions, incomingTransfers, returns, transfers } from './tables/transfers';
import { track } from './track';

const byId = ({ id }: { id: string }) => id;

const isPendingRequest = sql`${requests.status} = 'pending'`;

const USER_STATE = [
  'wrongPins',
  'pinRetryAt',
  'blockedAt',
  'recovery',
  'limitDay',
  'limitUsed',
  'lastPosition',
  'sequence',
  'unread',
] as const;

/** All but the id, which the database gives, in the table's order. */
const ENTRY_FIELDS = [
  'book',
  'movementId',
  'kind',
  'reference',
  'country',
  'amount',
  'createdAt',
  'accountId',
  'sequence',
  'balanceAfter',
  'transferId',
] as const;

/**
 * The tables that a unit of work loads and saves, in that order. Customers and then accounts are locked first, so
 * that no two transactions deadlock, and the later reads see all that the locks' last holders committed.
 * A table must come after those that its foreign keys point at.
 */
export const TRACKED = {
  users: track(users, {
    columns: ['id', 'name', 'country', 'ownLimits', ...DEMANDED_FACTS, ...USER_STATE],
    changeable: USER_STATE,
    keyOf: byId,
    loads: { users: { by: users.id, lock: true } },
  }),
  accounts: track(accounts, {
    changeable: ['balance', 'held', 'lastSequence', 'version', 'updatedAt'],
    keyOf: byId,
    loads: { accounts: { by: accounts.id, lock: true } },
  }),
  revokedDevices: track(devices, {
    columns: ['id', 'revoked'],
    keyOf: byId,
    loads: { devices: { by: devices.id, where: isNotNull(devices.revoked) } },
    saveAdded: updateOf(devices, ['revoked']),
  }),
  keys: track(usedKeys, { keyOf: ({ userId, key }) => userId + key, loads: { keys: { by: usedKeys.key } } }),
  transfers: track(transfers, {
    changeable: [
      'status',
      'errorCode',
      'endToEndId',
      'settledAt',
      'correctionId',
      'story',
      'limitDay',
      'saleKey',
      'superseded',
      'routing',
      'payeeAccount',
      'payeeParticipant',
      'releasedAt',
      'reasonCode',
      'dueAt',
    ],
    // A payment's returns and corrections share its end-to-end id, so they go by their own ids.
    keyOf: ({ id, kind, direction, endToEndId }) => (kind === 'payment' ? direction + endToEndId : id),
    loads: { endToEndIds: { by: transfers.endToEndId }, sales: { by: transfers.saleKey } },
  }),
  incomingTransfers: track(incomingTransfers, {
    changeable: ['status', 'requestId', 'dueAt', 'refusedIds', 'rejectedAt', 'reasonCode'],
    keyOf: byId,
    loads: { incomingTransfers: { by: incomingTransfers.id } },
  }),
  returns: track(returns, {
    changeable: ['status', 'inDoubt', 'transferId'],
    keyOf: byId,
    loads: { returns: { by: returns.id }, returnsOf: { by: returns.endToEndId } },
  }),
  recalls: track(recalls, {
    changeable: ['status', 'refusal', 'exchange', 'lapsedAt', 'refusedAt', 'dueAt'],
    keyOf: byId,
    loads: { recallsOf: { by: recalls.endToEndId } },
  }),
  requests: track(requests, {
    changeable: [
      'status',
      'beingPaid',
      'creditId',
      'debitId',
      'requester',
      'attempts',
      'refusalReason',
      'refusalDueAt',
      'possiblePayments',
    ],
    keyOf: byId,
    loads: {
      requests: { by: requests.id },
      requestsByEndToEndId: { by: requests.endToEndId },
      openRequestsTo: { by: requests.toAccountId, where: isPendingRequest },
      openRequestsSentBy: { by: requests.requesterId, where: isPendingRequest },
      openRequestsReceivedBy: { by: requests.payerUserId, where: isPendingRequest },
    },
  }),
  blockedRequesters: track(blockedRequesters, { keyOf: byId, loads: { blockedBy: { by: blockedRequesters.userId } } }),
  schedules: track(schedules, {
    changeable: [
      'amount',
      'fee',
      'anchorDay',
      'nextRunOn',
      'returnsOn',
      'lastRunOn',
      'delay',
      'deviceId',
      'suspect',
      'status',
      'errorCode',
      'lastTransferId',
      'dueAt',
    ],
    keyOf: byId,
    loads: { schedules: { by: schedules.id } },
  }),
  entries: track(entries, {
    columns: ENTRY_FIELDS,
    saveAdded: {
      name: 'insert_entries',
      columns: columnsOf(entries, ENTRY_FIELDS),
      query: (db, given) =>
        db
          .insert(entries)
          .select(sql`select (select nextval(${entryBatches.seqName})), row_number() over (), * from ${given}`)
          .returning({ batch: entries.batch }),
      followUp: (db, written) => db.insert(feedBatches).values({ batch: sql`(select batch from ${written} limit 1)` }),
    },
  }),
  postings: track(postings, { keyOf: byId, loads: { postings: { by: postings.id } } }),
  notifications: track(notifications, { saveAdded: saveNotifications }),
  auditEvents: track(auditEvents),
  contradictions: track(contradictions, {
    saveAdded: insertInto(contradictions, (insert) => insert.onConflictDoNothing()),
  }),
  beneficiaries: track(beneficiaries, {
    changeable: ['known'],
    keyOf: ({ userId, aliasOrIban }) => userId + aliasOrIban,
    saveAdded: insertInto(beneficiaries, (insert) =>
      insert.onConflictDoUpdate({
        target: [beneficiaries.userId, beneficiaries.aliasOrIban],
        set: { known: sql`excluded.known`, lastUsedAt: sql`excluded.last_used_at` },
      }),
    ),
  }),
};

type Tracked = typeof TRACKED;
type LoadName = Tracked[keyof Tracked]['reads'][number]['name'];

/** The rows that a unit of work reads or changes. A customer's lock covers their rows, so each owner must be listed. */
export type RowsToLock = Partial<Record<LoadName, (string | null | undefined)[]>>;

export type LoadedTables = { [Name in keyof Tracked]: ReturnType<Tracked[Name]['hold']> };
