import type { ReactNode } from 'react';
import { View } from 'react-native';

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
  const isRaised = variant === 'raised';
  return (
    <AppPressable
      aria-label={label}
      disabledOpacity={isRaised ? 1 : undefined}
      style={[styles.button, variant && styles[variant], style]}
      {...pressableProps}
    >
      <View style={isRaised && pressableProps.disabled && styles.dimmedIcon}>
        <Icon name={icon} size={22} color={color} tintColor={tintColor} />
      </View>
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
  dimmedIcon: { opacity: 0.3 },
  onPhoto: { backgroundColor: fixedColors.photoControl },
}));
