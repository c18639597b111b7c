import { printAsync, printToFileAsync } from 'expo-print';

import { createCodedError, createFile, resetFileSystem } from '../../../tests/device/expoFileSystem';
import { describePlatform } from '../../../tests/device/platforms';
import { files } from './files';
import { printing } from './printing';

jest.mock('expo-print', () => ({ printAsync: jest.fn(), printToFileAsync: jest.fn() }));

const pdf = { directory: 'temporary', fileName: 'report.pdf' };

beforeEach(resetFileSystem);

it.each([
  ['letter', { width: 612, height: 792 }],
  ['a4', { width: 595, height: 842 }],
])('prints on %s paper', async (paperSize, expectedSize) => {
  await printing.printHtml('<p>', paperSize);
  expect(printAsync).toHaveBeenCalledWith(expect.objectContaining({ html: '<p>', ...expectedSize }));
});

it('resolves when the user cancels the dialog', async () => {
  printAsync.mockRejectedValueOnce(createCodedError('ERR_PRINT_INCOMPLETE'));
  await expect(printing.printHtml('<p>', 'a4')).resolves.toBeUndefined();
});

it('rejects when the job fails', async () => {
  printAsync.mockRejectedValueOnce(createCodedError('ERR_PRINTING_JOB_FAILED'));
  await expect(printing.printHtml('<p>', 'a4')).rejects.toThrow('ERR_PRINTING_JOB_FAILED');
});

it('renames the PDF to the target, replacing an earlier one', async () => {
  await files.writeFile(pdf, 'earlier');
  printToFileAsync.mockResolvedValue(createFile('file:///mock/cache/Print/3f2a.pdf', '%PDF'));
  await printing.writePdf('<p>', 'a4', pdf);
  expect(await files.readText(pdf)).toBe('%PDF');
});

describePlatform('ios', () => {
  it('passes page margins', async () => {
    await printing.printHtml('<p>', 'a4');
    expect(printAsync.mock.calls[0][0].margins).toEqual({ top: 36, right: 36, bottom: 36, left: 36 });
  });
});

describePlatform('android', () => {
  it('leaves the margins to the document', async () => {
    await printing.printHtml('<p>', 'a4');
    expect(printAsync.mock.calls[0][0]).not.toHaveProperty('margins');
  });
});
