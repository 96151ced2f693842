import { program } from 'commander';
import { openPool } from '../database/connect';
import { migrateDatabase } from '../database/migrate';
import { readDatabaseUrl } from '../production/deployment';
import { launch } from '../production/launch';

program
  .command('migrate')
  .description('create the tables, or bring them up to this version')
  .action(async () => {
    const pool = openPool(readDatabaseUrl(process.env), 1);
    await migrateDatabase(pool).finally(() => pool.end());
  });

await launch(() => program.parseAsync());
