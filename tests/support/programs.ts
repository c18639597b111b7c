import { getDefaultValues, type EntryValues } from '@/lib/program/entryValues';
import { getProgress } from '@/lib/program/progress';
import { getLocalNow } from '@/store/environment';
import { startProgram, type ProgramChoice } from '@/store/programs';
import type { Stores } from '@/store/stores';
import { saveWorkouts } from '@/store/workoutEntries';

export function getCurrentLog(stores: Stores) {
  return stores.program.getState().log!;
}

export function getCurrentProgress(stores: Stores) {
  return getProgress(getCurrentLog(stores));
}

export function getWorkoutKey(stores: Stores, dayIndex: number, workoutIndex = 0) {
  return { programId: getCurrentLog(stores).program.id, dayIndex, workoutIndex };
}

export function startTestProgram(stores: Stores, choice: Partial<ProgramChoice> = {}) {
  return startProgram(stores, {
    scheduleId: 'classic',
    bonus: false,
    startDate: '2027-01-10',
    firstDayIndex: 1,
    ...choice,
  });
}

/** Logs the current program's next workout with the form's defaults and `values`. */
export function logNextWorkout(stores: Stores, values: Partial<EntryValues> = {}) {
  const { nextDay, nextWorkout } = getCurrentProgress(stores);
  const defaults = getDefaultValues(nextDay!, nextWorkout!, getLocalNow(stores));
  return saveWorkouts(stores, [{ key: nextWorkout!.key, values: { ...defaults, ...values } }]);
}

export async function logWorkouts(stores: Stores, workoutCount: number) {
  for (let index = 0; index < workoutCount; index += 1) await logNextWorkout(stores);
}
