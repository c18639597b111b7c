import { toChartTime, type ChartPoint } from '@/lib/charts/chartPoints';
import type { Units } from '@/lib/numbers/quantities';

import { findBestSet } from './bestResults';
import { getDisplayWeight } from './setFormat';
import type { CompletedSet, SetSession } from './types';

interface ExerciseChart {
  measure: 'weight' | 'reps';
  /** Oldest first. */
  points: (ChartPoint & { set: CompletedSet })[];
}

/** Plots the best set of each session: its weight if the weight ever changed, otherwise its reps. */
export function createExerciseChart(sessions: readonly SetSession[], units: Units): ExerciseChart {
  const bestSets = sessions.flatMap(({ sets }) => findBestSet(sets) ?? []).reverse();
  const getWeight = (set: CompletedSet): number => getDisplayWeight(set, units) ?? 0;
  const measure = new Set(bestSets.map(getWeight)).size > 1 ? 'weight' : 'reps';
  return {
    measure,
    points: bestSets.map((set) => ({
      time: toChartTime(set.date),
      value: measure === 'weight' ? getWeight(set) : set.reps,
      set,
    })),
  };
}
