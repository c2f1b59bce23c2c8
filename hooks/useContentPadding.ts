import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, spacing } from '@/constants/theme';

import { usePaneWidth } from './usePaneWidth';

interface ContentPadding {
  paddingHorizontal: number;
  paddingBottom: number;
}

/** Centers content of at most `maxWidth` in the pane, clear of the insets and the action bar. */
export function useContentPadding(maxWidth: number = sizes.contentWidth): ContentPadding {
  const width = usePaneWidth();
  const insets = useSafeAreaInsets();
  const margin = spacing.lg + Math.max(insets.left, insets.right);
  return {
    paddingHorizontal: Math.max(margin, (width - maxWidth) / 2),
    paddingBottom: insets.bottom + sizes.actionBarClearance,
  };
}
