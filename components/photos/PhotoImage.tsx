import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { createStyleHook } from '@/hooks/theme/createStyleHook';
import { usePhotoUri } from '@/hooks/usePhotoUri';
import type { PhotoVariant } from '@/services/photos/photoStorage';

import { PhotoPlaceholder } from './PhotoPlaceholder';

interface PhotoImageProps {
  photoId: string;
  /** Lists load only thumbnails. */
  variant?: PhotoVariant;
  /** Must give the frame a size. The photo covers it. */
  style: StyleProp<ViewStyle>;
  /** Replaces the default placeholder while the file is not on this device. */
  placeholder?: ReactNode;
}

export function PhotoImage({
  photoId,
  variant = 'thumbnail',
  style,
  placeholder,
}: PhotoImageProps): ReactNode {
  const styles = useStyles();
  const uri = usePhotoUri(photoId, variant);
  return (
    <View style={[styles.frame, style]}>
      {uri ? (
        <Image
          source={{ uri }}
          recyclingKey={photoId}
          cachePolicy="memory"
          draggable={false}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        (placeholder ?? <PhotoPlaceholder photoId={photoId} />)
      )}
    </View>
  );
}

const useStyles = createStyleHook(({ palette }) => ({
  frame: { overflow: 'hidden', backgroundColor: palette.heatmap[0] },
}));
