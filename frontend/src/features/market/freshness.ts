import { useIsFocused } from 'expo-router';

import type { Quote } from '@/services/api/generated';

const REFRESH_INTERVAL_MS = 60_000;
const LIVE_MAX_AGE_MS = 60_000;
const CURRENT_MAX_AGE_MS = 15 * 60_000;

/** Query options that refresh market data while the screen is in view. */
export function useMarketPolling() {
  return { pollingInterval: useIsFocused() ? REFRESH_INTERVAL_MS : 0, skipPollingIfUnfocused: true };
}

/** A quote ages on the phone too, when neither the socket nor a refresh replaces it. */
export function getQuoteFreshness(quote: Quote, now: number): { isDelayed: boolean; isLive: boolean } {
  const ageMs = now - Date.parse(quote.asOf);
  return {
    isDelayed: quote.isStale || (quote.isMarketOpen && ageMs > CURRENT_MAX_AGE_MS),
    isLive: quote.isLive && ageMs <= LIVE_MAX_AGE_MS,
  };
}
