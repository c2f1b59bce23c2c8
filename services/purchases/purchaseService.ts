import type { Entitlement, Offer, ProPlan, StoreResult } from '@/models/purchases';
import type { Unsubscribe } from '@/utils/createEmitter';

/** The device's app store. Every call rejects when the store fails. */
export interface PurchaseService {
  getOffers: () => Promise<Offer[]>;
  buyOffer: (plan: ProPlan) => Promise<StoreResult>;
  /** May ask for the user's credentials, so call it only after a tap. */
  restorePurchases: () => Promise<StoreResult>;
  /** Resolves with null when the store reports no active subscription. */
  getEntitlement: () => Promise<Entitlement | null>;
  /** Reports that the entitlement may have changed, such as by a renewal or an approval. */
  subscribeToUpdates: (listener: () => void) => Unsubscribe;
  /** The store's standard terms of use. */
  termsUrl: string;
  /** The store's page for changing or cancelling a subscription. */
  managementUrl: string;
}
