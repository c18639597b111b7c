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
import type { Localization } from '@/store/environment';

import { hasRatingOrNote, RATING_LINE_HEIGHT } from './scheduleRows';

function formatEntry(entry: WorkoutEntry, { t, dates }: Localization): string {
  return joinDetails([
    dates.formatDate(entry.performedDate),
    entry.status === 'skipped' && t('program.dayStates.skipped'),
    entry.intensity && t(`program.intensities.${entry.intensity}`),
  ]);
}

function EntrySummary({ entry, stacksRating }: { entry: WorkoutEntry; stacksRating: boolean }): ReactElement {
  const localization = useLocalization();
  return (
    <Row wraps gap="none" style={styles.caption}>
      <AppText variant="caption">{formatEntry(entry, localization)}</AppText>
      {hasRatingOrNote(entry) && (
        <Row style={[styles.rating, stacksRating && styles.stackedRating]}>
          {entry.difficulty !== null && <Stars count={entry.difficulty} />}
          {entry.note !== '' && <Icon name="message-square" size={12} color="textSecondary" />}
        </Row>
      )}
    </Row>
  );
}

interface DayRowProps {
  day: DayProgress;
  isNext: boolean;
  stacksRating: boolean;
  minHeight: number;
}

export function DayRow({ day, isNext, stacksRating, minHeight }: DayRowProps): ReactElement {
  const localization = useLocalization();
  const { t } = localization;
  const navigation = useNavigation();
  const [firstWorkout] = [...getOpenWorkouts(day.workouts), ...day.workouts];

  function getName({ entry, scheduledName }: ScheduledWorkout): string {
    return formatWorkoutName(entry?.workoutName ?? scheduledName, t);
  }

  /** What the row shows for a logged workout, for screen readers. */
  function describeEntry(workout: ScheduledWorkout): string | null {
    const { entry } = workout;
    if (!entry) return null;
    return joinDetails([
      day.workouts.length > 1 && getName(workout),
      formatEntry(entry, localization),
      entry.difficulty !== null && t('common.starCount', { count: entry.difficulty }),
      entry.note !== '' && t('schedule.hasNote'),
    ]);
  }

  return (
    <Touchable
      aria-label={[
        t('program.day', { dayIndex: day.dayIndex }),
        ...day.workouts.map(getName),
        t(`program.dayStates.${day.state}`),
      ].join(', ')}
      accessibilityHint={joinDetails(day.workouts.map(describeEntry))}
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
              {workout.entry && <EntrySummary entry={workout.entry} stacksRating={stacksRating} />}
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
  rating: { gap: 6, height: RATING_LINE_HEIGHT },
  stackedRating: { width: '100%' },
});
