import { createStubJpeg } from '../../dev/fakes/images';
import { addDay } from '../../tests/support/measurementDays';
import { addWeighIn, getReport, RENDER_OPTIONS } from '../../tests/support/reports';
import { createTestStores } from '../../tests/support/testStores';
import { exportReport, getReportFile } from './exports';
import { printReport, saveReportCopy, shareReportFile } from './reportSharing';

async function createExport(options = {}) {
  const context = await createTestStores(options);
  await addWeighIn(context.stores, '2027-01-10', 180.4);
  const report = await getReport(context.stores, 'weight');
  return { ...context, report, files: await exportReport(context.stores, report, RENDER_OPTIONS) };
}

it.each([
  ['html', 'text/html'],
  ['csv', 'text/csv'],
  ['pdf', 'application/pdf'],
] as const)('shares the %s file as %s, with the summary', async (format, mimeType) => {
  const { stores, fakes, files } = await createExport();
  await shareReportFile(stores, files, format);
  expect(fakes.sharing.sharedFiles).toMatchObject([
    {
      file: { fileName: `weight-report-2027-01-10.${format}` },
      mimeType,
      message: 'Weight 180.4 lb on Jan 10, 2027',
    },
  ]);
});

it.each([
  ['US', 'letter'],
  ['MX', 'letter'],
  ['ES', 'a4'],
])('prints in region %s on %s paper', async (regionCode, paperSize) => {
  const { stores, fakes, report } = await createExport({ locale: { regionCode } });
  await printReport(stores, report, RENDER_OPTIONS);
  expect(fakes.printing.printedPages).toMatchObject([{ paperSize }]);
});

describe('saveReportCopy', () => {
  it('copies both files under a name that neither has in the picked directory', async () => {
    const { stores, fakes, files } = await createExport();
    const directory = new Map([['weight-report-2027-01-10.csv', Uint8Array.of(1)]]);
    fakes.documentPicker.queueDirectory(directory);
    await saveReportCopy(stores, files);
    expect([...directory.keys()]).toEqual([
      'weight-report-2027-01-10.csv',
      'weight-report-2027-01-10-2.html',
      'weight-report-2027-01-10-2.csv',
    ]);
  });

  it('rejects when the first copy fails', async () => {
    const { stores, fakes, files } = await createExport();
    fakes.documentPicker.queueDirectory(new Map());
    fakes.faults.setStorageFull(true);
    await expect(saveReportCopy(stores, files)).rejects.toThrow('ENOSPC');
  });

  it('reports a partial copy when only the CSV fails', async () => {
    const { stores, fakes, files } = await createExport();
    fakes.documentPicker.queueDirectory(new Map());
    fakes.files.removeFile(getReportFile(files, 'csv'));
    expect(await saveReportCopy(stores, files)).toEqual({ status: 'savedWithoutCsv' });
  });

  it('treats a closed picker as no error', async () => {
    const { stores, files } = await createExport();
    expect(await saveReportCopy(stores, files)).toEqual({ status: 'cancelled' });
  });
});

describe('embedded photos', () => {
  const photo = { directory: 'photos', fileName: 'a.jpg' } as const;

  async function createPhotoReport() {
    const context = await createTestStores();
    await addDay(context.stores, '2027-01-10', { photoFileNames: [photo.fileName] });
    context.fakes.files.putFile(photo, createStubJpeg({ width: 1200, height: 1600 }));
    return { ...context, report: await getReport(context.stores, 'fitness', { includesPhotos: true }) };
  }

  it('are reduced to a long edge of 720 pixels', async () => {
    const { stores, fakes, report } = await createPhotoReport();
    await printReport(stores, report, RENDER_OPTIONS);
    expect(fakes.imageResizer.writtenImages).toMatchObject([{ size: { width: 540, height: 720 } }]);
    expect(fakes.printing.printedPages[0].html).toContain('src="data:image/jpeg;base64,/9j/');
  });

  it('leave no reduced copy behind', async () => {
    const { stores, fakes, report } = await createPhotoReport();
    await printReport(stores, report, RENDER_OPTIONS);
    expect(fakes.files.getFileNames('temporary')).toEqual([]);
  });

  it('become a placeholder when the file is missing', async () => {
    const { stores, fakes, report } = await createPhotoReport();
    fakes.files.removeFile(photo);
    await printReport(stores, report, RENDER_OPTIONS);
    expect(fakes.printing.printedPages[0].html).toContain('This photo can’t be shown');
  });

  it('fail the action, rather than go missing, when storage is full', async () => {
    const { stores, fakes, report } = await createPhotoReport();
    fakes.faults.setStorageFull(true);
    await expect(printReport(stores, report, RENDER_OPTIONS)).rejects.toThrow('ENOSPC');
  });
});
