import { subscribe } from 'node:diagnostics_channel';
import { destination, pino, stdTimeFunctions, type Logger } from 'pino';
import { describeFailure } from '../database/failures';
import { countRepeats } from './repeats';

/** Lines are written 16 kB at a time, or after 50 ms. */
const BUFFERED = { sync: false, minLength: 16_000, periodicFlush: 50 };

/** One JSON object a line, on standard output. Call `flushRepeats` before the last line. */
export function openLog(level: string): { log: Logger; flushRepeats(): void } {
  const options = { level, timestamp: stdTimeFunctions.isoTime, formatters: { level: (level: string) => ({ level }) } };
  const { hooks, flush: flushRepeats } = countRepeats();
  const log = pino({ ...options, hooks }, destination(BUFFERED));

  // Node's own report would print the error's message, which may quote a customer's data.
  process.on('uncaughtException', (error) => {
    log.fatal({ failure: describeFailure(error) }, 'crashed');
    process.exit(1);
  });

  // Only this tells an operator that a certificate has expired, rather than that the network is down.
  subscribe('undici:client:connectError', (message) => {
    const { connectParams, error } = message as { connectParams: { host: string }; error: NodeJS.ErrnoException };
    log.warn({ host: connectParams.host, cause: error.code }, 'connection failed');
  });
  return { log, flushRepeats };
}
