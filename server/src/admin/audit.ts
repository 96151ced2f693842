import type { Store } from '../context';
import { auditLedger } from '../ledger/audit';
import { OperatorError } from '../production/operator-error';
import type { DeclareCommand } from './command';
import { printTable, say } from './terminal';

async function audit({ pool }: Store): Promise<void> {
  const findings = await auditLedger(pool);
  printTable(findings.map(({ rule, violations }) => [violations > 0 ? 'BROKEN' : 'ok', rule]));
  const broken = findings
    .filter(({ violations }) => violations > 0)
    .map(({ rule, violations, examples }) => `${rule}: broken by ${violations}, such as ${examples.join(', ')}`);
  if (broken.length > 0) throw new OperatorError('The ledger is not sound:', broken);
  say('The ledger is sound.');
}

export const auditCommand: DeclareCommand = (program, { withStore }) =>
  program
    .command('audit')
    .description("check the ledger's invariants, and exit with 1 if any is broken")
    .action(() => withStore(audit));
