import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import type { NoteExcerpt } from '@/models/note';

interface DeckCaptionProps {
  excerpt: NoteExcerpt;
  isCompact: boolean;
}

/** The note below a card's photos. */
export function DeckCaption({
  excerpt: { title, preview },
  isCompact,
}: DeckCaptionProps): ReactNode {
  return (
    <>
      {title ? (
        <AppText variant={isCompact ? 'heading' : 'title'} numberOfLines={isCompact ? 1 : 2}>
          {title}
        </AppText>
      ) : null}
      {preview ? (
        <AppText
          variant={isCompact ? 'bodySmall' : 'body'}
          color={title ? 'textSecondary' : 'textPrimary'}
          numberOfLines={isCompact ? 1 : 3}
        >
          {preview}
        </AppText>
      ) : null}
    </>
  );
}
