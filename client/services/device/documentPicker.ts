import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import type { DocumentPicker, ExternalDirectory, FileLocation } from '../files';
import { hasErrorCode } from './errorCodes';
import { deleteIfPresent, prepareTarget, resolveFile } from './filePaths';

/** Android providers label the same file in many ways, and the picker disables every unlisted type. */
const MIME_TYPES = {
  zip: ['application/zip', 'application/x-zip-compressed', 'application/octet-stream'],
  csv: ['text/*', 'application/csv', 'application/vnd.ms-excel', 'application/octet-stream'],
};

/** The Android code, then the iOS code. */
const CANCELLATION_CODES = ['ERR_PICKER_CANCELLED', 'ERR_FILE_PICKING_CANCELLED'];

function listExternalFileNames(directory: Directory): string[] {
  // `name` is derived from the URI, which on Android may end in an opaque document ID.
  return Platform.OS === 'android'
    ? (directory.info().files ?? [])
    : directory.list().map(({ name }) => name);
}

/** Android can copy into a picked directory only under the source's name, so another name needs a staged copy. */
async function copyIntoDirectory(
  source: FileLocation,
  fileName: string,
  directory: Directory,
): Promise<void> {
  if (source.fileName === fileName) return resolveFile(source).copy(directory);

  const stagingDirectory = new Directory(Paths.cache, 'Staging');
  try {
    stagingDirectory.create({ idempotent: true });
    const stagedFile = new File(stagingDirectory, fileName);
    await resolveFile(source).copy(stagedFile, { overwrite: true });
    await stagedFile.copy(directory);
  } finally {
    deleteIfPresent(stagingDirectory);
  }
}

/** An Android URI may not contain the name, so the file is identified as the directory's only new entry. */
async function deletePartialCopy(
  fileName: string,
  directory: Directory,
  earlierUris: ReadonlySet<string>,
): Promise<void> {
  const newEntries = directory.list().filter(({ uri }) => !earlierUris.has(uri));
  if (newEntries.length === 1 && listExternalFileNames(directory).includes(fileName)) newEntries[0]?.delete();
}

/** A copy that fails partway leaves a truncated file, which the user could take for a backup. */
async function copyOrCleanUp(source: FileLocation, fileName: string, directory: Directory): Promise<void> {
  if (listExternalFileNames(directory).includes(fileName))
    throw new Error(`A file with fileName ${fileName} already exists in the picked directory`);
  const earlierUris = new Set(directory.list().map(({ uri }) => uri));
  try {
    await copyIntoDirectory(source, fileName, directory);
  } catch (error) {
    await Promise.allSettled([deletePartialCopy(fileName, directory, earlierUris)]);
    throw error;
  }
}

function createExternalDirectory(directory: Directory): ExternalDirectory {
  return {
    listFileNames: async () => listExternalFileNames(directory),
    copyFile: (source, fileName) => copyOrCleanUp(source, fileName, directory),
  };
}

export const documentPicker: DocumentPicker = {
  pickDocument: async (kind) => {
    // Without the picker's own copy, the caller can refuse a large file before it takes any space.
    const { assets } = await getDocumentAsync({ type: MIME_TYPES[kind], copyToCacheDirectory: false });
    const asset = assets?.[0];
    if (!asset) return { status: 'cancelled' };
    return {
      status: 'picked',
      document: {
        name: asset.name,
        byteCount: asset.size ?? null,
        copyTo: async (target) => new File(asset.uri).copy(prepareTarget(target), { overwrite: true }),
      },
    };
  },

  pickDirectory: async () => {
    try {
      return { status: 'picked', directory: createExternalDirectory(await Directory.pickDirectoryAsync()) };
    } catch (error) {
      if (hasErrorCode(error, CANCELLATION_CODES)) return { status: 'cancelled' };
      throw error;
    }
  },
};
