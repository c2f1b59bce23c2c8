import { clamp, range } from 'es-toolkit';

import type { EntryPhoto } from './entry';
import { MAX_PHOTOS_PER_ENTRY } from './limits';

/** `stacked` puts the rows below the first photo, and `wide` puts them beside it. */
type GalleryVariant = 'stacked' | 'wide';

const MAX_ASPECT_RATIO = 3;
/** The limit keeps the start of the note on screen below a single portrait photo. */
const MIN_ASPECT_RATIOS = { stacked: 0.8, wide: 1.5 };

function getRowCount(photoCount: number, variant: GalleryVariant): number {
  if (photoCount <= 1) return photoCount;
  if (variant === 'stacked') return photoCount <= 4 ? 1 : 2;
  return photoCount <= 6 ? 2 : 3;
}

/** Distributes the photos after the first over full rows. A merge's excess photos get no tile. */
export function getGalleryRows(photos: EntryPhoto[], variant: GalleryVariant): EntryPhoto[][] {
  const rowPhotos = photos.slice(1, MAX_PHOTOS_PER_ENTRY);
  const rowCount = getRowCount(rowPhotos.length, variant);
  const getStartIndex = (rowIndex: number): number =>
    Math.floor((rowIndex * rowPhotos.length) / rowCount);
  return range(rowCount).map((rowIndex) =>
    rowPhotos.slice(getStartIndex(rowIndex), getStartIndex(rowIndex + 1)),
  );
}

export function getSinglePhotoAspectRatio(photo: EntryPhoto, variant: GalleryVariant): number {
  return clamp(photo.width / photo.height, MIN_ASPECT_RATIOS[variant], MAX_ASPECT_RATIO);
}
