import * as v from 'valibot';

import { LANGUAGE_SETTINGS } from '@/lib/settings/types';

import { index, localDateTime } from './fieldSchemas';
import { TABLE_NAMES, type TableName } from './notebook';
import { SETTINGS_SCHEMA } from './recordSchemas';

export const FORMAT_NAME = 'roundbook-backup';
export const FORMAT_VERSION = 1;
export const MANIFEST_ENTRY_NAME = 'roundbook.json';

/** The part of the manifest that is the same in every format version. */
export const HEADER_SCHEMA = v.object({
  format: v.literal(FORMAT_NAME),
  version: v.pipe(v.number(), v.integer(), v.minValue(1)),
});

export const MANIFEST_SCHEMA = v.object({
  ...HEADER_SCHEMA.entries,
  backedUpAt: localDateTime,
  language: v.picklist(LANGUAGE_SETTINGS),
  settings: SETTINGS_SCHEMA,
  pageCounts: v.object(v.entriesFromList([...TABLE_NAMES], index)),
});

export type Manifest = v.InferOutput<typeof MANIFEST_SCHEMA>;

export function getPageEntryName(table: TableName, pageIndex: number): string {
  return `records/${table}-${pageIndex + 1}.json`;
}

export function getPhotoEntryName(fileName: string): string {
  return `photos/${fileName}`;
}

export function countPages({ pageCounts }: Manifest): number {
  return TABLE_NAMES.reduce((count, table) => count + pageCounts[table], 0);
}
