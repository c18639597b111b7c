import { failEachWrite } from '../../tests/support/failEachWrite';
import { createTestStores } from '../../tests/support/testStores';
import { createExercise, PRESS_ID, storeResults, WORKOUT_NAME } from '../../tests/support/worksheets';
import {
  addExercise,
  editExercise,
  loadExerciseHistory,
  loadExercises,
  moveExercise,
  setExerciseHidden,
} from './exercises';
import type { Stores } from './stores';

const VALUES = { name: 'Arnold Press', isWeighted: true, setCount: 3 };

async function loadNames(stores: Stores) {
  const exercises = await loadExercises(stores, WORKOUT_NAME);
  return exercises.filter(({ isHidden }) => !isHidden).map(({ name }) => name);
}

describe('the exercise list', () => {
  it('gains an added exercise at its end, trimmed', async () => {
    const { stores } = await createTestStores();

    await addExercise(stores, WORKOUT_NAME, { ...VALUES, name: ' Arnold Press ' });

    expect((await loadNames(stores)).at(-1)).toBe('Arnold Press');
  });

  it('restores a removed exercise when its name is added again', async () => {
    const { stores } = await createTestStores();
    await setExerciseHidden(stores, PRESS_ID, true);

    await addExercise(stores, WORKOUT_NAME, { ...VALUES, name: 'military press' });

    expect((await loadExercises(stores, WORKOUT_NAME)).at(-1)).toMatchObject({
      id: PRESS_ID,
      isHidden: false,
    });
  });

  it('moves an exercise past a removed one', async () => {
    const { stores } = await createTestStores();
    await setExerciseHidden(stores, 'Eccentric Upper/Standard Pull-Ups', true);

    await moveExercise(stores, createExercise(), -1);

    expect((await loadNames(stores)).slice(0, 2)).toEqual(['Military Press', 'Standard Push-Ups']);
  });

  it('is unchanged when any write of a move fails', async () => {
    const { attempts } = await failEachWrite({
      action: ({ stores }) => moveExercise(stores, createExercise(), 1),
    });

    expect(attempts.map(({ outcome }) => outcome)).toEqual(['before', 'before', 'before']);
  });
});

describe('loadExerciseHistory', () => {
  const RESULTS = [
    { dayIndex: 1, date: '2026-12-13', weight: 15 },
    { dayIndex: 8, date: '2026-12-20', weight: 25 },
    { dayIndex: 15, date: '2026-12-27', weight: 25 },
    { dayIndex: 22, date: '2027-01-03', weight: 20 },
  ];

  it('keeps the results of an exercise that was edited, moved and removed', async () => {
    const { stores } = await createTestStores();
    await storeResults(stores, RESULTS);
    await editExercise(stores, PRESS_ID, { ...VALUES, isWeighted: false });
    await moveExercise(stores, createExercise(), 1);
    await setExerciseHidden(stores, PRESS_ID, true);

    const { sessions } = await loadExerciseHistory(stores, PRESS_ID, 100);

    expect(sessions.map(({ sets }) => sets[0]?.weight)).toEqual([20, 25, 25, 15]);
  });

  it('finds the first result and the earliest best beyond the page', async () => {
    const { stores } = await createTestStores();
    await storeResults(stores, RESULTS);

    expect(await loadExerciseHistory(stores, PRESS_ID, 1)).toMatchObject({
      sessions: [{ date: '2027-01-03' }],
      hasMore: true,
      first: { date: '2026-12-13' },
      personalBest: { date: '2026-12-20' },
    });
  });

  it('charts at most 50 sessions of a ten-year history', async () => {
    const { stores } = await createTestStores({ scenario: 'ten-years' });

    expect((await loadExerciseHistory(stores, PRESS_ID, 20)).chartSessions).toHaveLength(50);
  });

  it('has no personal best when nothing beat the first result', async () => {
    const { stores } = await createTestStores();
    await storeResults(stores, RESULTS.slice(1));

    expect((await loadExerciseHistory(stores, PRESS_ID, 100)).personalBest).toBeNull();
  });
});
