import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { spacing } from '@/constants/theme';
import type { DraftSession } from '@/services/editor/draftSession';

/** The read-only text of a note that the editor cannot load without loss. */
export function UnsupportedNote({ session }: { session: DraftSession }): ReactNode {
  const { t } = useTranslation();
  const text = useStore(session.store, ({ draft }) => draft.content.note.bodyPlain);
  return (
    <>
      <Banner
        icon="lock-closed-outline"
        title={t('errors.noteUnsupported')}
        message={t('editor.note.unsupportedMessage')}
      />
      <Card style={styles.card}>
        <AppText selectable variant="bodyLarge" color="textSecondary">
          {text}
        </AppText>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({ card: { padding: spacing.lg } });
