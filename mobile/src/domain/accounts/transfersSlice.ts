import { isFinal } from '@kinkeli/core';
import type { Transfer } from '@kinkeli/core/api';
import { createEntityAdapter, createSlice, current, type EntityState, type PayloadAction } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import { overviewRead, transferRead } from './slice';
import { gapsBefore, hasOutcome, newestFirst, transfersWith, trimTransfers } from './transfers';

/** Every transfer that the app has read, held once. History's pages and the payments keep ids. */
export interface Transfers extends EntityState<Transfer, string> {
  /** Newest first: each account's latest transfers with none missing between them, and all that are pending. */
  timeline: string[];
  /** The payments whose recall awaited an answer at the latest overview. */
  recalledIds?: string[];
}

declare module '../store/state' {
  interface State {
    transfers: Transfers;
  }
}

const adapter = createEntityAdapter<Transfer>();
const idsOf = (transfers: Transfer[]) => transfers.map(({ id }) => id);

export const fromTimeline = (timeline: Transfer[]): Transfers =>
  adapter.getInitialState({ timeline: idsOf(timeline) }, timeline);

/**
 * Replies arrive in any order, and a late one must not turn an outcome back into a pending transfer.
 * An unchanged transfer keeps its identity, so that its row is not drawn again.
 */
const replaces = (read: Transfer, held: Transfer | undefined) =>
  !held || (!shallowEqual(read, held) && (isFinal(read) || !hasOutcome(held)));

function take(state: Transfers, read: Transfer[]) {
  adapter.setMany(
    state,
    read.filter((transfer) => replaces(transfer, state.entities[transfer.id])),
  );
}

function extendTimeline(state: Transfers, ids: string[], gaps: Transfer[] = []) {
  const { entities, timeline } = current(state);
  const isCutOff = (transfer: Transfer) =>
    isFinal(transfer) &&
    gaps.some((gap) => gap.fromAccountId === transfer.fromAccountId && newestFirst(transfer, gap) > 0);
  const kept = transfersWith(entities, [...ids, ...timeline]).filter((transfer) => !isCutOff(transfer));
  const extended = idsOf(trimTransfers(kept));
  if (!shallowEqual(extended, timeline)) state.timeline = extended;
}

export const transfersSlice = createSlice({
  name: 'transfers',
  initialState: fromTimeline([]),
  reducers: {
    pageRead: (state, { payload }: PayloadAction<Transfer[]>) => take(state, payload),
    /** The ids of an account's history from its start, with no filter. */
    historyListed: (state, { payload }: PayloadAction<string[]>) => extendTimeline(state, payload),
  },
  extraReducers: (builder) =>
    builder
      .addCase(overviewRead, (state, { payload: { transfers, recalled = [] } }) => {
        take(state, [...transfers, ...recalled]);
        if (!shallowEqual(idsOf(recalled), state.recalledIds ?? [])) state.recalledIds = idsOf(recalled);
        extendTimeline(state, idsOf(transfers), gapsBefore(transfers, state.timeline));
      })
      .addCase(transferRead, (state, { payload: { transfer } }) => {
        take(state, [transfer]);
        const { entities, timeline } = current(state);
        const newest = transfersWith(entities, timeline).find(
          ({ fromAccountId }) => fromAccountId === transfer.fromAccountId,
        );
        // An older one may lie far behind the rest, and would leave a hole.
        if (!isFinal(transfer) || !newest || transfer.createdAt >= newest.createdAt)
          extendTimeline(state, [transfer.id]);
      }),
});

export const { pageRead, historyListed } = transfersSlice.actions;
