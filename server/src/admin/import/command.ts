import type { DeclareCommand } from '../command';
import { COLUMNS } from './columns';
import { importCustomers } from './import';

const columns = Object.values(COLUMNS).map(
  ({ headings, mayBeAbsent }) => `  ${headings.slice(0, 2).join(' or ')}${mayBeAbsent ? ' (optional)' : ''}`,
);

export const importCommand: DeclareCommand = (program, { withStore }) =>
  program
    .command('import')
    .description('load customers, accounts and opening balances, and update known customers; needs MEMBER_CODES')
    .argument('<file>', 'CSV in UTF-8, one row an account')
    .addHelpText('after', `\nColumns, in any order:\n${columns.join('\n')}`)
    .action((file: string) => withStore((store) => importCustomers(store, file)));
