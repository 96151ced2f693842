import { formatXof, tidyIdentifier } from '@kinkeli/core';
import { z } from 'zod';
import type { Store } from '../context';
import { OperatorError } from '../production/operator-error';
import { text } from '../production/values';
import { decideOldDebt, type DebtDecision } from '../transfers/old-debts';
import { as, REASON_OPTION, type DeclareCommand } from './command';
import { say } from './terminal';

async function debt(store: Store, decision: DebtDecision): Promise<void> {
  const amount = await decideOldDebt(store, decision);
  if (amount === 0) throw new OperatorError(`Nothing was changed: ${decision.reference} has no old debt.`);
  say(
    decision.action === 'apply'
      ? `${formatXof(amount)} is debited from the customer's account. They have been notified.`
      : `The debt of ${formatXof(amount)} is dismissed. No balance changed.`,
  );
}

const debtAction = text.toLowerCase().pipe(z.enum(['apply', 'dismiss'], 'must be apply or dismiss'));

export const debtCommand: DeclareCommand = (program, { withStore, author }) =>
  program
    .command('debt')
    .description("debit an old debt that review lists from the customer's account, or dismiss it")
    .argument('<reference>', "the corrected transfer's end-to-end id", tidyIdentifier)
    .argument('<action>', 'apply or dismiss', as(debtAction))
    .requiredOption(...REASON_OPTION)
    .action((reference: string, action: DebtDecision['action'], { reason }: { reason: string }) =>
      withStore((store) => debt(store, { reference, action, ...author(reason) })),
    );
