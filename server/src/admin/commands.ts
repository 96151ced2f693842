import { tidy, tidyIdentifier } from '@kinkeli/core';
import { Command, InvalidArgumentError } from 'commander';
import { DrizzleQueryError } from 'drizzle-orm';
import { userInfo } from 'node:os';
import pg from 'pg';
import { z } from 'zod';
import type { Store } from '../context';
import { openPool } from '../database/connect';
import { isOutage } from '../database/failures';
import { migrateDatabase } from '../database/migrate';
import { systemClock } from '../gateways/clock';
import { databaseError, demandMigrated } from '../production/database';
import { readDatabaseUrl } from '../production/deployment';
import { onDemand, type Environment } from '../production/environment';
import { OperatorError } from '../production/operator-error';
import { SETTINGS } from '../production/settings';
import { text, whole } from '../production/values';
import { audit } from './audit';
import { block, unblock } from './blocking';
import { debt } from './debt';
import { COLUMNS } from './import/columns';
import { importCustomers } from './import/import';
import { reregister, reregisterAll } from './reregister';
import { resolve } from './resolve';
import { review } from './review';
import { say } from './terminal';

const CUSTOMER = 'customer number, e-mail address, or phone number with its calling code';
const REASON = ['--reason <text>', 'why, for the audit trail'] as const;

const as =
  <T>(schema: z.ZodType<T>) =>
  (typed: string): T => {
    const read = schema.safeParse(typed);
    if (!read.success) throw new InvalidArgumentError(`It ${read.error.issues[0]?.message}.`);
    return read.data;
  };

const outcome = text.toLowerCase().pipe(z.enum(['settled', 'rejected'], 'must be settled or rejected'));
const debtAction = text.toLowerCase().pipe(z.enum(['apply', 'dismiss'], 'must be apply or dismiss'));
const reason = text.overwrite(tidy).min(1, 'must not be empty').max(500, 'must have at most 500 characters');

export function createCommands(environment: Environment): Command {
  const signed = (why = 'no reason given') => `${why} (by ${environment.SUDO_USER ?? userInfo().username})`;

  async function withPool(work: (pool: pg.Pool) => Promise<void>): Promise<void> {
    const pool = openPool(readDatabaseUrl(environment), 1);
    try {
      await work(pool);
    } catch (error) {
      const failed = error instanceof pg.DatabaseError || error instanceof DrizzleQueryError || isOutage(error);
      throw failed ? databaseError(error) : error;
    } finally {
      await pool.end();
    }
  }

  const withStore = (work: (store: Store) => Promise<void>) =>
    withPool(async (pool) => {
      await demandMigrated(pool);
      await work({ pool, clock: systemClock, settings: onDemand(SETTINGS, environment) });
    });

  const program = new Command('npm run admin --')
    .description("Kinkeli's commands for the bank's operator. Each needs DATABASE_URL, and can run beside the server.")
    .exitOverride();

  program
    .command('migrate')
    .description('create the tables, or bring them up to this version')
    .action(() => withPool((pool) => migrateDatabase(pool).then(() => say('The database is up to date.'))));

  const columns = Object.values(COLUMNS).map(
    ({ headings, mayBeAbsent }) => `  ${headings.slice(0, 2).join(' or ')}${mayBeAbsent ? ' (optional)' : ''}`,
  );
  program
    .command('import')
    .description('load customers, accounts and opening balances, and update known customers; needs MEMBER_CODES')
    .argument('<file>', 'CSV in UTF-8, one row an account')
    .addHelpText('after', `\nColumns, in any order:\n${columns.join('\n')}`)
    .action((file: string) => withStore((store) => importCustomers(store, file)));

  program
    .command('audit')
    .description("check the ledger's invariants, and exit with 1 if any is broken")
    .action(() => withStore(audit));

  program
    .command('review')
    .description(
      'list what needs a person: pending transfers and returns, contradictions, kept callbacks, fraud scores',
    )
    .option('--minutes <n>', 'how long a transfer or callback has waited', as(whole(0, 1_000_000)), 5)
    .option('--days <n>', 'how far back to list callbacks and scores', as(whole(1, 10_000)), 7)
    .option('--all', 'name every customer on the lists of records and directory entries, not only the first')
    .action((window: { minutes: number; days: number; all?: boolean }) => withStore((store) => review(store, window)));

  program
    .command('resolve')
    .description(
      "enter the true outcome of a transfer or return, from the network's report; crediting one needs PARTICIPANTS_FILE",
    )
    .argument('<reference>', "a transfer's end-to-end id, or a return's message id", tidyIdentifier)
    .argument('<outcome>', 'settled or rejected', as(outcome))
    .requiredOption(...REASON, as(reason))
    .action((reference: string, verdict: z.output<typeof outcome>, options: { reason: string }) =>
      withStore((store) => resolve(store, { reference, outcome: verdict, reason: signed(options.reason) })),
    );

  program
    .command('debt')
    .description("debit an old debt that review lists from the customer's account, or dismiss it")
    .argument('<reference>', "the corrected transfer's end-to-end id", tidyIdentifier)
    .argument('<action>', 'apply or dismiss', as(debtAction))
    .requiredOption(...REASON, as(reason))
    .action((reference: string, action: z.output<typeof debtAction>, options: { reason: string }) =>
      withStore((store) => debt(store, { reference, action, reason: signed(options.reason) })),
    );

  program
    .command('reregister')
    .description("put a customer's outdated or refused entries in the network's directory again; their QR code changes")
    .argument('[customer...]', CUSTOMER)
    .option('--all', 'every customer whom review lists to register again')
    .option(...REASON, as(reason))
    .action((words: string[], { all = false, reason }: { all?: boolean; reason?: string }) => {
      const customer = words.join(' ');
      if (all === Boolean(customer)) throw new OperatorError('Give either a customer or --all.');
      return withStore((store) =>
        all ? reregisterAll(store, signed(reason)) : reregister(store, customer, signed(reason)),
      );
    });

  for (const [name, act, description] of [
    ['block', block, 'sign a customer out everywhere and stop their payments, as for a stolen phone'],
    ['unblock', unblock, 'let a blocked customer sign in again'],
  ] as const) {
    program
      .command(name)
      .description(description)
      .argument('<customer...>', CUSTOMER)
      .option(...REASON, as(reason))
      .action((words: string[], options: { reason?: string }) =>
        withStore((store) => act(store, words.join(' '), signed(options.reason))),
      );
  }
  return program;
}
