import { tidy } from '@kinkeli/core';
import { InvalidArgumentError, type Command } from 'commander';
import type pg from 'pg';
import type { z } from 'zod';
import type { Store } from '../context';
import type { Environment } from '../production/environment';
import { text } from '../production/values';
import type { Author } from '../store/unit-of-work';

export interface CommandContext {
  environment: Environment;
  /** For a database that may not be migrated. */
  withPool(work: (pool: pg.Pool) => Promise<void>): Promise<void>;
  withStore(work: (store: Store) => Promise<void>): Promise<void>;
  /** Whoever runs the command, with their reason, for the audit trail. */
  author(reason?: string): Author;
}

/** Adds one command to the program. */
export type DeclareCommand = (program: Command, context: CommandContext) => unknown;

/** Makes a schema into the parser of an argument or option. */
export const as =
  <T>(schema: z.ZodType<T>) =>
  (typed: string): T => {
    const read = schema.safeParse(typed);
    if (!read.success) throw new InvalidArgumentError(`It ${read.error.issues[0]?.message}.`);
    return read.data;
  };

const reason = text.overwrite(tidy).min(1, 'must not be empty').max(500, 'must have at most 500 characters');

export const REASON_OPTION = ['--reason <text>', 'why, for the audit trail', as(reason)] as const;
export const CSV_OPTION = ['--csv', 'print the table alone, as CSV'] as const;
