import type { Translate } from '@/lib/settings/types';

import type { ProgramProgress } from './progress';
import type { Program, ScheduleId } from './types';
import { FIT_TEST, REST, REST_OR_DYNAMIX } from './workoutCatalog';

const SCHEDULE_NAMES: Record<ScheduleId, string> = {
  classic: 'Classic',
  lean: 'Lean',
  mass: 'Mass',
  doubles: 'Doubles',
  elite: 'Elite',
};

export function formatScheduleName(
  { scheduleId, bonus }: Pick<Program, 'scheduleId' | 'bonus'>,
  t: Translate,
): string {
  const name = SCHEDULE_NAMES[scheduleId];
  return bonus ? t('program.bonusName', { name }) : name;
}

/** Workout names stay in English, as on the videos, except the three that are not video titles. */
export function formatWorkoutName(workoutName: string, t: Translate): string {
  switch (workoutName) {
    case REST_OR_DYNAMIX:
      return t('program.workoutNames.restOrDynamix');
    case REST:
      return t('program.workoutNames.rest');
    case FIT_TEST:
      return t('program.workoutNames.fitTest');
    default:
      return workoutName;
  }
}

/** "31 of 90 days done · 1 skipped" */
export function formatDaysDone(
  { days, doneDayCount, skippedDayCount }: ProgramProgress,
  t: Translate,
): string {
  const doneText = t('program.daysDone', { doneDayCount, dayCount: days.length });
  return skippedDayCount === 0
    ? doneText
    : `${doneText} · ${t('program.daysSkipped', { count: skippedDayCount })}`;
}

/** Joins the details that are present with middle dots. */
export function joinDetails(details: readonly (string | null | undefined | false)[]): string {
  return details.filter(Boolean).join(' · ');
}
