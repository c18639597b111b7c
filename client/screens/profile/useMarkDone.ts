import { useRef } from 'react';

import { useFeedback } from '@/components/feedback/FeedbackProvider';
import { useAction } from '@/hooks/useAction';
import { useLocalization, useStores } from '@/hooks/useStores';
import { getDefaultValues } from '@/lib/program/entryValues';
import { formatWorkoutName } from '@/lib/program/names';
import type { DayProgress, ScheduledWorkout } from '@/lib/program/progress';
import { getLocalNow } from '@/store/environment';
import { saveWorkouts, undoWorkout } from '@/store/workoutEntries';

/** A save is faster than a double tap, whose second tap would otherwise log the following workout. */
const DOUBLE_TAP_INTERVAL_MS = 500;

/** Returns a function that logs `workout` with defaults, as `workoutName`, and offers Undo. */
export function useMarkDone(day: DayProgress, workout: ScheduledWorkout): (workoutName: string) => void {
  const { t } = useLocalization();
  const stores = useStores();
  const { showToast, showError } = useFeedback();
  const { runAction } = useAction();
  const lastSaveTime = useRef(-Infinity);

  return (workoutName) => {
    const time = stores.services.clock.getNow().getTime();
    if (Math.abs(time - lastSaveTime.current) < DOUBLE_TAP_INTERVAL_MS) return;
    runAction(async () => {
      const { key } = workout;
      await saveWorkouts(stores, [
        { key, values: { ...getDefaultValues(day, workout, getLocalNow(stores)), workoutName } },
      ]);
      lastSaveTime.current = time;
      showToast({
        message: t('workoutLog.logged', { name: formatWorkoutName(workoutName, t) }),
        action: { label: t('common.undo'), onPress: () => void undoWorkout(stores, key).catch(showError) },
      });
    });
  };
}
