import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { NoteRowView } from '@/components/note/NoteRowView';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { radii, spacing } from '@/constants/theme';
import { createStyleHook } from '@/hooks/theme/createStyleHook';
import { type ComparedRow, compareNoteRows } from '@/models/conflict';
import type { Note } from '@/models/note';

const PAGE_ROW_COUNT = 30;
const MARK_WIDTH = 3;

/** Covers the different rows, up to one page, and one row of context above them. */
function getInitialRange(rows: ComparedRow[]): { startIndex: number; endIndex: number } {
  const indexes = rows.flatMap(({ isDifferent }, index) => (isDifferent ? [index] : []));
  const startIndex = Math.max(0, (indexes[0] ?? 0) - 1);
  const endIndex = Math.min(startIndex + PAGE_ROW_COUNT, (indexes.at(-1) ?? 1) + 1);
  return { startIndex, endIndex };
}

interface NoteVersionProps {
  label: string;
  note: Note;
  otherNote: Note;
}

/** Shows `note` with the paragraphs that `otherNote` lacks marked. Identical text is collapsed. */
export function NoteVersion({ label, note, otherNote }: NoteVersionProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const rows = useMemo(() => compareNoteRows(note, otherNote), [note, otherNote]);
  const [{ startIndex, endIndex }, setRange] = useState(() => getInitialRange(rows));
  const hasDifference = rows.some(({ isDifferent }) => isDifferent);

  return (
    <View>
      <SectionHeading
        label={label}
        detail={hasDifference ? t('conflicts.differenceHint') : undefined}
      />
      <View style={styles.note}>
        {rows.length === 0 && (
          <AppText variant="quote" color="textSecondary" align="center">
            {t('conflicts.emptyNote')}
          </AppText>
        )}
        {startIndex > 0 && (
          <Button
            variant="text"
            label={t('conflicts.showEarlier')}
            onPress={() =>
              setRange({ startIndex: Math.max(0, startIndex - PAGE_ROW_COUNT), endIndex })
            }
          />
        )}
        {rows.slice(startIndex, endIndex).map(({ row, isDifferent }, offset) => (
          <View key={startIndex + offset} style={[styles.row, isDifferent && styles.differentRow]}>
            <NoteRowView row={row} />
          </View>
        ))}
        {endIndex < rows.length && (
          <Button
            variant="text"
            label={t('conflicts.showMore')}
            onPress={() => setRange({ startIndex, endIndex: endIndex + PAGE_ROW_COUNT })}
          />
        )}
      </View>
    </View>
  );
}

const useStyles = createStyleHook(({ palette }) => ({
  note: {
    overflow: 'hidden',
    paddingVertical: 10,
    borderRadius: radii.container,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.background,
  },
  row: { paddingHorizontal: spacing.lg },
  differentRow: {
    paddingLeft: spacing.lg - MARK_WIDTH,
    borderLeftWidth: MARK_WIDTH,
    borderLeftColor: palette.accent,
    backgroundColor: palette.accentMuted,
  },
}));
