import { range } from 'es-toolkit';

import { getGalleryRows, getSinglePhotoAspectRatio } from '@/models/galleryLayout';
import { buildPhotos } from '@/test/support/journalBuilders';

describe.each(['stacked', 'wide'])('%s gallery', (variant) => {
  test.each(range(1, 13))('orders the rows of %i photos, up to the tenth', (photoCount) => {
    const photos = buildPhotos(photoCount);

    expect(getGalleryRows(photos, variant).flat()).toEqual(photos.slice(1, 10));
  });
});

test.each([
  [1500, 1000, 1.5],
  [100, 2048, 0.8],
  [2048, 100, 3],
])('frames a single %i × %i photo at ratio %d', (width, height, expectedRatio) => {
  expect(getSinglePhotoAspectRatio({ width, height }, 'stacked')).toBe(expectedRatio);
});
