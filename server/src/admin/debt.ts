import { formatXof } from '@kinkeli/core';
import type { Store } from '../context';
import { OperatorError } from '../production/operator-error';
import { decideOldDebt, type DebtDecision } from '../transfers/old-debts';
import { say } from './terminal';

export async function debt(store: Store, decision: DebtDecision): Promise<void> {
  const amount = await decideOldDebt(store, decision);
  if (amount === 0) throw new OperatorError(`Nothing was changed: ${decision.reference} has no old debt.`);
  say(
    decision.action === 'apply'
      ? `${formatXof(amount)} is debited from the customer's account. They have been notified.`
      : `The debt of ${formatXof(amount)} is dismissed. No balance changed.`,
  );
}
