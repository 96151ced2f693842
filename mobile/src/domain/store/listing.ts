import type { SerializedError } from '@reduxjs/toolkit';
import type { Problem } from '../../shared/problem';

/** A list as a screen needs it. `items` is undefined until something is known. */
export interface Listing<Item> {
  items: Item[] | undefined;
  problem: Problem | null;
  refresh(): Promise<unknown>;
  /** Set while there are more pages. */
  loadMore?: () => void;
}

interface Read<Data> {
  currentData?: Data;
  error?: Problem | SerializedError;
  isFetching: boolean;
  refetch(): Promise<unknown>;
}

interface PagedRead<Item> extends Read<{ pages: { items: Item[] }[] }> {
  hasNextPage: boolean;
  fetchNextPage(): Promise<unknown>;
}

export function statusOf({ error, isFetching, refetch }: Read<unknown>): Pick<Listing<never>, 'problem' | 'refresh'> {
  const problem: Problem | undefined = error && ('errorCode' in error ? error : { errorCode: 'DEVICE_ERROR' });
  return { problem: problem && !isFetching ? problem : null, refresh: () => refetch() };
}

export const listingOf = <Item>(read: Read<{ items: Item[] }>, saved?: Item[]): Listing<Item> => ({
  ...statusOf(read),
  items: read.currentData?.items ?? saved,
});

export const pagedListingOf = <Item>(read: PagedRead<Item>, saved?: Item[]): Listing<Item> => ({
  ...statusOf(read),
  items: read.currentData?.pages.flatMap((page) => page.items) ?? saved,
  loadMore: read.hasNextPage ? () => void read.fetchNextPage() : undefined,
});
