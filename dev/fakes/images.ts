import type { ImageSize } from '@/services/photos';

import { concatBytes, decodeBase64, decodeText, toBytes } from './bytes';

export interface SamplePhoto {
  pose: 'front' | 'side' | 'back';
  /** From 0, before any training, to 1, at the end of a program. */
  progress: number;
}

/** Every function returns or takes JPEG bytes. The preview passes a canvas implementation. */
export interface ImageCodec {
  drawSamplePhoto: (photo: SamplePhoto) => Promise<Uint8Array>;
  getSize: (bytes: Uint8Array) => Promise<ImageSize>;
  resizeImage: (bytes: Uint8Array, size: ImageSize) => Promise<Uint8Array>;
}

export const SAMPLE_PHOTO_SIZE: ImageSize = { width: 600, height: 800 };

const ONE_PIXEL_JPEG = decodeBase64(
  '/9j/4AAQSkZJRgABAQAAAQABAAD/2wBDABALDA4MChAODQ4SERATGCgaGBYWGDEjJR0oOjM9PDkzODdASFxOQERXRTc4UG1RV19iZ2hnPk1xeXBkeFxlZ2P/2wBDARESEhgVGC8aGi9jQjhCY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2P/wAARCAABAAEDAREAAhEBAxEB/8QAFAABAAAAAAAAAAAAAAAAAAAABv/EABQQAQAAAAAAAAAAAAAAAAAAAAD/xAAVAQEBAAAAAAAAAAAAAAAAAAACA//EABQRAQAAAAAAAAAAAAAAAAAAAAD/2gAMAwEAAhEDEQA/AECZv//Z',
);

/** A valid one-pixel JPEG whose comment segment holds a nominal `size` and a `label`. */
export function createStubJpeg(size: ImageSize, label = ''): Uint8Array {
  const comment = toBytes(`<${size.width}x${size.height} ${label}>`);
  const segmentHeader = Uint8Array.of(0xff, 0xfe, 0, comment.length + 2);
  return concatBytes([ONE_PIXEL_JPEG.subarray(0, 2), segmentHeader, comment, ONE_PIXEL_JPEG.subarray(2)]);
}

function parseStubJpeg(bytes: Uint8Array): { size: ImageSize; label: string } {
  const match = /<(\d+)x(\d+) ([^>]*)>/.exec(decodeText(bytes));
  if (!match) throw new Error('Cannot decode the image: createStubJpeg did not produce these bytes');
  return { size: { width: Number(match[1]), height: Number(match[2]) }, label: match[3] ?? '' };
}

/** Node has no canvas, so its images are stubs. */
export const stubImageCodec: ImageCodec = {
  drawSamplePhoto: async ({ pose, progress }) => createStubJpeg(SAMPLE_PHOTO_SIZE, `${pose} ${progress}`),
  getSize: async (bytes) => parseStubJpeg(bytes).size,
  resizeImage: async (bytes, size) => createStubJpeg(size, parseStubJpeg(bytes).label),
};
