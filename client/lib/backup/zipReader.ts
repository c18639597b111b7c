// fflate's streaming Unzip finds an entry's end by scanning its data for a signature, and checks no
// CRC. This reader goes through the central directory. Offsets are those of PKWARE's APPNOTE, 4.3.
import { Inflate, strFromU8 } from 'fflate';

import { computeCrc32 } from './crc32';
import { ArchiveError } from './errors';

const STORED_METHOD = 0;
export const DEFLATE_METHOD = 8;

const LOCAL_HEADER = { signature: 0x04034b50, byteCount: 30 };
const DIRECTORY_HEADER = { signature: 0x02014b50, byteCount: 46 };
const END_RECORD = { signature: 0x06054b50, byteCount: 22 };
const MAX_COMMENT_BYTE_COUNT = 0xffff;
/** Holds 65,535 entries with names of 200 bytes. */
const MAX_DIRECTORY_BYTE_COUNT = 16 * 1024 * 1024;
const ZIP64_MARKER = 0xffffffff;
const ENCRYPTED_FLAG = 1;
/** Deflate expands at most 1,032 times, which bounds what one chunk of a ZIP bomb can allocate. */
const INFLATE_CHUNK_BYTE_COUNT = 32 * 1024;

export interface ByteSource {
  byteCount: number;
  readBytes: (offset: number, byteCount: number) => Promise<Uint8Array>;
}

export interface ZipEntry {
  /** Decoded as Latin-1, which keeps distinct names distinct in any encoding. */
  name: string;
  method: number;
  isEncrypted: boolean;
  crc32: number;
  compressedByteCount: number;
  byteCount: number;
  dataOffset: number;
}

function assertIntact(condition: boolean, message: string): void {
  if (!condition) throw new ArchiveError('corrupted', message);
}

function assertNotZip64(...values: number[]): void {
  if (values.includes(ZIP64_MARKER)) throw new ArchiveError('unsupportedZip', 'The archive uses ZIP64');
}

async function readRange(source: ByteSource, offset: number, byteCount: number): Promise<Uint8Array> {
  assertIntact(offset + byteCount <= source.byteCount, `${byteCount} bytes at offset ${offset} pass the end`);
  return source.readBytes(offset, byteCount);
}

function createView(bytes: Uint8Array, offset = 0): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset + offset, bytes.length - offset);
}

async function readEndRecord(source: ByteSource): Promise<DataView> {
  const tailByteCount = Math.min(source.byteCount, END_RECORD.byteCount + MAX_COMMENT_BYTE_COUNT);
  const tail = await readRange(source, source.byteCount - tailByteCount, tailByteCount);
  const view = createView(tail);
  for (let offset = tail.length - END_RECORD.byteCount; offset >= 0; offset -= 1) {
    if (view.getUint32(offset, true) === END_RECORD.signature) return createView(tail, offset);
  }
  const prefix = strFromU8(await readRange(source, 0, Math.min(source.byteCount, 2)), true);
  throw new ArchiveError('PK'.startsWith(prefix) ? 'truncated' : 'foreign', 'The ZIP end record is absent');
}

/** No checksum covers an entry's name, so it is compared with its copy in the local header. */
async function readDataOffset(source: ByteSource, headerOffset: number, name: string): Promise<number> {
  const bytes = await readRange(source, headerOffset, LOCAL_HEADER.byteCount + name.length);
  const header = createView(bytes);
  assertIntact(
    header.getUint32(0, true) === LOCAL_HEADER.signature &&
      strFromU8(bytes.subarray(LOCAL_HEADER.byteCount), true) === name,
    `The local header of ${name} differs from the central directory`,
  );
  const extraByteCount = header.getUint16(28, true);
  return headerOffset + bytes.length + extraByteCount;
}

async function parseEntry(source: ByteSource, header: DataView, name: string): Promise<ZipEntry> {
  const compressedByteCount = header.getUint32(20, true);
  const byteCount = header.getUint32(24, true);
  const headerOffset = header.getUint32(42, true);
  assertNotZip64(compressedByteCount, byteCount, headerOffset);
  return {
    name,
    isEncrypted: (header.getUint16(8, true) & ENCRYPTED_FLAG) !== 0,
    method: header.getUint16(10, true),
    crc32: header.getUint32(16, true),
    compressedByteCount,
    byteCount,
    dataOffset: await readDataOffset(source, headerOffset, name),
  };
}

export async function listZipEntries(source: ByteSource): Promise<ZipEntry[]> {
  const endRecord = await readEndRecord(source);
  const entryCount = endRecord.getUint16(10, true);
  const directoryByteCount = endRecord.getUint32(12, true);
  const directoryOffset = endRecord.getUint32(16, true);
  assertNotZip64(directoryByteCount, directoryOffset);
  assertIntact(directoryByteCount <= MAX_DIRECTORY_BYTE_COUNT, `directoryByteCount is ${directoryByteCount}`);
  const directory = await readRange(source, directoryOffset, directoryByteCount);

  const entries: ZipEntry[] = [];
  let offset = 0;
  while (offset + DIRECTORY_HEADER.byteCount <= directory.length) {
    const header = createView(directory, offset);
    assertIntact(header.getUint32(0, true) === DIRECTORY_HEADER.signature, `No header at offset ${offset}`);
    const nameOffset = offset + DIRECTORY_HEADER.byteCount;
    const nameEnd = nameOffset + header.getUint16(28, true);
    entries.push(await parseEntry(source, header, strFromU8(directory.subarray(nameOffset, nameEnd), true)));
    const extraByteCount = header.getUint16(30, true);
    const commentByteCount = header.getUint16(32, true);
    offset = nameEnd + extraByteCount + commentByteCount;
  }
  assertIntact(entries.length === entryCount, `Expected ${entryCount} entries, found ${entries.length}`);
  return entries;
}

function inflateEntry(compressed: Uint8Array, { name, byteCount }: ZipEntry): Uint8Array {
  const output = new Uint8Array(byteCount);
  let outputOffset = 0;
  const stream = new Inflate((chunk) => {
    // `set` throws as soon as the data passes the declared size.
    output.set(chunk, outputOffset);
    outputOffset += chunk.length;
  });
  try {
    for (let offset = 0; offset < compressed.length; offset += INFLATE_CHUNK_BYTE_COUNT) {
      const end = offset + INFLATE_CHUNK_BYTE_COUNT;
      stream.push(compressed.subarray(offset, end), end >= compressed.length);
    }
  } catch (error) {
    throw new ArchiveError('corrupted', `Inflating ${name} failed: ${String(error)}`);
  }
  return output.subarray(0, outputOffset);
}

/** Returns the entry's content once its size and CRC-32 are verified. The caller limits `entry.byteCount`. */
export async function readZipEntry(source: ByteSource, entry: ZipEntry): Promise<Uint8Array> {
  const { name, method, byteCount, compressedByteCount } = entry;
  if (entry.isEncrypted || (method !== STORED_METHOD && method !== DEFLATE_METHOD)) {
    throw new ArchiveError('unsupportedZip', `${name} is encrypted or has unsupported method ${method}`);
  }
  assertIntact(compressedByteCount <= 2 * byteCount + 1024, `${name} has an impossible compressed size`);
  const data = await readRange(source, entry.dataOffset, compressedByteCount);
  const bytes = method === STORED_METHOD ? data : inflateEntry(data, entry);
  assertIntact(bytes.length === byteCount, `Expected ${byteCount} bytes in ${name}, found ${bytes.length}`);
  assertIntact(computeCrc32(bytes) === entry.crc32, `The CRC-32 of ${name} differs`);
  return bytes;
}
