import { compact } from 'es-toolkit';

import { type Entitlement, findPlan, PRO_PRODUCT_IDS, type StoreResult } from '@/models/purchases';
import {
  type BillingResult,
  type PlayBillingModule,
  type PlayPurchase,
  PURCHASE_STATES,
  type PurchasesResult,
  RESPONSE_CODES,
} from '@/modules/store-billing/playBillingModule';
import type { PurchaseService } from '@/services/purchases/purchaseService';

import { type PlayOffer, selectPlayOffer } from './selectPlayOffer';
import { PLAY_STORE_URLS } from './storeUrls';

function assertSuccess(callName: string, { responseCode, debugMessage }: BillingResult): void {
  if (responseCode !== RESPONSE_CODES.ok) {
    throw new Error(`${callName} failed with responseCode ${responseCode}: ${debugMessage}`);
  }
}

function convertPurchase(purchase: PlayPurchase): Entitlement | null {
  const [plan] = compact(purchase.productIds.map(findPlan));
  if (!plan || purchase.purchaseState !== PURCHASE_STATES.purchased) return null;
  return {
    plan,
    expiresAt: null,
    willRenew: purchase.isAutoRenewing,
    proof: { store: 'playStore', purchaseToken: purchase.purchaseToken },
  };
}

export function createPlayStoreService(billing: PlayBillingModule): PurchaseService {
  let pendingConnection: Promise<BillingResult> | null = null;

  async function ensureConnection(): Promise<void> {
    if (billing.isReady()) return;
    // Play refuses a second startConnection while the first is in progress.
    pendingConnection ??= billing.startConnection().finally(() => {
      pendingConnection = null;
    });
    assertSuccess('startConnection', await pendingConnection);
  }

  async function getOffers(): Promise<PlayOffer[]> {
    await ensureConnection();
    const result = await billing.queryProductDetails(Object.values(PRO_PRODUCT_IDS));
    assertSuccess('queryProductDetails', result);
    return compact(result.products.map(selectPlayOffer));
  }

  async function processPurchases(purchases: PlayPurchase[]): Promise<StoreResult> {
    // Play refunds a purchase that stays unacknowledged for three days. A failed acknowledgement
    // does not withhold Pro, because every later query repeats it.
    for (const { isAcknowledged, purchaseToken } of purchases.filter(convertPurchase)) {
      if (!isAcknowledged) await billing.acknowledgePurchase(purchaseToken);
    }
    const [entitlement] = compact(purchases.map(convertPurchase));
    if (entitlement) return { status: 'subscribed', entitlement };
    const isPending = purchases.some(
      ({ purchaseState }) => purchaseState === PURCHASE_STATES.pending,
    );
    return { status: isPending ? 'pending' : 'nothingToRestore' };
  }

  async function queryPurchases(): Promise<PlayPurchase[]> {
    await ensureConnection();
    const result = await billing.queryPurchases();
    assertSuccess('queryPurchases', result);
    return result.purchases;
  }

  /** Resolves when Play's purchase sheet closes. */
  function runBillingFlow({ plan, offerToken }: PlayOffer): Promise<PurchasesResult> {
    return new Promise((resolve, reject) => {
      const subscription = billing.addListener('onPurchasesUpdated', (result) => {
        subscription.remove();
        resolve(result);
      });
      billing
        .launchBillingFlow(PRO_PRODUCT_IDS[plan], offerToken)
        .then((result) => assertSuccess('launchBillingFlow', result))
        .catch((error: unknown) => {
          subscription.remove();
          reject(error);
        });
    });
  }

  return {
    ...PLAY_STORE_URLS,
    getOffers,
    buyOffer: async (plan) => {
      // Play would sell the second plan to an account that owns the first, and bill for both.
      const existingResult = await processPurchases(await queryPurchases());
      if (existingResult.status !== 'nothingToRestore') return existingResult;

      // Product details go stale, so the flow starts from a new query.
      const offer = (await getOffers()).find((candidate) => candidate.plan === plan);
      if (!offer) throw new Error(`Google Play has no offer for plan ${plan}`);
      const update = await runBillingFlow(offer);
      if (update.responseCode === RESPONSE_CODES.userCanceled) return { status: 'cancelled' };

      const isAlreadyOwned = update.responseCode === RESPONSE_CODES.itemAlreadyOwned;
      if (!isAlreadyOwned) assertSuccess('onPurchasesUpdated', update);
      const result = await processPurchases(
        isAlreadyOwned ? await queryPurchases() : update.purchases,
      );
      if (result.status === 'nothingToRestore') {
        throw new Error(`Google Play returned no purchase for plan ${plan}`);
      }
      return result;
    },
    restorePurchases: async () => processPurchases(await queryPurchases()),
    getEntitlement: async () => {
      const result = await processPurchases(await queryPurchases());
      return result.status === 'subscribed' ? result.entitlement : null;
    },
    subscribeToUpdates: (listener) => {
      const subscription = billing.addListener('onPurchasesUpdated', listener);
      return () => subscription.remove();
    },
  };
}
