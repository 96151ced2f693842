/** Like `Promise.all`, but it waits for all the work to end before it throws the first failure in the list. */
export async function awaitAll(work: Promise<unknown>[]): Promise<void> {
  for (const result of await Promise.allSettled(work)) if (result.status === 'rejected') throw result.reason;
}
