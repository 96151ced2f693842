import { PAGE_SIZE } from '@kinkeli/core';
import type { Notification } from '@kinkeli/core/api';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { overviewRead } from '../accounts/slice';

interface News {
  /** The last notification that was dealt with. It outlasts a lock or an outage, so that neither hides any. */
  cursor: number | null;
  /** What the user is to be told of, the latest first. */
  items: Notification[];
  announced: boolean;
}

declare module '../store/state' {
  interface State {
    news: News;
  }
}

const initialState: News = { cursor: null, items: [], announced: true };

export const newsSlice = createSlice({
  name: 'news',
  initialState,
  reducers: {
    newsArrived(news, { payload }: PayloadAction<Omit<News, 'announced'>>) {
      news.cursor = payload.cursor;
      news.items = [...payload.items, ...news.items].slice(0, PAGE_SIZE);
      news.announced &&= payload.items.length === 0;
    },
    newsAnnounced(news) {
      news.announced = true;
    },
  },
  extraReducers: (builder) =>
    builder.addCase(overviewRead, (news, { payload }) => {
      news.cursor ??= payload.sequence;
    }),
});

export const { newsArrived, newsAnnounced } = newsSlice.actions;
