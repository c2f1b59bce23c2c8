import { memoize } from 'es-toolkit';
import { Asset } from 'expo-asset';
import { Platform } from 'react-native';

import { getPhotoFileName, type PhotoDirectory } from '@/services/photos/photoStorage';

import type { SamplePhotoFile } from './insertSampleProjects';

const photoModules = require.context('./photos', false, /\.jpg$/);

const loadPhotoUri = memoize(async (photoName: string): Promise<string> => {
  const asset = await Asset.fromModule(photoModules(`./${photoName}.jpg`)).downloadAsync();
  if (Platform.OS !== 'web') return asset.localUri ?? asset.uri;
  // An object URL avoids one request to the dev server per copy.
  return URL.createObjectURL(await (await fetch(asset.uri)).blob());
});

/** The sample photos are already thumbnail size, so both variants are plain copies. */
export async function copySamplePhotos(
  directory: PhotoDirectory,
  photoFiles: SamplePhotoFile[],
): Promise<void> {
  await Promise.all(
    photoFiles.map(async ({ id, photoName }) => {
      const uri = await loadPhotoUri(photoName);
      await directory.copyFile(uri, getPhotoFileName(id, 'thumbnail'));
      await directory.copyFile(uri, getPhotoFileName(id, 'full'));
    }),
  );
}
