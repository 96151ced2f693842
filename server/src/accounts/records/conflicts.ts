import { sameName } from '@kinkeli/core';
import { eq } from 'drizzle-orm';
import type { Database } from '../../database/connect';
import { isAnyOf } from '../../database/statements';
import { accounts } from '../../store/tables/accounts';
import { CIVIL_STATUS, users, type CivilStatus } from '../../store/tables/identity';
import { CONTACTS, type Contact } from '../contact-changes';
import type { Field } from './columns';
import type { Row, Rows } from './rows';

/** `other` is the row that it is at odds with, which may as well be the wrong one. */
export type Blame = (row: Row, field: Field, cause: string, other?: Row) => void;

/** A phone number or an e-mail address that passes from one of the listed customers to another, by their numbers. */
export interface Handover {
  contact: Contact;
  from: string;
  to: string;
}

const OF_THE_CUSTOMER = ['name', 'birthDate', 'country', 'phone', 'email', 'city', 'idKind', 'idNumber'] as const;
const ROWS_PER_READ = 1000;

const valuesIn = (rows: Row[], field: Field) => ({ values: rows.map((row) => row[field]).filter(Boolean) });

/** Calls `compare` for each row that has the same value in this field as an earlier one, among those that fill `giving`. */
function eachRepeat(rows: Rows, field: Field, compare: (row: Row, first: Row) => void, giving = field): void {
  const firsts = new Map<unknown, number>();
  rows.forEach((row, index) => {
    if (!row.customerNo || !row[giving]) return;
    const place = firsts.get(row[field]);
    const first = place === undefined ? undefined : rows.at(place);
    if (first) compare(row, first);
    else firsts.set(row[field], index);
  });
}

/** Blames each cell that is right by itself, but at odds with an earlier row. */
export function checkAgainstEachOther(rows: Rows, blame: Blame, placeOf = ({ row }: Row) => `row ${row}`): void {
  function compare(field: (typeof OF_THE_CUSTOMER | typeof CIVIL_STATUS)[number], row: Row, first: Row): void {
    const [here, there] = [row[field], first[field]];
    if (here !== undefined && there !== undefined && here?.toLowerCase() !== there?.toLowerCase())
      blame(row, field, `differs from ${placeOf(first)}, which has the same customer number`);
  }
  // These may stand on only some of a customer's rows, so each is compared with the first row that gives it.
  const onLaterRows = new Set<keyof CivilStatus>();
  eachRepeat(rows, 'customerNo', (row, first) => {
    for (const field of OF_THE_CUSTOMER) compare(field, row, first);
    for (const field of CIVIL_STATUS) if (row[field]) onLaterRows.add(field);
  });
  for (const field of onLaterRows) eachRepeat(rows, 'customerNo', (row, first) => compare(field, row, first), field);
  eachRepeat(rows, 'iban', (row, first) => blame(row, 'iban', `${row.iban} is also in ${placeOf(first)}`, first));
  for (const field of CONTACTS) {
    eachRepeat(rows, field, (row, first) => {
      if (row.customerNo !== first.customerNo)
        blame(row, field, `${row[field]} is also given to customer ${first.customerNo}, in ${placeOf(first)}`, first);
    });
  }
}

async function checkOwners(db: Database, rows: Row[], listed: Set<unknown>, blame: Blame): Promise<Handover[]> {
  const handovers: Handover[] = [];
  for (const field of [...CONTACTS, 'iban'] as const) {
    const column = field === 'iban' ? accounts.iban : users[field];
    const owners = db.select({ value: column, customerNo: users.customerNo }).from(users).$dynamic();
    const held = await (field === 'iban' ? owners.innerJoin(accounts, eq(accounts.userId, users.id)) : owners)
      .where(isAnyOf(column, 'values'))
      .execute(valuesIn(rows, field));
    const ownerOf = new Map<unknown, string>(held.map(({ value, customerNo }) => [value, customerNo]));
    for (const row of rows) {
      const { customerNo = '', [field]: value } = row;
      const owner = ownerOf.get(value);
      if (!owner || owner === customerNo) continue;
      // The contacts of the listed customers are replaced, which frees their old ones.
      if (field !== 'iban' && listed.has(owner)) handovers.push({ contact: field, from: owner, to: customerNo });
      else blame(row, field, `${value} belongs to customer ${owner}`);
    }
  }
  return handovers;
}

async function checkKnownCustomers(db: Database, rows: Row[], blame: Blame): Promise<void> {
  const held = await db
    .select({
      customerNo: users.customerNo,
      name: users.name,
      birthDate: users.birthDate,
      country: users.country,
      idNumber: users.idNumber,
      phone: users.phone,
    })
    .from(users)
    .where(isAnyOf(users.customerNo, 'values'))
    .execute(valuesIn(rows, 'customerNo'));
  const recordOf = new Map(held.map((record) => [record.customerNo, record]));
  for (const row of rows) {
    const { customerNo = '', name, birthDate, country, idNumber, phone } = row;
    const known = recordOf.get(customerNo);
    if (!known) continue;
    // A mistyped number would otherwise hand one customer's accounts to another's phone.
    const renamed = name && !sameName(name, known.name);
    if (renamed && birthDate && birthDate !== known.birthDate)
      blame(row, 'customerNo', `${customerNo} is ${known.name}, who has another name and birth date`);
    else if (renamed && idNumber !== known.idNumber && phone !== known.phone)
      blame(row, 'customerNo', `${customerNo} is ${known.name}, who has another name, ID number and phone`);
    else if (country && country !== known.country)
      blame(row, 'country', `customer ${customerNo} is in ${known.country}, and a customer's country cannot change`);
  }
}

/** Blames each cell that is right by itself, but at odds with the bank's records. */
export async function checkAgainstRecords(db: Database, rows: Rows, blame: Blame): Promise<Handover[]> {
  const listed = new Set<unknown>();
  rows.forEach(({ customerNo }) => listed.add(customerNo));
  const handovers: Handover[] = [];
  for (let start = 0; start < rows.length; start += ROWS_PER_READ) {
    const part = rows.slice(start, start + ROWS_PER_READ).filter(({ customerNo }) => customerNo);
    handovers.push(...(await checkOwners(db, part, listed, blame)));
    await checkKnownCustomers(db, part, blame);
  }
  return handovers;
}
