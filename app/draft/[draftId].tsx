import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { EntryEditorScreen } from '@/components/editor/EntryEditorScreen';
import { useInitialDraft } from '@/hooks/editor/useInitialDraft';
import { findDraft } from '@/services/journal/drafts';

export default function DraftRoute(): ReactNode {
  const { draftId } = useLocalSearchParams<{ draftId: string }>();
  const draftQuery = useInitialDraft([draftId], ({ database }) => findDraft(database, draftId));
  return <EntryEditorScreen draftQuery={draftQuery} />;
}
