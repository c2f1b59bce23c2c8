import { useWindowDimensions } from 'react-native';

const FULL_LAYOUT_HEIGHT = 780;

/** True when the window is too short, or the text too large, to show all of Upgrade at once. */
export function useIsCompactUpgrade(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height < FULL_LAYOUT_HEIGHT * Math.max(fontScale, 1);
}
