import { countryOf } from '@kinkeli/core';
import { eq, type SQL } from 'drizzle-orm';
import { columnsOf } from '../database/columns';
import type { Database } from '../database/connect';
import { keyedReader } from '../database/loaders';
import { isAnyOf } from '../database/statements';
import type { OwnParty } from '../gateways/network';
import type { Settings } from '../settings';
import { accounts, type AccountRow } from '../store/tables/accounts';
import { IDENTITY, users, type UserRow } from '../store/tables/identity';
import { memberCode } from './member-codes';
import { identityOf } from './record';

export interface Holder {
  account: AccountRow;
  user: UserRow;
}

const isHolder = eq(users.id, accounts.userId);

const holderReader = (condition: SQL, keyOf: (holder: Holder) => string) =>
  keyedReader(
    (db) => db.select({ account: accounts, user: users }).from(accounts).innerJoin(users, isHolder).where(condition),
    keyOf,
  );

const byAccountId = holderReader(isAnyOf(accounts.id, 'keys'), ({ account }) => account.id);
const byIban = holderReader(isAnyOf(accounts.iban, 'keys'), ({ account }) => account.iban);

export const findHolderOfIban = async (db: Database, iban: string | null): Promise<Holder | undefined> =>
  iban ? byIban(db, iban) : undefined;

/** For an id that a foreign key vouches for. */
export async function holderOf(db: Database, accountId: string): Promise<Holder> {
  const holder = await byAccountId(db, accountId);
  if (!holder) throw new Error('An account that a row refers to is missing');
  return holder;
}

/** Another customer's account is not found. */
export async function findOwnAccount(db: Database, userId: string, accountId: string): Promise<Holder | undefined> {
  const holder = await byAccountId(db, accountId);
  return holder?.user.id === userId ? holder : undefined;
}

const summaryColumns = {
  account: columnsOf(accounts, ['id', 'iban', 'status']),
  user: columnsOf(users, ['id', 'name']),
};

/** What a lookup needs of its payee. It is too frequent to read the whole record. */
export interface HolderSummary {
  account: Pick<AccountRow, keyof typeof summaryColumns.account>;
  user: Pick<UserRow, keyof typeof summaryColumns.user>;
}

const summaryReader = (key: 'id' | 'iban') =>
  keyedReader(
    (db) => db.select(summaryColumns).from(accounts).innerJoin(users, isHolder).where(isAnyOf(accounts[key], 'keys')),
    ({ account }: HolderSummary) => account[key],
  );

export const summaryOfAccount = summaryReader('id');
export const summaryOfIban = summaryReader('iban');

export const memberCodeOf = (settings: Settings, { account }: { account: Pick<AccountRow, 'iban'> }): string =>
  memberCode(settings, countryOf(account.iban));

/** What the network is told of a holder. */
export const partyColumns = {
  user: columnsOf(users, ['country', ...IDENTITY]),
  account: columnsOf(accounts, ['iban', 'type', 'openedOn', 'paymentAddress', 'listedAs']),
};

export interface PartyRows {
  user: Pick<UserRow, keyof typeof partyColumns.user>;
  account: Pick<AccountRow, keyof typeof partyColumns.account>;
}

/** The network checks each message against its directory, so where the record differs, the directory's values are sent. */
export function asParty(settings: Settings, holder: PartyRows): OwnParty {
  const { iban, type: accountType, openedOn, paymentAddress, listedAs } = holder.account;
  return {
    ...identityOf(holder.user, listedAs),
    country: holder.user.country,
    participant: memberCodeOf(settings, holder),
    iban,
    accountType,
    openedOn,
    paymentAddress,
  };
}
