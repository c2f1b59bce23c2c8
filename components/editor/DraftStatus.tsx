import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { MAX_BAR_FONT_SCALE, spacing } from '@/constants/theme';
import { hasUnsavedWork } from '@/models/draft';
import type { DraftSession } from '@/services/editor/draftSession';

export function DraftStatus({ session }: { session: DraftSession }): ReactNode {
  const { t } = useTranslation();
  // The status stays `stored` between autosaves, so that it does not flicker during typing.
  const status = useStore(session.store, ({ draft, storedDraft, storeError }) => {
    if (storeError) return 'failed';
    if (storedDraft && hasUnsavedWork(storedDraft)) return 'stored';
    return draft.entryId ? 'editing' : 'new';
  });

  return (
    <View style={styles.row}>
      {status === 'stored' && <Icon name="checkmark-circle" size={13} color="success" />}
      {status === 'failed' && <Icon name="alert-circle" size={13} color="danger" />}
      <AppText variant="caption" color="textSecondary" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
        {t(`editor.status.${status}`)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
