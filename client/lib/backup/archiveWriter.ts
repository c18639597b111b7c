import { strToU8 } from 'fflate';

import { createStepCounter, scaleProgress, type ReportProgress } from '@/lib/async/progress';
import { toLocalDateTime } from '@/lib/dates/localDates';

import {
  countPages,
  FORMAT_NAME,
  FORMAT_VERSION,
  getPageEntryName,
  getPhotoEntryName,
  MANIFEST_ENTRY_NAME,
  MANIFEST_SCHEMA,
  type Manifest,
} from './archiveLayout';
import { assertArchiveSize, createEntryCounter, type EntryKind } from './limits';
import { listPhotoFileNames, TABLE_NAMES, type Notebook } from './notebook';
import { assertIntegrity } from './recordIntegrity';
import { parseRecord, parseRows } from './recordSchemas';
import { createZipWriter, type AppendBytes } from './zipWriter';

/** A page is encoded or decoded without yielding, so it takes about as long as one photo. */
const PAGE_ROW_COUNT = 500;

/** JPEG data does not compress, and level 0 copies it. */
const COMPRESSION_LEVELS = { json: 1, photo: 0 } as const;

interface ArchiveContent {
  notebook: Notebook;
  now: Date;
  /** Returns null if the file is absent. */
  readPhoto: (fileName: string) => Promise<Uint8Array | null>;
}

function createManifest({ language, settings, records }: Notebook, now: Date): Manifest {
  return parseRecord(MANIFEST_SCHEMA, {
    format: FORMAT_NAME,
    version: FORMAT_VERSION,
    backedUpAt: toLocalDateTime(now),
    language,
    settings,
    pageCounts: Object.fromEntries(
      TABLE_NAMES.map((table) => [table, Math.ceil(records[table].length / PAGE_ROW_COUNT)]),
    ),
  });
}

/** Applies the reader's schemas and limits, so it throws an `ArchiveError` rather than write what cannot be restored. */
export async function writeArchive(
  { notebook, now, readPhoto }: ArchiveContent,
  appendBytes: AppendBytes,
  reportProgress: ReportProgress,
): Promise<{ missingPhotoCount: number }> {
  const { records } = notebook;
  await assertIntegrity(records, scaleProgress(reportProgress, 0, 0.1));

  const manifest = createManifest(notebook, now);
  const photoFileNames = listPhotoFileNames(records.measurementDays);
  const completeStep = createStepCounter(
    scaleProgress(reportProgress, 0.1, 1),
    countPages(manifest) + photoFileNames.length,
  );
  const countEntry = createEntryCounter();
  let archiveByteCount = 0;
  const zip = createZipWriter((bytes) => {
    archiveByteCount += bytes.length;
    assertArchiveSize(archiveByteCount);
    return appendBytes(bytes);
  }, now);

  function addEntry(kind: EntryKind, name: string, bytes: Uint8Array): Promise<void> {
    countEntry(kind, bytes.length);
    return zip.addEntry(name, bytes, COMPRESSION_LEVELS[kind]);
  }

  await addEntry('json', MANIFEST_ENTRY_NAME, strToU8(JSON.stringify(manifest, null, 2)));

  for (const table of TABLE_NAMES) {
    for (let pageIndex = 0; pageIndex < manifest.pageCounts[table]; pageIndex += 1) {
      const firstIndex = pageIndex * PAGE_ROW_COUNT;
      const rows = parseRows(
        table,
        records[table].slice(firstIndex, firstIndex + PAGE_ROW_COUNT),
        firstIndex,
      );
      await addEntry('json', getPageEntryName(table, pageIndex), strToU8(JSON.stringify(rows)));
      await completeStep();
    }
  }

  let missingPhotoCount = 0;
  for (const fileName of photoFileNames) {
    const bytes = await readPhoto(fileName);
    if (bytes === null) missingPhotoCount += 1;
    else await addEntry('photo', getPhotoEntryName(fileName), bytes);
    await completeStep();
  }

  await zip.finish();
  return { missingPhotoCount };
}
