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
export const batched = <Item, Result>(run: (items: Item[]) => Promise<Result[]>, options?: Options) =>
  batchedWhenReady<Item, Result>((takeItems) => run(takeItems()), options);

/** Like `batched`, for a `run` that has to wait before it can begin. Items join its batch until it takes them. */
export function batchedWhenReady<Item, Result>(
  run: (takeItems: () => Item[]) => Promise<Result[]>,
  { inFlight = 2, isItemFault }: Options = {},
): (item: Item) => Promise<Result> {
  type Batch = Waiting<Item, Result>[];
  const queue: Batch = [];
  let running = 0;
  /** The batch that has not taken its items yet. No other starts meanwhile. */
  let open: Batch | undefined;

  const fill = (batch: Batch) => batch.push(...queue.splice(0, MAX_BATCH - batch.length));

  function takeItems(batch: Batch): Item[] {
    if (batch === open) {
      fill(batch);
      open = undefined;
      startNext();
    }
    return batch.map(({ item }) => item);
  }

  async function settle(batch: Batch): Promise<void> {
    try {
      const results = await run(() => takeItems(batch));
      batch.forEach(({ resolve }, index) => resolve(results[index] as Result));
    } catch (error) {
      if (batch.length === 1 || !isItemFault?.(error)) return batch.forEach(({ reject }) => reject(error));
      await settle(batch.slice(0, batch.length >> 1));
      await settle(batch.slice(batch.length >> 1));
    }
  }

  function startNext(): void {
    if (open || running === inFlight || queue.length < (running > 0 ? WORTH_OVERLAPPING : 1)) return;
    const batch: Batch = [];
    open = batch;
    running += 1;
    // Calls that arrived in the same turn of the event loop share the batch.
    setImmediate(async () => {
      // These are the items that fail with it if it cannot begin.
      fill(batch);
      await within(STALLED_AFTER, settle(batch)).catch(() => {});
      if (batch === open) open = undefined;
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
