import type { ReactNode } from 'react';

import { type ColorToken, fixedColors } from '@/constants/palettes';
import { radii, sizes } from '@/constants/theme';
import { createStyleHook } from '@/hooks/theme/createStyleHook';

import { AppPressable, type AppPressableProps } from './AppPressable';
import { Icon, type IconName } from './Icon';

interface IconButtonProps extends Omit<AppPressableProps, 'children'> {
  icon: IconName;
  /** The accessibility label. */
  label: string;
  variant?: 'raised' | 'onPhoto';
  color?: ColorToken;
}

export function IconButton({
  icon,
  label,
  variant,
  color,
  style,
  ...pressableProps
}: IconButtonProps): ReactNode {
  const styles = useStyles();
  const tintColor = variant === 'onPhoto' ? fixedColors.onPhoto : undefined;
  return (
    <AppPressable
      aria-label={label}
      style={[styles.button, variant && styles[variant], style]}
      {...pressableProps}
    >
      <Icon name={icon} size={22} color={color} tintColor={tintColor} />
    </AppPressable>
  );
}

const useStyles = createStyleHook(({ palette }) => ({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radii.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
  raised: {
    width: sizes.button,
    height: sizes.button,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.surfaceRaised,
  },
  onPhoto: { backgroundColor: fixedColors.photoControl },
}));
