import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';

import { ThemeBackground } from '@/components/themes/ThemeBackground';
import { createStyleHook } from '@/hooks/theme/createStyleHook';
import { ScrollOffsetContext } from '@/hooks/useScreenScroll';

interface ScreenProps extends PropsWithChildren {
  /** Replaces the standard theme background. */
  background?: ReactNode;
}

/** The root of every stack screen. It is opaque, so screens never show through in a transition. */
export function Screen({ background = <ThemeBackground />, children }: ScreenProps): ReactNode {
  const styles = useStyles();
  const scrollOffset = useSharedValue(0);
  return (
    <ScrollOffsetContext value={scrollOffset}>
      <View style={styles.screen}>
        {background}
        {children}
      </View>
    </ScrollOffsetContext>
  );
}

const useStyles = createStyleHook(({ palette }) => ({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: palette.background },
}));
