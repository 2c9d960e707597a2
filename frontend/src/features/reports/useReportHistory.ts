import { reportsApi } from '@/features/reports/reportsApi';
import { useCachedQuery, type QueryState } from '@/hooks/useCachedQuery';
import type { ReportPreview } from '@/services/api/generated';

const POLLING_INTERVAL_MS = 1500;

type ReportHistory = QueryState<ReportPreview[]> & { loadOlderReports: () => void };

/** Returns the user's reports, newest first, and polls while one is pending. */
export function useReportHistory(): ReportHistory {
  const { data: current } = reportsApi.endpoints.listReportPages.useInfiniteQueryState();
  const hasPendingReport = current?.pages.some(({ items }) =>
    items.some(({ status }) => status === 'pending'),
  );
  const result = reportsApi.useListReportPagesInfiniteQuery(undefined, {
    pollingInterval: hasPendingReport ? POLLING_INTERVAL_MS : 0,
    skipPollingIfUnfocused: true,
  });
  const { data, ...query } = useCachedQuery(result);
  return {
    ...query,
    data: data?.pages.flatMap(({ items }) => items),
    loadOlderReports() {
      if (result.hasNextPage && !result.isFetching) void result.fetchNextPage();
    },
  };
}
