import { formatXof, groupDigits } from '@kinkeli/core';
import { registerCustomers } from '../../accounts/register';
import type { Store } from '../../context';
import { openDatabase } from '../../database/connect';
import { OperatorError, quoted } from '../../production/operator-error';
import { openSpreadsheet } from '../../production/spreadsheet';
import { printIncompleteRecords } from '../directory-review';
import { printTable, progress, say } from '../terminal';
import { COLUMNS, type Values } from './columns';
import { checkConflicts } from './conflicts';
import { readRow, toRecords, type Row } from './rows';

const ROWS_PER_REPORT = 10_000;

export async function importCustomers(store: Store, path: string): Promise<void> {
  const sheet = openSpreadsheet(path, COLUMNS);
  const now = store.clock.now();
  const rows: Row[] = [];
  sheet.eachRow((number, cell) => {
    const { row, faults } = readRow(number, cell, store.settings, now);
    for (const [field, fault] of faults) sheet.blame(number, field, fault);
    if (rows.push(row) % ROWS_PER_REPORT === 0) progress(`Read ${groupDigits(rows.length)} rows`);
  });
  await checkConflicts(openDatabase(store.pool), rows, sheet.blame);

  const faults = sheet.faults();
  if (faults.length > 0) throw new OperatorError(`Nothing was imported. Errors: ${groupDigits(faults.length)}`, faults);
  if (rows.length === 0) throw new OperatorError('The file has no row under its header.');

  // With no fault, every row is whole.
  const done = await registerCustomers(store, toRecords(rows as Values[]), (written, total) =>
    progress(`Wrote ${groupDigits(written)} of ${groupDigits(total)} customers`),
  );
  say('Imported.');
  printTable([
    ['New customers', groupDigits(done.newCustomers)],
    ['Updated customers', groupDigits(done.updatedCustomers)],
    ['New accounts', groupDigits(done.newAccounts)],
    ['Credited to them', formatXof(done.credited)],
    ['Known accounts, left as they are', groupDigits(rows.length - done.newAccounts)],
  ]);
  if (sheet.ignored.length > 0) say(`Columns that were not read: ${sheet.ignored.map(quoted).join(', ')}`);
  await printIncompleteRecords(openDatabase(store.pool));
}
