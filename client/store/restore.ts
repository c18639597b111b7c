import { selectPhotoFileNames } from '@/database/repositories/measurementDays';
import { replaceNotebook } from '@/database/repositories/notebook';
import { insertScheduleDays } from '@/database/repositories/scheduleDays';
import { createStepCounter, scaleProgress, type ReportProgress } from '@/lib/async/progress';
import { hasRecords, type Notebook } from '@/lib/backup/notebook';
import { readZipEntry } from '@/lib/backup/zipReader';
import type { ScheduleDay } from '@/lib/program/types';

import bundledScheduleDays from '../../assets/data/schedules.json';
import { loadNotebookSummary, writeSafetyBackup } from './backup';
import { discardFiles } from './files';
import { commitProgramChange } from './programs';
import { discardRestoreCopy, type RestorePreview } from './restorePreview';
import { saveLanguage } from './settings';
import { insertBundledContent, reloadStores, startApp } from './startup';
import type { Stores } from './stores';

export interface RestoreResult {
  /** The language is stored outside the database, so it can fail after the records have committed. */
  isLanguageRestored: boolean;
}

/** Gives each photo its new file name, and drops those that the archive lacks. */
function renamePhotos(notebook: Notebook, newFileNames: ReadonlyMap<string, string>): Notebook {
  const measurementDays = notebook.records.measurementDays.map((day) => ({
    ...day,
    photoFileNames: day.photoFileNames.flatMap((fileName) => newFileNames.get(fileName) ?? []),
  }));
  return { ...notebook, records: { ...notebook.records, measurementDays } };
}

/** Writes the archive's photos under new names, and deletes them again unless `commitNotebook` resolves. */
async function stagePhotosAndCommit(
  stores: Stores,
  { file, archive }: RestorePreview,
  reportProgress: ReportProgress,
  commitNotebook: (notebook: Notebook) => Promise<void>,
): Promise<void> {
  const { files, ids } = stores.services;
  const completeStep = createStepCounter(reportProgress, archive.photoEntries.size);
  const newFileNames = new Map<string, string>();
  try {
    const reader = await files.openReader(file);
    try {
      for (const [archivedFileName, entry] of archive.photoEntries) {
        const fileName = `${ids.createId()}.jpg`;
        newFileNames.set(archivedFileName, fileName);
        await files.writeFile({ directory: 'photos', fileName }, await readZipEntry(reader, entry));
        await completeStep();
      }
    } finally {
      reader.close();
    }
    await commitNotebook(renamePhotos(archive.notebook, newFileNames));
  } catch (error) {
    await discardFiles(stores, 'photos', newFileNames.values());
    throw error;
  }
}

/** Runs after the commit, so it never rejects: a rejection would tell the user that nothing changed. */
async function finishRestore(stores: Stores, { archive }: RestorePreview): Promise<RestoreResult> {
  const [languageResult] = await Promise.allSettled([saveLanguage(stores, archive.notebook.language)]);
  await discardRestoreCopy(stores);
  return { isLanguageRestored: languageResult.status === 'fulfilled' };
}

/** Replaces the notebook with the archive's. If it rejects, the previous notebook is unchanged. */
export async function restoreBackup(
  stores: Stores,
  preview: RestorePreview,
  reportProgress: ReportProgress,
): Promise<RestoreResult> {
  const oldPhotoFileNames = await stores.database.read(selectPhotoFileNames);
  const safetyFileNames = hasRecords(await loadNotebookSummary(stores))
    ? [await writeSafetyBackup(stores, scaleProgress(reportProgress, 0, 0.35))]
    : [];
  try {
    await stagePhotosAndCommit(stores, preview, scaleProgress(reportProgress, 0.35, 0.65), (notebook) =>
      commitProgramChange(stores, (runner) =>
        replaceNotebook(runner, notebook, scaleProgress(reportProgress, 0.65, 1)),
      ),
    );
  } catch (error) {
    await discardFiles(stores, 'backups', safetyFileNames);
    throw error;
  }
  const result = await finishRestore(stores, preview);
  await reloadStores(stores).catch(() => startApp(stores));
  await discardFiles(stores, 'photos', oldPhotoFileNames);
  return result;
}

/** Until the new database has content, `startApp` keeps reporting `databaseUnreadable`. */
async function quarantineDatabase(stores: Stores): Promise<void> {
  await stores.database.close();
  await stores.services.sql.quarantineDatabase();
}

/** Restores into a new database. The unreadable file and its photos are kept. */
export async function recoverFromBackup(
  stores: Stores,
  preview: RestorePreview,
  reportProgress: ReportProgress,
): Promise<RestoreResult> {
  await stagePhotosAndCommit(stores, preview, scaleProgress(reportProgress, 0, 0.5), async (notebook) => {
    await quarantineDatabase(stores);
    await commitProgramChange(stores, async (runner) => {
      await insertScheduleDays(runner, bundledScheduleDays as ScheduleDay[]);
      await replaceNotebook(runner, notebook, scaleProgress(reportProgress, 0.5, 1));
    });
  });
  const result = await finishRestore(stores, preview);
  await startApp(stores);
  return result;
}

/** Starts an empty notebook. The unreadable file and its photos are kept. */
export async function recoverWithNewNotebook(stores: Stores): Promise<void> {
  await quarantineDatabase(stores);
  await insertBundledContent(stores);
  await startApp(stores);
}
