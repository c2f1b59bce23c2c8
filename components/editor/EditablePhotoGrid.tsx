import { clamp } from 'es-toolkit';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';

import { useDraftPhotos } from '@/hooks/editor/useDraftPhotos';
import type { PhotoPickerControls } from '@/hooks/editor/usePhotoPicker';
import { useContentPadding } from '@/hooks/useContentPadding';
import { MAX_PHOTOS_PER_ENTRY } from '@/models/limits';
import type { DraftSession } from '@/services/editor/draftSession';

import { PhotoSheet } from './PhotoSheet';
import { PhotoTile } from './PhotoTile';
import { AddPhotoTile, ImportProgressTile, PhotoLimitTile } from './PlaceholderTiles';

const COLUMN_COUNT = 4;
const GAP = 6;

function getDropIndex(index: number, columnOffset: number, rowOffset: number): number {
  const column = clamp((index % COLUMN_COUNT) + Math.round(columnOffset), 0, COLUMN_COUNT - 1);
  const row = Math.max(0, Math.floor(index / COLUMN_COUNT) + Math.round(rowOffset));
  return row * COLUMN_COUNT + column;
}

interface EditablePhotoGridProps {
  session: DraftSession;
  picker: PhotoPickerControls;
}

export function EditablePhotoGrid({ session, picker }: EditablePhotoGridProps): ReactNode {
  const { t } = useTranslation();
  const { photos, movePhoto, removePhoto } = useDraftPhotos(session);
  const importProgress = useStore(session.store, (state) => state.importProgress);
  const [selectedPhotoId, setSelectedPhotoId] = useState<string | null>(null);

  const gridWidth = useWindowDimensions().width - 2 * useContentPadding().paddingHorizontal;
  const cellSize = Math.floor((gridWidth + GAP) / COLUMN_COUNT);
  const tileSize = cellSize - GAP;
  const isFull = photos.length >= MAX_PHOTOS_PER_ENTRY;

  return (
    <View style={styles.grid}>
      {photos.map((photo, index) => (
        <PhotoTile
          key={photo.id}
          photoId={photo.id}
          index={index}
          photoCount={photos.length}
          size={tileSize}
          onPress={() => setSelectedPhotoId(photo.id)}
          onMove={(targetIndex) => movePhoto(photo, targetIndex)}
          onDrop={(x, y) => movePhoto(photo, getDropIndex(index, x / cellSize, y / cellSize))}
          onRemove={() => removePhoto(photo)}
        />
      ))}
      {importProgress && <ImportProgressTile size={tileSize} progress={importProgress} />}
      {!importProgress && isFull && <PhotoLimitTile size={tileSize} />}
      {!importProgress && !isFull && (
        <AddPhotoTile
          size={tileSize}
          isWide={photos.length === 0}
          caption={t(photos.length === 0 ? 'editor.photos.add' : 'editor.photos.addMore')}
          picker={picker}
        />
      )}
      <PhotoSheet
        session={session}
        photoId={selectedPhotoId}
        onClose={() => setSelectedPhotoId(null)}
      />
    </View>
  );
}

const styles = StyleSheet.create({ grid: { flexDirection: 'row', flexWrap: 'wrap', gap: GAP } });
