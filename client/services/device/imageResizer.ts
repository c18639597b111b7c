import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';

import type { ImageResizer, ImageSize } from '../photos';
import { moveOutputFile } from './filePaths';

const JPEG_QUALITY = 0.8;

/** Returns the URI of a JPEG in the cache. The encoder works from pixels, so no metadata survives. */
async function encodeJpeg(sourceUri: string, getTargetSize: (size: ImageSize) => ImageSize): Promise<string> {
  const context = ImageManipulator.manipulate(sourceUri);
  let image: ImageRef | null = null;
  let resizedImage: ImageRef | null = null;
  try {
    // Only the rendered image has the upright size.
    image = await context.renderAsync();
    const { width, height } = getTargetSize({ width: image.width, height: image.height });
    if (width !== image.width || height !== image.height) {
      // Given one edge, the library keeps the aspect ratio.
      resizedImage = await context.resize(width >= height ? { width } : { height }).renderAsync();
    }
    const { uri } = await (resizedImage ?? image).saveAsync({
      format: SaveFormat.JPEG,
      compress: JPEG_QUALITY,
    });
    return uri;
  } finally {
    // A decoded photo takes tens of megabytes, which garbage collection would free too late.
    resizedImage?.release();
    image?.release();
    context.release();
  }
}

export const imageResizer: ImageResizer = {
  writeJpeg: async (sourceUri, target, getTargetSize) =>
    moveOutputFile(await encodeJpeg(sourceUri, getTargetSize), target),
};
