import { createExercise } from '../../../tests/support/worksheets';
import { findNameError } from './exerciseList';

const EXERCISES = [
  createExercise({ id: 'press', name: 'Press' }),
  createExercise({ id: 'curl', name: 'Curl', isHidden: true }),
];

describe('findNameError', () => {
  it.each([
    ['a blank name', '  ', undefined, 'nameRequired'],
    ['a listed name in another case', ' press', undefined, 'nameTaken'],
    ['the exercise’s own name', 'PRESS', 'press', null],
    ['a removed name for a new exercise', 'Curl', undefined, null],
    ['a removed name for an existing exercise', 'Curl', 'press', 'nameTaken'],
  ])('checks %s', (_condition, name, exerciseId, expectedError) => {
    expect(findNameError(name, EXERCISES, exerciseId)).toBe(expectedError);
  });
});
