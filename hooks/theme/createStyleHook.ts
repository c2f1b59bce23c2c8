import { memoize } from 'es-toolkit';
import { StyleSheet } from 'react-native';

import { type Theme, useTheme } from './useTheme';

/** Returns a hook that provides the style sheet for the active theme, created once per theme. */
export function createStyleHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  createStyles: (theme: Theme) => Styles,
): () => Styles {
  const getStyles = memoize((theme: Theme) => StyleSheet.create(createStyles(theme)));
  return function useStyles() {
    return getStyles(useTheme());
  };
}
