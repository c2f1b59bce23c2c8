import { devOptions } from '@/dev/devOptions';
import { photoPicker } from '@/platform/photos/photoPicker';
import { parseExifDate } from '@/services/photos/parseExifDate';
import type { PhotoPicker, PickedPhoto } from '@/services/photos/photoPicker';

const MAX_EXIF_BYTES = 65_536;
const EXIF_DATE_PATTERN = /\d{4}:\d\d:\d\d \d\d:\d\d:\d\d/g;

/** The browser's picker reports no EXIF. The earliest date in the header is the capture date. */
async function addCaptureDate({ uri }: PickedPhoto): Promise<PickedPhoto> {
  const file = await (await fetch(uri)).blob();
  const header = await file.slice(0, MAX_EXIF_BYTES).text();
  return { uri, takenAt: parseExifDate(header.match(EXIF_DATE_PATTERN)?.sort()[0]) };
}

export const browserPhotoPicker: PhotoPicker = {
  ...photoPicker,
  pickPhotos: async (source, selectionLimit) => {
    // Without a user gesture the browser shows no file chooser, and the pick would never settle.
    if (!navigator.userActivation.isActive) return { status: 'picked', photos: [] };
    const result = await photoPicker.pickPhotos(source, selectionLimit);
    if (result.status === 'denied') return result;
    return { ...result, photos: await Promise.all(result.photos.map(addCaptureDate)) };
  },
  openPermissionSettings: async () => devOptions.setState({ photoPermission: 'granted' }),
};
