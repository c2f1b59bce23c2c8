import type { ListRenderItemInfo } from '@shopify/flash-list';
import { clamp } from 'es-toolkit';
import { type ReactElement, type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { CardSegment } from '@/components/ui/Card';
import { ScreenList } from '@/components/ui/ScreenList';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { MAX_BAR_FONT_SCALE, sizes, spacing } from '@/constants/theme';
import { playHaptic } from '@/hooks/playHaptic';
import { useBarAnimation } from '@/hooks/stories/useBarAnimation';
import { createStyleHook } from '@/hooks/theme/createStyleHook';
import { useContentPadding } from '@/hooks/useContentPadding';
import { useFormatter } from '@/hooks/useFormatter';
import { usePaneWidth } from '@/hooks/usePaneWidth';
import type { StoryOverview } from '@/models/story';
import { createStoryListItems, type StoryListItem, type StorySection } from '@/models/storyList';

import { AxisGrid } from './AxisGrid';
import { AxisRuler } from './AxisRuler';
import { DurationBar } from './DurationBar';
import { StoryEditorSheet } from './StoryEditorSheet';
import { STORY_ROW_PADDING, StoryRow } from './StoryRow';

const AXIS_LABEL_WIDTH = 40;

interface StoryListProps {
  sections: StorySection[];
  /** Set it for a list across projects. */
  showsProject?: boolean;
}

/** A card of bars for each section. A card's axis stays at the top while its rows scroll. */
export function StoryList({ sections, showsProject = false }: StoryListProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { today } = useFormatter();
  const { fontScale } = useWindowDimensions();
  const { paddingHorizontal } = useContentPadding();
  const elapsedMs = useBarAnimation();
  const [editedStory, setEditedStory] = useState<StoryOverview | null>(null);

  const margin = paddingHorizontal + sizes.cardBorder + STORY_ROW_PADDING;
  const width = usePaneWidth() - 2 * margin;
  const labelWidth = AXIS_LABEL_WIDTH * clamp(fontScale, 1, MAX_BAR_FONT_SCALE);
  const items = useMemo(
    () =>
      sections.flatMap((section) => createStoryListItems(section, { today, width, labelWidth })),
    [sections, today, width, labelWidth],
  );
  const stickyIndices = useMemo(
    () => items.flatMap((item, index) => (item.type === 'story' ? [] : index)),
    [items],
  );

  function editStory(story: StoryOverview): void {
    playHaptic('impact');
    setEditedStory(story);
  }

  function renderItem({
    item,
    index,
    target,
  }: ListRenderItemInfo<StoryListItem>): ReactElement | null {
    const isSticky = target === 'StickyHeader';
    switch (item.type) {
      case 'heading':
        // A heading is sticky only to push the previous section's axis off the screen.
        return isSticky ? null : (
          <SectionHeading
            label={t(`stories.sections.${item.sectionName}.title`)}
            detail={t(`stories.sections.${item.sectionName}.detail`)}
            style={index > 0 && styles.laterHeading}
          />
        );
      case 'axis':
        return (
          <CardSegment
            aria-hidden={isSticky}
            isFirst={!isSticky}
            isLast={false}
            style={isSticky && [styles.stickyAxis, { marginHorizontal: paddingHorizontal }]}
          >
            <AxisRuler axis={item.axis} />
          </CardSegment>
        );
      case 'story':
        return (
          <CardSegment isFirst={item.isFirst} isLast={item.isLast}>
            <StoryRow
              story={item.story}
              showsProject={showsProject}
              onLongPress={() => editStory(item.story)}
            >
              {item.story.span && (
                <AxisGrid axis={item.axis}>
                  <DurationBar
                    story={item.story}
                    scale={item.axis.scale}
                    height={showsProject ? 14 : 20}
                    elapsedMs={elapsedMs}
                    barIndex={index}
                  />
                </AxisGrid>
              )}
            </StoryRow>
          </CardSegment>
        );
    }
  }

  return (
    <View style={styles.list}>
      <ScreenList
        data={items}
        keyExtractor={(item) => item.key}
        getItemType={(item) => item.type}
        renderItem={renderItem}
        stickyHeaderIndices={stickyIndices}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingTop: showsProject ? spacing.sm : spacing.lg }}
      />
      {editedStory && (
        <StoryEditorSheet
          isOpen
          projectId={editedStory.projectId}
          story={editedStory}
          onClose={() => setEditedStory(null)}
        />
      )}
    </View>
  );
}

const useStyles = createStyleHook(({ palette }) => ({
  list: { flex: 1, overflow: 'hidden' },
  laterHeading: { marginTop: spacing.xxl },
  stickyAxis: { backgroundColor: palette.surfaceRaised },
}));
