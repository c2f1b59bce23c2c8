import { i18n } from '@/locales/i18n';
import type { Offer, Period } from '@/models/purchases';

interface OfferDescription {
  buyLabel: string;
  renewalTerms: string;
}

export function describeFreeTrial({ unit, count }: Period): string {
  return i18n.t(`pro.freeTrial.${unit}`, { count });
}

/** `offer` is undefined until the store has supplied its prices. */
export function describeOffer(offer: Offer | undefined): OfferDescription {
  const { t } = i18n;
  if (!offer) return { buyLabel: t('pro.buy'), renewalTerms: t('pro.terms.general') };

  const { plan, displayPrice, freeTrial } = offer;
  const price = t(`pro.plans.${plan}.price`, { price: displayPrice });
  if (!freeTrial) {
    return {
      buyLabel: t('pro.buyOffer', { price }),
      renewalTerms: t('pro.terms.offer', { price }),
    };
  }

  const trial = describeFreeTrial(freeTrial);
  return {
    buyLabel: t('pro.buyTrial', { trial, price }),
    renewalTerms: t('pro.terms.trial', { trial, price }),
  };
}
