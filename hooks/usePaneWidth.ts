import { createContext, use } from 'react';
import { useWindowDimensions } from 'react-native';

export const PaneWidthContext = createContext<number | null>(null);

/** Returns the width of the enclosing pane, or of the window on a screen without panes. */
export function usePaneWidth(): number {
  const { width } = useWindowDimensions();
  return use(PaneWidthContext) ?? width;
}
