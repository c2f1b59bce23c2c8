import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { ProjectStories } from '@/components/stories/ProjectStories';
import { durations, sizes } from '@/constants/theme';
import { useCollapsingHeader } from '@/hooks/useCollapsingHeader';
import type { ProjectOverview } from '@/models/project';

import { CardsTab } from './CardsTab';
import { ProjectBar } from './ProjectBar';
import type { ProjectDetailTab } from './projectTabs';
import { StickyTabBar } from './StickyTabBar';
import { TimelineTab } from './TimelineTab';

interface ProjectPaneProps {
  project: ProjectOverview;
  tab: ProjectDetailTab;
  selectedEntryId: string | undefined;
  onSelectTab: (tab: ProjectDetailTab) => void;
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
      <StickyTabBar header={header} selectedTab={tab} onSelectTab={onSelectTab} />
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
      </Animated.View>
    </>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
