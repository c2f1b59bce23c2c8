import {
  getPendingResultAsync,
  type ImagePickerOptions,
  type ImagePickerResult,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';
import { Linking } from 'react-native';

import { parseExifDate } from '@/services/photos/parseExifDate';
import type { PhotoPicker, PickedPhoto } from '@/services/photos/photoPicker';

const PICKER_OPTIONS: ImagePickerOptions = { mediaTypes: ['images'], exif: true, quality: 1 };

function getPickedPhotos({ assets }: ImagePickerResult): PickedPhoto[] {
  return (assets ?? []).map(({ uri, exif }) => ({
    uri,
    takenAt: parseExifDate(exif?.DateTimeOriginal),
  }));
}

export const photoPicker: PhotoPicker = {
  pickPhotos: async (source, selectionLimit) => {
    if (source === 'library') {
      // The system's library picker runs in its own process and needs no permission.
      const result = await launchImageLibraryAsync({
        ...PICKER_OPTIONS,
        allowsMultipleSelection: true,
        orderedSelection: true,
        selectionLimit,
      });
      return { status: 'picked', photos: getPickedPhotos(result) };
    }

    const permission = await requestCameraPermissionsAsync();
    if (!permission.granted) return { status: 'denied' };
    return { status: 'picked', photos: getPickedPhotos(await launchCameraAsync(PICKER_OPTIONS)) };
  },
  getPendingPhotos: async () => {
    const result = await getPendingResultAsync();
    if (!result) return [];
    if ('code' in result) throw new Error(`The pending pick failed with code ${result.code}`);
    return getPickedPhotos(result);
  },
  openPermissionSettings: () => Linking.openSettings(),
};
