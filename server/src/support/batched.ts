import { SECOND } from '@kinkeli/core';
import { within } from './time';

interface Waiting<Item, Result> {
  item: Item;
  resolve: (result: Result) => void;
  reject: (error: unknown) => void;
}

interface Options {
  inFlight?: number;
  /** Whether an error may be the fault of one item. The batch is then run again in halves, to fail that item alone. */
  isItemFault?: (error: unknown) => boolean;
}

const MAX_BATCH = 500;
/** Fewer items than this wait for the running batch to end, since much of a small batch's cost is fixed. */
const WORTH_OVERLAPPING = 16;
/** A batch that takes this long, as on a silent connection, no longer keeps the next one waiting. */
const STALLED_AFTER = SECOND;

/**
 * Turns a function over many items, which returns a result for each in order, into a function over one.
 * A batch is whatever is waiting when there is room for it. No timer holds an item back.
 */
export function batched<Item, Result>(
  run: (items: Item[]) => Promise<Result[]>,
  { inFlight = 2, isItemFault }: Options = {},
): (item: Item) => Promise<Result> {
  const queue: Waiting<Item, Result>[] = [];
  let running = 0;
  let starting = false;

  async function settle(batch: Waiting<Item, Result>[]): Promise<void> {
    try {
      const results = await run(batch.map(({ item }) => item));
      batch.forEach(({ resolve }, index) => resolve(results[index] as Result));
    } catch (error) {
      if (batch.length === 1 || !isItemFault?.(error)) return batch.forEach(({ reject }) => reject(error));
      await settle(batch.slice(0, batch.length >> 1));
      await settle(batch.slice(batch.length >> 1));
    }
  }

  function startNext(): void {
    if (starting || running === inFlight || queue.length < (running > 0 ? WORTH_OVERLAPPING : 1)) return;
    starting = true;
    // Calls that arrived in the same turn of the event loop share the batch.
    setImmediate(async () => {
      const batch = queue.splice(0, MAX_BATCH);
      starting = false;
      running += 1;
      startNext();
      await within(STALLED_AFTER, settle(batch)).catch(() => {});
      running -= 1;
      startNext();
    });
  }

  return (item) =>
    new Promise((resolve, reject) => {
      queue.push({ item, resolve, reject });
      startNext();
    });
}
