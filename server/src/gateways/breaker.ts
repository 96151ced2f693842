import { SECOND } from '@kinkeli/core';
import { within } from '../support/time';

/** A quicker failure, such as a refused number or connection, keeps nobody waiting. */
const SLOW_FAILURE = SECOND;
const FAILURES_TO_OPEN = 3;
const TRIAL_TIME = SECOND;

/** The call was not made. */
export class GatewayDown extends Error {
  readonly code = 'GATEWAY_DOWN';
}

/**
 * A circuit breaker for a service that hangs. While it is open, one call at a time is tried, and the others wait for
 * that trial. If the service answers they all go ahead, so there is no cooling-off time. If not, they reject with
 * `GatewayDown`, and the trial with a `TimeoutError`.
 */
export function circuitBreaker(onChange: (down: boolean) => void) {
  let slowFailures = 0;
  let answeredAt = -Infinity;
  let trial: Promise<unknown> | null = null;
  const isOpen = () => slowFailures >= FAILURES_TO_OPEN;

  async function observe<T>(call: () => Promise<T>, isFailure: (result: T) => boolean): Promise<T> {
    const startedAt = performance.now();
    let failed = true;
    try {
      const result = await call();
      failed = isFailure(result);
      return result;
    } finally {
      const [wasOpen, now] = [isOpen(), performance.now()];
      if (!failed || now - startedAt < SLOW_FAILURE) [slowFailures, answeredAt] = [0, now];
      // Calls that were made before a recovery still time out after it.
      else if (startedAt >= answeredAt) slowFailures += 1;
      if (isOpen() !== wasOpen) onChange(isOpen());
    }
  }

  return async <T>(call: () => Promise<T>, isFailure: (result: T) => boolean = () => false): Promise<T> => {
    if (isOpen() && !trial) {
      const result = within(TRIAL_TIME, observe(call, isFailure));
      trial = Promise.allSettled([result]).then(() => (trial = null));
      await trial;
      return result;
    }
    if (isOpen()) await trial;
    if (isOpen()) throw new GatewayDown('The gateway is not answering');
    return observe(call, isFailure);
  };
}
