import { File, Paths } from 'expo-file-system';

/** jest-expo backs expo-file-system with the in-memory file system that the package ships. */
export function resetFileSystem() {
  jest.restoreAllMocks();
  jest.clearAllMocks();
  for (const entry of [...Paths.document.list(), ...Paths.cache.list()]) entry.delete();
}

export function createFile(uri, content) {
  const file = new File(uri);
  file.create({ intermediates: true });
  file.write(content);
  return file;
}

export function createCodedError(code) {
  return Object.assign(new Error(code), { code });
}
