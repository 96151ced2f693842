import { PAGE_SIZE } from '@kinkeli/core';
import type { Notification } from '@kinkeli/core/api';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { overviewRead } from '../accounts/slice';

interface News {
  /** The last notification that was dealt with. It outlasts a lock or an outage, so that neither hides any. */
  cursor: number | null;
  /** What the user is to be told of, the latest first. */
  items: Notification[];
  /** The one for the next toast. */
  unannounced: Notification | null;
}

declare module '../store/state' {
  interface State {
    news: News;
  }
}

const initialState: News = { cursor: null, items: [], unannounced: null };

const isFailure = ({ event }: Notification) => event === 'rejected' || event === 'failed';

/** The server marks a security notice as read for the device whose act it reports. */
const isOwnAct = ({ type, read }: Notification) => type === 'security' && read;

export const newsSlice = createSlice({
  name: 'news',
  initialState,
  reducers: {
    newsArrived(news, { payload }: PayloadAction<Omit<News, 'unannounced'>>) {
      news.cursor = payload.cursor;
      news.items = [...payload.items, ...news.items].slice(0, PAGE_SIZE);
      const waiting = payload.items.filter((item) => !isOwnAct(item)).concat(news.unannounced ?? []);
      news.unannounced = waiting.find(isFailure) ?? waiting[0] ?? null;
    },
    newsAnnounced(news) {
      news.unannounced = null;
    },
  },
  extraReducers: (builder) =>
    builder.addCase(overviewRead, (news, { payload }) => {
      news.cursor ??= payload.sequence;
    }),
});

export const { newsArrived, newsAnnounced } = newsSlice.actions;
