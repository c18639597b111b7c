import type { Report, TableSection } from '@/lib/reports/model';

import { createTestStores } from '../../tests/support/testStores';
import { PRESS_ID, storeResults, WORKOUT_NAME } from '../../tests/support/worksheets';
import { setExerciseHidden } from './exercises';
import { loadWorksheetReport } from './worksheetReport';

const RESULTS = [
  { dayIndex: 1, date: '2026-12-13', weight: 15 },
  { dayIndex: 8, date: '2026-12-20', weight: 20 },
  { dayIndex: 15, date: '2026-12-27', weight: 22.5 },
  { dayIndex: 22, date: '2027-01-03', weight: 25 },
];

function getTable({ sections }: Report) {
  return sections[0] as TableSection;
}

async function loadReportWithResults() {
  const { stores } = await createTestStores();
  await storeResults(stores, RESULTS);
  return loadWorksheetReport(stores, WORKOUT_NAME);
}

describe('the printed worksheet', () => {
  it('shows the last three results from oldest to newest', async () => {
    const table = getTable(await loadReportWithResults());

    expect(table.getRow(2).cells).toEqual(['Military Press', '10 × 20 lb', '10 × 22.5 lb', '10 × 25 lb']);
  });

  it('heads the results with their dates and adds three blank columns', async () => {
    const { columns } = getTable(await loadReportWithResults());

    expect(columns.map(({ type, label }) => (type === 'writeIn' ? type : label))).toEqual([
      'Exercise',
      'Dec 20',
      'Dec 27',
      'Jan 3',
      'writeIn',
      'writeIn',
      'writeIn',
    ]);
  });

  it('has five blank columns without results', async () => {
    const { stores } = await createTestStores();

    const { columns } = getTable(await loadWorksheetReport(stores, WORKOUT_NAME));

    expect(columns.filter(({ type }) => type === 'writeIn')).toHaveLength(5);
  });

  it('has a row for each set, named in the app’s language', async () => {
    const { stores } = await createTestStores({ language: 'es' });

    const table = getTable(await loadWorksheetReport(stores, 'The Challenge'));

    expect(table.getRow(1).cells).toEqual(['Wide Pull-Up · serie 2']);
  });

  it('leaves out a removed exercise', async () => {
    const { stores } = await createTestStores();
    await setExerciseHidden(stores, PRESS_ID, true);

    expect(getTable(await loadWorksheetReport(stores, WORKOUT_NAME)).rowCount).toBe(18);
  });

  it('has the same results in its CSV', async () => {
    const rows = (await loadReportWithResults()).getCsvRows();

    expect([rows[0], rows[3]]).toEqual([
      ['Exercise', 'Set', '2026-12-20', '2026-12-27', '2027-01-03'],
      ['Military Press', 1, '10 × 20 lb', '10 × 22.5 lb', '10 × 25 lb'],
    ]);
  });
});
