import { addDays } from '@/lib/dates/localDates';
import { DEFAULT_DEFINITIONS } from '@/lib/fitTests/definitions';
import { getDefaultValues } from '@/lib/program/entryValues';

import { addDay } from '../../tests/support/measurementDays';
import { getCurrentProgress, startTestProgram } from '../../tests/support/programs';
import { createTestStores } from '../../tests/support/testStores';
import { loadCheckIns, loadPendingCheckIn } from './checkIns';
import { saveFitTest } from './fitTests';
import type { ProgramChoice } from './programs';
import { dismissPrompt } from './prompts';
import type { Stores } from './stores';
import { saveWorkouts } from './workoutEntries';

const START_DATE = '2026-10-01';
const DAY_28_DATE = '2026-10-28';
const WAIST_AND_PHOTO = { waist: 35, photoFileNames: ['front.jpg'] };

/** Logs the open days up to `lastDayIndex`, one a day from the start date. */
function logThrough(stores: Stores, lastDayIndex: number) {
  const days = getCurrentProgress(stores).days.slice(0, lastDayIndex);
  const updates = days.flatMap((day) =>
    day.workouts
      .filter(({ entry }) => entry === null)
      .map((workout) => ({
        key: workout.key,
        values: getDefaultValues(day, workout, `${addDays(START_DATE, day.dayIndex - 1)}T07:00`),
      })),
  );
  return saveWorkouts(stores, updates);
}

async function createProgram(loggedDayCount: number, choice?: Partial<ProgramChoice>) {
  const { stores } = await createTestStores({ scenario: 'no-program' });
  await startTestProgram(stores, { startDate: START_DATE, ...choice });
  await logThrough(stores, loggedDayCount);
  return stores;
}

function addFitTest(stores: Stores, date: string) {
  return saveFitTest(stores, null, {
    date,
    units: 'imperial',
    results: [{ definition: DEFAULT_DEFINITIONS[0]!, value: 5 }],
  });
}

test.each([
  [0, 'start', 1, ['measurements', 'photos', 'fitTest']],
  [26, 'start', 1, ['measurements', 'photos', 'fitTest']],
  [27, 'midway', 28, ['measurements', 'photos']],
  [55, 'midway', 56, ['measurements', 'photos']],
  [89, 'end', 90, ['measurements', 'photos', 'fitTest']],
  [90, 'end', 90, ['measurements', 'photos', 'fitTest']],
])(
  'after %d logged days, the %s check-in of day %d asks for %j',
  async (dayCount, kind, dayIndex, missingItems) => {
    expect(await loadPendingCheckIn(await createProgram(dayCount))).toMatchObject({
      kind,
      dayIndex,
      missingItems,
    });
  },
);

test('treats day 28 as the end of the 28-day Elite schedule', async () => {
  const stores = await createProgram(27, { scheduleId: 'elite' });
  expect(await loadPendingCheckIn(stores)).toMatchObject({ kind: 'end', dayIndex: 28 });
});

test('has nothing pending once measurements and photos are recorded on day 28', async () => {
  const stores = await createProgram(28);
  await addDay(stores, DAY_28_DATE, WAIST_AND_PHOTO);
  expect(await loadPendingCheckIn(stores)).toBeNull();
});

test('asks for photos when only measurements are recorded', async () => {
  const stores = await createProgram(28);
  await addDay(stores, DAY_28_DATE, { waist: 35 });
  expect(await loadPendingCheckIn(stores)).toMatchObject({
    missingItems: ['photos'],
    measurementDate: DAY_28_DATE,
  });
});

test('counts the day-1 records toward the start only', async () => {
  const stores = await createProgram(28);
  await addDay(stores, START_DATE, WAIST_AND_PHOTO);
  await addFitTest(stores, START_DATE);
  expect((await loadCheckIns(stores)).map(({ missingItems }) => missingItems)).toEqual([
    [],
    ['measurements', 'photos'],
  ]);
});

test('counts the last records of the previous program toward the start', async () => {
  const stores = await createProgram(0);
  await addDay(stores, '2027-01-05', WAIST_AND_PHOTO);
  await addFitTest(stores, '2027-01-05');
  await startTestProgram(stores, { startDate: '2027-01-10' });
  expect(await loadPendingCheckIn(stores)).toBeNull();
});

test('raises no check-in for backfilled days', async () => {
  expect(await loadCheckIns(await createProgram(0, { firstDayIndex: 40 }))).toEqual([]);
});

test('raises the first check-in after the backfilled days', async () => {
  const stores = await createProgram(55, { firstDayIndex: 40 });
  expect(await loadCheckIns(stores)).toMatchObject([{ dayIndex: 56 }]);
});

test('raises the next check-in after one was dismissed', async () => {
  const stores = await createProgram(0);
  const { programId, id } = (await loadPendingCheckIn(stores))!;
  await dismissPrompt(stores, programId, id);
  expect(await loadPendingCheckIn(stores)).toBeNull();
  await logThrough(stores, 27);
  expect(await loadPendingCheckIn(stores)).toMatchObject({ dayIndex: 28 });
});
