import { selectPhotoFileNames } from '@/database/repositories/measurementDays';
import { selectMeasurementDraft, upsertMeasurementDraft } from '@/database/repositories/measurementDrafts';
import { MAX_PHOTO_COUNT } from '@/constants/limits';
import { getPhotoTargetSize } from '@/lib/measurements/photoSize';
import type { MeasurementDraft } from '@/lib/measurements/types';
import type { FileLocation } from '@/services/files';

import { discardFiles } from './files';
import type { Stores } from './stores';

export type PhotoSource = 'camera' | 'library';

export type AddPhotosResult =
  { status: 'added'; fileNames: string[] } | { status: 'cancelled' } | { status: 'permissionDenied' };

export interface RecoveredDraft {
  draft: MeasurementDraft;
  /** True if the interrupted capture failed, or its photo could not be imported. */
  hasCaptureFailed: boolean;
}

const COMPARISON_FILE: FileLocation = { directory: 'temporary', fileName: 'roundbook-comparison.jpg' };

export function getPhotoUri({ services }: Stores, fileName: string): string {
  return services.files.getUri({ directory: 'photos', fileName });
}

function saveDraft(stores: Stores, draft: MeasurementDraft): Promise<void> {
  return stores.database.write((runner) => upsertMeasurementDraft(runner, draft));
}

function countFreeSlots({ photoFileNames }: MeasurementDraft): number {
  return MAX_PHOTO_COUNT - photoFileNames.length;
}

/** Writes all of `uris` that fit in `draft` to the photo directory, or none. Returns the new file names. */
async function importPhotos(
  stores: Stores,
  draft: MeasurementDraft,
  uris: readonly string[],
): Promise<string[]> {
  const { ids, imageResizer, photoPicker } = stores.services;
  const fileNames: string[] = [];
  try {
    // One at a time, because each is decoded at full size.
    for (const uri of uris.slice(0, countFreeSlots(draft))) {
      const fileName = `${ids.createId()}.jpg`;
      fileNames.push(fileName);
      await imageResizer.writeJpeg(uri, { directory: 'photos', fileName }, getPhotoTargetSize);
    }
  } catch (error) {
    await discardFiles(stores, 'photos', fileNames);
    throw error;
  } finally {
    await Promise.allSettled([photoPicker.deleteCachedCopies()]);
  }
  // A capture cannot be repeated, so it reaches the form even if the draft cannot be updated.
  await Promise.allSettled([
    saveDraft(stores, { ...draft, photoFileNames: [...draft.photoFileNames, ...fileNames] }),
  ]);
  return fileNames;
}

/** Stores `draft` before the picker opens, because Android may kill the app while it is open. */
export async function addPhotos(
  stores: Stores,
  draft: MeasurementDraft,
  source: PhotoSource,
): Promise<AddPhotosResult> {
  const { photoPicker } = stores.services;
  await saveDraft(stores, draft);
  const result = await (source === 'camera'
    ? photoPicker.takePhoto()
    : photoPicker.pickPhotos(countFreeSlots(draft)));
  if (result.status !== 'picked') return result;
  return { status: 'added', fileNames: await importPhotos(stores, draft, result.uris) };
}

/** Shares an image of the mounted `view`. The receiving app may read it later, so it stays until the next launch. */
export async function shareComparison({ services }: Stores, view: object): Promise<void> {
  await services.viewCapture.captureView(view, COMPARISON_FILE);
  await services.sharing.shareFile(COMPARISON_FILE, { mimeType: 'image/jpeg' });
}

async function recoverDraft(stores: Stores): Promise<RecoveredDraft | null> {
  const { photoPicker } = stores.services;
  const draft = await stores.database.read(selectMeasurementDraft);
  if (!draft) {
    await photoPicker.deleteCachedCopies();
    return null;
  }
  try {
    const fileNames = await importPhotos(stores, draft, await photoPicker.getPendingPhotoUris());
    return {
      draft: { ...draft, photoFileNames: [...draft.photoFileNames, ...fileNames] },
      hasCaptureFailed: false,
    };
  } catch {
    return { draft, hasCaptureFailed: true };
  }
}

async function deleteOrphans(stores: Stores, candidateFileNames: readonly string[]): Promise<void> {
  // The records of a database that could not be read may name any of the files.
  if (await stores.services.sql.hasQuarantinedDatabase()) return;
  const usedFileNames = await stores.database.read(async (runner) => {
    const draft = await selectMeasurementDraft(runner);
    return new Set([...(await selectPhotoFileNames(runner)), ...(draft?.photoFileNames ?? [])]);
  });
  await discardFiles(
    stores,
    'photos',
    candidateFileNames.filter((fileName) => !usedFileNames.has(fileName)),
  );
}

/**
 * Runs at launch. Passes a form that the last launch left open to `onDraftRecovered`, then deletes
 * the photo files that no record or draft names, and the last shared comparison.
 */
export async function recoverPhotos(
  stores: Stores,
  onDraftRecovered: (recovered: RecoveredDraft) => void,
): Promise<void> {
  // Listing first excludes the files that a form or a restore writes from now on, ahead of their rows.
  const candidateFileNames = await stores.services.files.listFileNames('photos');
  const recovered = await recoverDraft(stores);
  if (recovered) onDraftRecovered(recovered);
  await deleteOrphans(stores, candidateFileNames);
  await stores.services.files.deleteFile(COMPARISON_FILE);
}
