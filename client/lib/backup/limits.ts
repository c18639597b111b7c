import { ArchiveError } from './errors';

const MAX_ARCHIVE_BYTE_COUNT = 2_000_000_000;
const MAX_JSON_BYTE_COUNT = 100_000_000;
/** A photo is held in memory whole. The app's own are below 2 MB. */
const MAX_PHOTO_BYTE_COUNT = 20_000_000;
/** Leaves room, below the 65,535 entries of a ZIP without ZIP64, for the directory entries of other tools. */
const MAX_ENTRY_COUNT = 65_000;

export type EntryKind = 'json' | 'photo';

export function assertArchiveSize(byteCount: number): void {
  if (byteCount > MAX_ARCHIVE_BYTE_COUNT) {
    throw new ArchiveError('archiveTooLarge', `byteCount ${byteCount} exceeds ${MAX_ARCHIVE_BYTE_COUNT}`);
  }
}

/**
 * Returns a function that adds the inflated size of one entry to running totals, and throws past a
 * limit. The writer and the reader both use it, so that whatever is written can be read.
 */
export function createEntryCounter(): (kind: EntryKind, byteCount: number) => void {
  const totals = { json: 0, photo: 0, entryCount: 0 };
  return (kind, byteCount) => {
    totals[kind] += byteCount;
    totals.entryCount += 1;
    if (totals.json > MAX_JSON_BYTE_COUNT) {
      throw new ArchiveError('recordsTooLarge', `The JSON exceeds ${MAX_JSON_BYTE_COUNT} bytes`);
    }
    assertArchiveSize(totals.json + totals.photo);
    if (kind === 'photo' && byteCount > MAX_PHOTO_BYTE_COUNT) {
      throw new ArchiveError('photoTooLarge', `Photo byteCount ${byteCount} exceeds ${MAX_PHOTO_BYTE_COUNT}`);
    }
    if (totals.entryCount > MAX_ENTRY_COUNT) {
      throw new ArchiveError('archiveTooLarge', `entryCount exceeds ${MAX_ENTRY_COUNT}`);
    }
  };
}
