import { z } from 'zod';
import { putAccountStatus } from '../bank/account-status';
import { text } from '../production/values';
import { unlessRefused } from './bank-refusals';
import { as, REASON_OPTION, type DeclareCommand } from './command';
import { say } from './terminal';

const ACTIONS = {
  freeze: { status: 'frozen', effect: 'It still receives, and only a forced posting debits it.' },
  reopen: { status: 'open', effect: 'It can pay and receive.' },
  close: { status: 'closed', effect: 'Its aliases, schedules and requests are gone, and its history stays.' },
} as const;

const actions = text.toLowerCase().pipe(z.enum(['freeze', 'reopen', 'close'], 'must be freeze, reopen or close'));

export const accountCommand: DeclareCommand = (program, { withStore, author }) =>
  program
    .command('account')
    .description('freeze, reopen or close an account')
    .argument('<iban>', 'in quotes, if it has spaces')
    .argument('<action>', 'freeze, reopen or close', as(actions))
    .option(...REASON_OPTION)
    .action((iban: string, action: keyof typeof ACTIONS, { reason }: { reason?: string }) =>
      withStore(async (store) => {
        const { status, effect } = ACTIONS[action];
        const account = unlessRefused(await putAccountStatus(store, { iban, status, reason }, author().actor), iban);
        say(`${account.iban} is ${status}. ${effect}`);
      }),
    );
