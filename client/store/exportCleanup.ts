// Startup imports this module, so it must not import the report builders or renderers.
import { selectExportRecords } from '@/database/repositories/exportRecords';
import { getStoredFileNames, isReportFileName } from '@/lib/reports/exportFiles';

import { discardFiles } from './files';
import type { Stores } from './stores';

/** Removes the copies that were written for sharing, and the files of an interrupted export or delete. */
export async function deleteUnusedReportFiles(stores: Stores): Promise<void> {
  const { files, sql } = stores.services;
  const temporaryFileNames = await files.listFileNames('temporary');
  await discardFiles(stores, 'temporary', temporaryFileNames.filter(isReportFileName));

  // The records of a database that could not be read may name any export, and it may be the only copy.
  if (await sql.hasQuarantinedDatabase()) return;
  const exportFileNames = await files.listFileNames('exports');
  const records = await stores.database.read(selectExportRecords);
  const recordedNames = new Set(records.flatMap(({ baseName }) => getStoredFileNames(baseName)));
  await discardFiles(
    stores,
    'exports',
    exportFileNames.filter((fileName) => !recordedNames.has(fileName)),
  );
}
