import { addDays } from '@/lib/dates/localDates';
import { saveSettings } from '@/store/settings';

import { addDay, ALL_TAPE_VALUES } from '../support/measurementDays';
import {
  addFitTest,
  addProgram,
  createProgramStores,
  findReport,
  getCells,
  getReport,
  getSection,
  getSectionTitles,
  getStatistics,
} from '../support/reports';

/** The totals are 100 and 96.5. */
async function createTwoDays(firstDate = '2026-12-05') {
  const context = await createProgramStores();
  await addDay(context.stores, firstDate, { ...ALL_TAPE_VALUES, weight: 186 });
  await addDay(context.stores, '2027-01-08', { ...ALL_TAPE_VALUES, waist: 21.5, weight: 180.4 });
  return context;
}

describe('figures', () => {
  it('shows the overall change and the weight change separately', async () => {
    const { stores } = await createTwoDays();
    expect(getStatistics(await getReport(stores, 'fitness'))).toEqual({
      'Overall change': '−3.5 in',
      'Weight change': '−5.6 lb',
    });
  });

  it('lists every measurement day with its total, newest first', async () => {
    const { stores } = await createTwoDays();
    expect(getCells(await getReport(stores, 'fitness'), 'Measurement days')).toEqual([
      ['Date', 'Weight (lb)', 'Chest', 'Arm', 'Waist', 'Hips', 'Thigh', 'Total (in)'],
      ['Jan 8, 2027', '180.4', '30.0', '10.0', '21.5', '20.0', '15.0', '96.5'],
      ['Dec 5, 2026', '186.0', '30.0', '10.0', '25.0', '20.0', '15.0', '100.0'],
    ]);
  });

  it('heads the per-field changes with their dates when all fields share them', async () => {
    const { stores } = await createTwoDays();
    const [header, , , waist] = getCells(await getReport(stores, 'fitness'), 'Measurements');
    expect(header).toEqual(['in', 'Dec 5', 'Jan 8', 'Change']);
    expect(waist).toEqual(['Waist', '25.0', '21.5', '−3.5']);
  });

  it('names no date over a column whose values have different dates', async () => {
    const { stores } = await createTwoDays();
    await addDay(stores, '2027-01-09', { waist: 21 });
    const [header] = getCells(await getReport(stores, 'fitness'), 'Measurements');
    expect(header).toEqual(['in', 'Dec 5', 'Latest', 'Change']);
  });

  it('names the fields of an overall change that has fewer than five', async () => {
    const { stores } = await createProgramStores();
    await addDay(stores, '2026-12-05', { waist: 36, hips: 40 });
    await addDay(stores, '2027-01-08', { waist: 35, hips: 39 });
    expect(getSection(await getReport(stores, 'fitness'), 'statistics').caption).toBe(
      'Overall change compares the totals of Dec 5, 2026 and Jan 8, 2027: waist, hips.',
    );
  });

  it('says what the overall change needs when there is one day', async () => {
    const { stores } = await createProgramStores();
    await addDay(stores, '2026-12-05', ALL_TAPE_VALUES);
    expect(getSection(await getReport(stores, 'fitness'), 'statistics')).toMatchObject({
      statistics: [],
      caption: 'Overall change needs two days with the same measurements filled in.',
    });
  });

  it('converts to the current units', async () => {
    const { stores } = await createTwoDays();
    await saveSettings(stores, { units: 'metric' });
    expect(getStatistics(await getReport(stores, 'fitness'))).toEqual({
      'Overall change': '−8.9 cm',
      'Weight change': '−2.5 kg',
    });
  });

  it('shows the first and latest result and the change of each fit test', async () => {
    const { stores } = await createProgramStores();
    await addFitTest(stores, '2026-12-05', { pullUps: 0, toeTouch: -3, wallSquat: 64 });
    await addFitTest(stores, '2027-01-02', { pullUps: 3, toeTouch: 1.5, wallSquat: null });
    expect(getCells(await getReport(stores, 'fitness'), 'Fit tests')).toEqual([
      ['Test', 'Dec 5', 'Jan 2', 'Change'],
      ['Pull-ups', '0', '3', '+3'],
      ['Toe touch (in)', '−3.0', '1.5', '+4.5'],
      ['Wall squat (sec)', '64', '—', '—'],
    ]);
  });
});

