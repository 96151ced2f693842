import { sql } from 'drizzle-orm';
import type { Database } from '../database/connect';
import { signal } from '../database/signals';
import { bulkInsert, bulkUpdate, bulkWrite, selectGiven } from '../database/statements';
import { accounts } from './tables/accounts';
import { devices, users } from './tables/identity';
import { auditEvents, entries, usedKeys } from './tables/ledger';
import { notifications } from './tables/notifications';
import { beneficiaries } from './tables/recipients';
import { requests } from './tables/requests';
import { schedules } from './tables/schedules';
import { contradictions, offers, returns, transfers } from './tables/transfers';
import { CHANGEABLE, type Books } from './unit-of-work';

const updateUsers = bulkUpdate(users, CHANGEABLE.users);
const updateAccounts = bulkUpdate(accounts, CHANGEABLE.accounts);
const updateDevices = bulkUpdate(devices, ['revoked']);
const updateTransfers = bulkUpdate(transfers, CHANGEABLE.transfers);
const updateOffers = bulkUpdate(offers, CHANGEABLE.offers);
const updateReturns = bulkUpdate(returns, CHANGEABLE.returns);
const updateRequests = bulkUpdate(requests, CHANGEABLE.requests);
const updateSchedules = bulkUpdate(schedules, CHANGEABLE.schedules);

const insertTransfers = bulkInsert(transfers);
const insertOffers = bulkInsert(offers);
const insertReturns = bulkInsert(returns);
const insertRequests = bulkInsert(requests);
const insertSchedules = bulkInsert(schedules);
const insertEntries = bulkInsert(entries);
const insertKeys = bulkInsert(usedKeys);
const insertNotifications = bulkInsert(notifications);
const insertAuditEvents = bulkInsert(auditEvents);

const insertContradictions = bulkWrite((db) =>
  db.insert(contradictions).select(selectGiven(contradictions)).onConflictDoNothing().prepare('insert_contradictions'),
);
const upsertBeneficiaries = bulkWrite((db) =>
  db
    .insert(beneficiaries)
    .select(selectGiven(beneficiaries))
    .onConflictDoUpdate({
      target: [beneficiaries.userId, beneficiaries.aliasOrIban],
      set: { known: sql`excluded.known`, lastUsedAt: sql`excluded.last_used_at` },
    })
    .prepare('upsert_beneficiaries'),
);

/** One statement for each table that changed, all sent in one round trip. */
export async function save(tx: Database, books: Books): Promise<void> {
  await Promise.all([
    updateUsers(tx, books.users.changed),
    updateAccounts(tx, books.accounts.changed),
    updateDevices(tx, books.revokedDevices.added),
    // A rejection frees a single-use code that a new transfer of the same batch may take.
    updateTransfers(tx, books.transfers.changed),
    insertTransfers(tx, books.transfers.added),
    insertOffers(tx, books.offers.added),
    updateOffers(tx, books.offers.changed),
    insertReturns(tx, books.returns.added),
    updateReturns(tx, books.returns.changed),
    insertRequests(tx, books.requests.added),
    updateRequests(tx, books.requests.changed),
    insertSchedules(tx, books.schedules.added),
    updateSchedules(tx, books.schedules.changed),
    insertEntries(tx, books.entries),
    insertKeys(tx, books.keys.added),
    insertNotifications(tx, books.notifications),
    insertAuditEvents(tx, books.auditEvents),
    insertContradictions(tx, books.contradictions),
    upsertBeneficiaries(tx, [...books.beneficiaries.values()]),
    signal(tx, [...books.woken]),
  ]);
}
