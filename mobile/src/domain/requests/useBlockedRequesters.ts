import type { BlockedRequester } from '@kinkeli/core/api';
import { useServices } from '../store/hooks';
import { listingOf } from '../store/listing';
import { reads } from '../store/reads';
import { unlessGone, untilAnswered } from '../store/retry';
import { useTask } from '../store/useTask';

export function useBlockedRequesters() {
  const { api } = useServices();
  const { run, busy, problem } = useTask();
  const listing = listingOf<BlockedRequester>(reads.useBlockedRequestersQuery());

  async function unblock(id: string) {
    await untilAnswered(() => api.requests.unblock(id)).catch(unlessGone);
    await listing.refresh();
  }

  return { listing, busy, problem, unblock: (id: string, then: () => void) => run(() => unblock(id), then) };
}
