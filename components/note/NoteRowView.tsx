import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { fonts, radii, spacing, type TextVariant } from '@/constants/theme';
import { createStyleHook } from '@/hooks/theme/createStyleHook';
import { useFormatter } from '@/hooks/useFormatter';
import type { NoteRow, NoteRowKind } from '@/models/noteRows';

import { NoteSpan } from './NoteSpan';

const LIST_INDENT = 26;
/** Deeper lists stop indenting, so that their text keeps a readable width. */
const MAX_INDENT_DEPTH = 6;

const TEXT_VARIANTS: Record<NoteRowKind, TextVariant> = {
  title: 'display',
  heading: 'heading',
  subheading: 'headingSmall',
  paragraph: 'bodyLarge',
  code: 'code',
};

export function NoteRowView({ row }: { row: NoteRow }): ReactNode {
  const { formatNumber } = useFormatter();
  const styles = useStyles();
  const { kind, content, direction, listDepth, marker } = row;
  const indentDepth = Math.min(listDepth, MAX_INDENT_DEPTH) - (marker === null ? 0 : 1);

  return (
    <View
      style={[styles.row, listDepth > 0 && styles.listRow, direction === 'rtl' && styles.reversed]}
    >
      {indentDepth > 0 && <View style={{ width: indentDepth * LIST_INDENT }} />}
      {marker !== null && (
        <AppText
          aria-hidden={marker === 'bullet'}
          variant="bodyLarge"
          color="accent"
          direction={direction}
          style={[styles.marker, marker === 'bullet' && styles.bullet]}
        >
          {marker === 'bullet' ? '•' : `${formatNumber(marker)}.`}
        </AppText>
      )}
      <View style={[styles.text, styles[kind]]}>
        <AppText
          selectable
          role={kind === 'paragraph' || kind === 'code' ? undefined : 'heading'}
          variant={TEXT_VARIANTS[kind]}
          direction={direction}
        >
          {content.map((node, index) => (
            <NoteSpan key={index} node={node} rowKind={kind} />
          ))}
        </AppText>
      </View>
    </View>
  );
}

const useStyles = createStyleHook(({ palette }) => ({
  row: { flexDirection: 'row', paddingVertical: spacing.xs },
  listRow: { paddingVertical: 2 },
  reversed: { flexDirection: 'row-reverse' },
  marker: { minWidth: LIST_INDENT, paddingHorizontal: 2 },
  bullet: { paddingHorizontal: 6, fontFamily: fonts.sansSemiBold, fontSize: 20 },
  text: { flex: 1 },
  title: { marginBottom: -2 },
  heading: { marginTop: 6, marginBottom: -2 },
  subheading: { marginTop: spacing.xs, marginBottom: -2 },
  paragraph: { minHeight: spacing.md },
  code: {
    marginVertical: 6,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.surface,
  },
}));
