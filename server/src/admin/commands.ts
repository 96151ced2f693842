import { Command } from 'commander';
import { DrizzleQueryError } from 'drizzle-orm';
import { userInfo } from 'node:os';
import pg from 'pg';
import { openPool } from '../database/connect';
import { isOutage } from '../database/failures';
import { systemClock } from '../gateways/clock';
import { ClosedAccountError } from '../ledger/post';
import { databaseError, demandMigrated } from '../production/database';
import { readDatabaseUrl } from '../production/deployment';
import { onDemand, type Environment } from '../production/environment';
import { OperatorError } from '../production/operator-error';
import { SETTINGS } from '../production/settings';
import { accountCommand } from './account';
import { auditCommand } from './audit';
import { blockCommand, unblockCommand } from './blocking';
import { clearWaitsCommand } from './clear-waits';
import type { CommandContext, DeclareCommand } from './command';
import { debtCommand } from './debt';
import { importCommand } from './import/command';
import { limitCommand } from './limit';
import { migrateCommand } from './migrate';
import { postCommand } from './post';
import { reconcileCommand } from './reconcile/command';
import { reportCommand } from './report';
import { reregisterCommand } from './reregister';
import { resolveCommand } from './resolve';
import { afterRestoreCommand, recoverCommand } from './restore/command';
import { acknowledgeCommand } from './review/acknowledge';
import { reviewCommand } from './review/command';
import { showCommand } from './show/command';
import { statementCommand } from './statement';

/** In the order of the help. */
const COMMANDS: DeclareCommand[] = [
  migrateCommand,
  importCommand,
  auditCommand,
  reportCommand,
  reconcileCommand,
  reviewCommand,
  acknowledgeCommand,
  showCommand,
  statementCommand,
  resolveCommand,
  debtCommand,
  afterRestoreCommand,
  recoverCommand,
  reregisterCommand,
  postCommand,
  accountCommand,
  limitCommand,
  blockCommand,
  unblockCommand,
  clearWaitsCommand,
];

export function createCommands(environment: Environment): Command {
  async function withPool(work: (pool: pg.Pool) => Promise<void>): Promise<void> {
    const pool = openPool(readDatabaseUrl(environment), 1);
    try {
      await work(pool);
    } catch (error) {
      if (error instanceof ClosedAccountError)
        throw new OperatorError(`Nothing was changed: ${error.message}. Reopen the account first.`);
      const failed = error instanceof pg.DatabaseError || error instanceof DrizzleQueryError || isOutage(error);
      throw failed ? databaseError(error) : error;
    } finally {
      await pool.end();
    }
  }

  const context: CommandContext = {
    environment,
    withPool,
    withStore: (work) =>
      withPool(async (pool) => {
        await demandMigrated(pool);
        await work({ pool, clock: systemClock, settings: onDemand(SETTINGS, environment) });
      }),
    author: (reason) => ({ actor: environment.SUDO_USER ?? userInfo().username, reason }),
  };

  const program = new Command('npm run admin --')
    .description("Kinkeli's commands for the bank's operator. Each needs DATABASE_URL, and can run beside the server.")
    .exitOverride();
  for (const declare of COMMANDS) declare(program, context);
  return program;
}
