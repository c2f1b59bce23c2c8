import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { EntryEditorScreen } from '@/components/editor/EntryEditorScreen';
import { useInitialDraft } from '@/hooks/editor/useInitialDraft';
import { openEntryDraft } from '@/services/journal/drafts';

export default function EditEntryRoute(): ReactNode {
  const { entryId } = useLocalSearchParams<{ entryId: string }>();
  const draftQuery = useInitialDraft([entryId], ({ database }) =>
    openEntryDraft(database, entryId),
  );
  return <EntryEditorScreen draftQuery={draftQuery} />;
}
