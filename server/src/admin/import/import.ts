import { groupDigits, tidy } from '@kinkeli/core';
import { randomUUID } from 'node:crypto';
import { basename } from 'node:path';
import { COLUMNS, type Field } from '../../accounts/records/columns';
import type { Store } from '../../context';
import { openDatabase } from '../../database/connect';
import type { ChosenColumns } from '../../production/headings';
import { OperatorError, quoted } from '../../production/operator-error';
import { openSpreadsheet } from '../../production/spreadsheet';
import { transact } from '../../store/transact';
import type { Author } from '../../store/unit-of-work';
import { printIncompleteRecords } from '../directory-review';
import { printTable, say } from '../terminal';
import { listChanges, writeChanges } from './apply';
import { checkFile } from './check';
import { ADDED_HEADINGS, writeRejected } from './rejected';

export interface ImportOptions {
  dryRun?: boolean;
  column?: ChosenColumns<Field>;
  /** Where to write the rejected rows. */
  rejected?: string;
  skipRejected?: boolean;
}

export async function importCustomers(
  store: Store,
  path: string,
  options: ImportOptions,
  author: Author,
): Promise<void> {
  const { dryRun, column = [], rejected, skipRejected } = options;
  const sheet = openSpreadsheet(path, COLUMNS, column);
  const file = await checkFile(store, sheet);

  const faults = sheet.faults();
  const refusal = (outcome: string) => {
    const where = rejected
      ? `The rejected rows are in ${rejected}.`
      : 'Add --rejected FILE to get the rejected rows as a file.';
    return new OperatorError(`${outcome} ${file.readToEnd ? where : ''} Errors: ${groupDigits(faults.length)}`, faults);
  };
  if (faults.length > 0) {
    // The rows after an unclosed quotation mark would be neither imported nor among the rejected ones.
    if (rejected && file.readToEnd) writeRejected(rejected, sheet, file.heldBack);
    if (!skipRejected || !file.readToEnd || file.accepted.size === 0) throw refusal('Nothing was imported.');
  }
  if (file.accepted.size === 0) throw new OperatorError('The file has no row under its header.');

  let accounts = 0;
  for (const rows of file.accepted.values()) accounts += rows.length;

  if (dryRun) {
    const tally = await listChanges(store, file);
    say('Dry run: nothing was changed. The import would give:');
    printTable(tally.lines(accounts));
  } else {
    const subjectId = randomUUID();
    const audit = (action: string, note: string) =>
      transact(store, {}, (work) => work.audit({ action, subjectId, note: tidy(note), ...author }));
    await audit('import', `${basename(path)}, SHA-256 ${sheet.sha256()}`);
    const lines = (await writeChanges(store, file, author)).lines(accounts);
    await audit('importFinished', lines.map((line) => line.join(' ')).join('; '));
    say('Imported.');
    printTable(lines);
  }

  const unread = sheet.ignored.filter((heading) => !ADDED_HEADINGS.includes(heading));
  if (unread.length > 0) say(`Columns that were not read: ${unread.map(quoted).join(', ')}`);
  if (file.totalRows.length > 0) say(`Rows left out as totals: ${file.totalRows.join(', ')}`);
  if (!dryRun) await printIncompleteRecords(openDatabase(store.pool));
  if (faults.length > 0) throw refusal('Some rows were left out.');
}
