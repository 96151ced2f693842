export class CeilingReached extends Error {
  readonly code = 'SMS_CEILING';

  constructor() {
    super("The bank's ceiling on SMS is reached");
  }
}

/** What may be logged of a gateway's error, whose message may quote the address. */
export const codeOf = (error: unknown): unknown => (error instanceof Error && 'code' in error ? error.code : undefined);

/** undici's and nodemailer's codes for a connection that fell silent, or was cut, once it was open. */
const NO_ANSWER: unknown[] = ['UND_ERR_SOCKET', 'ECONNRESET', 'ETIMEDOUT'];

/** Whether the gateway may have taken the message, although the call failed. */
export const wasUnanswered = (error: unknown): boolean =>
  (error instanceof Error && error.name === 'TimeoutError') || NO_ANSWER.includes(codeOf(error));
