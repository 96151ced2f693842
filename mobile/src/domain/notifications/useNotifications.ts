import { useEffect, useState } from 'react';
import { ignore } from '../../shared/problem';
import { unreadCounted } from '../accounts/slice';
import { useAppDispatch, useAppSelector, useServices } from '../store/hooks';
import { pagedListingOf } from '../store/listing';
import { reads } from '../store/reads';
import { newsAnnounced } from './slice';

/** A new notification, until the user has been told of it. It waits behind Unlock. */
export function useUnannounced() {
  const dispatch = useAppDispatch();
  return {
    news: useAppSelector(({ news, session }) =>
      session.status !== 'unlocked' || session.offeringBiometrics ? null : news.unannounced,
    ),
    markAnnounced: () => dispatch(newsAnnounced()),
  };
}

/** Marks them all as read. Those that were unread stay highlighted for as long as the list is open. */
export function useNotifications() {
  const dispatch = useAppDispatch();
  const { api } = useServices();
  const saved = useAppSelector((state) => state.savedLists.notifications);
  const pages = reads.useNotificationsInfiniteQuery();
  const listing = pagedListingOf(pages, saved);

  const unread = listing.items?.filter(({ read }) => !read).map(({ sequence }) => sequence) ?? [];
  const [highlighted, setHighlighted] = useState<ReadonlySet<number>>(new Set());
  if (unread.some((sequence) => !highlighted.has(sequence))) setHighlighted(new Set([...highlighted, ...unread]));

  const first = pages.currentData?.pages[0];
  useEffect(() => {
    const newest = first?.unread && first.items[0]?.sequence;
    if (newest) api.notifications.markReadUpTo(newest).then((left) => dispatch(unreadCounted(left.unread)), ignore);
  }, [api, dispatch, first]);

  return { listing, highlighted };
}
