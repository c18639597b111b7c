import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Banner } from '@/components/Banner';
import { Button, ButtonRow } from '@/components/Button';
import { useFeedback } from '@/components/feedback/FeedbackProvider';
import type { MenuItem } from '@/components/feedback/MenuSheet';
import { FormScreen } from '@/components/FormScreen';
import { IconButton } from '@/components/IconButton';
import { Column } from '@/components/Layout';
import { SaveButton } from '@/components/SaveButton';
import { SegmentedControl } from '@/components/SegmentedControl';
import { spacing } from '@/constants/theme';
import { useDoubleTapGuard } from '@/hooks/useDoubleTapGuard';
import { useLocalization } from '@/hooks/useStores';
import { isSubstitute } from '@/lib/program/entryValues';
import { formatWorkoutName } from '@/lib/program/names';
import type { DayProgress, ScheduledWorkout } from '@/lib/program/progress';
import { isRest, REST_OR_DYNAMIX } from '@/lib/program/workoutCatalog';
import { WorksheetRow } from '@/screens/worksheet/WorksheetRow';

import { EntryFields } from './EntryFields';
import { PreviousEntry } from './PreviousEntry';
import { SubstituteSheet } from './SubstituteSheet';
import { useWorkoutLogForm } from './useWorkoutLogForm';

interface WorkoutLogFormProps {
  day: DayProgress;
  workout: ScheduledWorkout;
  onSelectWorkout: (workoutIndex: number) => void;
}

export function WorkoutLogForm({ day, workout, onSelectWorkout }: WorkoutLogFormProps): ReactElement {
  const { t } = useLocalization();
  const { showMenu } = useFeedback();
  const form = useWorkoutLogForm(day, workout, onSelectWorkout);
  const guardTap = useDoubleTapGuard();
  const [isSubstituteOpen, setIsSubstituteOpen] = useState(false);
  // The notices describe the entry as it was opened, so they hold still while the form closes.
  const [openedDay] = useState(day);
  const { key, scheduledName, entry } = workout;
  const { workoutName, performedDate } = form.values;
  const openedEntry = openedDay.workouts[key.workoutIndex]?.entry;
  const hasTwoWorkouts = day.workouts.length > 1;

  function openMenu(): void {
    const items: MenuItem[] = [
      { icon: 'shuffle', label: t('workoutLog.different.title'), onPress: () => setIsSubstituteOpen(true) },
    ];
    if (entry)
      items.push({
        icon: 'trash-2',
        label: t('common.delete'),
        isDestructive: true,
        onPress: () => void form.deleteEntry(),
      });
    showMenu({ title: formatWorkoutName(scheduledName, t), items });
  }

  return (
    <FormScreen
      title={t('program.day', { dayIndex: day.dayIndex })}
      hasSeveralInputs={false}
      headerAction={<IconButton icon="more-horizontal" label={t('common.more')} onPress={openMenu} />}
      footer={
        <ButtonRow>
          <Button
            variant="secondary"
            label={t('common.skip')}
            onPress={() => guardTap(() => void form.skipWorkout())}
          />
          <SaveButton
            grows
            label={form.savesBoth ? t('workoutLog.saveBoth') : undefined}
            isBusy={form.isSubmitting}
            onPress={form.saveEntries}
          />
        </ButtonRow>
      }
    >
      {hasTwoWorkouts && (
        <SegmentedControl
          label={t('workoutLog.workout')}
          options={day.workouts.map((option, value) => ({
            value,
            label: formatWorkoutName(option.scheduledName, t),
          }))}
          value={key.workoutIndex}
          onChange={onSelectWorkout}
        />
      )}
      <Column style={styles.heading}>
        <AppText variant="title" role="heading">
          {formatWorkoutName(isSubstitute(workoutName, scheduledName) ? workoutName : scheduledName, t)}
        </AppText>
        {isSubstitute(workoutName, scheduledName) && (
          <AppText variant="caption">
            {t('workoutLog.insteadOf', { name: formatWorkoutName(scheduledName, t) })}
          </AppText>
        )}
        {!isRest(workoutName) && (
          <PreviousEntry workoutKey={key} workoutName={workoutName} maxDate={performedDate} />
        )}
      </Column>
      {openedEntry?.status === 'skipped' && (
        <Banner
          icon="skip-forward"
          title={t('program.dayStates.skipped')}
          message={t('workoutLog.wasSkipped')}
        />
      )}
      {openedEntry?.isBackfilled && (
        <Banner icon="check" title={t('program.dayStates.done')} message={t('workoutLog.wasBackfilled')} />
      )}
      <EntryFields
        values={form.values}
        hasSession={hasTwoWorkouts}
        hasRestChoice={scheduledName === REST_OR_DYNAMIX}
        onChange={form.changeValues}
      />
      {!isRest(workoutName) && <WorksheetRow workoutKey={key} workoutName={workoutName} />}
      {isSubstituteOpen && (
        <SubstituteSheet
          scheduledName={scheduledName}
          workoutName={workoutName}
          onChange={(name) => form.changeValues({ workoutName: name })}
          onClose={() => setIsSubstituteOpen(false)}
        />
      )}
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: spacing.xs },
});
