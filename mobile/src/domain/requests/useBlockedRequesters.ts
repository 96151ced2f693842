import type { BlockedRequester } from '@kinkeli/core/api';
import { hasCode } from '../../shared/problem';
import { useServices } from '../store/hooks';
import { listingOf } from '../store/listing';
import { reads } from '../store/reads';
import { useTask } from '../store/useTask';

export function useBlockedRequesters() {
  const { api } = useServices();
  const { run, busy, problem } = useTask();
  const listing = listingOf<BlockedRequester>(reads.useBlockedRequestersQuery());

  /** One that is already gone, as after a lost reply, counts as unblocked. */
  async function unblock(id: string) {
    await api.requests.unblock(id).catch((error: unknown) => {
      if (!hasCode(error, 'NOT_FOUND')) throw error;
    });
    await listing.refresh();
  }

  return { listing, busy, problem, unblock: (id: string, then: () => void) => run(() => unblock(id), then) };
}
