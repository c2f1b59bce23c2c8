import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { radii, sizes, spacing } from '@/constants/theme';
import { openStorePage } from '@/hooks/pro/openStorePage';
import { useTheme } from '@/hooks/theme/useTheme';
import { useFormatter } from '@/hooks/useFormatter';
import { openUpgrade } from '@/hooks/useProGate';
import { useServices } from '@/hooks/useServices';
import { useSettings } from '@/hooks/useSettings';
import { applyAlpha } from '@/utils/color';

import { describeProStatus } from './describeProStatus';

/** At the default text size. With less room than this, the button moves to its own line. */
const MIN_SUMMARY_WIDTH = 190;

export function ProStatusCard(): ReactNode {
  const { t } = useTranslation();
  const { palette, isAnimated } = useTheme();
  const { fontScale } = useWindowDimensions();
  const { managementUrl } = useServices().purchaseService;
  const settings = useSettings((currentSettings) => currentSettings);
  const status = describeProStatus(settings, useFormatter());

  return (
    <Card style={styles.card}>
      {/* Over a scene, a card has no contrast to spare for a tint. */}
      {!isAnimated && (
        <LinearGradient
          colors={[palette.accentMuted, applyAlpha(palette.accentMuted, 0)]}
          start={{ x: 0, y: 0 }}
          end={{ x: 1, y: 1 }}
          style={StyleSheet.absoluteFill}
        />
      )}
      <View accessible style={[styles.summary, { flexBasis: MIN_SUMMARY_WIDTH * fontScale }]}>
        <Image aria-hidden source={require('@/assets/icon.png')} style={styles.icon} />
        <View style={styles.text}>
          <AppText variant="heading">{t('pro.name')}</AppText>
          <AppText variant="caption" color="textSecondary">
            {status}
          </AppText>
        </View>
      </View>
      {settings.isPro ? (
        <Button
          variant="tonal"
          label={t('pro.status.manage')}
          onPress={() => openStorePage(managementUrl)}
          style={styles.button}
        />
      ) : (
        <Button
          label={t('pro.status.upgrade')}
          onPress={() => openUpgrade()}
          style={styles.button}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
  },
  // The summary takes the spare width of a shared line, and a wrapped button fills its own.
  summary: {
    flexGrow: 100,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  button: { flexGrow: 1, minHeight: sizes.touchTarget, paddingHorizontal: spacing.lg },
  icon: { width: 52, height: 52, borderRadius: radii.thumbnail },
  text: { flex: 1, gap: 2 },
});