describe('summary', () => {
  it.each([
    ['2026-11-21', 'Waist −3.5 in since day 1'],
    ['2026-12-19', 'Waist −3.5 in since day 1'],
    ['2026-11-20', 'Waist −3.5 in since Nov 20, 2026'],
    ['2026-12-20', 'Waist −3.5 in since Dec 20, 2026'],
  ])('with a start on 2026-12-05 and a first record on %s reads "%s"', async (firstDate, expected) => {
    const { stores } = await createTwoDays(firstDate);
    expect((await getReport(stores, 'fitness')).summary).toBe(expected);
  });

  it('counts from the start of the selected program, not of the current one', async () => {
    const context = await createTwoDays();
    await addProgram(context, '2027-01-10');
    const report = await getReport(context.stores, 'fitness', { programId: context.programId });
    expect(report.summary).toBe('Waist −3.5 in since day 1');
  });

  it('counts the records when nothing has changed yet', async () => {
    const { stores } = await createProgramStores();
    await addDay(stores, '2026-12-05', ALL_TAPE_VALUES);
    await addFitTest(stores, '2026-12-05', { pullUps: 2 });
    expect((await getReport(stores, 'fitness')).summary).toBe('1 measurement day · 1 fit test');
  });
});

describe('selection', () => {
  it('includes both ends of a range', async () => {
    const { stores } = await createTwoDays();
    await addDay(stores, '2027-01-09', { waist: 21 });
    const report = await getReport(stores, 'fitness', { range: { from: '2026-12-05', to: '2027-01-08' } });
    expect(getSection(report, 'table', 'Measurement days').rowCount).toBe(2);
  });

  it('is empty for a range of a program without records', async () => {
    const { stores, programId } = await createTwoDays();
    const range = { from: '2026-12-06', to: '2027-01-07' };
    expect(await findReport(stores, 'fitness', { programId, range })).toBeNull();
  });

  it('starts a program from the last day of the one before', async () => {
    const context = await createTwoDays();
    const programId = await addProgram(context, '2027-01-09');
    await addDay(context.stores, '2027-01-10', { waist: 21 });
    const report = await getReport(context.stores, 'fitness', { programId });
    expect(report.summary).toBe('Waist −0.5 in since day 1');
  });
});

describe('photos', () => {
  it('leaves photos out until they are switched on', async () => {
    const { stores } = await createProgramStores();
    await addDay(stores, '2026-12-05', { photoFileNames: ['a.jpg'] });
    expect(getSectionTitles(await getReport(stores, 'fitness'))).toEqual(['Measurement days']);
  });

  it('includes every photo while they are few', async () => {
    const { stores } = await createProgramStores();
    await addDay(stores, '2026-12-05', { photoFileNames: ['a.jpg', 'b.jpg'] });
    const { photos, caption } = getSection(
      await getReport(stores, 'fitness', { includesPhotos: true }),
      'photos',
    );
    expect(photos.map(({ fileName }) => fileName)).toEqual(['a.jpg', 'b.jpg']);
    expect(caption).toBeUndefined();
  });

  it('keeps 24 of many photos, with the first and the latest day, and says so', async () => {
    const { stores } = await createProgramStores();
    for (let index = 0; index < 30; index += 1) {
      await addDay(stores, addDays('2026-12-05', index), {
        photoFileNames: [`${index}a.jpg`, `${index}b.jpg`],
      });
    }
    const { photos, caption } = getSection(
      await getReport(stores, 'fitness', { includesPhotos: true }),
      'photos',
    );
    expect([photos.length, photos[0].fileName, photos.at(-1).fileName]).toEqual([24, '0a.jpg', '29a.jpg']);
    expect(caption).toBe('Showing 24 of 60 photos, spread from the first day to the latest.');
  });
});

it('says that its weight change comes from measurement days', async () => {
  const { stores } = await createProgramStores();
  await addDay(stores, '2026-12-05', { weight: 186 });
  await addDay(stores, '2027-01-08', { weight: 181 });
  expect(getSection(await getReport(stores, 'fitness'), 'statistics').caption).toContain(
    'Weight comes from measurement days, not the diary.',
  );
});

it('writes one CSV table with the days, the fit tests and the changes', async () => {
  const { stores } = await createTwoDays();
  await addFitTest(stores, '2026-12-05', { toeTouch: -3 });
  const rows = (await getReport(stores, 'fitness')).getCsvRows();
  expect(rows.map((row) => row.join())).toEqual([
    'Date,Record,Weight (lb),Chest (in),Arm (in),Waist (in),Hips (in),Thigh (in),Total (in),Toe touch (in),Note',
    '2026-12-05,Measurements,186,30,10,25,20,15,100,,',
    '2027-01-08,Measurements,180.4,30,10,21.5,20,15,96.5,,',
    '2026-12-05,Fit test,,,,,,,,-3,',
    ',Change,-5.6,0,0,-3.5,0,0,-3.5,,',
  ]);
});
