import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import type { ColorToken } from '@/constants/palettes';
import { MAX_BAR_FONT_SCALE, radii, shadows, sizes, spacing } from '@/constants/theme';
import { createStyleHook } from '@/hooks/theme/createStyleHook';
import { useTheme } from '@/hooks/theme/useTheme';

import { AppPressable, type AppPressableProps } from './AppPressable';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { LockBadge } from './LockBadge';

const LABEL_COLORS = {
  primary: 'onAccent',
  secondary: 'textPrimary',
  danger: 'onAccent',
  tonal: 'accent',
  text: 'accent',
  plainText: 'textPrimary',
  dangerText: 'danger',
} satisfies Record<string, ColorToken>;

export interface ButtonProps extends Omit<AppPressableProps, 'children'> {
  label: string;
  variant?: keyof typeof LABEL_COLORS;
  icon?: IconName;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
  /** Shows the Pro lock badge. */
  isLocked?: boolean;
  /** Casts a shadow, for a button above scrolling content. */
  isFloating?: boolean;
}

export function Button({
  label,
  variant = 'primary',
  icon,
  isLoading = false,
  isLocked = false,
  isFloating = false,
  onPress,
  style,
  ...pressableProps
}: ButtonProps): ReactNode {
  const { t } = useTranslation();
  const { palette } = useTheme();
  const styles = useStyles();
  const color = LABEL_COLORS[variant];

  return (
    <AppPressable
      aria-label={isLocked ? t('common.proLabel', { label }) : label}
      aria-busy={isLoading}
      onPress={isLoading ? undefined : onPress}
      style={[styles.button, styles[variant], isFloating && styles.floating, style]}
      {...pressableProps}
    >
      {isLoading && <ActivityIndicator size="small" color={palette[color]} />}
      {!isLoading && icon && <Icon name={icon} size={19} color={color} />}
      <AppText
        variant="button"
        color={color}
        align="center"
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </AppText>
      {isLocked && <LockBadge />}
    </AppPressable>
  );
}

const useStyles = createStyleHook(({ palette }) => ({
  button: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.xs,
    borderRadius: radii.round,
  },
  label: { flexShrink: 1 },
  floating: { boxShadow: shadows.floating },
  primary: { minHeight: sizes.button, backgroundColor: palette.accent },
  secondary: {
    minHeight: sizes.button,
    backgroundColor: palette.surfaceRaised,
    borderWidth: 1,
    borderColor: palette.border,
  },
  danger: { minHeight: sizes.button, backgroundColor: palette.danger },
  tonal: { paddingHorizontal: spacing.lg, backgroundColor: palette.accentMuted },
  text: { paddingHorizontal: spacing.md },
  plainText: { paddingHorizontal: spacing.md },
  dangerText: { paddingHorizontal: spacing.md },
}));
