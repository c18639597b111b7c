import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { CategoryDot } from '@/components/CategoryDot';
import { Icon } from '@/components/Icon';
import { Column, Row } from '@/components/Layout';
import { Stars } from '@/components/Stars';
import { StateIcon } from '@/components/StateIcon';
import { Touchable } from '@/components/Touchable';
import { colors, spacing } from '@/constants/theme';
import { useLocalization } from '@/hooks/useStores';
import { getSession } from '@/lib/program/entryValues';
import { formatWorkoutName, joinDetails } from '@/lib/program/names';
import { getOpenWorkouts, type DayProgress, type ScheduledWorkout } from '@/lib/program/progress';
import type { WorkoutEntry } from '@/lib/program/types';

function EntrySummary({ entry }: { entry: WorkoutEntry }): ReactElement {
  const { t, dates } = useLocalization();
  return (
    <Row wraps gap="none" style={styles.caption}>
      <AppText variant="caption">
        {joinDetails([
          dates.formatDate(entry.performedDate),
          entry.status === 'skipped' && t('program.dayStates.skipped'),
          entry.intensity && t(`program.intensities.${entry.intensity}`),
        ])}
      </AppText>
      {entry.difficulty !== null && <Stars count={entry.difficulty} />}
      {entry.note !== '' && <Icon name="message-square" size={12} color="textSecondary" />}
    </Row>
  );
}

interface DayRowProps {
  day: DayProgress;
  isNext: boolean;
  minHeight: number;
}

export function DayRow({ day, isNext, minHeight }: DayRowProps): ReactElement {
  const { t } = useLocalization();
  const navigation = useNavigation();
  const [firstWorkout] = [...getOpenWorkouts(day.workouts), ...day.workouts];

  function getName({ entry, scheduledName }: ScheduledWorkout): string {
    return formatWorkoutName(entry?.workoutName ?? scheduledName, t);
  }

  return (
    <Touchable
      aria-label={[
        t('program.day', { dayIndex: day.dayIndex }),
        ...day.workouts.map(getName),
        t(`program.dayStates.${day.state}`),
      ].join(', ')}
      onPress={() => firstWorkout && navigation.navigate('WorkoutLog', firstWorkout.key)}
      style={[styles.row, isNext && styles.next, { minHeight }]}
    >
      <AppText variant="subheading" color="textTertiary" style={styles.number}>
        {day.dayIndex}
      </AppText>
      <Column fills>
        {day.workouts.map((workout) => {
          const session = getSession(day, workout);
          return (
            <Column key={workout.key.workoutIndex}>
              <Row>
                <CategoryDot workoutName={workout.entry?.workoutName ?? workout.scheduledName} />
                <AppText variant="bodyStrong">
                  {getName(workout)}
                  {session && <AppText variant="caption">{`  ${t(`program.sessions.${session}`)}`}</AppText>}
                </AppText>
              </Row>
              {workout.entry && <EntrySummary entry={workout.entry} />}
            </Column>
          );
        })}
        {day.state === 'next' && (
          <AppText variant="caption" color="accentText" style={styles.caption}>
            {t('program.dayStates.next')}
          </AppText>
        )}
      </Column>
      <StateIcon state={day.state} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  next: { backgroundColor: colors.accentTint },
  number: { minWidth: 22, flexShrink: 0 },
  caption: { marginLeft: spacing.lg, columnGap: 6 },
});
