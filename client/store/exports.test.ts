import { failEachWrite } from '../../tests/support/failEachWrite';
import { addWeighIn, getReport, RENDER_OPTIONS } from '../../tests/support/reports';
import { createTestStores } from '../../tests/support/testStores';
import { deleteUnusedReportFiles } from './exportCleanup';
import { deleteExport, exportReport, loadExports, prepareSharedFiles } from './exports';
import { recoverWithNewNotebook } from './restore';

const FILE_NAMES = ['weight-report-2027-01-10.csv', 'weight-report-2027-01-10.html'];

async function prepareReport({ stores }) {
  await addWeighIn(stores, '2027-01-10', 180.4);
  return getReport(stores, 'weight');
}

async function createExport(options = {}) {
  const context = await createTestStores(options);
  const report = await prepareReport(context);
  await exportReport(context.stores, report, RENDER_OPTIONS);
  return { ...context, report };
}

describe('exportReport', () => {
  it('writes an HTML and a CSV file, named by the local date', async () => {
    const { fakes } = await createExport({ now: '2027-01-10T23:55' });
    expect(fakes.files.getFileNames('exports')).toEqual(FILE_NAMES);
  });

  it('records the export with its summary', async () => {
    const { stores } = await createExport();
    expect(await loadExports(stores)).toMatchObject([
      { kind: 'weight', baseName: 'weight-report-2027-01-10', summary: 'Weight 180.4 lb on Jan 10, 2027' },
    ]);
  });

  it('gives a second export on the same day the suffix -2', async () => {
    const { stores, fakes, report } = await createExport();
    await exportReport(stores, report, RENDER_OPTIONS);
    expect(fakes.files.getFileNames('exports')).toEqual([
      'weight-report-2027-01-10-2.csv',
      'weight-report-2027-01-10-2.html',
      ...FILE_NAMES,
    ]);
  });

  it('does not reuse the name of a record whose files are gone', async () => {
    const { stores, fakes, report } = await createExport();
    for (const fileName of FILE_NAMES) fakes.files.removeFile({ directory: 'exports', fileName });
    expect((await exportReport(stores, report, RENDER_OPTIONS)).baseName).toBe('weight-report-2027-01-10-2');
  });

  it('leaves no record and no file, temporary ones included, when any write fails', async () => {
    const { attempts } = await failEachWrite({
      prepare: prepareReport,
      action: ({ stores }, report) => exportReport(stores, report, RENDER_OPTIONS),
    });
    for (const { isRejected, outcome, context } of attempts) {
      expect([isRejected, outcome, context.fakes.files.getFileNames('temporary')]).toEqual([
        true,
        'before',
        [],
      ]);
    }
  });

  it('is undone at the next launch when the app is killed at any write', async () => {
    const { partialWrites } = await failEachWrite({
      mode: 'persistent',
      prepare: prepareReport,
      action: ({ stores }, report) => exportReport(stores, report, RENDER_OPTIONS),
      recover: ({ stores }) => deleteUnusedReportFiles(stores),
    });
    expect(partialWrites).toEqual([]);
  });
});

describe('deleteExport', () => {
  it('removes the record and both files', async () => {
    const { stores, fakes } = await createExport();
    const [record] = await loadExports(stores);
    await deleteExport(stores, record);
    expect([await loadExports(stores), fakes.files.getFileNames('exports')]).toEqual([[], []]);
  });

  it('is wholly done or wholly undone by the next launch when any write fails', async () => {
    const { partialWrites } = await failEachWrite({
      prepare: async (context) => {
        await exportReport(context.stores, await prepareReport(context), RENDER_OPTIONS);
        return (await loadExports(context.stores))[0];
      },
      action: ({ stores }, record) => deleteExport(stores, record),
      recover: ({ stores }) => deleteUnusedReportFiles(stores),
    });
    expect(partialWrites).toEqual([]);
  });
});

it('records no export for files that are only shared', async () => {
  const context = await createTestStores();
  await prepareSharedFiles(context.stores, await prepareReport(context), RENDER_OPTIONS);
  expect([await loadExports(context.stores), context.fakes.files.getFileNames('exports')]).toEqual([[], []]);
});

it('removes shared copies at launch and keeps the exports', async () => {
  const { stores, fakes, report } = await createExport();
  await prepareSharedFiles(stores, report, RENDER_OPTIONS);
  await deleteUnusedReportFiles(stores);
  expect([fakes.files.getFileNames('temporary'), fakes.files.getFileNames('exports')]).toEqual([
    [],
    FILE_NAMES,
  ]);
});

it('keeps unrecorded export files at launch after a database recovery', async () => {
  const { stores, fakes } = await createExport();
  await recoverWithNewNotebook(stores);
  await deleteUnusedReportFiles(stores);
  expect(fakes.files.getFileNames('exports')).toEqual(FILE_NAMES);
});
