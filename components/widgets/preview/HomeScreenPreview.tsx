import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { radii, spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/theme/useTheme';
import { useContentPadding } from '@/hooks/useContentPadding';
import { useFormatter } from '@/hooks/useFormatter';
import { usePaneWidth } from '@/hooks/usePaneWidth';
import type { WidgetName, WidgetSnapshot } from '@/models/widgetSnapshot';
import { selectWidgetContent } from '@/services/widgets/selectWidgetContent';

import { WidgetPreview } from './WidgetPreview';

const MAX_MEDIUM_WIDTH = 360;
const GAP = spacing.md;

/** The three widgets on a wallpaper, showing the user's own journal. */
export function HomeScreenPreview({ snapshot }: { snapshot: WidgetSnapshot }): ReactNode {
  const { heatmap } = useTheme().palette;
  const { today } = useFormatter();
  const contentWidth = usePaneWidth() - 2 * useContentPadding().paddingHorizontal;
  const mediumWidth = Math.min(contentWidth - 2 * GAP, MAX_MEDIUM_WIDTH);
  const smallWidth = (mediumWidth - GAP) / 2;
  // Each Android widget has its own story, so the most recently active one serves as the example.
  const storyId =
    Platform.OS === 'android' ? (snapshot.stories[0]?.id ?? null) : snapshot.selectedStoryId;

  function renderPreview(name: WidgetName, width: number): ReactNode {
    const content = selectWidgetContent(snapshot, name, { today, storyId });
    return <WidgetPreview name={name} content={content} width={width} />;
  }

  return (
    <LinearGradient colors={[heatmap[1], heatmap[0]]} style={styles.wallpaper}>
      {renderPreview('RecentEntries', mediumWidth)}
      <View style={styles.row}>
        {renderPreview('StoryProgress', smallWidth)}
        {renderPreview('QuickEntry', smallWidth)}
      </View>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  wallpaper: {
    alignItems: 'center',
    gap: GAP,
    padding: GAP,
    overflow: 'hidden',
    borderRadius: radii.sheet,
  },
  row: { flexDirection: 'row', gap: GAP },
});
