import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { Banner } from '@/components/ui/Banner';
import { spacing } from '@/constants/theme';
import { getErrorMessage } from '@/hooks/toastStore';
import { useContentPadding } from '@/hooks/useContentPadding';
import { MAX_NOTE_LENGTH } from '@/models/limits';
import type { DraftSession } from '@/services/editor/draftSession';
import { isWithinLength } from '@/utils/text';

/** Reports a failed autosave, or a note that is too long to save. */
export function DraftWarning({ session }: { session: DraftSession }): ReactNode {
  const { t } = useTranslation();
  const { paddingHorizontal } = useContentPadding();
  const storeError = useStore(session.store, (state) => state.storeError);
  const isTooLong = useStore(
    session.store,
    ({ draft }) => !isWithinLength(draft.content.note.bodyPlain, MAX_NOTE_LENGTH),
  );
  if (!storeError && !isTooLong) return null;

  return (
    <View style={{ paddingHorizontal, paddingBottom: spacing.sm }}>
      <Banner
        isFixed
        tone="danger"
        icon="alert-circle-outline"
        title={storeError ? getErrorMessage(storeError) : t('errors.noteTooLong')}
        action={storeError ? { label: t('common.retry'), onPress: session.storeDraft } : undefined}
      />
    </View>
  );
}
