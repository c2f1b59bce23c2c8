import { Platform } from 'react-native';

import { photoPicker } from '@/platform/photos/photoPicker';
import type { PhotoPicker } from '@/services/photos/photoPicker';

import { browserPhotoPicker } from './browser/browserPhotoPicker';
import { devOptions } from './devOptions';

export function createDevPhotoPicker(): PhotoPicker {
  const picker = Platform.OS === 'web' ? browserPhotoPicker : photoPicker;
  return {
    ...picker,
    pickPhotos: async (source, selectionLimit) =>
      devOptions.getState().photoPermission === 'denied'
        ? { status: 'denied' }
        : picker.pickPhotos(source, selectionLimit),
  };
}
