import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { Button, ButtonRow } from '@/components/Button';
import { HighlightCard } from '@/components/Card';
import { Column, Row } from '@/components/Layout';
import { useLocalization, useSettings, useToday } from '@/hooks/useStores';
import { hasTrainedToday } from '@/lib/program/pace';
import type { DayProgress, ProgramProgress, ScheduledWorkout } from '@/lib/program/progress';
import type { Program } from '@/lib/program/types';
import { DYNAMIX, REST, REST_OR_DYNAMIX } from '@/lib/program/workoutCatalog';
import { WorksheetButton } from '@/screens/worksheet/WorksheetButton';

import { DayWorkouts } from './DayWorkouts';
import { useMarkDone } from './useMarkDone';

interface NextWorkoutCardProps {
  program: Program;
  progress: ProgramProgress;
  day: DayProgress;
  workout: ScheduledWorkout;
}

const SECONDARY = { variant: 'secondary', size: 'small', grows: true } as const;

export function NextWorkoutCard({ program, progress, day, workout }: NextWorkoutCardProps): ReactElement {
  const { t, dates } = useLocalization();
  const navigation = useNavigation();
  const today = useToday();
  const { reminderOn, reminderTime } = useSettings();
  const markDone = useMarkDone(day, workout);
  const reminderText = dates.formatTime(reminderTime);

  function renderStatus(): ReactElement | null {
    if (hasTrainedToday(progress, today))
      return <Badge tone="success" icon="check" label={t('profile.trainedToday')} />;
    if (program.startDate <= today) return null;
    return (
      <Badge icon="calendar" label={t('profile.startsOn', { date: dates.formatDate(program.startDate) })} />
    );
  }

  return (
    <HighlightCard>
      <Column gap="xs">
        <Row wraps justify="space-between">
          <AppText variant="label">{t('profile.nextWorkout', { dayIndex: day.dayIndex })}</AppText>
          {renderStatus()}
        </Row>
        <DayWorkouts day={day} nextWorkout={workout} />
      </Column>
      <Column gap="sm">
        <Button
          icon="edit-3"
          label={t('profile.logNext')}
          onPress={() => navigation.navigate('WorkoutLog', workout.key)}
        />
        <ButtonRow>
          {workout.scheduledName === REST_OR_DYNAMIX ? (
            <>
              <Button
                {...SECONDARY}
                icon="moon"
                label={t('workoutLog.rested')}
                onPress={() => markDone(REST)}
              />
              <Button
                {...SECONDARY}
                icon="check"
                label={t('workoutLog.didDynamix')}
                onPress={() => markDone(DYNAMIX)}
              />
            </>
          ) : (
            <Button
              {...SECONDARY}
              icon="check"
              label={t('profile.markDone')}
              onPress={() => markDone(workout.scheduledName)}
            />
          )}
          <Button
            {...SECONDARY}
            icon="bell"
            label={reminderOn ? reminderText : t('profile.setReminder')}
            accessibleName={
              reminderOn
                ? t('common.labelAndValue', { label: t('settings.reminder'), value: reminderText })
                : undefined
            }
            onPress={() => navigation.navigate('Reminder')}
          />
        </ButtonRow>
        <WorksheetButton workoutKey={workout.key} workoutName={workout.scheduledName} />
      </Column>
    </HighlightCard>
  );
}
