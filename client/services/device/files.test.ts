import { Asset } from 'expo-asset';
import { Directory, File, Paths } from 'expo-file-system';

import { createFile, resetFileSystem } from '../../../tests/device/expoFileSystem';
import { files } from './files';

jest.mock('expo-asset', () => ({ Asset: { fromModule: jest.fn() } }));

const report = { directory: 'exports', fileName: 'report.csv' };
const draft = { directory: 'temporary', fileName: 'draft.csv' };

beforeEach(resetFileSystem);

it('writes an export to Exports in the document directory, creating it', async () => {
  await files.writeFile(report, 'año');
  expect(new File('file:///mock/document/Exports/report.csv').textSync()).toBe('año');
});

it('writes a temporary file to the cache', () => {
  expect(files.getUri(draft)).toBe('file:///mock/cache/Temporary/draft.csv');
});

it('replaces the content when the file exists', async () => {
  await files.writeFile(report, 'first and longer');
  await files.writeFile(report, 'second');
  expect(await files.readText(report)).toBe('second');
});

it('resolves the new path when the document directory has moved', () => {
  files.getUri(report);
  jest.spyOn(Paths, 'document', 'get').mockReturnValue(new Directory('file:///reinstalled/'));
  expect(files.getUri(report)).toBe('file:///reinstalled/Exports/report.csv');
});

it('lists no file when the directory does not exist', async () => {
  expect(await files.listFileNames('photos')).toEqual([]);
});

it('lists names without their paths', async () => {
  await files.writeFile(report, 'a');
  expect(await files.listFileNames('exports')).toEqual(['report.csv']);
});

it('resolves when the file to delete is absent', async () => {
  await expect(files.deleteFile(report)).resolves.toBeUndefined();
});

it('deletes a file that exists', async () => {
  await files.writeFile(report, 'a');
  await files.deleteFile(report);
  expect(await files.hasFile(report)).toBe(false);
});

it('moves a file into a directory that does not exist yet', async () => {
  await files.writeFile(draft, 'a');
  await files.moveFile(draft, report);
  expect([await files.hasFile(draft), await files.readText(report)]).toEqual([false, 'a']);
});

it('rejects a move and keeps the target when the target exists', async () => {
  await files.writeFile(draft, 'new');
  await files.writeFile(report, 'earlier');
  await expect(files.moveFile(draft, report)).rejects.toThrow('already exists');
  expect(await files.readText(report)).toBe('earlier');
});

it('appends chunks to a file that did not exist', async () => {
  const writer = await files.openWriter(draft);
  await writer.appendBytes(Uint8Array.of(1, 2));
  await writer.appendBytes(Uint8Array.of(3));
  writer.close();
  expect([...(await files.readBytes(draft))]).toEqual([1, 2, 3]);
});

it('truncates the file when a writer opens', async () => {
  await files.writeFile(draft, 'earlier');
  (await files.openWriter(draft)).close();
  expect(await files.readText(draft)).toBe('');
});

it('reads at an offset and stops at the end of the file', async () => {
  await files.writeFile(draft, Uint8Array.of(1, 2, 3, 4));
  const reader = await files.openReader(draft);
  expect([reader.byteCount, [...(await reader.readBytes(2, 10))]]).toEqual([4, [3, 4]]);
});

it('reads a bundled asset from its local copy', async () => {
  const { uri } = createFile('file:///mock/cache/font.ttf', 'font');
  Asset.fromModule.mockReturnValue({ downloadAsync: async () => ({ localUri: uri }) });
  expect(await files.readAssetBase64(7)).toBe('Zm9udA==');
});
