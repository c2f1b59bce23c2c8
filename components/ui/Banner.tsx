import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { radii, spacing } from '@/constants/theme';
import { createStyleHook } from '@/hooks/theme/createStyleHook';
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
}

export function Banner({
  icon,
  title,
  message,
  tone = 'accent',
  action,
  onDismiss,
}: BannerProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={[styles.banner, styles[tone]]}>
      <Icon name={icon} color={tone} />
      <View accessible role="alert" aria-live="polite" style={styles.text}>
        <AppText variant="bodySmallMedium">{title}</AppText>
        {message ? (
          <AppText variant="caption" color="textSecondary">
            {message}
          </AppText>
        ) : null}
      </View>
      {action && <Button variant="text" {...action} />}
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
  text: { flex: 1, paddingVertical: spacing.sm, paddingLeft: spacing.md, paddingRight: spacing.xs },
}));
