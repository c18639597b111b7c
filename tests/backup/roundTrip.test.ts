import fc from 'fast-check';
import { strFromU8, unzipSync } from 'fflate';

import { addExercise, editExercise, setExerciseHidden } from '@/store/exercises';
import { saveFitTest } from '@/store/fitTests';
import { archiveProgram } from '@/store/programs';
import { importWeights } from '@/store/weightImport';

import { addDay } from '../support/measurementDays';
import { logNextWorkout, startTestProgram } from '../support/programs';
import { dumpStorage } from '../support/storageDump';
import { createTestStores } from '../support/testStores';
import { NO_ANSWERS, parseCsv } from '../support/weightCsv';
import { PRESS_ID, storeResults } from '../support/worksheets';
import { VERSION_1_BACKUP } from './archives';
import { notebookArbitrary } from './notebookArbitrary';
import { dumpTables, readPhotos, restoreBackupBytes, saveBackupBytes, seedNotebook } from './notebooks';
import { createSampleNotebook, FRONT_PHOTO, SIDE_PHOTO } from './sampleNotebook';

/** The tables that a backup leaves out on purpose. The agreement is outside the database and stays out too. */
const EXCLUDED_TABLES = {
  export_records: 'They name files that stay on the phone.',
  measurement_drafts: 'A draft is an open form, not a record.',
  schedule_days: 'The app bundles them.',
};

function toSnakeCase(name) {
  return name.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);
}

test('backing up, wiping and restoring any notebook gives equal records and identical photos', async () => {
  await fc.assert(
    fc.asyncProperty(notebookArbitrary, async ({ notebook, photos }) => {
      const original = await createTestStores({ scenario: 'no-program' });
      await seedNotebook(original, notebook, photos);
      const bytes = await saveBackupBytes(original);
      const wiped = await createTestStores({ scenario: 'no-program' });

      await restoreBackupBytes(wiped, bytes);

      expect(dumpTables(wiped.fakes)).toEqual(dumpTables(original.fakes));
      expect(readPhotos(wiped.fakes)).toEqual([...photos.values()]);
      expect(wiped.stores.environment.getState().languageSetting).toBe(notebook.language);
    }),
    { seed: 6, numRuns: 25 },
  );
});

test.each(['two-workouts', 'completed'] as const)(
  'the %s scenario survives a backup and a restore',
  async (scenario) => {
    const original = await createTestStores({ scenario });
    const bytes = await saveBackupBytes(original);
    const wiped = await createTestStores({ scenario: 'no-program' });

    await restoreBackupBytes(wiped, bytes);

    expect(dumpTables(wiped.fakes)).toEqual(dumpTables(original.fakes));
  },
);

test('records saved at the limits of the forms and the import survive a backup and a restore', async () => {
  const original = await createTestStores({ scenario: 'no-program' });
  const { stores } = original;
  const name = '💪'.repeat(30);
  const note = '💪'.repeat(500);
  await startTestProgram(stores, { scheduleId: 'doubles', firstDayIndex: 89 });
  await logNextWorkout(stores, { workoutName: name, note, difficulty: 5 });
  await addExercise(stores, name, { name, isWeighted: true, setCount: 10 });
  await storeResults(stores, [
    { reps: 1000, weight: 1000 },
    { setIndex: 9, reps: 0, weight: 0.01 },
  ]);
  await editExercise(stores, PRESS_ID, { name, isWeighted: false, setCount: 1 });
  await setExerciseHidden(stores, PRESS_ID, true);
  await addDay(stores, '0001-01-01', { weight: 1000, waist: 0.01, note, photoFileNames: ['a.jpg'] });
  const results = [{ definition: { id: 'custom', name, unit: 'length' } as const, value: -1000 }];
  await saveFitTest(stores, null, { date: '2027-01-10', units: 'metric', results });
  await archiveProgram(stores);
  const csv = `Date,kg,Note\n1900-01-01T00:00+14:00,1000,${note}\n9999-12-31T23:59-14:00,0.01,`;
  await importWeights(stores, await parseCsv(csv), NO_ANSWERS);
  const wiped = await createTestStores({ scenario: 'no-program' });

  await restoreBackupBytes(wiped, await saveBackupBytes(original));

  expect(dumpTables(wiped.fakes)).toEqual(dumpTables(original.fakes));
});

test('a table that spans several pages is restored whole', async () => {
  const notebook = createSampleNotebook();
  const [entry] = notebook.records.weightEntries;
  notebook.records.weightEntries = Array.from({ length: 2001 }, (_, index) => ({
    ...entry,
    id: `w${index}`,
  }));
  const original = await createTestStores();
  await seedNotebook(original, notebook);
  const wiped = await createTestStores({ scenario: 'no-program' });

  await restoreBackupBytes(wiped, await saveBackupBytes(original));

  expect(wiped.fakes.sql.selectRows('select count(*) as n from weight_entries')).toEqual([{ n: 2001 }]);
});

test('the version 1 backup restores to the notebook that it was made from', async () => {
  const expected = await createTestStores();
  await seedNotebook(expected);
  const restored = await createTestStores();

  await restoreBackupBytes(restored, VERSION_1_BACKUP);

  expect(dumpTables(restored.fakes)).toEqual(dumpTables(expected.fakes));
  expect(readPhotos(restored.fakes)).toEqual([FRONT_PHOTO, SIDE_PHOTO]);
});

test('a backup holds every column of every table, apart from the named exclusions', async () => {
  const context = await createTestStores();
  await seedNotebook(context);
  const entries = unzipSync(await saveBackupBytes(context));
  const { settings, pageCounts } = JSON.parse(strFromU8(entries['roundbook.json']));
  const archivedRows = [
    // The settings table has one row, whose ID is constant.
    ['settings', { id: 1, ...settings }],
    ...Object.keys(pageCounts).map((table) => [
      table,
      JSON.parse(strFromU8(entries[`records/${table}-1.json`]))[0],
    ]),
  ];

  const archivedColumns = archivedRows.flatMap(([table, row]) =>
    Object.keys(row).map((field) => toSnakeCase(`${table}.${field}`)),
  );

  const schemaColumns = Object.keys(dumpStorage(context.fakes).tables)
    .filter((table) => !(table in EXCLUDED_TABLES))
    .flatMap((table) =>
      context.fakes.sql.selectRows(`pragma table_info(${table})`).map(({ name }) => `${table}.${name}`),
    );
  expect(archivedColumns.sort()).toEqual(schemaColumns.sort());
});
