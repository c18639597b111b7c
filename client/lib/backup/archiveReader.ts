import * as v from 'valibot';

import { createStepCounter, scaleProgress, type ReportProgress } from '@/lib/async/progress';
import type { LocalDateTime } from '@/lib/dates/localDates';

import { indexArchiveEntries } from './archiveEntries';
import {
  countPages,
  FORMAT_VERSION,
  getPageEntryName,
  getPhotoEntryName,
  HEADER_SCHEMA,
  MANIFEST_ENTRY_NAME,
  MANIFEST_SCHEMA,
  type Manifest,
} from './archiveLayout';
import { ArchiveError } from './errors';
import { assertArchiveSize, createEntryCounter } from './limits';
import {
  collectRecords,
  listPhotoFileNames,
  TABLE_NAMES,
  type Notebook,
  type Records,
  type Rows,
  type TableName,
} from './notebook';
import { assertIntegrity } from './recordIntegrity';
import { parseRecord, parseRows } from './recordSchemas';
import { listZipEntries, readZipEntry, type ByteSource, type ZipEntry } from './zipReader';

const PAGE_SCHEMA = v.array(v.unknown());

/** A validated archive. The photos stay in the file. */
export interface Archive {
  backedUpAt: LocalDateTime;
  notebook: Notebook;
  /** By photo file name. */
  photoEntries: Map<string, ZipEntry>;
  /** Photos that a record names and the archive lacks. */
  missingPhotoCount: number;
}

function getRequiredEntry(entries: Map<string, ZipEntry>, name: string): ZipEntry {
  const entry = entries.get(name);
  if (!entry) throw new ArchiveError('truncated', `The archive has no ${name}`);
  return entry;
}

async function readJson(source: ByteSource, entry: ZipEntry): Promise<unknown> {
  const bytes = await readZipEntry(source, entry);
  try {
    return JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(bytes));
  } catch (error) {
    throw new ArchiveError('corrupted', `${entry.name} is not UTF-8 JSON: ${String(error)}`);
  }
}

function parseManifest(value: unknown): Manifest {
  if (!v.is(HEADER_SCHEMA, value)) throw new ArchiveError('foreign', 'The manifest has no format header');
  if (value.version > FORMAT_VERSION) {
    throw new ArchiveError('newerVersion', `Format version ${value.version} exceeds ${FORMAT_VERSION}`);
  }
  return parseRecord(MANIFEST_SCHEMA, value);
}

function listPageEntries(entries: Map<string, ZipEntry>, manifest: Manifest, table: TableName): ZipEntry[] {
  const pageEntries = [];
  for (let pageIndex = 0; pageIndex < manifest.pageCounts[table]; pageIndex += 1) {
    pageEntries.push(getRequiredEntry(entries, getPageEntryName(table, pageIndex)));
  }
  return pageEntries;
}

function readRecords(
  source: ByteSource,
  entries: Map<string, ZipEntry>,
  manifest: Manifest,
  reportProgress: ReportProgress,
): Promise<Records> {
  const completeStep = createStepCounter(reportProgress, countPages(manifest));
  return collectRecords(async <Name extends TableName>(table: Name) => {
    const rows: Rows[Name][] = [];
    for (const entry of listPageEntries(entries, manifest, table)) {
      const values = parseRecord(PAGE_SCHEMA, await readJson(source, entry), { table, index: rows.length });
      for (const row of parseRows(table, values, rows.length)) rows.push(row);
      await completeStep();
    }
    return rows;
  });
}

/** Validates every record and photo, or throws an `ArchiveError`. Sizes are checked before inflating. */
export async function readArchive(source: ByteSource, reportProgress: ReportProgress): Promise<Archive> {
  assertArchiveSize(source.byteCount);
  const entries = indexArchiveEntries(await listZipEntries(source));
  const countEntry = createEntryCounter();

  const manifestEntry = getRequiredEntry(entries, MANIFEST_ENTRY_NAME);
  countEntry('json', manifestEntry.byteCount);
  const manifest = parseManifest(await readJson(source, manifestEntry));

  for (const entry of TABLE_NAMES.flatMap((table) => listPageEntries(entries, manifest, table))) {
    countEntry('json', entry.byteCount);
  }
  const records = await readRecords(source, entries, manifest, scaleProgress(reportProgress, 0, 0.35));
  await assertIntegrity(records, scaleProgress(reportProgress, 0.35, 0.4));

  const photoFileNames = listPhotoFileNames(records.measurementDays);
  const photoEntries = new Map<string, ZipEntry>();
  for (const fileName of photoFileNames) {
    const entry = entries.get(getPhotoEntryName(fileName));
    if (!entry) continue;
    countEntry('photo', entry.byteCount);
    photoEntries.set(fileName, entry);
  }
  const completeStep = createStepCounter(scaleProgress(reportProgress, 0.4, 1), photoEntries.size);
  for (const entry of photoEntries.values()) {
    await readZipEntry(source, entry);
    await completeStep();
  }

  const { backedUpAt, language, settings } = manifest;
  return {
    backedUpAt,
    notebook: { language, settings, records },
    photoEntries,
    missingPhotoCount: photoFileNames.length - photoEntries.size,
  };
}
