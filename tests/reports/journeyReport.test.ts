import { addDay, ALL_TAPE_VALUES } from '../support/measurementDays';
import {
  addFitTest,
  addProgram,
  addSet,
  addWeighIn,
  addWorkout,
  createProgramStores,
  getCells,
  getReport,
  getSection,
  getSectionTitles,
  getStatistics,
} from '../support/reports';

async function getBars(stores, title: string) {
  const { bars } = getSection(await getReport(stores, 'journey'), 'bars', title);
  return bars.map(({ label, text }) => [label, text]);
}

it('leaves out every section without data', async () => {
  const { stores } = await createProgramStores();
  expect(getSectionTitles(await getReport(stores, 'journey'))).toEqual(['Program days']);
});

it('leaves days spent resting out of the workout count', async () => {
  const { stores } = await createProgramStores({}, { firstDayIndex: 10 });
  expect(getStatistics(await getReport(stores, 'journey'))).toEqual({ Complete: '10%', Workouts: '8' });
});

it('covers the whole program whatever range was chosen for other reports', async () => {
  const { stores } = await createProgramStores();
  const report = await getReport(stores, 'journey', { range: { from: '2027-01-01', to: '2027-01-02' } });
  expect(report.subtitle).toBe('Classic · Dec 5, 2026 – Jan 10, 2027');
});

describe('weight change', () => {
  async function createMeasuredWeights() {
    const { stores } = await createProgramStores();
    await addDay(stores, '2026-12-05', { weight: 186 });
    await addDay(stores, '2027-01-02', { weight: 182 });
    return stores;
  }

  it('comes from the diary', async () => {
    const stores = await createMeasuredWeights();
    await addWeighIn(stores, '2026-12-05', 186);
    await addWeighIn(stores, '2027-01-10', 180.4);
    expect(getStatistics(await getReport(stores, 'journey'))['Weight change']).toBe('−5.6 lb');
  });

  it('comes from the measurement days when the diary has none', async () => {
    const stores = await createMeasuredWeights();
    expect(getStatistics(await getReport(stores, 'journey'))['Weight change']).toBe('−4.0 lb');
  });
});

describe('workouts', () => {
  async function createWorkouts() {
    const { stores } = await createProgramStores();
    await addWorkout(stores, 1, '2026-12-05', { difficulty: 5 });
    await addWorkout(stores, 2, '2026-12-06', { difficulty: 4, workoutName: 'Swimming', intensity: 'mixed' });
    await addWorkout(stores, 3, '2026-12-07', { status: 'skipped' });
    await addWorkout(stores, 7, '2026-12-11', { workoutName: 'Rest' });
    await addWorkout(stores, 8, '2026-12-12', { difficulty: 3 });
    return stores;
  }

  it('counts the done ones by category, with the user’s own as Other', async () => {
    expect(await getBars(await createWorkouts(), 'Workouts by category')).toEqual([
      ['Strength', '2'],
      ['Other', '1'],
    ]);
  });

  it('counts them by intensity', async () => {
    expect(await getBars(await createWorkouts(), 'Workouts by intensity')).toEqual([
      ['Normal', '2'],
      ['Mixed', '1'],
    ]);
  });

  it('averages their difficulty by program week', async () => {
    expect(await getBars(await createWorkouts(), 'Difficulty by week')).toEqual([
      ['Week 1', '4.5'],
      ['Week 2', '3.0'],
    ]);
  });
});

it('sets the first result of each exercise against its best', async () => {
  const { stores } = await createProgramStores();
  const exerciseId = 'Incinerator/Renegade Row';
  await addSet(stores, { exerciseId, dayIndex: 1, date: '2026-12-05', reps: 12, weight: 20 });
  await addSet(stores, { exerciseId, dayIndex: 8, date: '2026-12-12', reps: 8, weight: 25 });
  await addSet(stores, { exerciseId, dayIndex: 15, date: '2026-12-19', reps: 15, weight: 22.5 });
  expect(getCells(await getReport(stores, 'journey'), 'First and best results')).toEqual([
    ['Exercise', 'First', 'Best'],
    ['Renegade Row', '12 × 20 lb', '8 × 25 lb'],
  ]);
});

it('lists the notes of workouts, measurement days and weigh-ins by date', async () => {
  const { stores } = await createProgramStores();
  await addWorkout(stores, 1, '2026-12-07', { note: 'Sore' });
  await addDay(stores, '2026-12-06', { note: 'Before breakfast' });
  await addWeighIn(stores, '2026-12-05', 186, { note: 'Here we go' });
  expect(getCells(await getReport(stores, 'journey'), 'Notes').slice(1)).toEqual([
    ['Dec 5', 'Weight Diary', 'Here we go'],
    ['Dec 6', 'Measurements', 'Before breakfast'],
    ['Dec 7', 'Day 1 · Total Synergistics', 'Sore'],
  ]);
});

it('shows photos only when they are switched on', async () => {
  const { stores } = await createProgramStores();
  await addDay(stores, '2026-12-05', { photoFileNames: ['a.jpg'] });
  expect(getSectionTitles(await getReport(stores, 'journey'))).not.toContain('Photos');
  expect(getSectionTitles(await getReport(stores, 'journey', { includesPhotos: true }))).toContain('Photos');
});

describe('with several programs', () => {
  async function createTwoPrograms() {
    const context = await createProgramStores({}, { scheduleId: 'elite' });
    const { stores } = context;
    await addWorkout(stores, 2, '2026-12-14');
    await addWeighIn(stores, '2026-12-05', 186);
    await addWeighIn(stores, '2026-12-14', 184);
    await addDay(stores, '2026-12-05', ALL_TAPE_VALUES);
    await addDay(stores, '2026-12-14', { ...ALL_TAPE_VALUES, waist: 21.5 });
    await addFitTest(stores, '2026-12-14', { pullUps: 3 });
    await addProgram(context, '2027-01-08');
    await addFitTest(stores, '2027-01-08', { pullUps: 7 });
    return context;
  }

  it('compares days taken, percent, weight change, overall change and fit tests', async () => {
    const { stores } = await createTwoPrograms();
    expect(getCells(await getReport(stores, 'journey'), 'Programs compared')).toEqual([
      ['Program', 'Classic\nJan 8, 2027', 'Elite\nDec 5, 2026'],
      ['Days taken', '—', '10'],
      ['Complete', '0%', '4%'],
      ['Weight change (lb)', '—', '−2.0'],
      ['Overall change (in)', '—', '−3.5'],
      ['Pull-ups', '7', '3'],
    ]);
  });

  it('continues the comparison in a second table at the fourth program', async () => {
    const context = await createTwoPrograms();
    await addProgram(context, '2027-01-09');
    await addProgram(context, '2027-01-10');
    expect(getSectionTitles(await getReport(context.stores, 'journey')).slice(-2)).toEqual([
      'Programs compared (1/2)',
      'Programs compared (2/2)',
    ]);
  });

  it('writes one CSV row per figure, with numbers as numbers', async () => {
    const { stores, programId } = await createTwoPrograms();
    expect((await getReport(stores, 'journey', { programId })).getCsvRows()).toEqual(
      expect.arrayContaining([
        ['Section', 'Item', 'Figure', 'Date', 'Value', 'Unit'],
        ['Summary', 'Overall change', null, null, -3.5, 'in'],
        ['Measurements', 'Waist', 'Latest', '2026-12-14', 21.5, 'in'],
        ['Fit tests', 'Pull-ups', 'First', '2026-12-14', 3, 'reps'],
        ['Programs compared', 'Elite', 'Weight change', '2026-12-05', -2, 'lb'],
      ]),
    );
  });
});
