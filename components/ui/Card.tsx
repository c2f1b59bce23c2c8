import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { radii, sizes } from '@/constants/theme';
import { createStyleHook } from '@/hooks/theme/createStyleHook';

import { AppPressable } from './AppPressable';

interface CardProps extends ViewProps {
  /** Makes the whole card one button. */
  onPress?: () => void;
}

export function Card({ onPress, style, ...viewProps }: CardProps): ReactNode {
  const styles = useStyles();
  if (onPress)
    return <AppPressable onPress={onPress} style={[styles.card, style]} {...viewProps} />;
  return <View style={[styles.card, style]} {...viewProps} />;
}

interface CardSegmentProps extends ViewProps {
  isFirst: boolean;
  isLast: boolean;
}

/** One row of a virtualized list whose rows together look like a single divided card. */
export function CardSegment({ isFirst, isLast, style, ...viewProps }: CardSegmentProps): ReactNode {
  const styles = useStyles();
  return (
    <Card
      style={[!isFirst && styles.joinedAbove, !isLast && styles.joinedBelow, style]}
      {...viewProps}
    />
  );
}

const useStyles = createStyleHook(({ palette }) => ({
  card: {
    overflow: 'hidden',
    borderRadius: radii.card,
    borderWidth: sizes.cardBorder,
    borderColor: palette.border,
    backgroundColor: palette.surface,
  },
  joinedAbove: { borderTopWidth: 0, borderTopLeftRadius: 0, borderTopRightRadius: 0 },
  joinedBelow: { borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
}));
