import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import type { Draft } from '@/models/draft';
import type { EntryDetail, EntryListItem } from '@/models/entry';
import type { ActivityDay, ProjectOverview } from '@/models/project';
import type { StoryOverview } from '@/models/story';
import { listDrafts } from '@/services/journal/drafts';
import { type EntryListQuery, findEntry, listEntries } from '@/services/journal/entryQueries';
import { findProject, listActivityDays, listProjects } from '@/services/journal/projectQueries';
import { findStory, listStories } from '@/services/journal/storyQueries';

import { useRecordQuery } from './useRecordQuery';
import { useServices } from './useServices';

export function useProjects(): UseQueryResult<ProjectOverview[]> {
  return useRecordQuery(['projects'], listProjects);
}

export function useProject(projectId: string): UseQueryResult<ProjectOverview | null> {
  return useRecordQuery(['project', projectId], (database) => findProject(database, projectId));
}

export function useActivityDays(projectId: string): UseQueryResult<ActivityDay[]> {
  return useRecordQuery(['activityDays', projectId], (database) =>
    listActivityDays(database, projectId),
  );
}

/** Without `projectId`, returns the stories of all projects. */
export function useStories(projectId?: string): UseQueryResult<StoryOverview[]> {
  return useRecordQuery(['stories', projectId], (database) => listStories(database, { projectId }));
}

export function useStory(storyId: string): UseQueryResult<StoryOverview | null> {
  return useRecordQuery(['story', storyId], (database) => findStory(database, storyId));
}

export function useEntries(query: EntryListQuery): UseQueryResult<EntryListItem[]> {
  return useRecordQuery(['entries', query], (database) => listEntries(database, query));
}

export function useEntry(entryId: string): UseQueryResult<EntryDetail | null> {
  return useRecordQuery(['entry', entryId], (database) => findEntry(database, entryId));
}

export function useDrafts(projectId: string): UseQueryResult<Draft[]> {
  const { database } = useServices();
  return useQuery({
    queryKey: ['drafts', projectId],
    queryFn: () => listDrafts(database, projectId),
    // A screen behind the editor must not render on every autosave.
    subscribed: useIsFocused(),
  });
}
