import type { ReportProgress } from '@/lib/async/progress';
import { readArchive, type Archive } from '@/lib/backup/archiveReader';
import { RESTORE_COPY_FILE_NAME } from '@/lib/backup/fileNames';
import { assertArchiveSize } from '@/lib/backup/limits';
import type { NotebookSummary } from '@/lib/backup/notebook';
import { summarizeRecords } from '@/lib/backup/summary';
import type { FileLocation } from '@/services/files';

import { discardFiles } from './files';
import type { Stores } from './stores';

const RESTORE_COPY: FileLocation = { directory: 'temporary', fileName: RESTORE_COPY_FILE_NAME };

/** A validated archive that awaits the user's confirmation. */
export interface RestorePreview {
  displayName: string;
  file: FileLocation;
  archive: Archive;
  summary: NotebookSummary;
}

async function previewFile(
  stores: Stores,
  file: FileLocation,
  displayName: string,
  reportProgress: ReportProgress,
): Promise<RestorePreview> {
  const reader = await stores.services.files.openReader(file);
  try {
    const archive = await readArchive(reader, reportProgress);
    const summary = summarizeRecords(archive.notebook.records, archive.photoEntries.size);
    return { displayName, file, archive, summary };
  } finally {
    reader.close();
  }
}

/** Deletes the app's copy of the picked archive. It never rejects. */
export function discardRestoreCopy(stores: Stores): Promise<void> {
  return discardFiles(stores, RESTORE_COPY.directory, [RESTORE_COPY.fileName]);
}

/** Asks for a file and validates it. Returns null if the user cancels the picker. */
export async function previewPickedBackup(
  stores: Stores,
  reportProgress: ReportProgress,
): Promise<RestorePreview | null> {
  const pickResult = await stores.services.documentPicker.pickDocument('zip');
  if (pickResult.status === 'cancelled') return null;
  const { document } = pickResult;
  try {
    assertArchiveSize(document.byteCount ?? 0);
    await reportProgress(0);
    await document.copyTo(RESTORE_COPY);
    return await previewFile(stores, RESTORE_COPY, document.name, reportProgress);
  } catch (error) {
    await discardRestoreCopy(stores);
    throw error;
  }
}

export function previewSafetyBackup(
  stores: Stores,
  fileName: string,
  reportProgress: ReportProgress,
): Promise<RestorePreview> {
  return previewFile(stores, { directory: 'backups', fileName }, fileName, reportProgress);
}
