import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { ProjectObstacles } from '@/components/obstacles/ProjectObstacles';
import { ProjectStories } from '@/components/stories/ProjectStories';
import { durations, sizes } from '@/constants/theme';
import { useCollapsingHeader } from '@/hooks/useCollapsingHeader';
import type { ProjectOverview } from '@/models/project';
import type { ProjectTab } from '@/utils/routes';

import { CardsTab } from './CardsTab';
import { ProjectBar } from './ProjectBar';
import { StickyTabBar } from './StickyTabBar';
import { TimelineTab } from './TimelineTab';

interface ProjectPaneProps {
  project: ProjectOverview;
  tab: ProjectTab;
  selectedEntryId: string | undefined;
  onSelectTab: (tab: ProjectTab) => void;
  onPressEntry: (entryId: string) => void;
}

/** The header, the tab bar and the selected tab. Only the Timeline expands the header. */
export function ProjectPane({
  project,
  tab,
  selectedEntryId,
  onSelectTab,
  onPressEntry,
}: ProjectPaneProps): ReactNode {
  const header = useCollapsingHeader(tab === 'timeline');
  const marginTop = tab === 'timeline' ? 0 : header.collapsedHeight + sizes.touchTarget;

  return (
    <>
      <ProjectBar project={project} header={header} />
      <StickyTabBar
        projectId={project.id}
        header={header}
        selectedTab={tab}
        onSelectTab={onSelectTab}
      />
      <Animated.View
        key={tab}
        entering={FadeIn.duration(durations.medium)}
        style={[styles.content, { marginTop }]}
      >
        {tab === 'timeline' && (
          <TimelineTab
            project={project}
            header={header}
            selectedEntryId={selectedEntryId}
            onPressEntry={onPressEntry}
          />
        )}
        {tab === 'cards' && <CardsTab projectId={project.id} onPressEntry={onPressEntry} />}
        {tab === 'stories' && <ProjectStories projectId={project.id} />}
        {tab === 'obstacles' && (
          <ProjectObstacles projectId={project.id} onPressEntry={onPressEntry} />
        )}
      </Animated.View>
    </>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
