import { StatusBar } from 'expo-status-bar';
import type { PropsWithChildren, ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { getTheme, ThemeContext } from '@/hooks/theme/useTheme';
import { getPaletteId, type ThemeId } from '@/models/theme';

/**
 * Shows `children` and the status bar in `themeId`, whatever the active theme and the tier are.
 * Around a `Screen`, it also replaces that screen's background.
 */
export function ThemeScope({
  themeId,
  children,
}: PropsWithChildren<{ themeId: ThemeId }>): ReactNode {
  const systemColorScheme = useColorScheme() === 'light' ? 'light' : 'dark';
  const theme = getTheme(getPaletteId(themeId, systemColorScheme));
  return (
    <ThemeContext value={theme}>
      <StatusBar animated style={theme.colorScheme === 'light' ? 'dark' : 'light'} />
      {children}
    </ThemeContext>
  );
}
