import { z } from 'zod';

/** In the order that Upgrade shows them. */
export const PRO_PLANS = ['yearly', 'monthly'] as const;
export type ProPlan = (typeof PRO_PLANS)[number];

/** The subscription products, which have the same ids in both stores. */
export const PRO_PRODUCT_IDS: Record<ProPlan, string> = {
  yearly: 'benchlight_pro_yearly',
  monthly: 'benchlight_pro_monthly',
};

export function findPlan(productId: string): ProPlan | undefined {
  return PRO_PLANS.find((plan) => PRO_PRODUCT_IDS[plan] === productId);
}

/** What a server needs to verify a subscription. The app never stores it. */
export const storeProofSchema = z.discriminatedUnion('store', [
  z.object({
    store: z.literal('appStore'),
    signedTransaction: z.string().min(1),
    /** The only evidence of a grace period. StoreKit cannot always supply it. */
    signedRenewalInfo: z.string().min(1).optional(),
  }),
  z.object({ store: z.literal('playStore'), purchaseToken: z.string().min(1) }),
]);

export type StoreProof = z.infer<typeof storeProofSchema>;

/** An active subscription. */
export interface Entitlement {
  plan: ProPlan;
  /** For display only: it is in the past during a grace period, and null on Google Play. */
  expiresAt: number | null;
  /** Null when the store does not report it. */
  willRenew: boolean | null;
  proof: StoreProof;
}

export interface Period {
  unit: 'day' | 'week' | 'month' | 'year';
  count: number;
}

export interface Offer {
  plan: ProPlan;
  /** The amount billed each period, formatted by the store. */
  displayPrice: string;
  price: number;
  currencyCode: string;
  /** Null unless this user is eligible for one. */
  freeTrial: Period | null;
}

/** The outcome of a purchase or a restoration that did not fail. */
export type StoreResult =
  | { status: 'subscribed'; entitlement: Entitlement }
  | { status: 'pending' | 'cancelled' | 'nothingToRestore' };

export function calculateMonthlyPrice({ plan, price }: Offer): number {
  return plan === 'yearly' ? price / 12 : price;
}

/** Compares `offer` with the monthly one. It rounds down, so that it never overstates. */
export function calculateSavingPercent(offer: Offer, offers: Offer[]): number {
  const monthlyOffer = offers.find(({ plan }) => plan === 'monthly');
  if (!monthlyOffer) return 0;
  return Math.max(0, Math.floor(100 - (100 * calculateMonthlyPrice(offer)) / monthlyOffer.price));
}
