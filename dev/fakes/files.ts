import type { DirectoryName, FileLocation, Files } from '@/services/files';

import { concatBytes, decodeText, encodeBase64, toBytes } from './bytes';
import type { Fake } from './fake';
import { FILE_SYSTEM_FULL_MESSAGE, type Faults } from './faults';

/** These functions bypass fault injection. A path is `directory/fileName`. */
export interface FileControls {
  getBytes: (file: FileLocation) => Uint8Array;
  getText: (file: FileLocation) => string;
  putFile: (file: FileLocation, content: string | Uint8Array) => void;
  removeFile: (file: FileLocation) => void;
  /** Sorted by name. */
  getFileNames: (directory: DirectoryName) => string[];
  getFiles: () => { file: FileLocation; bytes: Uint8Array }[];
  /** Finds the file that `getUri` resolved under the current document root. */
  findFileByUri: (uri: string) => FileLocation | undefined;
  /** Changes the root of every URI, as an iOS update does. */
  moveDocumentRoot: () => void;
  /** The count of readers and writers that the app has not closed. */
  getOpenHandleCount: () => number;
}

export function getPath({ directory, fileName }: FileLocation): string {
  return `${directory}/${fileName}`;
}

export function createFakeFiles(faults: Faults): Fake<Files, FileControls> {
  // Content is a list of chunks, so that appending does not copy the file.
  const entries = new Map<string, { file: FileLocation; chunks: Uint8Array[] }>();
  const openHandles = new Set<object>();
  let containerNumber = 1;

  function getUri(file: FileLocation): string {
    return `file:///container-${containerNumber}/${getPath(file)}`;
  }

  function getBytes(file: FileLocation): Uint8Array {
    const entry = entries.get(getPath(file));
    if (!entry) throw new Error(`ENOENT: ${getPath(file)} does not exist`);
    const [firstChunk] = entry.chunks;
    const bytes = firstChunk && entry.chunks.length === 1 ? firstChunk : concatBytes(entry.chunks);
    entry.chunks = [bytes];
    return bytes;
  }

  function putFile({ directory, fileName }: FileLocation, content: string | Uint8Array): void {
    if (fileName.includes('/')) throw new Error(`fileName "${fileName}" contains a path separator`);
    const file = { directory, fileName };
    entries.set(getPath(file), { file, chunks: [toBytes(content)] });
  }

  function removeFile(file: FileLocation): void {
    entries.delete(getPath(file));
  }

  function getFileNames(directory: DirectoryName): string[] {
    const files = [...entries.values()].filter(({ file }) => file.directory === directory);
    return files.map(({ file }) => file.fileName).sort();
  }

  async function readBytes(file: FileLocation): Promise<Uint8Array> {
    await faults.checkRead(getPath(file));
    return getBytes(file);
  }

  function openHandle(file: FileLocation): { assertOpen: () => void; close: () => void } {
    const handle = {
      assertOpen: () => {
        if (!openHandles.has(handle)) throw new Error(`The handle of ${getPath(file)} is closed`);
      },
      close: () => void openHandles.delete(handle),
    };
    openHandles.add(handle);
    return handle;
  }

  const service: Files = {
    getUri,
    hasFile: async (file) => {
      await faults.checkRead(getPath(file));
      return entries.has(getPath(file));
    },
    listFileNames: async (directory) => {
      await faults.checkRead(`${directory}/`);
      return getFileNames(directory);
    },
    readBytes: async (file) => (await readBytes(file)).slice(),
    readText: async (file) => decodeText(await readBytes(file)),
    readBase64: async (file) => encodeBase64(await readBytes(file)),
    readAssetBase64: async () => btoa('bundled asset'),
    writeFile: async (file, content) => {
      const bytes = toBytes(content);
      try {
        await faults.checkWrite(`write ${getPath(file)}`, FILE_SYSTEM_FULL_MESSAGE);
      } catch (error) {
        // A write on the phone is not atomic.
        putFile(file, bytes.subarray(0, Math.floor(bytes.length / 2)));
        throw error;
      }
      putFile(file, bytes);
    },
    moveFile: async (source, target) => {
      await faults.checkWrite(`move ${getPath(source)} to ${getPath(target)}`, null);
      if (entries.has(getPath(target))) throw new Error(`EEXIST: ${getPath(target)} already exists`);
      putFile(target, getBytes(source));
      removeFile(source);
    },
    deleteFile: async (file) => {
      await faults.checkWrite(`delete ${getPath(file)}`, null);
      removeFile(file);
    },
    openReader: async (file) => {
      const bytes = await readBytes(file);
      const { assertOpen, close } = openHandle(file);
      return {
        byteCount: bytes.length,
        readBytes: async (offset, byteCount) => {
          await faults.checkRead(getPath(file));
          assertOpen();
          return bytes.slice(offset, offset + byteCount);
        },
        close,
      };
    },
    openWriter: async (file) => {
      await faults.checkWrite(`create ${getPath(file)}`, FILE_SYSTEM_FULL_MESSAGE);
      putFile(file, new Uint8Array());
      const { assertOpen, close } = openHandle(file);
      return {
        appendBytes: async (bytes) => {
          await faults.checkWrite(`append to ${getPath(file)}`, FILE_SYSTEM_FULL_MESSAGE);
          assertOpen();
          entries.get(getPath(file))?.chunks.push(bytes.slice());
        },
        close,
      };
    },
  };

  return {
    service,
    controls: {
      getBytes,
      putFile,
      removeFile,
      getFileNames,
      getText: (file) => decodeText(getBytes(file)),
      getFiles: () => [...entries.values()].map(({ file }) => ({ file, bytes: getBytes(file) })),
      findFileByUri: (uri) => [...entries.values()].find(({ file }) => getUri(file) === uri)?.file,
      moveDocumentRoot: () => void (containerNumber += 1),
      getOpenHandleCount: () => openHandles.size,
    },
  };
}
