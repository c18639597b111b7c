import { useFeedback } from '@/components/feedback/FeedbackProvider';
import { useAction } from '@/hooks/useAction';
import { useDoubleTapGuard } from '@/hooks/useDoubleTapGuard';
import { useLocalization, useStores } from '@/hooks/useStores';
import { getDefaultValues } from '@/lib/program/entryValues';
import { formatWorkoutName } from '@/lib/program/names';
import type { DayProgress, ScheduledWorkout } from '@/lib/program/progress';
import { getLocalNow } from '@/store/environment';
import { saveWorkouts, undoWorkout } from '@/store/workoutEntries';

/** Returns a function that logs `workout` with defaults, as `workoutName`, and offers Undo. */
export function useMarkDone(day: DayProgress, workout: ScheduledWorkout): (workoutName: string) => void {
  const { t } = useLocalization();
  const stores = useStores();
  const { showToast, showError } = useFeedback();
  const { runAction } = useAction();
  const guardTap = useDoubleTapGuard();

  async function logWorkout(workoutName: string): Promise<void> {
    const { key } = workout;
    const values = { ...getDefaultValues(day, workout, getLocalNow(stores)), workoutName };
    await saveWorkouts(stores, [{ key, values }]);
    showToast({
      message: t('workoutLog.logged', { name: formatWorkoutName(workoutName, t) }),
      action: { label: t('common.undo'), onPress: () => void undoWorkout(stores, key).catch(showError) },
    });
  }

  return (workoutName) => guardTap(() => runAction(() => logWorkout(workoutName)));
}
