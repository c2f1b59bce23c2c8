import { File } from 'expo-file-system';
import { ImageManipulator, type ImageRef, SaveFormat } from 'expo-image-manipulator';

import type { ImageEncoder } from '@/services/photos/photoStorage';

const JPEG_QUALITY = 0.82;

/** The manipulator applies the EXIF orientation and encodes from pixels, which drops GPS data. */
export const imageEncoder: ImageEncoder = {
  encodeJpeg: async (sourceUri, maxEdge) => {
    const context = ImageManipulator.manipulate(sourceUri);
    let original: ImageRef | undefined;
    let resized: ImageRef | undefined;
    try {
      original = await context.renderAsync();
      if (Math.max(original.width, original.height) > maxEdge) {
        const isLandscape = original.width >= original.height;
        resized = await context
          .resize(isLandscape ? { width: maxEdge } : { height: maxEdge })
          .renderAsync();
      }
      return await (resized ?? original).saveAsync({
        format: SaveFormat.JPEG,
        compress: JPEG_QUALITY,
      });
    } finally {
      // A decoded 48 MP photo occupies about 190 MB, too much to leave to the garbage collector.
      resized?.release();
      original?.release();
      context.release();
    }
  },
  deleteTemporaryFile: (uri) => new File(uri).delete(),
};
