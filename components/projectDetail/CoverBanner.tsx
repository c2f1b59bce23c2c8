import { clamp } from 'es-toolkit';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { ProjectCover } from '@/components/projects/ProjectCover';
import { AppText } from '@/components/ui/AppText';
import { fixedColors } from '@/constants/palettes';
import { MAX_BAR_FONT_SCALE, radii, spacing } from '@/constants/theme';
import { useProjectLabels } from '@/hooks/projects/useProjectLabels';
import { useContentPadding } from '@/hooks/useContentPadding';
import { useScrollOffset } from '@/hooks/useScreenScroll';
import type { ProjectOverview } from '@/models/project';
import { applyAlpha } from '@/utils/color';
import { isWithinLength } from '@/utils/text';

const WINDOW_HEIGHT_RATIO = 0.303;
const MIN_HEIGHT = 170;
const MAX_HEIGHT = 340;
const MAX_SHORT_NAME_LENGTH = 24;

const createScrimColor = (alpha: number): string => applyAlpha(fixedColors.photoScrim, alpha);
const STATUS_BAR_SCRIM = [createScrimColor(0.6), createScrimColor(0)] as const;
const TITLE_SCRIM = [createScrimColor(0), createScrimColor(0.62), createScrimColor(0.84)] as const;

interface CoverBannerProps {
  project: ProjectOverview;
  /** The height of the bar that overlays the top of the cover. */
  barHeight: number;
}

export function CoverBanner({ project, barHeight }: CoverBannerProps): ReactNode {
  const window = useWindowDimensions();
  const scrollOffset = useScrollOffset();
  const { startLabel } = useProjectLabels(project);
  const paddingHorizontal = useContentPadding().paddingHorizontal + spacing.xs;
  const minHeight = clamp(Math.round(window.height * WINDOW_HEIGHT_RATIO), MIN_HEIGHT, MAX_HEIGHT);
  // The photo stretches to fill an overscroll, so the status bar stays on it.
  const stretchStyle = useAnimatedStyle(() => ({ top: Math.min(0, scrollOffset.get()) }));

  return (
    <View style={[styles.banner, { minHeight, paddingTop: barHeight - spacing.xxxl }]}>
      <Animated.View style={[styles.cover, styles.rounded, stretchStyle]}>
        <ProjectCover project={project} variant="full" style={styles.photo} />
        <LinearGradient colors={STATUS_BAR_SCRIM} style={{ height: barHeight }} />
      </Animated.View>
      <LinearGradient
        colors={TITLE_SCRIM}
        locations={[0, 0.4, 1]}
        style={[styles.titles, styles.rounded, { paddingHorizontal }]}
      >
        <AppText
          role="heading"
          variant={isWithinLength(project.name, MAX_SHORT_NAME_LENGTH) ? 'display' : 'title'}
          numberOfLines={3}
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          style={styles.name}
        >
          {project.name}
        </AppText>
        <AppText
          variant="bodySmall"
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          style={styles.description}
        >
          {project.description || startLabel}
        </AppText>
      </LinearGradient>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { justifyContent: 'flex-end' },
  rounded: {
    overflow: 'hidden',
    borderBottomLeftRadius: radii.sheet,
    borderBottomRightRadius: radii.sheet,
  },
  cover: { position: 'absolute', left: 0, right: 0, bottom: 0 },
  // The padding lifts the monogram of a project without photos above the name.
  photo: { position: 'absolute', inset: 0, paddingBottom: spacing.xxxl },
  titles: { paddingTop: 40, paddingBottom: 14 },
  name: { color: fixedColors.onPhoto },
  description: { color: fixedColors.onPhotoSecondary },
});
