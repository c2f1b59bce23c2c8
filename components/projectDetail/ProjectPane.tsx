import type { ReactNode } from 'react';

import { ProjectObstacles } from '@/components/obstacles/ProjectObstacles';
import { ProjectStories } from '@/components/stories/ProjectStories';
import { SummarySheet } from '@/components/summaries/SummarySheet';
import { TabPanel } from '@/components/ui/TabPanel';
import { sizes } from '@/constants/theme';
import { useSummaryControl } from '@/hooks/summaries/useSummaryControl';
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
  // The sheet's buttons remount as the header changes, so its state is kept here.
  const summaryControl = useSummaryControl();
  const tabBarBottom = header.collapsedHeight + sizes.touchTarget;

  return (
    <>
      <ProjectBar project={project} header={header} summaryControl={summaryControl} />
      <StickyTabBar
        projectId={project.id}
        header={header}
        selectedTab={tab}
        onSelectTab={onSelectTab}
      />
      <TabPanel isSelected={tab === 'timeline'}>
        <TimelineTab
          project={project}
          header={header}
          summaryControl={summaryControl}
          selectedEntryId={selectedEntryId}
          onPressEntry={onPressEntry}
        />
      </TabPanel>
      <TabPanel isSelected={tab === 'cards'} top={tabBarBottom}>
        <CardsTab projectId={project.id} onPressEntry={onPressEntry} />
      </TabPanel>
      <TabPanel isSelected={tab === 'stories'} top={tabBarBottom}>
        <ProjectStories projectId={project.id} />
      </TabPanel>
      <TabPanel isSelected={tab === 'obstacles'} top={tabBarBottom}>
        <ProjectObstacles projectId={project.id} onPressEntry={onPressEntry} />
      </TabPanel>
      <SummarySheet
        target={{ projectId: project.id }}
        title={project.name}
        {...summaryControl.sheetProps}
      />
    </>
  );
}
