import { useEffect, useState } from 'react';
import { ignore } from '../../shared/problem';
import { unreadCounted } from '../accounts/slice';
import { useAppDispatch, useAppSelector, useServices } from '../store/hooks';
import { pagedListingOf } from '../store/listing';
import { reads } from '../store/reads';
import { newsAnnounced } from './slice';

/** The latest notification, until the user has been told of it. It waits behind Unlock. */
export function useUnannounced() {
  const dispatch = useAppDispatch();
  return {
    news: useAppSelector(({ news, session }) =>
      news.announced || session.status !== 'unlocked' || session.offeringBiometrics ? undefined : news.items[0],
    ),
    markAnnounced: () => dispatch(newsAnnounced()),
  };
}

/** Marks what it lists as read. Those that were unread stay highlighted for as long as the list is open. */
export function useNotifications() {
  const dispatch = useAppDispatch();
  const { api } = useServices();
  const saved = useAppSelector((state) => state.savedLists.notifications);
  const listing = pagedListingOf(reads.useNotificationsInfiniteQuery(), saved);

  const unread = listing.items?.filter(({ read }) => !read).map(({ sequence }) => sequence) ?? [];
  const [highlighted, setHighlighted] = useState<ReadonlySet<number>>(new Set());
  if (unread.some((sequence) => !highlighted.has(sequence))) setHighlighted(new Set([...highlighted, ...unread]));

  const [from, to] = [unread.at(-1), unread[0]];
  useEffect(() => {
    if (from && to) api.notifications.markRead(from, to).then((left) => dispatch(unreadCounted(left.unread)), ignore);
  }, [api, dispatch, from, to]);

  return { listing, highlighted };
}
