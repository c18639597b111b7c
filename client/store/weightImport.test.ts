import { selectWeightEntries } from '@/database/repositories/weightEntries';

import { failEachWrite } from '../../tests/support/failEachWrite';
import { createTestStores } from '../../tests/support/testStores';
import { NO_ANSWERS, parseCsv } from '../../tests/support/weightCsv';
import { importWeights, loadImportPreview, readWeightDocument } from './weightImport';
import { addWeight, deleteWeights } from './weights';

const CSV = 'Date,Weight (kg),Note\n2026-12-01 07:00,81.8,\n2026-12-02 07:00,81.5,Run\n2026-12-03,n/a,';
const storedValues = { recordedAt: '2026-12-01T07:00', weight: 180.4, units: 'imperial', note: '' };

function loadEntries(stores) {
  return stores.database.read(selectWeightEntries);
}

function createHourlyCsv(rowCount) {
  const lines = Array.from({ length: rowCount }, (_, index) => `${1_700_000_000 + index * 3600},80`);
  return ['Timestamp,kg', ...lines].join('\n');
}

async function readDocument({ stores, fakes }, document) {
  fakes.documentPicker.queueDocument({ name: 'weight.csv', ...document });
  const picked = await stores.services.documentPicker.pickDocument('csv');
  return readWeightDocument(stores, picked.document);
}

describe('readWeightDocument', () => {
  it('leaves no copy of the file in the app', async () => {
    const context = await createTestStores();

    await readDocument(context, { content: CSV });

    expect(await context.services.files.listFileNames('temporary')).toEqual([]);
  });

  it('refuses a file reported as over 10 MB without copying it', async () => {
    const context = await createTestStores();
    context.fakes.faults.setStorageFull(true);

    const result = await readDocument(context, { content: CSV, byteCount: 11_000_000 });

    expect(result.refusal).toEqual({ reason: 'tooLarge' });
  });

  it('refuses a file over 10 MB whose size is not reported', async () => {
    const document = { content: new Uint8Array(11_000_000), byteCount: null };

    const result = await readDocument(await createTestStores(), document);

    expect(result.refusal).toEqual({ reason: 'tooLarge' });
  });
});

describe('loadImportPreview', () => {
  it('separates new, duplicate and unreadable rows', async () => {
    const { stores } = await createTestStores();
    await addWeight(stores, storedValues);

    expect(await loadImportPreview(stores, await parseCsv(CSV), NO_ANSWERS)).toMatchObject({
      duplicateRows: [{ lineNumber: 2 }],
      newRows: [{ lineNumber: 3 }],
      skippedRows: [{ lineNumber: 4 }],
      range: { from: '2026-12-01', to: '2026-12-02' },
    });
  });

  it('gives no preview while the date order is open', async () => {
    const { stores } = await createTestStores();

    expect(await loadImportPreview(stores, await parseCsv('Date,kg\n02/04/2026,80'), NO_ANSWERS)).toBeNull();
  });
});

describe('importWeights', () => {
  it('stores the new rows in the units of the file', async () => {
    const { stores } = await createTestStores();

    await importWeights(stores, await parseCsv(CSV), NO_ANSWERS);

    expect(await loadEntries(stores)).toMatchObject([
      { recordedAt: '2026-12-01T07:00', weight: 81.8, units: 'metric', note: '' },
      { recordedAt: '2026-12-02T07:00', weight: 81.5, units: 'metric', note: 'Run' },
    ]);
  });

  it('adds nothing the second time', async () => {
    const { stores } = await createTestStores();
    const file = await parseCsv(CSV);
    await importWeights(stores, file, NO_ANSWERS);

    expect(await importWeights(stores, file, NO_ANSWERS)).toEqual([]);
  });

  it('rejects while a question is open', async () => {
    const { stores } = await createTestStores();
    const file = await parseCsv('Date,kg\n02/04/2026,80');

    await expect(importWeights(stores, file, NO_ANSWERS)).rejects.toThrow('dateOrder');
  });

  it('reports progress on a long file', async () => {
    const { stores } = await createTestStores();
    const reportProgress = jest.fn();

    await importWeights(stores, await parseCsv(createHourlyCsv(500)), NO_ANSWERS, reportProgress);

    expect(reportProgress.mock.calls).toEqual([[0.4], [0.8], [1]]);
  });

  it('stores nothing when any write fails', async () => {
    const file = await parseCsv(createHourlyCsv(450));

    const { attempts } = await failEachWrite({
      action: ({ stores }) => importWeights(stores, file, NO_ANSWERS),
    });

    expect(new Set(attempts.map(({ outcome }) => outcome))).toEqual(new Set(['before']));
  });
});

describe('undoing an import', () => {
  it('keeps the entry that a row duplicated', async () => {
    const { stores } = await createTestStores();
    await addWeight(stores, storedValues);
    const ids = await importWeights(stores, await parseCsv(CSV), NO_ANSWERS);

    await deleteWeights(stores, ids);

    expect(await loadEntries(stores)).toMatchObject([storedValues]);
  });

  it('keeps the whole import when any write fails', async () => {
    const file = await parseCsv(createHourlyCsv(1100));

    const { attempts } = await failEachWrite({
      prepare: ({ stores }) => importWeights(stores, file, NO_ANSWERS),
      action: ({ stores }, ids) => deleteWeights(stores, ids),
    });

    expect(new Set(attempts.map(({ outcome }) => outcome))).toEqual(new Set(['before']));
  });
});
