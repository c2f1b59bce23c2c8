import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, sizes } from '@/constants/theme';
import { usePaneWidth } from '@/hooks/usePaneWidth';
import type { EntryDetail } from '@/models/entry';
import { getGalleryRows, getSinglePhotoAspectRatio } from '@/models/galleryLayout';

import { GalleryTile } from './GalleryTile';

const TILE_GAP = 3;

export function EntryGallery({ entry }: { entry: EntryDetail }): ReactNode {
  const variant = usePaneWidth() > sizes.contentWidth ? 'wide' : 'stacked';
  const [firstPhoto] = entry.photos;
  if (!firstPhoto) return null;

  if (entry.photos.length === 1) {
    const aspectRatio = getSinglePhotoAspectRatio(firstPhoto, variant);
    return (
      <GalleryTile entry={entry} photoId={firstPhoto.id} style={[styles.frame, { aspectRatio }]} />
    );
  }

  const isHorizontal = variant === 'wide' || entry.photos.length === 2;
  return (
    <View style={[styles.frame, isHorizontal && styles.horizontalFrame]}>
      <GalleryTile
        entry={entry}
        photoId={firstPhoto.id}
        style={isHorizontal ? styles.fill : styles.firstTile}
      />
      <View style={[styles.rows, isHorizontal && styles.fill]}>
        {getGalleryRows(entry.photos, variant).map((photos, rowIndex) => (
          <View
            key={rowIndex}
            style={[styles.row, isHorizontal ? styles.fill : { aspectRatio: photos.length + 1 }]}
          >
            {photos.map(({ id }) => (
              <GalleryTile key={id} entry={entry} photoId={id} style={styles.fill} />
            ))}
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { width: '100%', gap: TILE_GAP, overflow: 'hidden', borderRadius: radii.card },
  horizontalFrame: { flexDirection: 'row', aspectRatio: 2 },
  firstTile: { width: '100%', aspectRatio: 2 },
  rows: { gap: TILE_GAP },
  row: { width: '100%', flexDirection: 'row', gap: TILE_GAP },
  fill: { flex: 1 },
});
