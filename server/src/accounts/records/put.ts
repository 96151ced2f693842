import { tidy } from '@kinkeli/core';
import { eq } from 'drizzle-orm';
import type { Store } from '../../context';
import { users } from '../../store/tables/identity';
import { transact } from '../../store/transact';
import type { Author } from '../../store/unit-of-work';
import { excludeImports, lockRecords } from '../record-locks';
import { writeRecords } from '../register';
import { ACCOUNT_FIELDS, FIELDS, type Field } from './columns';
import { checkAgainstEachOther, checkAgainstRecords, type Blame } from './conflicts';
import { readRow, toRecords } from './rows';

type Given = Partial<Record<Field, string | number | null>>;

export interface CustomerFields extends Given {
  accounts?: Given[];
}

export interface FieldFault {
  /** Such as `phone` or `accounts.0.iban`. */
  field: string;
  cause: string;
}

export type PutOutcome =
  | {
      outcome: 'created' | 'updated' | 'unchanged';
      userId: string;
      customerNo: string;
      changedFields: string[];
      openedIbans: string[];
    }
  /** `conflict` is for fields that are right by themselves, but at odds with the bank's records. */
  | { outcome: 'invalid' | 'conflict'; faults: FieldFault[] }
  /** An import is running. */
  | { outcome: 'busy' };

const CUSTOMER_FIELDS = FIELDS.filter((field) => !ACCOUNT_FIELDS.includes(field));

/** Reads the fields as the rows of an import: one for each account, or one with no account. */
function asRows({ settings, clock }: Store, { accounts = [], ...customer }: CustomerFields, blame: Blame) {
  const fields = accounts.length > 0 ? FIELDS : CUSTOMER_FIELDS;
  return (accounts.length > 0 ? accounts : [{}]).map((account: Given, index) => {
    const valueOf = (field: Field) => (ACCOUNT_FIELDS.includes(field) ? account : customer)[field] ?? '';
    const { row, faults } = readRow(index, (field) => tidy(String(valueOf(field))), settings, clock.now(), fields);
    for (const [field, cause] of faults) blame(row, field, cause);
    for (const field of fields) {
      // As text, the number 1.234 would be read as 1 234.
      const value = valueOf(field);
      if (typeof value === 'number' && !Number.isSafeInteger(value)) blame(row, field, 'is not a whole number');
    }
    return row;
  });
}

/** Adds or updates one customer and opens their new accounts, as an import of their rows would. A fault changes nothing. */
export async function putCustomer(store: Store, given: CustomerFields, author: Author): Promise<PutOutcome> {
  const causes = new Map<string, string>();
  const blame: Blame = ({ row }, field, cause) =>
    causes.set(ACCOUNT_FIELDS.includes(field) ? `accounts.${row}.${field}` : field, cause);
  const faults = () => Array.from(causes, ([field, cause]) => ({ field, cause }));

  const rows = asRows(store, given, blame);
  checkAgainstEachOther(rows, blame, ({ row }) => `accounts.${row}`);
  const [record] = causes.size > 0 ? [] : toRecords(rows);
  if (!record) return { outcome: 'invalid', faults: faults() };
  const { customerNo } = record;

  return transact(store, {}, async (work, tx): Promise<PutOutcome> => {
    if (!(await excludeImports(tx))) return { outcome: 'busy' };
    await lockRecords(tx);
    await checkAgainstRecords(tx, rows, blame);
    if (causes.size > 0) return { outcome: 'conflict', faults: faults() };

    const [known] = await tx.select({ id: users.id }).from(users).where(eq(users.customerNo, customerNo));
    const [change] = known || record.accounts.length > 0 ? await writeRecords(work, tx, [record], { author }) : [];
    const userId = known?.id ?? change?.userId;
    if (!userId)
      return { outcome: 'invalid', faults: [{ field: 'accounts', cause: 'is empty, and the customer is new' }] };
    return {
      outcome: !known ? 'created' : change ? 'updated' : 'unchanged',
      userId,
      customerNo,
      changedFields: change?.changedFields ?? [],
      openedIbans: change?.newAccounts.map(({ iban }) => iban) ?? [],
    };
  });
}
