import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { PhotoImage } from '@/components/photos/PhotoImage';
import { OverflowBadge } from '@/components/timeline/OverflowBadge';
import { radii, spacing } from '@/constants/theme';

const MAX_THUMBNAIL_COUNT = 4;
const GAP = 3;

interface DeckPhotosProps {
  photoIds: string[];
  hasThumbnails: boolean;
}

/** Fills the height that the card's text leaves free. */
export function DeckPhotos({ photoIds, hasThumbnails }: DeckPhotosProps): ReactNode {
  const [mainId, ...otherIds] = photoIds;
  if (!mainId) return null;
  const thumbnailIds = hasThumbnails ? otherIds.slice(0, MAX_THUMBNAIL_COUNT) : [];

  return (
    <View style={styles.photos}>
      <PhotoImage photoId={mainId} style={styles.photo} />
      {thumbnailIds.length > 0 && (
        <View style={[styles.thumbnails, thumbnailIds.length <= 2 && styles.tallThumbnails]}>
          {thumbnailIds.map((photoId) => (
            <PhotoImage key={photoId} photoId={photoId} style={styles.photo} />
          ))}
        </View>
      )}
      <OverflowBadge count={otherIds.length - thumbnailIds.length} />
    </View>
  );
}

const styles = StyleSheet.create({
  photos: {
    flex: 1,
    gap: GAP,
    margin: spacing.xs,
    marginBottom: 0,
    overflow: 'hidden',
    borderRadius: radii.sheet - spacing.xs,
  },
  photo: { flex: 1 },
  thumbnails: { height: '21%', flexDirection: 'row', gap: GAP },
  tallThumbnails: { height: '34%' },
});
