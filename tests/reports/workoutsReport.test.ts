import { archiveProgram } from '@/store/programs';

import {
  addSet,
  addWorkout,
  createProgramStores,
  findReport,
  getCells,
  getReport,
  getRows,
  getSection,
  getSectionTitles,
} from '../support/reports';
import { createTestStores } from '../support/testStores';

const LOG_TITLE = 'Workout log';

it('is empty without a program', async () => {
  const { stores } = await createTestStores({ scenario: 'no-program' });
  expect(await findReport(stores, 'workouts')).toBeNull();
});

it('covers the newest program when all are archived', async () => {
  const { stores } = await createProgramStores({}, { scheduleId: 'elite' });
  await archiveProgram(stores);
  expect((await getReport(stores, 'workouts')).summary).toBe('0 of 28 days done');
});

it('gives every unlogged day an empty box', async () => {
  const { stores } = await createProgramStores();
  const rows = getRows(await getReport(stores, 'workouts'), LOG_TITLE);
  expect(rows.filter(({ checkbox }) => checkbox?.state === 'pending')).toHaveLength(90);
});

it('shows the state, date, time, session, intensity, difficulty and note of a logged workout', async () => {
  const { stores } = await createProgramStores({}, { bonus: true });
  await addWorkout(stores, 3, '2026-12-08', {
    session: 'pm',
    intensity: 'mixed',
    difficulty: 4,
    note: 'Hard',
  });
  expect(getRows(await getReport(stores, 'workouts'), LOG_TITLE)[2]).toMatchObject({
    checkbox: { state: 'done' },
    cells: ['Day 3 · X3 Yoga', 'Done', 'Dec 8', '6:30 PM', 'PM', 'Mixed', '4/5', 'Hard'],
  });
});

it('starts a group at each week', async () => {
  const { stores } = await createProgramStores({}, { scheduleId: 'elite' });
  const titles = getRows(await getReport(stores, 'workouts'), LOG_TITLE).flatMap(
    (row) => row.groupTitle ?? [],
  );
  expect(titles).toEqual(['Week 1', 'Week 2', 'Week 3', 'Week 4']);
});

it('marks a calendar day with one of two workouts logged as partial', async () => {
  const { stores } = await createProgramStores({}, { bonus: true });
  await addWorkout(stores, 3, '2026-12-08');
  expect(getSection(await getReport(stores, 'workouts'), 'calendar').days[2]).toEqual({
    dayIndex: 3,
    workoutNames: ['X3 Yoga', 'X3 Ab Ripper'],
    checkbox: { state: 'partial', label: 'Partly logged' },
  });
});

describe('with a range', () => {
  const range = { from: '2026-12-06', to: '2026-12-07' };

  it('lists only the workouts that were logged in it', async () => {
    const { stores } = await createProgramStores();
    await addWorkout(stores, 1, '2026-12-05');
    await addWorkout(stores, 2, '2026-12-07');
    const rows = getRows(await getReport(stores, 'workouts', { range }), LOG_TITLE);
    expect(rows.map(({ cells }) => cells[0])).toEqual(['Day 2 · Agility X']);
  });

  it('is empty when nothing was logged in it', async () => {
    const { stores } = await createProgramStores();
    await addWorkout(stores, 1, '2026-12-05');
    expect(await findReport(stores, 'workouts', { range })).toBeNull();
  });
});

describe('worksheet results', () => {
  const pullUps = { dayIndex: 4, date: '2026-12-08', exerciseId: 'The Challenge/Wide Pull-Up' };

  it('has no section without results', async () => {
    const { stores } = await createProgramStores();
    expect(getSectionTitles(await getReport(stores, 'workouts'))).toEqual(['Program days', LOG_TITLE]);
  });

  it('has one column per session, whether or not the workout has an entry', async () => {
    const { stores } = await createProgramStores();
    await addWorkout(stores, 4, '2026-12-08');
    await addSet(stores, { ...pullUps, reps: 8 });
    await addSet(stores, { ...pullUps, setIndex: 1, reps: 6 });
    await addSet(stores, { ...pullUps, dayIndex: 11, date: '2026-12-15', reps: 9 });
    expect(getCells(await getReport(stores, 'workouts'), 'Results: The Challenge')).toEqual([
      ['Exercise', 'Dec 8', 'Dec 15'],
      ['Wide Pull-Up', '8, 6', '9'],
    ]);
  });

  it('follows a workout’s CSV row with one row per set', async () => {
    const { stores } = await createProgramStores();
    await addWorkout(stores, 1, '2026-12-05', { workoutName: 'Incinerator', difficulty: 3, note: 'Swapped' });
    await addSet(stores, {
      dayIndex: 1,
      date: '2026-12-05',
      exerciseId: 'Incinerator/Renegade Row',
      reps: 10,
      weight: 22.5,
    });
    const rows = (await getReport(stores, 'workouts')).getCsvRows();
    expect(rows.slice(0, 4).map((row) => row.join())).toEqual([
      'Day,Workout,Status,Date,Time,Session,Intensity,Difficulty,Note,Exercise,Set,Reps,Weight,Unit',
      '1,Incinerator,Done,2026-12-05,18:30,,Normal,3,Swapped,,,,,',
      '1,Incinerator,,2026-12-05,,,,,,Renegade Row,1,10,22.5,lb',
      '2,Agility X,Pending,,,,,,,,,,,',
    ]);
  });
});
