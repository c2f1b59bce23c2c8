import type { ReactNode } from 'react';
import { View } from 'react-native';

import { radii } from '@/constants/theme';
import { createStyleHook } from '@/hooks/theme/createStyleHook';

import { Icon } from './Icon';

/** Marks a Pro control. The control's own label says so with `common.proLabel`. */
export function LockBadge(): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.badge}>
      <Icon name="lock-closed" size={11} color="accent" />
    </View>
  );
}

const useStyles = createStyleHook(({ palette }) => ({
  badge: {
    width: 20,
    height: 20,
    borderRadius: radii.round,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: palette.accentMuted,
  },
}));
