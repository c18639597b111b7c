import type { DirectoryName } from '@/services/files';

import type { Stores } from './stores';

/** Deletes files that nothing refers to any more. It never rejects: the next launch removes what is left. */
export async function discardFiles(
  { services }: Stores,
  directory: DirectoryName,
  fileNames: Iterable<string>,
): Promise<void> {
  await Promise.allSettled(
    [...fileNames].map((fileName) => services.files.deleteFile({ directory, fileName })),
  );
}
