import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { FieldError } from '@/components/ui/FieldError';
import { SheetBody } from '@/components/ui/sheet/SheetBody';
import { SheetFooter } from '@/components/ui/sheet/SheetFooter';
import { SheetHeader } from '@/components/ui/sheet/SheetHeader';
import { spacing } from '@/constants/theme';
import { useConflictResolution } from '@/hooks/conflicts/useConflictResolution';
import { getErrorMessage } from '@/hooks/toastStore';
import type { Note } from '@/models/note';
import type { EntryConflict } from '@/models/records';

import { NoteVersion } from './NoteVersion';

interface ConflictChoicesProps {
  note: Note;
  conflict: EntryConflict;
  /** The number of the entry's conflicts other than `conflict`. */
  remainingCount: number;
  onResolved: () => void;
}

/** The content of the conflict sheet: both notes and the three resolutions. */
export function ConflictChoices({
  note,
  conflict,
  remainingCount,
  onResolved,
}: ConflictChoicesProps): ReactNode {
  const { t } = useTranslation();
  const { reviewedNote, isNoteChanged, error, applyResolution } = useConflictResolution(
    conflict.id,
    note,
    onResolved,
  );
  const subtitle =
    remainingCount > 0
      ? t('conflicts.subtitleWithRemaining', { count: remainingCount })
      : t('conflicts.subtitle');

  return (
    <>
      <SheetHeader title={t('conflicts.title')} subtitle={subtitle} />
      <SheetBody key={reviewedNote.bodyRich} style={styles.body}>
        <NoteVersion label={t('conflicts.thisVersion')} note={reviewedNote} otherNote={conflict} />
        <NoteVersion label={t('conflicts.otherVersion')} note={conflict} otherNote={reviewedNote} />
      </SheetBody>
      <SheetFooter>
        {isNoteChanged && (
          <Banner
            icon="sync-outline"
            title={t('conflicts.noteChanged.title')}
            message={t('conflicts.noteChanged.message')}
          />
        )}
        {error && <FieldError message={getErrorMessage(error)} />}
        <View style={styles.buttonRow}>
          {(['keepThis', 'useOther'] as const).map((resolution) => (
            <Button
              key={resolution}
              variant="secondary"
              label={t(`conflicts.actions.${resolution}`)}
              onPress={() => applyResolution(resolution)}
              style={styles.button}
            />
          ))}
        </View>
        <Button
          label={t('conflicts.actions.keepBoth')}
          onPress={() => applyResolution('keepBoth')}
        />
      </SheetFooter>
    </>
  );
}

const styles = StyleSheet.create({
  body: { paddingTop: spacing.md },
  buttonRow: { flexDirection: 'row', gap: spacing.sm },
  button: { flex: 1 },
});
