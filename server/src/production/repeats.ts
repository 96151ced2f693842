import { MINUTE } from '@kinkeli/core';
import { levels, type LoggerOptions } from 'pino';

const WINDOW = MINUTE;
const VARIANTS_PER_MESSAGE = 20;

interface Tally {
  count: number;
  report(): void;
}

/**
 * A hook for pino. Each warning or error is written the first time that it comes in a minute. Its repeats are counted,
 * and written as one line with `repeats` when the minute ends, or at `flush`.
 */
export function countRepeats(): { hooks: LoggerOptions['hooks']; flush(): void } {
  const messages = new Map<unknown, Map<string, Tally>>();

  function flush(): void {
    for (const variants of messages.values()) variants.forEach((tally) => tally.count > 0 && tally.report());
    messages.clear();
  }
  setInterval(flush, WINDOW).unref();

  /** Past its limit of variants, a message is counted without its fields. */
  function isRepeat(message: unknown, given: object, write: (fields: object) => void): boolean {
    const variants = messages.get(message) ?? new Map<string, Tally>();
    messages.set(message, variants);
    const own = { ...given, requestId: undefined };
    const overflows = variants.size >= VARIANTS_PER_MESSAGE && !variants.has(JSON.stringify(own));
    const fields = overflows ? {} : own;
    const key = JSON.stringify(fields);

    const seen = variants.get(key);
    const tally: Tally = seen ?? { count: 0, report: () => write({ ...fields, repeats: tally.count }) };
    variants.set(key, tally);
    if (seen || overflows) tally.count += 1;
    return tally.count > 0;
  }

  return {
    flush,
    hooks: {
      logMethod(args, write, level) {
        if (level < Number(levels.values.warn)) return write.apply(this, args);
        const [fields, message] = args[0] instanceof Object ? [args[0], args[1]] : [{}, args[0]];
        if (!isRepeat(message, fields, (counted) => write.call(this, counted, String(message))))
          write.apply(this, args);
      },
    },
  };
}
