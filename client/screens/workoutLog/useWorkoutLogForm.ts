import { useState } from 'react';
import { shallow } from 'zustand/vanilla/shallow';

import { useFeedback } from '@/components/feedback/FeedbackProvider';
import { useAction } from '@/hooks/useAction';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import { useLocalization, useStores } from '@/hooks/useStores';
import { getInitialValues, type EntryValues } from '@/lib/program/entryValues';
import { formatWorkoutName } from '@/lib/program/names';
import type { DayProgress, ScheduledWorkout } from '@/lib/program/progress';
import { getLocalNow } from '@/store/environment';
import { deleteWorkout, saveWorkouts } from '@/store/workoutEntries';

interface WorkoutLogFormState {
  values: EntryValues;
  changeValues: (changes: Partial<EntryValues>) => void;
  /** True when the day's other workout was edited too, so Save stores both. */
  savesBoth: boolean;
  isSubmitting: boolean;
  saveEntries: () => void;
  skipWorkout: () => Promise<void>;
  deleteEntry: () => Promise<void>;
}

/** Holds the input for both workouts of `day`. The returned values and actions are those of `workout`. */
export function useWorkoutLogForm(
  day: DayProgress,
  workout: ScheduledWorkout,
  onSelectWorkout: (workoutIndex: number) => void,
): WorkoutLogFormState {
  const { t } = useLocalization();
  const stores = useStores();
  const { askConfirmation, showToast } = useFeedback();
  const { runAction, isRunning } = useAction();
  const [openedAt] = useState(() => getLocalNow(stores));
  const [editsByIndex, setEditsByIndex] = useState<Partial<Record<number, Partial<EntryValues>>>>({});

  function getValues(target: ScheduledWorkout): EntryValues {
    return { ...getInitialValues(day, target, openedAt), ...editsByIndex[target.key.workoutIndex] };
  }

  const { key, scheduledName } = workout;
  const values = getValues(workout);
  const editedSibling = day.workouts.find(
    (other) => other !== workout && editsByIndex[other.key.workoutIndex],
  );
  const { submitForm, isSubmitting } = useFormSubmit(
    day.workouts.some((target) => !shallow(getValues(target), getInitialValues(day, target, openedAt))),
  );

  function saveEntries(): void {
    const targets = editedSibling ? day.workouts : [workout];
    const name = formatWorkoutName(values.workoutName, t);
    submitForm(
      () =>
        saveWorkouts(
          stores,
          targets.map((target) => ({ key: target.key, values: getValues(target) })),
        ),
      {
        message: editedSibling ? t('workoutLog.loggedBoth') : t('workoutLog.logged', { name }),
      },
    );
  }

  /** Closes the form after `work`, unless the other workout has unsaved input, which it then shows. */
  function finishWorkout(work: () => Promise<void>, message: string): void {
    if (!editedSibling) return submitForm(work, { message });
    runAction(async () => {
      await work();
      showToast({ message });
      setEditsByIndex((edits) => ({ ...edits, [key.workoutIndex]: undefined }));
      onSelectWorkout(editedSibling.key.workoutIndex);
    });
  }

  async function skipWorkout(): Promise<void> {
    const confirmation = {
      title: t('workoutLog.skipDone.title'),
      message: t('workoutLog.skipDone.message'),
      confirmLabel: t('common.skip'),
    };
    if (workout.entry?.status === 'done' && !(await askConfirmation(confirmation))) return;
    finishWorkout(
      () =>
        saveWorkouts(stores, [{ key, values: { ...values, workoutName: scheduledName, status: 'skipped' } }]),
      t('workoutLog.skipped', { name: formatWorkoutName(scheduledName, t) }),
    );
  }

  async function deleteEntry(): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: t('workoutLog.delete.title'),
      message: t('workoutLog.delete.message', {
        name: formatWorkoutName(scheduledName, t),
        dayIndex: day.dayIndex,
      }),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) finishWorkout(() => deleteWorkout(stores, key), t('workoutLog.deleted'));
  }

  return {
    values,
    changeValues: (changes) =>
      setEditsByIndex((edits) => ({
        ...edits,
        [key.workoutIndex]: { ...edits[key.workoutIndex], ...changes },
      })),
    savesBoth: editedSibling !== undefined,
    isSubmitting: isSubmitting || isRunning,
    saveEntries,
    skipWorkout,
    deleteEntry,
  };
}
