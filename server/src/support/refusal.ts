import { SECOND, type ErrorCode, type Refusal } from '@kinkeli/core';

/** An expected "no". It is returned, never thrown, so that what was decided along with it still commits. */
export class Refused {
  constructor(readonly body: Refusal) {}
}

export type Outcome<T> = T | Refused;

export const refuse = (errorCode: ErrorCode, details?: Omit<Refusal, 'errorCode'>): Refused =>
  new Refused({ errorCode, ...details });

export const isRefused = (outcome: unknown): outcome is Refused => outcome instanceof Refused;

export const refuseUntil = (errorCode: ErrorCode, time: Date, now: Date): Refused =>
  refuse(errorCode, { retryAfter: Math.ceil((time.getTime() - now.getTime()) / SECOND) });
