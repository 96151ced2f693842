import { tidy } from '@kinkeli/core';
import { InvalidArgumentError } from 'commander';
import { asOnlyImport } from '../../accounts/record-locks';
import { COLUMNS, FIELDS, headingOf, type Field } from '../../accounts/records/columns';
import type { ChosenColumns } from '../../production/headings';
import { vocabulary } from '../../support/vocabulary';
import { REASON_OPTION, type DeclareCommand } from '../command';
import { progress } from '../terminal';
import { importCustomers, type ImportOptions } from './import';

const columns = Object.values(COLUMNS).map(
  ({ spellings, mayBeAbsent }) => `  ${spellings.slice(0, 2).join(' or ')}${mayBeAbsent ? ' (optional)' : ''}`,
);

function chooseColumn(typed: string, earlier: ChosenColumns<Field> = []): ChosenColumns<Field> {
  const [, heading, name = ''] = /^(.*\S) ?= ?(.*)$/.exec(tidy(typed)) ?? [];
  const field = name ? vocabulary(COLUMNS)(name)?.meaning : null;
  if (heading && field !== undefined) return [...earlier, { heading, field }];
  throw new InvalidArgumentError(
    `Write the file's heading, then "=", then one of: ${FIELDS.map(headingOf).join(', ')}.`,
  );
}

export const importCommand: DeclareCommand = (program, { withPool, withStore, author }) =>
  program
    .command('import')
    .description('load customers, accounts and opening balances, and update known customers; needs MEMBER_CODES')
    .argument('<file>', 'CSV in UTF-8, one row an account')
    .option('--dry-run', 'check the file and list what would change, without changing it')
    .option('--rejected <file>', 'write the rejected rows there, with their causes, to be corrected and imported')
    .option('--skip-rejected', 'import the other customers even if some rows are rejected')
    .option(
      '--column <heading=field>',
      'read a column as that field, as in "Contact=Phone", or not at all, as in "Genre="; repeatable',
      chooseColumn,
    )
    .option(...REASON_OPTION)
    .addHelpText('after', `\nColumns, in any order:\n${columns.join('\n')}`)
    .action((file: string, options: ImportOptions & { reason?: string }) =>
      withStore((store) => {
        const run = () => importCustomers(store, file, options, author(options.reason));
        const onWait = () => progress('Waiting for another import to end');
        return options.dryRun ? run() : withPool((lockPool) => asOnlyImport(lockPool, onWait, run));
      }),
    );
