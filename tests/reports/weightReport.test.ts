import { addDays } from '@/lib/dates/localDates';

import {
  addProgram,
  addWeighIn,
  addWorkout,
  createProgramStores,
  findReport,
  getCells,
  getReport,
  getSection,
  getStatistics,
} from '../support/reports';

it('is empty without weigh-ins', async () => {
  const { stores } = await createProgramStores();
  expect(await findReport(stores, 'weight')).toBeNull();
});

it('shows the start, latest, lowest and highest weight and the change', async () => {
  const { stores } = await createProgramStores();
  for (const [index, weight] of [180, 182.5, 176, 177].entries()) {
    await addWeighIn(stores, addDays('2026-12-05', index), weight);
  }
  expect(getStatistics(await getReport(stores, 'weight'))).toEqual({
    Start: '180.0 lb',
    Latest: '177.0 lb',
    Lowest: '176.0 lb',
    Highest: '182.5 lb',
    Change: '−3.0 lb',
  });
});

it('shows a weekly rate of −1.4 for a loss of 0.2 a day', async () => {
  const { stores } = await createProgramStores();
  for (const [index, weight] of [180, 179.4, 178.8, 178.2].entries()) {
    await addWeighIn(stores, addDays('2027-01-01', 3 * index), weight);
  }
  expect(getStatistics(await getReport(stores, 'weight'))['Weekly rate']).toBe('−1.4 lb');
});

describe('the weekly rate', () => {
  /** A fall of 10 lb in December, then no change until the last weigh-in on January 1. */
  async function createPlateauStores() {
    const context = await createProgramStores();
    await addWeighIn(context.stores, '2026-12-15', 190);
    for (const date of ['2026-12-22', '2026-12-25', '2026-12-28', '2027-01-01']) {
      await addWeighIn(context.stores, date, 180);
    }
    return context;
  }

  it('ends today, as the diary’s does', async () => {
    const { stores } = await createPlateauStores();
    expect(getStatistics(await getReport(stores, 'weight'))['Weekly rate']).toBe('0.0 lb');
  });

  it('ends on the last date of a past range', async () => {
    const { stores } = await createPlateauStores();
    const report = await getReport(stores, 'weight', { range: { from: '2026-12-01', to: '2027-01-03' } });
    expect(getSection(report, 'statistics').caption).toBe(
      'The weekly rate covers the three weeks up to Jan 3.',
    );
  });

  it('ends on the last workout of an archived program', async () => {
    const context = await createPlateauStores();
    await addWorkout(context.stores, 1, '2027-01-02');
    await addProgram(context, '2027-01-05');
    const report = await getReport(context.stores, 'weight', { programId: context.programId });
    expect(getSection(report, 'statistics').caption).toBe(
      'The weekly rate covers the three weeks up to Jan 2.',
    );
  });
});

it('lists every entry with its whole note, converted to the current units', async () => {
  const { stores } = await createProgramStores();
  await addWeighIn(stores, '2027-01-08', 180, { note: 'First line\nSecond line' });
  await addWeighIn(stores, '2027-01-09', 80, { units: 'metric' });
  expect(getCells(await getReport(stores, 'weight'), 'Entries')).toEqual([
    ['Date', 'Time', 'Weight (lb)', 'Note'],
    ['Jan 9, 2027', '7:05 AM', '176.4', ''],
    ['Jan 8, 2027', '7:05 AM', '180.0', 'First line\nSecond line'],
  ]);
});

it('summarizes a single weigh-in without a change', async () => {
  const { stores } = await createProgramStores();
  await addWeighIn(stores, '2027-01-10', 180.4);
  expect((await getReport(stores, 'weight')).summary).toBe('Weight 180.4 lb on Jan 10, 2027');
});

it('starts the trend of a range from the weigh-ins before it', async () => {
  const { stores } = await createProgramStores();
  await addWeighIn(stores, '2027-01-08', 180);
  await addWeighIn(stores, '2027-01-09', 181);
  const report = await getReport(stores, 'weight', { range: { from: '2027-01-09', to: '2027-01-10' } });
  expect(getSection(report, 'chart').series).toMatchObject({
    points: [{ value: 181 }],
    trend: [{ value: expect.closeTo(180.133, 3) }],
  });
});

it('ends an archived program at its last workout', async () => {
  const context = await createProgramStores();
  const { stores, programId } = context;
  await addWorkout(stores, 1, '2026-12-20');
  await addProgram(context, '2027-01-01');
  await addWeighIn(stores, '2026-12-05', 186);
  await addWeighIn(stores, '2026-12-20', 184);
  await addWeighIn(stores, '2026-12-21', 170);
  expect((await getReport(stores, 'weight', { programId })).summary).toBe('Weight −2.0 lb since day 1');
});

it.each([
  ['en', ['Date', 'Time', 'Weight', 'Unit', 'Note']],
  ['es', ['Fecha', 'Hora', 'Peso', 'Unidad', 'Nota']],
] as const)('writes ISO dates and an explicit unit in the %s CSV', async (language, expectedHeader) => {
  const { stores } = await createProgramStores({ language });
  await addWeighIn(stores, '2027-01-10', 180.4, { note: 'text' });
  expect((await getReport(stores, 'weight')).getCsvRows()).toEqual([
    expectedHeader,
    ['2027-01-10', '07:05', 180.4, 'lb', 'text'],
  ]);
});
