import { compact, maxBy } from 'es-toolkit';

import { type Entitlement, findPlan, type Offer, PRO_PRODUCT_IDS } from '@/models/purchases';
import type {
  StoreKitModule,
  StoreKitProduct,
  StoreKitTransaction,
} from '@/modules/store-billing/storeKitModule';
import type { PurchaseService } from '@/services/purchases/purchaseService';

import { APP_STORE_URLS } from './storeUrls';

function convertProduct(product: StoreKitProduct): Offer | null {
  const { id, displayPrice, price, currencyCode, introductoryOffer } = product;
  const plan = findPlan(id);
  if (!plan) return null;
  const hasFreeTrial = introductoryOffer?.isEligible && introductoryOffer.isFreeTrial;
  const freeTrial = hasFreeTrial ? introductoryOffer.period : null;
  return { plan, displayPrice, price, currencyCode, freeTrial };
}

function convertTransaction(transaction: StoreKitTransaction): Entitlement | null {
  const { productId, isVerified, signedTransaction, signedRenewalInfo } = transaction;
  const plan = findPlan(productId);
  if (!plan || !isVerified) return null;
  return {
    plan,
    expiresAt: transaction.expiresAt ?? null,
    willRenew: transaction.willAutoRenew ?? null,
    proof: { store: 'appStore', signedTransaction, signedRenewalInfo },
  };
}

export function createAppStoreService(storeKit: StoreKitModule): PurchaseService {
  /** Renewals and approved purchases arrive unfinished, and StoreKit redelivers them until then. */
  async function finishVerifiedTransactions(): Promise<void> {
    for (const { id, isVerified } of await storeKit.getUnfinishedTransactions()) {
      if (isVerified) await storeKit.finishTransaction(id);
    }
  }

  async function getEntitlement(): Promise<Entitlement | null> {
    await finishVerifiedTransactions();
    // StoreKit includes a grace period and omits refunds, so no date is compared with the clock.
    const entitlements = compact((await storeKit.getCurrentEntitlements()).map(convertTransaction));
    return maxBy(entitlements, ({ expiresAt }) => expiresAt ?? 0) ?? null;
  }

  return {
    ...APP_STORE_URLS,
    getEntitlement,
    getOffers: async () => {
      const products = await storeKit.getProducts(Object.values(PRO_PRODUCT_IDS));
      return compact(products.map(convertProduct));
    },
    buyOffer: async (plan) => {
      const result = await storeKit.purchaseProduct(PRO_PRODUCT_IDS[plan]);
      if (result.status !== 'success') return { status: result.status };
      const entitlement = convertTransaction(result.transaction);
      if (!entitlement) throw new Error(`The transaction for plan ${plan} failed verification`);
      await storeKit.finishTransaction(result.transaction.id);
      return { status: 'subscribed', entitlement };
    },
    restorePurchases: async () => {
      if ((await storeKit.syncTransactions()) === 'cancelled') return { status: 'cancelled' };
      const entitlement = await getEntitlement();
      return entitlement ? { status: 'subscribed', entitlement } : { status: 'nothingToRestore' };
    },
    subscribeToUpdates: (listener) => {
      const subscription = storeKit.addListener('onTransactionUpdated', listener);
      return () => subscription.remove();
    },
  };
}
