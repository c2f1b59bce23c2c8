import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { AppPressable } from '@/components/ui/AppPressable';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { MAX_BAR_FONT_SCALE, radii, spacing } from '@/constants/theme';
import type { PhotoPickerControls } from '@/hooks/editor/usePhotoPicker';
import { createStyleHook } from '@/hooks/theme/createStyleHook';
import { useTheme } from '@/hooks/theme/useTheme';
import type { ImportProgress } from '@/services/photos/importPhotos';
import { applyAlpha } from '@/utils/color';

interface TileProps {
  size: number;
}

interface AddPhotoTileProps extends TileProps {
  caption: string;
  picker: PhotoPickerControls;
  isWide?: boolean;
}

export function AddPhotoTile({ size, caption, picker, isWide }: AddPhotoTileProps): ReactNode {
  const { t } = useTranslation();
  const { palette } = useTheme();
  const styles = useStyles();
  return (
    <AppPressable
      aria-label={t('editor.photos.add')}
      disabled={!picker.canAddPhotos}
      onPress={() => picker.addPhotos('library')}
      style={[styles.tile, { width: isWide ? '100%' : size, minHeight: size }]}
    >
      {picker.isPicking ? (
        <ActivityIndicator aria-hidden color={palette.accent} />
      ) : (
        <Icon name={isWide ? 'images-outline' : 'add'} color="accent" />
      )}
      <AppText variant="caption" color="textSecondary" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
        {caption}
      </AppText>
    </AppPressable>
  );
}

export function ImportProgressTile({
  size,
  progress,
}: TileProps & { progress: ImportProgress }): ReactNode {
  const { t } = useTranslation();
  const { palette } = useTheme();
  const styles = useStyles();
  const counts = { position: progress.completedCount + 1, total: progress.totalCount };
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('editor.photos.importLabel', counts)}
      aria-live="polite"
      style={[styles.tile, { width: size, minHeight: size }]}
    >
      <ActivityIndicator aria-hidden color={palette.accent} />
      <AppText variant="caption" color="textSecondary" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
        {t('editor.photos.importProgress', counts)}
      </AppText>
    </View>
  );
}

export function PhotoLimitTile({ size }: TileProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View accessible style={[styles.tile, { flexGrow: 1, flexBasis: 2 * size, minHeight: size }]}>
      <Icon name="information-circle-outline" size={18} color="accent" />
      <AppText variant="captionMedium" align="center" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
        {t('errors.photoLimit')}
      </AppText>
      <AppText
        variant="caption"
        color="textTertiary"
        align="center"
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
      >
        {t('editor.photos.limitHint')}
      </AppText>
    </View>
  );
}

const useStyles = createStyleHook(({ palette, isAnimated }) => ({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    padding: spacing.xs,
    borderRadius: radii.thumbnail,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: applyAlpha(palette.accent, 0.45),
    backgroundColor: isAnimated ? palette.surface : undefined,
  },
}));
