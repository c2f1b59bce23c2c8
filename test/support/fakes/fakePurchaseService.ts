import { createEmitter } from '@/utils/createEmitter';

export const FAKE_OFFERS = [
  { plan: 'yearly', displayPrice: '$24.99', price: 24.99, currencyCode: 'USD', freeTrial: null },
  { plan: 'monthly', displayPrice: '$3.99', price: 3.99, currencyCode: 'USD', freeTrial: null },
];

export function buildEntitlement(overrides = {}) {
  return {
    plan: 'yearly',
    expiresAt: null,
    willRenew: true,
    proof: { store: 'playStore', purchaseToken: 'test-purchase-token' },
    ...overrides,
  };
}

/**
 * A store that grants every purchase; refuse one with `buyOffer.mockRejectedValue`.
 * It agrees with `isPro` in `settingsStore` until a purchase or a call to `setEntitlement`.
 */
export function createFakePurchaseService(settingsStore) {
  const updateEvents = createEmitter();
  let readEntitlement = () => (settingsStore.getSettings().isPro ? buildEntitlement() : null);

  return {
    getOffers: jest.fn(async () => FAKE_OFFERS),
    buyOffer: jest.fn(async (plan) => {
      readEntitlement = () => buildEntitlement({ plan });
      return { status: 'subscribed', entitlement: readEntitlement() };
    }),
    restorePurchases: jest.fn(async () => {
      const entitlement = readEntitlement();
      return entitlement ? { status: 'subscribed', entitlement } : { status: 'nothingToRestore' };
    }),
    getEntitlement: jest.fn(async () => readEntitlement()),
    subscribeToUpdates: updateEvents.subscribe,
    termsUrl: 'https://store.example/terms',
    managementUrl: 'https://store.example/subscriptions',
    /** Emits a store update. Pass null for a lapse. */
    setEntitlement: (entitlement) => {
      readEntitlement = () => entitlement;
      updateEvents.emit();
    },
  };
}
