import { useBarFontScale } from './useBarFontScale';
import { usePaneWidth } from './usePaneWidth';

/** Returns the pane's width divided by the font scale of bars, so larger text makes it narrower. */
export function useBarWidth(): number {
  return usePaneWidth() / useBarFontScale();
}
