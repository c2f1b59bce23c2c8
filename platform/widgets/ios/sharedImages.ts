import { Asset } from 'expo-asset';
import { Directory, File } from 'expo-file-system';
import { widgetsDirectory } from 'expo-widgets';

import type { WidgetPhoto } from '@/models/widgetSnapshot';
import { imageEncoder } from '@/platform/photos/imageEncoder';

/** A reduced copy of an image in the app group. WidgetKit rejects images far larger than a widget. */
export interface SharedImage {
  fileName: string;
  maxEdge: number;
  loadSourceUri: () => Promise<string>;
}

export function describePhoto({ id, uri }: WidgetPhoto, maxEdge: number): SharedImage {
  return { fileName: `${id}-${maxEdge}.jpg`, maxEdge, loadSourceUri: async () => uri };
}

export function describeStill(moduleId: number, maxEdge: number): SharedImage {
  const asset = Asset.fromModule(moduleId);
  return {
    fileName: `${asset.hash}-${maxEdge}.jpg`,
    maxEdge,
    loadSourceUri: async () => (await asset.downloadAsync()).localUri ?? asset.uri,
  };
}

export function getSharedUri({ fileName }: SharedImage): string {
  return new File(widgetsDirectory, fileName).uri;
}

export async function storeSharedImage(image: SharedImage): Promise<void> {
  const file = new File(getSharedUri(image));
  if (file.exists) return;
  const { uri } = await imageEncoder.encodeJpeg(await image.loadSourceUri(), image.maxEdge);
  await new File(uri).move(file, { overwrite: true });
}

export function deleteUnusedImages(usedImages: SharedImage[]): void {
  for (const file of new Directory(widgetsDirectory).list()) {
    if (!usedImages.some(({ fileName }) => fileName === file.name)) file.delete();
  }
}
