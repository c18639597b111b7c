import fc from 'fast-check';

import { selectWeightEntries } from '@/database/repositories/weightEntries';
import { renderCsv } from '@/lib/reports/csv';
import { loadReport } from '@/store/reports';
import { saveSettings } from '@/store/settings';
import { importWeights } from '@/store/weightImport';
import { addWeight } from '@/store/weights';

import { createTestStores } from './support/testStores';
import { NO_ANSWERS, parseCsv } from './support/weightCsv';

const LANGUAGES_AND_UNITS = [
  ['en', 'imperial'],
  ['en', 'metric'],
  ['es', 'imperial'],
  ['es', 'metric'],
];

async function createNotebook(entries, language = 'en') {
  const { stores } = await createTestStores({ language });
  for (const entry of entries) await addWeight(stores, entry);
  return stores;
}

async function exportWeightFile(stores, units) {
  await saveSettings(stores, { units });
  const { report } = await loadReport(stores, {
    kind: 'weight',
    programId: null,
    range: null,
    includesPhotos: false,
  });
  return parseCsv(renderCsv(report.getCsvRows()));
}

async function importIntoEmptyNotebook(file) {
  const stores = await createNotebook([]);
  await importWeights(stores, file, NO_ANSWERS);
  return stores.database.read(selectWeightEntries);
}

describe('importing the Weight Report CSV', () => {
  it.each(LANGUAGES_AND_UNITS)(
    'gives an empty notebook the same entries (%s, %s)',
    async (language, units) => {
      const entries = [
        { recordedAt: '2027-01-08T07:05', weight: 180.4, units, note: '=a, "b"\nñ' },
        { recordedAt: '2027-01-08T21:40', weight: 181.25, units, note: '' },
      ];
      const file = await exportWeightFile(await createNotebook(entries, language), units);

      expect(await importIntoEmptyNotebook(file)).toMatchObject(entries);
    },
  );

  it.each(LANGUAGES_AND_UNITS)(
    'adds nothing to the notebook that exported it (%s, %s)',
    async (language, units) => {
      const weights = fc.sample(fc.integer({ min: 3000, max: 40_000 }), { seed: 6, numRuns: 120 });
      const entries = weights.map((hundredths, index) => ({
        recordedAt: `2027-01-0${1 + (index % 9)}T07:${10 + (index % 50)}`,
        weight: hundredths / 100,
        units: index % 2 === 0 ? 'imperial' : 'metric',
        note: '',
      }));
      const stores = await createNotebook(entries, language);
      const file = await exportWeightFile(stores, units);

      expect(file.rows).toHaveLength(120);
      expect(await importWeights(stores, file, NO_ANSWERS)).toEqual([]);
    },
  );

  it('keeps any note', async () => {
    const character = fc.constantFrom(...'a ñ,;"\'=+-@\n\t#💪');
    const notes = fc.sample(fc.string({ unit: character }), { seed: 6, numRuns: 300 });
    const entries = notes.map((note, index) => ({
      recordedAt: `2027-01-08T${10 + Math.floor(index / 50)}:${10 + (index % 50)}`,
      weight: 80,
      units: 'metric',
      note: note.trim(),
    }));
    const file = await exportWeightFile(await createNotebook(entries), 'metric');

    expect(await importIntoEmptyNotebook(file)).toMatchObject(entries);
  });
});
