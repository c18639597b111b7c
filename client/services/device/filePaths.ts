import { Directory, File, Paths } from 'expo-file-system';

import type { DirectoryName, FileLocation } from '../files';

const DIRECTORY_PATHS: Record<DirectoryName, string> = {
  photos: 'Photos',
  exports: 'Exports',
  backups: 'Backups',
  temporary: 'Temporary',
};

/** Resolved on each call, because the iOS container path changes between installs. */
export function resolveDirectory(name: DirectoryName): Directory {
  return new Directory(name === 'temporary' ? Paths.cache : Paths.document, DIRECTORY_PATHS[name]);
}

export function resolveFile({ directory, fileName }: FileLocation): File {
  return new File(resolveDirectory(directory), fileName);
}

/** Resolves a file that is about to be written, and creates its directory if absent. */
export function prepareTarget(target: FileLocation): File {
  resolveDirectory(target.directory).create({ idempotent: true, intermediates: true });
  return resolveFile(target);
}

/** `delete` throws for a missing path. */
export function deleteIfPresent(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

/** Moves the output of another module from the cache to `target`, replacing it. */
export async function moveOutputFile(outputUri: string, target: FileLocation): Promise<void> {
  try {
    const output = new File(outputUri);
    // Android ignores a failure of its image encoder and returns an empty file.
    if (output.size === 0) throw new Error(`Output file for ${target.fileName} has 0 bytes`);
    await output.move(prepareTarget(target), { overwrite: true });
  } finally {
    // `move` changes the URI of `output`, so the original path needs an object of its own.
    deleteIfPresent(new File(outputUri));
  }
}
