import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { CategoryDot } from '@/components/CategoryDot';
import { Column, Row } from '@/components/Layout';
import { StateIcon } from '@/components/StateIcon';
import { useLocalization } from '@/hooks/useStores';
import { getSession } from '@/lib/program/entryValues';
import { formatWorkoutName, joinDetails } from '@/lib/program/names';
import type { DayProgress, ScheduledWorkout } from '@/lib/program/progress';
import { getWeekIndex } from '@/lib/program/schedules';
import { findCatalogWorkout } from '@/lib/program/workoutCatalog';

interface DayWorkoutsProps {
  day: DayProgress;
  nextWorkout: ScheduledWorkout;
}

/** The names and details of the next day's one or two workouts. */
export function DayWorkouts({ day, nextWorkout }: DayWorkoutsProps): ReactElement {
  const { t, dates } = useLocalization();

  function describeWorkout({ scheduledName, entry }: ScheduledWorkout): string {
    if (entry?.status === 'skipped') return t('program.dayStates.skipped');
    if (entry)
      return joinDetails([
        t('program.dayStates.done'),
        entry.performedTime && dates.formatTime(entry.performedTime),
      ]);
    const catalogWorkout = findCatalogWorkout(scheduledName);
    return joinDetails([
      catalogWorkout && t(`program.categories.${catalogWorkout.category}`),
      catalogWorkout?.durationMinutes
        ? t('program.duration', { minutes: catalogWorkout.durationMinutes })
        : null,
    ]);
  }

  if (day.workouts.length === 1) {
    return (
      <Column>
        <AppText variant="display" role="heading">
          {formatWorkoutName(nextWorkout.scheduledName, t)}
        </AppText>
        <Row>
          <CategoryDot workoutName={nextWorkout.scheduledName} />
          <AppText variant="caption">
            {joinDetails([
              describeWorkout(nextWorkout),
              t('program.week', { weekIndex: getWeekIndex(day.dayIndex) }),
            ])}
          </AppText>
        </Row>
      </Column>
    );
  }

  return (
    <Column gap="sm">
      {day.workouts.map((workout) => {
        const isNext = workout === nextWorkout;
        const session = getSession(day, workout);
        return (
          <Row key={workout.key.workoutIndex} gap="md">
            <StateIcon state={workout.entry?.status ?? (isNext ? 'next' : 'pending')} />
            <Column fills>
              <AppText
                variant={isNext ? 'title' : 'bodyStrong'}
                color={isNext ? 'text' : 'textSecondary'}
                role={isNext ? 'heading' : undefined}
              >
                {formatWorkoutName(workout.entry?.workoutName ?? workout.scheduledName, t)}
              </AppText>
              <AppText variant="caption">
                {joinDetails([session && t(`program.sessions.${session}`), describeWorkout(workout)])}
              </AppText>
            </Column>
          </Row>
        );
      })}
    </Column>
  );
}
