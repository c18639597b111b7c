// The rules of the specification on plain arrays. It shares only the schedule data with the app.
import scheduleDays from '../../assets/data/schedules.json';

export interface ModelWorkout {
  dayIndex: number;
  workoutIndex: number;
  name: string;
  status: 'done' | 'skipped' | null;
}

export interface ModelNotebook {
  /** The workouts of each program, oldest program first. */
  programs: ModelWorkout[][];
  currentIndex: number | null;
  units: 'imperial' | 'metric';
  /** The content of each photo, oldest first. */
  photos: string[];
}

export function createModelWorkouts(
  scheduleId: string,
  bonus: boolean,
  firstDayIndex: number,
): ModelWorkout[] {
  return scheduleDays
    .filter((day) => day.scheduleId === scheduleId && day.bonus === bonus)
    .flatMap(({ dayIndex, workouts }) =>
      workouts.map((name, workoutIndex) => ({
        dayIndex,
        workoutIndex,
        name,
        status: dayIndex < firstDayIndex ? 'done' : null,
      })),
    );
}

export function getModelWorkouts({ programs, currentIndex }: ModelNotebook): ModelWorkout[] {
  return currentIndex === null ? [] : programs[currentIndex];
}

function countDays(workouts: ModelWorkout[]): number {
  return new Set(workouts.map(({ dayIndex }) => dayIndex)).size;
}

export function getExpectedState(notebook: ModelNotebook) {
  const { currentIndex, units, photos } = notebook;
  if (currentIndex === null)
    return { status: null, nextDayIndex: null, percent: null, reminder: null, units, photos };

  const workouts = getModelWorkouts(notebook);
  const openWorkouts = workouts.filter(({ status }) => status === null);
  const nextDayIndex = openWorkouts[0]?.dayIndex ?? null;
  const nextNames = openWorkouts.filter(({ dayIndex }) => dayIndex === nextDayIndex).map(({ name }) => name);
  const doneDayCount = countDays(workouts) - countDays(workouts.filter(({ status }) => status !== 'done'));
  return {
    status: nextDayIndex === null ? 'completed' : 'active',
    nextDayIndex,
    percent: Math.round((100 * doneDayCount) / countDays(workouts)),
    reminder: nextDayIndex === null ? null : `Next workout: Day ${nextDayIndex} – ${nextNames.join(' + ')}`,
    units,
    photos,
  };
}
