import { leftToday } from '@kinkeli/core';
import { desc, eq, isNotNull, sql } from 'drizzle-orm';
import { available } from '../../accounts/present';
import type { Store } from '../../context';
import type { Database } from '../../database/connect';
import { lastCodeDeliveries } from '../../identity/code-deliveries';
import { accounts, type AccountRow } from '../../store/tables/accounts';
import { devices, type CodeDeliveryRow, type Revocation, type UserRow } from '../../store/tables/identity';
import { transfers } from '../../store/tables/transfers';
import { limitsOf, type Spending } from '../../transfers/allowance';
import { newestIds } from '../../transfers/history';
import { describeCustomer } from '../customers';
import { describeMissing } from '../directory-review';
import { asText, xof, type Line, type Section } from '../terminal';
import { statusOf } from './payment';

const RECENT = 10;

export function describeLimits({ settings, clock }: Store, user: Spending): Line {
  const limits = limitsOf(settings, user, clock.now());
  const marked = (name: 'perTransfer' | 'daily') =>
    `${asText(xof(limits[name]))}${user.ownLimits?.[name] === limits[name] ? ' (their own)' : ''}`;
  return {
    'Per transfer': marked('perTransfer'),
    Daily: marked('daily'),
    'Used today': xof(limits.usedToday),
    'Left today': xof(leftToday(limits)),
    'Reduced after a PIN reset until (UTC)': limits.recoveryEndsAt && new Date(limits.recoveryEndsAt),
  };
}

const REVOCATIONS: Record<Revocation, string> = {
  SESSION_REVOKED: 'signed out',
  PIN_TRIES_EXHAUSTED: 'signed out after wrong PINs',
  CUSTOMER_BLOCKED: 'signed out by a block',
};

async function devicesOf(db: Database, { id }: UserRow): Promise<Line[]> {
  const rows = await db
    .select()
    .from(devices)
    .where(eq(devices.userId, id))
    .orderBy(isNotNull(devices.revoked), desc(devices.lastSeenAt));
  return rows
    .filter(({ revoked }, index) => !revoked || index < RECENT)
    .map(({ model, platform, createdAt, lastSeenAt, biometricKey, revoked }) => ({
      Device: `${model} (${platform})`,
      'Added (UTC)': createdAt,
      'Last seen (UTC)': lastSeenAt,
      Status: revoked ? REVOCATIONS[revoked] : `signed in${biometricKey ? ', with biometrics' : ''}`,
    }));
}

async function recentPayments(db: Database, theirAccounts: AccountRow[]): Promise<Line[]> {
  const reads = theirAccounts.map(({ id }) =>
    db
      .select()
      .from(transfers)
      .where(sql`${transfers.id} = any(array(${newestIds(id, RECENT)}))`),
  );
  return (await Promise.all(reads))
    .flat()
    .sort((one, other) => other.createdAt.getTime() - one.createdAt.getTime() || other.id.localeCompare(one.id))
    .slice(0, RECENT)
    .map((row) => ({
      'Time (UTC)': row.createdAt,
      Reference: row.endToEndId,
      Kind: row.kind,
      Amount: xof(row.direction === 'in' ? row.amount : -row.amount),
      Status: statusOf(row),
      Label: row.counterpartyName,
    }));
}

/** A gateway says that it took a message, and not that the phone received it. */
const DELIVERIES: Record<CodeDeliveryRow['outcome'], string> = {
  taken: 'yes, to the gateway',
  refused: 'no: the gateway refused this address',
  failed: 'no: the gateway was down',
  unanswered: 'unknown: the gateway did not answer',
};

export async function describeWholeCustomer(store: Store, db: Database, user: UserRow): Promise<Section[]> {
  const theirAccounts = await db
    .select()
    .from(accounts)
    .where(eq(accounts.userId, user.id))
    .orderBy(desc(accounts.isDefault), accounts.iban);
  return [
    {
      title: 'Customer',
      facts: {
        ...describeCustomer(user),
        'Uses the app': user.pinHash ? 'yes' : 'no',
        'Blocked since (UTC)': user.blockedAt,
        'Wrong PINs in a row': user.wrongPins || null,
        'Next try of the PIN (UTC)': user.pinRetryAt && user.pinRetryAt > store.clock.now() ? user.pinRetryAt : null,
        'The record lacks': describeMissing(user),
      },
    },
    {
      title: 'Accounts',
      lines: theirAccounts.map((account) => ({
        IBAN: account.iban,
        Type: account.type,
        Status: `${account.status}${account.isDefault ? ', default' : ''}`,
        Balance: xof(account.balance),
        Held: xof(account.held),
        Available: xof(available(account)),
        'Payment address': account.paymentAddress,
      })),
    },
    { title: 'Limits', facts: describeLimits(store, user) },
    { title: 'Devices', lines: await devicesOf(db, user) },
    { title: 'Recent payments', lines: await recentPayments(db, theirAccounts) },
    {
      title: 'Last codes',
      lines: (await lastCodeDeliveries(db, user.id)).map(({ createdAt, purpose, channel, outcome }) => ({
        'Time (UTC)': createdAt,
        For: purpose.replace('_', '-'),
        By: channel,
        Delivered: DELIVERIES[outcome],
      })),
    },
  ];
}
