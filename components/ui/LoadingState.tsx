import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { durations, spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/theme/useTheme';

/** The spinner fades in after a delay, so a fast query shows none. */
export function LoadingState(): ReactNode {
  const { t } = useTranslation();
  const { palette } = useTheme();
  return (
    <Animated.View entering={FadeIn.delay(durations.medium)} style={styles.container}>
      <ActivityIndicator accessible aria-label={t('common.loading')} color={palette.accent} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.xxxl },
});
