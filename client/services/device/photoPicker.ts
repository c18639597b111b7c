import { Directory, Paths } from 'expo-file-system';
import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerResult,
} from 'expo-image-picker';

import type { PhotoPicker, PhotoPickResult } from '../photos';
import { hasErrorCode } from './errorCodes';
import { deleteIfPresent } from './filePaths';

const CACHE_DIRECTORY_NAMES = ['ImagePicker', 'ImageManipulator'];

/** The Android code, then the iOS code. */
const PERMISSION_ERROR_CODES = ['ERR_USER_REJECTED_PERMISSIONS', 'ERR_MISSING_CAMERA_PERMISSION'];

function toPickResult({ assets }: ImagePickerResult, maxCount: number): PhotoPickResult {
  if (assets === null) return { status: 'cancelled' };
  // Older Android pickers ignore the selection limit.
  return { status: 'picked', uris: assets.slice(0, maxCount).map(({ uri }) => uri) };
}

async function takePhoto(): Promise<PhotoPickResult> {
  const { granted } = await requestCameraPermissionsAsync();
  if (!granted) return { status: 'permissionDenied' };
  try {
    return toPickResult(await launchCameraAsync({ mediaTypes: 'images' }), 1);
  } catch (error) {
    if (hasErrorCode(error, PERMISSION_ERROR_CODES)) return { status: 'permissionDenied' };
    throw error;
  }
}

/** The system picker needs no permission. */
async function pickPhotos(maxCount: number): Promise<PhotoPickResult> {
  // The picker reads a limit of 0 as unlimited.
  if (maxCount < 1) throw new RangeError(`maxCount must be at least 1, received ${maxCount}`);
  const result = await launchImageLibraryAsync({
    mediaTypes: 'images',
    allowsMultipleSelection: true,
    orderedSelection: true,
    selectionLimit: maxCount,
  });
  return toPickResult(result, maxCount);
}

async function getPendingPhotoUris(): Promise<string[]> {
  const result = await getPendingResultAsync();
  const assets = result !== null && 'assets' in result ? result.assets : null;
  return assets?.map(({ uri }) => uri) ?? [];
}

async function deleteCachedCopies(): Promise<void> {
  for (const name of CACHE_DIRECTORY_NAMES) deleteIfPresent(new Directory(Paths.cache, name));
}

export const photoPicker: PhotoPicker = { takePhoto, pickPhotos, getPendingPhotoUris, deleteCachedCopies };
