export type PhotoSource = 'camera' | 'library';

export interface PickedPhoto {
  /** A temporary file at its original size. */
  uri: string;
  takenAt: number | null;
}

/** A cancelled picker returns `picked` with no photos. */
export type PickResult = { status: 'picked'; photos: PickedPhoto[] } | { status: 'denied' };

export interface PhotoPicker {
  /** `selectionLimit` must be positive. Some system pickers ignore it. */
  pickPhotos: (source: PhotoSource, selectionLimit: number) => Promise<PickResult>;
  /** Returns, once, the result of a picker behind which Android terminated the app. */
  getPendingPhotos: () => Promise<PickedPhoto[]>;
  openPermissionSettings: () => Promise<void>;
}
