import { MAX_SET_COUNT } from '@/constants/limits';

import type { Exercise, ExerciseValues } from './types';

/** The worksheet mounts every row, so a workout's list is limited. */
export const MAX_EXERCISE_COUNT = 40;

export const NEW_EXERCISE_VALUES: ExerciseValues = { name: '', isWeighted: false, setCount: 1 };

export function normalizeExerciseValues({ name, isWeighted, setCount }: ExerciseValues): ExerciseValues {
  return { name: name.trim(), isWeighted, setCount };
}

/** Ignores case and surrounding spaces. */
export function findExerciseByName(exercises: readonly Exercise[], name: string): Exercise | undefined {
  const normalizedName = name.trim().toLowerCase();
  return exercises.find((exercise) => exercise.name.toLowerCase() === normalizedName);
}

/** `exerciseId` is the exercise being renamed. A new exercise may take a hidden one's name, which restores it. */
export function findNameError(
  name: string,
  exercises: readonly Exercise[],
  exerciseId: string | undefined,
): 'nameRequired' | 'nameTaken' | null {
  if (name.trim() === '') return 'nameRequired';
  const namesake = findExerciseByName(exercises, name);
  if (!namesake || namesake.id === exerciseId) return null;
  return namesake.isHidden && exerciseId === undefined ? null : 'nameTaken';
}

export function stepSetCount(setCount: number, direction: -1 | 1): number {
  return Math.min(Math.max(setCount + direction, 1), MAX_SET_COUNT);
}
