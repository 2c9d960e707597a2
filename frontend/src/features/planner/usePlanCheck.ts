import { skipToken } from '@reduxjs/toolkit/query';

import { useMarketPolling } from '@/features/market/freshness';
import type { Terms } from '@/features/planner/tradeTerms';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { useCheckPlannedTradeQuery, type PlanCheckRequest } from '@/services/api/generated';

const TYPING_DELAY_MS = 200;

/** Checks `terms` once they stop changing. `check` keeps the previous result until `isCurrent`. */
export function usePlanCheck(symbol: string, terms: Terms | null) {
  const requestJson = JSON.stringify(terms && { ...terms, symbol });
  const sentJson = useDebouncedValue(requestJson, TYPING_DELAY_MS);
  const planCheckRequest = JSON.parse(sentJson) as PlanCheckRequest | null;
  const { currentData, data, error, refetch } = useCheckPlannedTradeQuery(
    planCheckRequest ? { planCheckRequest } : skipToken,
    // Rules about the hour and the last bar change without any edit.
    { ...useMarketPolling(), refetchOnMountOrArgChange: true },
  );
  return {
    check: data,
    error,
    isCurrent: sentJson === requestJson && currentData !== undefined,
    refetch,
  };
}
