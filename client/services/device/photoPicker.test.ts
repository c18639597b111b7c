import { Paths } from 'expo-file-system';
import * as ImagePicker from 'expo-image-picker';

import { createCodedError, createFile, resetFileSystem } from '../../../tests/device/expoFileSystem';
import { photoPicker } from './photoPicker';

jest.mock('expo-image-picker', () => ({
  getPendingResultAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
  requestMediaLibraryPermissionsAsync: jest.fn(),
}));

function createResult(...uris) {
  return { canceled: false, assets: uris.map((uri) => ({ uri })) };
}

beforeEach(() => {
  resetFileSystem();
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  ImagePicker.launchCameraAsync.mockResolvedValue(createResult('camera.jpg'));
  ImagePicker.launchImageLibraryAsync.mockResolvedValue(createResult('a.heic', 'b.jpg', 'c.jpg'));
});

describe('takePhoto', () => {
  it('returns the photo when the camera is allowed', async () => {
    expect(await photoPicker.takePhoto()).toEqual({ status: 'picked', uris: ['camera.jpg'] });
  });

  it('returns permissionDenied without launching when the request is refused', async () => {
    ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
    expect(await photoPicker.takePhoto()).toEqual({ status: 'permissionDenied' });
    expect(ImagePicker.launchCameraAsync).not.toHaveBeenCalled();
  });

  it.each(['ERR_USER_REJECTED_PERMISSIONS', 'ERR_MISSING_CAMERA_PERMISSION'])(
    'returns permissionDenied when the launch rejects with %s',
    async (code) => {
      ImagePicker.launchCameraAsync.mockRejectedValue(createCodedError(code));
      expect(await photoPicker.takePhoto()).toEqual({ status: 'permissionDenied' });
    },
  );

  it('rejects when the phone has no camera app', async () => {
    ImagePicker.launchCameraAsync.mockRejectedValue(
      createCodedError('ERR_MISSING_ACTIVITY_TO_HANDLE_INTENT'),
    );
    await expect(photoPicker.takePhoto()).rejects.toThrow('ERR_MISSING_ACTIVITY_TO_HANDLE_INTENT');
  });

  it('returns cancelled when the user closes the camera', async () => {
    ImagePicker.launchCameraAsync.mockResolvedValue({ canceled: true, assets: null });
    expect(await photoPicker.takePhoto()).toEqual({ status: 'cancelled' });
  });
});

describe('pickPhotos', () => {
  it('requests no permission', async () => {
    await photoPicker.pickPhotos(1);
    expect(ImagePicker.requestMediaLibraryPermissionsAsync).not.toHaveBeenCalled();
  });

  it('passes the limit together with multiple selection', async () => {
    await photoPicker.pickPhotos(2);
    expect(ImagePicker.launchImageLibraryAsync).toHaveBeenCalledWith(
      expect.objectContaining({ allowsMultipleSelection: true, selectionLimit: 2 }),
    );
  });

  it('truncates the result when the picker ignores the limit', async () => {
    expect(await photoPicker.pickPhotos(2)).toEqual({ status: 'picked', uris: ['a.heic', 'b.jpg'] });
  });

  it('rejects a limit of 0', async () => {
    await expect(photoPicker.pickPhotos(0)).rejects.toThrow('maxCount must be at least 1, received 0');
  });
});

describe('getPendingPhotoUris', () => {
  it.each([
    ['a capture', createResult('camera.jpg'), ['camera.jpg']],
    ['no result', null, []],
    ['a cancelled capture', { canceled: true, assets: null }, []],
    ['an error', { code: 'ERR_FAILED', message: 'failed' }, []],
  ])('maps %s', async (_name, result, expectedUris) => {
    ImagePicker.getPendingResultAsync.mockResolvedValue(result);
    expect(await photoPicker.getPendingPhotoUris()).toEqual(expectedUris);
  });
});

describe('deleteCachedCopies', () => {
  it('deletes the copies of the picker and the resizer, and nothing else', async () => {
    for (const name of ['ImagePicker', 'ImageManipulator', 'Temporary']) {
      createFile(`file:///mock/cache/${name}/a.jpg`, 'photo');
    }
    await photoPicker.deleteCachedCopies();
    expect(Paths.cache.list().map(({ name }) => name)).toEqual(['Temporary']);
  });

  it('resolves when there are no copies', async () => {
    await expect(photoPicker.deleteCachedCopies()).resolves.toBeUndefined();
  });
});
