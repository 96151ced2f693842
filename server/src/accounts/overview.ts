import type { Overview } from '@kinkeli/core/api';
import { and, desc, eq, gt, sql } from 'drizzle-orm';
import type { Context } from '../context';
import { inSnapshot, type Database } from '../database/connect';
import { prepared } from '../database/statements';
import type { Caller } from '../identity/sessions';
import { users } from '../identity/tables';
import { listBeneficiaries } from '../recipients/beneficiaries';
import { requests } from '../requests/tables';
import { limitsOf } from '../transfers/allowance';
import { recentTransfers } from '../transfers/history';
import { presentAccount } from './present';
import { isComplete } from './record';
import { accounts } from './tables';

const userId = sql.placeholder('userId');

const statements = prepared((db) => ({
  accounts: db
    .select()
    .from(accounts)
    .where(eq(accounts.userId, userId))
    .orderBy(desc(accounts.isDefault), accounts.openedOn, accounts.iban)
    .prepare('list_accounts'),
  user: db
    .select({
      user: users,
      openRequests: db.$count(
        requests,
        and(
          eq(requests.payerUserId, userId),
          eq(requests.status, 'pending'),
          eq(requests.beingPaid, false),
          gt(requests.expiresAt, sql.placeholder('now')),
        ),
      ),
    })
    .from(users)
    .where(eq(users.id, userId))
    .prepare('overview_user'),
}));

export const listAccounts = async (db: Database, userId: string) =>
  (await statements(db).accounts.execute({ userId })).map(presentAccount);

const maskCustomerNo = (number: string): string =>
  `•••• ${number.slice(Math.max(number.length - 3, (number.length + 1) >> 1))}`;

export const getOverview = ({ pool, clock, settings }: Context, { userId, biometricKey }: Caller): Promise<Overview> =>
  inSnapshot(pool, async (tx) => {
    const now = clock.now();
    const [[found], accounts, transfers, beneficiaries] = await Promise.all([
      statements(tx).user.execute({ userId, now: now.toISOString() }),
      listAccounts(tx, userId),
      recentTransfers(tx, userId),
      listBeneficiaries(tx, userId),
    ]);
    if (!found) throw new Error("A device's customer is missing");
    const { user, openRequests } = found;
    return {
      user: {
        id: user.id,
        customerNo: maskCustomerNo(user.customerNo),
        name: user.name,
        country: user.country,
        phone: user.phone,
        email: user.email,
        language: user.language,
        recordIncomplete: !isComplete(user),
        biometricsEnabled: biometricKey !== null,
        createdAt: user.createdAt.toISOString(),
      },
      bank: settings.bank,
      accounts,
      limits: limitsOf(settings, user, now),
      transfers,
      beneficiaries,
      openRequests,
      unread: user.unread,
      sequence: user.sequence,
      serverTime: now.toISOString(),
    };
  });
