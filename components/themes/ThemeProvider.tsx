import { setBackgroundColorAsync } from 'expo-system-ui';
import { type PropsWithChildren, type ReactNode, useEffect } from 'react';
import { useSharedValue } from 'react-native-reanimated';

import { SceneClockContext } from '@/hooks/theme/useSceneFrame';
import { useTheme } from '@/hooks/theme/useTheme';
import { useServices } from '@/hooks/useServices';
import { useSettings } from '@/hooks/useSettings';
import { STILL_FRAME } from '@/models/sceneClock';
import { getActiveThemeId } from '@/models/tier';

import { ThemeScope } from './ThemeScope';

/** Applies the theme to what the system draws: the window, keyboards, pickers and dialogs. */
function NativeTheme(): null {
  const { nativeAppearance } = useServices();
  const { palette, isAnimated } = useTheme();

  useEffect(() => {
    // An override also changes useColorScheme, so Classic sets none and keeps following the device.
    nativeAppearance.setColorScheme(isAnimated ? 'dark' : 'unspecified');
  }, [isAnimated, nativeAppearance]);

  useEffect(() => {
    void setBackgroundColorAsync(palette.background);
  }, [palette]);

  return null;
}

/** Provides the active theme and the scene clock. */
export function ThemeProvider({ children }: PropsWithChildren): ReactNode {
  const themeId = useSettings(getActiveThemeId);
  const clock = useSharedValue(STILL_FRAME);
  return (
    <SceneClockContext value={clock}>
      <ThemeScope themeId={themeId}>
        <NativeTheme />
        {children}
      </ThemeScope>
    </SceneClockContext>
  );
}
