import { showToast } from '@/components/ui/Toasts';
import { api, type ProductKind, type PurchaseResult } from '@/services/api/generated';
import type { Billing, StorePurchase } from '@/services/billing';
import type { AppStore } from '@/store/store';

/** Sends `purchase` to the server, and finishes it in the store only once the server has settled it. */
export async function sendPurchase(
  dispatch: AppStore['dispatch'],
  billing: Billing,
  purchase: StorePurchase,
): Promise<PurchaseResult> {
  const receipt = { productId: purchase.productId, receipt: purchase.receipt, store: billing.store };
  const result = await dispatch(api.endpoints.submitReceipt.initiate({ receipt }, { track: false })).unwrap();
  if (result.outcome === 'verified' || result.outcome === 'revoked') await billing.finish(purchase);
  return result;
}

/** A subscription can be verified and still give nothing, because it has expired. */
export function isGranted({ kind }: StorePurchase, { outcome, tier }: PurchaseResult): boolean {
  return outcome === 'verified' && (kind === 'pack' || tier === 'pro');
}

export function showGrantToast(kind: ProductKind): void {
  showToast(
    kind === 'pack'
      ? { icon: 'analyse', message: 'They never expire.', title: 'Reports added', tone: 'analysis' }
      : { icon: 'award', message: 'Everything is unlocked.', title: 'Pro is active' },
  );
}
