import { existsSync } from 'node:fs';
import { OperatorError } from './operator-error';

/** Runs a program in the folder where its command was typed, with that folder's `.env` under the environment. */
export async function launch(program: () => Promise<unknown>): Promise<void> {
  // npm has moved to the root of the package.
  process.chdir(process.env.INIT_CWD ?? '.');
  if (existsSync('.env')) process.loadEnvFile();
  try {
    await program();
  } catch (error) {
    if (!(error instanceof OperatorError)) throw error;
    console.error(error.message);
    process.exitCode = 1;
  }
}
