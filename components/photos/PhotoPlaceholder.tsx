import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import type { ColorToken } from '@/constants/palettes';
import { MAX_BAR_FONT_SCALE, spacing } from '@/constants/theme';
import { usePlaceholderState } from '@/hooks/sync/usePlaceholderState';
import { useBarFontScale } from '@/hooks/useBarFontScale';
import type { PhotoPlaceholderState } from '@/models/sync';
import type { ImageSize } from '@/services/photos/photoStorage';

/** The smallest frames that fit each text at a font scale of 1. */
const MIN_TITLE_FRAME = { width: 104, height: 84 };
const MIN_MESSAGE_FRAME = { width: 240, height: 160 };

const ICONS: Record<PhotoPlaceholderState | 'loading', { name: IconName; color: ColorToken }> = {
  loading: { name: 'image-outline', color: 'textTertiary' },
  waiting: { name: 'cloud-outline', color: 'textSecondary' },
  downloading: { name: 'cloud-download-outline', color: 'accent' },
  failed: { name: 'alert-circle-outline', color: 'danger' },
  missing: { name: 'cloud-offline-outline', color: 'textSecondary' },
};

/** Fills the frame of a photo whose file is not on this device, with as much text as fits. */
export function PhotoPlaceholder({ photoId }: { photoId: string }): ReactNode {
  const { t } = useTranslation();
  const state = usePlaceholderState(photoId);
  const fontScale = useBarFontScale();
  const [frame, setFrame] = useState<ImageSize>({ width: 0, height: 0 });

  const canFit = ({ width, height }: ImageSize): boolean =>
    frame.width >= width * fontScale && frame.height >= height * fontScale;
  const hasMessage = canFit(MIN_MESSAGE_FRAME);

  return (
    <View onLayout={({ nativeEvent }) => setFrame(nativeEvent.layout)} style={styles.placeholder}>
      <Icon {...ICONS[state ?? 'loading']} size={hasMessage ? 32 : 20} />
      {state && canFit(MIN_TITLE_FRAME) && (
        <AppText
          variant={hasMessage ? 'heading' : 'captionMedium'}
          color={hasMessage ? 'textPrimary' : 'textSecondary'}
          align="center"
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        >
          {t(`sync.photo.${state}.title`)}
        </AppText>
      )}
      {state && hasMessage && (
        <AppText
          variant="caption"
          color="textSecondary"
          align="center"
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          style={{ maxWidth: MIN_MESSAGE_FRAME.width * fontScale }}
        >
          {t(`sync.photo.${state}.message`)}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  placeholder: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    padding: spacing.xs,
  },
});
