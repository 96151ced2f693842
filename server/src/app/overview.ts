import { and, eq, gt, sql } from 'drizzle-orm';
import { listAccounts } from '../accounts/list';
import { isComplete } from '../accounts/record';
import { openOffer } from '../aliases/offers';
import { listAliases } from '../aliases/reading';
import { INDEX_PLANS_ONLY, inSnapshot } from '../database/connect';
import { prepared } from '../database/statements';
import type { Handlers } from '../http/handlers';
import { readerOf, unreadFor } from '../notifications/reading';
import { listBeneficiaries } from '../recipients/beneficiaries';
import { presentSchedule } from '../schedules/rules';
import { alertOptOuts } from '../store/tables/alerts';
import { users } from '../store/tables/identity';
import { requests } from '../store/tables/requests';
import { schedules } from '../store/tables/schedules';
import { limitsOf } from '../transfers/allowance';
import { askedBack } from '../transfers/asked-back';
import { recentTransfers } from '../transfers/history';

const userId = sql.placeholder('userId');

const hasFailed = and(eq(schedules.userId, userId), eq(schedules.status, 'failed'));

const readFailedSchedules = prepared((db) =>
  db.select().from(schedules).where(hasFailed).prepare('overview_failed_schedules'),
);

const readCustomer = prepared((db) =>
  db
    .select({
      user: users,
      optOuts: db.$count(alertOptOuts, eq(alertOptOuts.userId, userId)),
      pausedSchedules: db.$count(
        schedules,
        and(eq(schedules.userId, userId), eq(schedules.status, 'paused'), eq(schedules.suspect, true)),
      ),
      failures: db.$count(schedules, hasFailed),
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
);

const maskCustomerNo = (number: string): string =>
  `•••• ${number.slice(Math.max(number.length - 3, (number.length + 1) >> 1))}`;

export const getOverview: Handlers['getOverview'] = ({ pool, clock, settings }, { caller }, { version }) =>
  inSnapshot(
    pool,
    async (tx) => {
      const { userId, biometricKey } = caller;
      const now = clock.now();
      const [[found], accounts, aliases, aliasOffer, transfers, recalled, beneficiaries] = await Promise.all([
        readCustomer(tx).execute({ userId, now: now.toISOString() }),
        listAccounts(tx, userId),
        listAliases(tx, now, userId),
        openOffer(tx, caller, now),
        recentTransfers(tx, userId),
        askedBack(tx, userId, now),
        listBeneficiaries(tx, userId),
      ]);
      if (!found) throw new Error("A device's customer is missing");
      const { user, optOuts, openRequests, pausedSchedules, failures } = found;
      const failed = failures > 0 ? await readFailedSchedules(tx).execute({ userId }) : [];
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
          smsAlerts: optOuts === 0,
          biometricsEnabled: biometricKey !== null,
          createdAt: user.createdAt.toISOString(),
        },
        bank: settings.bank,
        accounts,
        aliases,
        aliasOffer,
        limits: limitsOf(settings, user, now),
        transfers,
        recalled,
        beneficiaries,
        openRequests,
        pausedSchedules,
        failedSchedules: failed.map((row) => presentSchedule(row, now)),
        unread: await unreadFor(tx, readerOf(caller, version), user),
        sequence: user.sequence,
        serverTime: now.toISOString(),
      };
    },
    INDEX_PLANS_ONLY,
  );
