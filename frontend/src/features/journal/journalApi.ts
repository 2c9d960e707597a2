import { useMemo } from 'react';

import { useCachedQuery, type QueryState } from '@/hooks/useCachedQuery';
import { api, type JournalPage, type JournalTrade, type ListTradesApiArg } from '@/services/api/generated';

export type JournalFilters = Omit<ListTradesApiArg, 'cursor' | 'limit'>;

const PAGE_SIZE = 30;
const CACHED_PAGE_COUNT = 4;
const CACHE_NAME = 'journal';

export const journalApi = api.injectEndpoints({
  endpoints: (build) => ({
    listJournalPages: build.infiniteQuery<JournalPage, JournalFilters, string | null>({
      infiniteQueryOptions: { getNextPageParam: ({ nextCursor }) => nextCursor, initialPageParam: null },
      providesTags: ['trades'],
      query: ({ pageParam, queryArg }) => ({
        params: { ...queryArg, cursor: pageParam, limit: PAGE_SIZE },
        url: '/trades',
      }),
    }),
  }),
});

export function hasFilters(filters: JournalFilters): boolean {
  return Object.values(filters).some((value) => value !== undefined && value !== null);
}

/** Stores `pages` if given, and returns the newest pages of the unfiltered journal that are on the phone. */
function useCachedPages(pages?: JournalPage[]): JournalPage[] | undefined {
  return useCachedQuery({ currentData: pages, endpointName: CACHE_NAME, refetch: () => undefined }).data;
}

export type JournalPages = QueryState<JournalPage[]> & { isLoadingMore: boolean; loadMore: () => void };

export function useJournalPages(filters: JournalFilters): JournalPages {
  const result = journalApi.useListJournalPagesInfiniteQuery(filters);
  const { currentData, error, fetchNextPage, hasNextPage, isFetchingNextPage, refetch } = result;
  const pages = currentData?.pages;
  const isFiltered = hasFilters(filters);
  const newestPages = useMemo(() => pages?.slice(0, CACHED_PAGE_COUNT), [pages]);
  const cachedPages = useCachedPages(isFiltered ? undefined : newestPages);
  return {
    data: pages ?? (isFiltered ? undefined : cachedPages),
    error,
    isLoadingMore: isFetchingNextPage,
    loadMore: () => void (hasNextPage && fetchNextPage()),
    refetch,
  };
}

export function useCachedTrade(tradeId: string): JournalTrade | undefined {
  return useCachedPages()
    ?.flatMap(({ items }) => items)
    .find(({ id }) => id === tradeId);
}
