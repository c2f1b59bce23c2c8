import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Animated, { interpolate, useAnimatedStyle } from 'react-native-reanimated';

import { TabBar } from '@/components/ui/TabBar';
import { createStyleHook } from '@/hooks/theme/createStyleHook';
import { COLLAPSED_FADE_RANGE, type CollapsingHeader } from '@/hooks/useCollapsingHeader';

import { PROJECT_TABS, type ProjectDetailTab } from './projectTabs';

interface StickyTabBarProps {
  header: CollapsingHeader;
  selectedTab: ProjectDetailTab;
  onSelectTab: (tab: ProjectDetailTab) => void;
}

/** Follows the bottom edge of the header as it collapses. */
export function StickyTabBar({ header, selectedTab, onSelectTab }: StickyTabBarProps): ReactNode {
  const { expansion, collapsedHeight } = header;
  const { t } = useTranslation();
  const styles = useStyles();
  const tabs = PROJECT_TABS.map((key) => ({ key, label: t(`projectDetail.tabs.${key}`) }));
  const positionStyle = useAnimatedStyle(() => ({ transform: [{ translateY: expansion.get() }] }));
  // A scene is darkened only at the top of the screen, so lower down the tabs need a backing.
  const backingStyle = useAnimatedStyle(() => ({
    opacity: interpolate(expansion.get(), COLLAPSED_FADE_RANGE, [0, 1], 'clamp'),
  }));

  return (
    <Animated.View style={[styles.bar, { top: collapsedHeight }, positionStyle]}>
      <Animated.View style={[styles.backing, backingStyle]} />
      <TabBar tabs={tabs} selectedKey={selectedTab} onSelect={onSelectTab} />
    </Animated.View>
  );
}

const useStyles = createStyleHook(({ palette, isAnimated }) => ({
  bar: { position: 'absolute', left: 0, right: 0, zIndex: 1 },
  backing: {
    position: 'absolute',
    inset: 0,
    backgroundColor: isAnimated ? palette.surface : undefined,
  },
}));
