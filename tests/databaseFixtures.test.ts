// Each released database version has a populated fixture, which every later release must open whole.
import { readFileSync } from 'node:fs';

import { loadMeasurementDays } from '@/store/measurements';
import { loadLatestWeightEntry } from '@/store/weights';

import { getCurrentProgress } from './support/programs';
import { dumpStorage } from './support/storageDump';
import { createTestStores } from './support/testStores';

function openFixture(version: number) {
  return createTestStores({
    scenario: 'no-program',
    beforeLaunch: ({ fakes }) =>
      fakes.sql.replaceBytes(new Uint8Array(readFileSync(`tests/fixtures/database-v${version}.sqlite`))),
  });
}

describe('a version 1 database', () => {
  it('keeps every row', async () => {
    const { tables } = dumpStorage((await openFixture(1)).fakes);
    expect(
      Object.fromEntries(Object.entries(tables).map(([name, rows]) => [name, rows.length])),
    ).toMatchObject({
      dismissed_prompts: 1,
      exercises: 74,
      export_records: 1,
      fit_test_definitions: 9,
      fit_test_results: 27,
      fit_tests: 3,
      measurement_days: 8,
      measurement_drafts: 1,
      programs: 2,
      schedule_days: 658,
      set_results: 233,
      settings: 1,
      weight_entries: 157,
      workout_entries: 129,
    });
  });

  it('opens at day 33 and 34%', async () => {
    const { stores } = await openFixture(1);
    expect(getCurrentProgress(stores)).toMatchObject({ nextDay: { dayIndex: 33 }, percent: 34 });
  });

  it('keeps the settings', async () => {
    const { stores } = await openFixture(1);
    expect(stores.settings.getState()).toMatchObject({
      units: 'imperial',
      reminderOn: true,
      reminderTime: '06:30',
      weightGoal: { weight: 172, units: 'imperial', direction: 'down' },
      lastBackup: { date: '2027-01-10', method: 'saved' },
    });
  });

  it('keeps the latest weigh-in', async () => {
    const { stores } = await openFixture(1);
    expect(await loadLatestWeightEntry(stores)).toMatchObject({
      recordedAt: '2027-01-10T06:52',
      weight: 180.4,
      note: 'Slept well, legs still sore',
    });
  });

  it('keeps the latest measurement day with its photo names', async () => {
    const { stores } = await openFixture(1);
    expect((await loadMeasurementDays(stores)).at(-1)).toMatchObject({
      date: '2027-01-08',
      waist: 35.5,
      photoFileNames: ['sample-2027-01-08-1.jpg', 'sample-2027-01-08-2.jpg', 'sample-2027-01-08-3.jpg'],
    });
  });
});
