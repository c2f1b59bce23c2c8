import type { ReactNode } from 'react';
import { View } from 'react-native';

import { radii } from '@/constants/theme';
import { createStyleHook } from '@/hooks/theme/createStyleHook';

import { Icon } from './Icon';

/** Decorative: the enclosing control carries the role and the checked state. */
export function Checkmark({ isChecked }: { isChecked: boolean }): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.circle, isChecked && styles.checked]}>
      {isChecked && <Icon name="checkmark" size={16} color="onAccent" />}
    </View>
  );
}

const useStyles = createStyleHook(({ palette }) => ({
  circle: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    borderWidth: 1,
    borderColor: palette.textTertiary,
  },
  checked: { borderColor: palette.accent, backgroundColor: palette.accent },
}));
