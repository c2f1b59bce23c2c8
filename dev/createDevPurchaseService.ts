import AsyncStorage from '@react-native-async-storage/async-storage';
import { addMonths, startOfToday } from 'date-fns';
import { delay } from 'es-toolkit';

import {
  type Entitlement,
  type Offer,
  type Period,
  PRO_PLANS,
  type ProPlan,
} from '@/models/purchases';
import { APP_STORE_URLS } from '@/platform/purchases/storeUrls';
import type { DeviceStatus } from '@/services/deviceStatus';
import type { PurchaseService } from '@/services/purchases/purchaseService';

import { devOptions } from './devOptions';
import { type ScenarioName, SCENARIOS } from './scenarios';

const NORMAL_LATENCY_MS = 300;
const SLOW_LATENCY_MS = 8000;

const FREE_TRIAL: Period = { unit: 'week', count: 2 };

const OFFERS: Offer[] = [
  { plan: 'yearly', displayPrice: '$24.99', price: 24.99, currencyCode: 'USD', freeTrial: null },
  { plan: 'monthly', displayPrice: '$3.99', price: 3.99, currencyCode: 'USD', freeTrial: null },
];

function createEntitlement(plan: ProPlan): Entitlement {
  return {
    plan,
    expiresAt: addMonths(startOfToday(), plan === 'yearly' ? 12 : 1).getTime(),
    willRenew: true,
    proof: { store: 'playStore', purchaseToken: 'dev-purchase-token' },
  };
}

/** A store that charges nothing and follows the `store` dev option. Each scenario has an account. */
export function createDevPurchaseService(
  scenarioName: ScenarioName,
  deviceStatus: DeviceStatus,
): PurchaseService {
  const planKey = `${scenarioName}.purchasedPlan`;

  async function simulateRequest(): Promise<void> {
    const { store } = devOptions.getState();
    await delay(store === 'slow' ? SLOW_LATENCY_MS : NORMAL_LATENCY_MS);
    if (store === 'failing') throw new Error('The dev option store is failing');
    if (!deviceStatus.getState().isOnline) throw new Error('The device is offline');
  }

  async function readEntitlement(): Promise<Entitlement | null> {
    const storedPlan = await AsyncStorage.getItem(planKey);
    const { store } = devOptions.getState();
    // Leaving `pending` approves the purchase, and leaving `lapsed` renews it.
    if (store === 'pending' || store === 'lapsed') return null;
    const plan = PRO_PLANS.find((candidate) => candidate === storedPlan);
    if (plan) return createEntitlement(plan);
    return SCENARIOS[scenarioName].isPro ? createEntitlement('yearly') : null;
  }

  async function getEntitlement(): Promise<Entitlement | null> {
    await simulateRequest();
    return readEntitlement();
  }

  return {
    ...APP_STORE_URLS,
    getEntitlement,
    getOffers: async () => {
      await simulateRequest();
      const freeTrial = devOptions.getState().store === 'freeTrial' ? FREE_TRIAL : null;
      return OFFERS.map((offer) => (offer.plan === 'yearly' ? { ...offer, freeTrial } : offer));
    },
    buyOffer: async (plan) => {
      await simulateRequest();
      const { store } = devOptions.getState();
      if (store === 'cancelled') return { status: 'cancelled' };
      await AsyncStorage.setItem(planKey, plan);
      if (store === 'pending') return { status: 'pending' };
      if (store === 'lapsed') devOptions.setState({ store: 'working' });
      return { status: 'subscribed', entitlement: createEntitlement(plan) };
    },
    restorePurchases: async () => {
      const entitlement = await getEntitlement();
      return entitlement ? { status: 'subscribed', entitlement } : { status: 'nothingToRestore' };
    },
    subscribeToUpdates: (listener) =>
      devOptions.subscribe(({ store }, previous) => {
        if (store !== previous.store) listener();
      }),
  };
}
