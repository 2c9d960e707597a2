import { useState } from 'react';

import type { Tone } from '@/constants/theme';
import { isGranted, sendPurchase, showGrantToast } from '@/features/billing/sendPurchase';
import { useAccount } from '@/hooks/useAccount';
import { getErrorMessage, isTransientError } from '@/services/api/errors';
import type { Product } from '@/services/api/generated';
import type { StorePurchase } from '@/services/billing';
import { useServices } from '@/services/services';
import { useAppDispatch } from '@/store/hooks';
import { playSuccessHaptic } from '@/utils/haptics';

/** `isAwaitingGrant` marks a purchase that will complete later, so the user must not buy it again. */
type PurchaseNotice = { isAwaitingGrant?: boolean; message: string; tone: Tone };
type FlowResult = PurchaseNotice | 'granted' | 'cancelled';
type Action = 'buy' | 'restore';

const NOTICES = {
  deferred: {
    isAwaitingGrant: true,
    message: 'Your purchase is safe, but we can’t confirm it yet. We’ll keep trying, so don’t buy it again.',
    tone: 'warning',
  },
  inactive: { message: 'The store has no active purchase to restore.', tone: 'muted' },
  pending: {
    isAwaitingGrant: true,
    message: 'The store is waiting for approval or payment. Your purchase arrives as soon as that clears.',
    tone: 'accent',
  },
  refused: {
    message: 'The store didn’t complete the purchase. Check your payment method and try again.',
    tone: 'danger',
  },
  restoreFailed: {
    message: 'The store didn’t return your purchases. Try again in a moment.',
    tone: 'danger',
  },
} satisfies Record<string, PurchaseNotice>;

/** Buys and restores. `onGranted` runs once the server has granted a purchase. */
export function usePurchaseFlow(onGranted?: () => void) {
  const { id: accountId } = useAccount();
  const { billing } = useServices();
  const dispatch = useAppDispatch();
  const [activeAction, setActiveAction] = useState<Action | null>(null);
  const [notice, setNotice] = useState<PurchaseNotice | null>(null);

  async function redeemPurchase(purchase: StorePurchase): Promise<FlowResult> {
    try {
      const result = await sendPurchase(dispatch, billing, purchase);
      if (result.outcome === 'deferred' || result.outcome === 'pending') return NOTICES[result.outcome];
      if (!isGranted(purchase, result)) return NOTICES.inactive;
      showGrantToast(purchase.kind);
      return 'granted';
    } catch (error) {
      return isTransientError(error) ? NOTICES.deferred : { message: getErrorMessage(error), tone: 'danger' };
    }
  }

  async function buyInStore(product: Product): Promise<FlowResult> {
    const attempt = await billing.purchase(product, accountId);
    if (attempt.status === 'purchased') return redeemPurchase(attempt.purchase);
    return attempt.status === 'pending' ? NOTICES.pending : 'cancelled';
  }

  async function restoreFromStore(): Promise<FlowResult> {
    const results = await Promise.all((await billing.restore()).map(redeemPurchase));
    if (results.includes('granted')) return 'granted';
    return results.find((result) => result !== NOTICES.inactive) ?? NOTICES.inactive;
  }

  async function runAction(action: Action, flow: Promise<FlowResult>, storeFailure: PurchaseNotice) {
    setActiveAction(action);
    setNotice(null);
    const result = await flow.catch(() => storeFailure);
    setActiveAction(null);
    if (result === 'granted') {
      playSuccessHaptic();
      onGranted?.();
    } else if (result !== 'cancelled') {
      setNotice(result);
    }
  }

  return {
    activeAction,
    buyProduct: (product: Product) => void runAction('buy', buyInStore(product), NOTICES.refused),
    notice,
    restorePurchases: () => void runAction('restore', restoreFromStore(), NOTICES.restoreFailed),
  };
}
