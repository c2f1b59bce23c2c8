import { compact } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ChoiceOutline } from '@/components/themes/ChoiceOutline';
import { AppPressable } from '@/components/ui/AppPressable';
import { AppText } from '@/components/ui/AppText';
import { Checkmark } from '@/components/ui/Checkmark';
import { radii, spacing } from '@/constants/theme';
import { playHaptic } from '@/hooks/playHaptic';
import { createStyleHook } from '@/hooks/theme/createStyleHook';
import { useFormatter } from '@/hooks/useFormatter';
import { calculateMonthlyPrice, type Offer } from '@/models/purchases';

import { describeFreeTrial } from './describeOffer';

export const OFFER_CARD_HEIGHT = 94;

interface OfferCardProps {
  offer: Offer;
  savingPercent: number;
  isSelected: boolean;
  isDisabled: boolean;
  onSelect: () => void;
}

export function OfferCard({
  offer,
  savingPercent,
  isSelected,
  isDisabled,
  onSelect,
}: OfferCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatCurrency } = useFormatter();
  const styles = useStyles();
  const { plan, displayPrice, currencyCode, freeTrial } = offer;
  const name = t(`pro.plans.${plan}.name`);
  const price = t(`pro.plans.${plan}.price`, { price: displayPrice });
  const trial = freeTrial && t('pro.afterTrial', { trial: describeFreeTrial(freeTrial) });
  const hasSaving = savingPercent > 0;
  const detail = hasSaving
    ? t('pro.saving', {
        price: formatCurrency(calculateMonthlyPrice(offer), currencyCode),
        percent: savingPercent,
      })
    : t(`pro.plans.${plan}.billing`);

  return (
    <AppPressable
      role="radio"
      aria-label={compact([name, price, trial, detail]).join(', ')}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={() => {
        playHaptic('selection');
        onSelect();
      }}
      style={styles.card}
    >
      <View style={styles.nameRow}>
        <AppText variant="label" color={isSelected ? 'accent' : 'textSecondary'}>
          {name}
        </AppText>
        <Checkmark isChecked={isSelected} />
      </View>
      <View style={styles.priceRow}>
        <AppText variant="statistic">{displayPrice}</AppText>
        <AppText variant="caption" color="textSecondary">
          {t(`pro.plans.${plan}.period`)}
        </AppText>
      </View>
      {trial ? <AppText variant="captionMedium">{trial}</AppText> : null}
      <AppText variant="caption" color={hasSaving ? 'accent' : 'textTertiary'}>
        {detail}
      </AppText>
      <ChoiceOutline isSelected={isSelected} />
    </AppPressable>
  );
}

const useStyles = createStyleHook(({ palette }) => ({
  card: {
    flexGrow: 1,
    minHeight: OFFER_CARD_HEIGHT,
    padding: 10,
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
    borderRadius: radii.card,
    backgroundColor: palette.surface,
  },
  nameRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingRight: 6,
  },
  priceRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline' },
}));
