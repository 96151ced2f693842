import { fold, localDay } from '@kinkeli/core';
import type { Settings } from '../../settings';
import { ownCodeOfIban } from '../member-codes';
import type { CustomerRecord } from '../record-changes';
import { COLUMNS, FIELDS, type Field, type Values } from './columns';
import { Unreadable } from './readers';

/** A row without the cells that could not be read, so that the others can still be checked. */
export interface Row extends Partial<Values> {
  row: number;
}

/** As much of an array as the checks need. */
export interface Rows {
  readonly length: number;
  at(index: number): Row | undefined;
  forEach(take: (row: Row, index: number) => void): void;
  slice(start: number, end: number): Row[];
}

/** What a spreadsheet leaves of a long number, of a formula that failed, and of text that it misread. */
const DAMAGE: [RegExp, string][] = [
  [/^\d([.,]\d+)?E\+\d+$/i, 'was rounded by the spreadsheet: format the column as text and fill it again'],
  [/^(##+|#[A-Z\d/]+[!?]|#?N\/A|NULL|NaN)$/, 'stands for a missing value'],
  [/\ufffd|Ã[\u00a1-\u00bf]|\p{Surrogate}/u, 'has garbled letters: export it again as UTF-8'],
];

/** Beside a column of first names, the name may be the family name alone. */
function fullName(name: string, firstName = ''): string {
  const isWhole = name.length > firstName.length && ` ${fold(name)} `.includes(` ${fold(firstName)} `);
  return firstName && !isWhole ? `${firstName} ${name}` : name;
}

/** Returns the row's values, and what is wrong with each of the other cells. */
export function readRow(
  number: number,
  cell: (field: Field) => string,
  settings: Settings,
  now: Date,
  fields = FIELDS,
) {
  const row: Row = { row: number };
  const values: Partial<Values> = row;
  const faults: [Field, string][] = [];
  const blame = (field: Field, cause: string) => faults.push([field, cause]);

  function readCell<Key extends Field>(field: Key): void {
    const { read, ifEmpty } = COLUMNS[field];
    const text = cell(field);
    const damage = DAMAGE.find(([sign]) => sign.test(text));
    const value = damage ? new Unreadable(damage[1]) : text ? read(text, row.country) : ifEmpty;
    if (value === undefined) blame(field, 'is empty');
    else if (value instanceof Unreadable) blame(field, value.cause);
    else values[field] = value;
  }
  fields.forEach(readCell);
  row.name &&= fullName(row.name, row.firstName);

  const { iban, country, birthDate, openedOn, openingBalance = 0, side } = row;
  if (side === 'debit' && openingBalance > 0) row.openingBalance = -openingBalance;
  if (side === 'credit' && openingBalance < 0) blame('side', 'stands beside an overdrawn balance');

  const today = country && localDay(now, country);
  if (iban && !ownCodeOfIban(settings, iban)) blame('iban', "is not one of this bank's, going by MEMBER_CODES");
  if (today && birthDate && birthDate > today) blame('birthDate', 'is in the future');
  else if (birthDate && openedOn && openedOn < birthDate) blame('openedOn', "is before the holder's birth");
  if (today && openedOn && openedOn > today) blame('openedOn', 'is in the future');
  return { row, faults };
}

/** Joins the accounts of each customer, in the order of the rows, none of which may have a fault. */
export function toRecords(rows: Row[]): CustomerRecord[] {
  const records = new Map<string, CustomerRecord>();
  for (const row of rows as Values[]) {
    const { iban, label, type, openedOn, openingBalance } = row;
    const { customerNo, name, birthDate, country, phone, email, city, idKind, idNumber } = row;
    const customer = { customerNo, name, birthDate, country, phone, email, city, idKind, idNumber };
    const record: CustomerRecord = records.get(customerNo) ?? { ...customer, accounts: [] };
    record.sex ??= row.sex;
    record.nationality ??= row.nationality;
    record.birthplace ??= row.birthplace;
    record.birthCountry ??= row.birthCountry;
    if (iban) record.accounts.push({ iban, label, type, openedOn, openingBalance });
    records.set(record.customerNo, record);
  }
  return [...records.values()];
}
