import { failEachWrite } from '../../tests/support/failEachWrite';
import { createTestStores } from '../../tests/support/testStores';
import {
  deleteFitTest,
  loadFitTestFormData,
  loadFitTestPage,
  readFitTestHistory,
  readProgramFitTestHistory,
  saveFitTest,
} from './fitTests';
import { startProgram } from './programs';

const PUSH_UPS = { id: 'pushUps', name: null, unit: 'reps' };
const PLANK = { id: 'plank', name: 'Plank', unit: 'seconds' };

function saveResults(stores, date, results, existing = null) {
  return saveFitTest(stores, existing, {
    date,
    units: 'imperial',
    results: results.map(([definition, value]) => ({ definition, value })),
  });
}

function loadHistory(stores, range) {
  return stores.database.read((runner) => readFitTestHistory(runner, range));
}

function getDates(fitTests) {
  return fitTests.map(({ date }) => date);
}

async function createHistory(dates) {
  const { stores } = await createTestStores();
  for (const date of dates) await saveResults(stores, date, [[PUSH_UPS, 18]]);
  return stores;
}

describe('saveFitTest', () => {
  it('keeps the order of the results, with 0 and blanks', async () => {
    const stores = await createHistory([]);
    await saveResults(stores, '2026-12-05', [
      [PUSH_UPS, 0],
      [PLANK, null],
    ]);
    expect((await loadHistory(stores)).fitTests[0].results).toEqual([
      { definitionId: 'pushUps', value: 0 },
      { definitionId: 'plank', value: null },
    ]);
  });

  it('keeps the history of a renamed test', async () => {
    const stores = await createHistory(['2026-12-05']);
    await saveResults(stores, '2027-01-05', [[{ ...PUSH_UPS, name: 'Press-ups' }, 30]]);
    expect(await loadHistory(stores)).toMatchObject({
      definitions: [{ id: 'pushUps', name: 'Press-ups' }],
      fitTests: [
        { results: [{ definitionId: 'pushUps', value: 18 }] },
        { results: [{ definitionId: 'pushUps', value: 30 }] },
      ],
    });
  });

  it('keeps the earlier results of a removed test', async () => {
    const stores = await createHistory(['2026-12-05']);
    await saveResults(stores, '2027-01-05', [[PLANK, 60]]);
    expect((await loadHistory(stores)).fitTests[0].results).toEqual([{ definitionId: 'pushUps', value: 18 }]);
  });

  it('replaces the date and the results of an existing fit test', async () => {
    const stores = await createHistory(['2026-12-05']);
    const [existing] = (await loadHistory(stores)).fitTests;
    await saveResults(stores, '2026-12-06', [[PLANK, 60]], existing);
    expect((await loadHistory(stores)).fitTests).toEqual([
      { ...existing, date: '2026-12-06', results: [{ definitionId: 'plank', value: 60 }] },
    ]);
  });
});

describe('a failed write', () => {
  async function storeFitTest({ stores }) {
    await saveResults(stores, '2026-12-05', [[PUSH_UPS, 18]]);
    return (await loadHistory(stores)).fitTests[0];
  }

  it.each([
    ['an edit', ({ stores }, existing) => saveResults(stores, '2026-12-06', [[PLANK, 60]], existing)],
    ['a delete', ({ stores }, existing) => deleteFitTest(stores, existing.id)],
  ])('leaves %s wholly done or wholly undone', async (_, action) => {
    expect((await failEachWrite({ prepare: storeFitTest, action })).partialWrites).toEqual([]);
  });
});

describe('readFitTestHistory', () => {
  it('includes both ends of the range', async () => {
    const stores = await createHistory(['2026-12-04', '2026-12-05', '2026-12-06', '2026-12-07']);
    const { fitTests } = await loadHistory(stores, { from: '2026-12-05', to: '2026-12-06' });
    expect(getDates(fitTests)).toEqual(['2026-12-05', '2026-12-06']);
  });
});

describe('readProgramFitTestHistory', () => {
  it('begins with the last fit test of the previous program', async () => {
    const stores = await createHistory(['2026-10-01', '2026-12-28']);
    await startProgram(stores, {
      scheduleId: 'lean',
      bonus: false,
      startDate: '2027-01-01',
      firstDayIndex: 1,
    });
    await saveResults(stores, '2027-01-09', [[PUSH_UPS, 30]]);
    const { program } = stores.program.getState().log;
    const { fitTests } = await stores.database.read((runner) => readProgramFitTestHistory(runner, program));
    expect(getDates(fitTests)).toEqual(['2026-12-28', '2027-01-09']);
  });
});

describe('loadFitTestPage', () => {
  it('returns no rows without fit tests', async () => {
    expect(await loadFitTestPage(await createHistory([]), 2)).toMatchObject({ fitTests: [], hasMore: false });
  });

  it('returns the newest rows first', async () => {
    const page = await loadFitTestPage(await createHistory(['2026-10-01', '2026-12-01', '2026-11-01']), 2);
    expect([getDates(page.fitTests), page.hasMore]).toEqual([['2026-12-01', '2026-11-01'], true]);
  });

  it('returns the first and latest result of each test, also beyond the page', async () => {
    const stores = await createHistory(['2026-09-01', '2026-10-01', '2026-11-01']);
    await saveResults(stores, '2026-12-01', [[PUSH_UPS, null]]);
    const { endpoints } = await loadFitTestPage(stores, 1);
    expect(getDates(endpoints.fitTests)).toEqual(['2026-09-01', '2026-11-01']);
  });
});

describe('loadFitTestFormData', () => {
  it('gives a new fit test the latest one as its previous', async () => {
    const { previousFitTest } = await loadFitTestFormData(await createHistory(['2026-12-01', '2026-11-01']));
    expect(previousFitTest.date).toBe('2026-12-01');
  });

  it('gives an existing fit test the one before it as its previous', async () => {
    const stores = await createHistory(['2026-10-01', '2026-11-01', '2026-12-01']);
    const { id } = (await loadHistory(stores)).fitTests[1];
    expect((await loadFitTestFormData(stores, id)).previousFitTest.date).toBe('2026-10-01');
  });
});
