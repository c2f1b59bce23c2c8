import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { type PropsWithChildren, type ReactNode, useEffect } from 'react';
import { useColorScheme } from 'react-native';

import { getTheme, ThemeContext } from '@/hooks/theme/useTheme';
import { useSettings } from '@/hooks/useSettings';
import { getPaletteId } from '@/models/theme';
import { getActiveThemeId } from '@/models/tier';

export function ThemeProvider({ children }: PropsWithChildren): ReactNode {
  const themeId = useSettings(getActiveThemeId);
  const systemColorScheme = useColorScheme() === 'light' ? 'light' : 'dark';
  const theme = getTheme(getPaletteId(themeId, systemColorScheme));

  useEffect(() => {
    void setBackgroundColorAsync(theme.palette.background);
  }, [theme]);

  return (
    <ThemeContext value={theme}>
      <StatusBar style={theme.colorScheme === 'light' ? 'dark' : 'light'} />
      {children}
    </ThemeContext>
  );
}
