import { failEachWrite } from '../../tests/support/failEachWrite';
import { getWorkoutKey } from '../../tests/support/programs';
import { createTestStores } from '../../tests/support/testStores';
import { PRESS_ID, PUSH_UPS_ID, storeResults, WORKOUT_NAME } from '../../tests/support/worksheets';
import { editExercise, setExerciseHidden } from './exercises';
import { startProgram } from './programs';
import type { Stores } from './stores';
import { createWorksheetEditor, getActiveSet, type WorksheetEditor } from './worksheetEditor';
import { deleteWorkout, saveWorkouts, undoWorkout } from './workoutEntries';

const PRESS_ROW_ID = `${PRESS_ID}/0`;

function openEditor(stores: Stores, dayIndex = 8) {
  return createWorksheetEditor(stores, {
    workoutKey: getWorkoutKey(stores, dayIndex),
    workoutName: WORKOUT_NAME,
  });
}

function getActiveName(editor: WorksheetEditor) {
  return getActiveSet(editor.state.getState(), 'imperial')?.row.exercise.name;
}

function getPressRow(editor: WorksheetEditor) {
  return editor.state.getState().rows.find(({ id }) => id === PRESS_ROW_ID);
}

function logSets(editor: WorksheetEditor, count: number) {
  return Promise.all(Array.from({ length: count }, editor.logSet));
}

async function logPress(editor: WorksheetEditor, reps: string, weight: string) {
  await editor.selectRow(PRESS_ROW_ID);
  editor.updateDraft((draft) => ({ ...draft, reps, weight }));
  return editor.logSet();
}

function saveDoneEntry(stores: Stores, performedDate: string) {
  const values = {
    workoutName: WORKOUT_NAME,
    status: 'done',
    performedDate,
    performedTime: '07:00',
    intensity: 'normal',
    difficulty: null,
    session: null,
    note: '',
    isBackfilled: false,
  } as const;
  return saveWorkouts(stores, [{ key: getWorkoutKey(stores, 8), values }]);
}

describe('last time', () => {
  it('is the latest earlier result', async () => {
    const { stores } = await createTestStores();
    await storeResults(stores, [
      { dayIndex: 2, date: '2027-01-05', weight: 25 },
      { dayIndex: 3, date: '2027-01-01', weight: 30 },
    ]);

    expect(getPressRow(await openEditor(stores))?.lastTime?.weight).toBe(25);
  });

  it('comes from an archived program after Start Over', async () => {
    const { stores } = await createTestStores();
    await storeResults(stores, [{ weight: 25 }]);
    await startProgram(stores, {
      scheduleId: 'mass',
      bonus: false,
      startDate: '2027-01-10',
      firstDayIndex: 1,
    });

    expect(getPressRow(await openEditor(stores, 1))?.lastTime?.weight).toBe(25);
  });

  it('passes over a workout in which the exercise was skipped', async () => {
    const { stores } = await createTestStores();
    await storeResults(stores, [
      { weight: 25 },
      { dayIndex: 2, date: '2027-01-05', reps: null, weight: null },
    ]);

    expect(getPressRow(await openEditor(stores))?.lastTime?.weight).toBe(25);
  });

  it('ignores later results when an old worksheet is reopened', async () => {
    const { stores } = await createTestStores();
    await storeResults(stores, [
      { dayIndex: 1, date: '2026-12-20', weight: 15 },
      { dayIndex: 8, date: '2026-12-27', weight: 20 },
      { dayIndex: 15, date: '2027-01-03', weight: 25 },
    ]);

    expect(getPressRow(await openEditor(stores))).toMatchObject({
      lastTime: { weight: 15 },
      best: { weight: 15 },
    });
  });
});

describe('a personal best', () => {
  it('is not a first result', async () => {
    const editor = await openEditor((await createTestStores()).stores);

    await logPress(editor, '10', '20');

    expect(getPressRow(editor)?.isPersonalBest).toBe(false);
  });

  it.each([
    ['22.5', false],
    ['27.5', true],
  ])('at %s lb is %s after 12 kg and then 20 lb', async (weight, expectedResult) => {
    const { stores } = await createTestStores();
    await storeResults(stores, [
      { weight: 12, units: 'metric' },
      { dayIndex: 2, date: '2027-01-05' },
    ]);
    const editor = await openEditor(stores);

    await logPress(editor, '10', weight);

    expect(getPressRow(editor)?.isPersonalBest).toBe(expectedResult);
  });

  it('is the first rep after a result of 0', async () => {
    const { stores } = await createTestStores();
    await storeResults(stores, [{ reps: 0, weight: null }]);
    const editor = await openEditor(stores);

    await logPress(editor, '1', '');

    expect(getPressRow(editor)?.isPersonalBest).toBe(true);
  });
});

