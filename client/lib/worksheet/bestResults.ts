import { roundQuantity } from '@/lib/numbers/numberFormat';
import { convertWeight, type Units } from '@/lib/numbers/quantities';

import type { CompletedSet, Exercise, ExerciseResult, SetValues } from './types';

export interface ExerciseProgress {
  exercise: Exercise;
  first: CompletedSet;
  /** Equals `first` when no later set beat it. */
  best: CompletedSet;
}

/** A weight that was not lifted once counts as no weight. */
function getLiftedWeight({ reps, weight }: SetValues): number {
  return reps > 0 ? (weight ?? 0) : 0;
}

function isDisplayedAs(set: SetValues, weight: number, units: Units): boolean {
  return roundQuantity(convertWeight(getLiftedWeight(set), set.units, units)) === weight;
}

/** 20 lb is prefilled as 9.1 kg, so the two are equal: otherwise repeating a set would beat it. */
function compareWeights(left: SetValues, right: SetValues): number {
  const leftWeight = getLiftedWeight(left);
  const rightWeight = getLiftedWeight(right);
  if (isDisplayedAs(left, rightWeight, right.units) || isDisplayedAs(right, leftWeight, left.units)) return 0;
  return leftWeight - convertWeight(rightWeight, right.units, left.units).value;
}

/** True when `set` is heavier than `other`, or as heavy with more reps. */
export function isBetterSet(set: SetValues, other: SetValues): boolean {
  return (compareWeights(set, other) || set.reps - other.reps) > 0;
}

/** Of equal sets, returns the one with the lowest index. */
export function findBestSet<Values extends SetValues>(sets: readonly Values[]): Values | null {
  return sets.reduce<Values | null>((best, set) => (!best || isBetterSet(set, best) ? set : best), null);
}

/** The first and the best set of each exercise. `results` is oldest first, and so is the return value. */
export function getExerciseProgress(results: readonly ExerciseResult[]): ExerciseProgress[] {
  const progressById = new Map<string, ExerciseProgress>();
  for (const { exercise, result } of results) {
    const progress = progressById.get(exercise.id);
    if (!progress) {
      progressById.set(exercise.id, { exercise, first: result, best: result });
    } else if (isBetterSet(result, progress.best)) {
      progressById.set(exercise.id, { ...progress, best: result });
    }
  }
  return [...progressById.values()];
}
