import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { EntryEditorScreen } from '@/components/editor/EntryEditorScreen';
import { useInitialDraft } from '@/hooks/editor/useInitialDraft';
import { createEmptyDraft } from '@/models/draft';
import { findDefaultProjectId } from '@/services/journal/projectQueries';
import { findStory } from '@/services/journal/storyQueries';
import { type NewEntryParameters, paths } from '@/utils/routes';

export default function NewEntryRoute(): ReactNode {
  const { projectId, storyId, source } = useLocalSearchParams<NewEntryParameters>();
  const draftQuery = useInitialDraft(
    [projectId, storyId, source],
    async ({ database, settingsStore }) => {
      const preferredProjectId = projectId ?? settingsStore.getSettings().lastProjectId;
      const draftProjectId = await findDefaultProjectId(database, preferredProjectId);
      if (!draftProjectId) return null;
      const story = storyId ? await findStory(database, storyId) : null;
      return createEmptyDraft(
        draftProjectId,
        story?.projectId === draftProjectId ? [story.id] : [],
      );
    },
  );

  if (draftQuery.data === null) return <Redirect href={paths.newProject} />;
  return <EntryEditorScreen draftQuery={draftQuery} shouldOpenCamera={source === 'camera'} />;
}
