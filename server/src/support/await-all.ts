/** Like `Promise.all`, but it waits for all the work to end, and then throws the first failure in the list. */
export async function awaitAll<Result>(work: Promise<Result>[]): Promise<Result[]> {
  return (await Promise.allSettled(work)).map((outcome) => {
    if (outcome.status === 'rejected') throw outcome.reason;
    return outcome.value;
  });
}
