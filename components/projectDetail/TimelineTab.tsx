import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { Timeline } from '@/components/timeline/Timeline';
import { ActionBar } from '@/components/ui/ActionBar';
import { Banner } from '@/components/ui/Banner';
import { EmptyState } from '@/components/ui/EmptyState';
import { NewEntryButton } from '@/components/ui/NewEntryButton';
import { useDrafts } from '@/hooks/journalQueries';
import type { SummaryControl } from '@/hooks/summaries/useSummaryControl';
import type { CollapsingHeader } from '@/hooks/useCollapsingHeader';
import { useSettings } from '@/hooks/useSettings';
import type { ProjectOverview } from '@/models/project';

import { ExpandedHeader } from './ExpandedHeader';
import { FirstEntryBar } from './FirstEntryBar';
import { HeaderClip } from './HeaderClip';
import { SceneOverlay } from './SceneOverlay';

interface TimelineTabProps {
  project: ProjectOverview;
  header: CollapsingHeader;
  summaryControl: SummaryControl;
  selectedEntryId: string | undefined;
  onPressEntry: (entryId: string) => void;
}

export function TimelineTab({
  project,
  header,
  summaryControl,
  selectedEntryId,
  onPressEntry,
}: TimelineTabProps): ReactNode {
  const { t } = useTranslation();
  const window = useWindowDimensions();
  const order = useSettings((settings) => settings.timelineOrder);
  const draftsQuery = useDrafts(project.id);
  const hasEntries = project.entryCount > 0;
  // A short timeline can still scroll far enough to collapse the header completely.
  const minHeight = window.height + header.expandedHeight - header.collapsedHeight;

  return (
    <>
      <SceneOverlay />
      <HeaderClip header={header}>
        <Timeline
          filter={{ projectId: project.id }}
          order={order}
          header={
            <>
              <ExpandedHeader project={project} header={header} summaryControl={summaryControl} />
              {draftsQuery.isError && (
                <Banner
                  icon="alert-circle-outline"
                  tone="danger"
                  title={t('projectDetail.draftsError')}
                  action={{ label: t('common.retry'), onPress: () => void draftsQuery.refetch() }}
                />
              )}
            </>
          }
          emptyElement={
            <EmptyState
              icon="create-outline"
              title={t('projectDetail.emptyTimeline.title')}
              message={t('projectDetail.emptyTimeline.message')}
            />
          }
          drafts={draftsQuery.data}
          selectedEntryId={selectedEntryId}
          onPressEntry={onPressEntry}
          contentContainerStyle={hasEntries ? { minHeight } : { paddingBottom: 0 }}
        />
      </HeaderClip>
      {hasEntries ? (
        <ActionBar layout="end">
          <NewEntryButton projectId={project.id} />
        </ActionBar>
      ) : (
        <FirstEntryBar projectId={project.id} />
      )}
    </>
  );
}
