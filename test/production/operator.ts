import { AsyncLocalStorage } from 'node:async_hooks';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createCommands } from '@kinkeli/server/admin/commands';
import { systemClock } from '@kinkeli/server/gateways/clock';
import { onTestFinished, vi } from 'vitest';

const printed = new AsyncLocalStorage<string[]>();
const print = (line: string) => void printed.getStore()?.push(line);

/**
 * Runs the operator's commands in this process, on a test bank's database.
 * One resolves to all that it printed, or rejects with an error that has that as `printed`.
 */
export const operatorOf =
  (bank, settings = {}) =>
  async (...args: string[]) => {
    const lines: string[] = [];
    for (const stream of ['log', 'error']) vi.spyOn(console, stream).mockImplementation(print);
    const program = createCommands({ DATABASE_URL: bank.context.pool.options.connectionString, ...settings });
    for (const command of [program, ...program.commands]) command.configureOutput({ writeOut: print, writeErr: print });
    try {
      await printed.run(lines, () => program.parseAsync(args, { from: 'user' }));
    } catch (error) {
      if (error.exitCode !== 0) throw Object.assign(error, { printed: lines.join('\n') });
    }
    return lines.join('\n');
  };

/** The path of a file that lasts as long as the test. */
export function fileOf(content: string | Buffer): string {
  const folder = mkdtempSync(join(tmpdir(), 'kinkeli-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  writeFileSync(join(folder, 'list.csv'), content);
  return join(folder, 'list.csv');
}

/** Until the test ends, the commands go by the test bank's clock. */
export function followClockOf(bank): void {
  const clock = vi.spyOn(systemClock, 'now').mockImplementation(bank.now);
  onTestFinished(() => clock.mockRestore());
}
