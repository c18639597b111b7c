import { failEachWrite } from '../../tests/support/failEachWrite';
import {
  getCurrentLog,
  getCurrentProgress,
  getWorkoutKey,
  logNextWorkout,
  logWorkouts,
  startTestProgram,
} from '../../tests/support/programs';
import { createTestStores } from '../../tests/support/testStores';
import { deleteWorkout, loadPreviousEntry, undoWorkout } from './workoutEntries';

const DAY_29_SETS_QUERY = "select * from set_results where program_id = 'current-program' and day_index = 29";

it('returns to day 2 at 2% when days 1–3 are done and day 2 is deleted', async () => {
  const { stores } = await createTestStores();
  await logWorkouts(stores, 3);
  await deleteWorkout(stores, getWorkoutKey(stores, 2));
  expect(getCurrentProgress(stores)).toMatchObject({ nextDay: { dayIndex: 2 }, percent: 2 });
});

it('stays on a two-workout day until both workouts are logged', async () => {
  const { stores } = await createTestStores();
  await startTestProgram(stores, { scheduleId: 'doubles' });
  await logNextWorkout(stores);
  expect(getCurrentProgress(stores)).toMatchObject({
    nextDay: { dayIndex: 1, state: 'partial' },
    nextWorkout: { scheduledName: 'Cold Start' },
  });
});

it('moves the next day but not the percent when one workout is done and the other skipped', async () => {
  const { stores } = await createTestStores();
  await startTestProgram(stores, { scheduleId: 'doubles' });
  await logNextWorkout(stores);
  await logNextWorkout(stores, { status: 'skipped' });
  expect(getCurrentProgress(stores)).toMatchObject({ nextDay: { dayIndex: 2 }, percent: 0 });
});

it('stores no intensity or difficulty for a skipped workout', async () => {
  const { stores } = await createTestStores();
  await logNextWorkout(stores, { status: 'skipped', difficulty: 4, note: 'Sick' });
  expect(getCurrentLog(stores).entries).toMatchObject([{ intensity: null, difficulty: null, note: 'Sick' }]);
});

it('completes the program when its last open workout is skipped', async () => {
  const { stores } = await createTestStores();
  await startTestProgram(stores, { firstDayIndex: 90 });
  await logNextWorkout(stores, { status: 'skipped' });
  expect(getCurrentLog(stores).program.status).toBe('completed');
});

it('makes a completed program active when an entry is deleted', async () => {
  const { stores } = await createTestStores({ scenario: 'completed' });
  await deleteWorkout(stores, getWorkoutKey(stores, 40));
  expect(getCurrentLog(stores).program.status).toBe('active');
});

it('counts a day spent resting as done but not as a workout', async () => {
  const { stores } = await createTestStores();
  await logWorkouts(stores, 7);
  expect(getCurrentProgress(stores)).toMatchObject({ doneDayCount: 7, workoutCount: 6 });
});

it('finds last time in an earlier program', async () => {
  const { stores } = await createTestStores();
  await logNextWorkout(stores, { difficulty: 5 });
  await startTestProgram(stores);
  expect(
    await loadPreviousEntry(stores, getWorkoutKey(stores, 1), 'Total Synergistics', '2027-01-10'),
  ).toMatchObject({ difficulty: 5 });
});

it('does not offer an entry as its own last time', async () => {
  const { stores } = await createTestStores();
  await logNextWorkout(stores);
  expect(
    await loadPreviousEntry(stores, getWorkoutKey(stores, 1), 'Total Synergistics', '2027-01-10'),
  ).toBeNull();
});

it('keeps the worksheet results on Undo', async () => {
  const { stores, fakes } = await createTestStores({ scenario: 'mid-program' });
  await undoWorkout(stores, getWorkoutKey(stores, 29));
  expect(fakes.sql.selectRows(DAY_29_SETS_QUERY)).toHaveLength(19);
});

it('removes the worksheet results on Delete', async () => {
  const { stores, fakes } = await createTestStores({ scenario: 'mid-program' });
  await deleteWorkout(stores, getWorkoutKey(stores, 29));
  expect(fakes.sql.selectRows(DAY_29_SETS_QUERY)).toEqual([]);
});

it('leaves the store unchanged when the write fails', async () => {
  const { stores, fakes } = await createTestStores();
  fakes.faults.setStorageFull(true);
  await expect(logNextWorkout(stores)).rejects.toThrow();
  expect(getCurrentLog(stores).entries).toEqual([]);
});

it('stores the last entry and the completed status together when a write fails', async () => {
  const { partialWrites } = await failEachWrite({
    prepare: ({ stores }) => startTestProgram(stores, { firstDayIndex: 90 }),
    action: ({ stores }) => logNextWorkout(stores),
  });
  expect(partialWrites).toEqual([]);
});

it('deletes an entry, its results and the completed status together when a write fails', async () => {
  const { partialWrites } = await failEachWrite({
    scenario: 'completed',
    action: ({ stores }) => deleteWorkout(stores, getWorkoutKey(stores, 29)),
  });
  expect(partialWrites).toEqual([]);
});
