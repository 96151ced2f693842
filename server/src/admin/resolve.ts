import { formatXof, tidyIdentifier } from '@kinkeli/core';
import { and, eq } from 'drizzle-orm';
import { z } from 'zod';
import type { Store } from '../context';
import { openDatabase } from '../database/connect';
import { OperatorError } from '../production/operator-error';
import { text } from '../production/values';
import { returns } from '../store/tables/transfers';
import { resolveTransfer, type ManualStatus } from '../transfers/resolve';
import { as, REASON_OPTION, type DeclareCommand } from './command';
import { say } from './terminal';

/** A return shows its transfer's reference, so that is what a customer quotes about it. */
async function namePendingReturns({ pool }: Store, reference: string): Promise<void> {
  const pending = await openDatabase(pool)
    .select({ id: returns.id })
    .from(returns)
    .where(and(eq(returns.endToEndId, reference), eq(returns.status, 'pending')));
  for (const { id } of pending) say(`A return of ${reference} is pending. To end that, give its own id: ${id}`);
}

export async function resolve(store: Store, manualStatus: ManualStatus): Promise<void> {
  const { reference, outcome } = manualStatus;
  const unchanged = (why: string) => new OperatorError(`Nothing was changed: ${reference} ${why}.`);
  const resolution = await resolveTransfer(store, manualStatus);
  await namePendingReturns(store, reference);
  if (typeof resolution === 'object') {
    const { name, iban, amount, balanceAfter } = resolution;
    const move = amount > 0 ? `credit ${formatXof(amount)} to` : `debit ${formatXof(-amount)} from`;
    throw new OperatorError(`Nothing was changed: ${reference} is final, and the network has not contradicted it.`, [
      `Making it ${outcome} would ${move} ${iban}, of ${name}, and leave a balance of ${formatXof(balanceAfter)}.`,
      'No money would move at the network. If its report bears you out, give --overturn.',
    ]);
  }
  switch (resolution) {
    case 'entered':
      return say(`${reference} is now ${outcome}. The customer has been notified.`);
    case 'corrected':
      return say(`${reference} is corrected to ${outcome}, by new entries. The customer has been notified.`);
    case 'confirmed':
      return say(`The books already agree on ${reference}. No money moved, and its contradictions are closed.`);
    case 'dropped':
      return say(`${reference} is now rejected. No money moved.`);
    case 'not_found':
      throw unchanged(
        'is not the reference of a transfer over the network, or of a return. Only another posting undoes a posting',
      );
    case 'not_settled':
      throw unchanged('returns a transfer that the books do not hold as settled');
    case 'too_much':
      throw unchanged('would, with the other returns, give back more than its transfer moved');
    case 'not_sent_yet':
      throw unchanged('has not been sent yet, which a running server will do');
    case 'returned':
      throw unchanged('was settled, and its money has gone back or is on its way');
    case 'no_account':
      throw unchanged('is for an account that the bank does not have');
  }
}

const outcomes = text.toLowerCase().pipe(z.enum(['settled', 'rejected'], 'must be settled or rejected'));

export const resolveCommand: DeclareCommand = (program, { withStore, author }) =>
  program
    .command('resolve')
    .description(
      "enter the true outcome of a transfer or return, from the network's report; crediting one needs PARTICIPANTS_FILE",
    )
    .argument('<reference>', "a transfer's end-to-end id, or a return's message id", tidyIdentifier)
    .argument('<outcome>', 'settled or rejected', as(outcomes))
    .requiredOption(...REASON_OPTION)
    .option('--overturn', 'correct a final status that the network has not contradicted')
    .action(
      (
        reference: string,
        outcome: ManualStatus['outcome'],
        { reason, overturn }: Pick<ManualStatus, 'reason' | 'overturn'>,
      ) => withStore((store) => resolve(store, { reference, outcome, overturn, ...author(reason) })),
    );
