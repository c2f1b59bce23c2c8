import type { ReactNode } from 'react';

import { NotFoundState } from '@/components/ui/NotFoundState';
import { QueryContent } from '@/components/ui/QueryContent';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useEntry } from '@/hooks/journalQueries';
import { getTheme, ThemeContext } from '@/hooks/theme/useTheme';

import { PhotoViewer } from './PhotoViewer';

interface PhotoViewerScreenProps {
  entryId: string;
  initialPhotoId?: string;
}

export function PhotoViewerScreen({ entryId, initialPhotoId }: PhotoViewerScreenProps): ReactNode {
  const query = useEntry(entryId);
  const entry = query.data;

  if (!entry?.photos.length) {
    return (
      <Screen>
        <ScreenHeader backIcon="close" />
        <QueryContent query={query}>{() => <NotFoundState />}</QueryContent>
      </Screen>
    );
  }

  const requestedIndex = entry.photos.findIndex(({ id }) => id === initialPhotoId);
  return (
    // The viewer is black in every theme. The key resets its index when a merge changes the photos.
    <ThemeContext value={getTheme('classicDark')}>
      <PhotoViewer
        key={entry.photoIds.join()}
        entry={entry}
        initialIndex={Math.max(0, requestedIndex)}
      />
    </ThemeContext>
  );
}
