import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { fitContainer } from 'react-native-zoom-toolkit';

import { PhotoImage } from '@/components/photos/PhotoImage';
import { usePhotoUri } from '@/hooks/usePhotoUri';
import type { EntryPhoto } from '@/models/entry';

/** Fits the photo to the window. Its thumbnail shows until the full image is decoded. */
export function ViewerPhoto({ photo }: { photo: EntryPhoto }): ReactNode {
  const size = fitContainer(photo.width / photo.height, useWindowDimensions());
  const uri = usePhotoUri(photo.id, 'full');

  return (
    <View style={size}>
      <PhotoImage photoId={photo.id} style={StyleSheet.absoluteFill} />
      {uri !== null && (
        <Image
          source={{ uri }}
          // An image that is downscaled to its frame would blur when zoomed.
          allowDownscaling={false}
          cachePolicy="none"
          draggable={false}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}
