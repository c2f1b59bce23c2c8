import type { ReactNode } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { LockBadge } from '@/components/ui/LockBadge';
import { radii } from '@/constants/theme';
import type { SummaryControl } from '@/hooks/summaries/useSummaryControl';
import { createStyleHook } from '@/hooks/theme/createStyleHook';

/** The summary control of the collapsed project header. */
export function SummaryIconButton({ control }: { control: SummaryControl }): ReactNode {
  const styles = useStyles();
  const { isLocked, accessibilityLabel, openSheet } = control;
  return (
    <View>
      <IconButton icon="sparkles" color="accent" label={accessibilityLabel} onPress={openSheet} />
      {isLocked && (
        <View style={styles.lock}>
          <LockBadge />
        </View>
      )}
    </View>
  );
}

const useStyles = createStyleHook(({ palette }) => ({
  lock: {
    position: 'absolute',
    right: -2,
    bottom: 0,
    borderRadius: radii.round,
    backgroundColor: palette.surfaceRaised,
    transform: [{ scale: 0.85 }],
    pointerEvents: 'none',
  },
}));
