/**
 * A store that takes no payment. Like a real one, it keeps its purchases across restarts of the app.
 *
 * The AsyncStorage key `fakeBillingMode` selects its behaviour. In the browser preview that is a key of
 * `localStorage`.
 */
import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';

import type { Billing, StorePurchase } from '@/services/billing';

export type FakeBillingMode = 'grant' | 'refuse' | 'cancel' | 'pending' | 'outage';

type FakePurchase = StorePurchase & { isFinished: boolean };

const MODE_KEY = 'fakeBillingMode';
const PURCHASES_KEY = 'fakeBillingPurchases';
const PRICES = { pack: '$4.99', subscription: '$14.99' };

export function setFakeBillingMode(mode: FakeBillingMode): Promise<void> {
  return AsyncStorage.setItem(MODE_KEY, mode);
}

async function connectToStore(): Promise<FakeBillingMode> {
  const mode = ((await AsyncStorage.getItem(MODE_KEY)) ?? 'grant') as FakeBillingMode;
  if (mode === 'outage') throw new Error('the fake store is unreachable');
  return mode;
}

async function readPurchases(): Promise<FakePurchase[]> {
  return JSON.parse((await AsyncStorage.getItem(PURCHASES_KEY)) ?? '[]');
}

function writePurchases(purchases: FakePurchase[]): Promise<void> {
  return AsyncStorage.setItem(PURCHASES_KEY, JSON.stringify(purchases));
}

export function createFakeBilling(): Billing {
  return {
    entitlement: async () => (await readPurchases()).find(({ kind }) => kind === 'subscription'),
    async finish({ id }) {
      const purchases = await readPurchases();
      await writePurchases(purchases.map((item) => (item.id === id ? { ...item, isFinished: true } : item)));
    },
    async getProducts(products) {
      await connectToStore();
      return products.map((product) => ({ ...product, displayPrice: PRICES[product.kind] }));
    },
    listUnfinished: async () => (await readPurchases()).filter(({ isFinished }) => !isFinished),
    async purchase({ id: productId, kind }, accountId) {
      const mode = await connectToStore();
      if (mode === 'refuse') throw new Error('the fake store refused the payment');
      if (mode === 'cancel') return { status: 'cancelled' };
      if (mode === 'pending') return { status: 'pending' };

      // The format that the dev server's receipt stand-in reads.
      const receipt = `fake:${productId}:${accountId}:${Date.now()}`;
      const purchase = { id: receipt, isFinished: false, kind, productId, receipt };
      // The store account has one subscription at a time.
      const others = (await readPurchases()).filter((item) => kind === 'pack' || item.kind === 'pack');
      await writePurchases([...others, purchase]);
      return { purchase, status: 'purchased' };
    },
    async restore() {
      await connectToStore();
      return (await readPurchases()).filter(({ isFinished, kind }) => !isFinished || kind === 'subscription');
    },
    store: Platform.OS === 'android' ? 'googlePlay' : 'appStore',
    subscribe: () => () => undefined,
  };
}
