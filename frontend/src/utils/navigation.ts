import { router } from 'expo-router';

/** Leaves the current screen. A screen that a link opened has no history, so it goes to the start. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

/** The limit that opens the paywall, which is worded for it. */
export type PaywallReason =
  | 'reports'
  | 'scans'
  | 'history'
  | 'performance'
  | 'connections'
  | 'watchlist'
  | 'alerts'
  | 'review'
  | 'entryConditions';

export function openPaywall(reason?: PaywallReason): void {
  router.push({ params: { reason }, pathname: '/paywall' });
}
