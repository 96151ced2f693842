import { groupDigits, tidyIdentifier } from '@kinkeli/core';
import type { Store } from '../../context';
import { bulkWrite, insertInto } from '../../database/statements';
import { OperatorError, quoted } from '../../production/operator-error';
import { acknowledgements } from '../../store/tables/review';
import { transact } from '../../store/transact';
import type { Author } from '../../store/unit-of-work';
import { REASON_OPTION, type DeclareCommand } from '../command';
import { asText, say, type Line } from '../terminal';
import { withWindow } from './command';
import { readLists, type ReviewOptions } from './read';

const insertAcknowledgements = bulkWrite(insertInto(acknowledgements, (insert) => insert.onConflictDoNothing()));

const namesOf = (line: Line): string[] =>
  [line.Id, line.Reference].filter(Boolean).map((cell) => asText(cell).toLowerCase());

/** With no names, it takes every line that can be acknowledged. */
async function acknowledge(store: Store, typed: string[], window: ReviewOptions, author: Author): Promise<void> {
  const open = (await readLists(store, window))
    .filter(({ needs }) => needs === 'acknowledgement')
    .flatMap(({ title, lines }) => lines.map((line) => ({ title, line, id: asText(line.Id), names: namesOf(line) })));
  const wanted = typed.map((name) => tidyIdentifier(name).toLowerCase());
  const unknown = typed.find((_, index) => !open.some(({ names }) => names.includes(wanted[index] ?? '')));
  if (unknown !== undefined)
    throw new OperatorError(
      `Nothing was changed: review lists no line ${quoted(unknown)} that can be acknowledged. What is pending takes "resolve", and a debt "debt".`,
    );

  const chosen = open.filter(({ names }) => wanted.length === 0 || names.some((name) => wanted.includes(name)));
  await transact(store, {}, (work, tx) => {
    for (const { id, title, line } of chosen) {
      const note = `${id} (${[title, line.Reference ?? line.Customer].filter(Boolean).map(asText).join(', ')})`;
      work.audit({ action: 'acknowledge', note, ...author });
    }
    return insertAcknowledgements(
      tx,
      chosen.map(({ id }) => ({ id, createdAt: work.now })),
    );
  });
  say(`Lines acknowledged: ${groupDigits(chosen.length)}`);
}

export const acknowledgeCommand: DeclareCommand = (program, { withStore, author }) =>
  withWindow(program.command('acknowledge'))
    .description('take lines that you have dealt with off review; it moves no money')
    .argument('[lines...]', 'their ids or references, as review shows them')
    .option('--all', 'every line that has an id')
    .requiredOption(...REASON_OPTION)
    .action(
      (names: string[], { all = false, reason, ...window }: ReviewOptions & { all?: boolean; reason: string }) => {
        if (all === names.length > 0) throw new OperatorError('Give either some lines or --all.');
        return withStore((store) => acknowledge(store, names, window, author(reason)));
      },
    );
