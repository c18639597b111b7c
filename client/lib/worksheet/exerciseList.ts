import type { Exercise } from './types';

/** The worksheet mounts every row, so a workout's list is limited. */
export const MAX_EXERCISE_COUNT = 40;

/** Ignores case and surrounding spaces. */
export function findExerciseByName(exercises: readonly Exercise[], name: string): Exercise | undefined {
  const normalizedName = name.trim().toLowerCase();
  return exercises.find((exercise) => exercise.name.toLowerCase() === normalizedName);
}
