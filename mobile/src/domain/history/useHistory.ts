import { tidy } from '@kinkeli/core';
import type { Transfer } from '@kinkeli/core/api';
import { skipToken } from '@reduxjs/toolkit/query/react';
import { useEffect, useMemo, useState } from 'react';
import { selectAccount, selectCountry } from '../accounts/selectors';
import { CACHED_PER_ACCOUNT, newestFirst, transfersWith } from '../accounts/transfers';
import { historyListed } from '../accounts/transfersSlice';
import { useOverviewStatus } from '../accounts/useAccounts';
import { useOffline } from '../connection/useOffline';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { pagedListingOf, type Listing } from '../store/listing';
import { matching, type HistoryFilter } from './filter';
import { historyReads } from './reads';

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

export function useHistory() {
  const dispatch = useAppDispatch();
  const offline = useOffline();
  const accountId = useAppSelector((state) => selectAccount(state)?.id);
  const country = useAppSelector(selectCountry);
  const { entities, ids, timeline } = useAppSelector((state) => state.transfers);
  const overviewStatus = useOverviewStatus();
  const [criteria, setCriteria] = useState<Criteria>({});
  const [search, setSearch] = useState('');

  const words = useSettled(tidy(search));
  const filter = useMemo(() => ({ ...criteria, search: words || undefined }), [criteria, words]);
  const filtered = Object.values(filter).some(Boolean);
  const read = historyReads.useHistoryInfiniteQuery(
    accountId ? { accountId, filter: filtered && !offline ? filter : null } : skipToken,
  );
  const { currentData, hasNextPage } = read;
  const listed = useMemo(() => currentData?.pages.flatMap((page) => page.items), [currentData]);

  useEffect(() => {
    if (listed && !filtered && listed.length <= CACHED_PER_ACCOUNT) dispatch(historyListed(listed));
  }, [dispatch, listed, filtered]);

  // The pages say how far back the list is whole, and the store says what is in it now, so no page is read again.
  const items = useMemo(() => {
    if (!listed && filtered && !offline) return undefined;
    const last = !offline && hasNextPage && entities[listed?.at(-1) ?? ''];
    return transfersWith(entities, filtered ? ids : [...timeline, ...(listed ?? [])])
      .filter((transfer) => transfer.fromAccountId === accountId && (!last || newestFirst(transfer, last) <= 0))
      .filter(matching(filter, country));
  }, [listed, hasNextPage, entities, ids, timeline, accountId, filter, filtered, country, offline]);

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
