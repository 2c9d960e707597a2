import { useEffect } from 'react';

import { useReportHistory } from '@/features/reports/useReportHistory';
import { useCachedQuery, type QueryState } from '@/hooks/useCachedQuery';
import { isTransientError } from '@/services/api/errors';
import { api, useGetReportQuery, type ReportDetail, type ReportPreview } from '@/services/api/generated';
import { useAppDispatch } from '@/store/hooks';

const POLLING_INTERVAL_MS = 400;

/** Returns a report, and polls while it is pending. Offline, one that was never opened has no `charts`. */
export function useReport(reportId: string): QueryState<ReportDetail> {
  const { data: current } = api.endpoints.getReport.useQueryState({ reportId });
  const isPending = current?.status === 'pending';
  const query = useCachedQuery(
    useGetReportQuery(
      { reportId },
      { pollingInterval: isPending ? POLLING_INTERVAL_MS : 0, skipPollingIfUnfocused: true },
    ),
  );
  useRefreshAfterPending(isPending);

  const preview = useReportHistory().data?.find(({ id }) => id === reportId);
  const isUnreachable = query.error !== undefined && isTransientError(query.error);
  const needsPreview = isUnreachable && query.data?.status !== 'done' && preview?.status === 'done';
  return needsPreview ? { ...query, data: addEmptyCharts(preview) } : query;
}

/** Refetches the history and the credits when `isPending` ends, since a report can return its credit. */
export function useRefreshAfterPending(isPending: boolean): void {
  const dispatch = useAppDispatch();
  useEffect(() => {
    if (isPending) return () => void dispatch(api.util.invalidateTags(['account', 'reports']));
  }, [dispatch, isPending]);
}

function addEmptyCharts(preview: ReportPreview): ReportDetail {
  return { ...preview, charts: [] };
}
