import type { ReactNode } from 'react';

import { UserText } from '@/components/ui/UserText';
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
        <UserText variant={isCompact ? 'heading' : 'title'} numberOfLines={isCompact ? 1 : 2}>
          {title}
        </UserText>
      ) : null}
      {preview ? (
        <UserText
          variant={isCompact ? 'bodySmall' : 'body'}
          color={title ? 'textSecondary' : 'textPrimary'}
          numberOfLines={isCompact ? 1 : 3}
        >
          {preview}
        </UserText>
      ) : null}
    </>
  );
}
