import type { ReactNode } from 'react';

import { radii, spacing } from '@/constants/theme';
import { playHaptic } from '@/hooks/playHaptic';
import { createStyleHook } from '@/hooks/theme/createStyleHook';
import { compositeColors } from '@/utils/color';

import { AppPressable, type AppPressableProps } from './AppPressable';
import { AppText } from './AppText';

interface ChipProps extends Omit<AppPressableProps, 'children' | 'onPress'> {
  label: string;
  onPress: () => void;
  isSelected?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
}

/** A compact button for filters and attributes. */
export function Chip({
  label,
  onPress,
  isSelected,
  leading,
  trailing,
  style,
  ...pressableProps
}: ChipProps): ReactNode {
  const styles = useStyles();
  return (
    <AppPressable
      aria-label={label}
      aria-selected={isSelected}
      hitSlop={spacing.xs}
      onPress={() => {
        playHaptic('selection');
        onPress();
      }}
      style={[styles.chip, isSelected && styles.selected, style]}
      {...pressableProps}
    >
      {leading}
      <AppText
        variant="bodySmallMedium"
        color={isSelected ? 'accent' : 'textPrimary'}
        numberOfLines={1}
        style={styles.label}
      >
        {label}
      </AppText>
      {trailing}
    </AppPressable>
  );
}

const useStyles = createStyleHook(({ palette }) => ({
  chip: {
    minHeight: 36,
    maxWidth: 260,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 13,
    paddingVertical: 2,
    borderRadius: radii.round,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.surface,
  },
  selected: {
    borderColor: palette.accent,
    backgroundColor: compositeColors(palette.accentMuted, palette.surfaceRaised),
  },
  label: { flexShrink: 1 },
}));
