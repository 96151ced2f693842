import { formatIban, localDay, parseIban } from '@kinkeli/core';
import { findHolderOfIban } from '../accounts/holders';
import type { Store } from '../context';
import { openDatabase } from '../database/connect';
import { OperatorError, quoted } from '../production/operator-error';
import { readStatement } from '../statements/read';
import { as, CSV_OPTION, type DeclareCommand } from './command';
import { nameOf } from './customers';
import { day, DAY_HELP } from './days';
import { printTable, say, xof, type Cell } from './terminal';

interface Options {
  from?: string;
  to?: string;
  csv?: boolean;
}

async function statement({ pool, clock }: Store, typed: string, options: Options): Promise<void> {
  const db = openDatabase(pool);
  const iban = parseIban(typed);
  if (!iban.ok) throw new OperatorError(`${quoted(typed)} is not an IBAN. Check each character.`);
  const holder = await findHolderOfIban(db, iban.value);
  if (!holder) throw new OperatorError(`The bank has no account ${quoted(typed)}.`);

  const { country } = holder.user;
  const { to = localDay(clock.now(), country), from = `${to.slice(0, 7)}-01`, csv } = options;
  if (from > to) throw new OperatorError(`The period starts on ${from}, which is after its end, ${to}.`);
  const { openingBalance, lines, closingBalance } = await readStatement(db, holder.account.id, { from, to, country });

  const balance = (on: string, label: string, francs: number): Cell[] => [
    on,
    '',
    '',
    '',
    label,
    '',
    '',
    '',
    xof(francs),
  ];
  if (!csv) say(`${formatIban(iban.value)}, of ${nameOf(holder.user)}, from ${from} to ${to}`);
  printTable(
    [
      ['Day', 'Time (UTC)', 'Kind', 'Reference', 'Label', 'Reason', 'Amount', 'Fee', 'Balance'],
      balance(from, 'Opening balance', openingBalance),
      ...lines.map(({ bookedAt, kind, reference, label, reason, amount, fee, balanceAfter }) => [
        ...[localDay(bookedAt, country), new Date(bookedAt), kind, reference, label, reason],
        ...[amount, fee, balanceAfter].map(xof),
      ]),
      balance(to, 'Closing balance', closingBalance),
    ],
    { csv },
  );
}

export const statementCommand: DeclareCommand = (program, { withStore }) =>
  program
    .command('statement')
    .description("give an account's opening balance, each line with its fee, and its closing balance")
    .argument('<iban...>')
    .option('--from <day>', `${DAY_HELP}; by default, the first of the last day's month`, as(day))
    .option('--to <day>', "the last day, in the holder's country; by default, today", as(day))
    .option(...CSV_OPTION)
    .action((words: string[], options: Options) => withStore((store) => statement(store, words.join(' '), options)));
