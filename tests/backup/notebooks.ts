import { replaceNotebook } from '@/database/repositories/notebook';
import type { Notebook } from '@/lib/backup/notebook';
import { saveBackup } from '@/store/backup';
import { restoreBackup } from '@/store/restore';
import { previewPickedBackup } from '@/store/restorePreview';
import { saveLanguage } from '@/store/settings';
import { reloadStores } from '@/store/startup';

import type { FakeControls } from '../../dev/fakes/createFakeServices';
import { dumpStorage } from '../support/storageDump';
import type { TestStores } from '../support/testStores';
import { ignoreProgress } from './archives';
import { createSampleNotebook, SAMPLE_PHOTOS } from './sampleNotebook';

export async function seedNotebook(
  { stores, fakes }: TestStores,
  notebook: Notebook = createSampleNotebook(),
  photos: Map<string, Uint8Array> = SAMPLE_PHOTOS,
) {
  for (const [fileName, bytes] of photos) fakes.files.putFile({ directory: 'photos', fileName }, bytes);
  await stores.database.write((runner) => replaceNotebook(runner, notebook, ignoreProgress));
  await saveLanguage(stores, notebook.language);
  await reloadStores(stores);
}

/** Saves a backup into an empty directory and returns its content. */
export async function saveBackupBytes({ stores, fakes }: TestStores) {
  const directory = new Map<string, Uint8Array>();
  fakes.documentPicker.queueDirectory(directory);
  const { fileName } = await saveBackup(stores, ignoreProgress);
  return directory.get(fileName);
}

export function previewBackupBytes({ stores, fakes }: TestStores, content: Uint8Array) {
  fakes.documentPicker.queueDocument({ name: 'backup.zip', content });
  return previewPickedBackup(stores, ignoreProgress);
}

export async function restoreBackupBytes(context: TestStores, content: Uint8Array) {
  return restoreBackup(context.stores, await previewBackupBytes(context, content), ignoreProgress);
}

/** Every table, with the content hash of each photo in place of its file name, which a restore changes. */
export function dumpTables(fakes: FakeControls) {
  const { tables, files } = dumpStorage(fakes);
  const measurementDays = tables.measurement_days.map((day) => ({
    ...day,
    photo_file_names: JSON.parse(String(day.photo_file_names)).map((fileName) => files[`photos/${fileName}`]),
  }));
  return { ...tables, measurement_days: measurementDays };
}

/** The content of the photos that the records name, in order. */
export function readPhotos({ sql, files }: FakeControls) {
  return sql
    .selectRows('select photo_file_names from measurement_days order by id')
    .flatMap((row) => JSON.parse(String(row.photo_file_names)))
    .map((fileName) => files.getBytes({ directory: 'photos', fileName }));
}
