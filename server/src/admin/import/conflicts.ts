import { sameName } from '@kinkeli/core';
import { eq } from 'drizzle-orm';
import type { Database } from '../../database/connect';
import { isAnyOf } from '../../database/statements';
import type { Spreadsheet } from '../../production/spreadsheet';
import { accounts } from '../../store/tables/accounts';
import { CIVIL_STATUS, users } from '../../store/tables/identity';
import type { Field } from './columns';
import type { Row } from './rows';

type Blame = Spreadsheet<Field>['blame'];

const OF_THE_CUSTOMER = ['name', 'birthDate', 'country', 'phone', 'email', 'city', 'idKind', 'idNumber'] as const;
const OF_ONE_OWNER = ['phone', 'email', 'iban'] as const;

const valuesIn = (rows: Row[], field: Field) => ({ values: rows.map((row) => row[field]).filter(Boolean) });

/** Calls `compare` for each row that has the same value in this field as an earlier one. */
function eachRepeat(rows: Row[], field: Field, compare: (row: Row, first: Row) => void): void {
  const firsts = new Map<unknown, Row>();
  for (const row of rows) {
    const first = firsts.get(row[field]);
    if (first) compare(row, first);
    else if (row[field]) firsts.set(row[field], row);
  }
}

function checkWithinFile(rows: Row[], blame: Blame): void {
  function compare(field: (typeof OF_THE_CUSTOMER | typeof CIVIL_STATUS)[number], row: Row, first: Row): void {
    const [here, there] = [row[field], first[field]];
    if (here !== undefined && there !== undefined && here?.toLowerCase() !== there?.toLowerCase())
      blame(row.row, field, `differs from row ${first.row}, which has the same customer number`);
  }
  eachRepeat(rows, 'customerNo', (row, first) => OF_THE_CUSTOMER.forEach((field) => compare(field, row, first)));
  // These may stand on only one of a customer's rows.
  for (const field of CIVIL_STATUS) {
    const giving = rows.filter((row) => row[field]);
    eachRepeat(giving, 'customerNo', (row, first) => compare(field, row, first));
  }
  eachRepeat(rows, 'iban', (row, first) => blame(row.row, 'iban', `${row.iban} is also in row ${first.row}`));
  for (const field of ['phone', 'email'] as const) {
    eachRepeat(rows, field, (row, first) => {
      if (row.customerNo !== first.customerNo)
        blame(row.row, field, `${row[field]} is also given to customer ${first.customerNo}, in row ${first.row}`);
    });
  }
}

async function checkOwners(db: Database, rows: Row[], blame: Blame): Promise<void> {
  const listed = new Set(rows.map(({ customerNo }) => customerNo));
  for (const field of OF_ONE_OWNER) {
    const column = field === 'iban' ? accounts.iban : users[field];
    const held = await db
      .select({ value: column, customerNo: users.customerNo })
      .from(users)
      .leftJoin(accounts, eq(accounts.userId, users.id))
      .where(isAnyOf(column, 'values'))
      .execute(valuesIn(rows, field));
    const ownerOf = new Map<unknown, string>(held.map(({ value, customerNo }) => [value, customerNo]));
    for (const row of rows) {
      const owner = ownerOf.get(row[field]);
      // The file replaces the contacts of the customers that it lists, which frees their old ones.
      if (owner && owner !== row.customerNo && (field === 'iban' || !listed.has(owner)))
        blame(row.row, field, `${row[field]} belongs to customer ${owner}`);
    }
  }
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
  for (const { row, customerNo = '', name, birthDate, country, idNumber, phone } of rows) {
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

/** Blames each cell that is right by itself, but at odds with another row or with the bank's records. */
export async function checkConflicts(db: Database, all: Row[], blame: Blame): Promise<void> {
  const rows = all.filter(({ customerNo }) => customerNo);
  checkWithinFile(rows, blame);
  await checkOwners(db, rows, blame);
  await checkKnownCustomers(db, rows, blame);
}
