import { formatWorkoutName } from '@/lib/program/names';
import { getOpenWorkouts, getProgress } from '@/lib/program/progress';
import type { ProgramLog } from '@/lib/program/types';
import type { Translate } from '@/lib/settings/types';

export interface ReminderText {
  title: string;
  body: string;
}

/** Names the open workouts of the next day. Null without a program, or once it is completed. */
export function getReminderText(log: ProgramLog | null, t: Translate): ReminderText | null {
  const nextDay = log && getProgress(log).nextDay;
  if (!nextDay) return null;
  const names = getOpenWorkouts(nextDay.workouts)
    .map(({ scheduledName }) => formatWorkoutName(scheduledName, t))
    .join(' + ');
  return {
    title: t('reminder.notification.title'),
    body: t('reminder.notification.body', { dayIndex: nextDay.dayIndex, names }),
  };
}
