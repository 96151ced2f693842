import { fold, tidy } from '@kinkeli/core';
import { createInterface } from 'node:readline';

/** False for a script, a pipe or a scheduled job, which must never be left waiting for an answer. */
export const isTerminal = (): boolean => Boolean(process.stdin.isTTY && process.stdout.isTTY);

/** Ctrl-C and Ctrl-D answer nothing. */
export function ask(question: string): Promise<string> {
  const reader = createInterface({ input: process.stdin, output: process.stdout });
  return new Promise<string>((resolve) => {
    reader.once('close', () => resolve(''));
    reader.question(`${tidy(question)} `, (answer) => resolve(fold(answer)));
  }).finally(() => reader.close());
}

/** It takes a yes in each of the bank's three languages. */
export const confirm = async (question: string): Promise<boolean> =>
  ['y', 'yes', 'o', 'oui', 's', 'sim'].includes(await ask(`${question} [y/N]`));
