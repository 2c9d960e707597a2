import { useEffect } from 'react';

import { isTransientError } from '@/services/api/errors';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { responseStored, selectCachedResponse } from '@/store/responseCache';

export type QueryState<Data> = { data?: Data; error?: unknown; refetch: () => unknown };

export type QueryResult<Data> = Omit<QueryState<Data>, 'data'> & {
  currentData?: Data;
  endpointName?: string;
  originalArgs?: unknown;
};

/**
 * Keeps a query's last reply on the phone, and returns it while loading, offline or after a failed refresh.
 *
 * @example const plans = useCachedQuery(useListPlansQuery());
 */
export function useCachedQuery<Data>(result: QueryResult<Data>): QueryState<Data> {
  const { currentData, endpointName, error, originalArgs, refetch } = result;
  const dispatch = useAppDispatch();
  const key = JSON.stringify([endpointName, originalArgs]);
  const cachedData = useAppSelector((state) => selectCachedResponse(state, key)) as Data | undefined;

  useEffect(() => {
    if (currentData !== undefined) dispatch(responseStored({ data: currentData, key }));
  }, [currentData, dispatch, key]);

  // After a refusal, such as a deleted item or a downgrade, the old reply must not show.
  const isRefused = error !== undefined && !isTransientError(error);
  return { data: isRefused ? undefined : (currentData ?? cachedData), error, refetch };
}
