import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Animated, { interpolate, useAnimatedStyle } from 'react-native-reanimated';

import { TabBar } from '@/components/ui/TabBar';
import { useObstacles } from '@/hooks/obstacles/useObstacles';
import { createStyleHook } from '@/hooks/theme/createStyleHook';
import { COLLAPSED_FADE_RANGE, type CollapsingHeader } from '@/hooks/useCollapsingHeader';
import { openUpgrade, useProGate } from '@/hooks/useProGate';
import type { ProjectTab } from '@/utils/routes';

import { PROJECT_TABS } from './projectTabs';

interface StickyTabBarProps {
  projectId: string;
  header: CollapsingHeader;
  selectedTab: ProjectTab;
  onSelectTab: (tab: ProjectTab) => void;
}

/** Follows the bottom edge of the header as it collapses. */
export function StickyTabBar({
  projectId,
  header,
  selectedTab,
  onSelectTab,
}: StickyTabBarProps): ReactNode {
  const { expansion, collapsedHeight } = header;
  const { t } = useTranslation();
  const styles = useStyles();
  const { isLocked } = useProGate({ type: 'editObstacles' });
  const { refetch: fetchObstacles } = useObstacles({ projectId });
  const tabs = PROJECT_TABS.map((key) => ({
    key,
    label: t(`projectDetail.tabs.${key}`),
    isLocked: isLocked && key === 'obstacles',
  }));
  const positionStyle = useAnimatedStyle(() => ({ transform: [{ translateY: expansion.get() }] }));
  // A scene is darkened only at the top of the screen, so lower down the tabs need a backing.
  const backingStyle = useAnimatedStyle(() => ({
    opacity: interpolate(expansion.get(), COLLAPSED_FADE_RANGE, [0, 1], 'clamp'),
  }));

  /** Existing obstacles stay readable without Pro. A failed query shows its error in the tab. */
  async function selectLockedTab(): Promise<void> {
    const { data: obstacles } = await fetchObstacles();
    if (obstacles?.length === 0) {
      openUpgrade(() => onSelectTab('obstacles'));
    } else {
      onSelectTab('obstacles');
    }
  }

  function selectTab(tab: ProjectTab): void {
    if (tab === 'obstacles' && isLocked) void selectLockedTab();
    else onSelectTab(tab);
  }

  return (
    <Animated.View style={[styles.bar, { top: collapsedHeight }, positionStyle]}>
      <Animated.View style={[styles.backing, backingStyle]} />
      <TabBar tabs={tabs} selectedKey={selectedTab} onSelect={selectTab} />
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
