import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';

import { createCodedError, createFile, resetFileSystem } from '../../../tests/device/expoFileSystem';
import { describePlatform } from '../../../tests/device/platforms';
import { documentPicker } from './documentPicker';
import { files } from './files';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

const report = { directory: 'exports', fileName: 'report.csv' };

beforeEach(resetFileSystem);

describe('pickDocument', () => {
  it('returns cancelled when the user closes the picker', async () => {
    getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
    expect(await documentPicker.pickDocument('zip')).toEqual({ status: 'cancelled' });
  });

  it('reports the size without copying the document', async () => {
    getDocumentAsync.mockResolvedValue({
      assets: [{ uri: 'file:///mock/document/Picked/a.zip', name: 'a.zip', size: 9 }],
    });
    const { document } = await documentPicker.pickDocument('zip');
    expect(document).toMatchObject({ name: 'a.zip', byteCount: 9 });
    expect(getDocumentAsync).toHaveBeenCalledWith(expect.objectContaining({ copyToCacheDirectory: false }));
  });

  it('replaces the target when the document is copied in', async () => {
    const { uri } = createFile('file:///mock/document/Picked/a.csv', 'picked');
    getDocumentAsync.mockResolvedValue({ assets: [{ uri, name: 'a.csv' }] });
    await files.writeFile(report, 'earlier');
    const { document } = await documentPicker.pickDocument('csv');
    await document.copyTo(report);
    expect(await files.readText(report)).toBe('picked');
  });
});

describe('pickDirectory', () => {
  async function pickDirectoryWithReport() {
    createFile('file:///mock/document/Picked/report.csv', 'earlier');
    await files.writeFile(report, 'new');
    jest
      .spyOn(Directory, 'pickDirectoryAsync')
      .mockResolvedValue(new Directory('file:///mock/document/Picked'));
    return (await documentPicker.pickDirectory()).directory;
  }

  it.each(['ERR_PICKER_CANCELLED', 'ERR_FILE_PICKING_CANCELLED'])(
    'returns cancelled for %s',
    async (code) => {
      jest.spyOn(Directory, 'pickDirectoryAsync').mockRejectedValue(createCodedError(code));
      expect(await documentPicker.pickDirectory()).toEqual({ status: 'cancelled' });
    },
  );

  it('rejects for any other error', async () => {
    jest.spyOn(Directory, 'pickDirectoryAsync').mockRejectedValue(createCodedError('ERR_UNEXPECTED'));
    await expect(documentPicker.pickDirectory()).rejects.toThrow('ERR_UNEXPECTED');
  });

  it('lists the names in the directory', async () => {
    const directory = await pickDirectoryWithReport();
    expect(await directory.listFileNames()).toEqual(['report.csv']);
  });

  it('copies under another name when one is given', async () => {
    const directory = await pickDirectoryWithReport();
    await directory.copyFile(report, 'report-2.csv');
    expect(new File('file:///mock/document/Picked/report-2.csv').textSync()).toBe('new');
  });

  it('rejects and keeps the earlier file when the name is in use', async () => {
    const directory = await pickDirectoryWithReport();
    await expect(directory.copyFile(report, 'report.csv')).rejects.toThrow('already exists');
    expect(new File('file:///mock/document/Picked/report.csv').textSync()).toBe('earlier');
  });

  it('rejects and leaves no staged copy when the directory is no longer accessible', async () => {
    const directory = await pickDirectoryWithReport();
    new Directory('file:///mock/document/Picked').delete();
    await expect(directory.copyFile(report, 'report-2.csv')).rejects.toThrow('does not exist');
    expect(Paths.cache.list()).toEqual([]);
  });

  it('deletes the partial file, and no other, when the copy fails partway', async () => {
    const directory = await pickDirectoryWithReport();
    const backup = { directory: 'temporary', fileName: 'backup.zip' };
    await files.writeFile(backup, 'complete');
    jest.spyOn(File.prototype, 'copy').mockImplementation(async () => {
      createFile('file:///mock/document/Picked/backup.zip', 'comp');
      throw new Error('No space left on device');
    });
    await expect(directory.copyFile(backup, 'backup.zip')).rejects.toThrow('No space left');
    expect(await directory.listFileNames()).toEqual(['report.csv']);
  });

  it('keeps a file that another app added while the copy failed', async () => {
    const directory = await pickDirectoryWithReport();
    jest.spyOn(File.prototype, 'copy').mockImplementation(async () => {
      createFile('file:///mock/document/Picked/letter.txt', 'other');
      throw new Error('No space left on device');
    });
    await expect(directory.copyFile(report, 'report-2.csv')).rejects.toThrow('No space left');
    expect(await directory.listFileNames()).toEqual(['report.csv', 'letter.txt']);
  });

  describePlatform('android', () => {
    it('lists display names when the URIs end in document IDs', async () => {
      const directory = await pickDirectoryWithReport();
      jest.spyOn(Directory.prototype, 'list').mockReturnValue([{ name: 'msf:41' }]);
      expect(await directory.listFileNames()).toEqual(['report.csv']);
    });
  });
});
