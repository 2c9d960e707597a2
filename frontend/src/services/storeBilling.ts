/** `Billing` over the native module in `modules/store-billing`. */
import { requireNativeModule } from 'expo';
import { Platform } from 'react-native';

import type { ProductKind } from '@/services/api/generated';
import type { Billing, PurchaseAttempt, StorePurchase } from '@/services/billing';

type StoreBillingModule = {
  addListener: (eventName: 'onPurchasesChanged', listener: () => void) => { remove: () => void };
  /** iOS only. */
  finish: (purchaseId: string) => Promise<void>;
  getPrice: (productId: string, kind: ProductKind) => Promise<string>;
  listSubscriptions: () => Promise<StorePurchase[]>;
  listUnfinished: () => Promise<StorePurchase[]>;
  purchase: (productId: string, kind: ProductKind, accountId: string) => Promise<PurchaseAttempt>;
  /** iOS only. */
  sync: () => Promise<void>;
};

const nativeModule = requireNativeModule<StoreBillingModule>('StoreBilling');
const isAppStore = Platform.OS === 'ios';

export const storeBilling: Billing = {
  entitlement: async () => (await nativeModule.listSubscriptions())[0],
  async finish({ id }) {
    // On Google Play the server acknowledges the purchase.
    if (isAppStore) await nativeModule.finish(id);
  },
  getProducts: (products) =>
    Promise.all(
      products.map(async (product) => ({
        ...product,
        displayPrice: await nativeModule.getPrice(product.id, product.kind),
      })),
    ),
  listUnfinished: () => nativeModule.listUnfinished(),
  purchase: ({ id, kind }, accountId) => nativeModule.purchase(id, kind, accountId),
  async restore() {
    if (isAppStore) await nativeModule.sync();
    return [...(await nativeModule.listSubscriptions()), ...(await nativeModule.listUnfinished())];
  },
  store: isAppStore ? 'appStore' : 'googlePlay',
  subscribe(listener) {
    const subscription = nativeModule.addListener('onPurchasesChanged', listener);
    return () => subscription.remove();
  },
};
