import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MAX_FONT_SCALE, MAX_BAR_FONT_SCALE, radii, spacing } from '@/constants/theme';
import { createStyleHook } from '@/hooks/theme/createStyleHook';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { applyAlpha } from '@/utils/color';

import { AppText } from './AppText';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';

interface BannerProps {
  icon: IconName;
  title: string;
  message?: string;
  tone?: 'accent' | 'danger';
  action?: { label: string; onPress: () => void };
  onDismiss?: () => void;
  /** Limits the text size, for a banner that does not scroll. */
  isFixed?: boolean;
}

export function Banner({
  icon,
  title,
  message,
  tone = 'accent',
  action,
  onDismiss,
  isFixed = false,
}: BannerProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const isStacked = useIsLargeText() && !isFixed;
  const maxFontScale = isFixed ? MAX_BAR_FONT_SCALE : MAX_FONT_SCALE;
  useAnnouncement(tone === 'danger' ? title : null);

  return (
    <View style={[styles.banner, styles[tone]]}>
      <Icon name={icon} color={tone} />
      <View style={[styles.content, isStacked && styles.stacked]}>
        <View accessible role="alert" style={styles.text}>
          <AppText variant="bodySmallMedium" maxFontSizeMultiplier={maxFontScale}>
            {title}
          </AppText>
          {message ? (
            <AppText variant="caption" maxFontSizeMultiplier={maxFontScale} color="textSecondary">
              {message}
            </AppText>
          ) : null}
        </View>
        {action && <Button variant="text" {...action} />}
      </View>
      {onDismiss && (
        <IconButton
          icon="close"
          label={t('common.dismiss')}
          color="textSecondary"
          onPress={onDismiss}
        />
      )}
    </View>
  );
}

const useStyles = createStyleHook(({ palette }) => ({
  banner: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 14,
    paddingRight: spacing.xs,
    borderRadius: radii.container,
    borderWidth: 1,
    backgroundColor: palette.surface,
  },
  accent: { borderColor: applyAlpha(palette.accent, 0.34) },
  danger: { borderColor: applyAlpha(palette.danger, 0.5) },
  content: { flex: 1, flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  stacked: { flexDirection: 'column', alignItems: 'flex-start' },
  text: {
    flexShrink: 1,
    paddingVertical: spacing.sm,
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
  },
}));
