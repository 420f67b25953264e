import type { Schemas } from './api/types';

export type PurchaseReference = Schemas['PurchaseReference'];

export interface Offer {
  /** Formatted by the store, in the currency of the user's storefront. */
  displayPrice: string;
  periodUnit: 'day' | 'week' | 'month' | 'year';
  periodCount: number;
}

export interface BillingStatus {
  offer: Offer | null;
  canPurchase: boolean;
  /** Belongs to the phone's store account. Only the server's plan grants Plus. */
  subscriptionStatus: Schemas['PlusStatus'];
}

export type PurchaseResult =
  | { outcome: 'purchased'; purchase: PurchaseReference }
  | { outcome: 'pending' | 'cancelled' | 'declined' | 'unavailable' | 'unreachable' };

/** The billing system of the phone's app store. */
export interface Billing {
  /** Rejects when the store is unreachable. */
  getStatus(productId: string): Promise<BillingStatus>;
  /** The store records `accountToken`, from which the server identifies the buyer. */
  purchase(productId: string, accountToken: string): Promise<PurchaseResult>;
  /** Opens the store's subscription page. */
  manage(): Promise<void>;
  /** Opens the page on which the user cancels, because a store does not let an app do it. */
  cancel(): Promise<void>;
  /** Returns the current purchases of the phone's store account. */
  restorePurchases(): Promise<PurchaseReference[]>;
  /** A purchase or renewal stays listed, across restarts, until `finishPurchase` receives it. */
  listUnfinishedPurchases(): Promise<PurchaseReference[]>;
  finishPurchase(purchase: PurchaseReference): Promise<void>;
  /** Calls `listener` on each change made outside `purchase`. Returns a function that stops. */
  watchPurchases(listener: () => void): () => void;
}
