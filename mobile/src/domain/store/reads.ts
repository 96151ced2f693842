import type { Input, Output, PaymentRequest } from '@kinkeli/core/api';
import type { Dispatch } from '@reduxjs/toolkit';
import { createApi, type BaseQueryFn } from '@reduxjs/toolkit/query/react';
import type { Api, Services } from '../../services/createServices';
import { problemOf, type Problem } from '../../shared/problem';

/** Read again at any news. History is not among them: it can be many pages long, and the cache keeps it current. */
export const SMALL_READS = ['transfer', 'requests', 'schedules', 'notifications', 'aliases', 'devices'] as const;
const TAGS = [...SMALL_READS, 'history', 'failedHistory'] as const;

const baseQuery: BaseQueryFn<(api: Api, dispatch: Dispatch) => Promise<unknown>, unknown, Problem> = (
  read,
  { extra, dispatch },
) =>
  read((extra as Services).api, dispatch).then(
    (data) => ({ data }),
    (error: unknown) => ({ error: problemOf(error) }),
  );

export const byCursor = {
  initialPageParam: '',
  getNextPageParam: (page: { nextCursor: string | null }) => page.nextCursor,
};

/** Everything that a screen reads for itself. What Home shows comes with the overview. */
export const reads = createApi({
  reducerPath: 'reads',
  baseQuery,
  tagTypes: TAGS,
  refetchOnMountOrArgChange: true,
  endpoints: (build) => ({
    statement: build.query<Output<'getStatement'>, { accountId: string; period: Input<'getStatement'> }>({
      query:
        ({ accountId, period }) =>
        (api) =>
          api.accounts.statement(accountId, period),
      keepUnusedDataFor: 0,
      providesTags: (_, error) => (error ? ['failedHistory'] : []),
    }),
    requests: build.infiniteQuery<Output<'listRequests'>, PaymentRequest['direction'], string>({
      query:
        ({ queryArg: direction, pageParam }) =>
        (api) =>
          api.requests.list({ direction, cursor: pageParam || undefined }),
      infiniteQueryOptions: byCursor,
      providesTags: ['requests'],
    }),
    notifications: build.infiniteQuery<Output<'listNotifications'>, void, number>({
      query:
        ({ pageParam }) =>
        (api) =>
          api.notifications.list(pageParam || undefined),
      infiniteQueryOptions: {
        initialPageParam: 0,
        getNextPageParam: ({ items, more }) => (more ? items.at(-1)?.sequence : null),
      },
      providesTags: ['notifications'],
    }),
    request: build.query<PaymentRequest, string>({
      query: (id) => (api) => api.requests.read(id),
      providesTags: ['requests'],
    }),
    blockedRequesters: build.query<Output<'listBlockedRequesters'>, void>({
      query: () => (api) => api.requests.blocked(),
      providesTags: ['requests'],
    }),
    schedules: build.query<Output<'listSchedules'>, void>({
      query: () => (api) => api.schedules.list(),
      providesTags: ['schedules'],
    }),
    aliases: build.query<Output<'listAliases'>, void>({
      query: () => (api) => api.aliases.list(),
      providesTags: ['aliases'],
    }),
    devices: build.query<Output<'listDevices'>, void>({
      query: () => (api) => api.identity.devices(),
      providesTags: ['devices'],
    }),
    bank: build.query<Output<'getBank'>, void>({ query: () => (api) => api.identity.bank() }),
  }),
});

export const readAgain = (...tags: (typeof TAGS)[number][]) => reads.util.invalidateTags(tags);
