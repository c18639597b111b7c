import { formatWorkoutName, joinDetails } from '@/lib/program/names';
import type { ProgramProgress } from '@/lib/program/progress';

import type { ReportContext } from '../context';
import { type Statistic } from '../model';

export function createPercentStatistic({ t }: ReportContext, { percent }: ProgramProgress): Statistic {
  return { label: t('reports.statistics.complete'), value: `${percent}%` };
}

export function createWorkoutCountStatistic(
  { t }: ReportContext,
  { workoutCount }: ProgramProgress,
): Statistic {
  return { label: t('reports.statistics.workouts'), value: String(workoutCount) };
}

/** "Day 12 · The Challenge" */
export function formatWorkoutLabel({ t }: ReportContext, dayIndex: number, workoutName: string): string {
  return joinDetails([t('program.day', { dayIndex }), formatWorkoutName(workoutName, t)]);
}
