import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, { interpolate, useAnimatedStyle } from 'react-native-reanimated';

import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { MAX_BAR_FONT_SCALE } from '@/constants/theme';
import { useScrollOffset } from '@/hooks/useScreenScroll';
import type { StoryTag } from '@/models/story';
import { applyAlpha } from '@/utils/color';

/** The scroll offsets between which the large title leaves the screen. */
const TITLE_FADE_RANGE = [40, 80];

/** The bar of Story Detail, over a gradient in the story's color. */
export function StoryHeader({ story, onEdit }: { story: StoryTag; onEdit: () => void }): ReactNode {
  const { t } = useTranslation();
  const scrollOffset = useScrollOffset();
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: interpolate(scrollOffset.get(), TITLE_FADE_RANGE, [0, 1], 'clamp'),
  }));

  return (
    <>
      <LinearGradient
        colors={[applyAlpha(story.color, 0.34), applyAlpha(story.color, 0)]}
        style={styles.gradient}
      />
      <ScreenHeader
        trailing={
          <IconButton
            icon="ellipsis-horizontal"
            label={t('stories.editStory')}
            onPress={() => onEdit()}
          />
        }
      >
        <Animated.View aria-hidden style={[styles.title, fadeStyle]}>
          <AppText variant="heading" numberOfLines={1} maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
            {story.name}
          </AppText>
        </Animated.View>
      </ScreenHeader>
    </>
  );
}

const styles = StyleSheet.create({
  gradient: { position: 'absolute', top: 0, left: 0, right: 0, height: 340, pointerEvents: 'none' },
  title: { maxWidth: '100%' },
});
