import { CommanderError } from 'commander';
import { launch } from '../production/launch';
import { createCommands } from './commands';

await launch(async () => {
  try {
    await createCommands(process.env).parseAsync();
  } catch (error) {
    // It has printed its help, or what is wrong with the arguments.
    if (!(error instanceof CommanderError)) throw error;
    process.exitCode = error.exitCode;
  }
});
