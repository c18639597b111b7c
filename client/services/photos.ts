import type { FileLocation } from './files';

export type PhotoPickResult =
  { status: 'picked'; uris: string[] } | { status: 'cancelled' } | { status: 'permissionDenied' };

export interface PhotoPicker {
  takePhoto: () => Promise<PhotoPickResult>;
  /** `maxCount` is at least 1. */
  pickPhotos: (maxCount: number) => Promise<PhotoPickResult>;
  /** Returns, once, the result of a capture during which Android destroyed the app. */
  getPendingPhotoUris: () => Promise<string[]>;
  /** Deletes the copies that the picker and the resizer leave in the cache. */
  deleteCachedCopies: () => Promise<void>;
}

export interface ImageSize {
  width: number;
  height: number;
}

export interface ImageResizer {
  /**
   * Re-encodes `sourceUri` as an upright JPEG without metadata, replacing `target`.
   * `getTargetSize` receives the upright size; the image is resized only if the result differs.
   */
  writeJpeg: (
    sourceUri: string,
    target: FileLocation,
    getTargetSize: (size: ImageSize) => ImageSize,
  ) => Promise<void>;
}
