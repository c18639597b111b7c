import { createExercise, createSet } from '../../../tests/support/worksheets';
import { getExerciseProgress, isBetterSet } from './bestResults';

const inPounds = (reps: number, weight: number | null) => ({ reps, weight, units: 'imperial' as const });
const inKilograms = (reps: number, weight: number) => ({ reps, weight, units: 'metric' as const });

describe('isBetterSet', () => {
  it.each([
    ['is heavier with fewer reps', inPounds(6, 25), inPounds(12, 20), true],
    ['has more reps at the same weight', inPounds(11, 20), inPounds(10, 20), true],
    ['has more reps at a lower weight', inPounds(20, 15), inPounds(10, 20), false],
    ['is equal', inPounds(10, 20), inPounds(10, 20), false],
    ['has more reps without weight', inPounds(13, null), inPounds(12, null), true],
    ['is heavier after conversion', inKilograms(8, 10), inPounds(10, 20), true],
    ['is lighter after conversion', inPounds(12, 20), inKilograms(8, 10), false],
    ['repeats 20 lb as 9.1 kg', inKilograms(10, 9.1), inPounds(10, 20), false],
    ['repeats 25 lb as 11.3 kg with one more rep', inKilograms(11, 11.3), inPounds(10, 25), true],
    ['is heavier with 0 reps', inPounds(0, 50), inPounds(10, 20), false],
  ])('when the set %s', (_condition, set, other, expectedResult) => {
    expect(isBetterSet(set, other)).toBe(expectedResult);
  });
});

describe('getExerciseProgress', () => {
  const exercise = createExercise();

  it('returns the first and the best set, not the latest', () => {
    const results = [20, 30, 25].map((weight) => ({ exercise, result: createSet({ weight }) }));

    expect(getExerciseProgress(results)).toMatchObject([{ first: { weight: 20 }, best: { weight: 30 } }]);
  });

  it('returns a single result as both the first and the best', () => {
    const result = createSet();

    expect(getExerciseProgress([{ exercise, result }])).toEqual([{ exercise, first: result, best: result }]);
  });
});
