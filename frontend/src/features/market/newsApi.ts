import { api, type NewsItem } from '@/services/api/generated';

type NewsPage = { items: NewsItem[]; nextCursor: string | null };

const PAGE_SIZE = 30;

export const { useListNewsPagesInfiniteQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    listNewsPages: build.infiniteQuery<NewsPage, { symbols?: string }, string | null>({
      infiniteQueryOptions: { getNextPageParam: (page) => page.nextCursor, initialPageParam: null },
      query: ({ pageParam, queryArg }) => ({
        params: { ...queryArg, cursor: pageParam, limit: PAGE_SIZE },
        url: '/news',
      }),
    }),
  }),
});
