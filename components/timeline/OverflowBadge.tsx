import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { fixedColors } from '@/constants/palettes';
import { MAX_BAR_FONT_SCALE, radii, spacing } from '@/constants/theme';

/** The count of photos that do not fit, in the bottom corner of its parent. */
export function OverflowBadge({ count }: { count: number }): ReactNode {
  const { t } = useTranslation();
  if (count <= 0) return null;
  return (
    <View style={styles.badge}>
      <AppText
        variant="captionMedium"
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        style={styles.text}
      >
        {t('timeline.overflowCount', { count })}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    right: spacing.sm,
    bottom: spacing.sm,
    paddingHorizontal: 9,
    paddingVertical: spacing.xs,
    borderRadius: radii.round,
    backgroundColor: fixedColors.photoControl,
  },
  text: { color: fixedColors.onPhoto },
});
