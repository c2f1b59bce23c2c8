import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import type { ColorToken } from '@/constants/palettes';
import { durations, MAX_BAR_FONT_SCALE, spacing } from '@/constants/theme';
import { isFailedOutcome, type StoreOutcome } from '@/hooks/pro/useStoreRequest';
import { useAnnouncement } from '@/hooks/useAnnouncement';

function getAppearance(outcome: StoreOutcome): { icon: IconName; color: ColorToken } {
  if (isFailedOutcome(outcome)) return { icon: 'alert-circle', color: 'danger' };
  if (outcome === 'pending') return { icon: 'hourglass-outline', color: 'accent' };
  return { icon: 'information-circle-outline', color: 'textSecondary' };
}

export function OutcomeNotice({ outcome }: { outcome: StoreOutcome }): ReactNode {
  const { t } = useTranslation();
  const { icon, color } = getAppearance(outcome);
  const message = t(`pro.outcomes.${outcome}`);

  useAnnouncement(message);

  return (
    <Animated.View entering={FadeIn.duration(durations.short)} style={styles.notice}>
      <Icon name={icon} size={17} color={color} />
      <AppText
        variant="bodySmall"
        color={color}
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        style={styles.message}
      >
        {message}
      </AppText>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
  },
  message: { flexShrink: 1 },
});
