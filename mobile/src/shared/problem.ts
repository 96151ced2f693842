import type { ErrorCode, Parsed, Refusal } from '@kinkeli/core';

/** What can go wrong on the phone's side. `DROPPED` is a call whose answer nobody wants any more. */
type LocalCode =
  | 'OFFLINE'
  | 'UNREACHABLE'
  | 'DROPPED'
  | 'DEVICE_ERROR'
  | 'REQUIRED'
  | 'PIN_MISMATCH'
  | 'PIN_UNCHANGED'
  | 'PIN_CHANGE_UNKNOWN'
  | 'QR_OWN'
  | 'QR_UNKNOWN'
  | 'QR_NOT_PAID'
  | 'QR_TOO_MANY'
  | 'QR_NO_PICTURE_READER'
  | 'QR_NOT_IN_PICTURE';

/** Anything that the app may have to explain to the user. */
export interface Problem extends Omit<Refusal, 'errorCode'> {
  errorCode: ErrorCode | LocalCode;
  suggestion?: string;
}

export class ProblemError extends Error {
  readonly problem: Problem;
  /** The server said no, so nothing happened. Otherwise the call may have taken effect. */
  readonly refused: boolean;

  constructor(problem: Problem, refused = false) {
    super(problem.errorCode);
    this.problem = problem;
    this.refused = refused;
  }
}

export const problemOf = (error: unknown): Problem =>
  error instanceof ProblemError ? error.problem : { errorCode: 'DEVICE_ERROR' };

export const isRefusal = (error: unknown): boolean => error instanceof ProblemError && error.refused;

export const hasCode = (error: unknown, ...codes: Problem['errorCode'][]): boolean =>
  codes.includes(problemOf(error).errorCode);

/** The proof was not accepted, and the PIN can be tried. */
export const asksForPin = (error: unknown): boolean => hasCode(error, 'PIN_WRONG', 'PIN_DELAYED', 'PIN_REQUIRED');

export const problemIn = (parsed: Parsed<unknown>): Problem | null =>
  parsed.ok ? null : { errorCode: parsed.error, suggestion: parsed.suggestion };

export function valueOf<Value>(parsed: Parsed<Value>): Value {
  if (!parsed.ok) throw new ProblemError({ errorCode: parsed.error });
  return parsed.value;
}

/** For work whose failure needs no answer, because something else will try again or say so. */
export const ignore = (): void => undefined;
