import { tidy } from '@kinkeli/core';

/** Something that the operator can put right. It is printed as it is, with no stack trace. */
export class OperatorError extends Error {
  constructor(
    headline: string,
    readonly points: string[] = [],
  ) {
    // A point may quote a file, whose control characters must not reach the terminal.
    super([headline, ...points].map(tidy).join('\n  '));
  }
}

const LONGEST_QUOTE = 60;

export const quoted = (text: string): string =>
  `"${text.length > LONGEST_QUOTE ? `${text.slice(0, LONGEST_QUOTE)}…` : text}"`;

/** The innermost message: Drizzle's own quotes the query, and Node's has none when it tried several addresses. */
export function reasonOf(error: unknown): string {
  if (error instanceof AggregateError) return reasonOf(error.errors[0]);
  if (!(error instanceof Error)) return String(error);
  return error.cause ? reasonOf(error.cause) : error.message;
}
