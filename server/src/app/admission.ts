import { endpoints, type Endpoint, type EndpointName } from '@kinkeli/core';
import { performance } from 'node:perf_hooks';
import type { Context } from '../context';
import { waitingForLocks } from '../store/locks';
import { waitingInShares } from '../support/shares';

/** A call that waits costs a socket and little else. */
const ROOM_TO_WAIT = 20;
/** In multiples of `maxCallsInFlight`. The further a payment has come, the later it is refused. */
const ROOM: Partial<Record<EndpointName, number>> = { createQuote: 1.5, submitTransfer: 2, findOutcome: 2 };

/**
 * A process with no time to spare begins no payment while it has this many calls at work. Node accepts one connection
 * in each turn of its loop, so with more the queue would form unseen, ahead of the listener, and hold up submits too.
 */
const BACKLOG_WHEN_SATURATED = 200;
const SATURATED_ABOVE = 0.9;
const SAMPLE_LENGTH = 100;

function watchSaturation(): () => boolean {
  let [sample, sampledAt, saturated] = [performance.eventLoopUtilization(), performance.now(), false];
  return () => {
    if (performance.now() - sampledAt >= SAMPLE_LENGTH) {
      saturated = performance.eventLoopUtilization(sample).utilization > SATURATED_ABOVE;
      [sample, sampledAt] = [performance.eventLoopUtilization(), performance.now()];
    }
    return saturated;
  };
}

/** Gives a call a place, and returns the function that frees it. Null if there is no room for that call. */
export type Admit = (name: EndpointName) => (() => void) | null;

export function createAdmission(context: Context): Admit {
  const [working, waiting] = [{ calls: 0 }, { calls: 0 }];
  const isSaturated = watchSaturation();
  const backlog = () => working.calls - waitingInShares(context) - waitingForLocks(context);

  return (name) => {
    const { waits }: Endpoint = endpoints[name];
    const [inFlight, room] = waits ? [waiting, ROOM_TO_WAIT] : [working, ROOM[name] ?? 1];
    if (inFlight.calls >= room * context.settings.maxCallsInFlight) return null;
    if (name === 'lookUp' && isSaturated() && backlog() >= BACKLOG_WHEN_SATURATED) return null;
    inFlight.calls += 1;
    return () => void (inFlight.calls -= 1);
  };
}
