import type { ReactNode } from 'react';
import { Linking, Text } from 'react-native';

import { fonts, typography } from '@/constants/theme';
import { createStyleHook } from '@/hooks/theme/createStyleHook';
import { showToast } from '@/hooks/toastStore';
import { i18n } from '@/locales/i18n';
import { findOpenableUrl } from '@/models/noteLink';
import type { NoteRowKind } from '@/models/noteRows';
import type { InlineNode, NoteMark } from '@/models/richText';

function hasMark(marks: NoteMark[], type: NoteMark['type']): boolean {
  return marks.some((mark) => mark.type === type);
}

/** Each style is its own font file: with `fontWeight` or `fontStyle`, Android uses a system font. */
function getFontFamily(marks: NoteMark[], rowKind: NoteRowKind): string {
  if (hasMark(marks, 'code')) return fonts.mono;
  const isItalic = hasMark(marks, 'italic');
  if (rowKind !== 'paragraph') return isItalic ? fonts.serifItalic : fonts.serif;
  if (hasMark(marks, 'bold')) return isItalic ? fonts.sansSemiBoldItalic : fonts.sansSemiBold;
  return isItalic ? fonts.sansItalic : fonts.sans;
}

async function openLink(url: string): Promise<void> {
  try {
    await Linking.openURL(url);
  } catch {
    showToast({ message: i18n.t('entry.linkFailed'), tone: 'error' });
  }
}

interface NoteSpanProps {
  node: InlineNode;
  rowKind: NoteRowKind;
}

export function NoteSpan({ node, rowKind }: NoteSpanProps): ReactNode {
  const styles = useStyles();
  if (node.type === 'hardBreak') return '\n';
  const { text, marks } = node;
  if (!marks) return text;

  const url = findOpenableUrl(marks);
  const style = [
    { fontFamily: getFontFamily(marks, rowKind) },
    rowKind === 'paragraph' && hasMark(marks, 'code') && styles.inlineCode,
  ];
  if (!url) return <Text style={style}>{text}</Text>;

  return (
    <Text role="link" onPress={() => openLink(url)} style={[style, styles.link]}>
      {text}
    </Text>
  );
}

const useStyles = createStyleHook(({ palette }) => ({
  inlineCode: {
    fontSize: typography.code.fontSize,
    borderRadius: 4,
    color: palette.accent,
    backgroundColor: palette.accentMuted,
  },
  link: { color: palette.accent, textDecorationLine: 'underline' },
}));
