import { Ionicons } from '@react-native-vector-icons/ionicons';
import type { ComponentProps, ReactNode } from 'react';

import type { ColorToken } from '@/constants/palettes';
import { useTheme } from '@/hooks/theme/useTheme';

export type IconName = ComponentProps<typeof Ionicons>['name'];

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorToken;
  /** A color from outside the palette, such as a story's. It overrides `color`. */
  tintColor?: string;
}

/** Decorative: the enclosing control carries the accessibility label. */
export function Icon({ name, size = 20, color = 'textPrimary', tintColor }: IconProps): ReactNode {
  const { palette } = useTheme();
  return <Ionicons aria-hidden name={name} size={size} color={tintColor ?? palette[color]} />;
}
