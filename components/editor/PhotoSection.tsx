import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Banner } from '@/components/ui/Banner';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { spacing } from '@/constants/theme';
import type { PhotoPickerControls } from '@/hooks/editor/usePhotoPicker';
import { MAX_PHOTOS_PER_ENTRY } from '@/models/limits';
import type { DraftSession } from '@/services/editor/draftSession';

import { EditablePhotoGrid } from './EditablePhotoGrid';

interface PhotoSectionProps {
  session: DraftSession;
  picker: PhotoPickerControls;
}

export function PhotoSection({ session, picker }: PhotoSectionProps): ReactNode {
  const { t } = useTranslation();
  const photoCount = useStore(session.store, ({ draft }) => draft.content.photos.length);
  return (
    <View>
      <SectionHeading
        label={t('editor.photos.title')}
        detail={t('common.lengthCounter', { length: photoCount, maxLength: MAX_PHOTOS_PER_ENTRY })}
        detailColor={photoCount >= MAX_PHOTOS_PER_ENTRY ? 'accent' : undefined}
      />
      <View style={styles.content}>
        {picker.isPermissionDenied && (
          <Banner
            icon="images-outline"
            title={t('editor.permission.title')}
            message={t('editor.permission.message')}
            action={{ label: t('editor.permission.open'), onPress: picker.openPermissionSettings }}
          />
        )}
        <EditablePhotoGrid session={session} picker={picker} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.md } });
