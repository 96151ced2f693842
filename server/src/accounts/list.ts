import { desc, eq, sql } from 'drizzle-orm';
import type { Database } from '../database/connect';
import { prepared } from '../database/statements';
import { accounts } from '../store/tables/accounts';
import { presentAccount } from './present';

const accountsOfCustomer = prepared((db) =>
  db
    .select()
    .from(accounts)
    .where(eq(accounts.userId, sql.placeholder('userId')))
    .orderBy(desc(accounts.isDefault), sql`${accounts.status} = 'closed'`, accounts.openedOn, accounts.iban)
    .prepare('list_accounts'),
);

export const listAccounts = async (db: Database, userId: string) =>
  (await accountsOfCustomer(db).execute({ userId })).map(presentAccount);
