import type { FileLocation, Files } from '@/services/files';
import type { ImageResizer, ImageSize } from '@/services/photos';

import type { Fake } from './fake';
import type { ImageCodec } from './images';

export interface ImageResizerControls {
  writtenImages: { target: FileLocation; size: ImageSize }[];
}

export function createFakeImageResizer(
  files: Files,
  imageCodec: ImageCodec,
  readUri: (uri: string) => Promise<Uint8Array>,
): Fake<ImageResizer, ImageResizerControls> {
  const writtenImages: ImageResizerControls['writtenImages'] = [];
  return {
    service: {
      writeJpeg: async (sourceUri, target, getTargetSize) => {
        const bytes = await readUri(sourceUri);
        const size = getTargetSize(await imageCodec.getSize(bytes));
        await files.writeFile(target, await imageCodec.resizeImage(bytes, size));
        writtenImages.push({ target, size });
      },
    },
    controls: { writtenImages },
  };
}
