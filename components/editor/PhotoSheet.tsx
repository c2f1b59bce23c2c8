import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { PhotoImage } from '@/components/photos/PhotoImage';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/sheet/Sheet';
import { SheetBody } from '@/components/ui/sheet/SheetBody';
import { SheetFooter } from '@/components/ui/sheet/SheetFooter';
import { SheetHeader } from '@/components/ui/sheet/SheetHeader';
import { radii, spacing } from '@/constants/theme';
import { useDraftPhotos } from '@/hooks/editor/useDraftPhotos';
import type { DraftSession } from '@/services/editor/draftSession';

const PREVIEW_HEIGHT_RATIO = 0.32;

interface PhotoSheetProps {
  session: DraftSession;
  /** The sheet is open while this is a photo of the draft. */
  photoId: string | null;
  onClose: () => void;
}

/** Previews one photo, and reorders it without a drag. */
export function PhotoSheet({ session, photoId, onClose }: PhotoSheetProps): ReactNode {
  const { t } = useTranslation();
  const height = useWindowDimensions().height * PREVIEW_HEIGHT_RATIO;
  const { photos, movePhoto, removePhoto } = useDraftPhotos(session);
  const index = photos.findIndex(({ id }) => id === photoId);
  const photo = photos[index];
  if (!photo) return null;

  return (
    <Sheet isOpen onClose={onClose}>
      <SheetHeader
        title={t('editor.photos.position', { position: index + 1, total: photos.length })}
        subtitle={t('editor.photos.orderHint')}
      />
      <SheetBody>
        <PhotoImage
          photoId={photo.id}
          style={[styles.preview, { height, width: (height * photo.width) / photo.height }]}
        />
      </SheetBody>
      <SheetFooter>
        <View style={styles.moveButtons}>
          <Button
            variant="secondary"
            label={t('editor.photos.moveEarlier')}
            disabled={index === 0}
            onPress={() => movePhoto(photo, index - 1)}
            style={styles.moveButton}
          />
          <Button
            variant="secondary"
            label={t('editor.photos.moveLater')}
            disabled={index === photos.length - 1}
            onPress={() => movePhoto(photo, index + 1)}
            style={styles.moveButton}
          />
        </View>
        <Button
          variant="dangerText"
          icon="trash-outline"
          label={t('editor.photos.remove')}
          onPress={() => {
            onClose();
            removePhoto(photo);
          }}
        />
      </SheetFooter>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  preview: { maxWidth: '100%', alignSelf: 'center', borderRadius: radii.container },
  moveButtons: { flexDirection: 'row', gap: spacing.sm },
  moveButton: { flex: 1 },
});
