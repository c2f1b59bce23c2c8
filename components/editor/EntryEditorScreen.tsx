import { useIsMutating, type UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { LoadingState } from '@/components/ui/LoadingState';
import { QueryContent } from '@/components/ui/QueryContent';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import type { Draft } from '@/models/draft';

import { DRAFT_RECOVERY_KEY } from './DraftRecovery';
import { EntryEditor } from './EntryEditor';

interface EntryEditorScreenProps {
  draftQuery: UseQueryResult<Draft | null>;
  shouldOpenCamera?: boolean;
}

export function EntryEditorScreen({
  draftQuery,
  shouldOpenCamera = false,
}: EntryEditorScreenProps): ReactNode {
  // Recovery may replace this screen, which must not have opened the camera by then.
  const isRecovering = useIsMutating({ mutationKey: DRAFT_RECOVERY_KEY }) > 0;
  return (
    <Screen>
      <QueryContent query={draftQuery} fallbackHeader={<ScreenHeader backIcon="chevron-down" />}>
        {(draft) =>
          isRecovering ? (
            <LoadingState />
          ) : (
            <EntryEditor key={draft.id} initialDraft={draft} shouldOpenCamera={shouldOpenCamera} />
          )
        }
      </QueryContent>
    </Screen>
  );
}
