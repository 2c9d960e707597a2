import { useEffect } from 'react';
import { AppState } from 'react-native';

import { isGranted, sendPurchase, showGrantToast } from '@/features/billing/sendPurchase';
import { useAccount } from '@/hooks/useAccount';
import { useIsOffline } from '@/hooks/useIsOffline';
import { isTransientError } from '@/services/api/errors';
import type { Billing, StorePurchase } from '@/services/billing';
import { useServices } from '@/services/services';
import { useAppDispatch } from '@/store/hooks';
import type { AppStore } from '@/store/store';

const RETRY_INTERVAL_MS = 30_000;

/** A Free user's running subscription is one that the server has missed. */
async function listUnsentPurchases(billing: Billing, isPro: boolean): Promise<StorePurchase[]> {
  const unfinished = await billing.listUnfinished();
  const subscription = isPro ? undefined : await billing.entitlement();
  return subscription ? [...unfinished, subscription] : unfinished;
}

/** Returns a function that sends each purchase that the server has neither settled nor refused. */
function createResender(dispatch: AppStore['dispatch'], billing: Billing, isPro: boolean) {
  const claimedIds = new Set<string>();

  async function resendPurchase(purchase: StorePurchase) {
    if (claimedIds.has(purchase.id)) return;
    claimedIds.add(purchase.id);
    try {
      const result = await sendPurchase(dispatch, billing, purchase);
      if (result.outcome === 'deferred' || result.outcome === 'pending') claimedIds.delete(purchase.id);
      const isRenewal = isPro && purchase.kind === 'subscription';
      if (isGranted(purchase, result) && !isRenewal) showGrantToast(purchase.kind);
    } catch (error) {
      if (isTransientError(error)) claimedIds.delete(purchase.id);
    }
  }

  return async () => {
    // An unreachable store keeps its purchases for the next attempt.
    const purchases = await listUnsentPurchases(billing, isPro).catch(() => []);
    for (const purchase of purchases) await resendPurchase(purchase);
  };
}

/** Resends unfinished purchases at launch, on reconnection, on return to the app and on a timer. */
export function PurchaseRecovery() {
  const isPro = useAccount().tier === 'pro';
  const isOffline = useIsOffline();
  const { billing } = useServices();
  const dispatch = useAppDispatch();

  useEffect(() => {
    if (isOffline) return undefined;
    const resendPurchases = createResender(dispatch, billing, isPro);
    void resendPurchases();
    const timer = setInterval(resendPurchases, RETRY_INTERVAL_MS);
    const unsubscribe = billing.subscribe(resendPurchases);
    const appStateSubscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') void resendPurchases();
    });
    return () => {
      clearInterval(timer);
      unsubscribe();
      appStateSubscription.remove();
    };
  }, [billing, dispatch, isOffline, isPro]);

  return null;
}
