import { PAGE_SIZE } from '@kinkeli/core';
import type { Notification, PaymentRequest, ScheduledPayment } from '@kinkeli/core/api';
import { createSlice } from '@reduxjs/toolkit';
import { reads } from './reads';

interface SavedLists {
  sent?: PaymentRequest[];
  received?: PaymentRequest[];
  schedules?: ScheduledPayment[];
  notifications?: Notification[];
}

declare module './state' {
  interface State {
    savedLists: SavedLists;
  }
}

const initialState: SavedLists = {};

/** The first page of each list as it was last read, to show at once and offline. */
export const savedListsSlice = createSlice({
  name: 'savedLists',
  initialState,
  reducers: {},
  extraReducers: (builder) =>
    builder
      .addMatcher(reads.endpoints.requests.matchFulfilled, (saved, { payload, meta }) => {
        saved[meta.arg.originalArgs as PaymentRequest['direction']] = payload.pages[0]?.items;
      })
      .addMatcher(reads.endpoints.notifications.matchFulfilled, (saved, { payload }) => {
        saved.notifications = payload.pages[0]?.items.map((item) => ({ ...item, read: true }));
      })
      .addMatcher(reads.endpoints.schedules.matchFulfilled, (saved, { payload }) => {
        saved.schedules = payload.items.slice(0, PAGE_SIZE);
      }),
});
