import { readFileSync } from 'node:fs';

import { PRO_PRODUCT_IDS } from '@/models/purchases';
import { createAppStoreService } from '@/platform/purchases/createAppStoreService';

const PRODUCT = {
  id: PRO_PRODUCT_IDS.yearly,
  displayPrice: '£21.99',
  price: 21.99,
  currencyCode: 'GBP',
};
const ONE_WEEK = { unit: 'week', count: 1 };
const TRANSACTION = {
  id: '2000000001',
  productId: PRO_PRODUCT_IDS.yearly,
  isVerified: true,
  expiresAt: 1_800_000_000_000,
  willAutoRenew: false,
  signedTransaction: 'transaction-jws',
  signedRenewalInfo: 'renewal-jws',
};
const UNVERIFIED_TRANSACTION = { ...TRANSACTION, id: '2000000002', isVerified: false };

let storeKit;
let service;

beforeEach(() => {
  storeKit = {
    getProducts: jest.fn(async () => [PRODUCT]),
    purchaseProduct: jest.fn(async () => ({ status: 'success', transaction: TRANSACTION })),
    getCurrentEntitlements: jest.fn(async () => []),
    getUnfinishedTransactions: jest.fn(async () => []),
    finishTransaction: jest.fn(async () => undefined),
    syncTransactions: jest.fn(async () => 'synced'),
  };
  service = createAppStoreService(storeKit);
});

test.each([
  [{ isEligible: true, isFreeTrial: true }, ONE_WEEK],
  [{ isEligible: false, isFreeTrial: true }, null],
  [{ isEligible: true, isFreeTrial: false }, null],
])('converts the introductory offer %j to the trial %j', async (fields, expectedTrial) => {
  const introductoryOffer = { ...fields, period: ONE_WEEK };
  storeKit.getProducts.mockResolvedValue([{ ...PRODUCT, introductoryOffer }]);

  expect(await service.getOffers()).toMatchObject([{ plan: 'yearly', freeTrial: expectedTrial }]);
});

describe('buyOffer', () => {
  test('finishes a verified transaction', async () => {
    await service.buyOffer('yearly');

    expect(storeKit.finishTransaction).toHaveBeenCalledWith(TRANSACTION.id);
  });

  test('rejects an unverified transaction', async () => {
    storeKit.purchaseProduct.mockResolvedValue({
      status: 'success',
      transaction: UNVERIFIED_TRANSACTION,
    });

    await expect(service.buyOffer('yearly')).rejects.toThrow('failed verification');
  });

  test.each(['pending', 'cancelled'])('reports a %s purchase', async (status) => {
    storeKit.purchaseProduct.mockResolvedValue({ status });

    expect(await service.buyOffer('yearly')).toEqual({ status });
  });
});

describe('getEntitlement', () => {
  test('returns the subscription with its signed proof', async () => {
    storeKit.getCurrentEntitlements.mockResolvedValue([TRANSACTION]);

    expect(await service.getEntitlement()).toEqual({
      plan: 'yearly',
      expiresAt: TRANSACTION.expiresAt,
      willRenew: false,
      proof: {
        store: 'appStore',
        signedTransaction: 'transaction-jws',
        signedRenewalInfo: 'renewal-jws',
      },
    });
  });

  test.each([
    ['an unverified transaction', UNVERIFIED_TRANSACTION],
    ['another product', { ...TRANSACTION, productId: 'other' }],
  ])('ignores %s', async (_title, transaction) => {
    storeKit.getCurrentEntitlements.mockResolvedValue([transaction]);

    expect(await service.getEntitlement()).toBeNull();
  });

  test('finishes only the verified transactions that arrived outside the app', async () => {
    storeKit.getUnfinishedTransactions.mockResolvedValue([UNVERIFIED_TRANSACTION, TRANSACTION]);

    await service.getEntitlement();

    expect(storeKit.finishTransaction.mock.calls).toEqual([[TRANSACTION.id]]);
  });
});

describe('restorePurchases', () => {
  test('returns the subscription that the sync fetched', async () => {
    storeKit.syncTransactions.mockImplementation(async () => {
      storeKit.getCurrentEntitlements.mockResolvedValue([TRANSACTION]);
      return 'synced';
    });

    expect(await service.restorePurchases()).toMatchObject({ status: 'subscribed' });
  });

  test('reports a dismissed sign-in as cancelled', async () => {
    storeKit.syncTransactions.mockResolvedValue('cancelled');

    expect(await service.restorePurchases()).toEqual({ status: 'cancelled' });
  });
});

test('the StoreKit test file sells the products that the app requests', () => {
  const { subscriptionGroups } = JSON.parse(readFileSync('storekit/Benchlight.storekit', 'utf8'));

  const productIds = subscriptionGroups[0].subscriptions.map(({ productID }) => productID);

  expect(productIds).toEqual(Object.values(PRO_PRODUCT_IDS));
});
