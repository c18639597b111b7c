import { formatWorkoutName } from '@/lib/program/names';
import type { ProgramProgress } from '@/lib/program/progress';

import type { ReportContext } from '../context';
import { joinParts, type Statistic } from '../model';

export function createPercentStatistic({ t }: ReportContext, { percent }: ProgramProgress): Statistic {
  return { label: t('reports.statistics.complete'), value: `${percent}%` };
}

export function createWorkoutCountStatistic(
  { t }: ReportContext,
  { workoutCount }: ProgramProgress,
): Statistic {
  return { label: t('reports.statistics.workouts'), value: String(workoutCount) };
}

/** "88 done · 2 skipped" */
export function formatDayCounts(
  { t }: ReportContext,
  { doneDayCount, skippedDayCount }: ProgramProgress,
): string {
  return joinParts([
    t('reports.summaries.doneDays', { count: doneDayCount }),
    skippedDayCount > 0 ? t('reports.summaries.skippedDays', { count: skippedDayCount }) : null,
  ]);
}

/** "36 of 90 days done" */
export function formatProgressSummary({ t }: ReportContext, { doneDayCount, days }: ProgramProgress): string {
  return t('reports.summaries.progress', { doneDayCount, dayCount: days.length });
}

/** "Day 12 · The Challenge" */
export function formatWorkoutLabel({ t }: ReportContext, dayIndex: number, workoutName: string): string {
  return joinParts([t('program.day', { dayIndex }), formatWorkoutName(workoutName, t)]);
}
