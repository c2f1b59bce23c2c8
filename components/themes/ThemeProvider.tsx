import { setBackgroundColorAsync } from 'expo-system-ui';
import { type PropsWithChildren, type ReactNode, useEffect } from 'react';
import { useSharedValue } from 'react-native-reanimated';

import { useAppliedThemeId } from '@/hooks/theme/useAppliedThemeId';
import { SceneClockContext } from '@/hooks/theme/useSceneFrame';
import { useTheme } from '@/hooks/theme/useTheme';
import { useSettings } from '@/hooks/useSettings';
import { STILL_FRAME } from '@/models/sceneClock';
import { getActiveThemeId } from '@/models/tier';

import { ThemeScope } from './ThemeScope';

/** Colors the native window, which is visible during a rotation and behind the keyboard. */
function WindowBackground(): null {
  const { palette } = useTheme();

  useEffect(() => {
    void setBackgroundColorAsync(palette.background);
  }, [palette]);

  return null;
}

/** Provides the active theme and the scene clock. */
export function ThemeProvider({ children }: PropsWithChildren): ReactNode {
  const themeId = useAppliedThemeId(useSettings(getActiveThemeId));
  const clock = useSharedValue(STILL_FRAME);
  return (
    <SceneClockContext value={clock}>
      <ThemeScope themeId={themeId}>
        <WindowBackground />
        {children}
      </ThemeScope>
    </SceneClockContext>
  );
}
