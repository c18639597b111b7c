import { selectNotebookSummary, selectRecords } from '@/database/repositories/notebook';
import { selectSettings } from '@/database/repositories/settings';
import { scaleProgress, type ReportProgress } from '@/lib/async/progress';
import { writeArchive } from '@/lib/backup/archiveWriter';
import { ArchiveError, SafetyBackupError } from '@/lib/backup/errors';
import { getBackupFileName, getSafetyBackupFileName } from '@/lib/backup/fileNames';
import type { Notebook, NotebookSummary } from '@/lib/backup/notebook';
import type { LastBackup, Settings } from '@/lib/settings/types';
import type { FileLocation } from '@/services/files';

import { deleteTemporaryArchives } from './backupFiles';
import { loadSuggestionKey } from './backupPrompt';
import { getLocalNow, getToday } from './environment';
import { discardFiles } from './files';
import { markChanged } from './revisions';
import { saveSettings } from './settings';
import type { Stores } from './stores';

const USED_FILE_NAMES_KEY = 'backupFileNames';

export interface BackupResult {
  method: LastBackup['method'];
  fileName: string;
  /** Photos that a record names and the phone lacks. */
  missingPhotoCount: number;
}

export function loadNotebookSummary(stores: Stores): Promise<NotebookSummary> {
  return stores.database.read(selectNotebookSummary);
}

function loadNotebook(
  stores: Stores,
  settingChanges: Partial<Settings>,
  reportProgress: ReportProgress,
): Promise<Notebook> {
  return stores.database.read(async (runner) => ({
    language: stores.environment.getState().languageSetting,
    settings: { ...(await selectSettings(runner)), ...settingChanges },
    records: await selectRecords(runner, reportProgress),
  }));
}

async function writeArchiveFile(
  stores: Stores,
  file: FileLocation,
  settingChanges: Partial<Settings>,
  reportProgress: ReportProgress,
): Promise<{ missingPhotoCount: number }> {
  const { files, clock } = stores.services;
  const notebook = await loadNotebook(stores, settingChanges, scaleProgress(reportProgress, 0, 0.1));

  async function readPhoto(fileName: string): Promise<Uint8Array | null> {
    const photo = { directory: 'photos', fileName } as const;
    return (await files.hasFile(photo)) ? files.readBytes(photo) : null;
  }

  const writer = await files.openWriter(file);
  try {
    const content = { notebook, now: clock.getNow(), readPhoto };
    return await writeArchive(content, writer.appendBytes, scaleProgress(reportProgress, 0.1, 1));
  } finally {
    writer.close();
  }
}

/** A share sheet shows no destination to list, so the app remembers the names that it used today. */
async function loadUsedFileNames(stores: Stores): Promise<string[]> {
  const storedValue = await stores.services.keyValueStorage.getItem(USED_FILE_NAMES_KEY);
  return storedValue?.split(',').filter((fileName) => fileName.includes(getToday(stores))) ?? [];
}

interface Destination {
  method: LastBackup['method'];
  existingFileNames: string[];
  deliverFile: (file: FileLocation) => Promise<void>;
}

async function deliverBackup(
  stores: Stores,
  { method, existingFileNames, deliverFile }: Destination,
  reportProgress: ReportProgress,
): Promise<BackupResult> {
  await deleteTemporaryArchives(stores);
  const lastBackup = { date: getToday(stores), method, suggestionKey: await loadSuggestionKey(stores) };
  const usedFileNames = await loadUsedFileNames(stores);
  const fileName = getBackupFileName(lastBackup.date, [...usedFileNames, ...existingFileNames]);
  const file = { directory: 'temporary', fileName } as const;
  try {
    // The archive names itself as the last backup, which is true on any phone that restores it.
    const { missingPhotoCount } = await writeArchiveFile(stores, file, { lastBackup }, reportProgress);
    await reportProgress(1);
    await stores.services.keyValueStorage.setItem(USED_FILE_NAMES_KEY, [...usedFileNames, fileName].join());
    await deliverFile(file);
    await saveSettings(stores, { lastBackup });
    markChanged(stores, ['backups']);
    return { method, fileName, missingPhotoCount };
  } catch (error) {
    await deleteTemporaryArchives(stores);
    throw error;
  }
}

/** Asks for a directory and writes a backup into it. Returns null if the user cancels the picker. */
export async function saveBackup(
  stores: Stores,
  reportProgress: ReportProgress,
): Promise<BackupResult | null> {
  const pickResult = await stores.services.documentPicker.pickDirectory();
  if (pickResult.status === 'cancelled') return null;
  const { directory } = pickResult;
  const destination: Destination = {
    method: 'saved',
    existingFileNames: await directory.listFileNames(),
    deliverFile: (file) => directory.copyFile(file, file.fileName),
  };
  const result = await deliverBackup(stores, destination, reportProgress);
  await deleteTemporaryArchives(stores);
  return result;
}

/** The receiving app may read the file after the sheet closes, so it stays until the next task or launch. */
export function shareBackup(stores: Stores, reportProgress: ReportProgress): Promise<BackupResult> {
  const destination: Destination = {
    method: 'shared',
    existingFileNames: [],
    deliverFile: (file) => stores.services.sharing.shareFile(file, { mimeType: 'application/zip' }),
  };
  return deliverBackup(stores, destination, reportProgress);
}

/** Returns the new file's name. The file enters the `backups` directory only once it is complete. */
export async function writeSafetyBackup(stores: Stores, reportProgress: ReportProgress): Promise<string> {
  const { files } = stores.services;
  const fileName = getSafetyBackupFileName(getLocalNow(stores), await files.listFileNames('backups'));
  const file = { directory: 'temporary', fileName } as const;
  try {
    await writeArchiveFile(stores, file, {}, reportProgress);
    await files.moveFile(file, { directory: 'backups', fileName });
    return fileName;
  } catch (error) {
    await discardFiles(stores, 'temporary', [fileName]);
    throw error instanceof ArchiveError ? new SafetyBackupError(error) : error;
  }
}
