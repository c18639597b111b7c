import { Asset } from 'expo-asset';
import { File, FileMode } from 'expo-file-system';

import type { DirectoryName, FileLocation, FileReader, Files, FileWriter } from '../files';
import { deleteIfPresent, prepareTarget, resolveDirectory, resolveFile } from './filePaths';

async function listFileNames(directoryName: DirectoryName): Promise<string[]> {
  const directory = resolveDirectory(directoryName);
  return directory.exists ? directory.list().map(({ name }) => name) : [];
}

async function readAssetBase64(assetModule: number): Promise<string> {
  // In a release build this copies the asset out of the app package and makes no request.
  const { localUri, name } = await Asset.fromModule(assetModule).downloadAsync();
  if (localUri === null) throw new Error(`Asset ${name} has no localUri`);
  return new File(localUri).base64();
}

async function openReader(location: FileLocation): Promise<FileReader> {
  const file = resolveFile(location);
  const handle = file.open(FileMode.ReadOnly);
  return {
    byteCount: file.size,
    readBytes: async (offset, byteCount) => {
      handle.offset = offset;
      return handle.readBytes(byteCount);
    },
    close: () => handle.close(),
  };
}

/** Writes through a handle, because `write` with `append` does not report a full disk on iOS. */
async function openWriter(location: FileLocation): Promise<FileWriter> {
  const file = prepareTarget(location);
  // iOS opens only an existing file.
  file.create({ overwrite: true });
  const handle = file.open(FileMode.WriteOnly);
  return {
    appendBytes: async (bytes) => handle.writeBytes(bytes),
    close: () => handle.close(),
  };
}

export const files: Files = {
  getUri: (file) => resolveFile(file).uri,
  hasFile: async (file) => resolveFile(file).exists,
  listFileNames,
  readBytes: async (file) => resolveFile(file).bytes(),
  readText: async (file) => resolveFile(file).text(),
  readBase64: async (file) => resolveFile(file).base64(),
  readAssetBase64,
  writeFile: async (file, content) => prepareTarget(file).write(content),
  moveFile: async (source, target) => resolveFile(source).move(prepareTarget(target)),
  deleteFile: async (file) => deleteIfPresent(resolveFile(file)),
  openReader,
  openWriter,
};
