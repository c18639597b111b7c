import type { ImageSize } from '@/services/photos';

import { SAMPLE_PHOTO_SIZE, type ImageCodec } from '../../fakes/images';
import { drawFigure } from './samplePhoto';
import { createBlob } from './transfers';

async function drawJpeg(
  { width, height }: ImageSize,
  drawImage: (context: OffscreenCanvasRenderingContext2D) => void,
): Promise<Uint8Array> {
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d');
  if (!context) throw new Error('The browser provides no 2d canvas context');
  drawImage(context);
  const blob = await canvas.convertToBlob({ type: 'image/jpeg', quality: 0.8 });
  return new Uint8Array(await blob.arrayBuffer());
}

export const canvasImageCodec: ImageCodec = {
  drawSamplePhoto: (photo) => drawJpeg(SAMPLE_PHOTO_SIZE, (context) => drawFigure(context, photo)),
  getSize: async (bytes) => {
    const { width, height } = await createImageBitmap(createBlob(bytes));
    return { width, height };
  },
  resizeImage: async (bytes, size) => {
    const image = await createImageBitmap(createBlob(bytes));
    return drawJpeg(size, (context) => context.drawImage(image, 0, 0, size.width, size.height));
  },
};
