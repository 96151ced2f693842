import { eq } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { columnsOf } from '../database/columns';
import type { Database } from '../database/connect';
import { isAnyOf } from '../database/statements';
import { accounts, type AccountRow } from '../store/tables/accounts';
import { IDENTITY, users, type CivilStatus, type UserRow } from '../store/tables/identity';

/** The fields of a record that the bank can change. */
export const RECORD_FIELDS = [...IDENTITY, 'email'] as const;

type RecordField = (typeof RECORD_FIELDS)[number];
type WholeRecord = Pick<UserRow, 'customerNo' | 'country' | RecordField>;

export interface AccountRecord extends Pick<AccountRow, 'iban' | 'label' | 'type' | 'openedOn'> {
  /** Negative for an overdrawn account. */
  openingBalance: number;
}

/**
 * Values are in the forms that core's readers give, and the customer number in that of `compact`.
 * A fact of civil status that is left out, or null, stays as it is stored.
 */
export interface CustomerRecord extends Omit<WholeRecord, keyof CivilStatus>, Partial<CivilStatus> {
  accounts: AccountRecord[];
}

/** What one record changes. */
export interface RecordChange {
  userId: string;
  /** Undefined for a new customer. */
  before?: Pick<UserRow, 'language' | RecordField>;
  after: WholeRecord;
  changedFields: RecordField[];
  newAccounts: AccountRecord[];
}

const recordColumns = columnsOf(users, ['id', 'customerNo', 'language', ...RECORD_FIELDS]);

/** Compares records with those that are stored, and leaves out the ones that change nothing. */
export async function changesOf(db: Database, records: CustomerRecord[]): Promise<RecordChange[]> {
  const held = await db
    .select({ ...recordColumns, iban: accounts.iban })
    .from(users)
    .leftJoin(accounts, eq(accounts.userId, users.id))
    .where(isAnyOf(users.customerNo, 'numbers'))
    .execute({ numbers: records.map((record) => record.customerNo) });
  const userOf = new Map(held.map((row) => [row.customerNo, row]));
  const ownerOf = new Map(held.map((row) => [row.iban, row.customerNo]));

  return records.flatMap(({ accounts: listed, ...given }): RecordChange[] => {
    const before = userOf.get(given.customerNo);
    const after: WholeRecord = {
      ...given,
      sex: given.sex ?? before?.sex ?? null,
      nationality: given.nationality ?? before?.nationality ?? null,
      birthplace: given.birthplace ?? before?.birthplace ?? null,
      birthCountry: given.birthCountry ?? before?.birthCountry ?? null,
    };
    const changedFields = before ? RECORD_FIELDS.filter((field) => before[field] !== after[field]) : [];
    const newAccounts = listed.filter(({ iban }) => ownerOf.get(iban) !== after.customerNo);
    if (before && changedFields.length === 0 && newAccounts.length === 0) return [];
    return [{ userId: before?.id ?? randomUUID(), before, after, changedFields, newAccounts }];
  });
}
