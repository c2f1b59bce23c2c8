import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { interpolate, useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SummaryIconButton } from '@/components/summaries/SummaryIconButton';
import { IconButton } from '@/components/ui/IconButton';
import { spacing } from '@/constants/theme';
import { navigateBack } from '@/hooks/navigateBack';
import type { SummaryControl } from '@/hooks/summaries/useSummaryControl';
import { COLLAPSED_FADE_RANGE, type CollapsingHeader } from '@/hooks/useCollapsingHeader';
import type { ProjectOverview } from '@/models/project';

import { CollapsedTitle } from './CollapsedTitle';
import { ProjectMenuSheet } from './ProjectMenuSheet';

interface ProjectBarProps {
  project: ProjectOverview;
  header: CollapsingHeader;
  summaryControl: SummaryControl;
}

/** Back and the project menu, with the project's name between them once the cover has gone. */
export function ProjectBar({ project, header, summaryControl }: ProjectBarProps): ReactNode {
  const { expansion, isCollapsed, collapsedHeight } = header;
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const buttonVariant = isCollapsed ? undefined : 'onPhoto';
  const frame = {
    height: collapsedHeight,
    paddingTop: insets.top,
    left: insets.left,
    right: insets.right,
  };
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: interpolate(expansion.get(), COLLAPSED_FADE_RANGE, [1, 0], 'clamp'),
  }));

  return (
    <View style={[styles.bar, frame]}>
      {isFocused && !isCollapsed && <StatusBar style="light" />}
      <IconButton
        icon="chevron-back"
        label={t('common.back')}
        variant={buttonVariant}
        onPress={navigateBack}
      />
      <Animated.View aria-hidden={!isCollapsed} style={[styles.title, fadeStyle]}>
        <CollapsedTitle project={project} />
      </Animated.View>
      {isCollapsed && <SummaryIconButton control={summaryControl} />}
      <IconButton
        icon="ellipsis-horizontal"
        label={t('projectDetail.menu.open')}
        variant={buttonVariant}
        onPress={() => setIsMenuOpen(true)}
      />
      <ProjectMenuSheet
        project={project}
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    top: 0,
    zIndex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.sm,
    pointerEvents: 'box-none',
  },
  title: { flex: 1, pointerEvents: 'none' },
});
