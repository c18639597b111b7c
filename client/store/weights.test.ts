import { addDays } from '@/lib/dates/localDates';
import { formatChange, formatQuantity } from '@/lib/numbers/numberFormat';

import { failEachWrite } from '../../tests/support/failEachWrite';
import { createTestStores } from '../../tests/support/testStores';
import { startProgram } from './programs';
import { loadWeightPage, loadWeightSeries, loadWeightStatus } from './weightDiary';
import {
  addWeight,
  deleteWeights,
  loadCurrentWeightEndpoints,
  loadLatestWeightEntry,
  loadWeightOnDate,
  readProgramWeightEntries,
} from './weights';

const TODAY = '2027-01-10';

async function addWeights(stores, weightsByTime, units = 'imperial') {
  for (const [recordedAt, weight] of Object.entries(weightsByTime)) {
    await addWeight(stores, { recordedAt, weight, units, note: '' });
  }
}

/** The current program starts on 2027-01-01. */
async function createDiary(weightsByTime) {
  const { stores } = await createTestStores({ now: `${TODAY}T09:00` });
  await startProgram(stores, {
    scheduleId: 'classic',
    bonus: false,
    startDate: '2027-01-01',
    firstDayIndex: 1,
  });
  await addWeights(stores, weightsByTime);
  return stores;
}

function getWeights(entries) {
  return entries.map(({ weight }) => weight);
}

describe('loadWeightPage', () => {
  it('shows 180 lb and then 80 kg as 180.0 and 176.4 with a change of −3.6', async () => {
    const stores = await createDiary({ '2027-01-08T07:00': 180 });
    await addWeights(stores, { '2027-01-09T07:00': 80 }, 'metric');
    const { rows } = await loadWeightPage(stores, 10, 'imperial');
    expect(
      rows.map(({ weight, change }) => [formatQuantity(weight), change && formatChange(change)]),
    ).toEqual([
      ['176.4', '−3.6'],
      ['180.0', null],
    ]);
  });

  it('gives the last row of a page its change from the next page', async () => {
    const stores = await createDiary({ '2027-01-08T07:00': 182, '2027-01-09T07:00': 180 });
    expect(await loadWeightPage(stores, 1, 'imperial')).toMatchObject({
      rows: [{ change: { value: -2 } }],
      hasMore: true,
    });
  });
});

describe('loadWeightOnDate', () => {
  it('returns the first weigh-in of the date', async () => {
    const stores = await createDiary({
      '2027-01-07T23:59': 184,
      '2027-01-08T21:40': 182,
      '2027-01-08T00:00': 180,
    });
    expect((await loadWeightOnDate(stores, '2027-01-08')).weight).toBe(180);
  });
});

describe('loadWeightStatus', () => {
  it('returns null for an empty diary', async () => {
    expect(await loadWeightStatus(await createDiary({}), 'imperial', TODAY)).toBeNull();
  });

  it('keeps the trend and drops the rate when the weigh-ins are months old', async () => {
    const stores = await createDiary({
      '2026-06-01T07:00': 180,
      '2026-06-02T07:00': 181,
      '2026-06-03T07:00': 179,
      '2026-06-10T07:00': 177,
    });
    const { trend, weeklyRate } = await loadWeightStatus(stores, 'imperial', TODAY);
    expect([formatQuantity(trend), weeklyRate]).toEqual(['178.1', null]);
  });
});

describe('loadWeightSeries', () => {
  const weightsByTime = {
    '2024-05-01T07:00': 200,
    '2026-05-01T07:00': 195,
    '2026-12-10T07:00': 190,
    '2026-12-11T07:00': 185,
    '2026-12-30T07:00': 182,
    '2027-01-09T07:00': 180,
  };

  it.each([
    ['month', [185, 182, 180]],
    ['quarter', [190, 185, 182, 180]],
    ['program', [182, 180]],
    ['year', [195, 190, 185, 182, 180]],
    ['all', [200, 195, 190, 185, 182, 180]],
  ])('draws the entries of the %s range', async (range, expectedValues) => {
    const { points } = await loadWeightSeries(await createDiary(weightsByTime), range, 'imperial', TODAY);
    expect(points.map(({ value }) => value)).toEqual(expectedValues);
  });

  it('carries the trend into the range from earlier weigh-ins', async () => {
    const { trend } = await loadWeightSeries(await createDiary(weightsByTime), 'month', 'imperial', TODAY);
    expect(trend[0].value).toBeCloseTo(189.33);
  });
});

describe('the weigh-ins of a program', () => {
  async function loadProgramWeights(weightsByTime) {
    const stores = await createDiary(weightsByTime);
    const { log } = stores.program.getState();
    return getWeights(await stores.database.read((runner) => readProgramWeightEntries(runner, log, TODAY)));
  }

  it('begin with the latest one in the 14 days before its start', async () => {
    expect(
      await loadProgramWeights({ '2026-12-20T07:00': 190, '2026-12-28T07:00': 186, '2027-01-05T07:00': 184 }),
    ).toEqual([186, 184]);
  });

  it('have no baseline when one is dated on its start', async () => {
    expect(await loadProgramWeights({ '2026-12-28T07:00': 186, '2027-01-01T07:00': 185 })).toEqual([185]);
  });

  it('have no baseline from 15 days before its start', async () => {
    expect(await loadProgramWeights({ '2026-12-17T07:00': 186, '2027-01-05T07:00': 184 })).toEqual([184]);
  });

  it('have the baseline and the latest as their endpoints', async () => {
    const stores = await createDiary({
      '2026-12-28T07:00': 186,
      '2027-01-05T07:00': 184,
      '2027-01-09T07:00': 183,
    });
    expect(getWeights(await loadCurrentWeightEndpoints(stores))).toEqual([186, 183]);
  });

  it('have one endpoint when there is one', async () => {
    const stores = await createDiary({ '2027-01-05T07:00': 184 });
    expect(getWeights(await loadCurrentWeightEndpoints(stores))).toEqual([184]);
  });
});

describe('deleteWeights', () => {
  it('deletes all or none of several batches of IDs when a write fails', async () => {
    const { partialWrites } = await failEachWrite({
      prepare: async ({ stores }) => {
        const ids = [];
        for (const dayOffset of [-2, -1]) {
          await addWeights(stores, { [`${addDays(TODAY, dayOffset)}T07:00`]: 180 });
          ids.push((await loadLatestWeightEntry(stores)).id);
        }
        return [ids[0], ...Array.from({ length: 1000 }, (_, index) => `absent-${index}`), ids[1]];
      },
      action: ({ stores }, ids) => deleteWeights(stores, ids),
    });
    expect(partialWrites).toEqual([]);
  });
});
