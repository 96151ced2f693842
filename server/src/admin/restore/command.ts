import { formatXof, parseIban, tidy, tidyIdentifier } from '@kinkeli/core';
import { z } from 'zod';
import { OperatorError } from '../../production/operator-error';
import { text } from '../../production/values';
import { as, REASON_OPTION, type DeclareCommand } from '../command';
import { printTable, say } from '../terminal';
import { holdAfterRestore, liftHold } from './hold';
import { recoverRuns } from './lost-runs';
import { latestRestore, recoverTransfer, type LostTransfer } from './lost-transfers';

export const afterRestoreCommand: DeclareCommand = (program, { withStore, author }) =>
  program
    .command('after-restore')
    .description('run before any server starts on a restored database: nothing leaves the bank until --lift')
    .option('--lift', 'end the hold, after reconcile; needs MEMBER_CODES')
    .option('--without-reports', "lift although the network's reports have not come; schedules in doubt are paused")
    .option(...REASON_OPTION)
    .action(({ lift, withoutReports, reason }: { lift?: true; withoutReports?: true; reason?: string }) =>
      withStore(async (store) => {
        if (!lift) {
          if (withoutReports) throw new OperatorError('--without-reports goes with --lift.');
          say((await holdAfterRestore(store, author(reason))) ? 'The hold is on.' : 'The hold was already on.');
          return say('Schedules and transfers to other institutions wait, and no unknown payment is called unsent.');
        }
        const lifted = await liftHold(store, author(reason), withoutReports ?? false);
        say('The hold is lifted.');
        printTable([
          ['Scheduled runs booked from the reports', lifted.runsBooked],
          ['Schedules paused for lack of a report', lifted.schedulesPaused],
          ['Waiting transfers failed: no funds, frozen or blocked', lifted.transfersFailed],
        ]);
      }),
    );

const directions = text.toLowerCase().pipe(z.enum(['in', 'out'], 'must be in or out'));
const names = text.overwrite(tidy).min(1, 'must not be empty').max(140, 'must have at most 140 characters');

type Arguments = [string?, LostTransfer['direction']?, string[]?, { name?: string; reason?: string }?];

export const recoverCommand: DeclareCommand = (program, { withStore, author }) =>
  program
    .command('recover')
    .description(
      "book a transfer that a restore lost, from the network's report; alone, book the lost scheduled runs; needs MEMBER_CODES",
    )
    .argument('[reference]', 'an end-to-end id that reconcile finds in the report and not in the books', tidyIdentifier)
    .argument('[direction]', 'in if the customer was paid, out if they paid', as(directions))
    .argument('[iban...]', "the customer's account")
    .option('--name <text>', "the other party's name, for History", as(names))
    .option(...REASON_OPTION)
    .action((...[reference, direction, words = [], { name, reason } = {}]: Arguments) =>
      withStore(async (store) => {
        if (!reference) {
          const booked = await recoverRuns(store, (await latestRestore(store)).heldAt, author(reason));
          return say(`Scheduled runs booked from the reports: ${booked}`);
        }
        const iban = parseIban(words.join(' '));
        if (!direction || !iban.ok) throw new OperatorError('Give a reference, in or out, and a valid IBAN.');
        const amount = await recoverTransfer(store, { reference, direction, iban: iban.value, name }, author(reason));
        const verb = direction === 'in' ? 'credited' : 'debited';
        say(`${iban.value} is ${verb} ${formatXof(amount)}. The customer has been notified.`);
      }),
    );
