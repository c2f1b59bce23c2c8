import { addDays, startOfDay } from 'date-fns';
import { compact, mapValues } from 'es-toolkit';
import { createWidget } from 'expo-widgets';

import { sceneStills } from '@/constants/sceneStills';
import { type LocalDate, toLocalDate } from '@/models/localDate';
import type { ThemeId } from '@/models/theme';
import { getWidgetColors } from '@/models/widgetColors';
import { WIDGET_NAMES, type WidgetFamily, type WidgetSnapshot } from '@/models/widgetSnapshot';
import { selectWidgetContent } from '@/services/widgets/selectWidgetContent';
import { WidgetLayout } from '@/widgets/ios/WidgetLayout';
import type { WidgetLayoutProps } from '@/widgets/ios/widgetLayoutProps';

import {
  deleteUnusedImages,
  describePhoto,
  describeStill,
  getSharedUri,
  type SharedImage,
  storeSharedImage,
} from './sharedImages';

/** In pixels. */
const MAX_EDGES = { entryPhoto: 200, storyPhoto: 560, smallStill: 470, mediumStill: 900 };

function describeStills(themeId: ThemeId): Record<WidgetFamily, SharedImage> | null {
  if (themeId === 'classic') return null;
  return {
    small: describeStill(sceneStills[themeId].square, MAX_EDGES.smallStill),
    medium: describeStill(sceneStills[themeId].landscape, MAX_EDGES.mediumStill),
  };
}

/** Returns the photos that the widgets show, keyed by photo id. */
function describePhotos({
  recentEntries,
  stories,
  selectedStoryId,
}: WidgetSnapshot): Record<string, SharedImage> {
  const images: Record<string, SharedImage> = {};
  for (const { photo } of recentEntries) {
    if (photo) images[photo.id] = describePhoto(photo, MAX_EDGES.entryPhoto);
  }
  const storyPhoto = stories.find(({ id }) => id === selectedStoryId)?.photo;
  if (storyPhoto) images[storyPhoto.id] = describePhoto(storyPhoto, MAX_EDGES.storyPhoto);
  return images;
}

function updateTimelines(
  snapshot: WidgetSnapshot,
  imageProps: Pick<WidgetLayoutProps, 'photoUris' | 'stillUris'>,
): void {
  const now = new Date();
  const { themeId, selectedStoryId: storyId } = snapshot;
  for (const widgetName of WIDGET_NAMES) {
    const getProps = (today: LocalDate | null): WidgetLayoutProps => {
      const content = selectWidgetContent(snapshot, widgetName, { today, storyId });
      const light = getWidgetColors(themeId, 'light', content.type);
      const dark = getWidgetColors(themeId, 'dark', content.type);
      return { ...imageProps, content, colorsByScheme: { light, dark } };
    };
    // The second entry stays until the app next runs, so it labels nothing "Today".
    createWidget(widgetName, WidgetLayout).updateTimeline([
      { date: now, props: getProps(toLocalDate(now)) },
      { date: startOfDay(addDays(now, 1)), props: getProps(null) },
    ]);
  }
}

export async function publishIosSnapshot(snapshot: WidgetSnapshot): Promise<void> {
  const stills = describeStills(snapshot.themeId);
  const photos = describePhotos(snapshot);
  const images = compact([stills?.small, stills?.medium, ...Object.values(photos)]);
  // An image that cannot be stored must not keep deleted text or photos on the Home Screen.
  const results = await Promise.allSettled(images.map(storeSharedImage));

  updateTimelines(snapshot, {
    photoUris: mapValues(photos, getSharedUri),
    ...(stills && { stillUris: mapValues(stills, getSharedUri) }),
  });
  deleteUnusedImages(images);

  const failure = results.find((result) => result.status === 'rejected');
  if (failure) throw failure.reason;
}
