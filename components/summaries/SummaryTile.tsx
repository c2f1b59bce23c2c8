import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { LockBadge } from '@/components/ui/LockBadge';
import { MAX_BAR_FONT_SCALE, radii, spacing } from '@/constants/theme';
import type { SummaryControl } from '@/hooks/summaries/useSummaryControl';
import { createStyleHook } from '@/hooks/theme/createStyleHook';
import { useTheme } from '@/hooks/theme/useTheme';
import { applyAlpha } from '@/utils/color';

/** The summary control of the expanded project header. */
export function SummaryTile({ control }: { control: SummaryControl }): ReactNode {
  const { t } = useTranslation();
  const { palette } = useTheme();
  const styles = useStyles();
  const { isLocked, accessibilityLabel, openSheet } = control;
  return (
    <Card aria-label={accessibilityLabel} onPress={openSheet} style={styles.tile}>
      <LinearGradient
        colors={[palette.accentMuted, applyAlpha(palette.accent, 0)]}
        style={StyleSheet.absoluteFill}
      />
      <Icon name="sparkles" color="accent" />
      <AppText variant="captionMedium" color="accent" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
        {t('summaries.title')}
      </AppText>
      {isLocked && (
        <View style={styles.lock}>
          <LockBadge />
        </View>
      )}
    </Card>
  );
}

const useStyles = createStyleHook(({ palette }) => ({
  tile: {
    minWidth: 98,
    minHeight: 60,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 3,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.container,
    borderColor: applyAlpha(palette.accent, 0.4),
  },
  lock: { position: 'absolute', top: 5, right: 5 },
}));
