import { tidy } from '@kinkeli/core';
import type { Transfer } from '@kinkeli/core/api';
import { skipToken } from '@reduxjs/toolkit/query/react';
import { useEffect, useMemo, useState } from 'react';
import { selectAccount, selectAccountTransfers } from '../accounts/selectors';
import { historyRead } from '../accounts/slice';
import { CACHED_PER_ACCOUNT, mergeTransfers, newestFirst } from '../accounts/transfers';
import { useOverviewStatus } from '../accounts/useAccounts';
import { useOffline } from '../connection/useOffline';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { pagedListingOf, type Listing } from '../store/listing';
import { reads, type HistoryFilter } from '../store/reads';

export type Criteria = Omit<HistoryFilter, 'search'>;

const TYPING_PAUSE = 300;

function useSettled(text: string): string {
  const [settled, setSettled] = useState(text);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(text), TYPING_PAUSE);
    return () => clearTimeout(timer);
  }, [text]);
  return text && settled;
}

/** The server's pages, brought up to date from the cache: news then shows at once, and no page is read again. */
function withNews(pages: Transfer[], cached: Transfer[], filtered: boolean): Transfer[] {
  const listed = new Set(pages.map(({ id }) => id));
  const last = pages.at(-1);
  const belongs = (transfer: Transfer) =>
    filtered ? listed.has(transfer.id) : !last || newestFirst(transfer, last) <= 0;
  return mergeTransfers(pages, cached.filter(belongs));
}

export function useHistory() {
  const dispatch = useAppDispatch();
  const offline = useOffline();
  const accountId = useAppSelector((state) => selectAccount(state)?.id);
  const cached = useAppSelector(selectAccountTransfers);
  const overviewStatus = useOverviewStatus();
  const [criteria, setCriteria] = useState<Criteria>({});
  const [search, setSearch] = useState('');

  const filter = { ...criteria, search: useSettled(tidy(search)) || undefined };
  // Only the server can filter, so offline the list is whatever is cached.
  const filtered = !offline && Object.values(filter).some(Boolean);
  const read = reads.useHistoryInfiniteQuery(accountId ? { accountId, filter: filtered ? filter : null } : skipToken);
  const pages = useMemo(() => read.currentData?.pages.flatMap((page) => page.items), [read.currentData]);

  useEffect(() => {
    if (pages && !filtered && pages.length <= CACHED_PER_ACCOUNT) dispatch(historyRead(pages));
  }, [dispatch, pages, filtered]);

  const items = useMemo(() => {
    if (pages && !offline) return withNews(pages, cached, filtered);
    return filtered ? undefined : mergeTransfers(pages ?? [], cached);
  }, [pages, cached, filtered, offline]);

  const listing: Listing<Transfer> = accountId
    ? { ...pagedListingOf(read), items }
    : { ...overviewStatus, items: undefined };

  return {
    listing,
    offline,
    checkedAt: useAppSelector((state) => state.accounts.checkedAt),
    filtered,
    criteria,
    setCriteria,
    search,
    setSearch,
    clearFilters() {
      setCriteria({});
      setSearch('');
    },
  };
}
