import { isStorageFullError } from '@/lib/errors/storageErrors';
import { getPhotoTargetSize } from '@/lib/measurements/photoSize';
import { renderHtml } from '@/lib/reports/html/renderHtml';
import type { Report } from '@/lib/reports/model';
import type { FileLocation } from '@/services/files';

import { getLocalization, getToday } from './environment';
import type { Stores } from './stores';

export interface RenderOptions {
  /** The bundled Oswald 600 asset. Only the UI layer can import it. */
  headingFontAsset: number;
  /** Receives a fraction from 0 to 1. */
  onProgress: (fraction: number) => void;
}

/** About 300 dots per inch at the printed size. */
const EMBEDDED_PHOTO_EDGE = 720;

async function readReducedPhoto({ services }: Stores, fileName: string): Promise<string | null> {
  const { files, imageResizer, ids } = services;
  const reducedFile: FileLocation = { directory: 'temporary', fileName: `${ids.createId()}.jpg` };
  try {
    await imageResizer.writeJpeg(files.getUri({ directory: 'photos', fileName }), reducedFile, (size) =>
      getPhotoTargetSize(size, EMBEDDED_PHOTO_EDGE),
    );
    return await files.readBase64(reducedFile);
  } catch (error) {
    if (isStorageFullError(error)) throw error;
    // A missing or unreadable photo gets a placeholder, as it does in the app.
    return null;
  } finally {
    await files.deleteFile(reducedFile);
  }
}

export async function renderReportHtml(
  stores: Stores,
  report: Report,
  { headingFontAsset, onProgress }: RenderOptions,
): Promise<string> {
  const { language, t, dates } = getLocalization(stores);
  return renderHtml(report, {
    language,
    createdLabel: t('reports.created', { date: dates.formatFullDate(getToday(stores)) }),
    missingPhotoLabel: t('photos.unavailable'),
    fontBase64: await stores.services.files.readAssetBase64(headingFontAsset),
    readPhotoBase64: (fileName) => readReducedPhoto(stores, fileName),
    onProgress,
  });
}
