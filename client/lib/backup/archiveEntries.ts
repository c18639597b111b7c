import { MANIFEST_ENTRY_NAME } from './archiveLayout';
import { ArchiveError } from './errors';
import type { ZipEntry } from './zipReader';

/** An absolute path, a drive letter or a `..` segment. */
const UNSAFE_PATH_PATTERN = /^\/|^[a-z]:|(^|\/)\.\.(\/|$)/i;

/**
 * Maps each entry's path, relative to the manifest's directory, to the entry. Zipping an extracted
 * backup again puts it in a directory, adds entries such as `__MACOSX/`, and may use backslashes.
 */
export function indexArchiveEntries(entries: readonly ZipEntry[]): Map<string, ZipEntry> {
  const entriesByPath = new Map(entries.map((entry) => [entry.name.replaceAll('\\', '/'), entry]));
  const paths = [...entriesByPath.keys()];

  const [manifestPath, ...otherPaths] = paths.filter((path) =>
    `/${path}`.endsWith(`/${MANIFEST_ENTRY_NAME}`),
  );
  if (manifestPath === undefined || otherPaths.length > 0) {
    throw new ArchiveError('foreign', `Expected exactly one ${MANIFEST_ENTRY_NAME}`);
  }
  const unsafePath = paths.find((path) => UNSAFE_PATH_PATTERN.test(path));
  if (unsafePath !== undefined) throw new ArchiveError('unsafeName', `Entry name is ${unsafePath}`);
  if (paths.length < entries.length) throw new ArchiveError('corrupted', 'Two entries have the same name');

  const rootPath = manifestPath.slice(0, -MANIFEST_ENTRY_NAME.length);
  return new Map(
    [...entriesByPath]
      .filter(([path]) => path.startsWith(rootPath))
      .map(([path, entry]) => [path.slice(rootPath.length), entry]),
  );
}
