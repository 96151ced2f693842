import { and, desc, eq, exists, isNotNull, lte, sql, type SQLWrapper } from 'drizzle-orm';
import { alias, unionAll } from 'drizzle-orm/pg-core';
import { columnsOf } from '../database/columns';
import type { Database } from '../database/connect';
import { perTurn } from '../database/loaders';
import { listOf, prepared } from '../database/statements';
import { accounts, type AccountRow } from '../store/tables/accounts';
import { users } from '../store/tables/identity';
import { recallAwaitsAnswer, recalls } from '../store/tables/recalls';
import { schedules } from '../store/tables/schedules';
import { pairHash, transfers } from '../store/tables/transfers';
import { SPENDING, type Spending } from './allowance';

const PAYMENTS_COMPARED = 20;
const ATTEMPTS_SEARCHED = 1000;
const FUNDS = ['id', 'iban', 'status', 'balance', 'held'] as const;

/** All that a quote needs to know of its payer. */
export interface Payer {
  account: Pick<AccountRow, (typeof FUNDS)[number]>;
  user: Spending;
  /** The latest payments to the payee's account, and all that it still awaits: due runs and pending transfers. */
  payments: { amount: number; at: string; awaited: boolean }[];
  /** Someone has asked them for a payment back. */
  isAskedBack: boolean;
}

const ASKED = { userId: users.id, accountId: accounts.id, payeeKey: transfers.payeeKey, today: schedules.nextRunOn };
type Question = Record<keyof typeof ASKED, string>;
const FIELDS = Object.keys(ASKED) as (keyof Question)[];

const asked = (field: keyof Question) => sql`asked.${sql.identifier(field)}`;

const paymentFrom = ({ amount, createdAt }: Record<'amount' | 'createdAt', SQLWrapper>, awaited: 'true' | 'false') => ({
  amount: sql`${amount}`.as('amount'),
  at: sql`${createdAt}`.as('at'),
  awaited: sql.raw(awaited).as('awaited'),
});

function paymentsToPayee(db: Database) {
  const own = alias(accounts, 'own');
  // With any further condition here, the planner would expect one row, and read them all to sort them.
  const attempts = db
    .select()
    .from(transfers)
    .where(
      and(
        isNotNull(transfers.payeeKey),
        eq(pairHash(transfers.userId, transfers.payeeKey), pairHash(asked('userId'), asked('payeeKey'))),
      ),
    )
    .orderBy(desc(transfers.createdAt))
    .limit(ATTEMPTS_SEARCHED)
    .as('attempts');
  return unionAll(
    db
      .select(paymentFrom(attempts, 'false'))
      .from(attempts)
      .where(
        and(
          eq(attempts.userId, asked('userId')),
          eq(attempts.payeeKey, asked('payeeKey')),
          sql`(${attempts.errorCode} is null) = (${attempts.correctionId} is null)`,
        ),
      )
      .orderBy(desc(attempts.createdAt))
      .limit(PAYMENTS_COMPARED),
    db
      .select(paymentFrom(schedules, 'true'))
      .from(schedules)
      .where(
        and(
          eq(schedules.userId, asked('userId')),
          sql`${schedules.status} = 'active'`,
          lte(schedules.nextRunOn, asked('today')),
          sql`${schedules.known} ->> 'accountKey' = ${asked('payeeKey')}`,
        ),
      ),
    db
      .select(paymentFrom(transfers, 'true'))
      .from(own)
      .innerJoin(transfers, eq(transfers.accountId, own.id))
      .where(
        and(
          eq(own.userId, asked('userId')),
          sql`${transfers.status} in ('initiated', 'pending')`,
          eq(transfers.payeeKey, asked('payeeKey')),
        ),
      ),
  );
}

const payerReader = prepared((db) => {
  const lists = FIELDS.map((field) => listOf(ASKED[field], field));
  const names = FIELDS.map((field) => sql.identifier(field));
  const statement = db
    .select({
      place: sql`asked.place`.mapWith(Number),
      account: columnsOf(accounts, FUNDS),
      user: columnsOf(users, SPENDING),
      payments: sql<Payer['payments']>`(select coalesce(json_agg(paid), '[]') from ${paymentsToPayee(db)} paid)`,
      isAskedBack: exists(
        db
          .select()
          .from(recalls)
          .where(and(eq(recalls.payeeUserId, users.id), recallAwaitsAnswer)),
      ).mapWith(Boolean),
    })
    .from(sql`unnest(${sql.join(lists, sql`, `)}) with ordinality as asked(${sql.join(names, sql`, `)}, place)`)
    .innerJoin(accounts, and(eq(accounts.id, asked('accountId')), eq(accounts.userId, asked('userId'))))
    .innerJoin(users, eq(users.id, accounts.userId))
    .prepare('read_payers');

  return perTurn(async (questions: readonly Question[]): Promise<(Payer | undefined)[]> => {
    const values = FIELDS.map((field) => [field, questions.map((question) => question[field])]);
    const byPlace = new Map((await statement.execute(Object.fromEntries(values))).map((row) => [row.place, row]));
    return questions.map((_, index) => byPlace.get(index + 1));
  });
});

/** One statement serves all the quotes of a moment. Another customer's account is not found. */
export const readPayer = (db: Database, { userId, accountId, payeeKey }: Omit<Question, 'today'>, now: Date) =>
  // From the hour at which schedules run, every country of the zone has UTC's date or a later one.
  payerReader(db)({ userId, accountId, payeeKey, today: now.toISOString().slice(0, 10) });
