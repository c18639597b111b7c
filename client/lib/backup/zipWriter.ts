import { deflateSync, Zip, type DeflateOptions, type ZipInputFile } from 'fflate';

import { computeCrc32 } from './crc32';
import { DEFLATE_METHOD } from './zipReader';

export type AppendBytes = (bytes: Uint8Array) => Promise<void>;

export interface ZipWriter {
  addEntry: (name: string, bytes: Uint8Array, level: DeflateOptions['level']) => Promise<void>;
  /** Writes the central directory. */
  finish: () => Promise<void>;
}

/** Passes each entry to `appendBytes` as it is added, so only one entry is in memory at a time. */
export function createZipWriter(appendBytes: AppendBytes, modifiedAt: Date): ZipWriter {
  const pendingChunks: Uint8Array[] = [];
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    pendingChunks.push(chunk);
  });

  async function flushChunks(): Promise<void> {
    for (const chunk of pendingChunks.splice(0)) await appendBytes(chunk);
  }

  return {
    addEntry: (name, bytes, level) => {
      // Not ZipDeflate, because Zip keeps each entry's compressor buffers until the archive ends.
      const entry: ZipInputFile = {
        filename: name,
        size: bytes.length,
        crc: computeCrc32(bytes),
        compression: DEFLATE_METHOD,
        mtime: modifiedAt,
      };
      zip.add(entry);
      entry.ondata?.(null, deflateSync(bytes, { level }), true);
      return flushChunks();
    },
    finish: () => {
      zip.end();
      return flushChunks();
    },
  };
}
