import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { spacing } from '@/constants/theme';
import { calculateSavingPercent, type Offer, type ProPlan } from '@/models/purchases';

import { OfferCard } from './OfferCard';

/** At the default text size. Larger text widens the cards until they stack. */
const MIN_CARD_WIDTH = 136;

interface OfferPickerProps {
  offers: Offer[];
  selectedPlan: ProPlan | undefined;
  /** Prevents a change of the selection. */
  isBusy: boolean;
  onSelect: (plan: ProPlan) => void;
}

export function OfferPicker({
  offers,
  selectedPlan,
  isBusy,
  onSelect,
}: OfferPickerProps): ReactNode {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  return (
    <View role="radiogroup" aria-label={t('pro.plansLabel')} style={styles.group}>
      {offers.map((offer) => (
        <View key={offer.plan} style={[styles.cell, { flexBasis: MIN_CARD_WIDTH * fontScale }]}>
          <OfferCard
            offer={offer}
            savingPercent={calculateSavingPercent(offer, offers)}
            isSelected={offer.plan === selectedPlan}
            isDisabled={isBusy && offer.plan !== selectedPlan}
            onSelect={() => onSelect(offer.plan)}
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  cell: { flexGrow: 1, flexShrink: 1 },
});
