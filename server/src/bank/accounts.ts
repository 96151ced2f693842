import { parseIban } from '@kinkeli/core';
import { available } from '../accounts/present';
import type { Store } from '../context';
import { columnsOf } from '../database/columns';
import { openDatabase } from '../database/connect';
import { keyedReader } from '../database/loaders';
import { isAnyOf } from '../database/statements';
import { accounts, type AccountRow } from '../store/tables/accounts';
import type { BankInput, BankOutput } from './contract';
import { isRefusal, type BankRefusal } from './refusals';

const STATE = ['id', 'userId', 'iban', 'status', 'balance', 'held', 'lastSequence'] as const;
type AccountState = Pick<AccountRow, (typeof STATE)[number]>;

export const readAccount = keyedReader(
  (db) => db.select(columnsOf(accounts, STATE)).from(accounts).where(isAnyOf(accounts.iban, 'keys')),
  ({ iban }) => iban,
);

export async function findAccount({ pool }: Store, written: string): Promise<AccountState | BankRefusal> {
  const iban = parseIban(written);
  if (!iban.ok) return { errorCode: iban.error };
  return (await readAccount(openDatabase(pool), iban.value)) ?? { errorCode: 'NOT_FOUND' };
}

export const presentAccountState = (account: AccountState): BankOutput<'getAccount'> => ({
  iban: account.iban,
  status: account.status,
  balance: account.balance,
  availableBalance: available(account),
  sequence: account.lastSequence,
});

export async function getAccount(store: Store, { iban }: BankInput<'getAccount'>) {
  const account = await findAccount(store, iban);
  return isRefusal(account) ? account : presentAccountState(account);
}
