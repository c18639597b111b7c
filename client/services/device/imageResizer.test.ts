import { File } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';

import { createFile, resetFileSystem } from '../../../tests/device/expoFileSystem';
import { files } from './files';
import { imageResizer } from './imageResizer';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const OUTPUT_URI = 'file:///mock/cache/ImageManipulator/output.jpg';
const photo = { directory: 'photos', fileName: 'photo.jpg' };

function mockImage(size, encodedContent = 'encoded') {
  const [image, resizedImage] = [encodedContent, 'resized'].map((content) => ({
    ...size,
    release: jest.fn(),
    saveAsync: jest.fn(async () => createFile(OUTPUT_URI, content)),
  }));
  const context = {
    release: jest.fn(),
    resize: jest.fn(() => context),
    renderAsync: jest.fn().mockResolvedValueOnce(image).mockResolvedValueOnce(resizedImage),
  };
  ImageManipulator.manipulate.mockReturnValue(context);
  return { context, image, resizedImage };
}

function keepSize(size) {
  return size;
}

function halveSize({ width, height }) {
  return { width: width / 2, height: height / 2 };
}

beforeEach(resetFileSystem);

it('re-encodes as JPEG without resizing when the size is unchanged', async () => {
  const { context, image } = mockImage({ width: 800, height: 600 });
  await imageResizer.writeJpeg('source.heic', photo, keepSize);
  expect(context.resize).not.toHaveBeenCalled();
  expect(image.saveAsync).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.8 });
});

it.each([
  [{ width: 3200, height: 2400 }, { width: 1600 }],
  [{ width: 2400, height: 3200 }, { height: 1600 }],
])('resizes %j by its long edge only', async (size, expectedEdge) => {
  const { context } = mockImage(size);
  await imageResizer.writeJpeg('source.jpg', photo, halveSize);
  expect(context.resize).toHaveBeenCalledWith(expectedEdge);
});

it('moves the resized image from the cache to the target', async () => {
  mockImage({ width: 3200, height: 2400 });
  await imageResizer.writeJpeg('source.jpg', photo, halveSize);
  expect([await files.readText(photo), new File(OUTPUT_URI).exists]).toEqual(['resized', false]);
});

it('rejects and leaves no file when the encoder writes 0 bytes', async () => {
  mockImage({ width: 800, height: 600 }, '');
  await expect(imageResizer.writeJpeg('source.jpg', photo, keepSize)).rejects.toThrow('0 bytes');
  expect([await files.hasFile(photo), new File(OUTPUT_URI).exists]).toEqual([false, false]);
});

it('releases every native reference when saving fails', async () => {
  const references = mockImage({ width: 3200, height: 2400 });
  references.resizedImage.saveAsync.mockRejectedValue(new Error('ENOSPC'));
  await expect(imageResizer.writeJpeg('source.jpg', photo, halveSize)).rejects.toThrow('ENOSPC');
  expect(Object.values(references).map(({ release }) => release.mock.calls.length)).toEqual([1, 1, 1]);
});
