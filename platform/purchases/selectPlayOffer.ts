import { findPlan, type Offer, type Period } from '@/models/purchases';
import type { PlayProduct, PricingPhase } from '@/modules/store-billing/playBillingModule';

export interface PlayOffer extends Offer {
  offerToken: string;
}

const PERIOD_UNITS: Record<string, Period['unit']> = { D: 'day', W: 'week', M: 'month', Y: 'year' };

/** Returns null unless the phases are one free period followed by the recurring price. */
function findFreeTrial(pricingPhases: PricingPhase[]): Period | null {
  const [firstPhase] = pricingPhases;
  if (pricingPhases.length !== 2 || firstPhase?.priceAmountMicros !== 0) return null;
  const [, count, designator = ''] = /^P(\d+)([DWMY])$/.exec(firstPhase.billingPeriod) ?? [];
  const unit = PERIOD_UNITS[designator];
  return unit ? { unit, count: Number(count) } : null;
}

/** Selects a free trial, or else the base plan. Upgrade cannot state the terms of other offers. */
export function selectPlayOffer({ productId, offers }: PlayProduct): PlayOffer | null {
  const plan = findPlan(productId);
  const basePlan = offers.find(({ offerId }) => offerId === null);
  const recurringPhase = basePlan?.pricingPhases[0];
  if (!plan || !basePlan || !recurringPhase) return null;

  const selectedOffer =
    offers.find(({ pricingPhases }) => findFreeTrial(pricingPhases)) ?? basePlan;
  return {
    plan,
    displayPrice: recurringPhase.formattedPrice,
    price: recurringPhase.priceAmountMicros / 1_000_000,
    currencyCode: recurringPhase.priceCurrencyCode,
    freeTrial: findFreeTrial(selectedOffer.pricingPhases),
    offerToken: selectedOffer.offerToken,
  };
}
