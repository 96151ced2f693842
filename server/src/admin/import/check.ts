import { groupDigits } from '@kinkeli/core';
import type { Field } from '../../accounts/records/columns';
import {
  checkAgainstEachOther,
  checkAgainstRecords,
  type Blame,
  type Handover,
} from '../../accounts/records/conflicts';
import { readRow } from '../../accounts/records/rows';
import type { Store } from '../../context';
import { INDEX_PLANS_ONLY, inSnapshot } from '../../database/connect';
import { quoted } from '../../production/operator-error';
import type { Spreadsheet } from '../../production/spreadsheet';
import { groupBy } from '../../support/group-by';
import { progress } from '../terminal';
import { PackedRows } from './packed-rows';
import { isTotal } from './totals';

const ROWS_PER_REPORT = 10_000;

export interface CheckedFile {
  rows: PackedRows;
  /** The customers who can be imported, each with their places in `rows`. */
  accepted: Map<string, number[]>;
  handovers: Handover[];
  /** Why rows that may have no fault of their own cannot be imported, by row number. */
  heldBack: Map<number, string>;
  totalRows: number[];
  readToEnd: boolean;
}

/**
 * A customer is imported whole or not at all, since their first account becomes the default one. A rejected customer
 * keeps their contacts, so whoever was to take one is rejected too.
 */
function sortOut(rows: PackedRows, handovers: Handover[], faulty: Set<number>, heldBack: Map<number, string>) {
  const accepted = groupBy(Array(rows.length).keys(), (index) => rows.at(index).customerNo ?? '');
  accepted.delete('');
  const rejected = new Map<string, string>();
  rows.forEach(({ row, customerNo }) => {
    if (customerNo && (faulty.has(row) || heldBack.has(row)))
      rejected.set(customerNo, `row ${row}, of the same customer, is rejected`);
  });
  const givenBy = groupBy(handovers, ({ from }) => from);
  // A Map's iteration also visits what is added on the way.
  for (const [customerNo, cause] of rejected) {
    for (const index of accepted.get(customerNo) ?? []) {
      const { row } = rows.at(index);
      if (!heldBack.has(row)) heldBack.set(row, cause);
    }
    accepted.delete(customerNo);
    for (const { to } of givenBy.get(customerNo) ?? [])
      if (!rejected.has(to)) rejected.set(to, `takes a contact of customer ${customerNo}, who is rejected`);
  }
  return { accepted, handovers: handovers.filter(({ to }) => accepted.has(to)), heldBack };
}

/** Reads and checks the whole file, and blames each fault on the sheet. It writes nothing. */
export async function checkFile(store: Store, sheet: Spreadsheet<Field>): Promise<CheckedFile> {
  const now = store.clock.now();
  const rows = new PackedRows();
  const totalRows: number[] = [];
  let sum = 0;
  const readToEnd = sheet.eachRow((number, cell, cells) => {
    if (isTotal(cell, cells, { rows: rows.length, sum })) return void totalRows.push(number);
    const { row, faults } = readRow(number, cell, store.settings, now);
    for (const [field, cause] of faults)
      sheet.blame(number, field, cell(field) ? `${quoted(cell(field))} ${cause}` : cause);
    sum += row.openingBalance ?? 0;
    rows.push(row);
    if (rows.length % ROWS_PER_REPORT === 0) progress(`Read ${groupDigits(rows.length)} rows`);
  });

  const heldBack = new Map<number, string>();
  const blame: Blame = ({ row }, field, cause, other) => {
    sheet.blame(row, field, cause);
    if (other) heldBack.set(other.row, `${other[field]} is also in row ${row}`);
  };
  checkAgainstEachOther(rows, blame);
  const handovers = await inSnapshot(store.pool, (tx) => checkAgainstRecords(tx, rows, blame), INDEX_PLANS_ONLY);
  const faulty = new Set(sheet.blamed.map(({ row }) => row));
  return { ...sortOut(rows, handovers, faulty, heldBack), rows, totalRows, readToEnd };
}
