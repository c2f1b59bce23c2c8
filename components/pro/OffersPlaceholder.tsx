import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { spacing } from '@/constants/theme';
import type { OffersState } from '@/hooks/pro/useOffers';
import { useTheme } from '@/hooks/theme/useTheme';

import { OFFER_CARD_HEIGHT } from './OfferCard';

interface OffersPlaceholderProps {
  state: Exclude<OffersState, { status: 'loaded' }>;
}

/** Explains why there are no prices. It is as high as the offers, so nothing moves when they load. */
export function OffersPlaceholder({ state }: OffersPlaceholderProps): ReactNode {
  const { t } = useTranslation();
  const { palette } = useTheme();

  if (state.status === 'loading') {
    return (
      <Card accessible aria-busy style={styles.card}>
        <ActivityIndicator color={palette.accent} />
        <AppText variant="bodySmall" color="textSecondary">
          {t('pro.offers.loading')}
        </AppText>
      </Card>
    );
  }

  return (
    <Card style={styles.card}>
      <IconTile
        icon={state.status === 'offline' ? 'cloud-offline-outline' : 'storefront-outline'}
        size={44}
      />
      <View accessible role="alert" style={styles.text}>
        <AppText variant="bodyMedium">{t(`pro.offers.${state.status}.title`)}</AppText>
        <AppText variant="caption" color="textSecondary">
          {t(`pro.offers.${state.status}.message`)}
        </AppText>
      </View>
      {state.status === 'failed' && (
        <Button variant="tonal" label={t('common.retry')} onPress={state.retryQuery} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: OFFER_CARD_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    padding: 14,
  },
  text: { flex: 1, gap: 2 },
});
