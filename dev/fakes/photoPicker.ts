import type { ImageSize, PhotoPicker, PhotoPickResult } from '@/services/photos';

import { takeQueuedResult, type Fake } from './fake';
import { createStubJpeg } from './images';

/** Image bytes, or the size of a stub image. */
type FakePhoto = Uint8Array | ImageSize;

export interface PhotoPickerControls {
  /** Sets the next result of the camera or the library. With nothing queued, the picker is cancelled. */
  queuePhotos: (photos: FakePhoto[] | Error) => void;
  hasQueuedResult: () => boolean;
  /** Sets the result of a capture during which Android destroyed the app. */
  setPendingPhotos: (photos: FakePhoto[]) => void;
  setCameraDenied: (isDenied: boolean) => void;
  isCameraDenied: () => boolean;
  /** The picker's copies in the cache, by URI. */
  cachedCopies: Map<string, Uint8Array>;
  launches: { source: 'camera' | 'library'; maxCount: number }[];
}

export function createFakePhotoPicker(): Fake<PhotoPicker, PhotoPickerControls> {
  const queue: (FakePhoto[] | Error)[] = [];
  const cachedCopies = new Map<string, Uint8Array>();
  const launches: PhotoPickerControls['launches'] = [];
  let pendingUris: string[] = [];
  let isCameraDenied = false;
  let photoCount = 0;

  function cachePhoto(photo: FakePhoto): string {
    photoCount += 1;
    const uri = `file:///cache/ImagePicker/${photoCount}.jpg`;
    cachedCopies.set(uri, 'width' in photo ? createStubJpeg(photo, `picked ${photoCount}`) : photo);
    return uri;
  }

  function launchPicker(source: 'camera' | 'library', maxCount: number): PhotoPickResult {
    launches.push({ source, maxCount });
    const photos = takeQueuedResult(queue);
    if (!photos) return { status: 'cancelled' };
    return { status: 'picked', uris: photos.slice(0, maxCount).map(cachePhoto) };
  }

  return {
    service: {
      takePhoto: async () => (isCameraDenied ? { status: 'permissionDenied' } : launchPicker('camera', 1)),
      pickPhotos: async (maxCount) => {
        if (maxCount < 1) throw new Error(`maxCount is ${maxCount}, which the phone treats as unlimited`);
        return launchPicker('library', maxCount);
      },
      getPendingPhotoUris: async () => pendingUris.splice(0),
      deleteCachedCopies: async () => cachedCopies.clear(),
    },
    controls: {
      cachedCopies,
      launches,
      queuePhotos: (photos) => void queue.push(photos),
      hasQueuedResult: () => queue.length > 0,
      setPendingPhotos: (photos) => void (pendingUris = photos.map(cachePhoto)),
      setCameraDenied: (isDenied) => void (isCameraDenied = isDenied),
      isCameraDenied: () => isCameraDenied,
    },
  };
}
