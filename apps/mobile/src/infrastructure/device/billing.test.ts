import { androidBilling, createAppStoreBilling } from './billing';

const PRODUCT = { displayPrice: '4,99 €', periodUnit: 'month', periodCount: 1 };

test.each([
  ['none', []],
  ['active', [{ isEntitled: true, willAutoRenew: true }]],
  ['canceling', [{ isEntitled: true, willAutoRenew: false }]],
  ['expired', [{ isEntitled: false, willAutoRenew: true }]],
])('derives the subscription status %s', async (expectedStatus, statuses) => {
  const billing = createAppStoreBilling({
    listProducts: async () => [{ ...PRODUCT, statuses }],
    canMakePayments: () => true,
  });

  expect((await billing.getStatus('plus')).subscriptionStatus).toBe(expectedStatus);
});

test('has no offer for a product that the App Store does not know', async () => {
  const billing = createAppStoreBilling({ listProducts: async () => [] });

  expect(await billing.getStatus('plus')).toMatchObject({ offer: null, canPurchase: false });
});

test('returns a successful purchase without finishing it', async () => {
  const storeKit = {
    purchaseProduct: async () => ({ result: 'success', transactionId: '7' }),
    finishTransaction: jest.fn(),
  };

  const result = await createAppStoreBilling(storeKit).purchase('plus', 'user-id');

  expect(result.purchase).toEqual({ store: 'app_store', transactionId: '7' });
  expect(storeKit.finishTransaction).not.toHaveBeenCalled();
});

test('does not treat a closed payment sheet as a decline', async () => {
  const billing = createAppStoreBilling({
    purchaseProduct: async () => ({ result: 'userCancelled' }),
  });

  expect(await billing.purchase('plus', 'user-id')).toEqual({ outcome: 'cancelled' });
});

test('restores the local entitlements when synchronisation fails', async () => {
  const billing = createAppStoreBilling({
    syncTransactions: () => Promise.reject(new Error()),
    listEntitlementIds: async () => ['7'],
  });

  expect(await billing.restorePurchases()).toEqual([{ store: 'app_store', transactionId: '7' }]);
});

test('reports that buying is unavailable on Android', async () => {
  expect(await androidBilling.purchase('plus', 'user-id')).toEqual({ outcome: 'unavailable' });
});
