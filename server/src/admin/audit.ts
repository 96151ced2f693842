import type { Store } from '../context';
import { auditLedger } from '../ledger/audit';
import { OperatorError } from '../production/operator-error';
import { printTable, say } from './terminal';

export async function audit({ pool }: Store): Promise<void> {
  const findings = await auditLedger(pool);
  printTable(findings.map(({ rule, violations }) => [violations > 0 ? 'BROKEN' : 'ok', rule]));
  const broken = findings
    .filter(({ violations }) => violations > 0)
    .map(({ rule, violations, examples }) => `${rule}: broken by ${violations}, such as ${examples.join(', ')}`);
  if (broken.length > 0) throw new OperatorError('The ledger is not sound:', broken);
  say('The ledger is sound.');
}
