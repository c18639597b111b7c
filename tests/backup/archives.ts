import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { strFromU8, strToU8, unzipSync, zipSync, type Unzipped } from 'fflate';

import { readArchive } from '@/lib/backup/archiveReader';
import { writeArchive } from '@/lib/backup/archiveWriter';
import type { Notebook } from '@/lib/backup/notebook';

import { concatBytes } from '../../dev/fakes/bytes';

export const VERSION_1_BACKUP = new Uint8Array(readFileSync(join(__dirname, '../fixtures/backup-v1.zip')));

export async function ignoreProgress() {}

export function readArchiveBytes(bytes: Uint8Array) {
  const source = {
    byteCount: bytes.length,
    readBytes: async (offset: number, byteCount: number) => bytes.subarray(offset, offset + byteCount),
  };
  return readArchive(source, ignoreProgress);
}

export async function writeArchiveBytes(notebook: Notebook, photos: Map<string, Uint8Array>) {
  const chunks: Uint8Array[] = [];
  await writeArchive(
    {
      notebook,
      now: new Date('2026-12-03T22:00'),
      readPhoto: async (fileName) => photos.get(fileName) ?? null,
    },
    async (chunk) => void chunks.push(chunk),
    ignoreProgress,
  );
  return concatBytes(chunks);
}

/** Extracts the version 1 backup, lets `editEntries` change it, and zips it again. */
export function editBackup(editEntries: (entries: Unzipped) => void) {
  const entries = unzipSync(VERSION_1_BACKUP);
  editEntries(entries);
  return zipSync(entries);
}

export function editBackupJson(entryName: string, editValue: (value) => void) {
  return editBackup((entries) => {
    const value = JSON.parse(strFromU8(entries[entryName]));
    editValue(value);
    entries[entryName] = strToU8(JSON.stringify(value));
  });
}

/** Overwrites a 32-bit field of an entry's central directory header. */
export function editDirectoryField(entryName: string, fieldOffset: number, value: number) {
  const bytes = Buffer.from(VERSION_1_BACKUP);
  const headerOffset = bytes.lastIndexOf(entryName) - 46;
  bytes.writeUInt32LE(value, headerOffset + fieldOffset);
  return new Uint8Array(bytes);
}
