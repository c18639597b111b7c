import { createSet } from '../../../tests/support/worksheets';
import { createExerciseChart } from './exerciseChart';
import { groupSessions } from './sessions';
import type { CompletedSet } from './types';

function getValues(newestFirst: Partial<CompletedSet>[]) {
  const sets = newestFirst.map((fields, dayIndex) => createSet({ dayIndex, ...fields }));
  return createExerciseChart(groupSessions(sets), 'imperial').points.map(({ value }) => value);
}

describe('createExerciseChart', () => {
  it('plots the weight in the current units when it changed', () => {
    expect(getValues([{ weight: 10, units: 'metric' }, { weight: 20 }])).toEqual([20, 22]);
  });

  it('plots the reps when the weight never changed', () => {
    expect(getValues([{ reps: 12 }, { reps: 9 }])).toEqual([9, 12]);
  });
});