describe('logging', () => {
  it('stores one set for each call made during a slow write', async () => {
    const { stores, fakes } = await createTestStores();
    const editor = await openEditor(stores);

    const resumeWrites = fakes.faults.pauseWrites();
    const outcomes = logSets(editor, 3);
    resumeWrites();
    await outcomes;

    expect(fakes.sql.selectRows('select exercise_id from set_results order by rowid')).toEqual([
      { exercise_id: 'Eccentric Upper/Standard Push-Ups' },
      { exercise_id: 'Eccentric Upper/Standard Pull-Ups' },
      { exercise_id: 'Eccentric Upper/Military Press' },
    ]);
  });

  it('finishes at the last set and ignores further calls', async () => {
    const editor = await openEditor((await createTestStores()).stores);

    const outcomes = await logSets(editor, 20);

    expect(outcomes.slice(17)).toEqual(['recorded', 'finished', 'ignored']);
  });

  it('does not finish again when a set of a complete worksheet is corrected', async () => {
    const editor = await openEditor((await createTestStores()).stores);
    await logSets(editor, 19);

    expect(await logPress(editor, '9', '20')).toBe('recorded');
  });

  it('ignores an invalid draft', async () => {
    const editor = await openEditor((await createTestStores()).stores);

    expect(await logPress(editor, '10', '22,5')).toBe('ignored');
  });

  it('reads nothing', async () => {
    const { stores, fakes } = await createTestStores();
    const editor = await openEditor(stores);
    fakes.faults.failReads();

    expect(await editor.logSet()).toBe('recorded');
  });

  it('stays on the set and stores nothing when a write fails', async () => {
    const editors: WorksheetEditor[] = [];
    const { attempts } = await failEachWrite({
      prepare: ({ stores }) => openEditor(stores),
      action: (_context, editor) => {
        editors.push(editor);
        return editor.logSet();
      },
    });

    expect(attempts.map(({ outcome }) => outcome)).toEqual(['before', 'before']);
    expect(editors.slice(1).map(getActiveName)).toEqual(['Standard Push-Ups', 'Standard Push-Ups']);
  });

  it('dates a set today', async () => {
    const editor = await openEditor((await createTestStores()).stores);

    await logPress(editor, '10', '20');

    expect(getPressRow(editor)?.result?.date).toBe('2027-01-10');
  });

  it('dates a set of a workout that is already done like its entry', async () => {
    const { stores } = await createTestStores();
    await saveDoneEntry(stores, '2027-01-08');
    const editor = await openEditor(stores);

    await logPress(editor, '10', '20');

    expect(getPressRow(editor)?.result?.date).toBe('2027-01-08');
  });

  it('keeps the date of a corrected set', async () => {
    const { stores, fakes } = await createTestStores();
    await storeResults(stores, [{ dayIndex: 8, date: '2027-01-03' }]);

    await logPress(await openEditor(stores), '12', '20');

    expect(fakes.sql.selectRows('select date, reps from set_results')).toEqual([
      { date: '2027-01-03', reps: 12 },
    ]);
  });
});

describe('reopening', () => {
  it('continues after the latest set rather than at an earlier pending one', async () => {
    const { stores, relaunch } = await createTestStores();
    await logPress(await openEditor(stores), '10', '20');

    expect(getActiveName(await openEditor((await relaunch()).stores))).toBe('Military Push-Ups');
  });

  it('continues after a skipped set', async () => {
    const { stores } = await createTestStores();
    await (await openEditor(stores)).skipSet();

    expect(getActiveName(await openEditor(stores))).toBe('Standard Pull-Ups');
  });

  it('finds a cleared set pending', async () => {
    const { stores } = await createTestStores();
    const editor = await openEditor(stores);
    await logPress(editor, '10', '20');
    await editor.selectRow(PRESS_ROW_ID);

    await editor.clearSet();

    expect(getPressRow(await openEditor(stores))?.result).toBeNull();
  });

  it('still shows the result of a removed exercise', async () => {
    const { stores } = await createTestStores();
    await storeResults(stores, [{ dayIndex: 8 }]);

    await setExerciseHidden(stores, PRESS_ID, true);

    expect(getPressRow(await openEditor(stores))?.result?.reps).toBe(10);
  });

  it('still shows a second set after the exercise is cut to one set', async () => {
    const { stores } = await createTestStores();
    await storeResults(stores, [{ dayIndex: 8, exerciseId: PUSH_UPS_ID, setIndex: 1, reps: 7 }]);

    await editExercise(stores, PUSH_UPS_ID, { name: 'Push-Ups', isWeighted: false, setCount: 1 });

    expect((await openEditor(stores)).state.getState().rows[1]?.result?.reps).toBe(7);
  });

  it.each([
    ['Undo', 1, undoWorkout],
    ['Delete', 0, deleteWorkout],
  ])('after %s of the entry finds %i results', async (_name, expectedCount, removeEntry) => {
    const { stores } = await createTestStores();
    await storeResults(stores, [{ dayIndex: 8 }]);
    await saveDoneEntry(stores, '2027-01-10');

    await removeEntry(stores, getWorkoutKey(stores, 8));

    expect((await openEditor(stores)).state.getState().worksheet.results).toHaveLength(expectedCount);
  });
});
