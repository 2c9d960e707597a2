import { openURL } from 'expo-linking';

import type { Store } from '@/services/api/generated';

/** Each name completes "in …". */
export const STORE_NAMES: Record<Store, string> = { appStore: 'the App Store', googlePlay: 'Google Play' };

const SUBSCRIPTION_PAGE_URLS: Record<Store, string> = {
  appStore: 'https://apps.apple.com/account/subscriptions',
  googlePlay: 'https://play.google.com/store/account/subscriptions',
};

export function openSubscriptionPage(store: Store): void {
  void openURL(SUBSCRIPTION_PAGE_URLS[store]);
}
