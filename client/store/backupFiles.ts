// Settings and startup import this module, so it must not import the archive code.
import { isArchiveFileName, parseSafetyBackups, type SafetyBackup } from '@/lib/backup/fileNames';

import { discardFiles } from './files';
import { markChanged } from './revisions';
import type { Stores } from './stores';

/** Removes the archive that was last shared and any that an interrupted task left. It never rejects. */
export async function deleteTemporaryArchives(stores: Stores): Promise<void> {
  const fileNames = await stores.services.files.listFileNames('temporary').catch(() => []);
  await discardFiles(stores, 'temporary', fileNames.filter(isArchiveFileName));
}

/** Newest first. */
export async function loadSafetyBackups({ services }: Stores): Promise<SafetyBackup[]> {
  return parseSafetyBackups(await services.files.listFileNames('backups'));
}

export async function deleteSafetyBackup(stores: Stores, fileName: string): Promise<void> {
  await stores.services.files.deleteFile({ directory: 'backups', fileName });
  markChanged(stores, ['backups']);
}
