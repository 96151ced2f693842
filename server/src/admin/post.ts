import { formatXof } from '@kinkeli/core';
import { z } from 'zod';
import { LARGEST_POSTING, postingId, postingLabel, type BankInput } from '../bank/contract';
import { putPosting } from '../bank/postings';
import { francs, text } from '../production/values';
import { unlessRefused } from './bank-refusals';
import { as, REASON_OPTION, type DeclareCommand } from './command';
import { say } from './terminal';

const sides = text.toLowerCase().pipe(z.enum(['credit', 'debit'], 'must be credit or debit'));
const amounts = francs.refine(
  (amount) => amount > 0 && amount <= LARGEST_POSTING,
  `must be from 1 to ${formatXof(LARGEST_POSTING)}`,
);

type Options = Omit<BankInput<'putPosting'>, 'iban' | 'amount'>;

export const postCommand: DeclareCommand = (program, { withStore, author }) =>
  program
    .command('post')
    .description('credit or debit an account; needs BANK_NAME, SUPPORT_PHONE and SUPPORT_EMAIL')
    .argument('<iban>', 'in quotes, if it has spaces')
    .argument('<side>', 'credit or debit', as(sides))
    .argument('<amount>', 'in whole francs', as(amounts))
    .requiredOption(
      '--id <text>',
      "such as the voucher's number; run again with it, the command posts nothing more",
      as(postingId),
    )
    .requiredOption('--label <text>', 'what the customer reads in History', as(postingLabel))
    .option('--force', 'debit a frozen account, or more than is available')
    .option(...REASON_OPTION)
    .action((iban: string, side: z.output<typeof sides>, amount: number, options: Options) =>
      withStore(async (store) => {
        const order = { ...options, iban, amount: side === 'credit' ? amount : -amount };
        const posted = unlessRefused(await putPosting(store, order, author().actor), iban);
        say(`${posted.id}: ${posted.iban} was ${side}ed ${formatXof(amount)} at ${posted.bookedAt}.`);
        say(`That left a balance of ${formatXof(posted.balanceAfter)}.`);
      }),
    );
