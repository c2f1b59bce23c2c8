import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { useIsCompactUpgrade } from '@/hooks/pro/useIsCompactUpgrade';
import { useOffers } from '@/hooks/pro/useOffers';
import { type StoreOutcome, useStoreRequest } from '@/hooks/pro/useStoreRequest';
import { useTheme } from '@/hooks/theme/useTheme';
import type { ProPlan } from '@/models/purchases';
import type { StoreRequest } from '@/services/purchases/entitlement';

import { BenefitList } from './BenefitList';
import { describeOffer } from './describeOffer';
import { LegalNotice, RenewalTerms } from './LegalNotice';
import { OfferPicker } from './OfferPicker';
import { OffersPlaceholder } from './OffersPlaceholder';
import { OutcomeNotice } from './OutcomeNotice';
import { UpgradeLayout } from './UpgradeLayout';

export function UpgradeOffer(): ReactNode {
  const { t } = useTranslation();
  const { themeId, isAnimated } = useTheme();
  const isCompact = useIsCompactUpgrade();
  const offersState = useOffers();
  const [chosenPlan, setChosenPlan] = useState<ProPlan | null>(null);
  const [outcome, setOutcome] = useState<StoreOutcome | null>(null);
  const { isBusy, submitRequest } = useStoreRequest(setOutcome);

  const offers = offersState.status === 'loaded' ? offersState.offers : [];
  const selectedOffer = offers.find(({ plan }) => plan === chosenPlan) ?? offers[0];
  const { buyLabel, renewalTerms } = describeOffer(selectedOffer);
  const headline = isAnimated
    ? t('pro.themeHeadline', { theme: t(`themes.names.${themeId}`) })
    : t('pro.headline');

  function startRequest(request: StoreRequest): void {
    setOutcome(null);
    submitRequest(request);
  }

  return (
    <UpgradeLayout
      headline={headline}
      headerAction={
        <Button
          variant="plainText"
          label={t('pro.restore')}
          disabled={isBusy}
          onPress={() => startRequest({ type: 'restore' })}
        />
      }
      footer={
        <>
          {outcome && <OutcomeNotice outcome={outcome} />}
          <Button
            label={isBusy ? t('pro.busy') : buyLabel}
            isLoading={isBusy}
            disabled={!selectedOffer && !isBusy}
            onPress={() => selectedOffer && startRequest({ type: 'buy', plan: selectedOffer.plan })}
          />
          <View>
            <RenewalTerms text={renewalTerms} />
            {!isCompact && <LegalNotice />}
          </View>
        </>
      }
    >
      {!isCompact && <BenefitList />}
      {offersState.status === 'loaded' ? (
        <OfferPicker
          offers={offers}
          selectedPlan={selectedOffer?.plan}
          isBusy={isBusy}
          onSelect={setChosenPlan}
        />
      ) : (
        <OffersPlaceholder state={offersState} />
      )}
      {/* In the compact layout the plans come first, so that they are visible without scrolling. */}
      {isCompact && (
        <>
          <BenefitList />
          <LegalNotice />
        </>
      )}
    </UpgradeLayout>
  );
}
