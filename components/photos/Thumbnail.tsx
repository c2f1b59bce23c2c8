import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { radii } from '@/constants/theme';
import { createStyleHook } from '@/hooks/theme/createStyleHook';

import { PhotoImage } from './PhotoImage';

interface ThumbnailProps {
  photoId: string | null | undefined;
  size: number;
  /** Shown when there is no photo: a project's initial. Without it, "Aa" marks a text entry. */
  monogram?: string;
  borderRadius?: number;
}

export function Thumbnail({
  photoId,
  size,
  monogram,
  borderRadius = Math.min(radii.thumbnail, size * 0.3),
}: ThumbnailProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const frame = { width: size, height: size, borderRadius };
  if (photoId) return <PhotoImage photoId={photoId} style={frame} />;

  return (
    <View aria-hidden style={[styles.fallback, frame]}>
      <AppText
        variant={monogram ? 'heading' : 'quote'}
        color="accent"
        allowFontScaling={false}
        style={{ fontSize: size * 0.48, lineHeight: size * 0.7, paddingRight: 0 }}
      >
        {monogram ?? t('common.noPhotoMonogram')}
      </AppText>
    </View>
  );
}

const useStyles = createStyleHook(({ palette }) => ({
  fallback: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: palette.accentMuted,
  },
}));
