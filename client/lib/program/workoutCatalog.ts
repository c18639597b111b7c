import type { categoryColors } from '@/constants/theme';

import workouts from '../../../assets/data/workouts.json';

export type WorkoutCategory = keyof typeof categoryColors;

export interface CatalogWorkout {
  name: string;
  category: WorkoutCategory;
  durationMinutes: number | null;
  exercises: { name: string; isWeighted: boolean; setCount: number }[];
}

export const REST_OR_DYNAMIX = 'Rest or Dynamix';
export const REST = 'Rest';
export const DYNAMIX = 'Dynamix';
export const FIT_TEST = 'Fit Test';

export const WORKOUT_CATALOG = workouts as CatalogWorkout[];

/** Returns undefined for a name that the user typed. */
export function findCatalogWorkout(workoutName: string): CatalogWorkout | undefined {
  const catalogName = workoutName === REST ? REST_OR_DYNAMIX : workoutName;
  return WORKOUT_CATALOG.find(({ name }) => name === catalogName);
}

/** A backfilled rest day keeps its scheduled name, so both names mean resting. */
export function isRest(workoutName: string): boolean {
  return workoutName === REST || workoutName === REST_OR_DYNAMIX;
}

/** Returns the catalog's spelling of a typed name, so that "cvx" shares the history of "CVX". */
export function normalizeWorkoutName(text: string): string {
  const typedName = text.trim();
  return (
    WORKOUT_CATALOG.find(({ name }) => name.toLowerCase() === typedName.toLowerCase())?.name ?? typedName
  );
}
