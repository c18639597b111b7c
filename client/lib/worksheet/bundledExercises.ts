import { WORKOUT_CATALOG } from '@/lib/program/workoutCatalog';

import type { Exercise } from './types';

/** The IDs derive from the bundled names, so they are the same on every phone. */
export function getBundledExercises(): Exercise[] {
  return WORKOUT_CATALOG.flatMap(({ name: workoutName, exercises }) =>
    exercises.map((exercise, sortIndex) => ({
      ...exercise,
      id: `${workoutName}/${exercise.name}`,
      workoutName,
      sortIndex,
      isHidden: false,
    })),
  );
}
