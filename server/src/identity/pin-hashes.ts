import { hash, verify } from '@node-rs/argon2';
import { availableParallelism } from 'node:os';
import pLimit from 'p-limit';
import type { Context } from '../context';
import { UNAVAILABLE } from '../http/replies';
import type { Outcome } from '../support/refusal';
import { withinShare } from '../support/shares';

// A hash takes tens of milliseconds of a core and may queue, so neither function is called inside a transaction.

/** Half the cores, and never more than half of Node's four worker threads, which also resolve host names. */
const inTurn = pLimit(availableParallelism() < 4 ? 1 : 2);

const bounded = <Result>(context: Context, work: () => Promise<Result>) =>
  withinShare<Outcome<Result>>(
    context,
    'argon2',
    () => inTurn(work),
    () => UNAVAILABLE,
  );

const peppered = ({ settings }: Context) => ({ secret: Buffer.from(settings.secrets.pinPepper) });

/** With the library's defaults: argon2id, 19 MiB, two passes. */
export const hashPin = (context: Context, pin: string): Promise<Outcome<string>> =>
  bounded(context, () => hash(pin, peppered(context)));

export const verifyPin = (context: Context, pinHash: string, pin: string): Promise<Outcome<boolean>> =>
  bounded(context, () => verify(pinHash, pin, peppered(context)));
