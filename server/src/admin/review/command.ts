import { groupDigits, MINUTE } from '@kinkeli/core';
import type { Command } from 'commander';
import type { Store } from '../../context';
import { openDatabase } from '../../database/connect';
import { OperatorError } from '../../production/operator-error';
import { whole } from '../../production/values';
import { OVERDUE_AFTER } from '../../transfers/watch';
import { as, CSV_OPTION, type DeclareCommand } from '../command';
import { incompleteRecords, SHOWN } from '../directory-review';
import { printSections, say } from '../terminal';
import { readLists, type ReviewOptions } from './read';

type Options = ReviewOptions & { all?: boolean; check?: boolean; csv?: boolean };

export async function review(store: Store, { check, csv, all = csv, ...window }: Options): Promise<void> {
  const lists = await readLists(store, window);
  const open = lists.filter(({ needs, lines }) => needs !== 'nothing' && lines.length > 0);
  const sections = (check ? open : lists).map(({ title, lines, long }) => ({
    title,
    lines: long && !all ? lines.slice(0, SHOWN) : lines,
    total: lines.length,
  }));
  if (!check) return printSections([...sections, await incompleteRecords(openDatabase(store.pool), all)], { csv });

  printSections(sections, { csv });
  const count = open.reduce((sum, { lines }) => sum + lines.length, 0);
  if (count > 0) throw new OperatorError(`Lines that need a person: ${groupDigits(count)}`);
  if (!csv) say('Nothing needs a person.');
}

export const withWindow = (command: Command): Command =>
  command
    .option(
      '--minutes <n>',
      'how long a transfer or callback has waited',
      as(whole(0, 1_000_000)),
      OVERDUE_AFTER / MINUTE,
    )
    .option('--days <n>', 'how far back to list callbacks and scores', as(whole(1, 10_000)), 7);

export const reviewCommand: DeclareCommand = (program, { withStore }) =>
  withWindow(program.command('review'))
    .description(
      'list what needs a person: pending transfers and returns, contradictions, kept callbacks, fraud scores',
    )
    .option('--all', 'show the long lists whole: notices, records and directory entries')
    .option('--check', 'leave out what is only for information, and exit with 1 if anything is left')
    .option(...CSV_OPTION)
    .action((options: Options) => withStore((store) => review(store, options)));
