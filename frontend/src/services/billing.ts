import type { Product, ProductKind, Store } from '@/services/api/generated';

/** `displayPrice` is in the currency and the format of the user's store. */
export type PricedProduct = Product & { displayPrice: string };

export type StorePurchase = { id: string; kind: ProductKind; productId: string; receipt: string };

/** A `pending` purchase waits for approval or payment, and appears later in `listUnfinished`. */
export type PurchaseAttempt =
  { purchase: StorePurchase; status: 'purchased' } | { status: 'cancelled' } | { status: 'pending' };

/** The phone's app store. It only takes payment; the server decides what a purchase grants. */
export type Billing = {
  /** Returns the store account's running subscription, without prompting the user. */
  entitlement: () => Promise<StorePurchase | undefined>;
  /** Call it once the server has verified `purchase`. Until then `listUnfinished` returns it. */
  finish: (purchase: StorePurchase) => Promise<void>;
  getProducts: (products: Product[]) => Promise<PricedProduct[]>;
  listUnfinished: () => Promise<StorePurchase[]>;
  /** Rejects if the store refuses. `accountId` binds the purchase to the user. */
  purchase: (product: Product, accountId: string) => Promise<PurchaseAttempt>;
  /** Returns the subscriptions and the unfinished purchases. It may ask for the store's password. */
  restore: () => Promise<StorePurchase[]>;
  store: Store;
  /** Calls `listener` when a purchase completes outside `purchase`. Returns the unsubscribe function. */
  subscribe: (listener: () => void) => () => void;
};
