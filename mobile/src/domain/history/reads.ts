import { transferRead } from '../accounts/slice';
import { pageRead } from '../accounts/transfersSlice';
import { byCursor, reads } from '../store/reads';
import type { HistoryFilter } from './filter';

/** These put the transfers that they read in the store, and keep only their ids. */
export const historyReads = reads.injectEndpoints({
  endpoints: (build) => ({
    history: build.infiniteQuery<
      { items: string[]; nextCursor: string | null },
      { accountId: string; filter: HistoryFilter | null },
      string
    >({
      query:
        ({ queryArg: { accountId, filter }, pageParam }) =>
        async (api, dispatch) => {
          const { items, nextCursor } = await api.transfers.list(accountId, {
            ...filter,
            cursor: pageParam || undefined,
          });
          dispatch(pageRead(items));
          return { items: items.map(({ id }) => id), nextCursor };
        },
      infiniteQueryOptions: byCursor,
      providesTags: (_, error) => [error ? 'failedHistory' : 'history'],
    }),
    transfer: build.query<string, string>({
      query: (id) => async (api, dispatch) => {
        dispatch(transferRead(await api.transfers.read(id)));
        return id;
      },
      providesTags: ['transfer'],
    }),
  }),
});
