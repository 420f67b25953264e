import { Linking, Platform } from 'react-native';

import { loadStoreKit, type StoreKit, type StoreProduct } from '../../../modules/store-kit';
import type { Billing, BillingStatus, PurchaseReference } from '../billing';

const APPLE_SUBSCRIPTIONS_URL = 'https://account.apple.com/account/manage/section/subscriptions';
const NOT_FOR_SALE: BillingStatus = { offer: null, canPurchase: false, subscriptionStatus: 'none' };
const OUTCOME_BY_RESULT = {
  pending: 'pending',
  userCancelled: 'cancelled',
  productUnavailable: 'unavailable',
  networkError: 'unreachable',
  failed: 'declined',
} as const;

function createReference(transactionId: string): PurchaseReference {
  return { store: 'app_store', transactionId };
}

function getSubscriptionStatus({ statuses }: StoreProduct): BillingStatus['subscriptionStatus'] {
  const currentStatus = statuses.find(({ isEntitled }) => isEntitled);
  if (currentStatus) return currentStatus.willAutoRenew ? 'active' : 'canceling';
  return statuses.length > 0 ? 'expired' : 'none';
}

export function createAppStoreBilling(storeKit: StoreKit): Billing {
  return {
    async getStatus(productId) {
      const [product] = await storeKit.listProducts([productId]);
      if (!product) return NOT_FOR_SALE;
      const { displayPrice, periodUnit, periodCount } = product;
      return {
        offer: { displayPrice, periodUnit, periodCount },
        canPurchase: storeKit.canMakePayments(),
        subscriptionStatus: getSubscriptionStatus(product),
      };
    },
    async purchase(productId, accountToken) {
      const reply = await storeKit.purchaseProduct(productId, accountToken);
      return reply.result === 'success'
        ? { outcome: 'purchased', purchase: createReference(reply.transactionId) }
        : { outcome: OUTCOME_BY_RESULT[reply.result] };
    },
    manage: () => storeKit.showManageSubscriptions(),
    cancel: () => storeKit.showManageSubscriptions(),
    async restorePurchases() {
      // Rejects when the user closes Apple's sign-in prompt. The phone's own list is still valid.
      await storeKit.syncTransactions().catch(() => undefined);
      return (await storeKit.listEntitlementIds()).map(createReference);
    },
    listUnfinishedPurchases: async () => (await storeKit.listUnfinishedIds()).map(createReference),
    finishPurchase: ({ transactionId }) => storeKit.finishTransaction(transactionId),
    watchPurchases(listener) {
      const subscription = storeKit.addListener('onTransactionUpdate', listener);
      return () => subscription.remove();
    },
  };
}

/** Google Play sells only through its Billing Library, so any Plus here was bought from Apple. */
export const androidBilling: Billing = {
  getStatus: async () => NOT_FOR_SALE,
  purchase: async () => ({ outcome: 'unavailable' }),
  manage: () => Linking.openURL(APPLE_SUBSCRIPTIONS_URL),
  cancel: () => Linking.openURL(APPLE_SUBSCRIPTIONS_URL),
  restorePurchases: async () => [],
  listUnfinishedPurchases: async () => [],
  finishPurchase: async () => undefined,
  watchPurchases: () => () => undefined,
};

export function createDeviceBilling(): Billing {
  return Platform.OS === 'ios' ? createAppStoreBilling(loadStoreKit()) : androidBilling;
}
