import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ProjectCover, WIDE_COVER_ASPECT_RATIO } from '@/components/projects/ProjectCover';
import { AppPressable } from '@/components/ui/AppPressable';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { fixedColors } from '@/constants/palettes';
import { MAX_BAR_FONT_SCALE, radii, spacing } from '@/constants/theme';
import { useProjectPhotos } from '@/hooks/projects/useProjectPhotos';
import type { ProjectOverview } from '@/models/project';

import { CoverPickerSheet } from './CoverPickerSheet';

interface CoverFieldProps {
  project: ProjectOverview;
  /** The chosen photo's id, or null for the latest photo. */
  value: string | null;
  onChange: (photoId: string | null) => void;
}

export function CoverField({ project, value, onChange }: CoverFieldProps): ReactNode {
  const { t } = useTranslation();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const latestPhotoId = useProjectPhotos(project.id).data?.[0]?.id;
  const displayedCoverPhotoId = value ?? latestPhotoId ?? project.displayedCoverPhotoId;

  function selectCover(photoId: string | null): void {
    setIsPickerOpen(false);
    onChange(photoId);
  }

  return (
    <View>
      <AppPressable aria-label={t('projects.cover.change')} onPress={() => setIsPickerOpen(true)}>
        <ProjectCover
          project={{ ...project, displayedCoverPhotoId }}
          variant="full"
          style={styles.cover}
        />
        <View style={styles.badge}>
          <Icon name="image-outline" size={16} tintColor={fixedColors.onPhoto} />
          <AppText
            variant="bodySmallMedium"
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            style={styles.label}
          >
            {t('projects.cover.change')}
          </AppText>
        </View>
      </AppPressable>
      <CoverPickerSheet
        isOpen={isPickerOpen}
        projectId={project.id}
        selectedPhotoId={value}
        onSelect={selectCover}
        onClose={() => setIsPickerOpen(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  cover: { width: '100%', aspectRatio: WIDE_COVER_ASPECT_RATIO, borderRadius: radii.card },
  badge: {
    position: 'absolute',
    top: spacing.sm,
    left: spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.round,
    backgroundColor: fixedColors.photoControl,
  },
  label: { color: fixedColors.onPhoto },
});
