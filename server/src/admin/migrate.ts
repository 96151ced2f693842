import { migrateDatabase } from '../database/migrate';
import type { DeclareCommand } from './command';
import { say } from './terminal';

export const migrateCommand: DeclareCommand = (program, { withPool }) =>
  program
    .command('migrate')
    .description('create the tables, or bring them up to this version')
    .action(() => withPool((pool) => migrateDatabase(pool).then(() => say('The database is up to date.'))));
