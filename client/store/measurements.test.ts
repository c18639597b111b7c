import fc from 'fast-check';

import { insertRows } from '@/database/insertRows';
import { measurementDays } from '@/database/schema/measurements';
import { addDays } from '@/lib/dates/localDates';
import { getFieldChange, getOverallChange } from '@/lib/measurements/changes';
import { MEASUREMENT_FIELDS, type MeasurementDay } from '@/lib/measurements/types';

import { addDay, ALL_TAPE_VALUES, buildDay } from '../../tests/support/measurementDays';
import { startTestProgram } from '../../tests/support/programs';
import { createTestStores } from '../../tests/support/testStores';
import {
  loadBoundaryDays,
  loadCurrentMeasurementDays,
  loadMeasurementDays,
  loadMeasurementPage,
} from './measurements';
import type { Stores } from './stores';

function replaceDays(stores: Stores, days: MeasurementDay[]) {
  return stores.database.write(async (runner) => {
    await runner.delete(measurementDays);
    await insertRows(runner, measurementDays, days);
  });
}

function getDates(days: MeasurementDay[]) {
  return days.map(({ date }) => date);
}

test('includes both ends of a date range', async () => {
  const { stores } = await createTestStores();
  await replaceDays(
    stores,
    ['2027-01-01', '2027-01-02', '2027-01-03', '2027-01-04'].map((date) => buildDay(date)),
  );
  const days = await loadMeasurementDays(stores, { from: '2027-01-02', to: '2027-01-03' });
  expect(getDates(days)).toEqual(['2027-01-02', '2027-01-03']);
});

describe('the current program’s days', () => {
  test('start with the latest day of the 14 before the program', async () => {
    const { stores } = await createTestStores();
    await addDay(stores, '2026-12-28', { waist: 36 });
    await addDay(stores, '2027-01-03', { waist: 35 });
    await startTestProgram(stores);
    expect(getDates(await loadCurrentMeasurementDays(stores))).toEqual(['2027-01-03']);
  });

  test('leave out a day 15 days before the program', async () => {
    const { stores } = await createTestStores();
    await addDay(stores, '2026-12-26', { waist: 36 });
    await startTestProgram(stores);
    expect(await loadCurrentMeasurementDays(stores)).toEqual([]);
  });
});

describe('a page', () => {
  async function createHistory() {
    const { stores } = await createTestStores();
    await replaceDays(stores, [
      buildDay('2027-01-01', ALL_TAPE_VALUES),
      buildDay('2027-01-02', { waist: 25 }),
      buildDay('2027-01-03', { ...ALL_TAPE_VALUES, weight: 180 }),
    ]);
    return stores;
  }

  test('finds a row’s previous day outside the page', async () => {
    expect(await loadMeasurementPage(await createHistory(), 1)).toMatchObject({
      rows: [{ day: { date: '2027-01-03' }, previousDay: { date: '2027-01-01' } }],
      hasMore: true,
    });
  });

  test('has no more rows when it holds the first day', async () => {
    expect((await loadMeasurementPage(await createHistory(), 3)).hasMore).toBe(false);
  });
});

describe('the boundary days', () => {
  test('are two of 520 days that have the same fields', async () => {
    const { stores } = await createTestStores();
    await replaceDays(
      stores,
      Array.from({ length: 520 }, (_, index) => buildDay(addDays('2025-01-01', index), ALL_TAPE_VALUES)),
    );
    expect(getDates(await loadBoundaryDays(stores))).toEqual(['2025-01-01', '2026-06-04']);
  });

  test('give the same changes as all days', async () => {
    const { stores } = await createTestStores();
    const value = fc.option(fc.integer({ min: 1, max: 99 }), { freq: 2 });
    const row = fc.record({ dayOffset: fc.nat(20), weight: value, chest: value, waist: value, thigh: value });
    function getChanges(days: MeasurementDay[]) {
      return [
        getOverallChange(days, 'metric'),
        ...MEASUREMENT_FIELDS.map((field) => getFieldChange(days, field, 'metric')),
      ];
    }

    await fc.assert(
      fc.asyncProperty(fc.array(row, { maxLength: 60, size: 'max' }), async (rows) => {
        await replaceDays(
          stores,
          rows.map(({ dayOffset, ...values }, index) =>
            buildDay(addDays('2026-01-01', dayOffset), { ...values, id: `day-${index}` }),
          ),
        );
        expect(getChanges(await loadBoundaryDays(stores))).toEqual(
          getChanges(await loadMeasurementDays(stores)),
        );
      }),
      { seed: 1, numRuns: 50 },
    );
  });
});
