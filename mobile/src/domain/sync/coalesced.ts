import { ignore } from '../../shared/problem';

/** Runs the job at each call, except that all the calls made during one run share the next. */
export function coalesced(job: () => Promise<unknown>): () => void {
  let running = false;
  let wanted = false;

  async function drain() {
    running = true;
    while (wanted) {
      wanted = false;
      await job().catch(ignore);
    }
    running = false;
  }

  return () => {
    wanted = true;
    if (!running) void drain();
  };
}
